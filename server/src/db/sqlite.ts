// SQLite, set up for durable writes and quick reads.
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type SqliteDatabase, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

export const sqliteFile = (dataDir: string): string => path.join(dataDir, 'campus.db');

const CACHED_SQL_CHARACTERS = 1_000_000;

/** The driver takes twice as long to make each row an object as this takes to do it from a list. */
function withQuickRows(statement: Sqlite.Statement<unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  let names: string[] = [];
  let blank: Record<string, unknown> = {};

  function toRow(values: unknown[]): object {
    // Also true when a migration has widened a `select *`.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map(name => [name, null]));
    }
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]!] = values[index];
    return row;
  }
  const all = (parameters: readonly unknown[]): object[] =>
    (statement.all(parameters) as unknown[][]).map(toRow);

  return {
    reader: true,
    all,
    iterate: parameters => all(parameters).values(),
    run: parameters => statement.run(parameters),
  };
}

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
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_statement, query) => query.length,
    memoMethod: query => withQuickRows(sqlite.prepare(query)),
  });
  return { prepare: query => statements.memo(query), close: () => sqlite.close() };
}

// Kysely denies this of SQLite, and so would commit a migration apart from the record that it ran.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export class DurableSqliteDialect extends SqliteDialect {
  constructor(dataDir: string) {
    super({ database: openSqlite(sqliteFile(dataDir)) });
  }

  override createAdapter(): SqliteAdapter {
    return new TransactionalAdapter();
  }
}
