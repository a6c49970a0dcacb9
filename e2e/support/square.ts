import type { Locator, Page } from '@playwright/test';

export const press = (within: Page | Locator, name: string | RegExp): Promise<void> =>
  within.getByRole('button', { name, exact: true }).click();
export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });
export const card = (page: Page, name: string): Locator =>
  page.getByRole('article', { name, exact: true });
export const openSquareTab = (page: Page): Promise<void> =>
  page.getByRole('tab', { name: 'Square' }).click();
