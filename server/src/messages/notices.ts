// Notices that the server sends on its own, for other features.
import { randomUUID } from 'node:crypto';
import { MAX_BODY_LENGTH, type MessageLink } from '@campus/contract/messages';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';
import { appendMessages, type NewMessage } from './append';

const SERVICES_TITLE = 'Services';

export interface Notice {
  body: string;
  link?: MessageLink;
}

const toNewMessage = (
  channel: { id: string; title: string },
  senderId: string | null,
  { body, link }: Notice
): NewMessage => ({
  sender: {
    conversationTitle: channel.title,
    displayName: null,
    senderRole: null,
    avatarUrl: null,
  },
  content: {
    id: randomUUID(),
    conversationId: channel.id,
    kind: 'app',
    senderId,
    body: body.slice(0, MAX_BODY_LENGTH),
    linkKind: link?.kind ?? null,
    linkId: link?.id ?? null,
  },
});

/** Returns the notice's id. */
export async function sendOrgNotice(
  tx: Tx,
  orgId: string,
  editorId: string,
  notice: Notice
): Promise<string> {
  const channel = await tx.db
    .selectFrom('conversations')
    .select(['id', 'title'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const message = toNewMessage(channel, editorId, notice);
  await appendMessages(tx, [message]);
  return message.content.id;
}

/** Returns each member's Services channel, which is made with its first notice. */
async function servicesChannels(
  tx: Tx,
  schoolId: string,
  userIds: string[]
): Promise<Map<string, string>> {
  const { db, revision, now } = tx;
  const existing = await db
    .selectFrom('conversations')
    .select(['id', 'lookupKey'])
    .where('lookupKey', 'in', userIds)
    .execute();
  const channels = new Map(existing.map(({ id, lookupKey }) => [lookupKey ?? '', id]));
  const missing = userIds
    .filter(userId => !channels.has(userId))
    .map(userId => ({ userId, conversationId: randomUUID() }));
  if (!missing.length) return channels;

  const channel = {
    schoolId,
    kind: 'channel',
    title: SERVICES_TITLE,
    revision,
    createdAt: now,
  } as const;
  await db
    .insertInto('conversations')
    .values(missing.map(made => ({ ...channel, id: made.conversationId, lookupKey: made.userId })))
    .execute();
  const start = { role: 'member', joinedSeq: 0, readSeq: 0, awaitAfterSeq: 0 } as const;
  await db
    .insertInto('members')
    .values(missing.map(made => ({ ...made, ...start, revision, joinedRevision: revision })))
    .execute();
  for (const { userId, conversationId } of missing) {
    channels.set(userId, conversationId);
    tx.announce({ type: 'joined', conversationId, revision, userIds: [userId] });
  }
  return channels;
}

/** Puts each notice in its member's Services channel. Give one write a few hundred at most. */
export async function sendServicesNotices(
  tx: Tx,
  schoolId: string,
  notices: (Notice & { userId: string })[]
): Promise<void> {
  for (const chunk of chunksOf(notices)) {
    const channels = await servicesChannels(tx, schoolId, [...new Set(chunk.map(n => n.userId))]);
    await appendMessages(
      tx,
      chunk.map(notice =>
        toNewMessage({ id: channels.get(notice.userId) ?? '', title: SERVICES_TITLE }, null, notice)
      )
    );
  }
}
