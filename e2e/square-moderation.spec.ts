import { squareRoutes } from '@campus/contract/square';
import { item, openSite, rss } from '../server/src/resources/__tests__/support';
import { on, openSquare, writeComment, writePost } from '../server/src/square/__tests__/support';
import { expect, expectAccessible, test } from './support/fixtures';
import { card, field, openSquareTab, press } from './support/square';

test('with review on, a post is pending and unseen until an admin approves it', async ({
  campus,
  openAs,
}) => {
  const { admin, mei, omar } = await openSquare(campus);
  const [reviewer, author, reader] = [await openAs(admin), await openAs(mei), await openAs(omar)];
  await reviewer.goto('/admin/moderation');
  await reviewer.getByRole('switch', { name: 'Review new posts' }).click();
  await expect(reviewer.getByRole('switch', { name: 'Review new posts' })).toBeChecked();

  await openSquareTab(author);
  await press(author, 'New post');
  await field(author, 'Title').fill('Chess on Friday');
  await press(author, 'Send for review');
  await expect(author.getByText('Pending review')).toBeVisible();
  await openSquareTab(reader);
  await expect(reader.getByText('No posts yet')).toBeVisible();

  await reviewer.reload();
  await expect(card(reviewer, 'Chess on Friday')).toBeVisible();
  await expectAccessible(reviewer);
  await press(reviewer, 'Approve');
  await expect(reviewer.getByText('No pending posts')).toBeVisible();
  await reader.reload();
  await expect(card(reader, 'Chess on Friday')).toBeVisible();
  await expectAccessible(reader);
  await author.goto('/');
  await expect(author.getByText(/Your post was approved/)).toBeVisible();
});

test('the third report hides a post from the feed, and an admin takes it down', async ({
  campus,
  openAs,
}) => {
  const { admin, mei, omar } = await openSquare(campus);
  const post = await writePost(mei, 'Essays for sale');
  for (const name of ['Jun', 'Ana']) {
    await (await campus.addMember(name)).call(squareRoutes.report, on(post, { reason: 'Spam' }));
  }
  const page = await openAs(omar);
  await openSquareTab(page);
  await press(page, /Essays for sale/);
  await press(page, 'Post options');
  await press(page, 'Report');
  await field(page, 'Reason').fill('Cheating');
  await expectAccessible(page);
  await press(page, 'Report');
  await expect(page.getByText('No posts yet')).toBeVisible();

  const reviewer = await openAs(admin);
  await reviewer.goto('/admin/moderation');
  await reviewer.getByRole('tab', { name: 'Reported (1)' }).click();
  await expect(reviewer.getByText('3 reports: Spam · Spam · Cheating')).toBeVisible();
  await press(reviewer, 'Take down');
  await field(reviewer, 'Reason').fill('Against the rules');
  await press(reviewer.getByRole('dialog'), 'Take down');
  await expect(reviewer.getByText('No reported posts')).toBeVisible();
  expect((await mei.call(squareRoutes.myPosts)).items).toMatchObject([{ status: 'removed' }]);
});

const SCRIPT = 'top.ran=1';
const IMAGE = `<img src=x onerror="${SCRIPT}">`;

test('nothing in a post, a comment or a name runs', async ({ campus, openAs }) => {
  const { mei } = await openSquare(campus);
  const author = await campus.addMember(IMAGE);
  const bodyHtml = `<script>${SCRIPT}</script>${IMAGE}<p onclick="${SCRIPT}"><a href="javascript:${SCRIPT}">Tap</a></p>`;
  const post = await writePost(author, IMAGE, { bodyHtml });
  await writeComment(author, post, IMAGE);
  const page = await openAs(mei);
  await openSquareTab(page);
  await press(card(page, IMAGE), '1 comment');

  await expect(page.getByRole('heading', { name: IMAGE })).toBeVisible();
  await expect(card(page, `Comment by ${IMAGE}`)).toContainText(IMAGE);
  await page.frameLocator('iframe').getByText('Tap').click();
  await expect(page.locator('iframe')).not.toHaveAttribute('sandbox', /allow-scripts/);
  expect(await page.evaluate('window.ran')).toBeUndefined();
});

test("an admin adds a link and a feed, sees the feed's error, and nothing in it runs", async ({
  campus,
  openAs,
}) => {
  const { admin } = await openSquare(campus);
  const site = await openSite();
  site.pages['/rss'] = rss([
    item(`<![CDATA[<b>Grants</b>${IMAGE}]]>`, 'grants'),
    item('Trap', `javascript:${SCRIPT}`),
  ]);
  const page = await openAs(admin);
  await page.goto('/admin/resources');
  await press(page, 'Add a link');
  await field(page, 'Source').fill('Ministry');
  await field(page, 'Title').fill('Term dates');
  await field(page, 'Address').fill('https://edu.example/terms');
  await press(page, 'Add');
  await expect(page.getByRole('link', { name: /Term dates/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Feeds' }).click();
  await press(page, 'Add a feed');
  await field(page, 'Source').fill('Province');
  await field(page, 'Address').fill(`${site.url}/rss`);
  await press(page, 'Add');
  await expect(page.getByText(/private address/)).toBeVisible();
  campus.ctx.settings.FEEDS_ALLOW_PRIVATE = true;
  await press(page, 'Add');
  await expect(page.getByText('Found 1 new link.')).toBeVisible();
  site.close();
  await press(page, 'Check now');
  await expect(card(page, 'Province')).toContainText('could not be reached');
  await expectAccessible(page);

  await page.goto('/square');
  await press(page, 'External resources');
  await expect(page.getByRole('link', { name: /^Grants Province/ })).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(2);
  await expectAccessible(page);
  expect(await page.evaluate('window.ran')).toBeUndefined();
});
