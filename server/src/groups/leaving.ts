// Leaving a group, and being removed from one.
import { CONVERSATION_ROLES } from '@campus/contract/conversations';
import type { Member } from '../accounts/sessions';
import type { Tx } from '../db/writer';
import { forbidden, invalid } from '../http/refusal';
import { removeMembers } from '../messages/membership';
import { hasOthers, requireGroup, requireRight, roleIn } from './access';
import { setJoinCode } from './joining';

export async function leaveGroup(tx: Tx, member: Member, id: string): Promise<void> {
  const group = await requireGroup(tx.db, member, id);
  if (group.type === 'class') {
    throw forbidden('A class group follows the roster, so you cannot leave it. Ask its staff.');
  }
  if (!(await hasOthers(tx.db, id, member.id, CONVERSATION_ROLES))) {
    // Nobody is left to run it, so nobody new may come in and read its history.
    await setJoinCode(tx, id, null);
    await tx.db.deleteFrom('group_places').where('conversationId', '=', id).execute();
  } else if (group.myRole === 'owner') {
    throw invalid('Hand the group over to another member before you leave.');
  }
  await removeMembers(tx, id, [member.id]);
}

export async function removeMember(
  tx: Tx,
  member: Member,
  { id, userId }: { id: string; userId: string }
): Promise<void> {
  const group = await requireGroup(tx.db, member, id, 'changeMembers');
  const role = await roleIn(tx.db, id, userId);
  if (!role) return;
  if (role === 'owner') throw invalid('The owner cannot be removed. Hand the group over first.');
  if (userId === member.id) return leaveGroup(tx, member, id);
  if (role === 'admin') requireRight(group, 'changeAdmins');

  await removeMembers(tx, id, [userId]);
  if (group.type === 'class') {
    await tx.db
      .deleteFrom('group_places')
      .where('conversationId', '=', id)
      .where('entryId', 'in', eb =>
        eb.selectFrom('roster_entries').select('id').where('userId', '=', userId)
      )
      .execute();
  } else {
    await tx.db
      .insertInto('group_removals')
      .values({ conversationId: id, userId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function removeHeldPlace(
  tx: Tx,
  member: Member,
  { id, entryId }: { id: string; entryId: string }
): Promise<void> {
  const group = await requireGroup(tx.db, member, id, 'seePlaces');
  const entry = await tx.db
    .selectFrom('group_places')
    .innerJoin('roster_entries', 'roster_entries.id', 'group_places.entryId')
    .select(['userId', 'group_places.role'])
    .where('conversationId', '=', id)
    .where('entryId', '=', entryId)
    .executeTakeFirst();
  if (entry?.userId) return removeMember(tx, member, { id, userId: entry.userId });
  if (entry?.role === 'admin') requireRight(group, 'changeAdmins');
  await tx.db
    .deleteFrom('group_places')
    .where('conversationId', '=', id)
    .where('entryId', '=', entryId)
    .execute();
}
