import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialsOf } from '@/lib/initials';
import { colors, radius, sizes } from '@/theme';
import Text from './Text';
import UploadImage from './UploadImage';

interface Props {
  name: string;
  url?: string | null;
  size?: number;
  /** The fill behind the white initials. */
  color?: string;
}

const INITIALS_SCALE = 0.36;

export default function Avatar({
  name,
  url,
  size = sizes.avatar.medium,
  color = colors.brand,
}: Props): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: color }]}
    >
      <Text
        variant="input"
        weight="semibold"
        color={colors.onBrand}
        allowFontScaling={false}
        style={{ fontSize: size * INITIALS_SCALE }}
      >
        {initialsOf(name)}
      </Text>
      {url ? <UploadImage url={url} quiet style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
