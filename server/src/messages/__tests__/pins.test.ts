import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { DAY } from '@campus/contract/time';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { classroom, on, rowOf } from './helpers';

test('a pin reaches every member, changes no count and ends on its date', async ({ campus }) => {
  const { teacher, ann, bo, group } = await classroom(campus);
  const message = await bo.send(group, 'Room 101');
  const live = await ann.connect();
  expect((await bo.attempt(messageRoutes.pin, on(message, {}))).status).toBe(403);
  expect((await teacher.attempt(messageRoutes.pin, on(message, { until: 1 }))).status).toBe(422);

  await teacher.call(messageRoutes.pin, on(message, { until: Date.now() + DAY }));

  expect(await live.waitFor('conversation:changed')).toMatchObject({ conversationId: group });
  expect(await rowOf(ann, group)).toMatchObject({
    lastSeq: 1,
    unread: 1,
    highlights: [{ seen: false }],
  });
  campus.advanceClock(DAY + 1000);
  expect((await rowOf(ann, group)).highlights).toEqual([]);
});

test('a pin can be dismissed once seen, for oneself, until it is pinned anew', async ({
  campus,
}) => {
  const { teacher, ann, bo, channel, notice } = await classroom(campus);
  const pinned = await notice('Closed Monday', { pin: {} });
  const dismissedBy = async member => (await rowOf(member, channel)).highlights[0].dismissed;
  expect((await ann.attempt(messageRoutes.dismissPin, on(pinned))).status).toBe(422);

  await ann.call(messageRoutes.markSeen, on(pinned));
  await ann.call(messageRoutes.dismissPin, on(pinned));
  await teacher.call(messageRoutes.pin, on(pinned, { until: Date.now() + 9 * DAY }));
  expect([await dismissedBy(ann), await dismissedBy(bo)]).toEqual([true, false]);

  await teacher.call(messageRoutes.unpin, on(pinned));
  expect((await rowOf(ann, channel)).highlights).toEqual([]);
  await teacher.call(messageRoutes.pin, on(pinned, {}));
  expect(await dismissedBy(ann)).toBe(false);
});

test('a reader keeps a notice for themselves, until it is deleted', async ({ campus }) => {
  const { teacher, ann, bo, group, channel, notice } = await classroom(campus);
  const kept = await notice('Timetable');
  const chat = await bo.send(group, 'hello');
  expect((await ann.attempt(messageRoutes.keep, on(chat, { kept: true }))).status).toBe(422);

  await ann.call(messageRoutes.keep, on(kept, { kept: true }));
  expect((await rowOf(ann, channel)).highlights).toMatchObject([{ kept: true }]);
  expect((await rowOf(bo, channel)).highlights).toEqual([]);

  await teacher.call(messageRoutes.remove, on(kept));
  expect((await rowOf(ann, channel)).highlights).toEqual([]);
});

test("pinning and muting a conversation are one's own, and each leaves the other alone", async ({
  campus,
}) => {
  const { ann, bo, group } = await classroom(campus);
  const mutedUntil = Date.now() + DAY;

  await ann.call(conversationRoutes.configure, on(group, { mutedUntil }));
  await ann.call(conversationRoutes.configure, on(group, { pinned: true }));
  expect(await rowOf(ann, group)).toMatchObject({ pinned: true, mutedUntil });
  expect(await rowOf(bo, group)).toMatchObject({ pinned: false, mutedUntil: null });

  await ann.call(conversationRoutes.configure, on(group, { mutedUntil: null }));
  expect(await rowOf(ann, group)).toMatchObject({ pinned: true, mutedUntil: null });
});

test('"Tracked and pinned" pages through those messages alone', async ({ campus }) => {
  const { teacher, ann, group } = await classroom(campus);
  await teacher.send(group, 'pin', { pin: {} });
  await teacher.send(group, 'chat');
  await Promise.all([...Array(31)].map(() => teacher.send(group, 'tracked', { tracked: true })));

  const first = await ann.call(conversationRoutes.trackedAndPinned, on(group));
  const second = await ann.call(conversationRoutes.trackedAndPinned, {
    ...on(group),
    query: { cursor: first.nextCursor },
  });

  expect(first.items).toHaveLength(30);
  expect(second).toMatchObject({ items: [{ seq: 3 }, { body: 'pin' }], nextCursor: null });
});
