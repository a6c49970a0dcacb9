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
};

// Kysely wraps migrations in a transaction on PostgreSQL only; a crash must not leave half a one.
const atomic = ({ up }: Migration): Migration => ({
  up: db => (db.isTransaction ? up(db) : db.transaction().execute(up)),
});

/** Brings the database up to date. Kysely's lock lets several nodes start at once. */
export async function migrate(db: Db): Promise<void> {
  const getMigrations = async (): Promise<Record<string, Migration>> =>
    Object.fromEntries(Object.entries(migrations).map(([name, step]) => [name, atomic(step)]));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
