// Applies forced following: to some members at once, or to a whole scope in many short writes.
import { NO_SCOPE, WHOLE_SCHOOL } from '@campus/contract/orgs';
import { union } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../db/schema';
import { ON } from '../db/values';
import type { Tx } from '../db/writer';
import { sweep } from '../jobs/sweep';
import { settleFollows } from './follows';

export const SWEEP_START = '';
const MEMBERS_PER_WRITE = 100;

/** Call it when members verify, are suspended or restored, or their units change. */
export const syncForcedFollows = (tx: Tx, schoolId: string, userIds: string[]): Promise<void> =>
  settleFollows(tx, schoolId, userIds);

/** The next members who are in the account's scope, or were forced by an earlier one. */
async function nextAffected(
  { db }: Tx,
  { id, schoolId, scope, forcing }: Selectable<Tables['orgs']>,
  after: string
): Promise<string[]> {
  const forced = db
    .selectFrom('follows')
    .select('userId')
    .where('orgId', '=', id)
    .where('forced', '=', ON)
    .where('userId', '>', after);
  const inScope = db
    .selectFrom('roster_entries as entry')
    .select('userId')
    .where('userId', '>', after)
    .where('schoolId', '=', schoolId)
    .$if(scope !== WHOLE_SCHOOL, query =>
      query.where(({ exists, selectFrom }) =>
        exists(
          selectFrom('roster_entry_units')
            .select('unitId')
            .whereRef('entryId', '=', 'entry.id')
            .where('unitId', '=', scope)
        )
      )
    );
  const leaving = await forced.orderBy('userId').limit(MEMBERS_PER_WRITE).execute();
  const joining =
    forcing && scope !== NO_SCOPE
      ? await inScope.orderBy('userId').limit(MEMBERS_PER_WRITE).execute()
      : [];
  return union(
    leaving.map(row => row.userId),
    joining.flatMap(row => row.userId ?? [])
  )
    .sort()
    .slice(0, MEMBERS_PER_WRITE);
}

/** Says whether more is left. The place is stored with the work, so any node can go on from it. */
async function sweepOnce(tx: Tx, orgId: string): Promise<boolean> {
  const org = await tx.db
    .selectFrom('orgs')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  if (org.sweepAfter === null) return false;
  const userIds = await nextAffected(tx, org, org.sweepAfter);
  await settleFollows(tx, org.schoolId, userIds, { orgId });
  const sweepAfter = userIds[MEMBERS_PER_WRITE - 1] ?? null;
  await tx.db.updateTable('orgs').set({ sweepAfter }).where('id', '=', orgId).execute();
  return sweepAfter !== null;
}

const finishSweep = (ctx: Context, orgId: string): Promise<void> =>
  sweep(ctx, tx => sweepOnce(tx, orgId));

/** Applies a changed scope: to the first members in this write, and to the rest after it. */
export async function applyScope(ctx: Context, tx: Tx, orgId: string): Promise<void> {
  await tx.db
    .updateTable('orgs')
    .set({ sweepAfter: SWEEP_START })
    .where('id', '=', orgId)
    .execute();
  if (await sweepOnce(tx, orgId)) tx.afterCommit(() => finishSweep(ctx, orgId));
}

export async function finishScopeSweeps(ctx: Context): Promise<void> {
  const unfinished = await ctx.db
    .selectFrom('orgs')
    .select('id')
    .where('sweepAfter', 'is not', null)
    .execute();
  for (const { id } of unfinished) await finishSweep(ctx, id);
}
