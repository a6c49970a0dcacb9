// What members do with an account's page: follow it, and as its owner configure it.
import { NO_SCOPE, roleAllows, type Branding, type Org } from '@campus/contract/orgs';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import { forbidden } from '../http/refusal';
import { attachUploads, releaseUploads } from '../uploads/uses';
import { settleFollows } from './follows';
import { applyScope } from './forced-follows';
import { requireOrg } from './queries';

export function requireOwner({ myRole }: Org, action: string): void {
  if (!roleAllows(myRole, 'configure')) throw forbidden(`Only an account's owner can ${action}.`);
}

export async function followOrg(
  tx: Tx,
  member: Member,
  orgId: string,
  following: boolean
): Promise<Org> {
  await requireOrg(tx.db, member, orgId);
  await settleFollows(tx, member.schoolId, [member.id], { orgId, chosen: following });
  const org = await requireOrg(tx.db, member, orgId);
  if (org.following === following) return org;
  throw forbidden(
    org.forced
      ? `You belong to ${org.unitName ?? 'the school'}, so you cannot unfollow ${org.name}.`
      : `You hold a role in ${org.name}. Give it up before you unfollow.`
  );
}

export async function configureOrg(
  ctx: Context,
  tx: Tx,
  member: Member,
  orgId: string,
  changes: Partial<Branding & { forcing: boolean }>
): Promise<Org> {
  const before = await requireOrg(tx.db, member, orgId);
  requireOwner(before, 'change its settings');
  const { intro, color, bannerUrl, menuLinks, forcing } = { ...before, ...changes };
  if (changes.forcing && before.scope === NO_SCOPE) {
    throw forbidden('Only a school admin can tie an account to a roster unit or to the school.');
  }
  if (bannerUrl !== before.bannerUrl) {
    const use = { kind: 'banner', targetId: orgId } as const;
    const urls = bannerUrl ? [bannerUrl] : [];
    await attachUploads(tx, member, use, urls);
    await releaseUploads(ctx, tx, use, urls);
  }
  await tx.db
    .updateTable('orgs')
    .set({ intro, color, bannerUrl, menuLinks: JSON.stringify(menuLinks), forcing: flag(forcing) })
    .where('id', '=', orgId)
    .execute();
  if (forcing !== before.forcing) await applyScope(ctx, tx, orgId);
  return requireOrg(tx.db, member, orgId);
}
