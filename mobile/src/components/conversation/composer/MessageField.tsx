import {
  useLayoutEffect,
  useState,
  type KeyboardEvent,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { colors, noFocusRing, radius, sizes, space, typography } from '@/theme';

interface Props {
  input: RefObject<TextInput | null>;
  label: string;
  value: string;
  invalid: boolean;
  onChange: (text: string) => void;
  /** Enter, in a browser. */
  onSubmit: () => void;
}

const MAX_HEIGHT = 132;
/** Safari ends a composition before its Enter arrives, and marks that key only with this code. */
const INPUT_METHOD_KEY = 229;

/** A phone's field grows with its text by itself, and a browser's does not. */
function fitToText(area: HTMLTextAreaElement, text: string): void {
  area.style.height = 'auto';
  if (text !== '') area.style.height = `${area.scrollHeight + 2 * sizes.line}px`;
}

export default function MessageField({
  input,
  label,
  value,
  invalid,
  onChange,
  onSubmit,
}: Props): ReactNode {
  const [focused, setFocused] = useState(false);

  useLayoutEffect(() => {
    if (Platform.OS === 'web') fitToText(input.current as unknown as HTMLTextAreaElement, value);
  }, [input, value]);

  function onKeyPress(event: KeyboardEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === INPUT_METHOD_KEY) return;
    event.preventDefault();
    onSubmit();
  }
  const browserProps: object = { rows: 1, onKeyPress, 'aria-invalid': invalid };

  return (
    <TextInput
      ref={input}
      multiline
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      value={value}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.field, focused && styles.focused, invalid && styles.invalid]}
      {...(Platform.OS === 'web' && browserProps)}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    ...typography.input,
    ...noFocusRing,
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: space.lg,
    paddingTop: space.md - sizes.line,
    paddingBottom: space.md - sizes.line,
    borderRadius: radius.control,
    borderWidth: sizes.line,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.red },
});
