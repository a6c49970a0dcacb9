// Opens SQLite or PostgreSQL so that one set of queries behaves the same on both.
import { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { postgresDialect, type PoolLimits } from './postgres';
import type { Db, Tables } from './schema';
import { DurableSqliteDialect } from './sqlite';

export interface Database {
  /** For reading. Never use it inside `write` or `snapshot`: on SQLite that waits forever. */
  db: Db;
  /** On PostgreSQL a connection of its own, so that no write waits in line behind reads. */
  writerDb: Db;
  /** On PostgreSQL a connection on which a statement may take as long as it needs. */
  migrationDb: Db;
  /** Runs several reads against one state of the database. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<unknown>;
}

const READING_CONNECTIONS = 9;
const SILENCE_MS = 30_000;

export function connectDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Database {
  const open = (limits: PoolLimits): Db =>
    new Kysely<Tables>({
      dialect: DATABASE_URL
        ? postgresDialect(DATABASE_URL, limits, log)
        : new DurableSqliteDialect(DATA_DIR),
    });
  const db = open({ connections: READING_CONNECTIONS, silenceMs: SILENCE_MS });
  const writerDb = DATABASE_URL ? open({ connections: 1, silenceMs: SILENCE_MS }) : db;
  const migrationDb = DATABASE_URL ? open({ connections: 1, silenceMs: 0 }) : db;
  return {
    db,
    writerDb,
    migrationDb,
    snapshot: read => db.transaction().setIsolationLevel('repeatable read').execute(read),
    close: () => Promise.all([...new Set([db, writerDb, migrationDb])].map(each => each.destroy())),
  };
}
