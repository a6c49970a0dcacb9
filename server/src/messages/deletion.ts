import { DELETE_WINDOW_MS, type Message } from '@campus/contract/messages';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import type { Tx } from '../db/writer';
import { forbidden, notFound } from '../http/refusal';
import { releaseUploads } from '../uploads/uses';
import { findMembership, requireManager } from './access';
import { editMessage } from './edits';
import { selectMessages, toMessage, type MessageRow } from './message-rows';

async function requireDeletable(tx: Tx, member: Member, messageId: string): Promise<MessageRow> {
  const message = await selectMessages(tx.db)
    .select('conversations.orgKind')
    .where('messages.id', '=', messageId)
    .where('conversations.schoolId', '=', member.schoolId)
    .executeTakeFirst();
  if (!message) throw notFound('message');
  if (message.orgKind && member.isAdmin) return message;
  if (message.kind === 'chat' && message.senderId === member.id) {
    if (message.deletedAt || tx.now - message.sentAt <= DELETE_WINDOW_MS) return message;
    throw forbidden('A message can be deleted only within 24 hours of sending.');
  }
  const membership = await findMembership(tx.db, member, message.conversationId);
  if (!membership) throw notFound('message');
  if (message.kind === 'chat') throw forbidden('You can delete only your own messages.');
  requireManager(membership, 'delete its notices');
  return message;
}

export async function eraseMessage(ctx: Context, tx: Tx, stored: MessageRow): Promise<Message> {
  if (stored.deletedAt) return toMessage(stored);
  const message = toMessage(
    await editMessage(tx, stored, {
      deletedAt: tx.now,
      body: '',
      imageUrl: null,
      linkKind: null,
      linkId: null,
      pinnedAt: null,
      pinnedUntil: null,
    })
  );
  if (stored.imageUrl) await releaseUploads(ctx, tx, { kind: 'message', targetId: stored.id });
  tx.announce({ type: 'message', event: 'message:deleted', message });
  return message;
}

export const deleteMessage = (ctx: Context, member: Member, messageId: string): Promise<Message> =>
  ctx.write(async tx => eraseMessage(ctx, tx, await requireDeletable(tx, member, messageId)));
