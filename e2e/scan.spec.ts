import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { findChromium } from '../scripts/programs.mjs';
import { addPeople, create, rolesIn } from '../server/src/groups/__tests__/support';
import { expect, expectAccessible, test } from './support/fixtures';

// Chromium reads this file when the camera opens, and plays it as what the camera sees.
const CAMERA_FILE = path.join(tmpdir(), `campus-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
    ],
  },
});
test.afterEach(() => rm(CAMERA_FILE, { force: true }));

test("the camera reads the code on the owner's screen", async ({ campus, openAs }) => {
  const [ann, bo] = await addPeople(campus, 'Ann', 'Bo');
  const { id } = await create(ann);
  const owner = await openAs(ann);
  await owner.goto(`/group/${id}?view=code`);
  await expect(owner.getByRole('img', { name: /QR code/ })).toBeVisible();
  await sharp(await owner.screenshot())
    .resize(640, 640, { position: 'top' })
    .jpeg()
    .toFile(CAMERA_FILE);

  const page = await openAs(bo, { permissions: ['camera'] });
  await page.getByRole('button', { name: 'Scan to join' }).click();
  await page.getByRole('button', { name: 'Join group' }).click();

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  expect(await rolesIn(ann, id)).toEqual(['Ann:owner', 'Bo:member']);
});

test('without the camera, a pasted link finds the group', async ({ campus, openAs }) => {
  const [ann, bo] = await addPeople(campus, 'Ann', 'Bo');
  const { joinUrl } = await create(ann);
  const page = await openAs(bo, { permissions: [] });
  await page.getByRole('button', { name: 'Scan to join' }).click();
  await expect(page.getByText('No access to the camera')).toBeVisible();
  await expectAccessible(page);

  const link = page.getByLabel('Or paste a join link');
  await link.fill('https://menu.example/lunch');
  await link.press('Enter');
  await expect(page.getByText(/Paste the whole link/)).toBeVisible();
  await link.fill(`Join "Algorithms": ${joinUrl}.`);
  await link.press('Enter');
  await expect(page.getByRole('button', { name: 'Join group' })).toBeVisible();
});
