import { randomUUID } from 'node:crypto';
import { orgRoutes } from '@campus/contract/orgs';
import { chunksOf } from '../../db/values';

export const addAdmin = (campus, options = {}) =>
  campus.addMember('Ada Admin', { role: 'staff', isAdmin: true, ...options });

export async function addOrg(admin, name, more = {}) {
  const body = { id: randomUUID(), name, kind: 'club', scope: 'none', ...more };
  return (await admin.call(orgRoutes.create, { body })).org.id;
}

export const addUnit = (campus, name, members, schoolId = campus.schoolId) =>
  campus.ctx.write(async ({ db }) => {
    const unitId = randomUUID();
    await db.insertInto('roster_units').values({ id: unitId, schoolId, name }).execute();
    for (const { entryId } of members)
      await db.insertInto('roster_entry_units').values({ entryId, unitId }).execute();
    return unitId;
  });

/** Many verified members at once, who cannot sign in. */
export async function addCrowd(campus, count, tags = {}) {
  const ids = Array.from({ length: count }, () => randomUUID());
  const shared = id => ({ id, schoolId: campus.schoolId, email: `${id}@test.example` });
  for (const chunk of chunksOf(ids)) {
    await campus.ctx.write(async ({ db, now }) => {
      const account = { passwordHash: '', status: 'verified', createdAt: now };
      const entry = { ...tags, realName: 'Someone', role: 'student' };
      await db
        .insertInto('users')
        .values(chunk.map(id => ({ ...shared(id), ...account })))
        .execute();
      await db
        .insertInto('roster_entries')
        .values(chunk.map(id => ({ ...shared(id), ...entry, memberNo: id, userId: id })))
        .execute();
    });
  }
  return ids;
}

export const orgSeenBy = async (member, id) =>
  (await member.call(orgRoutes.get, { params: { id } })).org;

export const follow = (member, id, following = true) =>
  member.attempt(orgRoutes.follow, { params: { id }, body: { following } });

export const giveRole = (caller, id, { id: userId }, role) =>
  caller.attempt(orgRoutes.setRole, { params: { id, userId }, body: { role } });
