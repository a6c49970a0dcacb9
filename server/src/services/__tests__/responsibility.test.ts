import { randomUUID } from 'node:crypto';
import { responsibilityRoutes } from '@campus/contract/responsibility';
import { serviceRoutes } from '@campus/contract/services';
import { HOUR } from '@campus/contract/time';
import { expect } from 'vitest';
import { addAdmin, addOrg } from '../../orgs/__tests__/support';
import { test } from '../../testing/test';
import { rate, saveService } from './support';

const { create, list, update } = responsibilityRoutes;

async function addItem(admin, ownerOrgId, more = {}) {
  const item = {
    need: 'Transcripts',
    level: 'school',
    status: 'building',
    note: 'Begun',
    serviceId: null,
  };
  return (await admin.call(create, { body: { id: randomUUID(), ownerOrgId, ...item, ...more } }))
    .item;
}

test('a new status moves the update time and keeps the notes', async ({ campus }) => {
  const admin = await addAdmin(campus);
  const before = await addItem(admin, await addOrg(admin, 'Registry'));
  campus.advanceClock(HOUR);
  await admin.call(update, { params: { id: before.id }, body: { status: 'live' } });
  await addItem(admin, before.owner.id, { id: before.id });
  const { items } = await admin.call(list);
  expect(items).toMatchObject([{ status: 'live', note: 'Begun', owner: { name: 'Registry' } }]);
  expect(items[0].updatedAt).toBeGreaterThanOrEqual(before.updatedAt + HOUR);
});

test('the list pages, and narrows by level, owner and status', async ({ campus }) => {
  const admin = await addAdmin(campus);
  const [registry, law] = [await addOrg(admin, 'Registry'), await addOrg(admin, 'Law')];
  const { id } = await addItem(admin, law, { level: 'college', status: 'planned' });
  for (let n = 0; n < 31; n++) await addItem(admin, registry);
  for (const query of [{ level: 'college' }, { ownerOrgId: law }, { status: 'planned' }])
    expect((await admin.call(list, { query })).items).toMatchObject([{ id }]);
  const first = await admin.call(list);
  const second = await admin.call(list, { query: { cursor: first.nextCursor } });
  expect(new Set([...first.items, ...second.items].map(item => item.id)).size).toBe(32);
});

test("an item shows its service's feedback, each person once, and outlives it", async ({
  campus,
}) => {
  const admin = await addAdmin(campus);
  const [mei, omar] = [await campus.addMember('Mei'), await campus.addMember('Omar')];
  const serviceId = await saveService(admin, 'Transcripts');
  await addItem(admin, await addOrg(admin, 'Registry'), { serviceId });
  for (const [member, useful] of [
    [mei, false],
    [mei, true],
    [admin, true],
    [omar, false],
  ])
    await rate(member, serviceId, useful);
  expect((await admin.call(list)).items[0].service).toMatchObject({ useful: 2, notUseful: 1 });
  await rate(omar, serviceId, null);
  expect((await admin.call(list)).items[0].service.notUseful).toBe(0);
  await admin.call(serviceRoutes.remove, { params: { id: serviceId } });
  expect((await admin.call(list)).items).toMatchObject([{ service: null }]);
});

test("another school's items, owners and services are out of reach", async ({ campus }) => {
  const admin = await addAdmin(campus);
  const foreigner = await addAdmin(campus, { schoolId: await campus.addSchool('Other') });
  const [ours, theirs] = [await addOrg(admin, 'Registry'), await addOrg(foreigner, 'Registry')];
  const { id } = await addItem(admin, ours);
  await expect(addItem(admin, theirs)).rejects.toThrow('404');
  await expect(
    addItem(admin, ours, { serviceId: await saveService(foreigner, 'X') })
  ).rejects.toThrow('404');
  await expect(addItem(foreigner, theirs, { id })).rejects.toThrow('404');
  expect(
    (await foreigner.attempt(update, { params: { id }, body: { status: 'live' } })).status
  ).toBe(404);
  expect((await foreigner.call(list)).items).toEqual([]);
});
