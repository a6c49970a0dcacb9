// Finds the parts of the Messages list by what a screen reader calls them.
import { conversationRoutes } from '@campus/contract/conversations';
import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { TestCampus } from '../../server/src/testing/campus';
import { addCourse } from './conversation';
import { expect } from './fixtures';

const startingWith = (name: string): RegExp => new RegExp(`^${escapeRegExp(name)}(,|$)`);

/** Every drawn row, from the top. */
export const inboxRows = (page: Page): Locator =>
  page.getByTestId('conversation-row').filter({ visible: true });

export const inboxRow = (page: Page, title: string): Locator =>
  inboxRows(page).and(page.getByRole('button', { name: startingWith(title) }));

export const shelfItems = (page: Page): Locator =>
  page.getByTestId('shelf-item').filter({ visible: true });

export const shelfItem = (page: Page, text: string): Locator =>
  shelfItems(page).filter({ hasText: text });

export const filterChip = (page: Page, label: 'All' | 'Chat' | 'App messages'): Locator =>
  page.getByRole('group', { name: 'Filter' }).getByRole('button', { name: startingWith(label) });

export const messagesTab = (page: Page): Locator => page.getByRole('tab', { name: /^Messages/ });

/** Presses an action in the open sheet. */
export const chooseAction = (page: Page, label: string): Promise<void> =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${escapeRegExp(label)}`) })
    .click();

export async function chooseForRow(page: Page, title: string, ...labels: string[]): Promise<void> {
  await inboxRow(page, title).click({ button: 'right' });
  for (const label of labels) await chooseAction(page, label);
}

/** The list holds these rows and no others, in this order. */
export const expectRows = (page: Page, titles: string[]): Promise<void> =>
  expect
    .poll(() => inboxRows(page).evaluateAll(rows => rows.map(row => row.ariaLabel?.split(',')[0])))
    .toEqual(titles);

export const expectRow = (page: Page, title: string, spoken: string | RegExp): Promise<void> =>
  expect(inboxRow(page, title)).toHaveAccessibleName(new RegExp(spoken));

/** A course group, the teacher's Library channel, and a chat with Omar, all of them Mei's. */
export async function addInbox(
  campus: TestCampus
): Promise<Awaited<ReturnType<typeof addCourse>> & Record<'library' | 'direct', string>> {
  const course = await addCourse(campus);
  const { teacher, mei, omar } = course;
  const library = await campus.addChannel('Library', teacher, [mei, omar]);
  const { conversation } = await omar.call(conversationRoutes.openDirect, {
    body: { userId: mei.id },
  });
  return { ...course, library, direct: conversation.id };
}
