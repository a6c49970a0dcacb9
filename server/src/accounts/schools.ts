import { randomUUID } from 'node:crypto';
import type { Db } from '../db/schema';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { Refusal } from '../http/refusal';

export interface School {
  id: string;
  name: string;
  emailDomain: string;
}

export interface NewSchool extends Omit<School, 'id'> {
  admin: { memberNo: string; realName: string; email: string };
  isDemo?: boolean;
}

export const listSchools = (db: Db): Promise<School[]> =>
  db.selectFrom('schools').select(['id', 'name', 'emailDomain']).orderBy('name').execute();

/** Makes the school and its first admin's roster entry. The admin then verifies like anyone. */
export async function addSchool(
  { db, now }: Tx,
  { name, emailDomain, admin, isDemo = false }: NewSchool
): Promise<{ schoolId: string; adminEntryId: string }> {
  const schools = await listSchools(db);
  if (schools.some(school => school.name.toLowerCase() === name.toLowerCase())) {
    throw new Refusal(409, `There is already a school named ${name}.`);
  }
  const [schoolId, adminEntryId] = [randomUUID(), randomUUID()];
  await db
    .insertInto('schools')
    .values({ id: schoolId, name, emailDomain, isDemo: flag(isDemo), createdAt: now })
    .execute();
  await db
    .insertInto('roster_entries')
    .values({ ...admin, id: adminEntryId, schoolId, role: 'staff', stage: 'staff', makesAdmin: 1 })
    .execute();
  return { schoolId, adminEntryId };
}
