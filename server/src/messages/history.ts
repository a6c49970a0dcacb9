// Pages of stored messages.
import type { Page } from '@campus/contract/http';
import type { Message, OwnMessage } from '@campus/contract/messages';
import { sql } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import { mapPage, readPage } from '../http/paging';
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
  await requireMembership(db, member, conversationId);
  const numbers = sql<number>`(
    select seq from messages where "conversationId" = ${conversationId} and tracked = 1
    union
    select seq from messages where "conversationId" = ${conversationId} and "pinnedUntil" > ${now}
  )`;
  const messages = selectMessages(db)
    .where('conversationId', '=', conversationId)
    .where('seq', 'in', numbers)
    .where('deletedAt', 'is', null);
  // `+ 0` keeps the planner from walking the whole chat.
  const page = await readPage(messages, cursor, { numbers: [sql`seq + 0`], order: 'desc' });
  return mapPage(page, toMessage);
}

export async function readOwnMessages(
  db: Db,
  member: Member,
  cursor: string | undefined
): Promise<Page<OwnMessage>> {
  const own = db
    .selectFrom('messages')
    .select('id')
    .where('senderId', '=', member.id)
    .where('deletedAt', 'is', null);
  const page = await readPage(own, cursor, { numbers: ['sentAt'], texts: ['id'], order: 'desc' });
  const ids = page.items.map(({ id }) => id);
  if (!ids.length) return { items: [], nextCursor: null };

  const rows = await selectMessages(db)
    .leftJoin('members', join =>
      join
        .onRef('members.conversationId', '=', 'conversations.id')
        .on('members.userId', '=', member.id)
    )
    .leftJoin('users as peer', 'peer.id', 'members.peerId')
    .select('peer.displayName as peerName')
    .where('messages.id', 'in', ids)
    .orderBy('sentAt', 'desc')
    .orderBy('messages.id', 'desc')
    .execute();
  const items = rows.map(row => ({
    ...toMessage(row),
    conversationTitle: row.peerName ?? row.conversationTitle,
  }));
  return { ...page, items };
}
