// Notices stay visible, however much chat arrives.
import type { Page } from '@playwright/test';
import { flood } from '../server/src/testing/flood';
import { addCourse, bubble, button, composer, linger, type } from './support/conversation';
import { expect, test } from './support/fixtures';
import {
  addInbox,
  chooseAction,
  expectRow,
  expectRows,
  filterChip,
  inboxRow,
  messagesTab,
  shelfItem,
  shelfItems,
} from './support/inbox';

async function sendNotice(page: Page, from: string, text: string, pin = false): Promise<void> {
  await button(page, 'New').click();
  await chooseAction(page, 'New notice');
  await chooseAction(page, from);
  await composer(page).fill(text);
  if (pin) await button(page, 'Pin').click();
  await button(page, 'Send notice').click();
  await expect(bubble(page, text)).toHaveAccessibleName(/Sent$/);
  await button(page, 'Back').click();
}

test('two notices stay above 50 chats, live and after the server restarts', async ({
  campus,
  openAs,
}) => {
  const { mei, omar } = await addCourse(campus);
  const lena = await campus.addMember('Lena Park', { role: 'staff' });
  await campus.addChannel('Library', lena, [mei, omar]);
  await campus.addChannel('Academic Affairs', lena, [mei, omar]);
  const [student, editor, classmate] = [await openAs(mei), await openAs(lena), await openAs(omar)];
  await expectRows(student, ['Algorithms']);

  await sendNotice(editor, 'Library', 'Open until midnight');
  await sendNotice(editor, 'Academic Affairs', 'Registration closes on Friday', true);
  await inboxRow(classmate, 'Algorithms').click();
  for (let n = 1; n <= 50; n++) await type(classmate, `chat ${n}`);

  async function expectNoticesOnTop(chats: number): Promise<void> {
    await expectRow(student, 'Algorithms', `${chats} unread messages, Omar Aziz: chat ${chats},`);
    await expectRows(student, ['Academic Affairs', 'Library', 'Algorithms']);
    await expectRow(student, 'Library', '1 unread notice, Open until midnight');
    await expect(shelfItems(student)).toHaveText([/Registration closes on Friday/]);
    await expect(filterChip(student, 'Chat')).toHaveText(`Chat${chats}`);
    await expect(filterChip(student, 'App messages')).toHaveText('App messages2');
    await expect(messagesTab(student).getByRole('img')).toHaveAccessibleName(
      `2 unread notices, ${chats} unread messages`
    );
    await filterChip(student, 'App messages').click();
    await expectRows(student, ['Academic Affairs', 'Library']);
    await filterChip(student, 'All').click();
  }
  await expectNoticesOnTop(50);

  await campus.restart(() => expect(student.getByText('Reconnecting…')).toBeVisible());
  await type(classmate, 'chat 51');
  await expectNoticesOnTop(51);
  await student.reload();
  await expectNoticesOnTop(51);
});

test('among 50 chat messages, App messages shows only the notice', async ({ campus, openAs }) => {
  const { teacher, mei, omar, id, library, direct } = await addInbox(campus);
  await flood(campus, omar, id, 30);
  await flood(campus, omar, direct, 20);
  const page = await openAs(mei);
  await teacher.send(library, 'Open until midnight', { kind: 'app' });
  await expectRows(page, ['Library', 'Omar Aziz', 'Algorithms']);

  await filterChip(page, 'App messages').click();
  await expectRows(page, ['Library']);
  await expect(inboxRow(page, 'Library')).toContainText('Open until midnight');
  await filterChip(page, 'Chat').click();
  await expectRows(page, ['Omar Aziz', 'Algorithms']);
  await page.reload();
  await expect(filterChip(page, 'All')).toHaveAttribute('aria-pressed', 'true');
});

test('under 10,000 unread chats, a notice and a tracked message are one tap away', async ({
  campus,
  openAs,
}) => {
  const { teacher, mei, omar, id, library } = await addInbox(campus);
  await teacher.send(library, 'Return your books by Friday', { kind: 'app' });
  await teacher.send(id, 'The midterm has moved to Hall B', { tracked: true });
  await flood(campus, omar, id, 50);
  for (let n = 2; n <= 200; n++) {
    await flood(campus, omar, await campus.addGroup(`Group ${n}`, omar, [mei], 'custom'), 50);
  }
  const page = await openAs(mei);
  const chat = filterChip(page, 'Chat');
  await expect(chat).toHaveAccessibleName(/^Chat, 10,?000 unread messages, 1 tracked message/);
  await expect(chat).toHaveText('Chat99+1');
  await expect(shelfItem(page, 'The midterm has moved')).toBeInViewport({ ratio: 1 });
  await expect(inboxRow(page, 'Library')).toBeInViewport({ ratio: 1 });

  await inboxRow(page, 'Library').click();
  await expect(bubble(page, 'Return your books by Friday')).toBeInViewport({ ratio: 1 });
  await linger(page);
  await button(page, 'Back').click();
  await shelfItem(page, 'The midterm has moved').click();
  await expect(bubble(page, 'The midterm has moved to Hall B')).toBeInViewport({ ratio: 1 });
  await linger(page);
  await button(page, 'Back').click();
  await expect(shelfItems(page)).toHaveCount(0);
  await expect(chat).toHaveAccessibleName(/^Chat, 10,?000 unread messages$/);

  await inboxRow(page, 'Group 200').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(inboxRow(page, 'Library')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});
