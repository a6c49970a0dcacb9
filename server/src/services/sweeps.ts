// Sends a service's notices to a whole school in many short writes, and picks up after a crash.
import { DUE_SOON_MS } from '@campus/contract/service-score';
import type { Context } from '../context';
import type { Tx } from '../db/writer';
import { sweep } from '../jobs/sweep';
import { SWEEP_START } from '../orgs/forced-follows';
import { NOTICES_PER_WRITE, owedPushes, pushRecommendations, sendPushes } from './pushes';

const MEMBERS_PER_WRITE = 100;

/** Says whether more is left. The place is stored with the work, so any node can go on from it. */
async function sweepOnce(tx: Tx, serviceId: string): Promise<boolean> {
  const service = await tx.db
    .selectFrom('services')
    .select(['schoolId', 'sweepAfter'])
    .where('id', '=', serviceId)
    .executeTakeFirstOrThrow();
  if (service.sweepAfter === null) return false;
  const members = await tx.db
    .selectFrom('roster_entries')
    .select('userId')
    .where('schoolId', '=', service.schoolId)
    .where('userId', '>', service.sweepAfter)
    .orderBy('userId')
    .limit(MEMBERS_PER_WRITE)
    .execute();
  const userIds = members.flatMap(member => member.userId ?? []);
  const owed = await owedPushes(tx, service.schoolId, userIds, serviceId);
  const sent = owed.slice(0, NOTICES_PER_WRITE);
  await sendPushes(tx, service.schoolId, sent);
  const lastDone = sent.length < owed.length ? sent.at(-1)?.userId : userIds[MEMBERS_PER_WRITE - 1];
  await tx.db
    .updateTable('services')
    .set({ sweepAfter: lastDone ?? null })
    .where('id', '=', serviceId)
    .execute();
  return lastDone !== undefined;
}

const finishSweep = (ctx: Context, serviceId: string): Promise<void> =>
  sweep(ctx, tx => sweepOnce(tx, serviceId));

/** Tells whom a new or changed service now suits: the first in this write, the rest after it. */
export async function announceService(ctx: Context, tx: Tx, serviceId: string): Promise<void> {
  await tx.db
    .updateTable('services')
    .set({ sweepAfter: SWEEP_START })
    .where('id', '=', serviceId)
    .execute();
  if (await sweepOnce(tx, serviceId)) tx.afterCommit(() => finishSweep(ctx, serviceId));
}

/** Starts on the services whose due date has come within a week, and ends every open sweep. */
export async function finishServiceSweeps(ctx: Context): Promise<void> {
  const open = await ctx.write(async ({ db, now }) => {
    await db
      .updateTable('services')
      .set({ dueSoonSwept: 1, sweepAfter: SWEEP_START })
      .where('dueSoonSwept', '=', 0)
      .where('removedAt', 'is', null)
      .where(eb => eb.between('dueAt', now, now + DUE_SOON_MS))
      .execute();
    return db.selectFrom('services').select('id').where('sweepAfter', 'is not', null).execute();
  });
  for (const { id } of open) await finishSweep(ctx, id);
}

async function workOffBacklog(tx: Tx): Promise<boolean> {
  const waiting = await tx.db
    .selectFrom('push_backlog')
    .selectAll()
    .orderBy('schoolId')
    .limit(NOTICES_PER_WRITE)
    .execute();
  const schoolId = waiting[0]?.schoolId;
  if (!schoolId) return false;
  const userIds = waiting.filter(row => row.schoolId === schoolId).map(row => row.userId);
  await tx.db
    .deleteFrom('push_backlog')
    .where('schoolId', '=', schoolId)
    .where('userId', 'in', userIds)
    .execute();
  await pushRecommendations(tx, schoolId, userIds);
  return true;
}

export const finishPushBacklog = (ctx: Context): Promise<void> => sweep(ctx, workOffBacklog);
