// Turns "these people, these classes, these member numbers" into roster entries.
import { nameSome, type Additions } from '@campus/contract/groups';
import type { MemberRole } from '@campus/contract/people';
import { partition, uniq, uniqBy } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db, Tables } from '../db/schema';
import { chunksOf } from '../db/values';
import { invalid, notFound } from '../http/refusal';
import { requireRosterAccess } from './access';

export interface Candidate {
  entryId: string;
  userId: string | null;
  realName: string;
  role: MemberRole;
}

const selectCandidates = (db: Db): SelectQueryBuilder<Tables, 'roster_entries', Candidate> =>
  db
    .selectFrom('roster_entries')
    .select(['roster_entries.id as entryId', 'userId', 'realName', 'roster_entries.role'])
    .where('suspended', '=', 0);

export async function byUserIds(db: Db, schoolId: string, ids: string[]): Promise<Candidate[]> {
  const userIds = uniq(ids);
  const found: Candidate[] = [];
  for (const chunk of chunksOf(userIds)) {
    const rows = await selectCandidates(db)
      .select('roster_entries.schoolId')
      .where('userId', 'in', chunk)
      .execute();
    // Checked here: as a condition it makes SQLite walk the whole school.
    found.push(...rows.filter(row => row.schoolId === schoolId));
  }
  if (found.length < userIds.length) throw notFound('member');
  return found;
}

async function byClassIds(db: Db, schoolId: string, ids: string[]): Promise<Candidate[]> {
  if (!ids.length) return [];
  const classes = await db
    .selectFrom('conversations')
    .select('id')
    .where('id', 'in', ids)
    .where('schoolId', '=', schoolId)
    .where('groupType', '=', 'class')
    .execute();
  if (classes.length < uniq(ids).length) throw notFound('class');
  return selectCandidates(db)
    .innerJoin('group_places', 'group_places.entryId', 'roster_entries.id')
    .where('conversationId', 'in', ids)
    .where('roster_entries.role', '=', 'student')
    .execute();
}

export async function byMemberNumbers(
  db: Db,
  schoolId: string,
  memberNos: string[]
): Promise<{ candidates: Candidate[]; found: string[]; unknown: string[] }> {
  const entries = new Map<string, Candidate>();
  for (const chunk of chunksOf(uniq(memberNos))) {
    const rows = await selectCandidates(db)
      .select('memberNo')
      .where('roster_entries.schoolId', '=', schoolId)
      .where('memberNo', 'in', chunk)
      .execute();
    for (const row of rows) entries.set(row.memberNo, row);
  }
  const [found, unknown] = partition(uniq(memberNos), memberNo => entries.has(memberNo));
  return { candidates: [...entries.values()], found, unknown };
}

export async function findCandidates(
  db: Db,
  member: Member,
  { userIds, classIds, memberNos }: Additions
): Promise<Candidate[]> {
  if (classIds.length || memberNos.length) {
    requireRosterAccess(member, 'add a whole class or a list of member numbers');
  }
  const { candidates, unknown } = await byMemberNumbers(db, member.schoolId, memberNos);
  if (unknown.length) {
    throw invalid(`Not on the roster, or suspended: ${nameSome(unknown)}.`, 'memberNos');
  }
  const chosen = await byUserIds(db, member.schoolId, userIds);
  const classmates = await byClassIds(db, member.schoolId, classIds);
  return uniqBy([...chosen, ...classmates, ...candidates], candidate => candidate.entryId);
}
