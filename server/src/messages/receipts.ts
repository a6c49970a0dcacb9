// Seeing a message, and who has seen a tracked one.
import type { Committed, ReadDetail } from '@campus/contract/messages';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { countHeldPlaces } from '../groups/held-places';
import { invalid } from '../http/refusal';
import { requireManager, requireMessage } from './access';
import { editMessage, setMark } from './edits';
import { managerIdsOf } from './membership';
import { isPinned, toMessage, type MessageRow } from './message-rows';
import { findMark } from './seen';

/** Who follows a tracked message's count: the owner and admins, and its sender if still a member. */
export async function watcherIdsOf(
  db: Db,
  { conversationId, senderId }: MessageRow
): Promise<string[]> {
  const sender = await db
    .selectFrom('members')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('userId', '=', senderId)
    .executeTakeFirst();
  return [...(await managerIdsOf(db, conversationId)), ...(sender ? [sender.userId] : [])];
}

async function countReceipt(tx: Tx, message: MessageRow): Promise<void> {
  const { id: messageId, conversationId, seq, recipientCount: total } = message;
  const { read } = await tx.db
    .selectFrom('marks')
    .select(eb => eb.fn.count<number>('seenAt').as('read'))
    .where('conversationId', '=', conversationId)
    .where('seq', '=', seq)
    .where('recipient', '=', 1)
    .executeTakeFirstOrThrow();
  await editMessage(tx, message, { readCount: read });
  tx.announce({
    type: 'toUsers',
    userIds: await watcherIdsOf(tx.db, message),
    event: 'receipt:update',
    payload: { messageId, conversationId, seq, read, total, revision: tx.revision },
  });
}

export async function markSeen(tx: Tx, member: Member, messageId: string): Promise<Committed> {
  const { revision } = tx;
  const { message } = await requireMessage(tx.db, member, messageId);
  const isWatched = message.kind === 'app' || message.tracked || isPinned(message, tx.now);
  if (!isWatched || message.deletedAt || message.senderId === member.id) return { revision };
  const mark = await findMark(tx.db, member.id, message);
  if (mark?.seenAt) return { revision };

  await setMark(tx, member.id, message, { seenAt: tx.now });
  const payload = { messageId, conversationId: message.conversationId, seq: message.seq, revision };
  tx.announce({ type: 'toUsers', userIds: [member.id], event: 'message:seen', payload });
  if (mark?.recipient) await countReceipt(tx, message);
  return { revision };
}

export async function requireWatchedMessage(
  db: Db,
  member: Member,
  messageId: string,
  action: string
): Promise<MessageRow> {
  const { message, membership } = await requireMessage(db, member, messageId);
  if (message.senderId !== member.id) requireManager(membership, action);
  if (!message.tracked) throw invalid('That message was not sent with "Track reading".');
  return message;
}

export async function readDetailOf(
  db: Db,
  member: Member,
  messageId: string,
  now: number
): Promise<ReadDetail> {
  const message = await requireWatchedMessage(db, member, messageId, 'see who has read it');
  const recipients = await db
    .selectFrom('marks')
    .innerJoin('users', 'users.id', 'marks.userId')
    .select(['id', 'displayName', 'avatarUrl', 'role', 'seenAt as readAt', 'remindedAt'])
    .where('conversationId', '=', message.conversationId)
    .where('seq', '=', message.seq)
    .where('recipient', '=', 1)
    .orderBy('displayName')
    .execute();

  return {
    message: toMessage(message),
    read: recipients.filter(({ readAt }) => readAt !== null),
    unread: recipients.filter(({ readAt }) => readAt === null),
    unverified: await countHeldPlaces(db, message.conversationId),
    serverTime: now,
  };
}
