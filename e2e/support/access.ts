// Checks that a screen still works when it is narrow or its text is large.
import type { Page } from '@playwright/test';
import { expect, expectAccessible } from './fixtures';

/** What a phone's text size setting does: the type grows, and the screen does not. */
export async function scaleText(page: Page, factor: number): Promise<void> {
  const rules = await page.evaluate(
    times =>
      [...document.styleSheets]
        .flatMap(sheet => [...sheet.cssRules])
        .map(rule => rule.cssText.match(/^(\S+) \{ (font-size|line-height): (\d+)px; \}$/))
        .flatMap(it => (it ? `${it[1]} { ${it[2]}: ${Number(it[3]) * times}px !important }` : [])),
    factor
  );
  expect(rules).not.toEqual([]);
  const field = `textarea { font-size: ${16 * factor}px !important }`;
  await page.addStyleTag({ content: [...rules, field].join('\n') });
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
