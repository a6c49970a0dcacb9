import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@campus/contract/accounts';
import { adminRoutes as routes, type MemberFilter } from '@campus/contract/admin';
import { conversationRoutes } from '@campus/contract/conversations';
import { expect } from 'vitest';
import { importRoster } from '../../roster/import';
import type { TestCampus } from '../../testing/campus';
import { eventually } from '../../testing/eventually';
import { TEST_PASSWORD } from '../../testing/seed';
import { test } from '../../testing/test';
import { verifyAs } from '../../testing/verify';

const ELI = { memberNo: 'S9', realName: 'Éli Novak', email: 'eli@test.example' };

async function asAdmin(campus: TestCampus) {
  const admin = await campus.addMember('Dean', { role: 'staff', isAdmin: true });
  return {
    ...admin,
    add: (more = {}) =>
      admin.call(routes.addEntry, { body: { ...ELI, id: randomUUID(), ...more } }),
    suspend: (id: string, suspended = true) =>
      admin.attempt(routes.setSuspended, { params: { id }, body: { suspended } }),
    appoint: (id: string, isAdmin = true) =>
      admin.attempt(routes.setAdmin, { params: { id }, body: { isAdmin } }),
    release: (id: string, userId: string) =>
      admin.attempt(routes.release, { params: { id }, body: { userId } }),
    find: async (q: string, filter?: MemberFilter) =>
      (await admin.call(routes.members, { query: { q, filter } })).items.map(one => one.realName),
  };
}

const signIn = (campus: TestCampus, { email }: { email: string }) =>
  campus.client().attempt(accountRoutes.signIn, { body: { email, password: TEST_PASSWORD } });

test('search finds names, numbers and addresses, in one school', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.add();
  await admin.suspend((await campus.addMember('Bo')).entryId);
  await campus.addMember('Éli Other', { schoolId: await campus.addSchool('Other') });

  for (const typed of ['novak éli', 's9', 'ELI@'])
    expect(await admin.find(typed)).toEqual([ELI.realName]);
  expect(await admin.find('%')).toEqual([]);
  expect(await admin.find('', 'pending')).toEqual([ELI.realName]);
  expect(await admin.find('', 'verified')).toEqual(['Dean']);
  expect(await admin.find('', 'suspended')).toEqual(['Bo']);
  expect(await admin.find('', 'admins')).toEqual(['Dean']);
});

test('the roster comes in pages', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const rows = Array.from({ length: 44 }, (_, n) => `S${n},Sam,s${n}@test.example`);
  await importRoster(
    campus.ctx,
    campus.schoolId,
    Buffer.from(['id,name,email', ...rows].join('\n'))
  );

  const first = await admin.call(routes.members, { query: {} });
  const second = await admin.call(routes.members, { query: { cursor: first.nextCursor! } });
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([30, 15, null]);
  expect(new Set([...first.items, ...second.items].map(entry => entry.id)).size).toBe(45);
});

test('adding lands once, refuses a taken number, and asks about a new class', async ({
  campus,
}) => {
  const admin = await asAdmin(campus);
  const body = { ...ELI, id: randomUUID(), classes: ['Law 1'] };
  expect(await admin.attempt(routes.addEntry, { body })).toEqual({
    status: 409,
    body: { message: 'The roster has no class "Law 1" yet.' },
  });

  const added = await admin.add({ ...body, createMissing: true });
  expect(added).toMatchObject({ ...ELI, classes: ['Law 1'], status: 'pending' });
  expect(await admin.add(body)).toEqual(added);
  expect(
    await admin.attempt(routes.addEntry, { body: { ...body, id: randomUUID() } })
  ).toMatchObject({
    status: 422,
    body: { fields: { memberNo: 'Éli Novak already has this number.' } },
  });
});

test('an edit shows in the next message on an open socket', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const bo = await campus.addMember('Bo');
  const conversationId = await campus.addGroup('Office', admin, [bo]);
  const socket = await bo.connect();

  const body = { memberNo: 'T5', realName: 'Bo Lund', email: bo.email, role: 'staff' } as const;
  await admin.call(routes.editEntry, { params: { id: bo.entryId }, body });

  await socket.waitFor('account:changed');
  await socket.emit('message:send', { id: randomUUID(), conversationId, kind: 'chat', body: 'Hi' });
  expect(await socket.waitFor('message:new')).toMatchObject({
    senderName: 'Bo Lund',
    senderRole: 'staff',
  });
  expect((await bo.call(accountRoutes.me)).user.profile?.memberNo).toBe('T5');
});

test('a code sent before the address was corrected no longer verifies', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const { id } = await admin.add();
  const { token } = await campus
    .client()
    .call(accountRoutes.signUp, { body: { email: 'x@home.example', password: TEST_PASSWORD } });
  const stranger = campus.client(token);
  await stranger.call(accountRoutes.startVerify, { body: { ...ELI, school: campus.schoolId } });
  const code = await campus.mailbox.takeCode(ELI.email);

  await admin.call(routes.editEntry, {
    params: { id },
    body: { ...ELI, email: 'e.n@test.example' },
  });

  expect((await stranger.attempt(accountRoutes.confirmVerify, { body: { code } })).status).toBe(
    422
  );
});

test('suspension ends sessions and sockets, and restoring lets one sign in', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const bo = await campus.addMember('Bo');
  const { socket } = await bo.connect();

  await admin.suspend(bo.entryId);
  await eventually('the socket to close', () => socket.disconnected);
  expect((await signIn(campus, bo)).status).toBe(403);
  const again = { email: bo.email, password: TEST_PASSWORD };
  expect((await campus.client().attempt(accountRoutes.signUp, { body: again })).status).toBe(409);

  await admin.suspend(bo.entryId, false);
  expect((await bo.attempt(accountRoutes.me)).status).toBe(401);
  expect((await signIn(campus, bo)).body).toMatchObject({ user: { status: 'verified' } });
});

test('nobody can verify with a suspended entry', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.suspend((await admin.add()).id);
  await expect(verifyAs(campus, ELI)).rejects.toThrow('Not on roster');
});

test('the last admin stays, until another has verified', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.appoint((await admin.add()).id);
  expect((await admin.appoint(admin.entryId, false)).status).toBe(409);
  expect((await admin.suspend(admin.entryId)).status).toBe(409);
  expect((await admin.release(admin.entryId, admin.id)).status).toBe(409);

  const eli = await verifyAs(campus, ELI);
  expect((await admin.appoint(admin.entryId, false)).status).toBe(200);
  expect((await admin.attempt(routes.members)).status).toBe(403);
  expect((await eli.attempt(routes.members)).status).toBe(200);
});

test('two admins who remove each other at once leave one', async ({ campus }) => {
  const [one, two] = [await asAdmin(campus), await asAdmin(campus)];
  const replies = await Promise.all([
    one.appoint(two.entryId, false),
    two.appoint(one.entryId, false),
  ]);
  expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
});

test('after a release, a new account verifies and starts without the chats', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const { id } = await admin.add({ classes: ['Law 1'], createMissing: true });
  const old = await verifyAs(campus, ELI);
  await campus.addGroup('Private', admin, [{ ...admin, id: old.id }]);
  await admin.appoint(id);
  const { socket } = await old.connect();

  expect((await admin.release(id, old.id)).body).toMatchObject({
    status: 'pending',
    isAdmin: false,
  });
  await eventually('the socket to close', () => socket.disconnected);
  expect((await signIn(campus, old)).status).toBe(403);

  const renewed = await verifyAs(campus, ELI, old.email);
  expect((await admin.release(id, old.id)).body).toMatchObject({ userId: renewed.id });
  const { conversations } = await renewed.call(conversationRoutes.list, { query: {} });
  expect(conversations).toMatchObject([{ title: 'Law 1', memberCount: 2 }]);
});

test("another school's entry does not exist for an admin", async ({ campus }) => {
  const admin = await asAdmin(campus);
  const { entryId: id, id: userId } = await campus.addMember('Bo', {
    schoolId: await campus.addSchool('Other'),
  });
  const replies = [
    await admin.suspend(id),
    await admin.appoint(id),
    await admin.release(id, userId),
    await admin.attempt(routes.editEntry, { params: { id }, body: ELI }),
    await admin.attempt(routes.addEntry, { body: { ...ELI, id } }),
  ];
  expect(replies.map(reply => reply.status)).toEqual([404, 404, 404, 404, 404]);
});
