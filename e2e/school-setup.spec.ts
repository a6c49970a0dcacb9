// A real school from nothing, with the built program and the web app that it serves.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { runCommand, startCommand } from '../server/src/testing/command';
import { openMailbox, type Mailbox } from '../server/src/testing/mailbox';
import { button } from './support/conversation';
import { expect, test } from './support/fixtures';
import { filterChip, inboxRow } from './support/inbox';
import { chooseRoster } from './support/roster';

const ADMIN = { memberNo: 'A1', realName: 'Ida Roy', email: 'ida@hill.example' };
const STUDENT = { memberNo: '0042', realName: '林晓梅', email: 'lin@hill.example' };
const NOTICE = 'Enrolment closes on Friday';

async function signUpAndVerify(page: Page, mailbox: Mailbox, person: typeof ADMIN) {
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/create-account/);
  const shown = (label: string) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  await shown('E-mail').fill(`${person.memberNo}@home.example`);
  await shown('Password').fill('long enough');
  await button(page, 'Create account').click();
  await expect(page.getByRole('radio', { name: 'Hill College' })).toBeChecked();
  await shown('Student or staff number').fill(person.memberNo);
  await shown('Real name').fill(person.realName);
  await button(page, 'Send code').click();
  await shown('6-digit code').fill(await mailbox.takeCode(person.email));
  await button(page, 'Verify').click();
  await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
}

test("a new school's first notice reaches its first student", async ({ openProfile }) => {
  const mailbox = await openMailbox();
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'campus-')), SMTP_URL: mailbox.url };
  const firstAdmin = [
    '--admin-no',
    ADMIN.memberNo,
    '--admin-name',
    ADMIN.realName,
    '--admin-email',
    ADMIN.email,
  ];
  const added = await runCommand(['school', 'add', '--name', 'Hill College', ...firstAdmin], env);
  expect(added.code).toBe(0);
  const server = await startCommand('serve', env);

  try {
    const admin = await openProfile(server.url);
    await signUpAndVerify(admin, mailbox, ADMIN);
    await admin.getByRole('tab', { name: /^Me\b/ }).click();
    await button(admin, /School administration/).click();
    await button(admin, /Import roster/).click();
    await chooseRoster(
      admin,
      `Student number,Name,E-mail,Class,Organisations\n${Object.values(STUDENT)},Law 1,College of Law`
    );
    await button(admin, 'Import').click();
    await expect(admin.getByText('The roster is imported.')).toBeVisible();

    const student = await openProfile(server.url);
    await signUpAndVerify(student, mailbox, STUDENT);
    await expect(inboxRow(student, 'Law 1')).toBeVisible();

    await admin.goto('/');
    await inboxRow(admin, 'College of Law').click();
    await admin.getByRole('textbox', { name: 'Notice' }).fill(NOTICE);
    await button(admin, 'Send notice').click();

    await filterChip(student, 'App messages').click();
    await expect(inboxRow(student, 'College of Law')).toContainText(NOTICE);
  } finally {
    await server.stop();
    await mailbox.close();
    await rm(env.DATA_DIR, { recursive: true });
  }
});
