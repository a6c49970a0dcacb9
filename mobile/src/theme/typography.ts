import type { TextStyle } from 'react-native';
import { colors } from './colors';

export const weights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

const style = (
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof weights,
  color: string
): TextStyle => ({ fontSize, lineHeight, fontWeight: weights[weight], color });

export const typography = {
  pageTitle: style(28, 34, 'bold', colors.ink),
  title: style(22, 28, 'bold', colors.ink),
  header: style(18, 24, 'semibold', colors.ink),
  section: style(16, 22, 'bold', colors.ink),
  overline: {
    ...style(13, 18, 'semibold', colors.muted),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  rowTitle: style(15, 20, 'semibold', colors.ink),
  message: style(15, 22, 'regular', colors.ink),
  input: { fontSize: 16, color: colors.ink },
  button: style(16, 20, 'semibold', colors.ink),
  label: style(14, 20, 'medium', colors.ink),
  body: style(14, 20, 'regular', colors.body),
  preview: style(13, 18, 'regular', colors.body),
  meta: style(12, 16, 'regular', colors.muted),
  tag: style(12, 16, 'semibold', colors.body),
  badge: style(11, 14, 'bold', colors.onBrand),
  tab: style(11, 14, 'medium', colors.muted),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
