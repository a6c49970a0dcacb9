import { expect, test } from 'vitest';
import { Device } from './support/device';
import { GROUP_ID, MemoryServer } from './support/memory-server';

test('the engine sends, tracks and deletes against an in-memory emitter', async () => {
  const server = new MemoryServer();
  const [teacher, student] = await Promise.all(
    (['staff', 'student'] as const).map(async role => {
      const viewer = { id: role, displayName: role, role, isAdmin: false };
      return (await new Device(viewer, server.transportFor(viewer)).launch()).settle();
    })
  );
  teacher.goOffline();
  await teacher.actions.send(GROUP_ID, { text: 'hello' });
  await teacher.actions.send(GROUP_ID, { text: 'please read', tracked: true });
  teacher.goOnline();
  await expect.poll(() => student.texts(GROUP_ID)).toEqual(['hello', 'please read']);
  expect(student.counts(GROUP_ID)).toEqual({ red: 1, grey: 0, amber: 1 });

  await student.see(GROUP_ID, 2);
  await expect.poll(() => teacher.message(GROUP_ID, 'please read').receipts?.read).toBe(1);
  server.remove(teacher.message(GROUP_ID, 'hello').id);
  expect(student.texts(GROUP_ID)).toEqual(['(deleted)', 'please read']);
  expect(student.totals.badge).toBe(0);
});
