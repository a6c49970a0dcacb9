// Opening, filling and looking at a conversation.
import { conversationRoutes, type Conversation } from '@campus/contract/conversations';
import type { Message, OutgoingMessage } from '@campus/contract/messages';
import type { Locator, Page } from '@playwright/test';
import type { TestCampus } from '../../server/src/testing/campus';
import type { TestMember } from '../../server/src/testing/seed';
import { expect } from './fixtures';

export const composer = (page: Page): Locator =>
  page.getByRole('textbox', { name: /^(Message|Notice)$/ });

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

/** The bubble or card with exactly this text. */
export const bubble = (page: Page, text: string): Locator =>
  page.getByRole('article').filter({ has: page.getByText(text, { exact: true }) });

export async function openConversation(page: Page, id: string, seq?: number): Promise<void> {
  await page.goto(`/conversation/${id}${seq ? `?seq=${seq}` : ''}`);
  await expect(button(page, 'Conversation options')).toBeVisible();
}

export async function type(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await composer(page).press('Enter');
  await expect(composer(page)).toHaveValue('');
}

export async function chooseFromMenu(page: Page, text: string, action: string): Promise<void> {
  // The list gives its elements to other messages as pages load, so this aims at a place on screen.
  const place = await page.waitForFunction(wanted => {
    const holdsText = (row: Element): boolean =>
      [...row.querySelectorAll('*')].some(part =>
        [part, ...part.childNodes].some(node => node.textContent === wanted)
      );
    const row = [...document.querySelectorAll('article')].find(holdsText);
    if (!row) return undefined;
    row.scrollIntoView({ block: 'nearest' });
    const { left, top, width, height } = row.getBoundingClientRect();
    const [x, y] = [left + width / 2, top + height / 2];
    return row.contains(document.elementFromPoint(x, y)) ? { x, y } : undefined;
  }, text);
  const { x, y } = (await place.jsonValue())!;
  await page.mouse.click(x, y, { button: 'right' });
  await button(page, action).click();
}

/** A teacher's course group with two students. */
export async function addCourse(
  campus: TestCampus
): Promise<Record<'teacher' | 'mei' | 'omar', TestMember> & { id: string }> {
  const teacher = await campus.addMember('Grace Hall', { role: 'staff' });
  const mei = await campus.addMember('Mei Lin');
  const omar = await campus.addMember('Omar Aziz');
  return { teacher, mei, omar, id: await campus.addGroup('Algorithms', teacher, [mei, omar]) };
}

/** Sends "<word> 1" to "<word> <count>". */
export async function sendMany(
  sender: TestMember,
  id: string,
  word: string,
  count: number,
  more?: Partial<OutgoingMessage>
): Promise<Message[]> {
  const sent: Message[] = [];
  for (let n = 1; n <= count; n++) sent.push(await sender.send(id, `${word} ${n}`, more));
  return sent;
}

export async function onServer(member: TestMember, id: string): Promise<Conversation | undefined> {
  return (await member.call(conversationRoutes.list)).conversations.find(it => it.id === id);
}

export async function storedMessages(member: TestMember, id: string): Promise<Message[]> {
  return (await member.call(conversationRoutes.history, { params: { id } })).messages;
}

export async function markAllRead(member: TestMember, id: string): Promise<void> {
  const seq = (await onServer(member, id))?.lastSeq ?? 0;
  await member.call(conversationRoutes.markRead, { params: { id }, body: { seq } });
}

export async function scrollBy(page: Page, pixels: number): Promise<void> {
  await page.getByTestId('timeline').hover();
  await page.mouse.wheel(0, pixels);
}

/** Long enough for anything on screen to have been reported as seen, and the report to arrive. */
export const linger = (page: Page): Promise<void> => page.waitForTimeout(2000);

/** The names of the messages that are wholly in view, from the top, and where each stands. */
export function messagesInView(page: Page): Promise<{ name: string; top: number }[]> {
  return page.getByTestId('timeline').evaluate(list => {
    const view = list.getBoundingClientRect();
    return [...list.querySelectorAll('article')]
      .map(row => ({ name: row.ariaLabel ?? '', box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.top >= view.top && box.bottom <= view.bottom)
      .map(({ name, box }) => ({ name, top: Math.round(box.top) }))
      .sort((a, b) => a.top - b.top);
  });
}

export function setInBackground(page: Page, hidden: boolean): Promise<void> {
  return page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible'
  );
}
