// A closed app gets no alert, so a reminder is also mailed, without the message's text. Each mail
// waits in the database until the mail server has taken it.
import { DAY, MINUTE } from '@campus/contract/time';
import { Mutex } from 'es-toolkit';
import type { Context } from '../context';
import type { Tables } from '../db/schema';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';
import type { Job } from '../jobs/scheduler';
import { concernsOneAddress, isUnknownAddress, type Mail } from '../mail/mailer';
import { selectMessages } from './message-rows';

type Queued = Pick<Tables['reminder_mails'], 'messageId' | 'userId'>;

const MAILS_AT_ONCE = 5;
const RETRY_AFTER_MS = 5 * MINUTE;
const GIVE_UP_AFTER_MS = DAY;

// Each reminder and each run of the job would otherwise add its own connections to the mail server.
const oneSender = new Mutex();

/** Putting them off keeps other nodes away, and brings them back if this one dies. */
async function claimDue({ db, now }: Tx): Promise<Queued[]> {
  const due = await db
    .selectFrom('reminder_mails')
    .select(['messageId', 'userId'])
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(MAILS_AT_ONCE)
    .execute();
  for (const queued of due) {
    await db
      .updateTable('reminder_mails')
      .set({ dueAt: now + RETRY_AFTER_MS })
      .where(eb => eb.and(queued))
      .execute();
  }
  return due;
}

async function composeIfNeeded(
  { db, clock, cluster, settings }: Context,
  { messageId, userId }: Queued
): Promise<Mail | undefined> {
  if (await cluster.isConnected(userId)) return undefined;
  const found = await selectMessages(db)
    .innerJoin('members', 'members.conversationId', 'messages.conversationId')
    .innerJoin('users as reader', 'reader.id', 'members.userId')
    .innerJoin('marks', join =>
      join
        .onRef('marks.userId', '=', 'reader.id')
        .onRef('marks.conversationId', '=', 'messages.conversationId')
        .onRef('marks.seq', '=', 'messages.seq')
    )
    .select('reader.schoolEmail')
    .where('messages.id', '=', messageId)
    .where('messages.deletedAt', 'is', null)
    .where('reader.id', '=', userId)
    .where('reader.status', '=', 'verified')
    .where('reader.reminderEmails', '=', 1)
    .where('marks.seenAt', 'is', null)
    .where('marks.remindedAt', '>', clock.now() - GIVE_UP_AFTER_MS)
    .executeTakeFirst();
  if (!found?.schoolEmail) return undefined;
  const { schoolEmail, displayName, conversationTitle } = found;
  return {
    to: schoolEmail,
    subject: `Please read a message from ${displayName} in ${conversationTitle}`,
    text: [
      `${displayName} sent a message in ${conversationTitle} that you have not read yet.`,
      `Open ${settings.PUBLIC_URL ?? 'the campus app'} to read it.`,
      'You can turn these e-mails off under Me, Notifications.',
    ].join('\n\n'),
  };
}

/** Says whether the next mail is worth a try. */
async function settle(ctx: Context, queued: Queued): Promise<boolean> {
  const mail = await composeIfNeeded(ctx, queued);
  try {
    if (mail) await ctx.mailer.send(mail);
  } catch (err) {
    ctx.log.warn({ err }, 'A reminder mail was not sent');
    if (!isUnknownAddress(err)) return concernsOneAddress(err);
  }
  await ctx.write(({ db }) =>
    db
      .deleteFrom('reminder_mails')
      .where(eb => eb.and(queued))
      .execute()
  );
  return true;
}

async function sendDue(ctx: Context): Promise<void> {
  await oneSender.acquire();
  try {
    while (!ctx.stopping.signal.aborted) {
      const due = await ctx.write(claimDue);
      const worthGoingOn = await Promise.all(due.map(queued => settle(ctx, queued)));
      // Either none is due, or the mail server is down and the rest would fail too.
      if (!worthGoingOn.includes(true)) return;
    }
  } finally {
    oneSender.release();
  }
}

export async function queueReminderMails(
  ctx: Context,
  tx: Tx,
  messageId: string,
  userIds: string[]
): Promise<void> {
  for (const chunk of chunksOf(userIds)) {
    await tx.db
      .insertInto('reminder_mails')
      .values(chunk.map(userId => ({ messageId, userId, dueAt: tx.now })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  tx.afterCommit(() => sendDue(ctx));
}

export const retryReminderMails: Job = {
  name: 'retry-reminder-mails',
  everyMs: MINUTE,
  run: sendDue,
};
