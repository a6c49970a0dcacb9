import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

// Given an index of all marks by message, PostgreSQL walks every reader to find one member's mark.
export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create index marks_of_recipients on marks ("conversationId", seq, "seenAt") where recipient = 1;
    create index marks_dismissed on marks ("conversationId", seq) where dismissed = 1;
    drop index marks_by_message;
    `
  );
