// Checks that a screen still works when it is narrow or its text is large.
import type { Page } from '@playwright/test';
import { expect, expectAccessible } from './fixtures';

/** What a phone's text size setting does: the type grows, and the screen does not. */
export async function scaleText(page: Page, factor: number): Promise<void> {
  const rules = Array.from({ length: 40 }, (_, size) =>
    ['font-size', 'line-height'].map(
      name => `[style*="${name}: ${size}px"] { ${name}: ${size * factor}px !important }`
    )
  );
  const field = `textarea { font-size: ${16 * factor}px !important }`;
  await page.addStyleTag({ content: [...rules.flat(), field].join('\n') });
}

export async function expectUsable(page: Page): Promise<void> {
  await expectAccessible(page);
  const offScreen = await page
    .locator('article, button, textarea, [role=tab]')
    .evaluateAll(all =>
      all
        .filter(
          it => it.getBoundingClientRect().left < 0 || it.getBoundingClientRect().right > innerWidth
        )
        .map(it => it.ariaLabel ?? it.textContent)
    );
  expect(offScreen).toEqual([]);
}
