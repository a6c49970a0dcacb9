import { randomUUID } from 'node:crypto';
import { groupRoutes, joinCodeIn, type Group } from '@campus/contract/groups';
import { chunksOf } from '../../db/values';
import type { TestCampus } from '../../testing/campus';
import type { TestMember } from '../../testing/seed';
import { createClassGroup, setClassPlaces } from '../places';

export const groupBody = (more: object = {}) => ({
  id: randomUUID(),
  type: 'course' as const,
  name: 'Algorithms',
  ...more,
});

export const create = async (owner: TestMember, more?: object) =>
  (await owner.call(groupRoutes.create, { body: groupBody(more) })).group;

export const info = async (member: TestMember, id: string) =>
  (await member.call(groupRoutes.info, { params: { id } })).group;

export const codeOf = (group: Group) => ({ params: { code: joinCodeIn(group.joinUrl!)! } });

/** "Name:role" for each member, in the list's order. */
export const rolesIn = async (member: TestMember, id: string) =>
  (await member.call(groupRoutes.members, { params: { id }, query: {} })).items.map(
    ({ displayName, groupRole }) => `${displayName}:${groupRole}`
  );

/** Roster entries that nobody has verified with. Returns their ids. */
export const addEntries = (campus: TestCampus, memberNos: string[]) =>
  campus.ctx.write(async ({ db }) => {
    const entries = memberNos.map(memberNo => ({
      id: randomUUID(),
      schoolId: campus.schoolId,
      memberNo,
      realName: `Person ${memberNo}`,
      email: `${memberNo}@test.example`,
      role: 'student' as const,
    }));
    for (const chunk of chunksOf(entries)) {
      await db.insertInto('roster_entries').values(chunk).execute();
    }
    return entries.map(entry => entry.id as string);
  });

/** A class as an import leaves it. */
export const addClass = (
  campus: TestCampus,
  name: string,
  ownerId: string | null,
  entryIds: string[]
) =>
  campus.ctx.write(async tx => {
    const id = await createClassGroup(tx, campus.schoolId, name, ownerId);
    await setClassPlaces(
      tx,
      entryIds.map(entryId => ({ entryId, classIds: [id] }))
    );
    return id;
  });

export const suspend = (campus: TestCampus, { id, entryId }: TestMember) =>
  campus.ctx.write(async ({ db }) => {
    await db.updateTable('users').set({ status: 'suspended' }).where('id', '=', id).execute();
    await db
      .updateTable('roster_entries')
      .set({ suspended: 1 })
      .where('id', '=', entryId)
      .execute();
  });

export const addPeople = (campus: TestCampus, ...names: string[]) =>
  Promise.all(
    names.map(name =>
      campus.addMember(name, {
        role: /^(Dr|Admin)/.test(name) ? 'staff' : 'student',
        isAdmin: name === 'Admin',
      })
    )
  );
