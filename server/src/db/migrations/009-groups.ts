import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table group_removals (
      "conversationId" text not null references conversations (id),
      "userId" text not null references users (id),
      primary key ("conversationId", "userId")
    );
    `
  );
