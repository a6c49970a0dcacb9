import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { openContext } from '../../context';
import { classroom, on } from '../../messages/__tests__/helpers';
import { readSettings } from '../../settings';
import { runCommand } from '../../testing/command';
import { test } from '../../testing/test';
import { sqliteFile } from '../sqlite';
import { runStatements } from '../statements';
import { currentRevision } from '../writer';

const BACK_TO_FIRST_RELEASE = `
  drop table reminder_mails;
  drop index marks_of_recipients;
  drop index marks_dismissed;
  create index marks_by_message on marks ("conversationId", seq, recipient, "seenAt");
  delete from kysely_migration where name > '009-groups'`;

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

test('a database from 0.1.0 opens whole, and its messages can be reminded of', async ({
  campus,
}) => {
  const { teacher, ann, group, notice } = await classroom(campus);
  const tracked = await teacher.send(group, 'Exam', { tracked: true });
  await notice('Closed on Friday');
  const { messages } = await ann.call(conversationRoutes.sync);
  await campus.ctx.write(({ db }) => runStatements(db, BACK_TO_FIRST_RELEASE));

  await campus.restart();

  expect((await ann.call(conversationRoutes.sync)).messages).toEqual(messages);
  await teacher.call(messageRoutes.remind, on(tracked));
  expect((await campus.mailbox.take(ann.email)).subject).toContain('Algorithms');
});

test('a database from a later version is refused as that', async ({ campus }) => {
  await campus.ctx.write(({ db }) =>
    sql`insert into kysely_migration values ('999-later', '2100-01-01T00:00:00.000Z')`.execute(db)
  );

  const { code, output } = await runCommand(['serve'], campus.env);

  expect(code).toBe(1);
  expect(output).toMatch(/^campus: .*A later version has migrated it[^\n]*\n$/);
});
