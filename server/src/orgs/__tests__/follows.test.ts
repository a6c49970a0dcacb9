import { conversationRoutes } from '@campus/contract/conversations';
import { orgRoutes } from '@campus/contract/orgs';
import { rosterRoutes } from '@campus/contract/roster';
import { expect } from 'vitest';
import { eventually } from '../../testing/eventually';
import { test } from '../../testing/test';
import { createOrg } from '../create';
import { syncForcedFollows } from '../forced-follows';
import { addAdmin, addCrowd, addOrg, addUnit, follow, orgSeenBy } from './support';

const channelsOf = async member =>
  (await member.call(conversationRoutes.list)).conversations.map(({ title }) => title).sort();

const change = (campus, member, edit) =>
  campus.ctx.write(async tx => {
    await edit(tx.db);
    await syncForcedFollows(tx, campus.schoolId, [member.id]);
  });

const channelSize = async (campus, id) =>
  (
    await campus.ctx.db
      .selectFrom('members')
      .select('userId')
      .where('conversationId', '=', id)
      .execute()
  ).length;

test('following brings the channel and its notices, and unfollowing ends them', async ({
  campus,
}) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei')];
  const id = await addOrg(admin, 'Chess');
  const socket = await mei.connect();
  await follow(mei, id);
  expect((await follow(mei, id)).body.org).toMatchObject({ following: true, followers: 2 });
  await admin.send(id, 'Tournament', { kind: 'app' });
  expect(await socket.waitFor('message:new')).toMatchObject({ senderName: 'Chess' });

  expect((await follow(mei, id, false)).body.org).toMatchObject({ following: false, followers: 1 });
  await socket.waitFor('conversation:removed');
  expect(await channelsOf(mei)).toEqual([]);
});

test("a unit's members are forced, and nobody else", async ({ campus }) => {
  const admin = await addAdmin(campus);
  const [mei, omar] = [await campus.addMember('Mei'), await campus.addMember('Omar')];
  const id = await addOrg(admin, 'Computing', {
    scope: await addUnit(campus, 'CS College', [mei]),
  });
  expect(await orgSeenBy(mei, id)).toMatchObject({ following: true, forced: true });
  expect(await orgSeenBy(omar, id)).toMatchObject({ following: false, forced: false });
  expect(await follow(mei, id, false)).toMatchObject({
    status: 403,
    body: { message: 'You belong to CS College, so you cannot unfollow Computing.' },
  });
  expect(await channelsOf(mei)).toEqual(['Computing']);
});

test('a roster move ends a forced follow, but not one that was chosen first', async ({
  campus,
}) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei')];
  const [arts, law] = [await addUnit(campus, 'Arts', [mei]), await addUnit(campus, 'Law', [])];
  await addOrg(admin, 'Arts', { scope: arts });
  const lawOrg = await addOrg(admin, 'Law', { scope: law });
  await follow(mei, lawOrg);
  const moveTo = unitId =>
    change(campus, mei, db => db.updateTable('roster_entry_units').set({ unitId }).execute());

  await moveTo(law);
  expect(await channelsOf(mei)).toEqual(['Law']);
  expect((await orgSeenBy(mei, lawOrg)).forced).toBe(true);
  await moveTo(arts);
  expect(await channelsOf(mei)).toEqual(['Arts', 'Law']);
  expect(await orgSeenBy(mei, lawOrg)).toMatchObject({ forced: false, followers: 2 });
});

test('an owner switches forcing off and on, but cannot widen the scope', async ({ campus }) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei')];
  const stranger = await campus.addMember('Sam', { schoolId: await campus.addSchool('Other') });
  const configure = (id, body) => admin.attempt(orgRoutes.configure, { params: { id }, body });
  const id = await addOrg(admin, 'Registry', { scope: 'school' });
  expect(await channelsOf(stranger)).toEqual([]);
  await configure(id, { forcing: false });
  expect(await channelsOf(mei)).toEqual([]);
  await configure(id, { forcing: true });
  expect(await channelsOf(mei)).toEqual(['Registry']);

  const club = await addOrg(admin, 'Chess');
  expect((await configure(club, { forcing: true })).status).toBe(403);
  expect((await configure(club, { scope: 'school' })).body.org.scope).toBe('none');
});

test('a scope larger than one write is finished, also when it changes midway', async ({
  campus,
}) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei')];
  await addCrowd(campus, 700);
  const id = await addOrg(admin, 'Registry', { scope: 'school' });
  const settledAt = followers =>
    eventually('the sweep', async () => (await orgSeenBy(admin, id)).followers === followers);
  await settledAt(702);
  expect(await channelSize(campus, id)).toBe(702);

  const unit = await addUnit(campus, 'Office', [mei]);
  for (const scope of ['none', 'school', unit])
    await admin.call(orgRoutes.amend, {
      params: { id },
      body: { name: 'Registry', kind: 'club', scope },
    });
  await eventually('the last sweep', async () => {
    const org = await campus.ctx.db.selectFrom('orgs').select('sweepAfter').executeTakeFirst();
    return org.sweepAfter === null;
  });
  expect((await orgSeenBy(admin, id)).followers).toBe(2);
  expect(await channelSize(campus, id)).toBe(2);
});

test('a sweep that a stopped server left undone is finished by the timed job', async ({
  campus,
}) => {
  await addCrowd(campus, 400);
  const org = { schoolId: campus.schoolId, name: 'Registry', kind: 'department', scope: 'school' };
  const id = await campus.ctx.write(tx => createOrg(tx, org));
  await campus.restart();
  await campus.runDueJobs();
  await eventually('every follower', async () => (await channelSize(campus, id)) === 400);
});

test('accounts are recommended by followers who share my major or grade', async ({ campus }) => {
  const admin = await addAdmin(campus);
  const mei = await campus.addMember('Mei', { grade: 3, major: 'CS' });
  const twin = await campus.addMember('Twin', { grade: 3, major: 'CS' });
  const junior = await campus.addMember('Junior', { grade: 1, major: 'CS' });
  const lawyer = await campus.addMember('Lawyer', { grade: 3, major: 'Law' });
  const outsider = await campus.addMember('Outsider', { grade: 1, major: 'Law' });
  const followers = {
    Art: [outsider],
    Band: [twin, outsider],
    Code: [junior, lawyer],
    Mine: [mei, twin],
  };
  for (const [name, members] of Object.entries(followers)) {
    const id = await addOrg(admin, name);
    for (const member of members) await follow(member, id);
  }
  const ranking = async () =>
    (await mei.call(orgRoutes.recommended)).orgs.map(
      org => `${org.name} ${org.peers}/${org.followers}`
    );
  expect(await ranking()).toEqual(['Code 2/3', 'Band 1/3', 'Art 0/2']);

  const roster = `memberNo,realName,email,major\n${outsider.memberNo},Outsider,${outsider.email},CS`;
  await admin.call(rosterRoutes.import, { query: {}, file: Buffer.from(roster) });
  expect(await ranking()).toEqual(['Band 2/3', 'Code 2/3', 'Art 1/2']);
  await change(campus, lawyer, db =>
    db.updateTable('users').set({ status: 'suspended' }).where('id', '=', lawyer.id).execute()
  );
  expect(await ranking()).toEqual(['Band 2/3', 'Art 1/2', 'Code 1/2']);
  expect((await admin.call(orgRoutes.recommended)).orgs).toEqual([]);
});
