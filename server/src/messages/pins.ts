// Pins on messages: for everyone, for oneself, and taken off one's own shelf.
import { DEFAULT_PIN_MS, type Committed } from '@campus/contract/messages';
import type { Member } from '../accounts/sessions';
import { flag, ON } from '../db/values';
import type { Tx } from '../db/writer';
import { invalid } from '../http/refusal';
import { requireManager, requireMessage } from './access';
import { editMessage, setMarks } from './edits';
import { isPinned, type MessageRow } from './message-rows';
import { findMark, hasSeen } from './seen';

export function pinEnd(until: number | undefined, now: number): number {
  if (until !== undefined && until <= now) throw invalid('A pin must end in the future.', 'until');
  return until ?? now + DEFAULT_PIN_MS;
}

function requireUndeleted({ deletedAt }: MessageRow): void {
  if (deletedAt) throw invalid('That message was deleted, so it cannot be pinned.');
}

function announceChange(tx: Tx, { conversationId }: MessageRow, userIds?: string[]): Committed {
  const { revision } = tx;
  tx.announce({ type: 'changed', conversationId, revision, userIds });
  return { revision };
}

export async function pinForEveryone(
  tx: Tx,
  member: Member,
  messageId: string,
  until: number | undefined
): Promise<Committed> {
  const { message, membership } = await requireMessage(tx.db, member, messageId);
  requireManager(membership, 'pin a message for everyone');
  requireUndeleted(message);
  const pinnedUntil = pinEnd(until, tx.now);
  if (isPinned(message, tx.now)) {
    await editMessage(tx, message, { pinnedUntil });
  } else {
    await editMessage(tx, message, { pinnedUntil, pinnedAt: tx.now });
    // A new pin shows again to those who dismissed an earlier one.
    await tx.db
      .updateTable('marks')
      .set({ dismissed: 0 })
      .where('conversationId', '=', message.conversationId)
      .where('seq', '=', message.seq)
      .where('dismissed', '=', ON)
      .execute();
  }
  return announceChange(tx, message);
}

export async function unpinForEveryone(
  tx: Tx,
  member: Member,
  messageId: string
): Promise<Committed> {
  const { message, membership } = await requireMessage(tx.db, member, messageId);
  requireManager(membership, 'unpin a message for everyone');
  await editMessage(tx, message, { pinnedAt: null, pinnedUntil: null });
  return announceChange(tx, message);
}

export async function dismissPin(tx: Tx, member: Member, messageId: string): Promise<Committed> {
  const { message, membership } = await requireMessage(tx.db, member, messageId);
  // The pin may have ended while the dismissal waited offline.
  if (!isPinned(message, tx.now)) return { revision: tx.revision };
  const mark = await findMark(tx.db, member.id, message);
  if (!hasSeen(member.id, message, membership, mark?.seenAt)) {
    throw invalid('Open this pin before you dismiss it.');
  }
  await setMarks(tx, [member.id], message, { dismissed: 1 });
  return announceChange(tx, message, [member.id]);
}

export async function keepForSelf(
  tx: Tx,
  member: Member,
  messageId: string,
  kept: boolean
): Promise<Committed> {
  const { message } = await requireMessage(tx.db, member, messageId);
  if (message.kind !== 'app' && !message.tracked) {
    throw invalid('You can pin only a notice or a tracked message for yourself.');
  }
  if (kept) requireUndeleted(message);
  await setMarks(tx, [member.id], message, { kept: flag(kept) });
  return announceChange(tx, message, [member.id]);
}
