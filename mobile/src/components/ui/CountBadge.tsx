import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, sizes, space, tones } from '@/theme';
import Text from './Text';

const LOOKS = {
  red: { fill: colors.red, text: colors.onBrand },
  amber: { fill: colors.amber[300], text: colors.amber[900] },
  grey: { fill: colors.line, text: tones.grey.text },
};
const MAX_SHOWN = 99;

interface Props extends ViewProps {
  /** Nothing is drawn for 0. */
  count: number;
  tone?: keyof typeof LOOKS;
}

export default function CountBadge({ count, tone = 'red', style, ...rest }: Props): ReactNode {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: LOOKS[tone].fill }, style]} {...rest}>
      <Text variant="badge" color={LOOKS[tone].text} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    paddingHorizontal: space.xs + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
