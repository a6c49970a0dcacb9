// Making a group and naming it.
import { creatableTypes, type NewGroup } from '@campus/contract/groups';
import type { Member } from '../accounts/sessions';
import type { Tx } from '../db/writer';
import { forbidden, idInUse, invalid } from '../http/refusal';
import { addMembers, createConversation, updateConversation } from '../messages/membership';
import { requireGroup, roleIn } from './access';
import { addToGroup } from './adding';
import { findClassNamed } from './classes';
import { newJoinCode } from './joining';
import { makeOwner } from './ownership';

/** A request that is repeated finds the group that it made the first time. */
async function ensureGroup(tx: Tx, member: Member, { id, type, name }: NewGroup): Promise<void> {
  const existing = await tx.db
    .selectFrom('conversations')
    .select(['groupType', 'title'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (existing) {
    const isOwn = existing.groupType === type && (await roleIn(tx.db, id, member.id)) === 'owner';
    if (!isOwn) throw idInUse();
    if (existing.title !== name) await renameGroup(tx, member, id, name);
    return;
  }
  await createConversation(tx, {
    id,
    schoolId: member.schoolId,
    kind: 'group',
    groupType: type,
    title: name,
    joinCode: type === 'class' ? null : newJoinCode(),
  });
  await addMembers(tx, id, [member.id], 'owner');
}

/** Takes over the roster class of that name, or adds one. */
async function claimClass(tx: Tx, member: Member, request: NewGroup): Promise<string> {
  const listed = await findClassNamed(tx.db, member.schoolId, request.name);
  if (!listed) await ensureGroup(tx, member, request);
  else if (!listed.unclaimed && (await roleIn(tx.db, listed.id, member.id)) !== 'owner') {
    throw invalid(
      `${listed.name} already has a class group, run by ${listed.ownerName}. Ask them to add you.`,
      'name'
    );
  }
  const id = listed?.id ?? request.id;
  await makeOwner(tx, member, { id, type: 'class' }, member.id);
  return id;
}

/** Returns the group's id, which for a class on the roster is not the one that was asked for. */
export async function createGroup(tx: Tx, member: Member, request: NewGroup): Promise<string> {
  const { type } = request;
  if (!creatableTypes(member.role).includes(type)) {
    throw forbidden('Only staff can create class and office groups.');
  }
  let { id } = request;
  if (type === 'class') id = await claimClass(tx, member, request);
  else await ensureGroup(tx, member, request);
  await addToGroup(tx, member, { id, type }, request);
  return id;
}

export async function renameGroup(tx: Tx, member: Member, id: string, name: string): Promise<void> {
  const group = await requireGroup(tx.db, member, id, 'rename');
  const namesake = group.type === 'class' && (await findClassNamed(tx.db, member.schoolId, name));
  if (namesake && namesake.id !== id) {
    throw invalid(`The roster already has a class named ${namesake.name}.`, 'name');
  }
  await updateConversation(tx, id, { title: name });
}
