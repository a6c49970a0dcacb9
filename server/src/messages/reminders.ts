// Raises a tracked message again for those who have not read it.
import { REMINDER_INTERVAL_MS, type Message } from '@campus/contract/messages';
import { MINUTE } from '@campus/contract/time';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import { ON } from '../db/values';
import type { Tx } from '../db/writer';
import { invalid, Refusal } from '../http/refusal';
import { editMessage } from './edits';
import { toMessage, type MessageRow } from './message-rows';
import { requireWatchedMessage, watcherIdsOf } from './receipts';
import { queueReminderMails } from './reminder-mails';

function requireRemindable(
  { deletedAt, remindedAt, readCount, recipientCount }: MessageRow,
  now: number
): void {
  if (deletedAt) throw invalid('That message was deleted.');
  if (readCount === recipientCount) throw invalid('Everyone has read this message.');
  const retryAfterMs = remindedAt === null ? 0 : remindedAt + REMINDER_INTERVAL_MS - now;
  if (retryAfterMs > 0) {
    // Not 429: a client would retry that by itself, and send a reminder that nobody asked for.
    throw new Refusal(
      409,
      `A reminder can go out once in 30 minutes. Try again in ${Math.ceil(retryAfterMs / MINUTE)} min.`,
      { retryAfterMs }
    );
  }
}

async function markUnreadAsReminded(
  tx: Tx,
  { conversationId, seq }: MessageRow
): Promise<string[]> {
  const rows = await tx.db
    .updateTable('marks')
    .set({ remindedAt: tx.now })
    .where('conversationId', '=', conversationId)
    .where('seq', '=', seq)
    .where('recipient', '=', ON)
    .where('seenAt', 'is', null)
    .where('userId', 'in', eb =>
      eb
        .selectFrom('members')
        .select('members.userId')
        .where('members.conversationId', '=', conversationId)
    )
    .returning('userId')
    .execute();
  return rows.map(row => row.userId);
}

export const sendReminder = (ctx: Context, member: Member, messageId: string): Promise<Message> =>
  ctx.write(async tx => {
    const message = await requireWatchedMessage(tx.db, member, messageId, 'send a reminder');
    requireRemindable(message, tx.now);
    const unread = await markUnreadAsReminded(tx, message);
    const reminded = await editMessage(tx, message, { remindedAt: tx.now });
    tx.announce({
      type: 'changed',
      conversationId: message.conversationId,
      revision: tx.revision,
      userIds: [...unread, ...(await watcherIdsOf(tx.db, message))],
    });
    // A socket's `member` is as old as its connection, and the roster may have changed since.
    const { role } = await tx.db
      .selectFrom('users')
      .select('role')
      .where('id', '=', member.id)
      .executeTakeFirstOrThrow();
    if (role === 'staff') await queueReminderMails(ctx, tx, message.id, unread);
    return toMessage(reminded);
  });
