// Each test gets the real server, serving the web export, and as many browser profiles as it opens.
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startCampus, type TestCampus } from '../../server/src/testing/campus';
import { TEST_PASSWORD } from '../../server/src/testing/seed';

export { expect };

export const WEB_DIR = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

// Chromium logs every refused or failed request, which many tests cause on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection to/;

interface Fixtures {
  campus: TestCampus;
  /** Opens `url` in a new browser profile. A console error or an outside request fails the test. */
  openProfile(url: string, options?: BrowserContextOptions): Promise<Page>;
  /** Opens the app in a new browser profile and signs that member in. */
  openAs(member: { email: string }, options?: BrowserContextOptions): Promise<Page>;
}

export async function signIn(page: Page, email: string, password = TEST_PASSWORD): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  campus: async ({}, provide) => {
    const campus = await startCampus({ webDir: WEB_DIR });
    await provide(campus);
    await campus.stop();
  },
  openProfile: async ({ browser }, provide) => {
    const profiles: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (url, options) => {
      const { origin } = new URL(url);
      const profile = await browser.newContext({ baseURL: origin, ...options });
      profiles.push(profile);
      profile.on('weberror', error => faults.push(error.error().message));
      profile.on('console', line => {
        if (line.type() === 'error' && !NETWORK_NOISE.test(line.text())) faults.push(line.text());
      });
      profile.on('request', request => {
        const isOutside = /^https?:/.test(request.url()) && !request.url().startsWith(origin);
        if (isOutside) faults.push(`Outside request: ${request.url()}`);
      });
      const page = await profile.newPage();
      await page.goto(url);
      return page;
    });
    await Promise.all(profiles.map(profile => profile.close()));
    expect(faults).toEqual([]);
  },
  openAs: async ({ campus, openProfile }, provide) => {
    await provide(async ({ email }, options) => {
      const page = await openProfile(campus.url, options);
      await signIn(page, email);
      await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
      return page;
    });
  },
});

export async function expectAccessible(page: Page): Promise<void> {
  // axe hangs on a sandboxed iframe.
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => ({ id, at: nodes.map(node => node.html) }))).toEqual([]);
}
