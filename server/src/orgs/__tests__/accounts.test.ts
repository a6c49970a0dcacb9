import { randomUUID } from 'node:crypto';
import { conversationRoutes, ORG_KINDS } from '@campus/contract/conversations';
import { orgRoutes } from '@campus/contract/orgs';
import { uploadRoutes } from '@campus/contract/uploads';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../../testing/test';
import { createOrg } from '../create';
import { adoptOwnerlessOrgs } from '../roles';
import { addAdmin, addOrg, addUnit, follow, giveRole, orgSeenBy } from './support';

const LAST_OWNER = { status: 403, body: { message: expect.stringContaining('last owner') } };

const removeRole = (caller, id, { id: userId }) =>
  caller.attempt(orgRoutes.removeRole, { params: { id, userId } });

async function club(campus) {
  const admin = await addAdmin(campus);
  const [owner, editor, moderator, reader] = await Promise.all(
    ['Olu', 'Edi', 'Mo', 'Rea'].map(name => campus.addMember(name))
  );
  const id = await addOrg(admin, 'Chess');
  await admin.call(orgRoutes.replaceOwner, { params: { id }, body: { userId: owner.id } });
  await giveRole(owner, id, editor, 'editor');
  await giveRole(owner, id, moderator, 'moderator');
  return { id, admin, owner, editor, moderator, reader };
}

test('the last owner stays, whoever asks and however', async ({ campus }) => {
  const { id, owner, editor, reader } = await club(campus);
  expect(await removeRole(editor, id, owner)).toMatchObject(LAST_OWNER);
  expect(await removeRole(owner, id, owner)).toMatchObject(LAST_OWNER);
  expect(await giveRole(owner, id, owner, 'editor')).toMatchObject(LAST_OWNER);

  await giveRole(owner, id, reader, 'owner');
  expect((await removeRole(editor, id, owner)).status).toBe(403);
  const both = await Promise.all([removeRole(owner, id, owner), removeRole(reader, id, reader)]);
  expect(both.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test('a suspended owner does not count as another one', async ({ campus }) => {
  const { id, owner, reader } = await club(campus);
  await giveRole(owner, id, reader, 'owner');
  await campus.ctx.write(({ db }) =>
    db.updateTable('users').set({ status: 'suspended' }).where('id', '=', reader.id).execute()
  );
  expect(await removeRole(owner, id, owner)).toMatchObject(LAST_OWNER);
  expect((await removeRole(owner, id, reader)).status).toBe(200);
});

test('each role has its own rights, and the channel follows a change of role', async ({
  campus,
}) => {
  const { id, admin, owner, editor, moderator, reader } = await club(campus);
  const notice = member => member.send(id, 'Hello', { kind: 'app' });
  for (const member of [editor, moderator, reader, admin]) {
    const edit = { params: { id }, body: { intro: 'Mine' } };
    expect((await member.attempt(orgRoutes.configure, edit)).status).toBe(403);
    expect((await giveRole(member, id, member, 'owner')).status).toBe(403);
  }
  expect((await reader.attempt(orgRoutes.roles, { params: { id } })).status).toBe(403);
  await notice(editor);
  await expect(notice(moderator)).rejects.toThrow();

  await giveRole(owner, id, editor, 'moderator');
  await giveRole(owner, id, moderator, 'editor');
  await notice(moderator);
  await expect(notice(editor)).rejects.toThrow();
  expect((await editor.call(orgRoutes.mine)).items).toMatchObject([{ id, myRole: 'moderator' }]);
  expect((await reader.call(orgRoutes.mine)).items).toEqual([]);
});

test('a role means following, and its end leaves only a chosen follow', async ({ campus }) => {
  const { id, owner, editor, reader } = await club(campus);
  expect((await follow(editor, id, false)).body.message).toContain('hold a role');
  await removeRole(editor, id, editor);
  expect((await orgSeenBy(editor, id)).following).toBe(false);

  await follow(reader, id);
  await giveRole(owner, id, reader, 'editor');
  await removeRole(owner, id, reader);
  expect((await reader.call(conversationRoutes.list)).conversations).toMatchObject([
    { id, role: 'member' },
  ]);
});

test('an admin replaces every owner, renames the channel, and adopts ownerless accounts', async ({
  campus,
}) => {
  const { id, admin, editor, owner } = await club(campus);
  await admin.call(orgRoutes.replaceOwner, { params: { id }, body: { userId: editor.id } });
  expect((await orgSeenBy(owner, id)).myRole).toBeNull();
  await admin.call(orgRoutes.amend, {
    params: { id },
    body: { name: 'Go', kind: 'company', scope: 'none' },
  });
  expect((await editor.call(conversationRoutes.list)).conversations).toMatchObject([
    { title: 'Go', org: { id, kind: 'company' }, role: 'admin' },
  ]);

  const { schoolId } = campus;
  const imported = await campus.ctx.write(tx =>
    createOrg(tx, { schoolId, name: 'Law', kind: 'college' })
  );
  await campus.ctx.write(tx => adoptOwnerlessOrgs(tx, schoolId, admin.id));
  expect((await admin.call(orgRoutes.mine)).items).toMatchObject([
    { id: imported, myRole: 'owner' },
  ]);
  await admin.send(imported, 'Welcome', { kind: 'app' });
});

test('a retried create lands once, and a name is used once', async ({ campus }) => {
  const admin = await addAdmin(campus);
  const id = await addOrg(admin, 'Chess Club');
  await addOrg(admin, 'Chess Club', { id });
  await expect(addOrg(admin, 'chess  CLUB')).rejects.toThrow('already has an account');
  await expect(addOrg(admin, 'Other', { id: admin.id })).rejects.toThrow('404');

  const scope = await addUnit(campus, 'Chess club', []);
  const named = { schoolId: campus.schoolId, name: 'Chess club', kind: 'college', scope };
  expect(await campus.ctx.write(tx => createOrg(tx, named))).toBe(id);
  expect((await orgSeenBy(admin, id)).unitName).toBe('Chess club');
  expect((await admin.call(orgRoutes.list)).items).toHaveLength(1);
  expect((await admin.call(orgRoutes.units)).items).toEqual([
    { id: scope, name: 'Chess club', people: 0 },
  ]);
});

test('branding is checked, and the banner is open to the school', async ({ campus }) => {
  const { id, owner, reader } = await club(campus);
  const configure = body => owner.attempt(orgRoutes.configure, { params: { id }, body });
  for (const url of [
    'javascript:alert(1)',
    ' JavaScript://a.example/%0aalert(1)',
    'data:text/html,x',
    'a.example',
  ])
    expect(await configure({ menuLinks: [{ label: 'Go', url }] })).toMatchObject({
      status: 422,
      body: { message: 'The link must start with http:// or https://.' },
    });
  expect((await configure({ color: 'red;x:url(y)' })).status).toBe(422);

  const file = await sharp({ create: { width: 9, height: 3, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const upload = async member => (await member.call(uploadRoutes.upload, { file })).url;
  expect((await configure({ bannerUrl: await upload(reader) })).status).toBe(422);
  const bannerUrl = await upload(owner);
  const menuLinks = [{ label: 'Rules', url: 'https://chess.example/rules' }];
  await configure({ bannerUrl, color: '#aabbcc' });
  await configure({ menuLinks });
  expect(await orgSeenBy(reader, id)).toMatchObject({ bannerUrl, color: '#AABBCC', menuLinks });
  const download = () =>
    reader.attempt(uploadRoutes.download, { params: { id: bannerUrl.slice(-36) } });
  expect((await download()).status).toBe(200);
  await configure({ bannerUrl: null });
  expect((await download()).status).toBe(404);
});

test('the matrix pages by kind and name, however long the names are', async ({ campus }) => {
  const admin = await addAdmin(campus);
  const names = ORG_KINDS.flatMap((kind, k) =>
    Array.from({ length: 10 }, (_, n) => ({ kind, name: `${9 - k}${n}${'院'.repeat(98)}` }))
  );
  for (const { name, kind } of names.toReversed()) await addOrg(admin, name, { kind });
  const first = await admin.call(orgRoutes.list);
  const second = await admin.call(orgRoutes.list, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items]).toMatchObject(names);
  expect(second.nextCursor).toBeNull();
  expect((await admin.call(orgRoutes.list, { query: { q: '75' } })).items).toHaveLength(1);
  expect((await admin.call(orgRoutes.list, { query: { q: '%' } })).items).toEqual([]);
});

test('nothing crosses between schools', async ({ campus }) => {
  const { id, admin, owner } = await club(campus);
  const schoolId = await campus.addSchool('Other');
  const foreigner = await addAdmin(campus, { schoolId });
  const takeOver = { params: { id }, body: { userId: foreigner.id } };
  expect((await foreigner.call(orgRoutes.list)).items).toEqual([]);
  expect((await follow(foreigner, id)).status).toBe(404);
  expect((await foreigner.attempt(orgRoutes.replaceOwner, takeOver)).status).toBe(404);
  expect((await admin.attempt(orgRoutes.replaceOwner, takeOver)).status).toBe(404);
  expect((await giveRole(owner, id, foreigner, 'editor')).status).toBe(404);
  expect((await giveRole(owner, id, { id: randomUUID() }, 'editor')).status).toBe(404);
  const scope = await addUnit(campus, 'Theirs', [foreigner], schoolId);
  await expect(addOrg(admin, 'Reach', { scope })).rejects.toThrow('not on the school');
});
