// The rules for changing who runs an account.
import type { Page } from '@campus/contract/http';
import type { OrgRole, RoleHolder } from '@campus/contract/orgs';
import { requireSchoolmate } from '../accounts/schoolmates';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { mapPage, readPage } from '../http/paging';
import { forbidden } from '../http/refusal';
import { requireOwner } from './account';
import { requireOrg } from './queries';
import { storeRole } from './roles';

export async function listRoles(
  db: Db,
  member: Member,
  orgId: string,
  cursor: string | undefined
): Promise<Page<RoleHolder>> {
  const { myRole } = await requireOrg(db, member, orgId);
  if (!myRole && !member.isAdmin) throw forbidden('Only those who run an account see its roles.');
  const holders = db
    .selectFrom('org_roles')
    .innerJoin('users', 'users.id', 'org_roles.userId')
    .select(['id', 'displayName', 'avatarUrl', 'users.role', 'status', 'org_roles.role as orgRole'])
    .where('orgId', '=', orgId);
  const page = await readPage(holders, cursor, { texts: ['displayName', 'users.id'] });
  return mapPage(page, row => ({ ...row, suspended: row.status === 'suspended' }));
}

const ownersOf = (db: Db, orgId: string): Promise<{ id: string; status: string }[]> =>
  db
    .selectFrom('org_roles')
    .innerJoin('users', 'users.id', 'org_roles.userId')
    .select(['id', 'status'])
    .where('orgId', '=', orgId)
    .where('org_roles.role', '=', 'owner')
    .execute();

/** A suspended owner cannot run the account, so they do not count as another one. */
async function requireAnotherOwner(db: Db, orgId: string, userId: string): Promise<void> {
  const owners = await ownersOf(db, orgId);
  if (!owners.some(owner => owner.id === userId)) return;
  if (owners.some(owner => owner.id !== userId && owner.status === 'verified')) return;
  throw forbidden('The last owner cannot be removed. The account needs another owner first.');
}

/** With `null`, takes the role away. Anyone may give up their own. */
export async function changeRole(
  tx: Tx,
  member: Member,
  orgId: string,
  userId: string,
  role: OrgRole | null
): Promise<void> {
  const org = await requireOrg(tx.db, member, orgId);
  if (org.myRole && role !== 'owner') await requireAnotherOwner(tx.db, orgId, userId);
  if (role || userId !== member.id) requireOwner(org, 'change its roles');
  if (role) await requireSchoolmate(tx.db, member, userId);
  await storeRole(tx, { id: orgId, schoolId: member.schoolId }, userId, role);
}

export async function replaceOwner(
  tx: Tx,
  admin: Member,
  orgId: string,
  userId: string
): Promise<void> {
  await requireOrg(tx.db, admin, orgId);
  await requireSchoolmate(tx.db, admin, userId);
  const org = { id: orgId, schoolId: admin.schoolId };
  await storeRole(tx, org, userId, 'owner');
  for (const { id } of await ownersOf(tx.db, orgId)) {
    if (id !== userId) await storeRole(tx, org, id, null);
  }
}
