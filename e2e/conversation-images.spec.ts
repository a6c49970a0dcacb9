import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE } from '@campus/contract/uploads';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  addCourse,
  bubble,
  button,
  composer,
  openConversation,
  storedMessages,
  type,
} from './support/conversation';
import { expect, test } from './support/fixtures';

const photo = (width: number, height: number): Promise<Buffer> =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: '#888',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .jpeg({ quality: 90 })
    .toBuffer();

async function pick(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add image').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

const attachment = (page: Page) => page.getByRole('img', { name: 'Image to send' });

test('a large photo is compressed, queued offline, delivered, and opens full screen', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  const [page, other] = [await openAs(mei), await openAs(omar)];
  await openConversation(page, id);
  await openConversation(other, id);
  const original = await photo(3000, 2000);
  expect(original.length).toBeGreaterThan(MAX_IMAGE_BYTES);

  await page.context().setOffline(true);
  await pick(page, original);
  await expect(attachment(page)).toBeVisible();
  await type(page, 'The whiteboard');
  await expect(attachment(page)).toBeHidden();
  await expect(bubble(page, 'The whiteboard')).toContainText('Sending');
  await expect(bubble(page, 'The whiteboard').locator('img')).toHaveJSProperty(
    'naturalWidth',
    MAX_IMAGE_EDGE
  );

  const upload = page.waitForRequest('**/api/uploads');
  await page.context().setOffline(false);
  const { 'content-length': size } = await (await upload).allHeaders();
  expect(Number(size)).toBeLessThan(MAX_IMAGE_BYTES + 1000);

  await button(other, 'View photo').click();
  await expect(other.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    MAX_IMAGE_EDGE
  );
  await other.keyboard.press('Escape');
  await expect(other.getByRole('dialog')).toBeHidden();
});

test('a refused upload keeps the text and the image, to retry or discard', async ({
  campus,
  openAs,
}) => {
  const { mei, id } = await addCourse(campus);
  const page = await openAs(mei);
  await openConversation(page, id);
  await page.route('**/api/uploads', route =>
    route.fulfill({ status: 422, json: { message: 'That image could not be read.' } })
  );
  for (const text of ['Unwanted', 'My notes']) {
    await pick(page, await photo(400, 300));
    await expect(attachment(page)).toBeVisible();
    await type(page, text);
    await expect(bubble(page, text)).toContainText('Not sent');
    await expect(page.getByText('That image could not be read.')).toBeVisible();
    if (text !== 'Unwanted') continue;
    await button(page, 'Discard').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByRole('article')).toHaveCount(0);
  }

  await page.unrouteAll();
  await page.reload();
  await button(page, 'Retry').click();
  await expect(page.getByRole('article', { name: /Sent$/ })).toBeVisible();
  expect(await storedMessages(mei, id)).toMatchObject([
    { body: 'My notes', imageUrl: expect.any(String) },
  ]);
});

test('a file that is no image is refused, and a picked one stays in the draft', async ({
  campus,
  openAs,
}) => {
  const { mei, id } = await addCourse(campus);
  const page = await openAs(mei);
  await openConversation(page, id);
  await composer(page).fill('Look at this');
  await pick(page, Buffer.from('not an image'));
  await expect(page.getByText('photo.jpg could not be read as an image.')).toBeVisible();
  await expect(composer(page)).toHaveValue('Look at this');

  await composer(page).fill('');
  await pick(page, await photo(400, 300));
  await expect(attachment(page)).toBeVisible();
  await page.reload();
  await expect(attachment(page)).toBeVisible();
  await button(page, 'Send').click();
  await expect(page.getByRole('article', { name: /^You: Photo.*Sent$/ })).toBeVisible();
});
