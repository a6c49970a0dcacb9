import { requireSchoolmate } from '../accounts/schoolmates';
import type { Member } from '../accounts/sessions';
import type { Tx } from '../db/writer';
import { invalid } from '../http/refusal';
import { addMembers, createConversation, updateMember } from './membership';

/** Returns the pair's one conversation, which is made on first use. */
export async function openDirect(tx: Tx, member: Member, peerId: string): Promise<string> {
  if (peerId === member.id) throw invalid('Choose someone other than yourself.', 'userId');
  await requireSchoolmate(tx.db, member, peerId);

  const lookupKey = [member.id, peerId].sort().join(' ');
  const existing = await tx.db
    .selectFrom('conversations')
    .select('id')
    .where('lookupKey', '=', lookupKey)
    .executeTakeFirst();
  if (existing) return existing.id;

  const { schoolId } = member;
  const id = await createConversation(tx, {
    schoolId,
    kind: 'direct',
    title: '',
    lookupKey,
    memberCount: 2,
  });
  await addMembers(tx, id, [member.id, peerId]);
  await tx.db
    .updateTable('members')
    .set(eb => ({ peerId: eb.case('userId').when(peerId).then(member.id).else(peerId).end() }))
    .where('conversationId', '=', id)
    .execute();
  return id;
}

/** Call after changing a member's name or avatar, which title their direct conversations. */
export async function refreshDirectConversations(tx: Tx, userId: string): Promise<void> {
  const own = await tx.db
    .selectFrom('members')
    .select(['conversationId', 'peerId'])
    .where('userId', '=', userId)
    .execute();
  for (const { conversationId, peerId } of own) {
    if (peerId) await updateMember(tx, conversationId, peerId);
  }
}
