import { accountRoutes } from '@campus/contract/accounts';
import type { Page } from '@playwright/test';
import { importRoster } from '../server/src/roster/import';
import type { TestCampus } from '../server/src/testing/campus';
import { TEST_PASSWORD } from '../server/src/testing/seed';
import { button } from './support/conversation';
import { expect, expectAccessible, signIn, test } from './support/fixtures';
import { inboxRow } from './support/inbox';

const SCHOOL_ADDRESS = 'zoe@test.example';
const ROSTER = `memberNo,realName,email,role,grade,major,stage,class,orgs
S007,Zoë O'Hara,${SCHOOL_ADDRESS},student,2,CS,undergrad,CS 2025-1,College of Computing`;

const field = (page: Page, label: string) =>
  page.getByRole('textbox', { name: label, exact: true });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function signUpAndClaim(campus: TestCampus, page: Page, realName: string) {
  await importRoster(campus.ctx, campus.schoolId, Buffer.from(ROSTER), {});
  await button(page, 'Create account').click();
  await expect(heading(page, 'Create your account')).toBeVisible();
  await field(page, 'E-mail').fill('zoe@home.example');
  await field(page, 'Password').fill('long enough');
  await page.keyboard.press('Enter');
  await field(page, 'Student or staff number').fill('S007');
  await field(page, 'Real name').fill(realName);
  await button(page, 'Send code').click();
}

async function enterCode(page: Page, code: string) {
  await field(page, '6-digit code').fill(code);
  await button(page, 'Verify').click();
}

test('verifying joins the class group and locks the follow of the college', async ({
  campus,
  openProfile,
}) => {
  const page = await openProfile(campus.url);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await signUpAndClaim(campus, page, 'Somebody Else');
  await expect(page.getByText('Not on roster; contact your college office.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Real name').fill("zoë o'hara");
  await button(page, 'Send code').click();
  await enterCode(page, await campus.mailbox.takeCode(SCHOOL_ADDRESS));
  await expect(inboxRow(page, 'CS 2025-1')).toBeVisible();

  const college = await campus.ctx.db.selectFrom('orgs').select('id').executeTakeFirstOrThrow();
  await page.goto(`/org/${college.id}`);
  await expect(button(page, /^Following/)).toBeDisabled();
});

test('five wrong codes lock Verify until it is started again', async ({ campus, openProfile }) => {
  const page = await openProfile(campus.url);
  await signUpAndClaim(campus, page, "Zoë O'Hara");
  const code = await campus.mailbox.takeCode(SCHOOL_ADDRESS);
  for (const answer of ['4 tries', '3 tries', '2 tries', '1 try', 'Start again to get']) {
    await enterCode(page, code === '000000' ? '000001' : '000000');
    await expect(page.getByRole('alert')).toContainText(answer);
  }
  await expect(field(page, 'Real name')).toHaveValue("Zoë O'Hara");

  await button(page, 'I already have a code').click();
  await enterCode(page, code);
  await expect(page.getByRole('alert')).toContainText('Start again to get');

  await button(page, 'Send code').click();
  await enterCode(page, await campus.mailbox.takeCode(SCHOOL_ADDRESS));
  await expect(heading(page, 'Messages')).toBeVisible();
});

test('a mailed code resets a forgotten password', async ({ campus, openProfile }) => {
  const { email } = await campus.addMember('Mei Lin');
  const page = await openProfile(campus.url);
  await signIn(page, email, 'a wrong guess');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail address or password.');

  await button(page, 'Forgot password').click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill(await campus.mailbox.takeCode(email));
  await field(page, 'New password').fill('a new password');
  await button(page, 'Set password').click();
  await expect(heading(page, 'Messages')).toBeVisible();
  const body = { email, password: 'a new password' };
  expect((await campus.client().attempt(accountRoutes.signIn, { body })).status).toBe(200);
});

test('changing the password keeps this device signed in and ends the other', async ({
  campus,
  openAs,
}) => {
  const mei = await campus.addMember('Mei Lin');
  const [here, elsewhere] = [await openAs(mei), await openAs(mei)];
  await here.goto('/my/password');
  await field(here, 'Current password').fill('not my password');
  await field(here, 'New password').fill('a new password');
  await button(here, 'Change password').click();
  await expect(here.getByText('That is not your current password.')).toBeVisible();

  await field(here, 'Current password').fill(TEST_PASSWORD);
  await button(here, 'Change password').click();
  await expect(elsewhere.getByText('Your session has ended.')).toBeVisible();
  await expect(heading(here, 'Me')).toBeVisible();
  await here.reload();
  await expect(here.getByText('Mei Lin')).toBeVisible();
});

test('a link is followed after signing in, and an outage ends no session', async ({
  campus,
  openProfile,
}) => {
  const mei = await campus.addMember('Mei Lin');
  const page = await openProfile(`${campus.url}/my/messages`);
  await signIn(page, mei.email);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await page.route('**/api/**', request => request.abort());
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('No messages yet')).toBeVisible();
});
