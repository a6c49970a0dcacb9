import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { HOUR } from '@campus/contract/time';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { classroom, on } from './helpers';

test('deleting removes the text from every table and tells every member', async ({ campus }) => {
  const { ann, bo, group } = await classroom(campus);
  const live = await bo.connect();
  const message = await ann.send(group, 'regrettable');
  campus.advanceClock(2 * HOUR);

  await ann.call(messageRoutes.remove, on(message));

  const deleted = { id: message.id, body: '', deletedAt: expect.any(Number) };
  expect(await live.waitFor('message:deleted')).toMatchObject(deleted);
  expect((await bo.call(conversationRoutes.history, on(group))).messages).toMatchObject([deleted]);
  expect(await ann.send(group, 'regrettable', { id: message.id })).toMatchObject(deleted);
  const { db } = campus.ctx;
  for (const { name } of await db.introspection.getTables()) {
    expect(JSON.stringify(await db.selectFrom(name).selectAll().execute())).not.toContain(
      'regrettable'
    );
  }
});

test('chat is deleted by its sender alone, within 24 hours', async ({ campus }) => {
  const { teacher, ann, group } = await classroom(campus);
  const admin = await campus.addMember('Admin', { isAdmin: true });
  const message = await ann.send(group, 'mine');

  expect((await teacher.attempt(messageRoutes.remove, on(message))).status).toBe(403);
  expect((await admin.attempt(messageRoutes.remove, on(message))).status).toBe(404);
  campus.advanceClock(25 * HOUR);
  expect(await ann.attempt(messageRoutes.remove, on(message))).toEqual({
    status: 403,
    body: { message: 'A message can be deleted only within 24 hours of sending.' },
  });
});

test("a notice is deleted at any time by its editors or its school's admin", async ({ campus }) => {
  const { teacher, ann, notice } = await classroom(campus);
  const admin = await campus.addMember('Admin', { isAdmin: true });
  const foreign = await campus.addMember('Far', {
    isAdmin: true,
    schoolId: await campus.addSchool('Other'),
  });
  const [first, second] = [await notice('a', { pin: {} }), await notice('b')];
  campus.advanceClock(48 * HOUR);

  expect((await ann.attempt(messageRoutes.remove, on(first))).status).toBe(403);
  expect((await foreign.attempt(messageRoutes.remove, on(first))).status).toBe(404);
  expect((await teacher.call(messageRoutes.remove, on(first))).message.pin).toBeUndefined();
  expect((await admin.call(messageRoutes.remove, on(second))).message.body).toBe('');
});

test('my messages come newest first, page by page, without the deleted', async ({ campus }) => {
  const { ann, bo, group } = await classroom(campus);
  const { conversation } = await ann.call(conversationRoutes.openDirect, {
    body: { userId: bo.id },
  });
  const sent = await Promise.all([...Array(32)].map(() => ann.send(group, 'chat')));
  await ann.call(messageRoutes.remove, on(sent[0]));
  campus.advanceClock(HOUR);
  await ann.send(conversation.id, 'latest');

  const first = await ann.call(messageRoutes.mine);
  const second = await ann.call(messageRoutes.mine, { query: { cursor: first.nextCursor } });

  expect(first.items[0]).toMatchObject({ body: 'latest', conversationTitle: 'Bo' });
  expect(new Set([...first.items, ...second.items].map(message => message.id)).size).toBe(32);
  expect(second.nextCursor).toBeNull();
});
