import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { addMembers, removeMembers } from '../membership';
import { classroom, on } from './helpers';

const sync = (member, mark?) => member.call(conversationRoutes.sync, { query: { mark } });
const numbers = ({ messages }) => messages.map(message => message.seq);
const range = (from, to) => [...Array(to - from + 1).keys()].map(n => n + from);
const sendMany = (member, id, count) =>
  Promise.all(range(1, count).map(() => member.send(id, 'chat')));

test('a sync brings only what changed, also across a restart', async ({ campus }) => {
  const { ann, bo, group, channel } = await classroom(campus);
  await bo.send(group, 'before');
  const first = await sync(ann);
  expect(first.full).toBe(true);
  expect(await sync(ann, first.mark)).toMatchObject({
    full: false,
    conversations: [],
    messages: [],
  });

  await campus.restart();
  await bo.send(group, 'after');

  const second = await sync(ann, first.mark);
  expect(second).toMatchObject({
    full: false,
    conversations: [{ id: group, unread: 2 }],
    messages: [{ body: 'after' }],
  });
  expect(second.conversationIds.sort()).toEqual([group, channel].sort());
});

test('a long absence brings the latest page, exact counts and old deletions', async ({
  campus,
}) => {
  const { ann, bo, group } = await classroom(campus);
  const old = await bo.send(group, 'old');
  const { mark } = await sync(ann);
  await sendMany(bo, group, 100);
  await bo.call(messageRoutes.remove, on(old));

  const reply = await sync(ann, mark);

  expect(numbers(reply)).toEqual([1, ...range(72, 101)]);
  expect(reply.messages[0].deletedAt).toBeDefined();
  expect(reply.conversations[0].unread).toBe(100);
});

test('leaving drops a conversation, and joining brings its latest page', async ({ campus }) => {
  const { ann, bo, group } = await classroom(campus);
  await sendMany(bo, group, 3);
  await campus.ctx.write(tx => removeMembers(tx, group, [ann.id]));
  const away = await sync(ann);
  expect(away.conversationIds).not.toContain(group);

  await campus.ctx.write(tx => addMembers(tx, group, [ann.id]));

  expect(numbers(await sync(ann, away.mark))).toEqual([1, 2, 3]);
});

test('a mark that this database never issued gets a full refresh', async ({ campus }) => {
  const { ann } = await classroom(campus);
  const { mark } = await sync(ann);

  for (const foreign of ['nonsense', `${mark}000`, `${crypto.randomUUID()}.1`, '\0']) {
    expect(await sync(ann, foreign)).toMatchObject({ full: true, conversations: [{}, {}] });
  }
});

test('history pages both ways by message number', async ({ campus }) => {
  const { ann, bo, group } = await classroom(campus);
  await sendMany(bo, group, 60);
  const page = async query =>
    numbers(await ann.call(conversationRoutes.history, { ...on(group), query }));

  expect(await page({})).toEqual(range(11, 60));
  expect(await page({ before: 11 })).toEqual(range(1, 10));
  expect(await page({ after: 5, limit: 3 })).toEqual([6, 7, 8]);
  expect(await page({ after: 2 ** 31 - 1 })).toEqual([]);
  await expect(page({ limit: 201 })).rejects.toThrow(/at most 200/);
  await expect(page({ before: 'x' })).rejects.toThrow(/whole number/);
});
