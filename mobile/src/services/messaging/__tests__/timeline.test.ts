import { messageRoutes } from '@campus/contract/messages';
import { expect } from 'vitest';
import { classroom, deviceOf, flood, join, range, test } from './support/campus';

const seqs = timeline => timeline.getState().entries.map(entry => entry.message.seq);

test('it opens at the first unread message and pages both ways', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await flood(campus, ben, group, 100);
  await flood(campus, ann, group, 200);
  const phone = await deviceOf(campus, ben);
  const timeline = await phone.open(group);

  expect(timeline.getState()).toMatchObject({
    anchor: { kind: 'unread', seq: 101 },
    divider: { seq: 101, count: 200 },
    hasOlder: true,
    hasNewer: true,
  });
  const anchor = timeline.getState().anchor;
  while (timeline.getState().hasOlder) await timeline.loadOlder();
  while (timeline.getState().hasNewer) await timeline.loadNewer();
  expect(seqs(timeline)).toEqual(range(1, 300));
  expect(timeline.getState().anchor).toBe(anchor);
});

test('the position follows my reading, only forward, in few writes', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await flood(campus, ann, group, 30);
  const phone = await deviceOf(campus, ben);
  const timeline = await phone.open(group);

  timeline.reportVisible(range(20, 25));
  expect(phone.counts(group).red).toBe(30);
  for (const top of [...range(1, 15), 3]) timeline.reportVisible(range(top, top + 5));
  expect(phone.counts(group).red).toBe(10);
  await phone.flushed();
  expect(phone.network.sent('conversation:read').map(it => it.seq)).toEqual([20]);

  await timeline.jumpToLatest();
  expect(phone.counts(group).red).toBe(0);
});

test('reaching the end reads everything, even if the first unread was never reported', async ({
  campus,
}) => {
  const { ann, ben, group } = await classroom(campus);
  await flood(campus, ann, group, 30);
  const phone = await deviceOf(campus, ben);
  (await phone.open(group)).reportVisible(range(25, 30));
  expect(phone.counts(group).red).toBe(0);
});

test('a pin under 1,000 later messages opens, and the jump marks no chat as read', async ({
  campus,
}) => {
  const { teacher, ann, ben, group } = await classroom(campus);
  await teacher.send(group, 'the syllabus', { pin: {} });
  await flood(campus, ann, group, 1000);
  const phone = await deviceOf(campus, ben);

  const timeline = await phone.open(group, phone.shelf()[0].message.seq);
  expect(timeline.getState()).toMatchObject({
    anchor: { kind: 'message', seq: 1 },
    hasNewer: true,
  });
  expect(timeline.getState().entries[0]).toMatchObject({
    pinned: true,
    message: { body: 'the syllabus' },
  });
  timeline.reportVisible(range(1, 8));
  await phone.settle();
  expect(phone.shelf()[0].seen).toBe(true);
  expect(phone.counts(group).red).toBe(1001);

  await timeline.jumpToLatest();
  expect(seqs(timeline).at(-1)).toBe(1001);
  expect(phone.counts(group).red).toBe(0);
});

test('offline, it shows what is cached, shelf items included, and recovers', async ({ campus }) => {
  const { teacher, ann, ben, group } = await classroom(campus);
  await flood(campus, ann, group, 10);
  await teacher.send(group, 'read this', { tracked: true });
  await flood(campus, ann, group, 200);
  const phone = await deviceOf(campus, ben);
  phone.goOffline();
  await phone.restart();

  expect(seqs(await phone.open(group, 11))).toEqual([11]);
  const uncached = await phone.open(group, 100);
  expect(uncached.getState().status).toBe('failed');
  const latest = await phone.open(group);
  expect(seqs(latest)).toEqual(range(182, 211));
  await latest.loadOlder();
  expect(latest.getState().older).toBe('failed');

  phone.goOnline();
  await expect.poll(() => seqs(uncached)).toContain(100);
  await expect.poll(() => seqs(latest)[0]).toBeLessThan(182);
});

test('messages that arrive while I read history are counted as new below', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await flood(campus, ben, group, 60);
  const phone = await deviceOf(campus, ben);
  const timeline = await phone.open(group);
  await timeline.loadOlder();
  timeline.reportVisible(range(10, 20));
  const { anchor, entries } = timeline.getState();

  await flood(campus, ann, group, 5);
  await ben.send(group, 'from my other device');
  await expect.poll(() => seqs(timeline).at(-1)).toBe(66);
  expect(timeline.getState().newBelow).toBe(5);
  expect(timeline.getState().anchor).toBe(anchor);
  expect(timeline.getState().entries[0]).toBe(entries[0]);
  expect(phone.counts(group).red).toBe(5);
});

test('an open conversation fills the gap that a long disconnection left', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  await flood(campus, ann, group, 3);
  const phone = await deviceOf(campus, ben);
  const timeline = await phone.open(group);
  phone.goOffline();
  await flood(campus, ann, group, 120);
  phone.goOnline();
  await expect.poll(() => seqs(timeline)).toEqual(range(1, 123));
});

test('it opens at a message that is newer than the cache', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const phone = await deviceOf(campus, ben);
  phone.network.lose('message:new');
  await flood(campus, ann, group, 80);
  const timeline = await phone.open(group, 20);
  expect(timeline.getState().anchor).toEqual({ kind: 'message', seq: 20 });
  expect(seqs(timeline)).toContain(20);
});

test('memory stays bounded while thousands of messages arrive', async ({ campus }) => {
  const { ann, ben, group } = await classroom(campus);
  const other = await campus.addGroup('Other', ann, [ben]);
  const phone = await deviceOf(campus, ben);
  const timeline = await phone.open(group);
  await flood(campus, ann, group, 1500);
  await flood(campus, ann, other, 1500);
  await ann.send(group, 'last');

  await expect.poll(() => seqs(timeline).at(-1)).toBe(1501);
  expect(seqs(timeline).length).toBeLessThanOrEqual(600);
  expect(phone.thread(other).messages).toHaveLength(100);
});

test('a tracked message gets no receipt until it is in view in the foreground', async ({
  campus,
}) => {
  const { teacher, ben, group } = await classroom(campus);
  const [desk, phone] = [await deviceOf(campus, teacher), await deviceOf(campus, ben)];
  const timeline = await phone.open(group);
  phone.engine.setForeground(false);
  await desk.actions.send(group, { text: 'room change', tracked: true });
  await expect.poll(() => seqs(timeline)).toEqual([1]);
  timeline.reportVisible([1]);
  timeline.setFocused(false);
  phone.engine.setForeground(true);
  await phone.settle();
  expect(phone.network.sent('message:read')).toEqual([]);

  timeline.setFocused(true);
  await expect
    .poll(() => desk.message(group, 'room change').receipts)
    .toEqual({ read: 1, total: 2 });
  expect(phone.shelf()).toEqual([]);
  expect(phone.network.sent('message:read')).toHaveLength(1);
});

test('at 12 of 30, two people who join and read leave it at 12 of 30', async ({ campus }) => {
  const teacher = await campus.addMember('Dr Rao', { role: 'staff' });
  const students = await Promise.all(range(1, 32).map(n => campus.addMember(`Student ${n}`)));
  const group = await campus.addGroup('Algorithms', teacher, students.slice(0, 30));
  const desk = await deviceOf(campus, teacher);
  const { id } = await teacher.send(group, 'Midterm', { tracked: true });
  for (const student of students.slice(0, 12)) {
    await student.call(messageRoutes.markSeen, { params: { id } });
  }
  await expect.poll(() => desk.message(group, 'Midterm').receipts).toEqual({ read: 12, total: 30 });

  for (const newcomer of students.slice(30)) {
    await join(campus, group, newcomer);
    const phone = await deviceOf(campus, newcomer);
    expect(phone.totals.tracked).toBe(1);
    await phone.see(group, 1);
    expect((await phone.settle()).totals.tracked).toBe(0);
  }
  await desk.settle();
  expect(desk.message(group, 'Midterm').receipts).toEqual({ read: 12, total: 30 });
});
