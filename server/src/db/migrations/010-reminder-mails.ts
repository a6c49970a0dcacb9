import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table reminder_mails (
      "messageId" text not null references messages (id),
      "userId" text not null references users (id),
      "dueAt" bigint not null,
      primary key ("messageId", "userId")
    );
    create index reminder_mails_by_time on reminder_mails ("dueAt");
    `
  );
