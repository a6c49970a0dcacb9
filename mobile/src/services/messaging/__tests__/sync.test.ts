import { copyFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { accountRoutes } from '@campus/contract/accounts';
import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { HOUR, MINUTE } from '@campus/contract/time';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { reminderWait } from '../views/rights';
import { classroom, deviceOf, expel, flood, newDevice, test } from './support/campus';

test('m3 arriving live before the sync that holds m1 and m2 gives m1, m2, m3', async ({
  campus,
}) => {
  const { ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  phone.goOffline();
  await ann.send(group, 'm1');
  await ann.send(group, 'm2');
  const sync = phone.network.holdReply('/sync');
  phone.goOnline();
  await sync.answered;
  await phone.flushed();
  await ann.send(group, 'm3');
  await expect.poll(() => phone.texts(group)).toEqual(['m3']);

  const next = new Promise(resolve => {
    phone.network.onReply = (_, reply) => (
      resolve([phone.texts(group), phone.counts(group).red]),
      reply
    );
  });
  sync.release();
  expect(await next).toEqual([['m1', 'm2', 'm3'], 3]);
});

test('a gap in the numbers, or an unknown conversation, brings a sync', async ({ campus }) => {
  const { teacher, ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  phone.network.onEvent = (event, payload) =>
    event === 'conversation:changed' || payload?.body === 'lost' ? undefined : payload;
  await teacher.send(group, 'lost', { tracked: true });
  await ann.send(group, 'next');
  await expect.poll(() => phone.counts(group)).toEqual({ red: 1, grey: 0, amber: 1 });

  const { conversation } = await ann.call(conversationRoutes.openDirect, {
    body: { userId: ben.id },
  });
  await ann.send(conversation.id, 'hello');
  await expect.poll(() => phone.rows().map(row => row.title)).toContain('Ann');
});

test('a reply that was overtaken by my removal does not bring the group back', async ({
  campus,
}) => {
  const { ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  await ann.send(group, 'hello');
  const sync = phone.network.holdReply('/sync');
  const synced = phone.actions.syncNow();
  await sync.answered;
  await expel(campus, group, ben);
  await expect.poll(() => phone.state.threads.has(group)).toBe(false);
  sync.release();
  await synced;
  expect(phone.state.threads.has(group)).toBe(false);
});

test('a reply that arrives after the engine stopped writes nothing', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await ann.send(group, 'private');
  const phone = newDevice(campus, ben);
  const sync = phone.network.holdReply('/sync');
  await phone.launch();
  await sync.answered;
  const synced = phone.actions.syncNow();
  await phone.engine.stop();
  sync.release();
  await expect(synced).rejects.toThrow();
  phone.clock.advance(MINUTE);
  expect(phone.engine.replica.conversations.size).toBe(0);
  expect(phone.storage.text).toBe('');
});

test('a page that was overtaken by a deletion does not bring the text back', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const [secret] = await flood(campus, ann, group, 300);
  const phone = await deviceOf(campus, ben);
  const page = phone.network.holdReply('/conversations/:id/messages');
  const opening = phone.open(group, 1);
  await page.answered;
  await ann.call(messageRoutes.remove, { params: { id: secret.id } });
  await flood(campus, ann, group, 150);
  await expect.poll(() => phone.counts(group).red).toBe(449);
  page.release();
  expect((await opening).getState().entries[0].message).toMatchObject({ seq: 1, body: '' });
});

test('a message deleted while I was offline leaves my storage', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const secret = await ann.send(group, 'my password is hunter2');
  const phone = await deviceOf(campus, ben);
  phone.goOffline();
  await phone.restart();
  expect(phone.storage.text).toContain('hunter2');
  await flood(campus, ann, group, 60);
  await ann.call(messageRoutes.remove, { params: { id: secret.id } });

  phone.goOnline();
  await phone.settle();
  expect(phone.texts(group)[0]).toBe('(deleted)');
  await expect.poll(() => phone.storage.text).not.toContain('hunter2');
});

test('a clock two hours ahead changes no order, catch-up or countdown', async ({ campus }) => {
  const { teacher, ann, group } = await classroom(campus);
  const phone = await deviceOf(campus, teacher, { clockOffset: 2 * HOUR });
  await phone.actions.send(group, {
    text: 'first',
    tracked: true,
    pin: { until: Date.now() + HOUR },
  });
  await phone.flushed();
  await phone.actions.remind(phone.message(group, 'first').id);
  phone.goOffline();
  await ann.send(group, 'second');
  await phone.restart();

  const minutes = reminderWait(phone.message(group, 'first'), phone.actions.serverNow()) / MINUTE;
  expect(minutes).toBeCloseTo(30, -1);
  expect(phone.thread(group).newestPin?.body).toBe('first');
  await expect(phone.actions.remind(phone.message(group, 'first').id)).rejects.toThrow(
    'reach the server'
  );
  phone.goOnline();
  await phone.settle();
  expect(phone.texts(group)).toEqual(['first', 'second']);
  await expect(phone.actions.remind(phone.message(group, 'first').id)).rejects.toThrow(
    '30 minutes'
  );
});

test('it reconnects by itself after the server restarts, with no full refresh', async ({
  campus,
}) => {
  const { ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  const { generation } = phone.engine.replica;
  await ann.send(group, 'brb');
  await expect.poll(() => phone.texts(group)).toEqual(['brb']);
  await campus.restart(async () => {
    await expect.poll(() => phone.state.connection).toBe('reconnecting');
    await phone.actions.send(group, { text: 'anyone?' });
  });
  await phone.flushed();
  await ann.send(group, 'here');
  await expect.poll(() => phone.texts(group)).toEqual(['brb', 'anyone?', 'here']);
  expect((await phone.settle()).engine.replica.generation).toBe(generation);
});

test('after a restored backup the cache starts again, and the outbox is kept', async ({
  campus,
}) => {
  const { ann, ben, group } = await classroom(campus);
  const [database, backup] = ['campus.db', 'backup.db'].map(name =>
    path.join(campus.env.DATA_DIR!, name)
  );
  await ann.send(group, 'before the backup');
  const phone = await deviceOf(campus, ben);
  await sql`vacuum into ${backup}`.execute(campus.ctx.db);
  const timeline = await phone.open(group);
  for (const body of ['lost 1', 'lost 2', 'lost 3']) await ann.send(group, body);
  // Its mark is from before the backup, and only live events brought these.
  await expect.poll(() => phone.texts(group)).toContain('lost 3');
  phone.goOffline();
  await phone.actions.send(group, { text: 'queued' });
  await campus.restart(async () => {
    await Promise.all(['-wal', '-shm'].map(suffix => rm(database + suffix, { force: true })));
    await copyFile(backup, database);
  });
  await ann.send(group, 'after the restore');

  phone.goOnline();
  await phone.settle();
  await ann.send(group, 'live again');
  const expected = ['before the backup', 'after the restore', 'queued', 'live again'];
  await expect.poll(() => timeline.getState().entries.map(it => it.message.body)).toEqual(expected);
  expect(phone.counts(group).red).toBe(3);
  await expect.poll(() => phone.storage.text).not.toContain('lost');
});

test('fields and kinds from a newer server fail nothing', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await ann.send(group, 'old');
  const phone = newDevice(campus, ben);
  const novel = item => ({ ...item, kind: 'poll', mood: 'new' });
  phone.network.onReply = (_, reply) => ({
    ...reply,
    extra: true,
    conversations: reply.conversations.map(novel),
    messages: reply.messages.map(novel),
  });
  phone.network.onEvent = (event, payload) => {
    if (event !== 'message:new') return payload;
    return payload.body === 'unreadable' ? { shape: 'unknown' } : novel(payload);
  };
  await (await phone.launch()).settle();
  await ann.send(group, 'new');
  await ann.send(group, 'unreadable');
  await expect.poll(() => phone.texts(group)).toEqual(['old', 'new', 'unreadable']);
  expect(phone.thread(group).row).toMatchObject({ kind: 'group', counts: { red: 3 } });
});

test('a first load that fails does not look like an empty list', async ({ campus }) => {
  const { ben } = await classroom(campus);
  const phone = newDevice(campus, ben);
  phone.network.cut();
  await phone.launch();
  await expect.poll(() => phone.state.load).toBe('failed');
  phone.goOnline();
  await expect.poll(() => phone.state).toMatchObject({ load: 'ready', connection: 'online' });
});

test('a session that ends on the server is reported, and a lost network is not', async ({
  campus,
}) => {
  const { ben } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  phone.goOffline();
  phone.clock.advance(MINUTE);
  phone.goOnline();
  await phone.settle();
  expect(phone.unauthorised).toBe(false);
  await ben.call(accountRoutes.signOut);
  await expect.poll(() => phone.unauthorised).toBe(true);
});
