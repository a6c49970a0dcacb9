import { orgRoutes } from '@campus/contract/orgs';
import sharp from 'sharp';
import {
  addAdmin,
  addOrg,
  addUnit,
  giveRole,
  orgSeenBy,
} from '../server/src/orgs/__tests__/support';
import { button } from './support/conversation';
import { expect, expectAccessible, test } from './support/fixtures';

const tab = (page, name) => page.getByRole('tab', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });

async function chessClub(campus) {
  const admin = await addAdmin(campus);
  const [owner, editor] = [await campus.addMember('Olu Ade'), await campus.addMember('Edi Roth')];
  const id = await addOrg(admin, 'Chess Club');
  await admin.call(orgRoutes.replaceOwner, { params: { id }, body: { userId: owner.id } });
  return { id, admin, owner, editor };
}

test('a forced follow is locked, and a recommended club can be followed and left', async ({
  campus,
  openAs,
}) => {
  const { admin } = await chessClub(campus);
  const mei = await campus.addMember('Mei Lin');
  const scope = await addUnit(campus, 'Computing', [mei]);
  await addOrg(admin, 'College of Computing', { kind: 'college', scope });
  const page = await openAs(mei);
  await tab(page, 'Square').click();
  await page.getByText('Accounts', { exact: true }).click();
  await expect(page.getByRole('heading', { name: /^(Recommended|Colleges|Clubs)$/ })).toHaveText([
    'Recommended',
    'Colleges',
    'Clubs',
  ]);
  await expectAccessible(page);

  await button(page, /College of Computing/).click();
  await expect(button(page, 'Following')).toBeDisabled();
  await expect(page.getByText('Everyone in Computing follows this account.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /Chess Club/)
    .first()
    .click();
  await button(page, 'Follow').click();
  await expect(page.getByText('Club · 2 followers')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Recommended' })).toBeHidden();
  await button(page, /Chess Club.*Following/).click();
  await button(page, 'Unfollow').click();
  await expect(page.getByText('Club · 1 follower', { exact: true })).toBeVisible();
});

test('an editor who tries to remove the only owner is refused with a message', async ({
  campus,
  openAs,
}) => {
  const { id, owner, editor } = await chessClub(campus);
  await giveRole(owner, id, editor, 'editor');
  const page = await openAs(editor);
  await page.goto(`/org/${id}`);
  await button(page, 'Manage').click();
  await expect(tab(page, 'Branding')).toBeHidden();
  await tab(page, 'Roles').click();
  await button(page, /Olu Ade/).click();
  await button(page, 'Remove role').click();
  await button(page, 'Remove').click();
  await expect(page.getByText(/The last owner cannot be removed/)).toBeVisible();
  expect((await orgSeenBy(owner, id)).myRole).toBe('owner');

  await tab(page, 'Posts').click();
  await button(page, /Send a notice/).click();
  await expect(field(page, 'Notice')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /New post/).click();
  await expect(page).toHaveURL(`/compose?orgId=${id}`);
});

test('an owner adds an editor, brands the account and stops forced following', async ({
  campus,
  openAs,
}) => {
  const { id, admin, owner, editor } = await chessClub(campus);
  const mei = await campus.addMember('Mei Lin');
  await admin.call(orgRoutes.amend, {
    params: { id },
    body: { name: 'Chess Club', kind: 'club', scope: 'school' },
  });
  const page = await openAs(owner);
  await page.goto(`/org/${id}/manage`);
  await expect(button(page, /New post/)).toBeVisible();
  await expectAccessible(page);

  await tab(page, 'Roles').click();
  await button(page, 'Add a person').click();
  await button(page, /^Editor/).click();
  await button(page, /Edi Roth/).click();
  await expect(button(page, /Edi Roth.*Editor/)).toBeVisible();
  expect((await orgSeenBy(editor, id)).myRole).toBe('editor');
  await expectAccessible(page);

  await tab(page, 'Branding').click();
  await field(page, 'Introduction').fill('Thursdays in Hall B');
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Choose a banner/).click();
  const create = { width: 900, height: 300, channels: 3, background: 'navy' };
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'banner.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('radio', { name: 'Blue' }).click();
  await button(page, 'Add a link').click();
  await field(page, 'Label of link 1').fill('Rules');
  await field(page, 'Address of link 1').fill('javascript:alert(1)');
  await button(page, 'Save').click();
  await expect(page.getByText('The link must start with http:// or https://.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Address of link 1').fill(`${campus.url}/api/health`);
  await button(page, 'Save').click();
  await expect(page.getByText('Branding saved')).toBeVisible();

  await tab(page, 'Followers').click();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Forced following' }).click();
  await button(page, 'Stop').click();
  await expect.poll(() => orgSeenBy(mei, id)).toMatchObject({ following: false, color: '#1D4ED8' });

  const reader = await openAs(mei);
  await reader.goto(`/org/${id}`);
  await expect(reader.getByText('Thursdays in Hall B')).toBeVisible();
  await expect(
    reader.getByRole('img', { name: 'Banner', exact: true }).locator('img')
  ).toBeVisible();
  const opened = reader.context().waitForEvent('page');
  await reader.getByRole('link', { name: 'Rules' }).click();
  await expect(await opened).toHaveURL(/api\/health/);
});

test('an admin creates an account for a unit and names its owner', async ({ campus, openAs }) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei Lin')];
  const dean = await campus.addMember('Dean Okafor', { role: 'staff' });
  await addUnit(campus, 'Law', [mei]);
  const page = await openAs(admin);
  await page.goto('/admin/organisations');
  await expect(page.getByText('No accounts yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New account').click();
  await field(page, 'Name').fill('College of Law');
  await page.getByRole('radio', { name: 'College' }).click();
  await button(page, /Who is made to follow/).click();
  await button(page, /Law.*1 person/).click();
  await button(page, 'Create account').click();
  await button(page, 'Replace the owner').click();
  await button(page, /Dean Okafor/).click();
  await button(page, 'Make owner').click();
  await expect(page.getByText('Ada Admin')).toBeHidden();
  await expectAccessible(page);

  await expect
    .poll(async () => (await dean.call(orgRoutes.mine)).items)
    .toMatchObject([{ myRole: 'owner' }]);
  const [org] = (await mei.call(orgRoutes.list)).items;
  expect(await orgSeenBy(mei, org.id)).toMatchObject({ kind: 'college', forced: true });
});

test('script in a name stays text, and a stored script link does not run', async ({
  campus,
  openAs,
}) => {
  const admin = await addAdmin(campus);
  const name = '<img src=x onerror="window.ran=1"><script>window.ran=1</script>';
  const id = await addOrg(admin, name);
  const menuLinks = JSON.stringify([{ label: 'Trap', url: 'javascript:window.ran=1' }]);
  await campus.ctx.write(({ db }) =>
    db.updateTable('orgs').set({ menuLinks, intro: name }).execute()
  );
  const page = await openAs(admin);
  await page.goto(`/org/${id}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await page.getByRole('link', { name: 'Trap' }).click();
  await expect(page.getByText('That link could not be opened.')).toBeVisible();
  expect(await page.evaluate('window.ran')).toBeUndefined();
  expect(page.context().pages()).toHaveLength(1);
});
