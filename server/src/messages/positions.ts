// Read positions. Every reader moves one for each few messages, so they are stored as a set.
import type { Committed } from '@campus/contract/messages';
import { sql } from 'kysely';
import { inBatches } from '../db/batches';
import type { Tx } from '../db/writer';
import { notFound, type Refusal } from '../http/refusal';
import { readStandings, type MemberRequest, type Standing } from './standings';

type Move = MemberRequest & { seq: number };

async function storePositions({ db, revision, announce }: Tx, moved: Standing[]): Promise<void> {
  const rows = moved.map(
    ({ conversationId, userId, readSeq }) =>
      sql`(${conversationId}, ${userId}, cast(${readSeq} as integer))`
  );
  await sql`with moved (conversation, person, seq) as (values ${sql.join(rows)})
    update members set "readSeq" = moved.seq, revision = ${revision} from moved
    where "conversationId" = moved.conversation and "userId" = moved.person`.execute(db);
  for (const { conversationId, userId, readSeq } of moved) {
    const payload = { conversationId, revision, readSeq };
    announce({ type: 'toUsers', userIds: [userId], event: 'conversation:position', payload });
  }
}

async function applyMoves(tx: Tx, moves: Move[]): Promise<(Committed | Refusal)[]> {
  const standingOf = await readStandings(tx.db, moves);
  const moved = new Set<Standing>();
  const answers = moves.map(move => {
    const standing = standingOf(move);
    if (!standing) return notFound('conversation');
    const readSeq = Math.min(move.seq, standing.lastSeq);
    if (readSeq > standing.readSeq) moved.add(Object.assign(standing, { readSeq }));
    return { revision: tx.revision };
  });
  if (moved.size) await storePositions(tx, [...moved]);
  return answers;
}

/** A position never moves back, nor past the last message. */
export const moveReadPosition = inBatches({ queue: 'write', store: applyMoves });
