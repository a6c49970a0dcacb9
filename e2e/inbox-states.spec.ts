import type { Page } from '@playwright/test';
import { bubble, button, composer, linger, onServer, type } from './support/conversation';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  addInbox,
  chooseForRow,
  expectRow,
  expectRows,
  filterChip,
  inboxRow,
  shelfItem,
} from './support/inbox';

const EMPTY = 'No conversations yet — start a chat or join a group';

test('each filter says what to do when it is empty', async ({ campus, openAs }) => {
  const page = await openAs(await campus.addMember('Mei Lin'));
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expectAccessible(page);
  await filterChip(page, 'App messages').click();
  await expect(page.getByText('No notices yet')).toBeVisible();
  await filterChip(page, 'Chat').click();
  await expect(page.getByText(/^No chats yet/)).toBeVisible();
  await expect(button(page, 'Scan to join')).toBeVisible();
  await button(page, 'New chat').click();
  await expect(page).toHaveURL('/new-chat');
  await page.goto('/pinned');
  await expect(page.getByText('Nothing is pinned')).toBeVisible();
});

test('a slow or failed first load never looks like an empty list', async ({ campus, openAs }) => {
  const { mei } = await addInbox(campus);
  const page = await openAs(mei);
  let release = (): void => {};
  const held = new Promise<void>(resolve => (release = resolve));
  await page.route('**/api/sync*', route => held.then(() => route.abort()));
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes('/cache/')) localStorage.removeItem(key);
    }
  });
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(page.getByText(EMPTY)).toBeHidden();
  release();
  await expect(page.getByText("Your messages didn't load")).toBeVisible();
  await expectAccessible(page);

  const asked = page.waitForRequest('**/api/sync*');
  await button(page, 'Try again').click();
  await asked;
  await page.unrouteAll({ behavior: 'wait' });
  await expectRows(page, ['Algorithms']);
});

test('offline, the list reads, filters and changes, and the server learns of it later', async ({
  campus,
  openAs,
}) => {
  const { teacher, mei, omar, id, library, direct } = await addInbox(campus);
  await teacher.send(library, 'Open late', { kind: 'app', pin: {} });
  await omar.send(id, 'Hello all');
  await omar.send(direct, 'Lunch?');
  const page = await openAs(mei);
  await inboxRow(page, 'Omar Aziz').click();
  await composer(page).fill('Yes, at');
  await expect.poll(() => onServer(mei, direct)).toMatchObject({ unread: 0 });
  await button(page, 'Back').click();
  await expectRow(page, 'Omar Aziz', 'Draft: Yes, at');

  await page.context().setOffline(true);
  await expect(page.getByText(/^You're offline/)).toBeVisible();
  await inboxRow(page, 'Omar Aziz').click();
  await type(page, 'Yes, at noon');
  await button(page, 'Back').click();
  await expectRow(page, 'Omar Aziz', 'Sending: Yes, at noon');
  await shelfItem(page, 'Open late').click();
  await expect(bubble(page, 'Open late')).toBeInViewport();
  await linger(page);
  await button(page, 'Back').click();
  await filterChip(page, 'Chat').click();
  await chooseForRow(page, 'Algorithms', 'Mark as read');
  await chooseForRow(page, 'Algorithms', 'Pin');
  await chooseForRow(page, 'Algorithms', 'Mute', 'Until I turn it back on');
  await expectRows(page, ['Algorithms', 'Omar Aziz']);
  expect(await onServer(mei, id)).toMatchObject({ unread: 1, pinned: false, mutedUntil: null });

  await page.context().setOffline(false);
  await expect(page.getByText(/^You're offline/)).toBeHidden();
  await expectRow(page, 'Omar Aziz', '^Omar Aziz, Yes, at noon');
  await expect
    .poll(() => onServer(mei, id))
    .toMatchObject({ unread: 0, pinned: true, mutedUntil: expect.any(Number) });
  expect(await onServer(mei, library)).toMatchObject({ unread: 0 });
});

/** A headless browser shows no permission prompt, so this one answers as the member would. */
async function answerPrompt(page: Page, answer: NotificationPermission): Promise<void> {
  await page.addInitScript(given => {
    Object.defineProperty(Notification, 'permission', {
      get: () => sessionStorage.answer ?? 'default',
    });
    Notification.requestPermission = async () => (sessionStorage.answer = given);
  }, answer);
  await page.reload();
  await button(page, 'Turn on').click();
}

test('the banner asks for notifications, and says how to undo a denial', async ({
  campus,
  openAs,
}) => {
  const { mei, omar } = await addInbox(campus);
  const granting = await openAs(omar);
  await answerPrompt(granting, 'granted');
  await expect(granting.getByText(/^Get an alert/)).toBeHidden();

  const page = await openAs(mei);
  await answerPrompt(page, 'denied');
  const blocked = page.getByText(/^Notifications are blocked. Allow them in your browser/);
  await expect(blocked).toBeVisible();
  await button(page, 'Dismiss').click();
  await page.reload();
  await expectRows(page, ['Algorithms']);
  await expect(blocked).toBeHidden();
});
