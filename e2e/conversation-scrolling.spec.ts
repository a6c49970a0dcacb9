import { messageRoutes } from '@campus/contract/messages';
import {
  addCourse,
  bubble,
  button,
  composer,
  linger,
  markAllRead,
  messagesInView,
  onServer,
  openConversation,
  scrollBy,
  sendMany,
  type,
} from './support/conversation';
import { expect, test } from './support/fixtures';

test('opens at the first unread message, and reads only as far as the view goes', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  await sendMany(omar, id, 'old', 60);
  await markAllRead(mei, id);
  await sendMany(omar, id, 'new', 120);
  const page = await openAs(mei);
  await openConversation(page, id);

  await expect(page.getByText('120 new messages')).toBeInViewport();
  await expect(bubble(page, 'new 1')).toBeInViewport();
  await expect.poll(async () => (await onServer(mei, id))?.unread).toBeLessThan(120);
  await linger(page);
  expect((await onServer(mei, id))?.unread).toBeGreaterThan(100);

  await button(page, 'Jump to latest').click();
  await expect(bubble(page, 'new 120')).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await onServer(mei, id))?.unread).toBe(0);
  await expect(button(page, 'Jump to latest')).toBeHidden();
});

test('pages both ways without the view moving', async ({ campus, openAs }) => {
  const { mei, omar, id } = await addCourse(campus);
  await sendMany(omar, id, 'line', 400);
  await markAllRead(mei, id);
  const page = await openAs(mei);
  await openConversation(page, id, 150);
  await expect(page.getByTestId('highlighted-message')).toContainText('line 150');
  await linger(page);

  for (const [side, pixels] of [
    ['earlier', -9000],
    ['later', 19_000],
  ] as const) {
    let release = (): void => {};
    const held = new Promise<void>(resolve => (release = resolve));
    await page.route('**/messages?*', route => held.then(() => route.continue()));
    await scrollBy(page, pixels);
    const spinner = page.getByLabel(`Loading ${side} messages`);
    await expect(spinner).toBeInViewport();
    await linger(page);
    const before = await messagesInView(page);
    release();
    await expect(spinner).toBeHidden();
    await linger(page);
    expect(before.length).toBeGreaterThan(8);
    expect(await messagesInView(page)).toEqual(expect.arrayContaining(before));
    await page.unrouteAll({ behavior: 'wait' });
  }

  for (const [end, pixels] of [
    ['line 400', 5000],
    ['line 1', -5000],
  ] as const) {
    await expect(async () => {
      await scrollBy(page, pixels);
      await expect(bubble(page, end)).toBeInViewport({ timeout: 500 });
    }).toPass();
  }
});

test('scrolled up 40 rows, five arrive: the view stays and says "5 new"', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  await sendMany(omar, id, 'line', 90);
  await markAllRead(mei, id);
  const page = await openAs(mei);
  await openConversation(page, id);
  await expect(bubble(page, 'line 90')).toBeInViewport({ ratio: 1 });
  await linger(page);
  await scrollBy(page, -40 * 46);
  await expect(button(page, 'Jump to latest')).toBeVisible();
  await linger(page);
  const before = await messagesInView(page);

  await sendMany(omar, id, 'fresh', 5);
  await expect(button(page, '5 new')).toBeVisible();
  expect(await messagesInView(page)).toEqual(before);
  expect((await onServer(mei, id))?.unread).toBe(5);

  await button(page, '5 new').click();
  await expect(bubble(page, 'fresh 5')).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await onServer(mei, id))?.unread).toBe(0);
});

test('stays on the latest message through a flood, a smaller window and my own send', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  await sendMany(omar, id, 'line', 12);
  await markAllRead(mei, id);
  const page = await openAs(mei);
  await openConversation(page, id);
  await expect(bubble(page, 'line 1')).toBeInViewport();

  await sendMany(omar, id, 'flood', 700);
  await expect(bubble(page, 'flood 700')).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await onServer(mei, id))?.unread).toBe(0);

  await page.setViewportSize({ width: 390, height: 480 });
  await composer(page).fill('one\ntwo\nthree');
  await expect(bubble(page, 'flood 700')).toBeInViewport({ ratio: 1 });

  await scrollBy(page, -1500);
  await expect(button(page, 'Jump to latest')).toBeVisible();
  await type(page, 'back at the end');
  await expect(bubble(page, 'back at the end')).toBeInViewport({ ratio: 1 });
});

test('pin a message, send 1,000 more, tap the pin: it is on screen and the chat stays unread', async ({
  campus,
  openAs,
}) => {
  const { teacher, mei, omar, id } = await addCourse(campus);
  await sendMany(omar, id, 'before', 30);
  const pinned = await teacher.send(id, 'The midterm is in Hall B');
  await teacher.call(messageRoutes.pin, { params: { id: pinned.id }, body: {} });
  await sendMany(omar, id, 'after', 1000);
  const page = await openAs(mei);

  await page.getByText(pinned.body).click();
  await expect(bubble(page, pinned.body)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('highlighted-message')).toContainText(pinned.body);
  await linger(page);
  expect((await onServer(mei, id))?.readSeq).toBe(0);

  await button(page, 'Jump to latest').click();
  await expect(bubble(page, 'after 1000')).toBeInViewport();
  await button(page, `Pinned: ${pinned.body}`).click();
  await expect(bubble(page, pinned.body)).toBeInViewport({ ratio: 1 });
});

test('keeps its place while another screen is opened over it', async ({ campus, openAs }) => {
  const { teacher, id } = await addCourse(campus);
  await sendMany(teacher, id, 'line', 120);
  const page = await openAs(teacher);
  await openConversation(page, id);
  await expect(bubble(page, 'line 120')).toBeInViewport();
  await linger(page);
  await scrollBy(page, -1500);
  await linger(page);
  const middle = (await messagesInView(page))[5]?.name;

  await button(page, 'Conversation options').click();
  await button(page, 'Tracked and pinned').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('article', { name: middle })).toBeInViewport();
});
