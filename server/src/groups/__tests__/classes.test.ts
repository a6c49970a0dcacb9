import { groupRoutes, peopleRoutes } from '@campus/contract/groups';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { adoptOwnerlessGroups, setClassPlaces } from '../places';
import { refused } from './refused';
import {
  addClass,
  addEntries,
  addPeople,
  create,
  groupBody,
  info,
  rolesIn,
  suspend,
} from './support';

const classOf = async member =>
  (await member.call(peopleRoutes.search, { query: { q: member.name } })).items[0].className;

test('a class group cannot be left and has no code', async ({ campus }) => {
  const [teacher, bo] = await addPeople(campus, 'Dr Ada', 'Bo');
  const { id, joinUrl } = await create(teacher, { type: 'class', name: 'CS-1', userIds: [bo.id] });

  expect(joinUrl).toBeNull();
  expect(await classOf(bo)).toBe('CS-1');
  expect(await bo.attempt(groupRoutes.leave, { params: { id } })).toEqual(refused(403, 'roster'));
  expect(await teacher.attempt(groupRoutes.replaceCode, { params: { id } })).toEqual(
    refused(422, 'no join code')
  );
});

test('creating one takes over a roster class, unless someone runs it', async ({ campus }) => {
  const [admin, ada, eve, bo] = await addPeople(campus, 'Admin', 'Dr Ada', 'Dr Eve', 'Bo');
  const id = await addClass(campus, 'CS 2024-1', admin.id, [
    bo.entryId,
    ...(await addEntries(campus, ['7'])),
  ]);
  const listed = async () => (await eve.call(peopleRoutes.classes, { query: { q: 'cs' } })).items;
  expect(await listed()).toMatchObject([{ id, studentCount: 2, unclaimed: true }]);

  const request = { type: 'class', name: 'cs  2024-1' };
  expect(await create(ada, request)).toMatchObject({ id, name: 'CS 2024-1', placeCount: 1 });
  expect(await rolesIn(bo, id)).toEqual(['Dr Ada:owner', 'Bo:member']);
  expect(await listed()).toMatchObject([{ id, ownerName: 'Dr Ada', unclaimed: false }]);
  expect(await eve.attempt(groupRoutes.create, { body: groupBody(request) })).toEqual(
    refused(422, 'run by Dr Ada')
  );
  expect(
    await eve.attempt(groupRoutes.create, { body: groupBody({ type: 'class', name: 'A|B' }) })
  ).toEqual(refused(422, '"|"'));
});

test('its staff and school admins change its members, and so the roster', async ({ campus }) => {
  const [admin, ada, eve, bo, cy] = await addPeople(
    campus,
    'Admin',
    'Dr Ada',
    'Dr Eve',
    'Bo',
    'Cy'
  );
  const first = await create(ada, { type: 'class', name: 'CS-1', userIds: [bo.id, cy.id] });
  const second = await create(eve, { type: 'class', name: 'CS-2' });
  const move = { params: { id: second.id }, body: { userIds: [bo.id] } };
  const removeCy = { params: { id: first.id, userId: cy.id } };
  await ada.call(groupRoutes.setRole, {
    params: { id: first.id, userId: bo.id },
    body: { role: 'admin' },
  });

  expect(await bo.attempt(groupRoutes.removeMember, removeCy)).toEqual(refused(403, 'staff'));
  expect((await eve.attempt(groupRoutes.removeMember, removeCy)).status).toBe(404);
  expect(await eve.attempt(groupRoutes.addMembers, move)).toEqual(refused(403, 'Bo (CS-1)'));

  await admin.call(groupRoutes.addMembers, move);
  await ada.call(groupRoutes.removeMember, removeCy);
  expect([await classOf(bo), await classOf(cy)]).toEqual(['CS-2', null]);
  expect(await rolesIn(admin, first.id)).toEqual(['Dr Ada:owner']);
  expect(await rolesIn(admin, second.id)).toEqual(['Dr Eve:owner', 'Bo:member']);
  expect(await info(admin, second.id)).toMatchObject({ myRole: null });
});

test('a school admin names the owner and renames the class', async ({ campus }) => {
  const [admin, ada, eve, bo] = await addPeople(campus, 'Admin', 'Dr Ada', 'Dr Eve', 'Bo');
  const outsider = await campus.addMember('Far', {
    schoolId: await campus.addSchool('Other'),
    role: 'staff',
    isAdmin: true,
  });
  const id = await addClass(campus, 'CS-1', null, [bo.entryId]);
  await addClass(campus, 'CS-2', null, []);
  await campus.ctx.write(tx => adoptOwnerlessGroups(tx, campus.schoolId, admin.id));
  const to = member => ({ params: { id }, body: { userId: member.id } });
  const rename = (member, name) =>
    member.attempt(groupRoutes.rename, { params: { id }, body: { name } });
  expect(await rolesIn(bo, id)).toEqual(['Admin:owner', 'Bo:member']);

  expect((await outsider.attempt(groupRoutes.setOwner, to(outsider))).status).toBe(404);
  expect(await admin.attempt(groupRoutes.setOwner, to(bo))).toEqual(refused(422, 'staff'));
  await admin.call(groupRoutes.setOwner, to(ada));
  await admin.call(groupRoutes.setOwner, to(eve));
  expect(await rolesIn(bo, id)).toEqual(['Dr Eve:owner', 'Dr Ada:admin', 'Bo:member']);

  expect(await rename(eve, 'CS-9')).toEqual(refused(403, 'school admin'));
  expect(await rename(admin, 'cs-2')).toEqual(refused(422, 'already has'));
  await rename(admin, 'CS-9');
  expect(await classOf(bo)).toBe('CS-9');

  await suspend(campus, eve);
  expect((await bo.attempt(groupRoutes.setOwner, to(bo))).status).toBe(403);
  await ada.call(groupRoutes.setOwner, to(ada));
  expect((await info(bo, id)).ownerName).toBe('Dr Ada');
});

test('a roster change moves people, and keeps the owner and a student admin', async ({
  campus,
}) => {
  const [ada, eve, bo, cy] = await addPeople(campus, 'Dr Ada', 'Dr Eve', 'Bo', 'Cy');
  const { id } = await create(ada, {
    type: 'class',
    name: 'CS-1',
    userIds: [eve.id, bo.id, cy.id],
  });
  const other = await addClass(campus, 'CS-2', null, []);
  const setRole = (member, role) =>
    ada.attempt(groupRoutes.setRole, { params: { id, userId: member.id }, body: { role } });
  await setRole(bo, 'admin');
  expect(await setRole(eve, 'member')).toEqual(refused(422, 'always its admins'));

  await campus.ctx.write(async tx => {
    await tx.db
      .updateTable('roster_entries')
      .set({ role: 'student' })
      .where('id', '=', eve.entryId)
      .execute();
    await setClassPlaces(tx, [
      { entryId: ada.entryId, classIds: [other] },
      { entryId: eve.entryId, classIds: [id], noLongerStaff: true },
      { entryId: bo.entryId, classIds: [id] },
      { entryId: cy.entryId, classIds: [other] },
    ]);
  });
  expect(await rolesIn(ada, id)).toEqual(['Dr Ada:owner', 'Bo:admin', 'Dr Eve:member']);
  expect(await rolesIn(ada, other)).toEqual(['Dr Ada:admin', 'Cy:member']);
});

test('classes that the roster tells apart are not taken for each other', async ({ campus }) => {
  const [teacher] = await addPeople(campus, 'Dr Wu');
  await addClass(campus, 'Law 1 11', null, []);
  const id = await addClass(campus, 'Law 11 1', null, []);

  expect(await create(teacher, { type: 'class', name: 'law 11 1' })).toMatchObject({ id });
});
