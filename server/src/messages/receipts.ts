// Seeing a message, and who has seen a tracked one.
import type { Committed, ReadDetail } from '@campus/contract/messages';
import type { Nullable } from 'kysely';
import type { Member } from '../accounts/sessions';
import { inBatches } from '../db/batches';
import type { Db } from '../db/schema';
import { ON } from '../db/values';
import type { Tx } from '../db/writer';
import { countHeldPlaces } from '../groups/held-places';
import { invalid, notFound } from '../http/refusal';
import { findMessage, requireManager, requireMessage } from './access';
import { editMessage, setMarks } from './edits';
import { managerIdsOf } from './membership';
import { isPinned, toMessage, type MessageRow } from './message-rows';
import type { Mark } from './seen';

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

async function countReceipts(tx: Tx, message: MessageRow): Promise<void> {
  const { id: messageId, conversationId, seq, recipientCount: total } = message;
  const { read } = await tx.db
    .selectFrom('marks')
    .select(eb => eb.fn.count<number>('seenAt').as('read'))
    .where('conversationId', '=', conversationId)
    .where('seq', '=', seq)
    .where('recipient', '=', ON)
    .executeTakeFirstOrThrow();
  await editMessage(tx, message, { readCount: read });
  tx.announce({
    type: 'toUsers',
    userIds: await watcherIdsOf(tx.db, message),
    event: 'receipt:update',
    payload: { messageId, conversationId, seq, read, total, revision: tx.revision },
  });
}

interface Sighting {
  member: Member;
  messageId: string;
}

type Reader = { userId: string } & Nullable<Mark>;

/** Those of `userIds` who are members of the message's conversation. */
const readersAmong = (
  db: Db,
  { conversationId, seq }: MessageRow,
  userIds: string[]
): Promise<Reader[]> =>
  db
    .selectFrom('members')
    .leftJoin('marks', join =>
      join
        .onRef('marks.userId', '=', 'members.userId')
        .on('marks.conversationId', '=', conversationId)
        .on('seq', '=', seq)
    )
    .select(['members.userId', 'seenAt', 'recipient'])
    .where('members.conversationId', '=', conversationId)
    .where('members.userId', 'in', userIds)
    .execute();

async function storeSeen(tx: Tx, message: MessageRow, readers: Reader[]): Promise<void> {
  const { id: messageId, conversationId, seq, senderId } = message;
  const isWatched = message.kind === 'app' || message.tracked || isPinned(message, tx.now);
  const newReaders = readers.filter(({ userId, seenAt }) => !seenAt && userId !== senderId);
  if (!isWatched || message.deletedAt || !newReaders.length) return;

  const userIds = newReaders.map(({ userId }) => userId);
  await setMarks(tx, userIds, message, { seenAt: tx.now });
  const payload = { messageId, conversationId, seq, revision: tx.revision };
  tx.announce({ type: 'toUsers', userIds, event: 'message:seen', payload });
  if (newReaders.some(({ recipient }) => recipient)) await countReceipts(tx, message);
}

/** A whole class reads a notice at once, so those who saw the same message share a write. */
export const markSeen = inBatches<Sighting, Committed>({
  queue: 'write',
  keyOf: ({ messageId }) => messageId,
  async store(tx, sightings) {
    const userIds = sightings.map(({ member }) => member.id);
    const message = await findMessage(tx.db, sightings[0]!.messageId);
    const readers = message ? await readersAmong(tx.db, message, userIds) : [];
    if (message) await storeSeen(tx, message, readers);
    const allowed = new Set(readers.map(({ userId }) => userId));
    return userIds.map(id => (allowed.has(id) ? { revision: tx.revision } : notFound('message')));
  },
});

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
    .where('recipient', '=', ON)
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
