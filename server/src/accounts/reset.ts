// A forgotten password.
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { CODE_MINUTES, mailCode, noCodeWaiting, tryCode } from './codes';
import { forgetSignInTries, replacePassword, type Credentials, type SignedIn } from './credentials';
import { hashPassword } from './passwords';

const findAccount = (
  ctx: Context,
  email: string
): Promise<{ id: string; schoolEmail: string | null } | undefined> =>
  ctx.db
    .selectFrom('users')
    .select(['id', 'schoolEmail'])
    .where('email', '=', email)
    .where('status', '<>', 'suspended')
    .executeTakeFirst();

export async function startReset(ctx: Context, email: string): Promise<void> {
  const user = await findAccount(ctx, email);
  if (!user) return;
  const sentTo = user.schoolEmail ?? email;
  await mailCode(ctx, { userId: user.id, purpose: 'reset', entryId: null, sentTo }, digits => ({
    subject: 'Your Campus password reset code',
    text:
      `Your password reset code is ${digits}. It lasts ${CODE_MINUTES} minutes.\n\n` +
      'If you did not ask for it, ignore this e-mail: your password has not changed.',
  }));
}

export async function confirmReset(
  ctx: Context,
  { email, code, password }: Credentials & { code: string },
  ip: string
): Promise<SignedIn> {
  const user = await findAccount(ctx, email);
  if (!user) throw noCodeWaiting();
  const passwordHash = await hashPassword(password);
  const outcome = await ctx.write(async tx => {
    const tried = await tryCode(tx, { userId: user.id, purpose: 'reset' }, code);
    if (tried instanceof Refusal) return tried;
    const { schoolEmail } = await tx.db
      .selectFrom('users')
      .select('schoolEmail')
      .where('id', '=', user.id)
      .executeTakeFirstOrThrow();
    // A code that went to the sign-in address is no key to an account that has verified since.
    if (tried.sentTo !== (schoolEmail ?? email)) return noCodeWaiting();
    return replacePassword(tx, user.id, passwordHash);
  });
  if (outcome instanceof Refusal) throw outcome;
  await forgetSignInTries(ctx, email, ip);
  return outcome;
}
