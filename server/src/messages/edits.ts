// The two ways in which a sent message's state is written, each so that a later sync finds it.
import type { Insertable } from 'kysely';
import type { Tables } from '../db/schema';
import type { Tx } from '../db/writer';
import type { MessageRow, StoredMessage } from './message-rows';

/** For what every member sees. */
export async function editMessage(
  { db, revision }: Tx,
  message: MessageRow,
  values: Partial<StoredMessage>
): Promise<MessageRow> {
  const changed = { ...values, revision, edited: 1 as const };
  await db.updateTable('messages').set(changed).where('id', '=', message.id).execute();
  await db
    .updateTable('conversations')
    .set({ revision })
    .where('id', '=', message.conversationId)
    .execute();
  return { ...message, ...changed };
}

/** For what each of these members alone sees. */
export async function setMarks(
  { db, revision }: Tx,
  userIds: string[],
  { conversationId, seq }: MessageRow,
  values: Pick<Insertable<Tables['marks']>, 'seenAt' | 'kept' | 'dismissed'>
): Promise<void> {
  await db
    .insertInto('marks')
    .values(userIds.map(userId => ({ ...values, userId, conversationId, seq })))
    .onConflict(conflict =>
      conflict.columns(['userId', 'conversationId', 'seq']).doUpdateSet(values)
    )
    .execute();
  await db
    .updateTable('members')
    .set({ revision })
    .where('conversationId', '=', conversationId)
    .where('userId', 'in', userIds)
    .execute();
}
