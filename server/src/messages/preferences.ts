// A member's own standing in a conversation: read position, pin and mute.
import type { Committed } from '@campus/contract/messages';
import type { Member } from '../accounts/sessions';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { requireMembership } from './access';
import { updateMember } from './membership';

export async function moveReadPosition(
  tx: Tx,
  member: Member,
  conversationId: string,
  seq: number
): Promise<Committed> {
  const { db, revision } = tx;
  const membership = await requireMembership(db, member, conversationId);
  const readSeq = Math.min(seq, membership.lastSeq);
  if (readSeq > membership.readSeq) {
    await db
      .updateTable('members')
      .set({ readSeq, revision })
      .where('conversationId', '=', conversationId)
      .where('userId', '=', member.id)
      .execute();
    const payload = { conversationId, revision, readSeq };
    tx.announce({ type: 'toUsers', userIds: [member.id], event: 'conversation:position', payload });
  }
  return { revision };
}

export async function configureConversation(
  tx: Tx,
  member: Member,
  conversationId: string,
  { pinned, mutedUntil }: { pinned?: boolean; mutedUntil?: number | null }
): Promise<Committed> {
  await requireMembership(tx.db, member, conversationId);
  await updateMember(tx, conversationId, member.id, {
    mutedUntil,
    pinned: pinned === undefined ? undefined : flag(pinned),
  });
  return { revision: tx.revision };
}
