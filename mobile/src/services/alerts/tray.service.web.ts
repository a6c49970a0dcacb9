// The browser's notifications, and the count in its title.
import type { AlertPermission, PushItem, Tray } from './push-gateway';

const shown = new Map<string, Notification>();
const tapHandlers = new Set<(item: PushItem) => void>();

const isSupported = (): boolean => 'Notification' in window && window.isSecureContext;

export const tray: Tray = {
  async show(item) {
    if (!isSupported() || Notification.permission !== 'granted') return;
    const tag = item.target?.conversationId ?? item.title;
    shown.get(tag)?.close();
    // The tag also makes one alert of those that several tabs raise.
    const notification = new Notification(item.title, { body: item.body, tag });
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const handler of tapHandlers) handler(item);
    };
    shown.set(tag, notification);
  },

  async dismiss(conversationId) {
    for (const tag of conversationId ? [conversationId] : [...shown.keys()]) {
      shown.get(tag)?.close();
      shown.delete(tag);
    }
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};

export function showBadge(count: number): void {
  const title = document.title.replace(/^\(\d+\+?\) /, '');
  document.title = count > 0 ? `(${count > 99 ? '99+' : count}) ${title}` : title;
}

export async function readPermission(): Promise<AlertPermission> {
  if (!isSupported()) return { status: 'unsupported', canFix: false };
  const { permission } = Notification;
  const undecided = permission === 'default';
  return { status: undecided ? 'undetermined' : permission, canFix: undecided };
}

export async function fixPermission(): Promise<void> {
  await Notification.requestPermission();
}
