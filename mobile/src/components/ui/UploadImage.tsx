import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useImageSource } from '@/hooks/useImageSource';
import { colors, sizes } from '@/theme';
import Icon from './Icon';
import Picture, { type PictureProps } from './Picture';

interface Props {
  /** An upload's address, or a local image's `uri`. */
  url: string;
  /** What a screen reader says. Leave it out when the control around the image has a label. */
  label?: string;
  fit?: PictureProps['fit'];
  /** Draws nothing while loading or after a failure, so that what is behind shows. */
  quiet?: boolean;
  /** Gives the image its size. */
  style?: StyleProp<ViewStyle>;
}

export default function UploadImage({ url, label, fit = 'cover', quiet, style }: Props): ReactNode {
  const { source, failed, onError } = useImageSource(url);
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': failed ? `${label}, not loaded` : label }
        : { 'aria-hidden': true })}
      style={[styles.frame, !quiet && styles.placeholder, style]}
    >
      {source && <Picture source={source} fit={fit} onError={onError} />}
      {failed && !quiet && (
        <Icon name="image-outline" size={sizes.icon.huge} color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: colors.sunken },
});
