import { Linking } from 'react-native';
import { toast } from '@/store/feedback.store';

/** Opens a web address in the browser. Any other scheme could run script or launch an app. */
export function openWebLink(url: string): void {
  const fail = (): void => toast('That link could not be opened.', 'error');
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(fail);
  else fail();
}

/** Props for a `Field` that takes such an address. */
export const webAddressField = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;
