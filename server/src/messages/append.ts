// Numbers and stores new messages. The few statements here serve a whole batch.
import type { Message } from '@campus/contract/messages';
import { sql } from 'kysely';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';
import { messageFrom, type Sender, type StoredMessage } from './message-rows';

export type Content = Pick<StoredMessage, 'id' | 'conversationId' | 'kind' | 'senderId' | 'body'> &
  Partial<Pick<StoredMessage, 'imageUrl' | 'linkKind' | 'linkId' | 'tracked' | 'pinnedUntil'>>;

export interface NewMessage {
  content: Content;
  sender: Sender;
}

/** Returns, for each conversation, the number of its last message before these. */
async function reserveNumbers(tx: Tx, messages: NewMessage[]): Promise<Map<string, number>> {
  const counts = new Map<string, number>();
  for (const { content } of messages) {
    counts.set(content.conversationId, (counts.get(content.conversationId) ?? 0) + 1);
  }
  const lastSeqs = new Map<string, number>();
  for (const count of new Set(counts.values())) {
    const ids = [...counts.keys()].filter(id => counts.get(id) === count);
    const rows = await tx.db
      .updateTable('conversations')
      .set(eb => ({ lastSeq: eb('lastSeq', '+', count), revision: tx.revision }))
      .where('id', 'in', ids)
      .returning(['id', 'lastSeq'])
      .execute();
    for (const { id, lastSeq } of rows) lastSeqs.set(id, lastSeq - count);
  }
  return lastSeqs;
}

/** Fixes a tracked message's total: the verified members at this moment, without the sender. */
async function storeRecipients(
  tx: Tx,
  { conversationId, seq, senderId }: StoredMessage
): Promise<number> {
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('marks')
    .columns(['userId', 'conversationId', 'seq', 'recipient'])
    .expression(eb =>
      eb
        .selectFrom('members')
        .innerJoin('users', 'users.id', 'members.userId')
        .select(['userId', 'conversationId', sql.lit(seq).as('seq'), sql.lit(1).as('recipient')])
        .where('conversationId', '=', conversationId)
        .where('userId', '<>', senderId)
        .where('status', '=', 'verified')
    )
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}

async function appendChunk(tx: Tx, messages: NewMessage[]): Promise<Message[]> {
  const lastSeqs = await reserveNumbers(tx, messages);
  const stored: StoredMessage[] = [];
  const appended: Message[] = [];
  for (const { content, sender } of messages) {
    const seq = (lastSeqs.get(content.conversationId) ?? 0) + 1;
    lastSeqs.set(content.conversationId, seq);
    const message: StoredMessage = {
      id: content.id,
      conversationId: content.conversationId,
      kind: content.kind,
      senderId: content.senderId,
      body: content.body,
      imageUrl: content.imageUrl ?? null,
      linkKind: content.linkKind ?? null,
      linkId: content.linkId ?? null,
      tracked: content.tracked ?? 0,
      pinnedUntil: content.pinnedUntil ?? null,
      seq,
      revision: tx.revision,
      sentAt: tx.now,
      pinnedAt: content.pinnedUntil ? tx.now : null,
      deletedAt: null,
      remindedAt: null,
      readCount: 0,
      recipientCount: 0,
      edited: 0,
    };
    if (message.tracked) message.recipientCount = await storeRecipients(tx, message);
    stored.push(message);
    appended.push(messageFrom(message, sender));
  }
  await tx.db.insertInto('messages').values(stored).execute();
  return appended;
}

export async function appendMessages(tx: Tx, messages: NewMessage[]): Promise<Message[]> {
  const appended: Message[] = [];
  for (const chunk of chunksOf(messages)) {
    appended.push(...(await appendChunk(tx, chunk)));
  }
  for (const message of appended) tx.announce({ type: 'message', event: 'message:new', message });
  return appended;
}
