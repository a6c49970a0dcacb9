import { adminRoutes } from '@campus/contract/admin';
import { groupRoutes } from '@campus/contract/groups';
import { messageRoutes } from '@campus/contract/messages';
import { expect } from 'vitest';
import { addEntries, addPeople, create, info } from '../../groups/__tests__/support';
import type { TestMember } from '../../testing/seed';
import { test } from '../../testing/test';

const setSuspended = (admin: TestMember, id: string, suspended: boolean) =>
  admin.call(adminRoutes.setSuspended, { params: { id }, body: { suspended } });

test("a group's count leaves out a member for as long as they are suspended", async ({
  campus,
}) => {
  const [admin, teacher, ann] = await addPeople(campus, 'Admin', 'Dr Wu', 'Ann');
  const { id } = await create(teacher, { userIds: [ann.id] });
  const live = await teacher.connect();

  await setSuspended(admin, ann.entryId, true);
  expect(await info(teacher, id)).toMatchObject({ memberCount: 1 });
  await live.waitFor('conversation:changed', event => event.conversationId === id);

  await setSuspended(admin, ann.entryId, false);
  expect(await info(teacher, id)).toMatchObject({ memberCount: 2 });

  await admin.call(adminRoutes.release, { params: { id: ann.entryId }, body: { userId: ann.id } });
  expect(await info(teacher, id)).toMatchObject({ memberCount: 1 });
});

test('a suspended person who never verified holds no place until restored', async ({ campus }) => {
  const [admin, teacher] = await addPeople(campus, 'Admin', 'Dr Wu');
  const [entryId] = await addEntries(campus, ['P1', 'P2']);
  const { id } = await create(teacher, { memberNos: ['P1', 'P2'] });
  const tracked = await teacher.send(id, 'Read this', { tracked: true });
  const counts = async () => [
    (await info(teacher, id)).placeCount,
    (await teacher.call(groupRoutes.places, { params: { id }, query: {} })).items.length,
    (await teacher.call(messageRoutes.readDetail, { params: { id: tracked.id } })).unverified,
  ];

  await setSuspended(admin, entryId, true);
  expect(await counts()).toEqual([1, 1, 1]);

  await setSuspended(admin, entryId, false);
  expect(await counts()).toEqual([2, 2, 2]);
});
