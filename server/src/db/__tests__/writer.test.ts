import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { test } from '../../testing/test';

test('a write that fails leaves nothing behind and does not harm those committed with it', async ({
  campus,
}) => {
  const { write, db } = campus.ctx;
  const effects = [];
  const add = (name, then = tx => tx.revision) =>
    write(async tx => {
      await tx.db.insertInto('job_runs').values({ name, startedAt: 0 }).execute();
      tx.afterCommit(async () => effects.push(name));
      return then(tx);
    });

  const outcomes = await Promise.allSettled([
    add('a'),
    add('b', () => Promise.reject(new Error('refused'))),
    add('a'),
    add('c'),
  ]);

  expect(outcomes.map(outcome => outcome.status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ]);
  expect(outcomes[3].value).toBeGreaterThan(outcomes[0].value);
  expect(await db.selectFrom('job_runs').select('name').orderBy('name').execute()).toEqual([
    { name: 'a' },
    { name: 'c' },
  ]);
  expect(effects).toEqual(['a', 'c']);
});

test('a send that arrives during a commit goes ahead of what that commit leaves', async ({
  campus,
}) => {
  const { write, writeFirst } = campus.ctx;
  const order = [];
  const note = name => async () => order.push(name);

  await Promise.all([
    write(async () => {
      void writeFirst(note('send'));
      await sleep(50);
    }),
    ...['second', 'third', 'fourth'].map(name => write(note(name))),
  ]);

  expect(order).toEqual(['send', 'second', 'third', 'fourth']);
});

test('sends that fill every commit still leave room for one other write', async ({ campus }) => {
  const { write, writeFirst } = campus.ctx;
  const order = [];
  const slowly = name => () => sleep(50, order.push(name));

  await Promise.all([
    write(slowly('other')),
    ...['send 1', 'send 2', 'send 3'].map(name => writeFirst(slowly(name))),
  ]);

  expect(order).toEqual(['send 1', 'other', 'send 2', 'send 3']);
});
