// Lists of people. None of them shows a member number or an e-mail address.
import type { GroupMember, ListedPerson } from '@campus/contract/groups';
import type { Page } from '@campus/contract/http';
import type { MemberRole } from '@campus/contract/people';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { mapPage, readPage } from '../http/paging';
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
const BY_NAME = ['displayName', 'users.id'];

export function searchPeople(
  db: Db,
  schoolId: string,
  { q, cursor, role }: Search & { role?: MemberRole }
): Promise<Page<ListedPerson>> {
  const people = db
    .selectFrom('users')
    .leftJoin('roster_entries', 'roster_entries.userId', 'users.id')
    .select(PERSON)
    .where('users.schoolId', '=', schoolId)
    .where(matchesWords('displayName', q))
    .where('users.status', '=', 'verified')
    .$if(!!role, query => query.where('users.role', '=', role!));
  return readPage(people, cursor, { texts: BY_NAME });
}

const rank = sql<number>`case members.role when 'owner' then 0 when 'admin' then 1 else 2 end`;

export async function listMembers(
  db: Db,
  groupId: string,
  { q, cursor }: Search
): Promise<Page<GroupMember>> {
  const members = db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .leftJoin('roster_entries', 'roster_entries.userId', 'users.id')
    .select([...PERSON, 'members.role as groupRole', 'users.status'])
    .where('conversationId', '=', groupId)
    .where(matchesWords('displayName', q));
  const page = await readPage(members, cursor, { numbers: [rank], texts: BY_NAME });
  return mapPage(page, row => ({ ...row, suspended: row.status === 'suspended' }));
}

export async function listHeldPlaces(
  db: Db,
  groupId: string,
  cursor: string | undefined
): Promise<Page<ListedPerson>> {
  const places = selectHeldPlaces(db, groupId).select([
    'id',
    'realName as displayName',
    'roster_entries.role',
    'major',
    studentClass,
  ]);

  const page = await readPage(places, cursor, { texts: ['realName', 'id'] });
  return mapPage(page, row => ({ ...row, avatarUrl: null }));
}
