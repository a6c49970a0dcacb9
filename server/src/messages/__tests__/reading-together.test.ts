// These call the rules directly, which puts all of a test's requests in one write.
import { conversationRoutes } from '@campus/contract/conversations';
import { messageRoutes } from '@campus/contract/messages';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { moveReadPosition } from '../positions';
import { markSeen } from '../receipts';

async function addCourse(campus) {
  const [teacher, mei, omar, outsider] = await Promise.all(
    ['Teacher', 'Mei', 'Omar', 'Outsider'].map(name => campus.addMember(name))
  );
  const group = await campus.addGroup('Course', teacher, [mei, omar]);
  return { teacher, mei, omar, outsider, group };
}

const statusesOf = async requests =>
  (await Promise.allSettled(requests)).map(outcome => outcome.reason?.status ?? 200);

test('positions that move together each go their own way, and only forward', async ({ campus }) => {
  const { teacher, mei, omar, outsider, group } = await addCourse(campus);
  for (const body of ['a', 'b', 'c']) await teacher.send(group, body);
  const live = await mei.connect();
  const move = (member, seq) =>
    moveReadPosition(campus.ctx, { member, conversationId: group, seq });
  const positionOf = async member =>
    (await member.call(conversationRoutes.list)).conversations[0].readSeq;

  const statuses = await statusesOf([move(mei, 2), move(outsider, 3), move(omar, 9), move(mei, 1)]);

  expect(statuses).toEqual([200, 404, 200, 200]);
  expect([await positionOf(mei), await positionOf(omar)]).toEqual([2, 3]);
  await live.waitFor('conversation:position');
  expect(live.received('conversation:position')).toMatchObject([{ readSeq: 2 }]);
});

test('people who see tracked messages together are each counted once', async ({ campus }) => {
  const { teacher, mei, omar, outsider, group } = await addCourse(campus);
  const exam = await teacher.send(group, 'Exam', { tracked: true });
  const trip = await teacher.send(group, 'Trip', { tracked: true });
  const live = await teacher.connect();
  const see = (member, { id }) => markSeen(campus.ctx, { member, messageId: id });

  const statuses = await statusesOf([
    ...[mei, outsider, mei, teacher, omar].map(member => see(member, exam)),
    see(omar, trip),
  ]);

  expect(statuses).toEqual([200, 404, 200, 200, 200, 200]);
  await live.waitFor('receipt:update', ({ messageId }) => messageId === trip.id);
  expect(live.received('receipt:update')).toMatchObject([
    { messageId: exam.id, read: 2, total: 2 },
    { messageId: trip.id, read: 1, total: 2 },
  ]);
  const { unread } = await teacher.call(messageRoutes.readDetail, { params: { id: trip.id } });
  expect(unread.map(({ displayName }) => displayName)).toEqual(['Mei']);
});
