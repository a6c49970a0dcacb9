import type { Db } from '../db/schema';
import { notFound } from '../http/refusal';
import type { Member } from './sessions';

/** Refuses unless `userId` is a verified member of the caller's school. */
export async function requireSchoolmate(db: Db, member: Member, userId: string): Promise<void> {
  const found = await db
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({ id: userId, schoolId: member.schoolId, status: 'verified' }))
    .executeTakeFirst();
  if (!found) throw notFound('member');
}
