// What is unread or unseen, and in which colour it counts.
import {
  countAfterPosition,
  type Conversation,
  type Highlight,
} from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import type { Thread, UnreadCounts, UnreadTotals } from '../types';

export const isMuted = ({ mutedUntil }: Conversation, now: number): boolean =>
  mutedUntil !== null && mutedUntil > now;

export const isPinned = ({ pin, deletedAt }: Message, now: number): boolean =>
  pin !== undefined && pin.until > now && deletedAt === undefined;

export const highlightOf = (conversation: Conversation, messageId: string): Highlight | undefined =>
  conversation.highlights.find(({ message }) => message.id === messageId);

/** Unread plain chat, or in a channel an unread notice. */
export const isCounted = ({ readSeq, uncounted }: Conversation, seq: number): boolean =>
  seq > readSeq && !uncounted.includes(seq);

/** An unseen tracked message, unless a student sent it to a group that I muted. */
export const demandsAttention = ({ awaited, message }: Highlight, muted: boolean): boolean =>
  awaited && !(muted && message.senderRole === 'student');

/** Whether the server wants to hear that this message came into view. */
export function isUnseen(conversation: Conversation, message: Message, now: number): boolean {
  if (message.deletedAt !== undefined) return false;
  if (conversation.kind === 'channel' && isCounted(conversation, message.seq)) return true;
  const highlight = highlightOf(conversation, message.id);
  if (!highlight) return false;
  return highlight.awaited || (!highlight.seen && (highlight.kept || isPinned(message, now)));
}

/** The first message after my position that still counts, tracked ones included. */
export function firstUnreadSeq(conversation: Conversation): number | null {
  const skipped = new Set(conversation.uncounted);
  for (const { awaited, message } of conversation.highlights) {
    if (awaited) skipped.delete(message.seq);
  }
  let seq = conversation.readSeq + 1;
  while (skipped.has(seq)) seq += 1;
  return seq <= conversation.lastSeq ? seq : null;
}

export function countsOf(conversation: Conversation, muted: boolean): UnreadCounts {
  const plain = countAfterPosition(conversation);
  if (conversation.kind === 'channel') return { red: 0, grey: 0, amber: plain };
  const awaited = conversation.highlights.filter(highlight => highlight.awaited);
  const amber = awaited.filter(highlight => demandsAttention(highlight, muted)).length;
  return muted
    ? { red: 0, grey: plain + awaited.length - amber, amber }
    : { red: plain, grey: 0, amber };
}

export function selectTotals(threads: ReadonlyMap<string, Thread>): UnreadTotals {
  let chat = 0;
  let tracked = 0;
  let notices = 0;
  let hasUnreadChat = false;
  for (const { row } of threads.values()) {
    if (row.kind === 'channel') {
      notices += row.counts.amber;
    } else {
      chat += row.counts.red;
      tracked += row.counts.amber;
      hasUnreadChat ||= row.canMarkRead;
    }
  }
  const important = tracked + notices;
  return { chat, tracked, notices, important, badge: chat + important, hasUnreadChat };
}
