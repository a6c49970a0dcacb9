// A school always keeps someone who can run it.
import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/schema';
import { ON } from '../db/values';
import { Refusal } from '../http/refusal';

export const selectAdmins = (
  db: Db,
  schoolId: string
): SelectQueryBuilder<Tables, 'users', object> =>
  db.selectFrom('users').where('users.schoolId', '=', schoolId).where('isAdmin', '=', ON);

/** The longest-standing one, or null before the first has verified. */
export async function anAdminOf(db: Db, schoolId: string): Promise<string | null> {
  const admin = await selectAdmins(db, schoolId)
    .select('id')
    .where('status', '=', 'verified')
    .orderBy('createdAt')
    .executeTakeFirst();
  return admin?.id ?? null;
}

/** The refusal, if the school would have no admin without these roster entries. */
export async function lastAdminRefusal(
  db: Db,
  schoolId: string,
  leavingEntryIds: string[]
): Promise<Refusal | undefined> {
  const verified = await selectAdmins(db, schoolId)
    .innerJoin('roster_entries as entry', 'entry.userId', 'users.id')
    .select(['entry.id', 'realName'])
    .where('status', '=', 'verified')
    .execute();
  const admins = verified.length
    ? verified
    : await db
        .selectFrom('roster_entries')
        .select(['id', 'realName'])
        .where('schoolId', '=', schoolId)
        .where('makesAdmin', '=', ON)
        .execute();
  if (!admins.length || admins.some(({ id }) => !leavingEntryIds.includes(id))) return undefined;
  const names = admins.map(admin => admin.realName).join(' and ');
  return new Refusal(
    409,
    `Without ${names}, the school would have no admin. Appoint another verified member first.`
  );
}

export async function keepAnAdmin(
  db: Db,
  schoolId: string,
  leavingEntryIds: string[]
): Promise<void> {
  const refusal = await lastAdminRefusal(db, schoolId, leavingEntryIds);
  if (refusal) throw refusal;
}
