import { serviceRoutes } from '@campus/contract/services';
import { DAY, HOUR } from '@campus/contract/time';
import { addAdmin, addOrg } from '../server/src/orgs/__tests__/support';
import { BOTH, CS3, rate, saveService } from '../server/src/services/__tests__/support';
import { button } from './support/conversation';
import { expect, expectAccessible, test } from './support/fixtures';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('a service with both of my tags, due in 3 days, is recommended first', async ({
  campus,
  openAs,
}) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei Lin', CS3)];
  await saveService(admin, 'Bus times', { serviceTags: ['schedule'] });
  await saveService(admin, 'Lab booking', { targetTags: BOTH });
  const url = `${campus.url}/api/health`;
  await saveService(admin, 'Scholarship', { url, targetTags: BOTH, dueAt: Date.now() + 3 * DAY });
  const page = await openAs(mei);
  await expect(page.getByText('Scholarship is due in 3 days')).toBeVisible();
  await page.getByRole('tab', { name: 'Services' }).click();
  const recommended = button(page, /Matches|Offered by/);
  await expect(recommended).toHaveText([
    /Scholarship.*Matches Grade 3, CS · Due within a week/,
    /Lab booking/,
    /Bus times/,
  ]);
  await button(page, 'Schedule').click();
  await expect(button(page, /^Lab booking/)).toHaveCount(1);
  await expect(button(page, /^Bus times/)).toHaveCount(2);
  await expectAccessible(page);

  await recommended.first().click();
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Open' }).click();
  await expect(await opened).toHaveURL(url);
  await expectAccessible(page);

  await page.context().setOffline(true);
  await button(page, 'Not useful').click();
  await expect(button(page, 'Not useful')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Back').click();
  await expect(recommended).toHaveCount(3);
  await page.context().setOffline(false);
  await expect(recommended).toHaveText([/Lab booking/, /Scholarship.*not useful/, /Bus times/]);
});

test("an admin adds a service with the roster's tags, and removes it", async ({
  campus,
  openAs,
}) => {
  const [admin, mei] = [await addAdmin(campus), await campus.addMember('Mei Lin', CS3)];
  await campus.addMember('Omar Aziz', { grade: 3, major: 'Law' });
  const page = await openAs(admin);
  await page.goto('/admin/services');
  await button(page, 'New service').click();
  await field(page, 'Name').fill('Lab booking');
  await field(page, 'Link or form').fill('javascript:alert(1)');
  await field(page, 'Tags').fill('Schedule， labs,');
  await page.getByRole('checkbox', { name: 'Grade 3 (2)' }).click();
  await page.getByRole('checkbox', { name: 'CS (1)' }).click();
  await expect(page.getByText('2 people match, and 1 qualifies for the notice now.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('The link must start with http:// or https://.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Link or form').fill('https://labs.example/');
  await button(page, 'Save').click();
  await expect(button(page, /Lab booking.*Schedule, Labs/)).toBeVisible();
  await expectAccessible(page);
  expect((await mei.call(serviceRoutes.recommended)).services).toMatchObject([{ score: 4 }]);

  await button(page, /Lab booking/).click();
  await button(page, 'Remove service').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('No services yet')).toBeVisible();
});

test('a responsibility item goes from building to live, with a new update time', async ({
  campus,
  openAs,
}) => {
  const admin = await addAdmin(campus);
  await addOrg(admin, 'Registry', { kind: 'department' });
  await rate(admin, await saveService(admin, 'Transcripts'), true);
  const page = await openAs(admin);
  await page.goto('/admin/responsibility');
  await button(page, 'New item').click();
  await field(page, 'Need').fill('Order transcripts online');
  await page.getByRole('radio', { name: 'Building' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose the organisation that answers for it.')).toBeVisible();
  await button(page, /^Owner:/).click();
  await button(page, /^Registry/).click();
  await button(page, /^Service:/).click();
  await button(page, /^Transcripts/).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  const item = page.getByRole('article', { name: 'Order transcripts online' });
  await expect(item).toContainText('Building');
  await expect(item).toContainText('Transcripts: 1 useful, 0 not useful');
  const updated = await item.getByText(/^Updated/).innerText();
  campus.advanceClock(2 * HOUR);
  await button(item, 'Change status').click();
  await button(page, 'Live').click();
  await expect(item).toContainText('Live');
  await expect(item.getByText(/^Updated/)).not.toHaveText(updated);
  await expectAccessible(page);

  await button(item, 'Notes and details').click();
  await field(page, 'Notes').fill('Opened to all grades');
  await button(page, 'Save').click();
  await expect(item).toContainText('Opened to all grades');
  await expect(item).toContainText('Live');
  await button(page, 'Any status').click();
  await button(page, 'Building').click();
  await expect(page.getByText('No item matches')).toBeVisible();
});
