// Tokens, and who is behind one.
import { createHash, randomBytes } from 'node:crypto';
import type { AccountStatus } from '@campus/contract/accounts';
import type { MemberRole } from '@campus/contract/people';
import { DAY } from '@campus/contract/time';
import type { Context } from '../context';
import type { Tx } from '../db/writer';
import { forbidden, Refusal } from '../http/refusal';
import type { Job } from '../jobs/scheduler';

const IDLE_LIMIT_MS = 30 * DAY;

/** A verified member, as the rules see the caller. */
export interface Member {
  id: string;
  schoolId: string;
  role: MemberRole;
  isAdmin: boolean;
}

export interface Session {
  id: string;
  userId: string;
  status: AccountStatus;
  member: Member | undefined;
}

const sessionIdOf = (token: string): string => createHash('sha256').update(token).digest('hex');

export async function startSession({ db, now }: Tx, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: sessionIdOf(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/** Ends one session, or all of these accounts', and closes their sockets. */
export async function endSessions(tx: Tx, userIds: string[], sessionId?: string): Promise<void> {
  const all = tx.db.deleteFrom('sessions').where('userId', 'in', userIds);
  await (sessionId ? all.where('id', '=', sessionId) : all).execute();
  for (const userId of userIds) tx.announce({ type: 'signedOut', userId, sessionId });
}

export async function requireSession(ctx: Context, token: unknown): Promise<Session> {
  if (typeof token !== 'string') throw new Refusal(401, 'Sign in first.');
  const id = sessionIdOf(token);
  const now = ctx.clock.now();
  const row = await ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'lastUsedAt', 'status', 'schoolId', 'role', 'isAdmin'])
    .where('sessions.id', '=', id)
    .executeTakeFirst();
  if (!row || row.status === 'suspended' || row.lastUsedAt < now - IDLE_LIMIT_MS) {
    throw new Refusal(401, 'Your session has ended. Sign in again.');
  }
  if (row.lastUsedAt < now - DAY) {
    // Not awaited, so that reads go on while the disk is full; the next request tries again.
    ctx
      .write(tx =>
        tx.db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', id).execute()
      )
      .catch(() => undefined);
  }
  const { userId, status, schoolId, role, isAdmin } = row;
  const member =
    status === 'verified' && schoolId
      ? { id: userId, schoolId, role, isAdmin: isAdmin === 1 }
      : undefined;
  return { id, userId, status, member };
}

export function requireMember({ member }: Session): Member {
  if (!member) throw forbidden('Verify with your school first.');
  return member;
}

export const dropIdleSessions: Job = {
  name: 'drop-idle-sessions',
  everyMs: DAY,
  run: ctx =>
    ctx.write(({ db, now }) =>
      db
        .deleteFrom('sessions')
        .where('lastUsedAt', '<', now - IDLE_LIMIT_MS)
        .execute()
    ),
};
