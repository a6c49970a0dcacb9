// Who may see a group, and what each of them may do in it.
import type { ConversationRole, GroupType } from '@campus/contract/conversations';
import { worksWithRoster, type GroupRights, type GroupSummary } from '@campus/contract/groups';
import { sql } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import { forbidden, notFound } from '../http/refusal';

export interface OpenGroup extends GroupSummary {
  joinCode: string | null;
  myRole: ConversationRole | null;
  can: GroupRights;
}

/** For a query on `conversations`. The first condition on `role` picks the managers' index. */
export const activeOwner = sql`members as owner join users on users.id = owner."userId"
  where owner."conversationId" = conversations.id
    and owner.role <> 'member' and owner.role = 'owner' and users.status = 'verified'`;

export const GROUP_SUMMARY = [
  'conversations.id',
  'title as name',
  sql<GroupType>`"groupType"`.as('type'),
  'memberCount',
  sql<string | null>`(select "displayName" from ${activeOwner})`.as('ownerName'),
] as const;

export async function roleIn(
  db: Db,
  groupId: string,
  userId: string
): Promise<ConversationRole | null> {
  const row = await db
    .selectFrom('members')
    .select('role')
    .where('conversationId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.role ?? null;
}

/** Whether anyone else with one of these roles is in the group and not suspended. */
export async function hasOthers(
  db: Db,
  groupId: string,
  userId: string,
  roles: readonly ConversationRole[]
): Promise<boolean> {
  const other = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('userId')
    .where('conversationId', '=', groupId)
    .where('userId', '<>', userId)
    .where('members.role', 'in', roles)
    .where('status', '=', 'verified')
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

export function requireRosterAccess(member: Member, action: string): void {
  if (!worksWithRoster(member)) throw forbidden(`Only staff can ${action}.`);
}

function classRights(member: Member, role: OpenGroup['myRole'], ownerless: boolean): GroupRights {
  const leads = member.isAdmin || role === 'owner';
  return {
    // The name is the roster's, and the next import has to use it too.
    rename: member.isAdmin,
    changeMembers: worksWithRoster(member),
    changeAdmins: leads,
    nameOwner: leads,
    takeOver: ownerless && member.role === 'staff',
    replaceCode: false,
    seePlaces: worksWithRoster(member),
  };
}

function ordinaryRights(member: Member, role: OpenGroup['myRole'], takeOver: boolean): GroupRights {
  const [owns, manages] = [role === 'owner', role !== 'member'];
  return {
    rename: manages,
    changeMembers: manages,
    changeAdmins: owns,
    nameOwner: owns,
    takeOver,
    replaceCode: owns,
    seePlaces: manages && worksWithRoster(member),
  };
}

/** A group is open to its members. A class group is also open to the school's admins. */
async function findGroup(db: Db, member: Member, id: string): Promise<OpenGroup | undefined> {
  const group = await db
    .selectFrom('conversations')
    .select([...GROUP_SUMMARY, 'joinCode'])
    .where('id', '=', id)
    .where('schoolId', '=', member.schoolId)
    .where('kind', '=', 'group')
    .executeTakeFirst();
  if (!group) return undefined;
  const myRole = await roleIn(db, id, member.id);
  const ownerless = group.ownerName === null;
  if (group.type === 'class') {
    if (!myRole && !member.isAdmin) return undefined;
    return { ...group, myRole, can: classRights(member, myRole, ownerless) };
  }
  if (!myRole) return undefined;
  // The admins come first. With none left, any member can keep the group going.
  const takeOver =
    ownerless && (myRole === 'admin' || !(await hasOthers(db, id, member.id, ['admin'])));
  return { ...group, myRole, can: ordinaryRights(member, myRole, takeOver) };
}

const OWNER = "the group's owner";
const MANAGERS = "the group's owner and admins";
const CLASS_STAFF = "the class's staff and school admins";
const CLASS_OWNER = "the class's owner and school admins";

const REFUSALS: Record<keyof GroupRights, [action: string, who: string, whoInClass: string]> = {
  rename: ['rename it', MANAGERS, 'a school admin'],
  changeMembers: ['add or remove members', MANAGERS, CLASS_STAFF],
  changeAdmins: ['appoint or remove its admins', OWNER, CLASS_OWNER],
  nameOwner: ['hand it over', OWNER, CLASS_OWNER],
  takeOver: ['take it over', "the group's admins", CLASS_STAFF],
  replaceCode: ['replace the join code', OWNER, CLASS_OWNER],
  seePlaces: ['see held places', 'staff who run the group', CLASS_STAFF],
};

export function requireRight(group: OpenGroup, right: keyof GroupRights): void {
  if (group.can[right]) return;
  const [action, who, whoInClass] = REFUSALS[right];
  throw forbidden(`Only ${group.type === 'class' ? whoInClass : who} can ${action}.`);
}

export async function requireGroup(
  db: Db,
  member: Member,
  id: string,
  right?: keyof GroupRights
): Promise<OpenGroup> {
  const group = await findGroup(db, member, id);
  if (!group) throw notFound('group');
  if (right) requireRight(group, right);
  return group;
}
