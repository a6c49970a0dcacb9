// Who holds which role in an account. Callers check who may change that.
import type { OrgRole } from '@campus/contract/orgs';
import type { Db } from '../db/schema';
import { chunksOf } from '../db/values';
import type { Tx } from '../db/writer';
import { settleFollows } from './follows';

export async function orgRoleOf(db: Db, orgId: string, userId: string): Promise<OrgRole | null> {
  const held = await db
    .selectFrom('org_roles')
    .select('role')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return held?.role ?? null;
}

/** Gives, changes or, with `null`, ends a role. Holding one means following the account. */
export async function storeRole(
  tx: Tx,
  org: { id: string; schoolId: string },
  userId: string,
  role: OrgRole | null
): Promise<void> {
  const orgId = org.id;
  const previous = await tx.db
    .deleteFrom('org_roles')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .returning('role')
    .executeTakeFirst();
  if (!previous && !role) return;
  if (role) await tx.db.insertInto('org_roles').values({ orgId, userId, role }).execute();
  await settleFollows(tx, org.schoolId, [userId], { orgId });
}

/** Gives a school admin the accounts that were imported before any admin had verified. */
export async function adoptOwnerlessOrgs(tx: Tx, schoolId: string, adminId: string): Promise<void> {
  const ownerless = await tx.db
    .selectFrom('orgs')
    .select('id')
    .where('schoolId', '=', schoolId)
    .where('id', 'not in', eb =>
      eb.selectFrom('org_roles').select('orgId').where('role', '=', 'owner')
    )
    .execute();
  for (const chunk of chunksOf(ownerless)) {
    await tx.db
      .insertInto('org_roles')
      .values(chunk.map(({ id }) => ({ orgId: id, userId: adminId, role: 'owner' as const })))
      .onConflict(conflict => conflict.columns(['orgId', 'userId']).doUpdateSet({ role: 'owner' }))
      .execute();
  }
  if (ownerless.length) await settleFollows(tx, schoolId, [adminId]);
}
