import { messageRoutes } from '@campus/contract/messages';
import { MINUTE } from '@campus/contract/time';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { addMembers, removeMembers } from '../membership';
import { classroom, on, rowOf } from './helpers';

const names = people => people.map(person => person.displayName);

test('the total is fixed at sending, two devices count once, and the sender sees it live', async ({
  campus,
}) => {
  const { teacher, ann, bo, group } = await classroom(campus);
  const [watching, phone, laptop, classmate] = await Promise.all(
    [teacher, ann, ann, bo].map(m => m.connect())
  );
  const tracked = await teacher.send(group, 'Exam', { tracked: true });
  const cy = await campus.addMember('Cy');
  await campus.ctx.write(tx => addMembers(tx, group, [cy.id]));

  await cy.call(messageRoutes.markSeen, on(tracked));
  await Promise.all(
    [phone, laptop].map(device => device.emit('message:read', { messageId: tracked.id }))
  );
  await campus.ctx.write(tx => removeMembers(tx, group, [bo.id]));

  await classmate.waitFor('conversation:removed');
  await watching.waitFor('receipt:update');
  expect(watching.received('receipt:update')).toMatchObject([
    { messageId: tracked.id, read: 1, total: 2 },
  ]);
  expect(classmate.received('receipt:update')).toEqual([]);
  const detail = await teacher.call(messageRoutes.readDetail, on(tracked));
  expect([names(detail.read), names(detail.unread)]).toEqual([['Ann'], ['Bo']]);
  expect((await ann.attempt(messageRoutes.readDetail, on(tracked))).status).toBe(403);
});

test('a reminder is for the unread only, once in 30 minutes, also across a restart', async ({
  campus,
}) => {
  const { teacher, ann, bo, group } = await classroom(campus);
  const tracked = await teacher.send(group, 'Exam', { tracked: true, pin: {} });
  await ann.call(messageRoutes.markSeen, on(tracked));
  expect((await bo.attempt(messageRoutes.remind, on(tracked))).status).toBe(403);

  expect(
    await (await teacher.connect()).emit('reminder:send', { messageId: tracked.id })
  ).toMatchObject({ ok: true });

  expect(await rowOf(bo, group)).toMatchObject({
    lastSeq: 1,
    highlights: [{ remindedAt: expect.any(Number) }],
  });
  expect((await rowOf(ann, group)).highlights).toMatchObject([{ remindedAt: null }]);
  await campus.restart();
  campus.advanceClock(10 * MINUTE);
  expect(await teacher.attempt(messageRoutes.remind, on(tracked))).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('once in 30 minutes') },
  });
  campus.advanceClock(20 * MINUTE);
  expect((await teacher.attempt(messageRoutes.remind, on(tracked))).status).toBe(200);
});
