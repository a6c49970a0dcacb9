// Pages of stored messages.
import type { Page } from '@campus/contract/http';
import type { Message, OwnMessage } from '@campus/contract/messages';
import { sql } from 'kysely';
import * as z from 'zod';
import { seq } from '@campus/contract/conversations';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import { PAGE_QUERY_LIMIT, readCursor, timeKey, toPage } from '../http/paging';
import { requireMembership } from './access';
import { selectMessages, toMessage } from './message-rows';

export async function readHistory(
  db: Db,
  member: Member,
  conversationId: string,
  { before, after, limit }: { before?: number; after?: number; limit: number }
): Promise<{ messages: Message[]; lastSeq: number }> {
  const { lastSeq } = await requireMembership(db, member, conversationId);
  const last = Math.min(lastSeq, after === undefined ? (before ?? Infinity) - 1 : after + limit);
  const rows = await selectMessages(db)
    .where('conversationId', '=', conversationId)
    .where('seq', '>', after ?? last - limit)
    .where('seq', '<=', last)
    .orderBy('seq')
    .execute();
  return { messages: rows.map(toMessage), lastSeq };
}

export async function readTrackedAndPinned(
  db: Db,
  member: Member,
  conversationId: string,
  cursor: string | undefined,
  now: number
): Promise<Page<Message>> {
  const { lastSeq } = await requireMembership(db, member, conversationId);
  const [before = lastSeq + 1] = readCursor(cursor, z.tuple([seq])) ?? [];
  const numbers = sql<number>`(
    select seq from messages where "conversationId" = ${conversationId} and tracked = 1
    union
    select seq from messages where "conversationId" = ${conversationId} and "pinnedUntil" > ${now}
  )`;
  const rows = await selectMessages(db)
    .where('conversationId', '=', conversationId)
    .where('seq', 'in', numbers)
    .where(sql`seq + 0`, '<', before) // `+ 0` keeps the planner from walking the whole chat.
    .where('deletedAt', 'is', null)
    .orderBy('seq', 'desc')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  return toPage(rows.map(toMessage), message => [message.seq]);
}

export async function readOwnMessages(
  db: Db,
  member: Member,
  cursor: string | undefined
): Promise<Page<OwnMessage>> {
  const after = readCursor(cursor, timeKey);
  let newest = db
    .selectFrom('messages')
    .select('id')
    .where('senderId', '=', member.id)
    .where('deletedAt', 'is', null)
    .orderBy('sentAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  if (after) {
    newest = newest.where(eb => eb(eb.refTuple('sentAt', 'id'), '<', eb.tuple(...after)));
  }
  const rows = await selectMessages(db)
    .leftJoin('members', join =>
      join
        .onRef('members.conversationId', '=', 'conversations.id')
        .on('members.userId', '=', member.id)
    )
    .leftJoin('users as peer', 'peer.id', 'members.peerId')
    .select('peer.displayName as peerName')
    .where('messages.id', 'in', newest)
    .orderBy('sentAt', 'desc')
    .orderBy('messages.id', 'desc')
    .execute();
  return toPage(
    rows.map(row => ({
      ...toMessage(row),
      conversationTitle: row.peerName ?? row.conversationTitle,
    })),
    message => [message.sentAt, message.id]
  );
}
