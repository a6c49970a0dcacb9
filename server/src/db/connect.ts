// Opens SQLite or PostgreSQL so that one set of queries behaves the same on both.
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Db, Tables } from './schema';

export interface Database {
  /** For reading. Never use it inside `write` or `snapshot`: on SQLite that waits forever. */
  db: Db;
  /** Runs several reads against one state of the database. */
  snapshot<Result>(read: (db: Db) => Promise<Result>): Promise<Result>;
}

export const sqliteFile = (dataDir: string): string => path.join(dataDir, 'campus.db');

const CACHED_SQL_CHARACTERS = 1_000_000;

function openSqlite(file: string): SqliteDatabase {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Overwrites a deleted message's text instead of leaving it in a free page.
  sqlite.pragma('secure_delete = ON');
  // Savepoints keep their undo pages in memory, and a busy page is copied back less often.
  sqlite.pragma('temp_store = MEMORY');
  sqlite.pragma('wal_autocheckpoint = 4000');
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_statement, query) => query.length,
    memoMethod: query => sqlite.prepare(query),
  });
  return { prepare: query => statements.memo(query), close: () => sqlite.close() };
}

// Kysely denies this of SQLite, and so would commit a migration apart from the record that it ran.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class TransactionalSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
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
      : new TransactionalSqliteDialect({ database: openSqlite(sqliteFile(DATA_DIR)) }),
  });
  return {
    db,
    snapshot: read => db.transaction().setIsolationLevel('repeatable read').execute(read),
  };
}
