import { accountRoutes } from '@campus/contract/accounts';
import { adminRoutes } from '@campus/contract/admin';
import { conversationRoutes } from '@campus/contract/conversations';
import { kindsToQuery, rosterRoutes } from '@campus/contract/roster';
import { expect } from 'vitest';
import type { TestCampus } from '../../testing/campus';
import type { Client } from '../../testing/client';
import { eventually } from '../../testing/eventually';
import { test } from '../../testing/test';
import { verifyAs } from '../../testing/verify';
import { applyPlan, importRoster } from '../import';
import { planImport } from '../plan';

const ANA = { memberNo: '007', realName: 'Ana Ruiz', email: 'ana@test.example' };
const TOM = { memberNo: 'T1', realName: 'Tom Beck', email: 'tom@test.example' };
const ROSTER = `memberNo,realName,email,role,grade,class,orgs
007,Ana Ruiz,ana@test.example,student,1,Law 1,College of Law|Rowing
T1,Tom Beck,tom@test.example,staff,,law 1|Law 2,College of Law`;

const crowd = (people: number, classOf: (index: number) => string) =>
  ['memberNo,realName,email,class']
    .concat(
      Array.from({ length: people }, (_, i) => `S${i},P ${i},s${i}@test.example,${classOf(i)}`)
    )
    .join('\n');

async function asAdmin(campus: TestCampus) {
  const admin = await campus.addMember('Dean', { role: 'staff', isAdmin: true });
  const input = (text: string, query = {}) => ({ file: Buffer.from(text), query });
  return {
    ...admin,
    row: `${admin.memberNo},Dean,${admin.email}`,
    preview: (text: string, query = {}) => admin.call(rosterRoutes.preview, input(text, query)),
    import: (text: string, query = {}) => admin.call(rosterRoutes.import, input(text, query)),
    tryImport: (text: string, query = {}) => admin.attempt(rosterRoutes.import, input(text, query)),
    entries: async () => (await admin.call(adminRoutes.members, { query: {} })).items,
  };
}

async function placesOf(member: Client) {
  const { conversations } = await member.call(conversationRoutes.list, { query: {} });
  return Object.fromEntries(conversations.map(({ title, role }) => [title, role]));
}

test('a preview writes nothing, and the same file twice changes nothing', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const preview = await admin.preview(ROSTER);
  expect(preview).toMatchObject({
    added: { count: 2, examples: ['Ana Ruiz (007)', 'Tom Beck (T1)'] },
    missing: { count: 1 },
    newClasses: { examples: ['Law 1', 'Law 2'] },
    newOrgs: [
      { name: 'College of Law', kind: 'college' },
      { name: 'Rowing', kind: 'department' },
    ],
  });
  expect(await admin.entries()).toHaveLength(1);

  expect(await admin.import(ROSTER)).toEqual(preview);
  const entries = await admin.entries();
  expect(await admin.import(ROSTER)).toMatchObject({
    added: { count: 0 },
    changed: { count: 0 },
    unchanged: 2,
    newClasses: { count: 0 },
    newOrgs: [],
  });
  expect(await admin.entries()).toEqual(entries);
});

test('organisations get the kinds chosen in the preview', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const { newOrgs } = await admin.preview(ROSTER);
  await admin.import(ROSTER, kindsToQuery([{ ...newOrgs[1]!, kind: 'club' }]));
  const orgs = campus.ctx.db.selectFrom('orgs').select(['name', 'kind']).orderBy('name');
  expect(await orgs.execute()).toEqual([
    { name: 'College of Law', kind: 'college' },
    { name: 'Rowing', kind: 'club' },
  ]);
});

test('verifying joins the listed classes and follows the organisations', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.import(ROSTER);
  const [ana, tom] = [await verifyAs(campus, ANA), await verifyAs(campus, TOM)];

  expect(await placesOf(ana)).toEqual({
    'Law 1': 'member',
    'College of Law': 'member',
    Rowing: 'member',
  });
  expect(await placesOf(tom)).toEqual({
    'Law 1': 'admin',
    'Law 2': 'admin',
    'College of Law': 'member',
  });
  expect(await placesOf(admin)).toMatchObject({ 'Law 1': 'owner', Rowing: 'admin' });
});

test('the first admin takes over what was imported before they verified', async ({ campus }) => {
  await importRoster(campus.ctx, campus.schoolId, Buffer.from(ROSTER));
  await campus.ctx.write(({ db }) =>
    db.updateTable('roster_entries').set({ makesAdmin: 1 }).where('memberNo', '=', 'T1').execute()
  );
  const tom = await verifyAs(campus, TOM);
  expect((await tom.call(accountRoutes.me)).user.profile?.isAdmin).toBe(true);
  expect(await placesOf(tom)).toMatchObject({
    'Law 1': 'owner',
    'Law 2': 'owner',
    Rowing: 'admin',
  });
});

test('a change reaches a connected member at once', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.import(ROSTER);
  const ana = await verifyAs(campus, ANA);
  const socket = await ana.connect();

  const { changed } = await admin.import(
    'memberNo,realName,email,grade,class,orgs\n007,Ana Beck,ana@test.example,2,Law 2,Rowing'
  );

  expect(changed.examples).toEqual(['Ana Ruiz (007): name, grade, class, organisations']);
  await socket.waitFor('account:changed');
  await socket.waitFor('conversation:removed');
  expect((await ana.call(accountRoutes.me)).user.profile).toMatchObject({
    displayName: 'Ana Beck',
    tags: ['grade:2'],
  });
  expect(await placesOf(ana)).toEqual({ 'Law 2': 'member', Rowing: 'member' });
});

test('an absent column changes nothing, and an empty cell clears', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.import(ROSTER);
  const [ana, , tom] = await admin.entries();
  await admin.import(
    'memberNo,realName,email,grade\n007,Ana Ruiz,ana@test.example,\nT1,Tom B,tom@test.example,'
  );
  expect(await admin.entries()).toEqual([
    { ...ana, grade: null },
    expect.anything(),
    { ...tom, realName: 'Tom B' },
  ]);
});

test('staff who become students stop being admins of their classes', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.import(ROSTER);
  const tom = await verifyAs(campus, TOM);
  await admin.import(ROSTER.replace('staff', 'student'));
  expect(await placesOf(tom)).toMatchObject({ 'Law 1': 'member', 'Law 2': 'member' });
});

test('one bad row keeps the whole file out', async ({ campus }) => {
  const admin = await asAdmin(campus);
  expect(await admin.tryImport(`${ROSTER}\n9,Cy,`)).toEqual({
    status: 422,
    body: { message: 'Nothing was imported.\nRow 4: It has no e-mail.' },
  });
  expect(await admin.entries()).toHaveLength(1);
  expect(await placesOf(admin)).toEqual({});
});

test('a number that lost its leading zeros is not taken for a new person', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.import(ROSTER);
  const { problems } = await admin.preview(ROSTER.replace('007', '7'));
  expect(problems.examples).toEqual([expect.stringMatching(/^Row 2: .*leading zeros of 007/)]);
});

test('a whole roster suspends the missing, until a file lists them again', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.import(ROSTER);
  const ana = await verifyAs(campus, ANA);
  const { socket } = await ana.connect();
  const statuses = async () => (await admin.entries()).map(entry => entry.status);
  const onlyAdmin = `memberNo,realName,email\n${admin.row}`;

  await admin.import(onlyAdmin);
  expect(await statuses()).toEqual(['verified', 'verified', 'pending']);

  await admin.import(onlyAdmin, { wholeRoster: 'true' });
  expect(await statuses()).toEqual(['suspended', 'verified', 'suspended']);
  await eventually('the socket to close', () => socket.disconnected);

  const { id } = (await admin.entries())[2]!;
  await admin.call(adminRoutes.setSuspended, { params: { id }, body: { suspended: true } });
  await admin.import(ROSTER);
  expect(await statuses()).toEqual(['verified', 'verified', 'suspended']);
});

test('a whole roster cannot suspend the last admin', async ({ campus }) => {
  const admin = await asAdmin(campus);
  expect(await admin.tryImport(ROSTER, { wholeRoster: 'true' })).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining('Without Dean, the school would have no admin') },
  });
  expect(await admin.entries()).toHaveLength(1);
});

test('a class over 2,000 is refused by name, counting those already in it', async ({ campus }) => {
  const admin = await asAdmin(campus);
  await admin.import(crowd(2000, () => 'Law 1'));
  expect((await admin.preview(ROSTER)).problems.examples).toEqual([
    'The class "Law 1" would have 2,002 people, and a group can have at most 2,000.',
  ]);
  const twoLeave = `${ROSTER}\nS0,P 0,s0@test.example,,,Law 2,\nS1,P 1,s1@test.example,,,,`;
  for (const roster of [twoLeave, crowd(2000, () => 'Law 1')]) {
    expect((await admin.preview(roster)).problems.examples).toEqual([]);
  }
  const body = { ...ANA, id: crypto.randomUUID(), classes: ['Law 1'] };
  expect((await admin.attempt(adminRoutes.addEntry, { body })).status).toBe(422);
});

test('the same file completes an import that broke off', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const file = crowd(900, index => `Class ${index % 7}`);
  const breakOff = (done: number) => {
    if (done > 100) throw new Error('power cut');
  };
  await expect(
    importRoster(campus.ctx, campus.schoolId, Buffer.from(file), { onProgress: breakOff })
  ).rejects.toThrow('power cut');

  const { added, unchanged } = await admin.import(file);
  expect([added.count > 0, unchanged > 0, added.count + unchanged]).toEqual([true, true, 900]);
  expect((await admin.preview(file)).unchanged).toBe(900);
});

test('two imports at once make each class and person once', async ({ campus }) => {
  const admin = await asAdmin(campus);
  const file = Buffer.from(ROSTER);
  const plan = await planImport(campus.ctx.db, campus.schoolId, file);
  await Promise.all([applyPlan(campus.ctx, plan), applyPlan(campus.ctx, plan)]);
  const { conversations } = await admin.call(conversationRoutes.list, { query: {} });
  expect(conversations).toHaveLength(4);
  expect(await admin.entries()).toHaveLength(3);
});

test("an import leaves another school's roster alone", async ({ campus }) => {
  const admin = await asAdmin(campus);
  const otherSchoolId = await campus.addSchool('Other');
  await importRoster(campus.ctx, otherSchoolId, Buffer.from(ROSTER));
  expect(await admin.import(`${ROSTER}\n${admin.row}`, { wholeRoster: 'true' })).toMatchObject({
    added: { count: 2 },
    missing: { count: 0 },
    newClasses: { count: 2 },
  });
});
