import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fieldBox, fieldInput, sizes } from '@/theme';
import Icon from './Icon';
import IconButton from './IconButton';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** Both the placeholder and what a screen reader says. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({ label, ...rest }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search" color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...rest}
      />
      {rest.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => rest.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...fieldBox, minHeight: sizes.button, paddingRight: 0, borderColor: colors.line },
  focused: { borderColor: colors.brand },
  input: { ...fieldInput, padding: 0 },
});
