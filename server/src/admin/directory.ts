// The roster's people, as a school admin looks them up.
import type { adminRoutes, MemberFilter, RosterEntry } from '@campus/contract/admin';
import type { Page, RouteRequest } from '@campus/contract/http';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/schema';
import { matchesWords } from '../groups/name-search';
import { readPage } from '../http/paging';
import { notFound } from '../http/refusal';
import { selectEntries, withClassesAndUnits, type EntryRow } from '../roster/entries';
import { selectAdmins } from './last-admin';

const FILTERS: Record<Exclude<MemberFilter, 'admins'>, RawBuilder<SqlBool>> = {
  all: sql`1 = 1`,
  pending: sql`suspended = 0 and "userId" is null`,
  verified: sql`suspended = 0 and "userId" is not null`,
  suspended: sql`suspended = 1`,
};

// Numbers are stored in capitals and addresses in small letters, so neither needs folding row by row.
const matchesPerson = (q: string): RawBuilder<SqlBool> => sql`(
  ${matchesWords('realName', q)}
  or replace("memberNo", ${q.toUpperCase()}, '') <> "memberNo"
  or replace(email, ${q.toLowerCase()}, '') <> email
)`;

async function adminEntryIds(db: Db, schoolId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from roster_entries where "userId" in ${selectAdmins(db, schoolId).select('id')}
    union select id from roster_entries where "schoolId" = ${schoolId} and "makesAdmin" = 1
  `.execute(db);
  return rows.map(row => row.id);
}

async function present(db: Db, rows: EntryRow[], adminIds: string[]): Promise<RosterEntry[]> {
  return (await withClassesAndUnits(db, rows)).map(entry => ({
    ...entry,
    classes: entry.classes.map(({ name }) => name).sort(),
    orgs: entry.units.map(({ name }) => name).sort(),
    status: entry.suspended ? 'suspended' : entry.userId ? 'verified' : 'pending',
    isAdmin: adminIds.includes(entry.id),
  }));
}

export async function searchRoster(
  db: Db,
  schoolId: string,
  { q, filter, cursor }: RouteRequest<typeof adminRoutes.members>['query']
): Promise<Page<RosterEntry>> {
  const adminIds = await adminEntryIds(db, schoolId);
  const entries = selectEntries(db, schoolId)
    .where(eb => (filter === 'admins' ? eb('id', 'in', adminIds) : FILTERS[filter]))
    .where(matchesPerson(q));
  const page = await readPage(entries, cursor, { texts: ['memberNo'] });
  return { ...page, items: await present(db, page.items, adminIds) };
}

export async function requireEntry(db: Db, schoolId: string, id: string): Promise<EntryRow> {
  const entry = await selectEntries(db, schoolId).where('id', '=', id).executeTakeFirst();
  if (!entry) throw notFound('roster entry');
  return entry;
}

export async function readEntry(db: Db, schoolId: string, id: string): Promise<RosterEntry> {
  const row = await requireEntry(db, schoolId, id);
  return (await present(db, [row], await adminEntryIds(db, schoolId)))[0]!;
}
