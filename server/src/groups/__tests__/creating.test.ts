import { conversationRoutes, GROUP_TYPES } from '@campus/contract/conversations';
import { groupRoutes } from '@campus/contract/groups';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { takePlaces } from '../places';
import { refused } from './refused';
import {
  addClass,
  addEntries,
  addPeople,
  codeOf,
  create,
  groupBody,
  info,
  rolesIn,
} from './support';

test('students create course and custom groups, and staff all four', async ({ campus }) => {
  const [teacher, student] = await addPeople(campus, 'Dr Ada', 'Bo');
  const statuses = member =>
    Promise.all(
      GROUP_TYPES.map(
        async type =>
          (await member.attempt(groupRoutes.create, { body: groupBody({ type }) })).status
      )
    );
  expect(await statuses(student)).toEqual([403, 403, 200, 200]);
  expect(await statuses(teacher)).toEqual([200, 200, 200, 200]);
});

test('a repeated request makes one group, and nobody else can use its id', async ({ campus }) => {
  const [ann, bo] = await addPeople(campus, 'Ann', 'Bo');
  const body = groupBody({ userIds: [bo.id, bo.id, ann.id] });
  const [first, second] = await Promise.all([create(ann, body), create(ann, body)]);

  expect(second).toEqual(first);
  expect(first.joinUrl).toMatch(new RegExp(`^${campus.url}/join/[0-9a-f]{20}$`));
  expect(await rolesIn(bo, first.id)).toEqual(['Ann:owner', 'Bo:member']);
  expect((await bo.call(conversationRoutes.list)).conversations).toMatchObject([
    { title: 'Algorithms', groupType: 'course', memberCount: 2 },
  ]);
  expect(await bo.attempt(groupRoutes.create, { body })).toEqual(refused(409, 'in use'));
});

test('a refused request names its cause and makes nothing', async ({ campus }) => {
  const [teacher, student] = await addPeople(campus, 'Dr Ada', 'Bo');
  const outsider = await campus.addMember('Far', { schoolId: await campus.addSchool('Other') });
  const classId = await addClass(campus, 'CS-1', null, []);
  const ask = (member, more) => member.attempt(groupRoutes.create, { body: groupBody(more) });

  expect(await ask(teacher, { name: '  ' })).toEqual(refused(422, 'cannot be empty'));
  expect(await ask(teacher, { name: 'x'.repeat(41) })).toEqual(refused(422, '40'));
  expect(await ask(teacher, { userIds: [outsider.id] })).toEqual(refused(404, 'member'));
  expect(await ask(teacher, { classIds: [student.id] })).toEqual(refused(404, 'class'));
  expect(await ask(teacher, { memberNos: [student.memberNo, '404', '405'] })).toEqual(
    refused(422, '404, 405')
  );
  expect(await ask(student, { memberNos: [teacher.memberNo] })).toEqual(refused(403, 'staff'));
  expect(await ask(student, { classIds: [classId] })).toEqual(refused(403, 'staff'));
  for (const member of [teacher, student]) {
    expect((await member.call(conversationRoutes.list)).conversations).toEqual([]);
  }
});

test('those who have not verified hold a place, and join when they do', async ({ campus }) => {
  const [teacher, tutor, bo, late] = await addPeople(campus, 'Dr Ada', 'Dr Tutor', 'Bo', 'Late');
  const link = userId =>
    campus.ctx.write(({ db }) =>
      db.updateTable('roster_entries').set({ userId }).where('id', '=', late.entryId).execute()
    );
  await link(null);
  const [zeros] = await addEntries(campus, ['0012345', '12345']);
  const classId = await addClass(campus, 'CS-1', null, [tutor.entryId, bo.entryId, late.entryId]);

  const group = await create(teacher, { classIds: [classId], memberNos: ['0012345', bo.memberNo] });
  const places = { params: { id: group.id }, query: {} };
  expect(group).toMatchObject({ memberCount: 2, placeCount: 2 });
  expect((await teacher.call(groupRoutes.places, places)).items).toMatchObject([
    { displayName: 'Late', className: 'CS-1' },
    { displayName: 'Person 0012345' },
  ]);
  expect(await bo.attempt(groupRoutes.places, places)).toEqual(refused(403, 'held places'));

  await link(late.id);
  await campus.ctx.write(tx => takePlaces(tx, late.entryId, late.id));
  await teacher.call(groupRoutes.removePlace, { params: { id: group.id, entryId: zeros } });

  expect(await info(late, group.id)).toMatchObject({ memberCount: 3, placeCount: 0 });
  expect(await rolesIn(late, classId)).toEqual(['Dr Tutor:admin', 'Bo:member', 'Late:member']);
});

test('held places count towards the 2,000', async ({ campus }) => {
  const [teacher, bo] = await addPeople(campus, 'Dr Ada', 'Bo');
  const memberNos = Array.from({ length: 2000 }, (_, n) => `N${n}`);
  await addEntries(campus, memberNos);
  const tooMany = await teacher.attempt(groupRoutes.create, { body: groupBody({ memberNos }) });
  expect(tooMany).toEqual(refused(422, 'at most 2,000 members. This would make 2,001'));

  const group = await create(teacher, { memberNos: memberNos.slice(1) });
  const add = body => teacher.attempt(groupRoutes.addMembers, { params: { id: group.id }, body });
  expect(await add({ userIds: [bo.id] })).toEqual(refused(422, '2,000'));
  expect(await bo.attempt(groupRoutes.join, codeOf(group))).toEqual(refused(422, '2,000'));
  expect(await add({ memberNos: ['N1'] })).toEqual({
    status: 200,
    body: { joined: 0, placesHeld: 0 },
  });
});
