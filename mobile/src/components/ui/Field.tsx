import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fieldBox, fieldInput, sizes, space } from '@/theme';
import Labelled, { type LabelProps } from './Labelled';
import Text from './Text';
import Touchable from './Touchable';

export interface FieldProps extends TextInputProps, LabelProps {
  /** Hides the text, with a button that shows it. */
  password?: boolean;
  ref?: Ref<TextInput>;
}

export default function Field({
  label,
  hint,
  error,
  password,
  style,
  onFocus,
  onBlur,
  ...rest
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[fieldBox, !!error && styles.invalid, focused && styles.focused]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          secureTextEntry={password && !revealed}
          {...(password && { autoCapitalize: 'none', autoCorrect: false })}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, style]}
          {...rest}
        />
        {password && (
          <Touchable onPress={() => setRevealed(!revealed)} style={styles.reveal}>
            <Text variant="label" weight="semibold" color={colors.brand}>
              {revealed ? 'Hide' : 'Show'}
            </Text>
          </Touchable>
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.red },
  focused: { borderColor: colors.brand },
  input: { ...fieldInput, paddingHorizontal: 0, paddingVertical: space.md },
  multiline: { minHeight: sizes.field * 2, textAlignVertical: 'top' },
  reveal: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
