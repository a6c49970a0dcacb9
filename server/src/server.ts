// Listens, runs the timed jobs, and stops without losing what was accepted.
import { once } from 'es-toolkit';
import { buildApp } from './app';
import type { Context } from './context';
import { jobs } from './features';
import { scheduleJobs } from './jobs/scheduler';
import { recordServerStart } from './messages/sync-mark';

export interface RunningServer {
  url: string;
  /** Finishes the requests under way, then closes the sockets and the context. */
  stop(): Promise<void>;
}

// Every member reconnects at once after a restart.
const BACKLOG = 4096;

export async function startServer(ctx: Context, webDir?: string): Promise<RunningServer> {
  await ctx.write(recordServerStart);
  const app = await buildApp(ctx, webDir);
  const stopJobs = scheduleJobs(ctx, jobs);
  const stop = once(async () => {
    ctx.stopping.abort();
    await app.close();
    await stopJobs();
    await ctx.close();
  });
  try {
    const { HOST: host, PORT: port } = ctx.settings;
    return { url: await app.listen({ host, port, backlog: BACKLOG }), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
