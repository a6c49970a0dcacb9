// Each commit records its changes, so that every other process delivers them in the same order:
// the other nodes, and a server beside which the operator runs a command.
import { MINUTE } from '@campus/contract/time';
import type { Db } from '../db/schema';
import { chunksOf } from '../db/values';
import type { Job } from '../jobs/scheduler';
import type { Change } from './changes';

const KEPT_MS = 2 * MINUTE;

// Only `messages` holds a message's text, so that deleting it there removes it everywhere.
const withoutContent = (change: Change): Change =>
  change.type === 'message'
    ? { ...change, message: { ...change.message, body: '', imageUrl: undefined } }
    : change;

async function restoreContent(db: Db, changes: Change[]): Promise<void> {
  const sent = changes.flatMap(change =>
    change.type === 'message' && change.event === 'message:new' ? [change.message] : []
  );
  for (const messages of chunksOf(sent)) {
    const ids = messages.map(({ id }) => id);
    const rows = await db
      .selectFrom('messages')
      .select(['id', 'body', 'imageUrl'])
      .where('id', 'in', ids)
      .execute();
    const byId = new Map(rows.map(row => [row.id, row]));
    for (const message of messages) {
      const row = byId.get(message.id);
      message.body = row?.body ?? '';
      message.imageUrl = row?.imageUrl ?? undefined;
    }
  }
}

export async function appendToJournal(
  db: Db,
  entry: { revision: number; createdAt: number },
  changes: Change[]
): Promise<void> {
  await db
    .insertInto('journal')
    .values({ ...entry, changes: JSON.stringify(changes.map(withoutContent)) })
    .execute();
}

export async function readJournal(db: Db, after: number, through: number): Promise<Change[]> {
  const entries = await db
    .selectFrom('journal')
    .select('changes')
    .where('revision', '>', after)
    .where('revision', '<=', through)
    .orderBy('revision')
    .execute();
  const { prunedThrough } = await db
    .selectFrom('write_counter')
    .select('prunedThrough')
    .executeTakeFirstOrThrow();
  if (prunedThrough > after || through < after) return [{ type: 'missed' }];
  const changes = entries.flatMap(entry => JSON.parse(entry.changes) as Change[]);
  await restoreContent(db, changes);
  return changes;
}

export const pruneJournal: Job = {
  name: 'prune-journal',
  everyMs: MINUTE,
  run: ctx =>
    ctx.write(async ({ db, now }) => {
      const { last } = await db
        .selectFrom('journal')
        .select(eb => eb.fn.max<number | null>('revision').as('last'))
        .where('createdAt', '<', now - KEPT_MS)
        .executeTakeFirstOrThrow();
      if (last === null) return;
      await db.deleteFrom('journal').where('revision', '<=', last).execute();
      await db.updateTable('write_counter').set({ prunedThrough: last }).execute();
    }),
};
