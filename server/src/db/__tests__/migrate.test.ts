import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { openContext } from '../../context';
import { readSettings } from '../../settings';
import { runCommand } from '../../testing/command';
import { test } from '../../testing/test';
import { sqliteFile } from '../sqlite';
import { currentRevision } from '../writer';

test('a start that breaks off before a migration is recorded can be repeated', async ({
  campus,
}) => {
  const DATA_DIR = path.join(campus.env.DATA_DIR, 'new');
  await mkdir(DATA_DIR);
  const sqlite = new Sqlite(sqliteFile(DATA_DIR));
  sqlite.exec(`
    create table kysely_migration (name text primary key, timestamp text not null);
    create trigger cut before insert on kysely_migration begin select raise(abort, 'cut'); end`);
  await expect(openContext(readSettings({ DATA_DIR }))).rejects.toThrow('cut');
  sqlite.exec('drop trigger cut').close();

  const ctx = await openContext(readSettings({ DATA_DIR }));

  expect(await currentRevision(ctx.db)).toBe(0);
  await ctx.close();
});

test('a database from a later version is refused as that', async ({ campus }) => {
  await campus.ctx.write(({ db }) =>
    sql`insert into kysely_migration values ('999-later', '2100-01-01T00:00:00.000Z')`.execute(db)
  );

  const { code, output } = await runCommand(['serve'], campus.env);

  expect(code).toBe(1);
  expect(output).toMatch(/^campus: .*A later version has migrated it[^\n]*\n$/);
});
