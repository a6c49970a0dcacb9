import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeProps } from 'react-native';
import { typography, weights, type TextVariant } from '@/theme';

export interface TextProps extends NativeProps {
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
        typography[variant],
        color ? { color } : null,
        weight && { fontWeight: weights[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
