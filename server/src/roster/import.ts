// Applies a roster file in many short writes. Each leaves its people complete, so after an
// interruption the same file finishes the job.
import { setTimeout as sleep } from 'node:timers/promises';
import type { RosterPreview, Tally } from '@campus/contract/roster';
import { anAdminOf } from '../admin/last-admin';
import { restoreEntries, suspendEntries } from '../admin/standing';
import type { Context } from '../context';
import type { Tx } from '../db/writer';
import { invalid } from '../http/refusal';
import { addClass, addUnit, readCatalogue } from './catalogue';
import { planImport, type ImportPlan, type PlanOptions } from './plan';
import { saveListings } from './save';
import { inSavingOrder } from './save-order';

export interface Pace {
  /** How long each write should take. */
  writeMs: number;
  /** A rest after each write, so that waiting sends need not share a commit with the next. */
  pauseMs: number;
}

export interface ApplyOptions {
  /** Owns the new classes and organisations. By default, the longest-standing school admin. */
  ownerId?: string;
  pace?: Pace;
  onProgress?(done: number, total: number): void;
}

const INSIDE_THE_SERVER: Pace = { writeMs: 35, pauseMs: 2 };
const [MIN_BATCH, MAX_BATCH] = [20, 800];
/** These cost next to nothing until one has an account, so the last write's time says little. */
const MAX_STANDINGS = 100;

export function describeProblems({ count, examples }: Tally): string {
  const more = count > examples.length ? [`And ${count - examples.length} more.`] : [];
  return ['Nothing was imported.', ...examples, ...more].join('\n');
}

export async function applyPlan(
  ctx: Context,
  { schoolId, preview, newClasses, toSave, toRestore, toSuspend }: ImportPlan,
  { ownerId, pace = INSIDE_THE_SERVER, onProgress }: ApplyOptions = {}
): Promise<void> {
  if (preview.problems.count) throw invalid(describeProblems(preview.problems));
  const steps = [preview.newOrgs, newClasses, toSave, toRestore, toSuspend];
  const total = steps.reduce((sum, items) => sum + items.length, 0);
  let done = 0;

  /** Sizes each write by how long the last one took. */
  async function inShortWrites<Item>(
    items: Item[],
    work: (tx: Tx, batch: Item[]) => Promise<void>,
    maxSize = MAX_BATCH
  ): Promise<void> {
    for (let start = 0, size = MIN_BATCH; start < items.length;) {
      const batch = items.slice(start, (start += size));
      const tookMs = await ctx.write(async tx => {
        const began = performance.now();
        await work(tx, batch);
        return performance.now() - began;
      });
      const fitting = Math.round(size * Math.min(1.5, pace.writeMs / tookMs));
      size = Math.max(MIN_BATCH, Math.min(fitting, maxSize));
      done += batch.length;
      onProgress?.(done, total);
      await sleep(pace.pauseMs);
    }
  }

  // The catalogue is read again in these writes, since another import may be adding to it too.
  await inShortWrites(preview.newOrgs, async (tx, orgs) => {
    const catalogue = await readCatalogue(tx.db, schoolId);
    const owner = ownerId ?? (await anAdminOf(tx.db, schoolId));
    for (const org of orgs) await addUnit(tx, catalogue, org, owner);
  });
  await inShortWrites(newClasses, async (tx, names) => {
    const catalogue = await readCatalogue(tx.db, schoolId);
    const owner = ownerId ?? (await anAdminOf(tx.db, schoolId));
    for (const name of names) await addClass(tx, catalogue, name, owner);
  });
  const catalogue = await readCatalogue(ctx.db, schoolId);
  await inShortWrites(await inSavingOrder(toSave), (tx, listings) =>
    saveListings(tx, catalogue, listings)
  );
  await inShortWrites(toRestore, (tx, ids) => restoreEntries(tx, schoolId, ids), MAX_STANDINGS);
  await inShortWrites(
    toSuspend,
    (tx, ids) => suspendEntries(tx, schoolId, ids, 'left'),
    MAX_STANDINGS
  );
}

export async function importRoster(
  ctx: Context,
  schoolId: string,
  bytes: Uint8Array,
  options: PlanOptions & ApplyOptions = {}
): Promise<RosterPreview> {
  const plan = await planImport(ctx.db, schoolId, bytes, options);
  await applyPlan(ctx, plan, options);
  return plan.preview;
}
