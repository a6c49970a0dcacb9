import { squareRoutes } from '@campus/contract/square';
import sharp from 'sharp';
import {
  feedTitles,
  noticesOf,
  openLibrary,
  openSquare,
  writePost,
} from '../server/src/square/__tests__/support';
import { expectUsable, scaleText } from './support/access';
import { expect, expectAccessible, test } from './support/fixtures';
import { card, field, openSquareTab, press } from './support/square';

test('an editor composes with formatting, images and an event, from a kept draft', async ({
  campus,
  openAs,
}) => {
  const { admin, mei } = await openSquare(campus);
  const { editor } = await openLibrary(campus, admin, mei);
  const page = await openAs(editor);
  await page.goto('/compose');
  await page.getByRole('radio', { name: 'Library' }).click();
  await field(page, 'Text').fill('If a < b & <i>c</i>: ');
  for (const [format, words] of [
    ['Bold', 'come'],
    ['Italic', 'early'],
    ['List', 'Tea'],
  ] as const) {
    await press(page, format);
    await page.keyboard.type(words);
    await page.keyboard.press('End');
    await page.keyboard.press('Enter');
  }
  await page.keyboard.type('Map');
  await page.keyboard.press('Shift+Home');
  await press(page, 'Link');
  await page.keyboard.type('https://map.example/?a=1&b=2');

  const create = { width: 400, height: 300, channels: 3, background: 'orange' } as const;
  const file = {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp({ create }).jpeg().toBuffer(),
  };
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Add images/);
  await (await chooser).setFiles([file, file, file]);
  await press(page, 'Remove image 3');
  await page.getByRole('switch', { name: 'Also send as a notice' }).click();
  await page.getByRole('switch', { name: 'This is an event' }).click();
  await page.getByLabel('Starts').fill('2040-05-01T18:30');
  await field(page, 'Place').fill('Hall B');
  await press(page, 'Publish');
  await expect(page.getByText('The title cannot be empty.').last()).toBeInViewport();
  await field(page, 'Title').fill('Book night');
  await expectAccessible(page);

  await page.reload();
  await page.route(
    '**/api/uploads',
    route => route.fulfill({ status: 422, json: { message: 'Not an image.' } }),
    { times: 1 }
  );
  await expect(field(page, 'Title')).toHaveValue('Book night');
  await press(page, 'Publish');
  await expect(page.getByText('Not an image.')).toBeVisible();
  await press(page, 'Publish');

  const body = page.frameLocator('iframe');
  await expect(body.getByText('If a < b & <i>c</i>:')).toBeVisible();
  await expect(body.locator('strong, em, li')).toHaveText(['come', 'early', 'Tea']);
  await expect(body.getByRole('link', { name: 'Map' })).toHaveAttribute(
    'href',
    'https://map.example/?a=1&b=2'
  );
  await expect(body.getByRole('link')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Image \d of 2$/ })).toHaveCount(2);
  await expect(page.getByText('1 May 2040, 18:30 · Hall B')).toBeVisible();
  await expectAccessible(page);
  expect(await noticesOf(mei)).toEqual([expect.stringContaining('Book night')]);
  await page.goto('/compose');
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a member likes, answers, and deletes their own, at 320 wide and 200% text', async ({
  campus,
  openAs,
}) => {
  const { mei, omar } = await openSquare(campus);
  await writePost(omar, 'Where is Hall B?', { isQuestion: true, bodyHtml: '<p>I am lost.</p>' });
  const page = await openAs(omar, { viewport: { width: 320, height: 640 } });
  await openSquareTab(page);
  await press(page, 'Like, 0 likes');
  await expect(page.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();
  await press(page, /Where is Hall B/);
  await press(page, 'This is an answer');
  await field(page, 'Answer').fill('Behind the library');
  await press(page, 'Send');
  await field(page, 'Comment').fill('Found it');
  await press(page, 'Send');
  await expect(page.getByRole('article', { name: /by Omar/ })).toHaveText([
    /Behind the/,
    /Found it/,
  ]);
  await scaleText(page, 2);
  await expectUsable(page);
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: '2 comments' })).toBeVisible();
  await expectUsable(page);

  await page.goto('/my/comments');
  await press(card(page, 'Comment by Omar'), 'Comment options');
  await press(page, 'Delete');
  await press(page, 'Delete');
  await expect(page.getByRole('article')).toHaveText([/Behind the/]);
  await expectUsable(page);
  await page.goto('/my/posts');
  await press(page, /Where is Hall B/);
  await press(page, 'Post options');
  await press(page, 'Delete');
  await press(page, 'Delete');
  await expect(page.getByText('No posts yet')).toBeVisible();
  await expectUsable(page);
  expect(await feedTitles(mei)).toEqual([]);
});

test('the feed reads offline, and a queued post lands once', async ({ campus, openAs }) => {
  const { mei, omar } = await openSquare(campus);
  await writePost(omar, 'Lost keys');
  const page = await openAs(mei);
  await openSquareTab(page);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Lost keys'));

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(card(page, 'Lost keys')).toBeVisible();
  await press(page, 'New post');
  await field(page, 'Title').fill('Found keys');
  await press(page, 'Publish');
  await expect(page.getByText(/Saved on this device/)).toBeVisible();

  // The first try reaches the server, and its reply is lost.
  await page.route('**/api/posts', route => route.fetch().then(() => route.abort()), { times: 1 });
  await expect.poll(() => feedTitles(omar), { timeout: 20_000 }).toContain('Found keys');
  await page.unrouteAll({ behavior: 'wait' });
  const retried = page.waitForResponse('**/api/posts');
  await page.reload();
  await retried;
  await expect(card(page, 'Found keys')).toHaveCount(1);
  expect((await mei.call(squareRoutes.myPosts)).items).toHaveLength(1);
});
