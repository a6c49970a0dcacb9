// The real server for a test: its own port, database, folder and SMTP server, and a movable clock.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openContext, type Context } from '../context';
import { jobs } from '../features';
import { runDueJobs } from '../jobs/scheduler';
import { startServer, type RunningServer } from '../server';
import { readSettings } from '../settings';
import { createClient, type Client } from './client';
import { openMailbox, type Mailbox } from './mailbox';
import { createDatabase } from './postgres';
import { createSeeder, type Seeder } from './seed';

export interface TestCampus extends Seeder {
  url: string;
  /** The environment that it runs with, for starting a command on the same data. */
  env: Record<string, string | undefined>;
  readonly ctx: Context;
  mailbox: Mailbox;
  /** Signed out, without a token. */
  client(token?: string, url?: string): Client;
  /** Moves the server's clock ahead of the real one. */
  advanceClock(ms: number): void;
  runDueJobs(): Promise<void>;
  /** Stops the server, runs `whileDown`, and starts it again on the same port and data. */
  restart(whileDown?: () => Promise<unknown>): Promise<void>;
  /** Stops the server and keeps its data, so that the real program can take over its port. */
  halt(): Promise<void>;
  stop(): Promise<void>;
}

export interface CampusOptions {
  webDir?: string;
  env?: Record<string, string>;
}

export async function startCampus({
  webDir,
  env: overrides,
}: CampusOptions = {}): Promise<TestCampus> {
  const mailbox = await openMailbox();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'campus-test-'));
  const postgresUrl = process.env.TEST_POSTGRES_URL;
  const env: TestCampus['env'] = {
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIR: dataDir,
    SMTP_URL: mailbox.url,
    DATABASE_URL: postgresUrl && (await createDatabase(postgresUrl)),
    ...overrides,
  };
  let clockAhead = 0;
  const clock = { now: () => Date.now() + clockAhead };

  async function start(): Promise<{ ctx: Context; server: RunningServer }> {
    const ctx = await openContext(readSettings(env), { clock });
    return { ctx, server: await startServer(ctx, webDir) };
  }
  let running = await start();
  const { url } = running.server;
  env.PORT = new URL(url).port;

  return {
    ...(await createSeeder(url, work => running.ctx.write(work))),
    url,
    env,
    mailbox,
    get ctx() {
      return running.ctx;
    },
    client: (token, nodeUrl = url) => createClient(nodeUrl, token),
    advanceClock: ms => void (clockAhead += ms),
    runDueJobs: () => runDueJobs(running.ctx, jobs),
    async restart(whileDown) {
      await running.server.stop();
      await whileDown?.();
      running = await start();
    },
    halt: () => running.server.stop(),
    async stop() {
      await running.server.stop();
      await mailbox.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
