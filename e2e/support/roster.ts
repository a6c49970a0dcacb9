import type { Page } from '@playwright/test';
import { button } from './conversation';

/** Picks a file with this content on the Import roster screen. */
export async function chooseRoster(page: Page, content: string | Buffer): Promise<void> {
  const dialog = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file/).click();
  const file = { name: 'roster.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await dialog).setFiles(file);
}
