// One's own account, as its owner sees it.
import type { Account, accountRoutes } from '@campus/contract/accounts';
import type { RouteRequest } from '@campus/contract/http';
import { tagsOf } from '@campus/contract/people';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { flag, type Flag } from '../db/values';
import type { Tx } from '../db/writer';
import { refreshDirectConversations } from '../messages/direct';
import { attachUploads, releaseUploads } from '../uploads/uses';
import type { Member } from './sessions';

export async function readAccount(db: Db, userId: string): Promise<Account> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const entry = await db
    .selectFrom('roster_entries')
    .innerJoin('schools', 'schools.id', 'roster_entries.schoolId')
    .select(['schoolId', 'schools.name', 'memberNo', 'grade', 'major', 'stage'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  const profile = entry && {
    displayName: user.displayName,
    avatarUrl: user.avatarUrl,
    role: user.role,
    school: { id: entry.schoolId, name: entry.name },
    memberNo: entry.memberNo,
    isAdmin: user.isAdmin === 1,
    tags: tagsOf(entry),
    notifications: {
      chatAlerts: user.chatAlerts === 1,
      noticeAlerts: user.noticeAlerts === 1,
      reminderEmails: user.reminderEmails === 1,
    },
  };
  return { id: user.id, email: user.email, status: user.status, profile: profile ?? null };
}

/** Has these members' devices read their account again. */
export function announceAccountChange(tx: Tx, userIds: string[]): void {
  if (!userIds.length) return;
  const payload = { revision: tx.revision };
  tx.announce({ type: 'toUsers', userIds, event: 'account:changed', payload });
}

const flagIfGiven = (value: boolean | undefined): Flag | undefined =>
  value === undefined ? undefined : flag(value);

export function updateProfile(
  ctx: Context,
  member: Member,
  { avatarUrl, ...settings }: RouteRequest<typeof accountRoutes.updateMe>['body']
): Promise<Account> {
  return ctx.write(async tx => {
    if (avatarUrl !== undefined) {
      const use = { kind: 'avatar', targetId: member.id } as const;
      const urls = avatarUrl ? [avatarUrl] : [];
      await attachUploads(tx, member, use, urls);
      await releaseUploads(ctx, tx, use, urls);
      await refreshDirectConversations(tx, member.id);
    }
    const changes = {
      avatarUrl,
      chatAlerts: flagIfGiven(settings.chatAlerts),
      noticeAlerts: flagIfGiven(settings.noticeAlerts),
      reminderEmails: flagIfGiven(settings.reminderEmails),
    };
    if (Object.values(changes).some(value => value !== undefined)) {
      await tx.db.updateTable('users').set(changes).where('id', '=', member.id).execute();
      announceAccountChange(tx, [member.id]);
    }
    return readAccount(tx.db, member.id);
  });
}
