// What can be done to a row. Its swipe, its menu and a screen reader all offer this one list.
import type { IconName } from '@/components/ui/Icon';
import type { InboxRow } from '@/services/messaging/types';
import { messaging } from '@/store/messaging.store';

export interface RowAction {
  name: 'read' | 'pin' | 'mute';
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function actionsFor(row: InboxRow, chooseMute: (id: string) => void): RowAction[] {
  const { id, pinned, muted } = row;
  const read: RowAction = {
    name: 'read',
    label: 'Mark as read',
    icon: 'checkmark-done',
    onPress: () => messaging().markRead(id),
  };
  return [
    ...(row.canMarkRead ? [read] : []),
    {
      name: 'pin',
      label: pinned ? 'Unpin' : 'Pin',
      icon: 'tack',
      onPress: () => messaging().pinConversation(id, !pinned),
    },
    {
      name: 'mute',
      label: muted ? 'Unmute' : 'Mute',
      icon: muted ? 'notifications' : 'notifications-off',
      onPress: () => (muted ? messaging().unmute(id) : chooseMute(id)),
    },
  ];
}
