import { accountRoutes as routes } from '@campus/contract/accounts';
import { uploadRoutes } from '@campus/contract/uploads';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../../testing/test';

test('a notification setting changes alone, and the other devices hear of it', async ({
  campus,
}) => {
  const ada = await campus.addMember('Ada');
  const socket = await ada.connect();
  await ada.call(routes.updateMe, { body: { chatAlerts: false } });

  await socket.waitFor('account:changed');
  const { user } = await ada.call(routes.updateMe, { body: {} });
  expect(user.profile?.notifications).toEqual({
    chatAlerts: false,
    noticeAlerts: true,
    reminderEmails: true,
  });
});

test("an avatar is one's own upload, which the school sees until it is removed", async ({
  campus,
}) => {
  const [ada, ben] = [await campus.addMember('Ada'), await campus.addMember('Ben')];
  const create = { width: 8, height: 8, channels: 3, background: 'teal' } as const;
  const { url } = await ada.call(uploadRoutes.upload, {
    file: await sharp({ create }).png().toBuffer(),
  });
  const statusForBen = async () =>
    (await fetch(campus.url + url, { headers: { authorization: `Bearer ${ben.token}` } })).status;

  expect((await ben.attempt(routes.updateMe, { body: { avatarUrl: url } })).status).toBe(422);
  const { user } = await ada.call(routes.updateMe, { body: { avatarUrl: url } });
  expect([user.profile?.avatarUrl, await statusForBen()]).toEqual([url, 200]);

  await ada.call(routes.updateMe, { body: { avatarUrl: null } });
  expect(await statusForBen()).toBe(404);
});
