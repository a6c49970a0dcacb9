// Followers are counted by cohort as they come and go, so that no read has to scan the follows.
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

export function cohortsOf(studies: Studies): string[] {
  const { either, both } = peerCohorts(studies);
  return [EVERYONE, ...either, ...both];
}

export async function recountFollowers(
  tx: Tx,
  ended: CountedFollow[],
  begun: CountedFollow[]
): Promise<void> {
  const changes = new Map<string, Tables['follower_counts']>();
  function count({ orgId, cohorts }: CountedFollow, step: number): void {
    for (const cohort of JSON.parse(cohorts) as string[]) {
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
