// Followers are counted by cohort as they come and go, so that no read has to scan the follows.
import type { AccountStatus } from '@campus/contract/accounts';
import { groupBy, memoize } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Tables } from '../db/schema';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';

export const EVERYONE = 'everyone';

type Studies = { grade: number | null; major: string | null };
type CountedFollow = Pick<Selectable<Tables['follows']>, 'orgId' | 'cohorts'>;

/** Those who share the major or the grade are the `either` cohorts, less `both`, counted twice. */
export function peerCohorts({ grade, major }: Studies): { either: string[]; both: string[] } {
  const either = [
    ...(grade === null ? [] : [`grade:${grade}`]),
    ...(major === null ? [] : [`major:${major}`]),
  ];
  return { either, both: either.length === 2 ? [either.join(' ')] : [] };
}

/** As a follow stores them. */
export function cohortsOf(member: Studies & { status: AccountStatus }): string {
  const { either, both } = peerCohorts(member);
  return JSON.stringify(member.status === 'verified' ? [EVERYONE, ...either, ...both] : []);
}

export async function recountFollowers(
  tx: Tx,
  ended: CountedFollow[],
  begun: CountedFollow[]
): Promise<void> {
  const changes = new Map<string, Tables['follower_counts']>();
  const listed = memoize((cohorts: string) => JSON.parse(cohorts) as string[]);
  function count({ orgId, cohorts }: CountedFollow, step: number): void {
    for (const cohort of listed(cohorts)) {
      const change = changes.get(orgId + cohort) ?? { orgId, cohort, followers: 0 };
      change.followers += step;
      changes.set(orgId + cohort, change);
    }
  }
  for (const follow of ended) count(follow, -1);
  for (const follow of begun) count(follow, 1);
  for (const chunk of chunksOf([...changes.values()].filter(change => change.followers))) {
    await tx.db
      .insertInto('follower_counts')
      .values(chunk)
      .onConflict(conflict =>
        conflict
          .columns(['cohort', 'orgId'])
          .doUpdateSet({ followers: sql`follower_counts.followers + excluded.followers` })
      )
      .execute();
  }
}

/** Call it when members' grade or major changes, which leaves whom they follow as it is. */
export async function moveCohorts(tx: Tx, userIds: string[]): Promise<void> {
  if (!userIds.length) return;
  const members = await tx.db
    .selectFrom('users')
    .innerJoin('roster_entries', 'roster_entries.userId', 'users.id')
    .select(['users.id', 'status', 'grade', 'major'])
    .where('users.id', 'in', userIds)
    .execute();
  const before = await tx.db
    .selectFrom('follows')
    .select(['orgId', 'cohorts'])
    .where('userId', 'in', userIds)
    .execute();
  const after: CountedFollow[] = [];
  for (const [cohorts, peers] of Object.entries(groupBy(members, cohortsOf))) {
    const peerIds = peers.map(({ id }) => id);
    const moved = await tx.db
      .updateTable('follows')
      .set({ cohorts })
      .where('userId', 'in', peerIds)
      .returning('orgId')
      .execute();
    for (const { orgId } of moved) after.push({ orgId, cohorts });
  }
  await recountFollowers(tx, before, after);
}
