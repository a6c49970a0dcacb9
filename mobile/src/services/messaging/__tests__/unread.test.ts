import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { HOUR } from '@campus/contract/time';
import { expect } from 'vitest';
import {
  classroom,
  deviceOf,
  expel,
  flood,
  join,
  newDevice,
  notify,
  range,
  test,
} from './support/campus';

test('a message deleted before I look does not count', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  const first = await ann.send(group, 'one');
  await ann.send(group, 'two');
  await ann.call(messageRoutes.remove, { params: { id: first.id } });

  await expect.poll(() => phone.texts(group)).toEqual(['(deleted)', 'two']);
  expect(phone.counts(group)).toEqual({ red: 1, grey: 0, amber: 0 });
});

test('being removed takes the group out of my list, counts and storage', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const { conversation: direct } = await ann.call(conversationRoutes.openDirect, {
    body: { userId: ben.id },
  });
  const phone = await deviceOf(campus, ben);
  await flood(campus, ann, group, 3);
  await expect.poll(() => phone.totals.chat).toBe(3);
  await expect.poll(() => phone.storage.text).toContain('chat 3');

  const heard: string[] = [];
  phone.network.onEvent = (_, payload) => (heard.push(JSON.stringify(payload)), payload);
  await expel(campus, group, ben);
  await ann.send(group, 'after he left');
  await ann.send(direct.id, 'only for you');

  await expect.poll(() => phone.rows().map(row => row.title)).toEqual(['Ann']);
  expect(phone.totals.chat).toBe(1);
  expect(heard.join()).not.toContain('after he left');
  await expect.poll(() => phone.storage.text).not.toContain('chat 3');
});

test('a newcomer starts with no unread chat, and the next message counts', async ({ campus }) => {
  const { teacher, ann, group } = await classroom(campus);
  await flood(campus, ann, group, 200);
  const newcomer = await campus.addMember('Cai');
  const phone = await deviceOf(campus, newcomer);
  await join(campus, group, newcomer);

  await expect.poll(() => phone.rows().length).toBe(1);
  expect(phone.totals.badge).toBe(0);
  await teacher.send(group, 'welcome');
  await expect.poll(() => phone.counts(group).red).toBe(1);
});

test('what I read offline stays read through a restart and a reconnect', async ({ campus }) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  await flood(campus, ann, group, 4);
  await teacher.send(group, 'bring a pen', { tracked: true });
  await notify(teacher, channel, 'open late');
  const phone = await deviceOf(campus, ben);
  expect(phone.totals).toMatchObject({ chat: 4, tracked: 1, notices: 1, badge: 6 });

  phone.goOffline();
  (await phone.open(group)).reportVisible(range(1, 5));
  (await phone.open(channel)).reportVisible([1]);
  expect(phone.totals.badge).toBe(0);
  await phone.restart();
  expect(phone.totals.badge).toBe(0);

  const badges: number[] = [];
  phone.engine.publisher.subscribe(({ threads }) =>
    badges.push(...[...threads.values()].map(({ row }) => row.counts.red + row.counts.amber))
  );
  phone.goOnline();
  await phone.settle();
  expect(new Set(badges)).toEqual(new Set([0]));
  const { conversations } = await ben.call(conversationRoutes.list);
  expect(conversations.map(it => it.unread)).toEqual([0, 0]);
});

test("in a muted group a teacher's tracked message rises, and chat turns grey", async ({
  campus,
}) => {
  const { teacher, ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  phone.actions.mute(group, 'forever');
  await teacher.send(group, 'Midterm moved', { tracked: true });
  await flood(campus, ann, group, 50);

  await expect.poll(() => phone.counts(group)).toEqual({ red: 0, grey: 50, amber: 1 });
  expect(phone.totals).toMatchObject({ chat: 0, tracked: 1, hasUnreadChat: true });
  expect(phone.shelf('chat')).toMatchObject([{ text: 'Midterm moved', reason: 'tracked' }]);
  expect(phone.shelf('app')).toEqual([]);
});

test("a student's tracked message is grey and off the shelf until the mute ends", async ({
  campus,
}) => {
  const { ann, ben } = await classroom(campus);
  const club = await campus.addGroup('Badminton', ann, [ben], 'custom');
  await ann.send(club, 'Who is in?', { tracked: true });
  const phone = await deviceOf(campus, ben);
  phone.actions.mute(club, HOUR);
  await phone.settle();
  expect(phone.counts(club)).toEqual({ red: 0, grey: 1, amber: 0 });
  expect(phone.shelf()).toEqual([]);

  phone.clock.advance(HOUR + 1000);
  const { row, shelf } = phone.engine.publisher.state.threads.get(club)!;
  expect(row).toMatchObject({ muted: false, counts: { grey: 0, amber: 1 } });
  expect(shelf).toHaveLength(1);
});

test('opening one notice clears only those that came into view', async ({ campus }) => {
  const { teacher, ben, channel } = await classroom(campus);
  for (const number of range(1, 4)) await notify(teacher, channel, `notice ${number}`);
  await notify(teacher, channel, 'notice 5', { pin: {} });
  const phone = await deviceOf(campus, ben);

  const timeline = await phone.open(channel, phone.shelf()[0].message.seq);
  timeline.reportVisible([4, 5]);
  await timeline.jumpToLatest();
  await phone.settle();
  expect(phone.counts(channel).amber).toBe(3);
  expect(timeline.getState().entries.map(entry => entry.unseen)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
  expect(phone.network.sent('conversation:read')).toEqual([]);
});

test('marking chats as read leaves notices and tracked messages alone', async ({ campus }) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  await teacher.send(group, 'sign the form', { tracked: true });
  await flood(campus, ann, group, 3);
  await notify(teacher, channel, 'open late');
  const [phone, tablet] = [await deviceOf(campus, ben), await deviceOf(campus, ben)];

  phone.actions.markAllChatsRead();
  expect(phone.totals).toMatchObject({ chat: 0, tracked: 1, notices: 1 });
  phone.actions.markAllNoticesRead();
  await expect.poll(() => tablet.totals).toMatchObject({ chat: 0, tracked: 1, notices: 0 });
  expect(phone.network.sent('message:read')).toEqual([]);
});

test('sending does not mark what others wrote as read', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await ann.send(group, 'hello?');
  const phone = await deviceOf(campus, ben);
  await phone.actions.send(group, { text: 'hi' });
  await phone.flushed();
  expect(phone.counts(group).red).toBe(1);
});

test('counts are the same live, from the cache and after a full sync', async ({ campus }) => {
  const { teacher, ann, ben, group, channel } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  const [, gone] = await flood(campus, ann, group, 150);
  await ben.send(group, 'mine');
  await teacher.send(group, 'tracked', { tracked: true });
  await ann.call(messageRoutes.remove, { params: { id: gone.id } });
  await notify(teacher, channel, 'notice');
  const expected = { chat: 149, tracked: 1, notices: 1, important: 2, badge: 151 };
  await expect.poll(() => phone.totals).toMatchObject(expected);

  phone.goOffline();
  expect((await phone.restart()).totals).toMatchObject(expected);
  expect((await (await newDevice(campus, ben).launch()).settle()).totals).toMatchObject(expected);
});
