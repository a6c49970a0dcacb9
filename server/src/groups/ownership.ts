// A group's owner and its admins.
import type { GroupSummary } from '@campus/contract/groups';
import type { MemberRole } from '@campus/contract/people';
import type { Member } from '../accounts/sessions';
import type { Tx } from '../db/writer';
import { invalid, notFound } from '../http/refusal';
import { removeMembers, updateMember } from '../messages/membership';
import { requireGroup, requireRight, roleIn } from './access';
import { admit } from './adding';
import { byUserIds } from './candidates';
import { addPlaces, setPlaceRole, type Place } from './places';

type Group = Pick<GroupSummary, 'id' | 'type'>;

const classPlaceOf = (
  tx: Tx,
  groupId: string,
  userId: string
): Promise<(Place & { rosterRole: MemberRole }) | undefined> =>
  tx.db
    .selectFrom('group_places')
    .innerJoin('roster_entries', 'roster_entries.id', 'group_places.entryId')
    .select(['conversationId', 'entryId', 'userId', 'group_places.role'])
    .select('roster_entries.role as rosterRole')
    .where('conversationId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();

/** The former owner stays as an admin. In a class they stay only if the roster lists them. */
async function stepDown(tx: Tx, group: Group, successorId: string): Promise<void> {
  const owner = await tx.db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['userId', 'status'])
    .where('conversationId', '=', group.id)
    .where('members.role', '=', 'owner')
    .executeTakeFirst();
  if (!owner || owner.userId === successorId) return;
  const ordinaryRole = owner.status === 'verified' ? 'admin' : 'member';
  const role =
    group.type === 'class' ? (await classPlaceOf(tx, group.id, owner.userId))?.role : ordinaryRole;
  if (role) await updateMember(tx, group.id, owner.userId, { role });
  else await removeMembers(tx, group.id, [owner.userId]);
}

export async function makeOwner(
  tx: Tx,
  member: Member,
  group: Group,
  userId: string
): Promise<void> {
  const successor = (await byUserIds(tx.db, member.schoolId, [userId]))[0]!;
  if (group.type === 'class' && successor.role !== 'staff') {
    throw invalid('Only a member of staff can own a class group.', 'userId');
  }
  await stepDown(tx, group, userId);
  if (group.type === 'class') {
    await admit(tx, member, group, [successor]);
    // A school admin who was looking after the class is in it already, but has no place.
    await addPlaces(tx, [{ ...successor, conversationId: group.id, role: 'admin' }]);
  } else if (!(await roleIn(tx.db, group.id, userId))) {
    throw invalid('Hand the group over to one of its members.', 'userId');
  }
  await updateMember(tx, group.id, userId, { role: 'owner' });
}

export async function setOwner(
  tx: Tx,
  member: Member,
  groupId: string,
  userId: string
): Promise<void> {
  const group = await requireGroup(tx.db, member, groupId);
  const takesOver = userId === member.id && group.ownerName === null && !group.can.nameOwner;
  requireRight(group, takesOver ? 'takeOver' : 'nameOwner');
  await makeOwner(tx, member, group, userId);
}

export async function setAdmin(
  tx: Tx,
  member: Member,
  { id, userId }: { id: string; userId: string },
  role: 'admin' | 'member'
): Promise<void> {
  const group = await requireGroup(tx.db, member, id, 'changeAdmins');
  const current = await roleIn(tx.db, id, userId);
  if (!current) throw notFound('member');
  if (current === 'owner')
    throw invalid("The owner's role changes only by handing the group over.");
  const place = group.type === 'class' ? await classPlaceOf(tx, id, userId) : undefined;
  if (!place) return updateMember(tx, id, userId, { role });
  if (role === 'member' && place.rosterRole === 'staff') {
    throw invalid("A class's staff are always its admins. Remove them from the class instead.");
  }
  await setPlaceRole(tx, place, role);
}
