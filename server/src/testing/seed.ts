// Puts schools, members and conversations straight into the database, for tests of other things.
import { randomUUID } from 'node:crypto';
import type { GroupType, OrgKind } from '@campus/contract/conversations';
import type { MemberRole, Stage } from '@campus/contract/people';
import { hashSync } from '@node-rs/argon2';
import { startSession, type Member } from '../accounts/sessions';
import type { Context } from '../context';
import { flag } from '../db/values';
import { addMembers, createConversation, type NewConversation } from '../messages/membership';
import { createClient, type Client } from './client';

export const TEST_PASSWORD = 'correct horse';
const passwordHash = hashSync(TEST_PASSWORD, { memoryCost: 64, timeCost: 1 });

export interface TestMember extends Member, Client {
  name: string;
  email: string;
  memberNo: string;
  entryId: string;
  token: string;
}

export interface MemberOptions {
  schoolId?: string;
  role?: MemberRole;
  isAdmin?: boolean;
  grade?: number;
  major?: string;
  stage?: Stage;
}

export interface Seeder {
  /** The school that members join unless told otherwise. */
  schoolId: string;
  addSchool(name: string): Promise<string>;
  /** A verified, signed-in member with a roster entry. */
  addMember(name: string, options?: MemberOptions): Promise<TestMember>;
  addGroup(title: string, owner: Member, members: Member[], type?: GroupType): Promise<string>;
  /** An organisation's channel alone, with no account page behind it. */
  addChannel(title: string, editor: Member, followers: Member[], kind?: OrgKind): Promise<string>;
}

export async function createSeeder(url: string, write: Context['write']): Promise<Seeder> {
  let people = 0;
  const idsOf = (members: Member[]): string[] => members.map(member => member.id);

  const addSchool: Seeder['addSchool'] = name =>
    write(async ({ db, now }) => {
      const school = { id: randomUUID(), name, emailDomain: 'test.example', createdAt: now };
      await db.insertInto('schools').values(school).execute();
      return school.id;
    });
  const ownSchoolId = await addSchool('Test University');

  const addConversation = (
    values: Omit<NewConversation, 'schoolId'>,
    manager: Member,
    members: Member[]
  ): Promise<string> =>
    write(async tx => {
      const id = await createConversation(tx, { ...values, schoolId: manager.schoolId });
      await addMembers(tx, id, [manager.id], values.kind === 'group' ? 'owner' : 'admin');
      await addMembers(tx, id, idsOf(members));
      return id;
    });

  return {
    schoolId: ownSchoolId,
    addSchool,
    addMember: (
      name,
      { schoolId = ownSchoolId, role = 'student', isAdmin = false, ...tags } = {}
    ) =>
      write(async tx => {
        const [id, entryId, memberNo] = [randomUUID(), randomUUID(), `M${1000 + ++people}`];
        const email = `${memberNo.toLowerCase()}@test.example`;
        const shared = { schoolId, email, role };
        const account = {
          id,
          passwordHash,
          displayName: name,
          schoolEmail: email,
          createdAt: tx.now,
        };
        await tx.db
          .insertInto('users')
          .values({ ...shared, ...account, status: 'verified', isAdmin: flag(isAdmin) })
          .execute();
        await tx.db
          .insertInto('roster_entries')
          .values({ ...shared, ...tags, id: entryId, memberNo, realName: name, userId: id })
          .execute();
        const token = await startSession(tx, id);
        return {
          ...createClient(url, token),
          ...shared,
          id,
          isAdmin,
          name,
          memberNo,
          entryId,
          token,
        };
      }),
    addGroup: (title, owner, members, groupType = 'course') =>
      addConversation({ kind: 'group', title, groupType }, owner, members),
    addChannel: (title, editor, followers, orgKind = 'department') =>
      addConversation({ kind: 'channel', title, orgKind }, editor, followers),
  };
}
