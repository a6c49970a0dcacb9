import { messageRoutes } from '@campus/contract/messages';
import { flood } from '../server/src/testing/flood';
import { expectUsable, scaleText } from './support/access';
import {
  addCourse,
  bubble,
  button,
  composer,
  linger,
  openConversation,
  sendMany,
  type,
} from './support/conversation';
import { expect, test } from './support/fixtures';

for (const [name, viewport, factor] of [
  ['320 wide', { width: 320, height: 568 }, 1],
  ['200% text', { width: 390, height: 844 }, 2],
] as const) {
  test(`a conversation, Read detail and a channel work at ${name}`, async ({ campus, openAs }) => {
    const { teacher, mei, omar, id } = await addCourse(campus);
    const channel = await campus.addChannel('College of Computer Science', teacher, [mei]);
    await teacher.send(channel, 'Registration closes on Friday', { kind: 'app', pin: {} });
    await omar.send(id, `https://example.edu/${'long'.repeat(20)}`);
    const page = await openAs(teacher, { viewport });
    await openConversation(page, id);
    await scaleText(page, factor);

    await button(page, 'Track reading').click();
    await composer(page).fill('Bring your student card');
    await button(page, 'Send').click();
    await expect(button(page, /^0\/2 read/)).toBeInViewport({ ratio: 1 });
    await expectUsable(page);
    await bubble(page, 'Bring your student card').click({ button: 'right' });
    await expect(button(page, 'Delete')).toBeInViewport();
    await expectUsable(page);
    await button(page, 'Read detail').click();
    await expect(button(page, 'Remind 2 people')).toBeInViewport({ ratio: 1 });
    await expectUsable(page);

    await openConversation(page, channel);
    await scaleText(page, factor);
    await button(page, 'Pin').click();
    await expect(bubble(page, 'Registration closes on Friday')).toBeInViewport({ ratio: 1 });
    await expectUsable(page);
  });
}

test('the keyboard alone sends, walks the messages in order, and uses their menus', async ({
  campus,
  openAs,
}) => {
  const { teacher, id } = await addCourse(campus);
  await sendMany(teacher, id, 'line', 80);
  const page = await openAs(teacher);
  await openConversation(page, id);
  await linger(page);
  const focusedMessage = page.getByRole('article').filter({ has: page.locator(':focus') });

  await composer(page).focus();
  await page.keyboard.type('line 81');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('article', { name: /line 81.*Sent$/ })).toBeVisible();
  await linger(page);
  for (const control of ['Add image', 'Track reading']) {
    await page.keyboard.press('Shift+Tab');
    await expect(button(page, control)).toBeFocused();
  }
  for (let n = 81; n >= 20; n--) {
    await page.keyboard.press('Shift+Tab', { delay: 50 });
    await expect(focusedMessage).toHaveAccessibleName(new RegExp(`line ${n},`));
    await expect(focusedMessage).toBeInViewport();
  }

  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('line 20');
  await page.keyboard.press('Escape');
  await expect(focusedMessage).toHaveAccessibleName(/line 20,/);
});

test('a screen reader hears what others send, until it is deleted', async ({ campus, openAs }) => {
  const { mei, omar, id } = await addCourse(campus);
  await omar.send(id, 'Already here');
  const page = await openAs(mei);
  await openConversation(page, id);
  const speech = page.getByRole('log');
  await type(page, 'My own');
  await linger(page);
  await expect(speech).toHaveText('');

  const sent = await omar.send(id, 'Lunch?');
  await expect(speech).toHaveText('Omar Aziz: Lunch?');
  await omar.call(messageRoutes.remove, { params: { id: sent.id } });
  await expect(speech).toHaveText('');

  await flood(campus, omar, id, 30);
  await expect(speech).toHaveText('30 messages arrived. Latest from Omar Aziz: chat 30');
});

test('text selected in one message leaves the menu of another to a right click', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  await sendMany(omar, id, 'line', 2);
  const page = await openAs(mei);
  await openConversation(page, id);
  await page.getByText('line 1', { exact: true }).selectText();
  await bubble(page, 'line 2').click({ button: 'right' });
  await expect(button(page, 'Copy text')).toBeVisible();
});
