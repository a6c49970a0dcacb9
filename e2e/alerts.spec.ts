import { messageRoutes } from '@campus/contract/messages';
import type { Page } from '@playwright/test';
import { addCourse, bubble } from './support/conversation';
import { expect, test } from './support/fixtures';

/** A headless browser has no notification centre, so this records what would go to one. */
async function recordNotifications(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const showing = new Set<object>();
    class Recorded {
      static permission = 'granted';
      text: string;
      constructor(title: string, { body }: { body: string }) {
        this.text = `${title} | ${body}`;
        showing.add(this);
      }
      close(): void {
        showing.delete(this);
      }
    }
    Object.assign(window, { Notification: Recorded, showing });
  });
  await page.reload();
}

const showing = (page: Page): Promise<string[]> =>
  page.evaluate('[...showing].map(notification => notification.text)');

test('the title counts, an alert is withdrawn on deletion, and a click opens its message', async ({
  campus,
  openAs,
}) => {
  const { teacher, mei, omar, id } = await addCourse(campus);
  const page = await openAs(mei);
  await recordNotifications(page);
  await omar.send(id, 'before');
  await expect(page).toHaveTitle('(1) Campus');

  const mistake = await teacher.send(id, 'Room 12', { tracked: true });
  await expect.poll(() => showing(page)).toEqual(['Algorithms | Grace Hall: Room 12']);
  await expect(page).toHaveTitle('(2) Campus');
  await teacher.call(messageRoutes.remove, { params: { id: mistake.id } });
  await expect.poll(() => showing(page)).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Room 12');

  await teacher.send(id, 'Room 21', { tracked: true });
  await expect.poll(() => showing(page)).toEqual(['Algorithms | Grace Hall: Room 21']);
  await page.evaluate('[...showing][0].onclick()');
  await expect(page).toHaveURL(`/conversation/${id}?seq=3`);
  await expect(bubble(page, 'Room 21')).toBeInViewport();
  await expect(page).toHaveTitle('(1) Campus');
});
