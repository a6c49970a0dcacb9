import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table write_counter (revision bigint not null, "prunedThrough" bigint not null);
    insert into write_counter values (0, 0);

    create table journal (
      revision bigint primary key,
      changes text not null,
      "createdAt" bigint not null
    );

    create table server_starts (revision bigint primary key, id text not null unique);

    create table job_runs (name text primary key, "startedAt" bigint not null);
    `
  );
