// A member's own settings for a conversation: pin and mute.
import type { Committed } from '@campus/contract/messages';
import type { Member } from '../accounts/sessions';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { requireMembership } from './access';
import { updateMember } from './membership';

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
