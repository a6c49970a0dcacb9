import { useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Props for one field whose return key moves on, and the ref for the field that it moves to. */
export function useNextField(): [TextInputProps, RefObject<TextInput | null>] {
  const next = useRef<TextInput>(null);
  const onSubmitEditing = (): void => next.current?.focus();
  // react-native-web knows only the older `blurOnSubmit`.
  return [
    { enterKeyHint: 'next', submitBehavior: 'submit', blurOnSubmit: false, onSubmitEditing },
    next,
  ];
}
