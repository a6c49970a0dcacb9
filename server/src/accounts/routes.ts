import { accountRoutes } from '@campus/contract/accounts';
import type { Context } from '../context';
import type { Serve } from '../http/api';
import type { RateLimit } from '../http/rate-limits';
import { changePassword, signIn, signUp } from './credentials';
import { readAccount, updateProfile } from './profile';
import { confirmReset, startReset } from './reset';
import { listSchools } from './schools';
import { endSessions } from './sessions';
import { confirmVerification, startVerification } from './verification';

// A whole campus shares a few addresses, so this only stops a flood.
const PUBLIC_CALLS: RateLimit = { what: 'requests from this network', max: 3000, perMinutes: 1 };

export function serveAccounts(serve: Serve, ctx: Context): void {
  serve(accountRoutes.signUp, async ({ body, request }) => {
    await ctx.limits.consume(PUBLIC_CALLS, request.ip);
    return signUp(ctx, body);
  });
  serve(accountRoutes.signIn, async ({ body, request }) => {
    await ctx.limits.consume(PUBLIC_CALLS, request.ip);
    return signIn(ctx, body, request.ip);
  });
  serve(accountRoutes.signOut, async ({ session }) => {
    await ctx.write(tx => endSessions(tx, [session.userId], session.id));
    return {};
  });
  serve(accountRoutes.changePassword, ({ session, body }) =>
    changePassword(ctx, session.userId, body)
  );
  serve(accountRoutes.startReset, async ({ body, request }) => {
    await ctx.limits.consume(PUBLIC_CALLS, request.ip);
    await startReset(ctx, body.email);
    return {};
  });
  serve(accountRoutes.confirmReset, async ({ body, request }) => {
    await ctx.limits.consume(PUBLIC_CALLS, request.ip);
    return confirmReset(ctx, body, request.ip);
  });
  serve(accountRoutes.schools, async () => ({ schools: await listSchools(ctx.db) }));
  serve(accountRoutes.startVerify, ({ session, body }) =>
    startVerification(ctx, session.userId, body)
  );
  serve(accountRoutes.confirmVerify, async ({ session, body }) => ({
    user: await confirmVerification(ctx, session.userId, body.code),
  }));
  serve(accountRoutes.me, async ({ session }) => ({
    user: await readAccount(ctx.db, session.userId),
  }));
  serve(accountRoutes.updateMe, async ({ member, body }) => ({
    user: await updateProfile(ctx, member, body),
  }));
}
