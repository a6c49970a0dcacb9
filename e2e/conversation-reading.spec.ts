import { randomUUID } from 'node:crypto';
import { messageRoutes } from '@campus/contract/messages';
import { HOUR, MINUTE } from '@campus/contract/time';
import { removeMembers } from '../server/src/messages/membership';
import {
  addCourse,
  bubble,
  button,
  chooseFromMenu,
  composer,
  linger,
  markAllRead,
  onServer,
  openConversation,
  sendMany,
  setInBackground,
  storedMessages,
  type,
} from './support/conversation';
import { expect, expectAccessible, test } from './support/fixtures';

test('a tracked message that 12 of 30 open shows 12/30, and Read detail lists 18 unread', async ({
  campus,
  openAs,
}) => {
  const teacher = await campus.addMember('Grace Hall', { role: 'staff' });
  const students = [];
  for (let n = 10; n < 40; n++) students.push(await campus.addMember(`Student ${n}`));
  const id = await campus.addGroup('Algorithms', teacher, students);
  const page = await openAs(teacher);
  await openConversation(page, id);
  await button(page, 'Track reading').click();
  await type(page, 'Midterm moved to Friday');
  await expect(button(page, /^0\/30 read/)).toBeVisible();
  await expect(button(page, 'Track reading')).toHaveAttribute('aria-pressed', 'false');

  const reader = await openAs(students[0]!);
  await openConversation(reader, id);
  await expect(button(page, /^1\/30 read/)).toBeVisible();
  await expect(button(reader, /read, open Read detail/)).toBeHidden();
  await expect(button(reader, 'Track reading')).toBeHidden();
  const seen = { params: { id: (await storedMessages(teacher, id))[0]!.id } };
  for (const student of students.slice(1, 12)) await student.call(messageRoutes.markSeen, seen);

  await button(page, /^12\/30 read/).click();
  await expect(page.getByRole('tab', { name: 'Unread (18)' })).toBeVisible();
  await expectAccessible(page);
  await page.setViewportSize({ width: 390, height: 1600 });
  await expect(page.getByText('Not read yet')).toHaveCount(18);
  await page.getByRole('tab', { name: 'Read (12)' }).click();
  await expect(page.getByText(/^Read \d\d:\d\d$/)).toHaveCount(12);

  await students[12]!.call(messageRoutes.markSeen, seen);
  await expect(page.getByRole('tab', { name: 'Unread (17)' })).toBeVisible();

  await reader.goto(`/read-detail/${seen.params.id}`);
  await expect(reader.getByText("You can't open this")).toBeVisible();
});

for (const [clock, ahead] of [
  ['right', 0],
  ['two hours ahead', 2 * HOUR],
] as const) {
  test(`ten minutes after a reminder, Remind is disabled with a countdown (phone clock ${clock})`, async ({
    campus,
    openAs,
  }) => {
    const { teacher, id } = await addCourse(campus);
    const message = await teacher.send(id, 'Hand in the form', { tracked: true });
    const page = await openAs(teacher);
    await page.clock.setSystemTime(Date.now() + ahead);
    await page.goto(`/read-detail/${message.id}`);
    await button(page, 'Remind 2 people').click();
    await expect(button(page, /^Remind again in (30:00|29:\d\d)$/)).toBeDisabled();
    await expect(page.getByText(/^Reminded .*\d\d:\d\d$/)).toHaveCount(2);

    campus.advanceClock(10 * MINUTE);
    await page.reload();
    const countdown = button(page, /^Remind again in 1[89]:\d\d$/);
    await expect(countdown).toBeDisabled();
    await expect(countdown).not.toHaveText(await countdown.innerText());

    campus.advanceClock(20 * MINUTE);
    await page.reload();
    await expect(button(page, 'Remind 2 people')).toBeEnabled();
  });
}

test('a tracked message gets no receipt in the background or under a sheet', async ({
  campus,
  openAs,
}) => {
  const { teacher, mei, omar, id } = await addCourse(campus);
  await sendMany(omar, id, 'line', 30);
  await markAllRead(mei, id);
  const page = await openAs(mei);
  await openConversation(page, id);
  await expect(bubble(page, 'line 30')).toBeInViewport();
  const receipts = async () =>
    (await storedMessages(teacher, id)).flatMap(message => message.receipts?.read ?? []);

  await button(page, 'Conversation options').click();
  await teacher.send(id, 'Under a sheet', { tracked: true });
  await linger(page);
  expect(await receipts()).toEqual([0]);
  await page.keyboard.press('Escape');
  await expect.poll(receipts).toEqual([1]);

  await setInBackground(page, true);
  await teacher.send(id, 'While away', { tracked: true });
  await sendMany(omar, id, 'later', 40);
  await linger(page);
  expect(await receipts()).toEqual([1, 0]);

  await setInBackground(page, false);
  await expect(bubble(page, 'While away')).toBeInViewport();
  await expect.poll(receipts).toEqual([1, 1]);
  await expect(button(page, /^\d+ new$/)).toBeVisible();
});

test('of five unread notices, those that never came into view stay unread', async ({
  campus,
  openAs,
}) => {
  const editor = await campus.addMember('Erin Park', { role: 'staff' });
  const mei = await campus.addMember('Mei Lin');
  const id = await campus.addChannel('Library', editor, [mei]);
  const details = '\nMore about it.'.repeat(90);
  for (const n of [1, 2, 3, 4, 5]) {
    await editor.send(id, `Notice ${n}${details}`, { kind: 'app', pin: n === 5 ? {} : undefined });
  }
  const page = await openAs(mei);
  await page
    .getByText(/^Notice 5/)
    .first()
    .click();

  // Each card is more than twice as tall as the screen.
  await expect.poll(async () => (await onServer(mei, id))?.unread).toBe(4);
  await linger(page);
  expect((await onServer(mei, id))?.unread).toBe(4);
  await expect(composer(page)).toBeHidden();
});

test('an editor sends a pinned notice; a reader keeps it; a school admin takes it down', async ({
  campus,
  openAs,
}) => {
  const editor = await campus.addMember('Erin Park', { role: 'staff' });
  const admin = await campus.addMember('Ada Stone', { role: 'staff', isAdmin: true });
  const mei = await campus.addMember('Mei Lin');
  const id = await campus.addChannel('Library', editor, [mei, admin]);
  const page = await openAs(editor);
  await openConversation(page, id);
  await expect(page.getByText('Reaches 2 people')).toBeVisible();
  await button(page, 'Pin').click();
  await button(page, /^Until/).click();
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await page.getByLabel('Ends').fill('2001-01-01T09:00');
  await button(page, 'Done').click();
  await expect(page.getByText('Choose a time in the future.')).toBeVisible();
  await page.getByRole('radio', { name: '30 days' }).click();
  await button(page, 'Done').click();
  await composer(page).fill('Open until midnight');
  await page.reload();
  await expect(button(page, /^Until/)).toBeVisible();
  await button(page, 'Send notice').click();
  await expect(bubble(page, 'Open until midnight')).toContainText('Pinned until');
  await expectAccessible(page);
  const { pin } = (await storedMessages(mei, id))[0]!;
  expect(Math.round((pin!.until - pin!.at) / (24 * HOUR))).toBe(30);

  const reader = await openAs(mei);
  await openConversation(reader, id);
  await chooseFromMenu(reader, 'Open until midnight', 'Pin for me');
  await chooseFromMenu(page, 'Open until midnight', 'Unpin for everyone');
  await expect(bubble(reader, 'Open until midnight')).toContainText('Pinned for you');

  const moderator = await openAs(admin);
  await openConversation(moderator, id);
  await chooseFromMenu(moderator, 'Open until midnight', 'Delete');
  await button(moderator, 'Delete').click();
  await expect(bubble(reader, 'message deleted')).toBeVisible();
});

test('Tracked and pinned finds a message again, with its live read/total', async ({
  campus,
  openAs,
}) => {
  const { teacher, mei, omar, id } = await addCourse(campus);
  const tracked = await teacher.send(id, 'Bring your student card', { tracked: true });
  await sendMany(omar, id, 'line', 200);
  await markAllRead(teacher, id);
  const page = await openAs(teacher);
  await openConversation(page, id);
  await chooseFromMenu(page, 'line 200', 'Pin for everyone');
  await button(page, 'Pin').click();
  await expect(button(page, 'Pinned: line 200')).toBeVisible();

  await button(page, 'Conversation options').click();
  await button(page, 'Tracked and pinned').click();
  await expect(page.getByText(/^Pinned until/)).toBeVisible();
  await expect(button(page, /^0\/2 read/)).toBeVisible();
  await mei.call(messageRoutes.markSeen, { params: { id: tracked.id } });
  await expect(button(page, /^1\/2 read/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /Bring your student card/).click();
  await expect(bubble(page, tracked.body)).toBeInViewport({ ratio: 1 });
});

test('says so when I am removed from a conversation, or it does not exist', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  await omar.send(id, 'Hello');
  const page = await openAs(mei);
  await openConversation(page, id);
  await expect(bubble(page, 'Hello')).toBeVisible();
  await campus.ctx.write(tx => removeMembers(tx, id, [mei.id]));
  await expect(page.getByText('You are not in this conversation')).toBeVisible();
  await expect(page.getByText('Hello')).toBeHidden();

  await page.goto(`/conversation/${randomUUID()}?seq=abc`);
  await button(page, 'Back to Messages').click();
  await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
});

test("the header's menu mutes and pins the conversation", async ({ campus, openAs }) => {
  const { mei, id } = await addCourse(campus);
  const page = await openAs(mei);
  await openConversation(page, id);
  for (const name of [
    'Conversation options',
    'Mute',
    'For 1 hour',
    'Conversation options',
    'Pin conversation',
  ]) {
    await button(page, name).click();
  }
  await expect(page.getByText('Course group · 3 members · Muted')).toBeVisible();
  await expect
    .poll(() => onServer(mei, id))
    .toMatchObject({ pinned: true, mutedUntil: expect.any(Number) });
});
