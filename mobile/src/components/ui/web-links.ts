import { Linking } from 'react-native';
import { toast } from '@/store/feedback.store';

/**
 * Opens a web address in the browser or, with `mail`, an e-mail address in the mail app. Any other
 * scheme could run script or launch an app.
 */
export function openWebLink(url: string, { mail = false } = {}): void {
  const allowed = /^https?:\/\//i.test(url) || (mail && /^mailto:/i.test(url));
  const fail = (): void => toast('That link could not be opened.', 'error');
  if (allowed) Linking.openURL(url).catch(fail);
  else fail();
}

/** Props for a `Field` that takes such an address. */
export const webAddressField = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;
