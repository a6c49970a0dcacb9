import { accountRoutes } from '@campus/contract/accounts';
import sharp from 'sharp';
import { addCourse, button, storedMessages } from './support/conversation';
import { expect, expectAccessible, test } from './support/fixtures';

const ME_TAB = { name: 'Me', exact: true };
const profileOf = async member => (await member.call(accountRoutes.me)).user.profile;

test('Me shows the profile, takes a photo, and signs out leaving nothing', async ({
  campus,
  openAs,
}) => {
  const mei = await campus.addMember('Mei Lin', { grade: 3, major: 'CS' });
  const page = await openAs(mei, { viewport: { width: 320, height: 568 } });
  await page.getByRole('tab', ME_TAB).click();
  await expect(page.getByText('Grade 3')).toBeVisible();
  await expect(button(page, 'School administration')).toBeHidden();
  await expectAccessible(page);

  const create = { width: 2400, height: 1800, channels: 3, background: 'orange' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await button(page, 'Change profile photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Change profile photo').locator('img')).toBeVisible();
  expect((await profileOf(mei)).avatarUrl).toMatch(/^\/api\/uploads\//);

  const token = await page.evaluate(() => localStorage.getItem('campus.token'));
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expect
    .poll(async () => (await campus.client(token).attempt(accountRoutes.me)).status)
    .toBe(401);
});

test('a setting changed offline, by keyboard, is sent on reconnecting', async ({
  campus,
  openAs,
}) => {
  const mei = await campus.addMember('Mei Lin');
  const page = await openAs(mei);
  await page.goto('/my/notifications');
  const chat = page.getByRole('switch', { name: 'Chat' });
  await expect(chat).toBeChecked();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await chat.press('Space');
  await expect(page.getByText('1 change waiting to be sent.')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await profileOf(mei)).notifications.chatAlerts).toBe(false);
  await expect(chat).not.toBeChecked();
});

test('My messages deletes a message for everyone', async ({ campus, openAs }) => {
  const { mei, omar, id } = await addCourse(campus);
  await mei.send(id, 'Sent by mistake');
  const page = await openAs(mei);
  await page.goto('/my/messages');
  await button(page, 'Delete message').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Sent by mistake')).toBeHidden();
  expect(await storedMessages(omar, id)).toMatchObject([
    { body: '', deletedAt: expect.any(Number) },
  ]);
});

test('only a school admin reaches the administration menu', async ({ campus, openAs }) => {
  const student = await openAs(await campus.addMember('Mei Lin'));
  await student.goto('/admin');
  await expect(student.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();

  const admin = await openAs(await campus.addMember('Ada Okafor', { isAdmin: true }));
  await admin.getByRole('tab', ME_TAB).click();
  await button(admin, 'School administration').click();
  await expect(button(admin, /^Import roster/)).toBeVisible();
  await expectAccessible(admin);
});
