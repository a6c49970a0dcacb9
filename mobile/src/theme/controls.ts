import type { TextStyle, ViewStyle } from 'react-native';
import { colors } from './colors';
import { radius, sizes, space } from './spacing';
import { typography } from './typography';

/** The outline that every form control shares. */
export const fieldBox = {
  flexDirection: 'row',
  alignItems: 'center',
  minHeight: sizes.field,
  borderRadius: radius.control,
  borderWidth: sizes.outline,
  borderColor: colors.lineStrong,
  backgroundColor: colors.card,
  paddingHorizontal: space.lg,
  gap: space.sm,
} satisfies ViewStyle;

/** For a text input whose box shows the focus, in place of the browser's ring. */
export const noFocusRing = { outlineStyle: 'solid', outlineWidth: 0 } satisfies TextStyle;

/** The text input that fills a `fieldBox`. */
export const fieldInput = {
  ...typography.input,
  ...noFocusRing,
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
} satisfies TextStyle;
