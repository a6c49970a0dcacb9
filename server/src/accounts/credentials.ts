// Creating an account, and signing in to it with a password.
import { randomUUID } from 'node:crypto';
import type { Account } from '@campus/contract/accounts';
import type { Context } from '../context';
import type { Tx } from '../db/writer';
import type { RateLimit } from '../http/rate-limits';
import { forbidden, invalid, Refusal } from '../http/refusal';
import { retireCodes } from './codes';
import { hashPassword, passwordMatches } from './passwords';
import { readAccount } from './profile';
import { endSessions, startSession } from './sessions';

export interface Credentials {
  email: string;
  password: string;
}

export interface SignedIn {
  token: string;
  user: Account;
}

// A stranger who guesses is stopped at their own address first, and any wait is short.
const TRIES_FROM_ADDRESS: RateLimit = { what: 'sign-in attempts', max: 10, perMinutes: 5 };
const TRIES_ON_ACCOUNT: RateLimit = { what: 'attempts on this account', max: 50, perMinutes: 5 };
const PASSWORD_CHANGES: RateLimit = { what: 'password attempts', max: 10, perMinutes: 5 };

const wrongCredentials = (): Refusal => new Refusal(401, 'Wrong e-mail address or password.');

/** Returns the id of the new account, which is `pending` until it verifies. */
export async function createAccount(tx: Tx, email: string, passwordHash: string): Promise<string> {
  // An account whose roster entry was released can never return, so it gives up its address.
  await tx.db
    .updateTable('users')
    .set(eb => ({ email: eb.ref('id') }))
    .where(eb => eb.and({ email, status: 'suspended' }))
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('roster_entries').select('id').whereRef('userId', '=', 'users.id')))
    )
    .execute();
  const created = await tx.db
    .insertInto('users')
    .values({ id: randomUUID(), email, passwordHash, status: 'pending', createdAt: tx.now })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) return created.id;
  const message = 'This address already has an account. Sign in, or reset its password.';
  throw new Refusal(409, message, { fields: { email: message } });
}

async function admit(tx: Tx, userId: string): Promise<SignedIn> {
  const user = await readAccount(tx.db, userId);
  if (user.status === 'suspended') {
    throw forbidden('This account is suspended. Contact your college office.');
  }
  return { token: await startSession(tx, userId), user };
}

// Hashing happens outside the write, and the password may have been changed meanwhile.
const stillHasPassword = async (tx: Tx, id: string, passwordHash: string): Promise<boolean> =>
  Boolean(
    await tx.db
      .selectFrom('users')
      .select('id')
      .where(eb => eb.and({ id, passwordHash }))
      .executeTakeFirst()
  );

export async function signUp(ctx: Context, { email, password }: Credentials): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return ctx.write(async tx => admit(tx, await createAccount(tx, email, passwordHash)));
}

export async function forgetSignInTries(ctx: Context, email: string, ip: string): Promise<void> {
  await ctx.limits.reset(TRIES_FROM_ADDRESS, `${email} ${ip}`);
  await ctx.limits.reset(TRIES_ON_ACCOUNT, email);
}

export async function signIn(
  ctx: Context,
  { email, password }: Credentials,
  ip: string
): Promise<SignedIn> {
  await ctx.limits.consume(TRIES_FROM_ADDRESS, `${email} ${ip}`);
  await ctx.limits.consume(TRIES_ON_ACCOUNT, email);
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user || !(await passwordMatches(user.passwordHash, password))) throw wrongCredentials();
  await forgetSignInTries(ctx, email, ip);
  return ctx.write(async tx => {
    if (!(await stillHasPassword(tx, user.id, user.passwordHash))) throw wrongCredentials();
    return admit(tx, user.id);
  });
}

/** Ends every session of the account, and starts a new one. */
export async function replacePassword(
  tx: Tx,
  userId: string,
  passwordHash: string
): Promise<SignedIn> {
  await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await endSessions(tx, [userId]);
  await retireCodes(tx, userId);
  return admit(tx, userId);
}

export async function changePassword(
  ctx: Context,
  userId: string,
  { currentPassword, password }: { currentPassword: string; password: string }
): Promise<SignedIn> {
  await ctx.limits.consume(PASSWORD_CHANGES, userId);
  const current = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const wrong = invalid('That is not your current password.', 'currentPassword');
  if (!(await passwordMatches(current.passwordHash, currentPassword))) throw wrong;
  const passwordHash = await hashPassword(password);
  return ctx.write(async tx => {
    if (!(await stillHasPassword(tx, userId, current.passwordHash))) throw wrong;
    return replacePassword(tx, userId, passwordHash);
  });
}
