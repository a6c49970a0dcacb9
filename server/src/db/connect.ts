// Opens SQLite or PostgreSQL so that one set of queries behaves the same on both.
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Db, Tables } from './schema';
import { DurableSqliteDialect } from './sqlite';

export interface Database {
  /** For reading. Never use it inside `write` or `snapshot`: on SQLite that waits forever. */
  db: Db;
  /** Runs several reads against one state of the database. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
}

function openPostgres(connectionString: string, log: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Without these listeners a database restart would end the process.
  pool.on('connect', client => client.on('error', () => undefined));
  pool.on('error', err => log.warn({ err }, 'Lost a connection to PostgreSQL'));
  return pool;
}

export function connectDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Database {
  const db = new Kysely<Tables>({
    dialect: DATABASE_URL
      ? new PostgresDialect({ pool: openPostgres(DATABASE_URL, log) })
      : new DurableSqliteDialect(DATA_DIR),
  });
  return {
    db,
    snapshot: read => db.transaction().setIsolationLevel('repeatable read').execute(read),
  };
}
