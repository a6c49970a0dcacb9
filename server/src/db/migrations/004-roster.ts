import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table roster_entries (
      id text primary key,
      "schoolId" text not null references schools (id),
      "memberNo" text not null,
      "realName" text not null,
      email text not null,
      role text not null,
      grade integer,
      major text,
      stage text,
      suspended integer not null default 0,
      "leftRoster" integer not null default 0,
      "makesAdmin" integer not null default 0,
      "userId" text unique references users (id),
      unique ("schoolId", "memberNo")
    );

    create index roster_entries_suspended on roster_entries ("schoolId", "memberNo")
      where suspended = 1;
    create index roster_entries_making_admins on roster_entries ("schoolId") where "makesAdmin" = 1;

    create table roster_units (
      id text primary key,
      "schoolId" text not null references schools (id),
      name text not null,
      unique ("schoolId", name)
    );

    create table roster_entry_units (
      "entryId" text not null references roster_entries (id),
      "unitId" text not null references roster_units (id),
      primary key ("entryId", "unitId")
    );
    create index roster_entries_by_unit on roster_entry_units ("unitId");

    create table group_places (
      "conversationId" text not null references conversations (id),
      "entryId" text not null references roster_entries (id),
      role text not null,
      primary key ("conversationId", "entryId")
    );
    create index group_places_by_entry on group_places ("entryId");
    `
  );
