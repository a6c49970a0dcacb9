import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeProps } from 'react-native';
import { typography, weights, type TextVariant } from '@/theme';

interface TextProps extends NativeProps {
  variant?: TextVariant;
  color?: string;
  weight?: keyof typeof weights;
  centered?: boolean;
}

export default function Text({
  variant = 'body',
  color,
  weight,
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  return (
    <NativeText
      style={[
        variants[variant],
        color ? { color } : null,
        weight && styles[weight],
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

// A browser draws text faster from a style sheet's classes than from inline styles.
const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  regular: { fontWeight: weights.regular },
  medium: { fontWeight: weights.medium },
  semibold: { fontWeight: weights.semibold },
  bold: { fontWeight: weights.bold },
  centered: { textAlign: 'center' },
});
