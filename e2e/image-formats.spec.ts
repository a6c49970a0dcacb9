import { MAX_IMAGE_EDGE } from '@campus/contract/uploads';
import sharp from 'sharp';
import { addCourse, button, openConversation, type } from './support/conversation';
import { expect, test } from './support/fixtures';

test('a photo saved as PNG keeps its size, and its transparent part turns white', async ({
  campus,
  openAs,
}) => {
  const noise = { type: 'gaussian', mean: 90, sigma: 8 } as const;
  const buffer = await sharp({
    create: { width: 1500, height: 1200, channels: 3, background: 'black', noise },
  })
    .ensureAlpha()
    .extend({ left: 100, background: 'transparent' })
    .png()
    .toBuffer();
  const { mei, id } = await addCourse(campus);
  const page = await openAs(mei);
  await openConversation(page, id);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add image').click();
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Image to send' })).toBeVisible();

  const download = page.waitForResponse('**/api/uploads/*');
  await type(page, 'The poster');
  const stored = sharp(await (await download).body());
  expect((await stored.metadata()).width).toBe(MAX_IMAGE_EDGE);
  expect([...(await stored.raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
});
