import type { Context } from '../context';
import type { Tx } from '../db/writer';

/**
 * Repeats a short write while it says that more is left. `step` must store its place, because a
 * server that is stopping leaves the rest to a timed job.
 */
export async function sweep(ctx: Context, step: (tx: Tx) => Promise<boolean>): Promise<void> {
  while (!ctx.stopping.signal.aborted && (await ctx.write(step)));
}
