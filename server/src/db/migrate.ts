import { Migrator, type Migration } from 'kysely';
import * as core from './migrations/001-core';
import * as accounts from './migrations/002-accounts';
import * as messages from './migrations/003-messages';
import * as roster from './migrations/004-roster';
import * as orgs from './migrations/005-orgs';
import * as square from './migrations/006-square';
import * as resources from './migrations/007-resources';
import * as services from './migrations/008-services';
import * as groups from './migrations/009-groups';
import * as reminderMails from './migrations/010-reminder-mails';
import * as markIndexes from './migrations/011-mark-indexes';
import type { Db } from './schema';

const migrations: Record<string, Migration> = {
  '001-core': core,
  '002-accounts': accounts,
  '003-messages': messages,
  '004-roster': roster,
  '005-orgs': orgs,
  '006-square': square,
  '007-resources': resources,
  '008-services': services,
  '009-groups': groups,
  '010-reminder-mails': reminderMails,
  '011-mark-indexes': markIndexes,
};

/** Brings the database up to date, in one transaction. Kysely's lock lets nodes start at once. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error('A later version has migrated it. Install that version, or restore a backup.');
  }
  if (error) throw error;
}
