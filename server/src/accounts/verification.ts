// Proving that an account belongs to someone on a school's roster.
import type { Account, accountRoutes } from '@campus/contract/accounts';
import type { RouteReply, RouteRequest } from '@campus/contract/http';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { adoptOwnerlessGroups, takePlaces } from '../groups/places';
import type { RateLimit } from '../http/rate-limits';
import { invalid, Refusal } from '../http/refusal';
import { syncForcedFollows } from '../orgs/forced-follows';
import { adoptOwnerlessOrgs } from '../orgs/roles';
import { pushRecommendations } from '../services/pushes';
import { CODE_MINUTES, mailCode, noCodeWaiting, tryCode } from './codes';
import { readAccount } from './profile';

type Start = typeof accountRoutes.startVerify;

const ROSTER_TRIES: RateLimit = { what: 'tries at the roster', max: 30, perMinutes: 15 };

// Blind to case, spacing, Unicode form and punctuation (phones curl apostrophes), but not to accents.
const names = new Intl.Collator('en', { sensitivity: 'accent', ignorePunctuation: true });

const notOnRoster = (): Refusal => invalid('Not on roster; contact your college office.');
const alreadyClaimed = (): Refusal =>
  new Refusal(
    409,
    'This number is verified with another account. Sign in with that one, or contact your college office.'
  );

const masked = (email: string): string => email.replace(/^(.)[^@]*/, '$1•••');

async function isPending(db: Db, userId: string): Promise<boolean> {
  const { status } = await db
    .selectFrom('users')
    .select('status')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return status === 'pending';
}

export async function startVerification(
  ctx: Context,
  userId: string,
  { school, memberNo, realName }: RouteRequest<Start>['body']
): Promise<RouteReply<Start>> {
  if (!(await isPending(ctx.db, userId))) throw new Refusal(409, 'You are already verified.');
  await ctx.limits.consume(ROSTER_TRIES, userId);
  const entry = await ctx.db
    .selectFrom('roster_entries')
    .innerJoin('schools', 'schools.id', 'roster_entries.schoolId')
    .select(['roster_entries.id', 'realName', 'email', 'userId', 'schools.name as schoolName'])
    .where(eb => eb.and({ schoolId: school, memberNo, suspended: 0 }))
    .executeTakeFirst();
  if (!entry || names.compare(entry.realName, realName) !== 0) throw notOnRoster();
  if (entry.userId) throw alreadyClaimed();

  const request = { userId, purpose: 'verify', entryId: entry.id, sentTo: entry.email } as const;
  const expiresAt = await mailCode(ctx, request, digits => ({
    subject: `Your code for ${entry.schoolName}`,
    text:
      `Your verification code is ${digits}. It lasts ${CODE_MINUTES} minutes.\n\n` +
      'Enter it in the Campus app, and give it to nobody: whoever has it can act in your name.\n' +
      'If you did not ask for it, ignore this e-mail.',
  }));
  return { maskedEmail: masked(entry.email), expiresAt };
}

/** Makes a pending account the entry's member, with all that the roster gives them. */
export async function completeVerification(tx: Tx, userId: string, entryId: string): Promise<void> {
  const entry = await tx.db
    .selectFrom('roster_entries')
    .selectAll()
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow();
  if (entry.suspended) throw notOnRoster();
  if (entry.userId) throw alreadyClaimed();
  const { schoolId, role, makesAdmin } = entry;
  await tx.db
    .updateTable('roster_entries')
    .set({ userId, makesAdmin: 0 })
    .where('id', '=', entryId)
    .execute();
  await tx.db
    .updateTable('users')
    .set({
      status: 'verified',
      schoolId,
      schoolEmail: entry.email,
      displayName: entry.realName,
      role,
      isAdmin: makesAdmin,
    })
    .where('id', '=', userId)
    .execute();
  await takePlaces(tx, entryId, userId);
  await syncForcedFollows(tx, schoolId, [userId]);
  await pushRecommendations(tx, schoolId, [userId]);
  if (makesAdmin) {
    await adoptOwnerlessGroups(tx, schoolId, userId);
    await adoptOwnerlessOrgs(tx, schoolId, userId);
  }
}

export async function confirmVerification(
  ctx: Context,
  userId: string,
  digits: string
): Promise<Account> {
  const outcome = await ctx.write(async tx => {
    // The reply to an earlier try may have been lost on the way.
    if (!(await isPending(tx.db, userId))) return readAccount(tx.db, userId);
    const code = await tryCode(tx, { userId, purpose: 'verify' }, digits);
    if (code instanceof Refusal) return code;
    // An admin may have corrected the address since the code went to it.
    const entry = await tx.db
      .selectFrom('roster_entries')
      .select('id')
      .where('id', '=', code.entryId)
      .where('email', '=', code.sentTo)
      .executeTakeFirst();
    if (!entry) return noCodeWaiting();
    await completeVerification(tx, userId, entry.id);
    return readAccount(tx.db, userId);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
