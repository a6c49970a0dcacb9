// The "Pinned notices" block: what is on it, in what order, and which three show.
import type { Conversation } from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import type { InboxFilter, ShelfItem, Thread } from '../types';
import { passesFilter } from './rows';
import { summaryOf } from './text';
import { demandsAttention, isMuted, isPinned } from './unread';

const SHOWN_ON_SHELF = 3;

export function shelfOf(conversation: Conversation, now: number): ShelfItem[] {
  const muted = isMuted(conversation, now);
  return conversation.highlights.flatMap((highlight): ShelfItem[] => {
    const { message, seen, kept, dismissed, remindedAt } = highlight;
    const waiting = demandsAttention(highlight, muted);
    const pinned = isPinned(message, now) && !dismissed;
    if (!waiting && !pinned && !kept) return [];
    const pinReason = pinned ? 'pinned' : 'kept';
    return [
      {
        message,
        text: summaryOf(message),
        conversationTitle: conversation.title,
        conversationKind: conversation.kind,
        reason: waiting ? 'tracked' : pinReason,
        seen,
        pinnedUntil: pinned ? (message.pin?.until ?? null) : null,
        remindedAt: waiting ? remindedAt : null,
        removable: !waiting && (seen || !pinned),
      },
    ];
  });
}

export function newestPinOf({ highlights }: Conversation, now: number): Message | null {
  const pins = highlights.map(({ message }) => message).filter(message => isPinned(message, now));
  return pins.sort((a, b) => (b.pin?.at ?? 0) - (a.pin?.at ?? 0) || b.seq - a.seq)[0] ?? null;
}

/** Pinning or a reminder makes an old message new again. */
const raisedAt = ({ message, pinnedUntil, remindedAt }: ShelfItem): number =>
  Math.max(message.sentAt, remindedAt ?? 0, pinnedUntil === null ? 0 : (message.pin?.at ?? 0));

const isFromStudent = ({ message }: ShelfItem): number => Number(message.senderRole === 'student');

export function selectShelf(
  threads: ReadonlyMap<string, Thread>,
  filter: InboxFilter
): ShelfItem[] {
  return [...threads.values()]
    .filter(({ row }) => passesFilter(row.kind, filter))
    .flatMap(thread => thread.shelf)
    .sort(
      (a, b) =>
        Number(a.seen) - Number(b.seen) ||
        isFromStudent(a) - isFromStudent(b) ||
        raisedAt(b) - raisedAt(a) ||
        b.message.seq - a.message.seq ||
        (a.message.id < b.message.id ? -1 : 1)
    );
}

/** The first of each conversation, then the next best, still in the shelf's order. */
export function pickShown(items: readonly ShelfItem[]): ShelfItem[] {
  const firsts = new Map<string, ShelfItem>();
  for (const item of items) {
    if (!firsts.has(item.message.conversationId)) firsts.set(item.message.conversationId, item);
  }
  const chosen = [...new Set([...firsts.values(), ...items])].slice(0, SHOWN_ON_SHELF);
  return items.filter(item => chosen.includes(item));
}
