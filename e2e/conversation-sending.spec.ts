import { HOUR } from '@campus/contract/time';
import {
  addCourse,
  bubble,
  button,
  chooseFromMenu,
  composer,
  linger,
  messagesInView,
  openConversation,
  storedMessages,
  type,
} from './support/conversation';
import { expect, signIn, test } from './support/fixtures';

test('two messages sent offline go out in order on reconnecting, and each shows once', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  const [page, other] = [await openAs(mei), await openAs(omar)];
  await openConversation(page, id);
  await openConversation(other, id);

  await page.context().setOffline(true);
  await expect(page.getByText(/You're offline/).last()).toBeVisible();
  await type(page, 'first');
  await type(page, 'second');
  await expect(page.getByRole('article', { name: /Sending$/ })).toHaveCount(2);
  expect(await storedMessages(mei, id)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('article', { name: /Sent$/ })).toHaveCount(2);
  await expect(other.getByRole('article')).toHaveCount(2);
  for (const each of [page, other]) {
    const texts = (await messagesInView(each)).map(({ name }) => /: (\w+)/.exec(name)?.[1]);
    expect(texts).toEqual(['first', 'second']);
  }
});

test('a message deleted two hours after sending shows as deleted for everyone', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  await mei.send(id, 'From yesterday');
  campus.advanceClock(23 * HOUR);
  await mei.send(id, 'Wrong group, sorry');
  campus.advanceClock(2 * HOUR);
  const [page, other] = [await openAs(mei), await openAs(omar)];
  await openConversation(page, id);
  await openConversation(other, id);

  for (const [viewer, text] of [
    [page, 'From yesterday'],
    [other, 'Wrong group, sorry'],
  ] as const) {
    await bubble(viewer, text).click({ button: 'right' });
    await expect(button(viewer, 'Copy text')).toBeVisible();
    await expect(button(viewer, 'Delete')).toBeHidden();
    await viewer.keyboard.press('Escape');
  }

  await chooseFromMenu(page, 'Wrong group, sorry', 'Delete');
  await button(page, 'Delete').click();
  for (const each of [page, other]) {
    await expect(bubble(each, 'message deleted')).toBeVisible();
    await expect(each.getByText('Wrong group, sorry')).toHaveCount(0);
  }
});

test('Enter sends, but not with Shift or during input-method composition', async ({
  campus,
  openAs,
}) => {
  const { mei, id } = await addCourse(campus);
  const page = await openAs(mei);
  await openConversation(page, id);
  await composer(page).pressSequentially('one');
  await page.keyboard.press('Shift+Enter');

  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.imeSetComposition', {
    text: 'nihao',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await browser.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 13,
  });
  await browser.send('Input.insertText', { text: '你好' });
  // Safari sends this after the composition has ended.
  await browser.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await linger(page);
  await expect(composer(page)).toHaveValue('one\n你好');

  await page.keyboard.press('Enter');
  await expect
    .poll(async () => (await storedMessages(mei, id)).map(it => it.body))
    .toEqual(['one\n你好']);
  await expect(composer(page)).toBeFocused();
});

test('text past the limit is kept, and the composer says how much to remove', async ({
  campus,
  openAs,
}) => {
  const { mei, id } = await addCourse(campus);
  const page = await openAs(mei);
  await openConversation(page, id);
  await composer(page).fill('x'.repeat(4002));
  await page.keyboard.press('Enter');
  await expect(
    page.getByText('A message can have at most 4,000 characters. Remove 2.')
  ).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(composer(page)).toHaveValue('x'.repeat(4002));

  await type(page, 'x'.repeat(4000));
  await expect(page.getByRole('article', { name: /Sent$/ })).toBeVisible();
});

test('web links can be followed, markup stays text, and a message can be copied', async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  const text = '<b>See</b> https://example.edu/notes?week=3, main.py or javascript:alert(1)';
  await omar.send(id, text);
  const page = await openAs(mei, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openConversation(page, id);
  await expect(bubble(page, text).getByRole('link')).toHaveAttribute(
    'href',
    'https://example.edu/notes?week=3'
  );

  await bubble(page, text).click({ delay: 900, position: { x: 6, y: 6 } });
  await button(page, 'Copy text').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);
});

test('a draft is back after the app is killed', async ({ campus, openAs }) => {
  const { teacher, id } = await addCourse(campus);
  const page = await openAs(teacher);
  await openConversation(page, id);
  await button(page, 'Track reading').click();
  await composer(page).pressSequentially('Half a thought');
  await page.close({ runBeforeUnload: false });

  const reopened = await page.context().newPage();
  await openConversation(reopened, id);
  await expect(composer(reopened)).toHaveValue('Half a thought');
  await expect(button(reopened, 'Track reading')).toHaveAttribute('aria-pressed', 'true');
});

test('two tabs neither lose nor double what was queued in each', async ({ campus, openAs }) => {
  const { mei, id } = await addCourse(campus);
  const first = await openAs(mei);
  const second = await first.context().newPage();
  await openConversation(first, id);
  await openConversation(second, id);
  await first.context().setOffline(true);
  await type(first, 'from the first');
  await type(second, 'from the second');
  await first.context().setOffline(false);

  for (const tab of [first, second]) {
    await expect(tab.getByRole('article', { name: /Sent$/ })).toHaveCount(2);
    await expect(tab.getByRole('article')).toHaveCount(2);
  }
  const stored = (await storedMessages(mei, id)).map(message => message.body);
  expect(stored.sort()).toEqual(['from the first', 'from the second']);
});

test("after A signs out, B sees neither A's draft nor A's queued message", async ({
  campus,
  openAs,
}) => {
  const { mei, omar, id } = await addCourse(campus);
  const page = await openAs(mei);
  let reachable = false;
  await page.routeWebSocket(/socket\.io/, socket =>
    reachable ? socket.connectToServer() : socket.close()
  );
  await openConversation(page, id);
  await type(page, 'Private and queued');
  await expect(bubble(page, 'Private and queued')).toContainText('Sending');
  await composer(page).fill('Private draft');

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: /^Me$/ }).click();
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Sign out/ })
    .click();
  await expect(button(page, 'Sign in')).toBeVisible();
  reachable = true;
  await signIn(page, omar.email);
  await expect(page.getByRole('tab', { name: /^Me$/ })).toBeVisible();

  await openConversation(page, id);
  await expect(composer(page)).toHaveValue('');
  await type(page, 'Hello from Omar');
  await expect(page.getByRole('article', { name: /Sent$/ })).toBeVisible();
  expect((await storedMessages(omar, id)).map(message => message.body)).toEqual([
    'Hello from Omar',
  ]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private');
});
