import { conversationRoutes } from '@campus/contract/conversations';
import { groupRoutes } from '@campus/contract/groups';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { refused } from './refused';
import { addPeople, codeOf, create, info, rolesIn, suspend } from './support';

/** Ann owns it, Bo and Cy are admins, and Di and Ed are members. */
async function team(campus) {
  const people = await addPeople(campus, 'Ann', 'Bo', 'Cy', 'Di', 'Ed');
  const [ann, bo, cy, di, ed] = people;
  const group = await create(ann, { userIds: people.map(person => person.id) });
  const params = { id: group.id };
  const at = ({ id }) => ({ params: { ...params, userId: id } });
  const to = ({ id }) => ({ params, body: { userId: id } });
  for (const admin of [bo, cy])
    await ann.call(groupRoutes.setRole, { ...at(admin), body: { role: 'admin' } });
  return { ann, bo, cy, di, ed, group, params, at, to };
}

test('each role can do only its own part', async ({ campus }) => {
  const { ann, bo, cy, di, ed, params, at, to } = await team(campus);
  const [admin] = await addPeople(campus, 'Admin');
  const rename = { params, body: { name: 'Data Structures' } };

  for (const [caller, route, input, status] of [
    [di, groupRoutes.rename, rename, 403],
    [di, groupRoutes.addMembers, { params, body: { userIds: [admin.id] } }, 403],
    [di, groupRoutes.removeMember, at(ed), 403],
    [di, groupRoutes.setOwner, to(di), 403],
    [bo, groupRoutes.removeMember, at(cy), 403],
    [bo, groupRoutes.removeMember, at(ann), 422],
    [bo, groupRoutes.setRole, { ...at(di), body: { role: 'admin' } }, 403],
    [bo, groupRoutes.setOwner, to(bo), 403],
    [admin, groupRoutes.members, { params }, 404],
    [admin, groupRoutes.setOwner, to(admin), 404],
    [ann, groupRoutes.setRole, { ...at(ann), body: { role: 'member' } }, 422],
    [ann, groupRoutes.setOwner, to(admin), 422],
    [bo, groupRoutes.rename, rename, 200],
    [bo, groupRoutes.removeMember, at(ed), 200],
    [ann, groupRoutes.removeMember, at(cy), 200],
  ] as const) {
    expect((await caller.attempt(route, input)).status, `${caller.name}: ${route.summary}`).toBe(
      status
    );
  }
  expect(await rolesIn(di, params.id)).toEqual(['Ann:owner', 'Bo:admin', 'Di:member']);
  expect((await di.call(conversationRoutes.list)).conversations).toMatchObject([
    { title: 'Data Structures', memberCount: 3 },
  ]);
});

test('an owner hands over before leaving', async ({ campus }) => {
  const { ann, di, params, to } = await team(campus);
  expect(await ann.attempt(groupRoutes.leave, { params })).toEqual(
    refused(422, 'Hand the group over')
  );

  await ann.call(groupRoutes.setOwner, to(di));
  expect((await rolesIn(di, params.id)).slice(0, 2)).toEqual(['Di:owner', 'Ann:admin']);
  await ann.call(groupRoutes.leave, { params });
  expect((await ann.call(conversationRoutes.list)).conversations).toEqual([]);
});

test('the last active member can leave, which closes the group', async ({ campus }) => {
  const [ann, bo, cy] = await addPeople(campus, 'Ann', 'Bo', 'Cy');
  const group = await create(ann, { userIds: [bo.id] });
  await suspend(campus, bo);
  await ann.call(groupRoutes.leave, { params: { id: group.id } });
  expect((await cy.attempt(groupRoutes.join, codeOf(group))).status).toBe(404);
});

test("a suspended owner's group goes to an admin, or with none to a member", async ({ campus }) => {
  const { ann, bo, cy, di, ed, params, to } = await team(campus);
  await suspend(campus, ann);
  expect(await info(bo, params.id)).toMatchObject({ ownerName: null, can: { takeOver: true } });
  expect(await di.attempt(groupRoutes.setOwner, to(di))).toEqual(refused(403, 'admins'));
  await bo.call(groupRoutes.setOwner, to(bo));
  expect((await cy.attempt(groupRoutes.setOwner, to(cy))).status).toBe(403);

  await Promise.all([suspend(campus, bo), suspend(campus, cy)]);
  const race = await Promise.all([di, ed].map(who => who.attempt(groupRoutes.setOwner, to(who))));
  expect(race.map(({ status }) => status).sort()).toEqual([200, 403]);
  expect((await rolesIn(di, params.id)).filter(role => role.endsWith(':owner'))).toHaveLength(1);
});

test('the member list is paged and searched, with the owner first', async ({ campus }) => {
  const [zoe, ...rest] = await addPeople(
    campus,
    'Zoe',
    ...Array.from({ length: 34 }, (_, n) => `M${10 + n}`)
  );
  const { id } = await create(zoe, { userIds: rest.map(person => person.id) });
  const page = query => zoe.call(groupRoutes.members, { params: { id }, query });

  const first = await page({});
  const second = await page({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(member => member.displayName)).toEqual(
    [zoe, ...rest].map(person => person.name)
  );
  expect((await page({ q: 'm43' })).items).toMatchObject([{ displayName: 'M43' }]);
});
