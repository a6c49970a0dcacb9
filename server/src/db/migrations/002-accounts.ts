import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table schools (
      id text primary key,
      name text not null,
      "emailDomain" text not null,
      "moderationOn" integer not null default 1,
      "isDemo" integer not null default 0,
      "createdAt" bigint not null
    );

    create table users (
      id text primary key,
      email text not null unique,
      "passwordHash" text not null,
      status text not null,
      "createdAt" bigint not null,
      "schoolId" text references schools (id),
      "schoolEmail" text,
      "displayName" text not null default '',
      role text not null default 'student',
      "avatarUrl" text,
      "isAdmin" integer not null default 0,
      "chatAlerts" integer not null default 1,
      "noticeAlerts" integer not null default 1,
      "reminderEmails" integer not null default 1
    );
    create index users_by_name on users ("schoolId", "displayName", id);
    create index users_admins on users ("schoolId") where "isAdmin" = 1;
    create index users_suspended on users (id) where status = 'suspended';

    create table sessions (
      id text primary key,
      "userId" text not null references users (id),
      "lastUsedAt" bigint not null
    );
    create index sessions_by_user on sessions ("userId");

    create table codes (
      id text primary key,
      "userId" text not null references users (id),
      purpose text not null,
      "entryId" text,
      "sentTo" text not null,
      "codeHash" text not null,
      "triesLeft" integer not null,
      "createdAt" bigint not null,
      "isCurrent" integer not null default 0
    );
    create index codes_by_user on codes ("userId", purpose);
    create index codes_by_entry on codes ("entryId");
    `
  );
