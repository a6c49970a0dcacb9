// Where a conversation opens, and fetching what it takes to stand there.
import { countAfterPosition } from '@campus/contract/conversations';
import type { Engine } from '../engine';
import { messageAt } from '../message-list';
import type { Thread, TimelineAnchor, TimelineState } from '../types';
import { firstUnreadSeq } from '../views/unread';
import { fetchRange } from './history';
import { pageAround } from './window';

export const LATEST: TimelineAnchor = { kind: 'latest' };

export function dividerOf({ conversation }: Thread): TimelineState['divider'] {
  const seq = firstUnreadSeq(conversation);
  if (seq === null) return null;
  const tracked = conversation.highlights.filter(it => it.awaited && it.message.seq >= seq);
  return { seq, count: countAfterPosition(conversation) + tracked.length };
}

export const seqOf = (anchor: TimelineAnchor, { conversation }: Thread): number =>
  Math.max(1, Math.min(anchor.kind === 'latest' ? Infinity : anchor.seq, conversation.lastSeq));

export const canStandAt = (anchor: TimelineAnchor, thread: Thread): boolean =>
  thread.conversation.lastSeq === 0 ||
  messageAt(thread.messages, seqOf(anchor, thread)) !== undefined;

/** With its neighbours cached, the list does not have to grow around it. */
export function isSurrounded(seq: number, { conversation, messages }: Thread): boolean {
  const neighbours = [seq - 1, seq + 1].filter(near => near >= 1 && near <= conversation.lastSeq);
  return [seq, ...neighbours].every(near => messageAt(messages, near));
}

/** An alert can name a message that is newer than the cache, so that takes a sync first. */
export async function fetchAround(
  engine: Engine,
  { conversation }: Thread,
  seq: number
): Promise<void> {
  if (seq > conversation.lastSeq) await engine.sync.now().catch(() => {});
  await fetchRange(engine, conversation.id, pageAround(seq));
}

export const isShelfTarget = ({ conversation, messages }: Thread, seq: number): boolean =>
  conversation.highlights.some(({ message }) => message.seq === seq) ||
  messageAt(messages, seq)?.tracked === true;
