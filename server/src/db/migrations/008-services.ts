import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table services (
      id text primary key,
      "schoolId" text not null references schools (id),
      name text not null,
      "nameKey" text not null,
      description text not null,
      url text not null,
      "serviceTags" text not null,
      "targetTags" text not null,
      "dueAt" bigint,
      "dueSoonSwept" integer not null default 0,
      "sweepAfter" text,
      "removedAt" bigint
    );
    create index services_by_name on services ("schoolId", "nameKey", id);

    create table service_tags (
      "serviceId" text not null references services (id),
      tag text not null,
      primary key ("serviceId", tag)
    );

    create table service_feedback (
      "userId" text not null references users (id),
      "serviceId" text not null references services (id),
      useful integer not null,
      primary key ("userId", "serviceId")
    );
    create index service_feedback_by_service on service_feedback ("serviceId", useful);

    create table service_pushes (
      "userId" text not null references users (id),
      "serviceId" text not null references services (id),
      primary key ("userId", "serviceId")
    );

    create table push_backlog (
      "schoolId" text not null references schools (id),
      "userId" text not null references users (id),
      primary key ("schoolId", "userId")
    );

    create table responsibility_items (
      id text primary key,
      "schoolId" text not null references schools (id),
      level text not null,
      "ownerOrgId" text not null references orgs (id),
      "serviceId" text references services (id),
      need text not null,
      status text not null,
      note text not null,
      "createdAt" bigint not null,
      "updatedAt" bigint not null
    );
    create index responsibility_by_age on responsibility_items ("schoolId", "createdAt", id);

    create index roster_entries_by_tags on roster_entries ("schoolId", suspended, grade, major, stage);
    `
  );
