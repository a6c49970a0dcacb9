// Everything that a rule needs from the outside, opened once per process.
import { mkdir } from 'node:fs/promises';
import { pino, type Logger } from 'pino';
import { connectDatabase, type Database } from './db/connect';
import { migrate } from './db/migrate';
import { createWriter, type Writer } from './db/writer';
import { createRateLimits, type RateLimits } from './http/rate-limits';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { joinCluster, type Cluster } from './realtime/cluster';
import type { Settings } from './settings';
import { uploadsFolder } from './uploads/folder';

export interface Clock {
  now(): number;
}

export interface Context extends Pick<Database, 'db' | 'snapshot'>, Writer {
  settings: Settings;
  clock: Clock;
  mailer: Mailer;
  log: Logger;
  limits: RateLimits;
  cluster: Cluster;
  uploadsDir: string;
}

export type ContextParts = Partial<Pick<Context, 'clock' | 'mailer' | 'log'>>;

// A database error's other fields quote the row, which may hold a message's text.
const describeError = ({ name, message, stack, code }: NodeJS.ErrnoException): object => ({
  type: name,
  message,
  code,
  stack,
});

export async function openContext(settings: Settings, parts: ContextParts = {}): Promise<Context> {
  const {
    clock = Date,
    log = pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }),
    mailer = createSmtpMailer(settings),
  } = parts;
  const uploadsDir = uploadsFolder(settings.DATA_DIR);
  await mkdir(uploadsDir, { recursive: true, mode: 0o700 });

  const { db, snapshot } = connectDatabase(settings, log);
  await migrate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  const cluster = joinCluster(settings.REDIS_URL, log);
  const writer = createWriter({ db, clock, log, cluster });

  return {
    ...writer,
    db,
    snapshot,
    settings,
    clock,
    mailer,
    log,
    cluster,
    uploadsDir,
    limits: createRateLimits(cluster.redis),
    async close() {
      await writer.close();
      cluster.leave();
      mailer.close();
      await db.destroy();
    },
  };
}
