import type { Message } from '@campus/contract/messages';
import type { Thread, TimelineEntry } from '../types';
import { highlightOf, isPinned, isUnseen } from '../views/unread';

/** Entries for a run of messages. One that has not changed is the same object as before. */
export function entriesOf(
  run: readonly Message[],
  { conversation }: Thread,
  viewerId: string,
  now: number,
  earlier: readonly TimelineEntry[]
): TimelineEntry[] {
  const known = new Map(earlier.map(entry => [entry.message, entry]));
  return run.map(message => {
    const pinned = isPinned(message, now);
    const kept = highlightOf(conversation, message.id)?.kept ?? false;
    const unseen = isUnseen(conversation, message, now);
    const entry = known.get(message);
    if (entry?.pinned === pinned && entry.kept === kept && entry.unseen === unseen) return entry;
    return {
      id: message.id,
      message,
      mine: message.senderId === viewerId,
      delivery: 'sent',
      failure: null,
      localImageUri: null,
      pinned,
      kept,
      unseen,
    };
  });
}

/** Others' messages after `seq`. Those that are not cached are taken to be others'. */
export function countArrivals(
  { conversation, messages }: Thread,
  seq: number,
  viewerId: string
): number {
  const silent = messages.filter(
    message =>
      message.seq > seq &&
      message.seq <= conversation.lastSeq &&
      (message.senderId === viewerId || message.deletedAt !== undefined)
  );
  return Math.max(0, conversation.lastSeq - seq - silent.length);
}
