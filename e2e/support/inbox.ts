// Finds the parts of the Messages list by what a screen reader calls them.
import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

const startingWith = (name: string): RegExp => new RegExp(`^${escapeRegExp(name)}(,|$)`);

/** Every drawn row, from the top. */
export const inboxRows = (page: Page): Locator => page.getByTestId('conversation-row');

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
