import iconv from 'iconv-lite';
import { button } from './support/conversation';
import { expect, expectAccessible, test } from './support/fixtures';
import { chooseRoster } from './support/roster';

const ROSTER = `学号,姓名,邮箱,班级,所属单位,电话
0042,林晓梅,lin@test.example,Law 1,College of Law|Rowing,555
0043,司马文博,sima@test.example,Law 1,College of Law,556`;

test('an admin corrects a file, reads its preview and imports it', async ({ campus, openAs }) => {
  const dean = await campus.addMember('Dean', { role: 'staff', isAdmin: true });
  await campus.addMember('Leaver');
  const page = await openAs(dean);
  await page.goto('/admin/roster');
  await expect(page.getByText('Required columns')).toBeVisible();

  await chooseRoster(page, `${ROSTER}\n0042,Cy,cy@test.example\n0044,Di,`);
  await expect(page.getByText("Row 4: It repeats row 2's number, 0042.")).toBeVisible();
  await expect(button(page, 'Import')).toHaveCount(0);

  await chooseRoster(page, iconv.encode(`${ROSTER}\n${dean.memberNo},Dean,${dean.email}`, 'gbk'));
  await button(page, /Encoding: Simplified Chinese/).click();
  await button(page, 'UTF-8').click();
  await expect(page.getByText(/no column headed/)).toBeVisible();
  await button(page, /Encoding: UTF-8/).click();
  await button(page, 'Simplified Chinese (GBK)').click();
  await button(page, /2 added/).click();
  await expect(page.getByText('林晓梅 (0042)')).toBeVisible();
  await button(page, /Rowing/).click();
  await page.getByRole('dialog').getByRole('button', { name: /Club/ }).click();
  await page.getByRole('switch', { name: /whole roster/ }).click();
  await expectAccessible(page);

  await button(page, 'Import').click();
  await expect(page.getByText('Suspend 1 person?')).toBeVisible();
  await button(page, 'Suspend').click();
  await button(page, 'See members').click();
  await expect(button(page, /Leaver/)).toContainText('Suspended');
  await expect(button(page, /林晓梅/)).toContainText('Law 1');
  const rowing = campus.ctx.db.selectFrom('orgs').select('kind').where('name', '=', 'Rowing');
  expect(await rowing.execute()).toEqual([{ kind: 'club' }]);
});

test('an admin adds a person, and suspends a member who is signed in', async ({
  campus,
  openAs,
}) => {
  const bo = await openAs(await campus.addMember('Bo Lund'));
  const page = await openAs(await campus.addMember('Dean', { role: 'staff', isAdmin: true }));
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/admin/members');

  await button(page, 'Add a person').click();
  await page.getByLabel('Student or staff number').fill('s9');
  await page.getByLabel('Real name').fill('Eli Novak');
  await page.getByLabel('Classes').fill('Law 1');
  await button(page, 'Save').click();
  await expect(page.getByText(/Enter an e-mail address/)).toBeVisible();
  await page.getByLabel('School e-mail').fill('eli@test.example');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Create').click();
  await expect(button(page, /Eli Novak/)).toContainText('S9 · Student · Law 1');

  await page.getByLabel('Search by name, number or e-mail').fill('lund');
  await expect(button(page, /Eli Novak/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /Bo Lund/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Suspend/ })
    .click();
  await expect(page.getByText('Suspend Bo Lund?')).toBeVisible();
  await button(page, 'Suspend').click();
  await expect(button(page, /Bo Lund/)).toContainText('Suspended');
  await expect(button(bo, 'Sign in')).toBeVisible();
});
