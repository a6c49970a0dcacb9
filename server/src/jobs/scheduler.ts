// Timed work. Every node checks, and the one that claims a job's row runs it.
import { SECOND } from '@campus/contract/time';
import type { Context } from '../context';

export interface Job {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}

export const CHECK_EVERY_MS = 30 * SECOND;

async function claim(ctx: Context, { name, everyMs }: Job): Promise<boolean> {
  const claimed = await ctx.write(({ db, now }) =>
    db
      .insertInto('job_runs')
      .values({ name, startedAt: now })
      .onConflict(conflict =>
        conflict
          .column('name')
          .doUpdateSet({ startedAt: now })
          .where('job_runs.startedAt', '<=', now - everyMs)
      )
      .returning('name')
      .executeTakeFirst()
  );
  return claimed !== undefined;
}

export async function runDueJobs(ctx: Context, jobs: Job[]): Promise<void> {
  await Promise.all(
    jobs.map(async job => {
      try {
        if (await claim(ctx, job)) await job.run(ctx);
      } catch (err) {
        ctx.log.error({ err, job: job.name }, 'A timed job failed');
      }
    })
  );
}

/** Returns a function that stops checking and waits for the jobs under way. */
export function scheduleJobs(ctx: Context, jobs: Job[]): () => Promise<unknown> {
  let underWay: Promise<unknown> = Promise.resolve();
  const timer = setInterval(() => {
    underWay = Promise.all([underWay, runDueJobs(ctx, jobs)]).then(() => undefined);
  }, CHECK_EVERY_MS);
  return () => {
    clearInterval(timer);
    return underWay;
  };
}
