import type { Locator, Page } from '@playwright/test';
import { flood } from '../server/src/testing/flood';
import { expectUsable, scaleText } from './support/access';
import { bubble, button } from './support/conversation';
import { expect, test } from './support/fixtures';
import {
  addInbox,
  chooseAction,
  chooseForRow,
  expectRow,
  expectRows,
  filterChip,
  inboxRow,
  shelfItems,
} from './support/inbox';

for (const [name, viewport, factor] of [
  ['320 wide', { width: 320, height: 568 }, 1],
  ['200% text', { width: 390, height: 844 }, 2],
] as const) {
  test(`the list, its menus and the shelf work at ${name}`, async ({ campus, openAs }) => {
    const { teacher, mei, omar, id, library } = await addInbox(campus);
    const title = 'College of Computer Science and Engineering';
    const college = await campus.addChannel(title, teacher, [mei]);
    await teacher.send(college, 'Registration closes on Friday at noon', { kind: 'app', pin: {} });
    await teacher.send(library, 'Open until midnight', { kind: 'app' });
    await teacher.send(id, 'Bring your student card', { tracked: true });
    await flood(campus, omar, id, 120);
    const page = await openAs(mei, { viewport });
    await expect(shelfItems(page)).toHaveCount(2);
    await scaleText(page, factor);
    for (const label of ['All', 'Chat', 'App messages'] as const) {
      await expect(filterChip(page, label)).toBeInViewport({ ratio: 1 });
    }
    await expectUsable(page);

    await chooseForRow(page, 'Algorithms', 'Mute');
    await expect(button(page, 'Until I turn it back on')).toBeInViewport({ ratio: 1 });
    await expectUsable(page);
    await chooseAction(page, 'For 1 hour');
    await expectRow(page, 'Algorithms', 'muted');
    await button(page, 'More').click();
    await chooseAction(page, 'Pinned notices');
    await expect(page.getByRole('heading', { name: 'Pinned notices', level: 1 })).toBeVisible();
    await expectUsable(page);
  });
}

async function tabTo(page: Page, control: Locator): Promise<void> {
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await control.and(page.locator(':focus')).count()).toBe(1);
  }).toPass({ intervals: [0], timeout: 30_000 });
}

test('the keyboard alone filters, uses the menu of a row, and opens it', async ({
  campus,
  openAs,
}) => {
  const { teacher, mei, omar, id, library, direct } = await addInbox(campus);
  await teacher.send(library, 'Open late', { kind: 'app' });
  await omar.send(id, 'Hello all');
  await omar.send(direct, 'Lunch?');
  const page = await openAs(mei);
  await tabTo(page, filterChip(page, 'Chat'));
  await page.keyboard.press('Space');
  await expectRows(page, ['Omar Aziz', 'Algorithms']);

  await tabTo(page, button(page, 'Options for Algorithms'));
  await page.keyboard.press('Enter');
  await tabTo(page, button(page, 'Pin'));
  await page.keyboard.press('Enter');
  await expectRows(page, ['Algorithms', 'Omar Aziz']);
  await expect(button(page, 'Options for Algorithms')).toBeFocused();

  await page.keyboard.press('Enter');
  await tabTo(page, button(page, 'Mute'));
  await page.keyboard.press('Enter');
  await tabTo(page, button(page, 'For 1 hour'));
  await page.keyboard.press('Enter');
  await expectRow(page, 'Algorithms', 'muted');
  await expect(button(page, 'Options for Algorithms')).toBeFocused();

  await page.keyboard.press('Shift+Tab');
  await expect(inboxRow(page, 'Algorithms')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(bubble(page, 'Hello all')).toBeVisible();
});
