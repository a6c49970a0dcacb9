import { memberNo, realName } from '@campus/contract/accounts';
import { email, text } from '@campus/contract/fields';
import { Command } from 'commander';
import * as z from 'zod';
import { addSchool } from '../accounts/schools';
import { openContext, type Context } from '../context';
import { databaseKind } from '../demo/database-kind';
import { OperatorError, type Settings } from '../settings';
import { checkedBy } from './checked-option';
import { refuseOldWal } from './old-wal';
import { withContext } from './with-context';

interface AddOptions {
  name: string;
  emailDomain?: string;
  adminNo: string;
  adminName: string;
  adminEmail: string;
}

const domain = z
  .string()
  .trim()
  .toLowerCase()
  .regex(z.regexes.domain, 'Give the part after the @, such as school.edu.');

async function openOrCreate(settings: Settings): Promise<Context> {
  await refuseOldWal(settings);
  return openContext(settings);
}

async function add(options: AddOptions): Promise<void> {
  const admin = {
    memberNo: options.adminNo,
    realName: options.adminName,
    email: options.adminEmail,
  };
  const { name, emailDomain = admin.email.split('@')[1]! } = options;
  await withContext(openOrCreate, async ctx => {
    if ((await databaseKind(ctx.db)) === 'demo') {
      throw new OperatorError('This database holds the demo. Set DATA_DIR to another folder.');
    }
    await ctx.write(tx => addSchool(tx, { name, emailDomain, admin }));
  });
  console.log(
    `Added ${name}.\n` +
      `Next, run "campus serve". ${admin.realName} creates an account in the app and verifies ` +
      `with the number ${admin.memberNo}; the code goes to ${admin.email}.`
  );
}

export const schoolCommand = new Command('school').description('set up schools');

schoolCommand
  .command('add')
  .description("create a school and its first admin's roster entry")
  .requiredOption('--name <name>', "the school's name", checkedBy(text('The name', 100)))
  .requiredOption('--admin-no <number>', "the admin's staff number", checkedBy(memberNo))
  .requiredOption('--admin-name <name>', "the admin's real name", checkedBy(realName))
  .requiredOption('--admin-email <address>', "the admin's school address", checkedBy(email))
  .option(
    '--email-domain <domain>',
    "the school's mail domain (default: the admin's)",
    checkedBy(domain)
  )
  .action(add);
