// Reads stored messages into the shape that members receive.
import type { Message } from '@campus/contract/messages';
import type { MemberRole } from '@campus/contract/people';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/schema';

export type StoredMessage = Selectable<Tables['messages']>;

export interface Sender {
  conversationTitle: string;
  displayName: string | null;
  senderRole: MemberRole | null;
  avatarUrl: string | null;
}

export type MessageRow = StoredMessage & Sender;

export const selectMessages = (
  db: Db
): SelectQueryBuilder<Tables, 'messages' | 'conversations', MessageRow> =>
  db
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .leftJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select([
      'conversations.title as conversationTitle',
      'users.displayName',
      'users.role as senderRole',
      'users.avatarUrl',
    ]) as never;

export const toMessage = (row: MessageRow): Message => messageFrom(row, row);

export function messageFrom(row: StoredMessage, sender: Sender): Message {
  const isNotice = row.kind === 'app';
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    revision: row.revision,
    kind: row.kind,
    senderId: row.senderId ?? undefined,
    senderName: isNotice ? sender.conversationTitle : (sender.displayName ?? ''),
    senderRole: isNotice ? 'organisation' : (sender.senderRole ?? 'student'),
    senderAvatarUrl: (!isNotice && sender.avatarUrl) || undefined,
    body: row.body,
    imageUrl: row.imageUrl ?? undefined,
    link: row.linkKind && row.linkId ? { kind: row.linkKind, id: row.linkId } : undefined,
    tracked: row.tracked === 1,
    sentAt: row.sentAt,
    deletedAt: row.deletedAt ?? undefined,
    pin:
      row.pinnedAt !== null && row.pinnedUntil !== null
        ? { at: row.pinnedAt, until: row.pinnedUntil }
        : undefined,
    receipts: row.tracked
      ? { read: row.readCount, total: row.recipientCount, remindedAt: row.remindedAt ?? undefined }
      : undefined,
  };
}

export const isPinned = (
  { pinnedUntil }: Pick<StoredMessage, 'pinnedUntil'>,
  now: number
): boolean => pinnedUntil !== null && pinnedUntil > now;
