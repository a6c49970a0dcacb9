// Which actions to offer. The server enforces the same rules.
import type { Conversation } from '@campus/contract/conversations';
import { DELETE_WINDOW_MS, REMINDER_INTERVAL_MS, type Message } from '@campus/contract/messages';
import type { MessageRights, Thread, Viewer } from '../types';
import { highlightOf, isPinned } from './unread';

export const NO_RIGHTS: MessageRights = {
  delete: false,
  pin: false,
  unpin: false,
  keep: false,
  unkeep: false,
  dismiss: false,
  readDetail: false,
  remind: false,
};

const manages = ({ kind, role }: Conversation): boolean => kind !== 'direct' && role !== 'member';

export const conversationRights = (
  conversation: Conversation
): Pick<Thread, 'canSend' | 'canTrack' | 'canPin'> => ({
  canSend: conversation.kind !== 'channel' || manages(conversation),
  canTrack: conversation.kind === 'group' && manages(conversation),
  canPin: manages(conversation),
});

export function messageRights(
  conversation: Conversation,
  message: Message,
  viewer: Viewer,
  now: number
): MessageRights {
  if (message.seq === 0 || message.deletedAt !== undefined) return NO_RIGHTS;
  const mine = message.senderId === viewer.id;
  const manager = manages(conversation);
  const pinned = isPinned(message, now);
  const highlight = highlightOf(conversation, message.id);
  const kept = highlight?.kept ?? false;
  const oversees = message.tracked && (mine || manager);
  return {
    delete:
      conversation.org !== null
        ? manager || viewer.isAdmin
        : mine && now - message.sentAt <= DELETE_WINDOW_MS,
    pin: manager && !pinned,
    unpin: manager && pinned,
    keep: (message.kind === 'app' || message.tracked) && !kept,
    unkeep: kept,
    dismiss: pinned && highlight !== undefined && highlight.seen && !highlight.dismissed,
    readDetail: oversees,
    remind: oversees,
  };
}

/** Milliseconds until the next reminder may go out, or 0. */
export function reminderWait({ receipts }: Message, serverNow: number): number {
  if (receipts?.remindedAt === undefined) return 0;
  const wait = receipts.remindedAt + REMINDER_INTERVAL_MS - serverNow;
  return Math.min(Math.max(0, wait), REMINDER_INTERVAL_MS);
}
