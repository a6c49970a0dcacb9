// The 6-digit codes that prove a mailbox, for Verify and for a password reset.
import { createHash, randomInt, randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@campus/contract/time';
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../db/schema';
import type { Tx } from '../db/writer';
import { invalid, Refusal } from '../http/refusal';
import type { Job } from '../jobs/scheduler';
import type { Mail } from '../mail/mailer';

export const CODE_MINUTES = 10;
const TRIES = 5;

// An entry allows more than an account does, so that no one account can use up a classmate's.
const CAPS = [
  { by: 'userId', max: 5, windowMs: HOUR },
  { by: 'userId', max: 10, windowMs: DAY },
  { by: 'entryId', max: 10, windowMs: HOUR },
] as const;

type Code = Selectable<Tables['codes']>;
type CodeRequest = Pick<Code, 'userId' | 'purpose' | 'entryId' | 'sentTo'>;

const hashOf = (id: string, digits: string): string =>
  createHash('sha256').update(`${id} ${digits}`).digest('hex');

async function refusePastCaps({ db, now }: Tx, request: CodeRequest): Promise<void> {
  let retryAfterMs = 0;
  for (const { by, max, windowMs } of CAPS) {
    if (request[by] === null) continue;
    const oldestCounted = await db
      .selectFrom('codes')
      .select('createdAt')
      .where(by, '=', request[by])
      .where('purpose', '=', request.purpose)
      .orderBy('createdAt', 'desc')
      .limit(1)
      .offset(max - 1)
      .executeTakeFirst();
    if (oldestCounted)
      retryAfterMs = Math.max(retryAfterMs, oldestCounted.createdAt + windowMs - now);
  }
  if (!retryAfterMs) return;
  const wait =
    retryAfterMs > HOUR
      ? `${Math.ceil(retryAfterMs / HOUR)} hours`
      : `${Math.max(2, Math.ceil(retryAfterMs / MINUTE))} minutes`;
  throw new Refusal(429, `Too many codes were asked for. Try again in ${wait}.`, { retryAfterMs });
}

/** Without `purpose`, all of the account's. */
export async function retireCodes(
  { db }: Tx,
  userId: string,
  purpose?: Code['purpose']
): Promise<void> {
  await db
    .updateTable('codes')
    .set({ isCurrent: 0 })
    .where(eb => eb.and({ userId, purpose }))
    .execute();
}

/** Replaces the account's code, and returns when the new one expires. A failed mail costs nothing. */
export async function mailCode(
  ctx: Context,
  request: CodeRequest,
  compose: (digits: string) => Omit<Mail, 'to'>
): Promise<number> {
  const id = randomUUID();
  const digits = String(randomInt(1_000_000)).padStart(6, '0');
  const createdAt = await ctx.write(async tx => {
    await refusePastCaps(tx, request);
    await tx.db
      .insertInto('codes')
      .values({ ...request, id, codeHash: hashOf(id, digits), triesLeft: TRIES, createdAt: tx.now })
      .execute();
    return tx.now;
  });
  try {
    await ctx.mailer.send({ to: request.sentTo, ...compose(digits) });
  } catch (err) {
    ctx.log.error({ err }, 'A code could not be mailed');
    await ctx.write(({ db }) => db.deleteFrom('codes').where('id', '=', id).execute());
    throw new Refusal(503, 'The code could not be e-mailed just now. Try again in a few minutes.');
  }
  // Only now can it be tried, or a mail outage would allow guesses that no cap counts.
  await ctx.write(async tx => {
    await retireCodes(tx, request.userId, request.purpose);
    await tx.db.updateTable('codes').set({ isCurrent: 1 }).where('id', '=', id).execute();
  });
  return createdAt + CODE_MINUTES * MINUTE;
}

export const noCodeWaiting = (): Refusal =>
  invalid('That code has expired or was never sent. Ask for a new one.', 'code');

/** Returns its refusal instead of throwing it, so that the write which counts the try is kept. */
export async function tryCode(
  { db, now }: Tx,
  { userId, purpose }: Pick<Code, 'userId' | 'purpose'>,
  digits: string
): Promise<Code | Refusal> {
  const code = await db
    .selectFrom('codes')
    .selectAll()
    .where(eb => eb.and({ userId, purpose, isCurrent: 1 }))
    .executeTakeFirst();
  const locked = new Refusal(423, `That was ${TRIES} wrong codes. Start again to get a new one.`);
  if (code?.triesLeft === 0) return locked;
  if (!code || now >= code.createdAt + CODE_MINUTES * MINUTE) return noCodeWaiting();
  if (code.codeHash === hashOf(code.id, digits)) return code;

  const triesLeft = code.triesLeft - 1;
  await db.updateTable('codes').set({ triesLeft }).where('id', '=', code.id).execute();
  if (!triesLeft) return locked;
  return invalid(`Wrong code. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`, 'code');
}

export const dropOldCodes: Job = {
  name: 'drop-old-codes',
  everyMs: HOUR,
  run: ctx =>
    ctx.write(({ db, now }) =>
      db
        .deleteFrom('codes')
        .where('createdAt', '<', now - DAY)
        .execute()
    ),
};
