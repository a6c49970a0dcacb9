// Everything that a rule needs from the outside, opened once per process.
import { access, constants, mkdir } from 'node:fs/promises';
import { pino, type Logger } from 'pino';
import { connectDatabase, type Database } from './db/connect';
import { migrate } from './db/migrate';
import { createWriter, type Writer } from './db/writer';
import { createRateLimits, type RateLimits } from './http/rate-limits';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { joinCluster, type Cluster } from './realtime/cluster';
import { OperatorError, type Settings } from './settings';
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
  /** Aborted when the server begins to stop, so that long background work ends early. */
  stopping: AbortController;
}

export type ContextParts = Partial<Pick<Context, 'clock' | 'mailer' | 'log'>>;

// A database error's other fields quote the row, which may hold a message's text.
const describeError = ({ name, message, stack, code }: NodeJS.ErrnoException): object => ({
  type: name,
  message,
  code,
  stack,
});

/** Any failure here is for the operator to put right, so it names the setting to look at. */
async function openData(settings: Settings, log: Logger): Promise<Database> {
  let place = `DATA_DIR (${settings.DATA_DIR})`;
  let database: Database | undefined;
  try {
    await mkdir(uploadsFolder(settings.DATA_DIR), { recursive: true, mode: 0o700 });
    await access(uploadsFolder(settings.DATA_DIR), constants.W_OK);
    place = `the database ${settings.DATABASE_URL ? 'at DATABASE_URL' : `in ${place}`}`;
    database = connectDatabase(settings, log);
    await migrate(database.migrationDb);
    return database;
  } catch (error) {
    await database?.close();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot use ${place}: ${message || code}`);
  }
}

export async function openContext(settings: Settings, parts: ContextParts = {}): Promise<Context> {
  const {
    clock = Date,
    log = pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }),
    mailer = createSmtpMailer(settings),
  } = parts;
  const database = await openData(settings, log);
  const { db, snapshot } = database;
  const cluster = joinCluster(settings.REDIS_URL, log);
  const writer = createWriter({ db: database.writerDb, clock, log, cluster });

  return {
    ...writer,
    db,
    snapshot,
    settings,
    clock,
    mailer,
    log,
    cluster,
    uploadsDir: uploadsFolder(settings.DATA_DIR),
    stopping: new AbortController(),
    limits: createRateLimits(cluster.redis),
    async close() {
      await writer.close();
      cluster.leave();
      mailer.close();
      await database.close();
    },
  };
}
