// The one place that decides who follows an account and keeps its channel and counts in step.
import { NO_SCOPE, roleAllows, WHOLE_SCHOOL } from '@campus/contract/orgs';
import { groupBy, isEqual } from 'es-toolkit';
import type { Tables } from '../db/schema';
import { chunksOf, flag } from '../db/values';
import type { Tx } from '../db/writer';
import { addMembers, removeMembers, updateMember } from '../messages/membership';
import { cohortsOf, recountFollowers } from './follower-counts';

type Follow = Tables['follows'];

/** Narrows the work to one account; `chosen` is a member's own press of the follow button. */
interface Focus {
  orgId: string;
  chosen?: boolean;
}

const keyOf = ({ userId, orgId }: Follow): string => userId + orgId;
const idsOf = (follows: Follow[]): string[] => follows.map(follow => follow.userId);

async function dueFollows(
  { db }: Tx,
  schoolId: string,
  userIds: string[],
  present: Follow[],
  focus?: Focus
): Promise<Follow[]> {
  const people = await db
    .selectFrom('users')
    .leftJoin('roster_entries as entry', 'entry.userId', 'users.id')
    .leftJoin('roster_entry_units as place', 'place.entryId', 'entry.id')
    .select(['users.id', 'status', 'entry.grade', 'entry.major', 'place.unitId'])
    .where('users.id', 'in', userIds)
    .execute();
  const forcing = await db
    .selectFrom('orgs')
    .select(['id', 'scope'])
    .where(eb => (focus ? eb('id', '=', focus.orgId) : eb('schoolId', '=', schoolId)))
    .where('forcing', '=', 1)
    .where('scope', '<>', NO_SCOPE)
    .execute();
  const roles = await db
    .selectFrom('org_roles')
    .selectAll()
    .where('userId', 'in', userIds)
    .$if(focus !== undefined, query => query.where('orgId', '=', focus?.orgId ?? ''))
    .execute();

  const cohorts = new Map(people.map(one => [one.id, cohortsOf(one)]));
  const due = new Map<string, Follow>();
  function need(userId: string, orgId: string, reason: Partial<Follow>): void {
    const none = {
      forced: 0,
      chosen: 0,
      publishes: 0,
      cohorts: cohorts.get(userId) ?? '[]',
    } as const;
    due.set(userId + orgId, { ...(due.get(userId + orgId) ?? none), userId, orgId, ...reason });
  }

  const forcingByScope = groupBy(forcing, org => org.scope);
  for (const { id, unitId } of people) {
    for (const scope of [WHOLE_SCHOOL, unitId ?? NO_SCOPE]) {
      for (const org of forcingByScope[scope] ?? []) need(id, org.id, { forced: 1 });
    }
  }
  for (const { userId, orgId, role } of roles) {
    need(userId, orgId, { publishes: flag(roleAllows(role, 'publish')) });
  }
  if (focus?.chosen === undefined) {
    for (const { userId, orgId, chosen } of present) if (chosen) need(userId, orgId, { chosen });
  } else if (focus.chosen) {
    for (const userId of userIds) need(userId, focus.orgId, { chosen: 1 });
  }
  return [...due.values()];
}

async function storeFollows(tx: Tx, ended: Follow[], begun: Follow[]): Promise<void> {
  for (const [orgId, follows] of Object.entries(groupBy(ended, follow => follow.orgId))) {
    await tx.db
      .deleteFrom('follows')
      .where('userId', 'in', idsOf(follows))
      .where('orgId', '=', orgId)
      .execute();
  }
  for (const chunk of chunksOf(begun)) await tx.db.insertInto('follows').values(chunk).execute();
  await recountFollowers(tx, ended, begun);
}

async function updateChannel(
  tx: Tx,
  orgId: string,
  ended: Follow[],
  begun: Follow[]
): Promise<void> {
  const before = new Map(ended.map(follow => [follow.userId, follow]));
  const joining: Record<'admin' | 'member', string[]> = { admin: [], member: [] };
  for (const { userId, publishes } of begun) {
    const role = publishes ? 'admin' : 'member';
    const previous = before.get(userId);
    before.delete(userId);
    if (!previous) joining[role].push(userId);
    else if (previous.publishes !== publishes) await updateMember(tx, orgId, userId, { role });
  }
  await addMembers(tx, orgId, joining.admin, 'admin');
  await addMembers(tx, orgId, joining.member);
  await removeMembers(tx, orgId, [...before.keys()]);
}

/** Makes these members' follows what the roster, the scopes, their roles and their choices say. */
export async function settleFollows(
  tx: Tx,
  schoolId: string,
  userIds: string[],
  focus?: Focus
): Promise<void> {
  for (const chunk of chunksOf(userIds)) {
    const present = await tx.db
      .selectFrom('follows')
      .selectAll()
      .where('userId', 'in', chunk)
      .$if(focus !== undefined, query => query.where('orgId', '=', focus?.orgId ?? ''))
      .execute();
    const due = await dueFollows(tx, schoolId, chunk, present, focus);
    const ended = missingFrom(due, present);
    const begun = missingFrom(present, due);
    await storeFollows(tx, ended, begun);
    const endedByOrg = groupBy(ended, follow => follow.orgId);
    const begunByOrg = groupBy(begun, follow => follow.orgId);
    for (const orgId of Object.keys({ ...endedByOrg, ...begunByOrg })) {
      await updateChannel(tx, orgId, endedByOrg[orgId] ?? [], begunByOrg[orgId] ?? []);
    }
  }
}

/** The `follows` that `others` lacks, or holds with other values. */
function missingFrom(others: Follow[], follows: Follow[]): Follow[] {
  const byKey = new Map(others.map(follow => [keyOf(follow), follow]));
  return follows.filter(follow => !isEqual(follow, byKey.get(keyOf(follow))));
}
