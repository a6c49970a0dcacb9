// Join codes, which the QR code and the link carry.
import { randomBytes } from 'node:crypto';
import type { GroupSummary } from '@campus/contract/groups';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { forbidden, invalid, Refusal } from '../http/refusal';
import { GROUP_SUMMARY, requireGroup, requireRight, roleIn } from './access';
import { admit } from './adding';
import { byUserIds } from './candidates';

/** Too long to guess, and free of marks that a chat app would cut off the end of a link. */
export const newJoinCode = (): string => randomBytes(10).toString('hex');

export async function setJoinCode(tx: Tx, id: string, joinCode: string | null): Promise<void> {
  await tx.db.updateTable('conversations').set({ joinCode }).where('id', '=', id).execute();
}

export async function replaceJoinCode(tx: Tx, member: Member, id: string): Promise<void> {
  const group = await requireGroup(tx.db, member, id);
  if (group.type === 'class') throw invalid('A class group has no join code.');
  requireRight(group, 'replaceCode');
  await setJoinCode(tx, id, newJoinCode());
}

export async function previewGroup(
  db: Db,
  member: Member,
  code: string
): Promise<{ group: GroupSummary; isMember: boolean }> {
  const group = await db
    .selectFrom('conversations')
    .select(GROUP_SUMMARY)
    .where('joinCode', '=', code.toLowerCase())
    .where('schoolId', '=', member.schoolId)
    .executeTakeFirst();
  if (!group) {
    throw new Refusal(
      404,
      'No group at your school has this code. It may have been replaced: ask for a new one.'
    );
  }
  const removal = await db
    .selectFrom('group_removals')
    .select('userId')
    .where('conversationId', '=', group.id)
    .where('userId', '=', member.id)
    .executeTakeFirst();
  if (removal) {
    throw forbidden('You were removed from this group. Its owner or an admin can add you again.');
  }
  return { group, isMember: (await roleIn(db, group.id, member.id)) !== null };
}

export async function joinByCode(tx: Tx, member: Member, code: string): Promise<{ id: string }> {
  const { group } = await previewGroup(tx.db, member, code);
  await admit(tx, member, group, await byUserIds(tx.db, member.schoolId, [member.id]));
  return { id: group.id };
}
