import type { Context } from '../context';
import { readSettings, type Settings } from '../settings';

/** Runs a command on the deployment's data. A server may be running on it at the same time. */
export async function withContext<Result>(
  open: (settings: Settings) => Promise<Context>,
  work: (ctx: Context) => Promise<Result>
): Promise<Result> {
  const ctx = await open(readSettings(process.env));
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
  }
}
