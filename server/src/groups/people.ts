// Lists of people. None of them shows a member number or an e-mail address.
import type { GroupMember, ListedPerson } from '@campus/contract/groups';
import type { Page } from '@campus/contract/http';
import type { MemberRole } from '@campus/contract/people';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Db } from '../db/schema';
import { nameKey, PAGE_QUERY_LIMIT, readCursor, toPage } from '../http/paging';
import { selectHeldPlaces } from './held-places';
import { matchesWords } from './name-search';

export interface Search {
  q: string;
  cursor?: string;
}

const studentClass = sql<string | null>`(
  select min(class.title) from group_places as place
  join conversations as class on class.id = place."conversationId"
  where place."entryId" = roster_entries.id
    and class."groupType" = 'class' and roster_entries.role = 'student'
)`.as('className');

const PERSON = [
  'users.id',
  'displayName',
  'avatarUrl',
  'users.role',
  'major',
  studentClass,
] as const;

export async function searchPeople(
  db: Db,
  schoolId: string,
  { q, cursor, role }: Search & { role?: MemberRole }
): Promise<Page<ListedPerson>> {
  const after = readCursor(cursor, nameKey);
  const rows = await db
    .selectFrom('users')
    .leftJoin('roster_entries', 'roster_entries.userId', 'users.id')
    .select(PERSON)
    .where('users.schoolId', '=', schoolId)
    .where(matchesWords('displayName', q))
    .where('users.status', '=', 'verified')
    .$if(!!role, query => query.where('users.role', '=', role!))
    .$if(!!after, query =>
      query.where(sql<boolean>`("displayName", users.id) > (${sql.join(after!)})`)
    )
    .orderBy('displayName')
    .orderBy('users.id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(rows, row => [row.displayName, row.id]);
}

const rank = sql<number>`case members.role when 'owner' then 0 when 'admin' then 1 else 2 end`;
const rankedNameKey = z.tuple([z.int().min(0).max(2), ...nameKey.def.items]);

export async function listMembers(
  db: Db,
  groupId: string,
  { q, cursor }: Search
): Promise<Page<GroupMember>> {
  const after = readCursor(cursor, rankedNameKey);
  const rows = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .leftJoin('roster_entries', 'roster_entries.userId', 'users.id')
    .select([...PERSON, 'members.role as groupRole', 'users.status', rank.as('rank')])
    .where('conversationId', '=', groupId)
    .where(matchesWords('displayName', q))
    .$if(!!after, query =>
      query.where(sql<boolean>`(${rank}, "displayName", users.id) > (${sql.join(after!)})`)
    )
    .orderBy('rank')
    .orderBy('displayName')
    .orderBy('users.id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(
    rows.map(row => ({ ...row, suspended: row.status === 'suspended' })),
    row => [row.rank, row.displayName, row.id]
  );
}

export async function listHeldPlaces(
  db: Db,
  groupId: string,
  cursor: string | undefined
): Promise<Page<ListedPerson>> {
  const after = readCursor(cursor, nameKey);
  const rows = await selectHeldPlaces(db, groupId)
    .select(['id', 'realName as displayName', 'roster_entries.role', 'major', studentClass])

    .$if(!!after, query => query.where(sql<boolean>`("realName", id) > (${sql.join(after!)})`))
    .orderBy('realName')
    .orderBy('id')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(
    rows.map(row => ({ ...row, avatarUrl: null })),
    row => [row.displayName, row.id]
  );
}
