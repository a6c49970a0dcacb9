import { Keyboard, Platform } from 'react-native';

/** Does nothing in a browser, where a dialog returns the focus to the field that had it. */
export function putKeyboardAway(): void {
  if (Platform.OS !== 'web') Keyboard.dismiss();
}
