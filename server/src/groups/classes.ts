// The roster's classes. Each is a class group, and its name is the one that the roster uses.
import type { RosterClass } from '@campus/contract/groups';
import type { Page } from '@campus/contract/http';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/schema';
import { mapPage, readPage } from '../http/paging';
import { invalid } from '../http/refusal';
import { nameKeyOf } from '../orgs/create';
import { activeOwner, GROUP_SUMMARY } from './access';
import { matchesWords } from './name-search';
import type { Search } from './people';

/** A school admin who has no place in a class only looks after it until someone runs it. */
const runners = sql<number>`(
  select count(*) from ${activeOwner} and (users."isAdmin" = 0 or exists (
    select 1 from roster_entries join group_places on group_places."entryId" = roster_entries.id
    where roster_entries."userId" = users.id and group_places."conversationId" = conversations.id
  ))
)`.as('runners');

const studentCount = sql<number>`(
  select count(*) from group_places join roster_entries on roster_entries.id = "entryId"
  where "conversationId" = conversations.id and roster_entries.role = 'student' and suspended = 0
)`.as('studentCount');

const selectClasses = (
  db: Db,
  schoolId: string
): SelectQueryBuilder<Tables, 'conversations', object> =>
  db.selectFrom('conversations').where('schoolId', '=', schoolId).where('groupType', '=', 'class');

export async function listClasses(
  db: Db,
  schoolId: string,
  { q, cursor }: Search
): Promise<Page<RosterClass>> {
  const classes = selectClasses(db, schoolId)
    .select([...GROUP_SUMMARY, studentCount, runners])
    .where(matchesWords('title', q));
  const page = await readPage(classes, cursor, { texts: ['title', 'id'] });
  return mapPage(page, row => ({ ...row, unclaimed: !row.runners }));
}

/** Also refuses a name that a roster file could not hold. */
export async function findClassNamed(
  db: Db,
  schoolId: string,
  name: string
): Promise<Omit<RosterClass, 'studentCount'> | undefined> {
  if (name.includes('|')) {
    throw invalid('A class name cannot hold "|", which separates classes on the roster.', 'name');
  }
  const classes = await selectClasses(db, schoolId).select(['id', 'title']).execute();
  const wanted = nameKeyOf(name);
  const match = classes.find(({ title }) => nameKeyOf(title) === wanted);
  if (!match) return undefined;
  const found = await selectClasses(db, schoolId)
    .select([...GROUP_SUMMARY, runners])
    .where('id', '=', match.id)
    .executeTakeFirstOrThrow();
  return { ...found, unclaimed: !found.runners };
}
