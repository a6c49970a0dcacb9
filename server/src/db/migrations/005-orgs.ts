import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table orgs (
      id text primary key references conversations (id),
      "schoolId" text not null references schools (id),
      kind text not null,
      name text not null,
      "nameKey" text not null,
      intro text not null default '',
      color text not null,
      "bannerUrl" text,
      "menuLinks" text not null default '[]',
      scope text not null,
      forcing integer not null default 1,
      "sweepAfter" text,
      unique ("schoolId", "nameKey")
    );

    create table org_roles (
      "orgId" text not null references orgs (id),
      "userId" text not null references users (id),
      role text not null,
      primary key ("orgId", "userId")
    );
    create index org_roles_by_user on org_roles ("userId", "orgId");

    create table follows (
      "userId" text not null references users (id),
      "orgId" text not null references orgs (id),
      forced integer not null,
      chosen integer not null,
      publishes integer not null,
      cohorts text not null,
      primary key ("userId", "orgId")
    );
    create index follows_forced on follows ("orgId", "userId") where forced = 1;

    create table follower_counts (
      cohort text not null,
      "orgId" text not null references orgs (id),
      followers integer not null,
      primary key (cohort, "orgId")
    );

    create index roster_entries_by_account on roster_entries ("schoolId", "userId");
    `
  );
