import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { DAY } from '@campus/contract/time';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { addMembers } from '../membership';
import { sendServicesNotices } from '../notices';
import { classroom, on, rowOf } from './helpers';

test('my own and deleted messages never count, and sending does not mark others as read', async ({
  campus,
}) => {
  const { ann, bo, group } = await classroom(campus);
  const gone = await bo.send(group, 'one');
  await bo.send(group, 'two');
  await ann.send(group, 'mine');
  await bo.call(messageRoutes.remove, on(gone));

  expect(await rowOf(ann, group)).toMatchObject({ unread: 1, uncounted: [1, 3] });
});

test('the read position only moves forward, and never past the last message', async ({
  campus,
}) => {
  const { ann, bo, group } = await classroom(campus);
  const otherDevice = await ann.connect();
  for (const body of ['1', '2', '3']) await bo.send(group, body);

  await ann.call(conversationRoutes.markRead, on(group, { seq: 2 }));
  await ann.call(conversationRoutes.markRead, on(group, { seq: 1 }));
  expect(await rowOf(ann, group)).toMatchObject({ readSeq: 2, unread: 1 });
  expect(await otherDevice.waitFor('conversation:position')).toMatchObject({ readSeq: 2 });

  await otherDevice.emit('conversation:read', { conversationId: group, seq: 99 });
  await bo.send(group, '4');
  expect(await rowOf(ann, group)).toMatchObject({ readSeq: 3, unread: 1 });
});

test('notices are unread one by one until seen or marked as read', async ({ campus }) => {
  const { teacher, ann, channel, notice } = await classroom(campus);
  const notices = [await notice('a'), await notice('b'), await notice('c')];

  await ann.call(messageRoutes.markSeen, on(notices[2]));
  expect((await rowOf(ann, channel)).unread).toBe(2);
  expect((await rowOf(teacher, channel)).unread).toBe(0);

  await ann.call(conversationRoutes.markRead, on(channel, { seq: 3 }));
  expect((await rowOf(ann, channel)).unread).toBe(0);
});

test('only seeing clears a tracked message', async ({ campus }) => {
  const { teacher, ann, bo, group } = await classroom(campus);
  const tracked = await teacher.send(group, 'Exam', { tracked: true });
  await bo.send(group, 'chat');
  expect((await rowOf(ann, group)).unread).toBe(2);

  await ann.call(conversationRoutes.markRead, on(group, { seq: 2 }));
  expect(await rowOf(ann, group)).toMatchObject({ unread: 1, highlights: [{ awaited: true }] });

  await ann.call(messageRoutes.markSeen, on(tracked));
  expect(await rowOf(ann, group)).toMatchObject({ unread: 0, highlights: [] });
});

test("a newcomer has no unread chat, but live pins and the last week's notices wait", async ({
  campus,
}) => {
  const { teacher, bo, group, channel, notice } = await classroom(campus);
  await teacher.send(group, 'old tracked', { tracked: true });
  await notice('old notice');
  await notice('old pin', { pin: { until: Date.now() + 20 * DAY } });
  campus.advanceClock(8 * DAY);
  const recent = await teacher.send(group, 'new tracked', { tracked: true });
  await notice('new notice');
  await bo.send(group, 'chat');

  const cy = await campus.addMember('Cy');
  for (const id of [group, channel]) await campus.ctx.write(tx => addMembers(tx, id, [cy.id]));

  expect(await rowOf(cy, group)).toMatchObject({
    unread: 1,
    highlights: [{ message: { body: 'new tracked' } }],
  });
  expect(await rowOf(cy, channel)).toMatchObject({
    unread: 1,
    highlights: [{ message: { body: 'old pin' }, seen: false }],
  });
  expect((await cy.call(conversationRoutes.history, on(group))).messages).toHaveLength(3);
  await cy.call(messageRoutes.markSeen, on(recent));
  expect((await teacher.call(messageRoutes.readDetail, on(recent))).message.receipts).toEqual({
    read: 0,
    total: 2,
  });
});

test('each member has one Services channel, which only the server writes to', async ({
  campus,
}) => {
  const { ann, bo } = await classroom(campus);
  const live = await ann.connect();
  const push = (...notices) =>
    campus.ctx.write(tx => sendServicesNotices(tx, campus.schoolId, notices));

  await push(
    { userId: ann.id, body: 'a' },
    { userId: ann.id, body: 'b' },
    { userId: bo.id, body: 'c' }
  );
  await push({ userId: ann.id, body: 'd' });

  const { conversationId } = await live.waitFor('message:new', message => message.body === 'd');
  expect(live.received('message:new').map(message => message.body)).toEqual(['a', 'b', 'd']);
  expect(await rowOf(ann, conversationId)).toMatchObject({
    title: 'Services',
    org: null,
    unread: 3,
  });
  await expect(ann.send(conversationId, 'x', { kind: 'app' })).rejects.toThrow(/403/);
});
