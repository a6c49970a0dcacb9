import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table resources (
      id text primary key,
      "schoolId" text not null references schools (id),
      "urlKey" text not null,
      source text not null,
      title text not null,
      url text not null,
      "publishedAt" bigint not null,
      removed integer not null default 0,
      unique ("schoolId", "urlKey")
    );
    create index resources_by_date on resources ("schoolId", "publishedAt", id);

    create table resource_feeds (
      id text primary key,
      "schoolId" text not null references schools (id),
      source text not null,
      url text not null,
      "checkedAt" bigint,
      "lastError" text
    );
    `
  );
