import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../testing/test';

test('values keep their names after a table gains a column under a running server', async ({
  campus,
}) => {
  const { db } = campus.ctx;
  await sql`create table notes (id integer, text text)`.execute(db);
  await sql`insert into notes values (1, 'one'), (2, null)`.execute(db);
  const read = async () =>
    (await sql`select *, id + 1 as next from notes order by id`.execute(db)).rows;
  expect(await read()).toEqual([
    { id: 1, text: 'one', next: 2 },
    { id: 2, text: null, next: 3 },
  ]);

  await sql`alter table notes add column stars integer default 5`.execute(db);

  expect((await read())[0]).toEqual({ id: 1, text: 'one', stars: 5, next: 2 });
});
