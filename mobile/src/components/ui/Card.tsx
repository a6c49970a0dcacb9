import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, shadows, space } from '@/theme';
import Touchable from './Touchable';

interface Props extends ViewProps {
  /** Makes the whole card a button, so it should then hold no other control. */
  onPress?: () => void;
}

export default function Card({ onPress, style, ...rest }: Props): ReactNode {
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...rest} />;
  return <View style={[styles.card, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
