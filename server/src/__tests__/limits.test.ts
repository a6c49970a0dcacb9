import { randomUUID } from 'node:crypto';
import { conversationRoutes } from '@campus/contract/conversations';
import { rosterRoutes } from '@campus/contract/roster';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { chunksOf } from '../db/values';
import { openSquare, writeComment, writePost } from '../square/__tests__/support';
import { test } from '../testing/test';

test('a comment past 1,000 characters is refused', async ({ campus }) => {
  const { mei } = await openSquare(campus);
  const post = await writePost(mei, 'Hello');

  await writeComment(mei, post, 'x'.repeat(1000));
  await expect(writeComment(mei, post, 'x'.repeat(1001))).rejects.toThrow(/422.*1,000 characters/);
});

test.for([
  ['20 MB', () => Buffer.alloc(20 * 2 ** 20 + 1)],
  ['100,000 rows', () => Buffer.from(`id,name,email${'\n1,a,a@b'.repeat(100_001)}`)],
])('an uploaded roster past %s is refused', async ([limit, makeFile], { campus }) => {
  const admin = await campus.addMember('Dean', { role: 'staff', isAdmin: true });

  expect(await admin.attempt(rosterRoutes.import, { file: makeFile() })).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining(limit) },
  });
});

test("past 3,000 writes a minute, that member's alone are refused", async ({ campus }) => {
  const [ann, bo] = await Promise.all([campus.addMember('Ann'), campus.addMember('Bo')]);
  const input = { params: { id: await campus.addGroup('Lab', ann, [bo]) }, body: { seq: 0 } };
  const write = member => member.call(conversationRoutes.markRead, input);
  for (const together of chunksOf(range(3000), 100))
    await Promise.all(together.map(() => write(ann)));

  await expect(write(ann)).rejects.toThrow(/429.*3000 a minute/);
  await write(bo);
  expect((await ann.call(conversationRoutes.list)).conversations).toHaveLength(1);
});

test('past 6,000 read marks a minute they are refused, and sends are not', async ({ campus }) => {
  const ann = await campus.addMember('Ann');
  const conversationId = await campus.addGroup('Notes', ann, []);
  const devices = await Promise.all(range(100).map(() => ann.connect()));
  const read = live => live.emit('conversation:read', { conversationId, seq: 0 });
  for (let round = 0; round < 60; round++) await Promise.all(devices.map(read));

  expect(await read(devices[0])).toMatchObject({
    status: 429,
    reason: expect.stringContaining('6000 a minute'),
  });
  const message = { id: randomUUID(), conversationId, body: 'Hello' };
  expect(await devices[0].emit('message:send', message)).toMatchObject({ ok: true });
});
