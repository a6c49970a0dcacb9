import { Linking } from 'react-native';
import { toast } from '@/store/feedback.store';

export function openLink(href: string): void {
  Linking.openURL(href).catch(() => toast('That link could not be opened.', 'error'));
}
