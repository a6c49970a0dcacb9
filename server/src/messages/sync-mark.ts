// A mark is a revision and the server start under which it was issued. After a backup is restored,
// revisions are used a second time, but under a new start, so an older mark cannot pass for one.
import { randomUUID } from 'node:crypto';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';

export interface SyncQuery {
  mark?: string;
  heard?: number;
}

export async function recordServerStart({ db, revision }: Tx): Promise<void> {
  await db.insertInto('server_starts').values({ revision, id: randomUUID() }).execute();
}

export async function issueMark(db: Db, revision: number): Promise<string> {
  const { id } = await db
    .selectFrom('server_starts')
    .select('id')
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return `${id}.${revision}`;
}

/** The revision that `mark` stands for, or nothing if this database did not reach it that way. */
export async function honourMark(
  db: Db,
  { mark, heard = 0 }: SyncQuery
): Promise<number | undefined> {
  const [, startId, digits] = mark?.match(/^([0-9a-f-]{36})\.(\d{1,15})$/) ?? [];
  if (!startId) return undefined;
  const start = await db
    .selectFrom(['server_starts as own', 'write_counter'])
    .select(eb => [
      'write_counter.revision as current',
      eb
        .selectFrom('server_starts as later')
        .select(later => later.fn.min<number>('later.revision').as('revision'))
        .whereRef('later.revision', '>', 'own.revision')
        .as('nextStart'),
    ])
    .where('own.id', '=', startId)
    .executeTakeFirst();
  const revision = Number(digits);
  return start && Math.max(revision, heard) < (start.nextStart ?? start.current + 1)
    ? revision
    : undefined;
}
