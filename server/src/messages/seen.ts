import type { Db } from '../db/schema';
import type { Flag } from '../db/values';
import type { Membership } from './access';
import type { StoredMessage } from './message-rows';

export interface Mark {
  seenAt: number | null;
  recipient: Flag;
}

export const findMark = (
  db: Db,
  userId: string,
  { conversationId, seq }: StoredMessage
): Promise<Mark | undefined> =>
  db
    .selectFrom('marks')
    .select(['seenAt', 'recipient'])
    .where('userId', '=', userId)
    .where('conversationId', '=', conversationId)
    .where('seq', '=', seq)
    .executeTakeFirst();

/** Reading past a message counts as seeing it, unless it is tracked or from before I joined. */
export const hasSeen = (
  userId: string,
  { senderId, tracked, seq }: StoredMessage,
  { joinedSeq, readSeq }: Pick<Membership, 'joinedSeq' | 'readSeq'>,
  seenAt: number | null | undefined
): boolean =>
  senderId === userId || Boolean(seenAt) || (!tracked && seq > joinedSeq && seq <= readSeq);
