import { conversationRoutes } from '@campus/contract/conversations';
import { groupRoutes } from '@campus/contract/groups';
import { expect, onTestFinished } from 'vitest';
import { startCampus } from '../../testing/campus';
import { test } from '../../testing/test';
import { refused } from './refused';
import { addPeople, codeOf, create, info } from './support';

test('a code shows its group first, and works only inside the school', async ({ campus }) => {
  const [ann, bo] = await addPeople(campus, 'Ann', 'Bo');
  const outsider = await campus.addMember('Far', { schoolId: await campus.addSchool('Other') });
  const group = await create(ann);

  expect((await bo.attempt(groupRoutes.preview, codeOf(group))).body).toEqual({
    group: { id: group.id, name: 'Algorithms', type: 'course', memberCount: 1, ownerName: 'Ann' },
    isMember: false,
  });
  expect((await bo.attempt(groupRoutes.info, { params: { id: group.id } })).status).toBe(404);
  for (const route of [groupRoutes.preview, groupRoutes.join]) {
    expect(await outsider.attempt(route, codeOf(group))).toEqual(refused(404, 'No group'));
  }

  await Promise.all([
    bo.call(groupRoutes.join, codeOf(group)),
    bo.call(groupRoutes.join, codeOf(group)),
  ]);
  await ann.call(groupRoutes.join, codeOf(group));
  expect(await info(ann, group.id)).toMatchObject({ memberCount: 2, myRole: 'owner' });
});

test('only the owner replaces the code, and the old one stops working', async ({ campus }) => {
  const [ann, bo, cy] = await addPeople(campus, 'Ann', 'Bo', 'Cy');
  const group = await create(ann, { userIds: [bo.id] });
  const params = { id: group.id };
  await ann.call(groupRoutes.setRole, {
    params: { ...params, userId: bo.id },
    body: { role: 'admin' },
  });

  expect(await bo.attempt(groupRoutes.replaceCode, { params })).toEqual(refused(403, 'owner'));
  await ann.call(groupRoutes.replaceCode, { params });

  expect(await cy.attempt(groupRoutes.join, codeOf(group))).toEqual(refused(404, 'replaced'));
  expect(await cy.call(groupRoutes.join, codeOf(await info(bo, group.id)))).toEqual(params);
});

test('removal takes effect at once on an open socket, and closes the code', async ({ campus }) => {
  const [ann, bo] = await addPeople(campus, 'Ann', 'Bo');
  const live = await bo.connect();
  const [group, other] = [
    await create(ann, { userIds: [bo.id] }),
    await create(ann, { userIds: [bo.id] }),
  ];
  const params = { id: group.id };
  await ann.send(group.id, 'before');
  await ann.call(groupRoutes.removeMember, { params: { ...params, userId: bo.id } });
  await ann.send(group.id, 'after');
  await ann.send(other.id, 'elsewhere');

  await live.waitFor('message:new', message => message.body === 'elsewhere');
  expect(live.received('message:new').map(message => message.body)).toEqual([
    'before',
    'elsewhere',
  ]);
  expect((await bo.call(conversationRoutes.sync, { query: {} })).conversationIds).toEqual([
    other.id,
  ]);
  await expect(bo.send(group.id, 'still here?')).rejects.toThrow(/40[34]/);
  expect(await bo.attempt(groupRoutes.join, codeOf(group))).toEqual(refused(403, 'removed'));

  await ann.call(groupRoutes.addMembers, { params, body: { userIds: [bo.id] } });
  await bo.call(groupRoutes.leave, { params });
  expect(await bo.call(groupRoutes.join, codeOf(group))).toEqual(params);
});

test('the link starts with PUBLIC_URL where one is set', async () => {
  const campus = await startCampus({ env: { PUBLIC_URL: 'https://campus.test.example/' } });
  onTestFinished(campus.stop);
  const { joinUrl } = await create(await campus.addMember('Ann'));
  expect(joinUrl).toMatch(/^https:\/\/campus\.test\.example\/join\/\w+$/);
});
