import type { ConversationRole } from '@campus/contract/conversations';
import type { Tx } from '../db/writer';
import { updateMember } from '../messages/membership';

/** Leaves an owner as they are: ownership only moves by handing over. */
export async function setMemberRole(
  tx: Tx,
  groupId: string,
  userId: string,
  role: ConversationRole
): Promise<void> {
  const current = await tx.db
    .selectFrom('members')
    .select('role')
    .where('conversationId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (current && current.role !== 'owner') await updateMember(tx, groupId, userId, { role });
}
