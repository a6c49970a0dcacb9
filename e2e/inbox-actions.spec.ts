import { messageRoutes } from '@campus/contract/messages';
import { HOUR } from '@campus/contract/time';
import type { Locator, Page } from '@playwright/test';
import { bubble, button, chooseFromMenu, linger, onServer, sendMany } from './support/conversation';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  addInbox,
  chooseAction,
  chooseForRow,
  expectRow,
  expectRows,
  filterChip,
  inboxRow,
  inboxRows,
  messagesTab,
  shelfItem,
  shelfItems,
} from './support/inbox';

/** Puts a finger on the middle of the row, holds it, moves it sideways and lifts it. */
async function touch(page: Page, row: Locator, { holdMs = 0, distance = 0 }): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  const at = (moved: number) => [{ x: x + width / 2 + moved, y: y + height / 2 }];
  const input = await page.context().newCDPSession(page);
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  await page.waitForTimeout(holdMs);
  for (let step = 1; distance !== 0 && step <= 4; step++) {
    const touchPoints = at((distance * step) / 4);
    await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a finger swipes and long-presses a row, and a second device follows', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id, direct } = await addInbox(campus);
  await sendMany(omar, id, 'line', 3);
  await omar.send(direct, 'Lunch?');
  const [page, other] = [await openAs(mei, { hasTouch: true }), await openAs(mei)];
  const row = inboxRow(page, 'Algorithms');

  await touch(page, row, { distance: -150 });
  await button(page, 'Pin').tap();
  await expectRows(other, ['Algorithms', 'Omar Aziz']);

  await touch(page, row, { holdMs: 1500 });
  await chooseAction(page, 'Mute');
  await chooseAction(page, 'For 8 hours');
  await expectRow(other, 'Algorithms', '3 unread messages, pinned, muted');
  await expect(filterChip(other, 'Chat')).toHaveText('Chat1');
  expect((await onServer(mei, id))!.mutedUntil! - Date.now()).toBeGreaterThan(7.9 * HOUR);

  await touch(page, row, { distance: 150 });
  await button(page, 'Mark as read').tap();
  await expectRow(other, 'Algorithms', 'Course, pinned, muted');

  await chooseForRow(other, 'Algorithms', 'Unmute');
  await chooseForRow(other, 'Algorithms', 'Unpin');
  await expectRows(page, ['Omar Aziz', 'Algorithms']);
  await expectRow(page, 'Algorithms', 'Course, Omar Aziz: line 3');
  await row.tap();
  await expect(bubble(page, 'line 3')).toBeVisible();
});

test('a toast sits between the last row and the tab bar, and covers neither', async ({
  campus,
  openAs,
}) => {
  const { mei } = await addInbox(campus);
  const page = await openAs(mei);
  await chooseForRow(page, 'Algorithms', 'Mute', 'For 1 hour');
  const toast = page.getByRole('alert').filter({ hasText: 'Muted.' });
  const box = (await toast.boundingBox())!;
  const [row, tab] = [
    (await inboxRows(page).last().boundingBox())!,
    (await messagesTab(page).boundingBox())!,
  ];
  expect(box.y).toBeGreaterThan(row.y + row.height);
  expect(box.y + box.height).toBeLessThan(tab.y);
});

test('a slow drag opens neither the menu nor the conversation, and a click closes the row', async ({
  campus,
  openAs,
}) => {
  const { mei } = await addInbox(campus);
  const page = await openAs(mei);
  await inboxRow(page, 'Algorithms').hover();
  const { y } = (await inboxRow(page, 'Algorithms').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(40, y + 36, { steps: 4 });
  await page.waitForTimeout(1000);
  await page.mouse.up();
  await expect(button(page, 'Mute')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.mouse.click(100, y + 36);
  await expect(button(page, 'Mute')).toBeHidden();
  await expect(page).toHaveURL('/');
});

test('marking chats read leaves notices and tracked messages', async ({ campus, openAs }) => {
  const { teacher, mei, omar, id, library, direct } = await addInbox(campus);
  await sendMany(teacher, library, 'notice', 2, { kind: 'app' });
  await teacher.send(id, 'Bring your card', { tracked: true });
  await sendMany(omar, id, 'line', 3);
  await omar.send(direct, 'Lunch?');
  const page = await openAs(mei);
  await expect(filterChip(page, 'Chat')).toHaveText('Chat41');

  await button(page, 'More').click();
  await chooseAction(page, 'Mark all chats as read');
  await expect(filterChip(page, 'Chat')).toHaveAccessibleName('Chat, 1 tracked message to read');
  await expectRow(page, 'Library', '2 unread notices');

  await filterChip(page, 'App messages').click();
  await button(page, 'More').click();
  await chooseAction(page, 'Mark notices as read');
  await expect.poll(async () => (await onServer(mei, library))?.unread).toBe(0);
  await page.reload();
  await expect(shelfItems(page)).toHaveText([/Bring your card/]);
  await expect(page).toHaveTitle('(1) Campus');
});

test('the shelf shows three, follows the filter, and lets a seen pin go', async ({
  campus,
  openAs,
}) => {
  const { teacher, mei, id, library } = await addInbox(campus);
  const [first] = await sendMany(teacher, library, 'notice', 3, { kind: 'app', pin: {} });
  await teacher.send(id, 'Bring your card', { tracked: true });
  const [page, other] = [await openAs(mei), await openAs(mei)];
  await expect(shelfItems(page)).toHaveText([/Bring your card/, /notice 3/, /notice 2/]);
  await expect(button(page, /^Dismiss: /)).toHaveCount(0);
  await filterChip(other, 'Chat').click();
  await expect(shelfItems(other)).toHaveText([/Bring your card/]);
  await filterChip(other, 'App messages').click();

  await button(page, 'Show all (4)').click();
  await expect(shelfItems(page)).toHaveCount(4);
  await expectAccessible(page);
  await shelfItem(page, 'notice 2').click();
  await linger(page);
  await chooseFromMenu(page, 'notice 1', 'Pin for me');
  await button(page, 'Back').click();
  await button(page, 'Dismiss: notice 2').click();
  await expect(shelfItems(other)).toHaveText([/notice 3/, /notice 1/]);

  await teacher.call(messageRoutes.unpin, { params: { id: first!.id } });
  await expect(shelfItem(other, 'notice 1')).toContainText('Pinned by you');
  await button(other, 'Unpin: notice 1').click();
  await expect(shelfItem(page, 'notice 1')).toBeHidden();
  await button(other, 'Undo').click();
  await expect(shelfItem(page, 'notice 1')).toBeVisible();

  const editor = await openAs(teacher);
  await button(editor, 'Dismiss: notice 3').click();
  await chooseAction(editor, 'Unpin for everyone');
  await expect(shelfItems(other)).toHaveText([/notice 1/]);
});

test('search narrows the list by name', async ({ campus, openAs }) => {
  const { teacher, mei, library } = await addInbox(campus);
  await campus.addGroup('Café Français', teacher, [mei], 'custom');
  await teacher.send(library, 'Open late', { kind: 'app' });
  const page = await openAs(mei);
  await button(page, 'Search').click();
  await page.keyboard.type('FRANC cafe');
  await expectRows(page, ['Café Français']);

  await filterChip(page, 'Chat').click();
  await page.getByLabel('Search by name').fill('libr');
  await expect(page.getByText('Nothing named “libr”')).toBeVisible();
  await button(page, 'Search all').click();
  await expectRows(page, ['Library']);
  await page.getByLabel('Search by name').press('Escape');
  await expectRows(page, ['Library', 'Café Français', 'Algorithms']);
  await expect(button(page, 'Search')).toBeFocused();
});
