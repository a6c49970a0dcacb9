// Groups, the roster's classes, and finding people to talk to.
import * as z from 'zod';
import {
  CONVERSATION_ROLES,
  GROUP_TYPES,
  MAX_GROUP_MEMBERS,
  type GroupType,
} from './conversations';
import { id, idParams, openEnum, text } from './fields';
import { done, pageOf, pageQuery, route } from './http';
import { MEMBER_ROLES, person, type MemberRole } from './people';
import { searchQuery } from './search';

export const GROUP_IS_FULL = `A group can have at most ${MAX_GROUP_MEMBERS.toLocaleString('en')} members.`;

export const creatableTypes = (role: MemberRole): readonly GroupType[] =>
  role === 'staff' ? ['course', 'class', 'office', 'custom'] : ['course', 'custom'];

/** Who may see the roster's classes, and add people by class or by member number. */
export const worksWithRoster = (member: { role: MemberRole; isAdmin: boolean }): boolean =>
  member.role === 'staff' || member.isAdmin;

const MAX_NAMED = 10;

/** "A, B, C and 12 more". */
export function nameSome(names: string[]): string {
  const rest = names.length - MAX_NAMED;
  return names.slice(0, MAX_NAMED).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

/** Reads a list as it is pasted from a spreadsheet, a document or a chat. Leading zeros stay. */
export const splitMemberNumbers = (pasted: string): string[] => [
  ...new Set(
    pasted
      .normalize('NFKC')
      .toUpperCase()
      .match(/[^\s,;|、。"'“”‘’\u200b-\u200f\u202a-\u202e]+/g)
  ),
];

/** The code in a join link, wherever the link sits in the text. */
export const joinCodeIn = (link: string): string | undefined =>
  /\/join\/([\w-]{1,64})/.exec(link)?.[1];

/** A person with enough beside the name to tell namesakes apart. */
export const listedPerson = person.extend({
  major: z.string().nullable(),
  /** A student's class. */
  className: z.string().nullable(),
});
export type ListedPerson = z.infer<typeof listedPerson>;

export const groupMember = listedPerson.extend({
  groupRole: openEnum(CONVERSATION_ROLES, 'member'),
  suspended: z.boolean(),
});
export type GroupMember = z.infer<typeof groupMember>;

const groupSummary = z.object({
  id: z.string(),
  name: z.string(),
  type: openEnum(GROUP_TYPES, 'custom'),
  memberCount: z.number(),
  /** Null while the group has no owner, or a suspended one. */
  ownerName: z.string().nullable(),
});
export type GroupSummary = z.infer<typeof groupSummary>;

export const groupRights = z.object({
  rename: z.boolean(),
  changeMembers: z.boolean(),
  /** Appoint admins, and remove them. */
  changeAdmins: z.boolean(),
  nameOwner: z.boolean(),
  /** Become the owner of a group that has no active one. */
  takeOver: z.boolean(),
  replaceCode: z.boolean(),
  seePlaces: z.boolean(),
});
export type GroupRights = z.infer<typeof groupRights>;

export const group = groupSummary.extend({
  /** Null for a school admin who looks at a class that they are not in. */
  myRole: openEnum(CONVERSATION_ROLES, 'member').nullable(),
  /** People who hold a place and have not verified yet. */
  placeCount: z.number(),
  /** Null for a class group. */
  joinUrl: z.string().nullable(),
  can: groupRights,
});
export type Group = z.infer<typeof group>;

export const rosterClass = groupSummary.extend({
  /** Its students on the roster, verified or not. */
  studentCount: z.number(),
  /** Nobody runs it yet, so a member of staff who creates its group becomes the owner. */
  unclaimed: z.boolean(),
});
export type RosterClass = z.infer<typeof rosterClass>;

export const groupName = text('The name', 40).refine(
  name => !/[\r\n]/.test(name),
  'The name must be one line.'
);
// Wider than a real number, so that a stray word in a pasted list is named and fails nothing.
const memberNos = z
  .array(text('A member number', 200).normalize('NFKC').toUpperCase())
  .max(MAX_GROUP_MEMBERS, GROUP_IS_FULL);

/** Whom to add. Only staff can name classes and member numbers. */
export const additions = z.object({
  userIds: z.array(id).max(MAX_GROUP_MEMBERS, GROUP_IS_FULL).default([]),
  classIds: z.array(id).max(100, 'Add at most 100 classes at a time.').default([]),
  memberNos: memberNos.default([]),
});
export type Additions = z.output<typeof additions>;

export const newGroup = additions.extend({
  id,
  type: z.enum(GROUP_TYPES, 'Choose a type: class, office, course or custom.'),
  name: groupName,
});
export type NewGroup = z.output<typeof newGroup>;

const memberParams = idParams.extend({ userId: id });
const codeParams = z.object({ code: text('The code', 64) });
const oneGroup = z.object({ group });

export const peopleRoutes = {
  search: route({
    method: 'GET',
    path: '/people',
    summary: 'Verified members of my school, by any part of the name.',
    query: searchQuery.extend({
      role: z.enum(MEMBER_ROLES, 'The role is "student" or "staff".').optional(),
    }),
    reply: pageOf(listedPerson),
  }),
  classes: route({
    method: 'GET',
    path: '/classes',
    summary: "The roster's classes, by name. For staff and school admins.",
    query: searchQuery,
    reply: pageOf(rosterClass),
  }),
  checkNumbers: route({
    method: 'POST',
    path: '/people/check-numbers',
    summary: 'Which member numbers can be added to a group. For staff and school admins.',
    body: z.object({ memberNos }),
    reply: z.object({ found: z.array(z.string()), unknown: z.array(z.string()) }),
  }),
};

export const groupRoutes = {
  create: route({
    method: 'POST',
    path: '/groups',
    summary: "Create a group. A class group named after a roster class takes over that class's.",
    body: newGroup,
    reply: oneGroup,
  }),
  info: route({
    method: 'GET',
    path: '/groups/:id',
    summary: 'A group, and what I may do in it.',
    params: idParams,
    reply: oneGroup,
  }),
  rename: route({
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Rename a group.',
    params: idParams,
    body: z.object({ name: groupName }),
    reply: done,
  }),
  members: route({
    method: 'GET',
    path: '/groups/:id/members',
    summary: 'Its members: the owner, the admins, then the rest by name.',
    params: idParams,
    query: searchQuery,
    reply: pageOf(groupMember),
  }),
  addMembers: route({
    method: 'POST',
    path: '/groups/:id/members',
    summary: 'Add people. Those who have not verified hold a place.',
    params: idParams,
    body: additions,
    reply: z.object({ joined: z.number(), placesHeld: z.number() }),
  }),
  removeMember: route({
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    summary: 'Remove a member, who then cannot come back by the join code.',
    params: memberParams,
    reply: done,
  }),
  setRole: route({
    method: 'PUT',
    path: '/groups/:id/members/:userId/role',
    summary: 'Make a member an admin, or an ordinary member again.',
    params: memberParams,
    body: z.object({ role: z.enum(['admin', 'member'], 'The role is "admin" or "member".') }),
    reply: done,
  }),
  setOwner: route({
    method: 'PUT',
    path: '/groups/:id/owner',
    summary: 'Hand a group over, or take over one whose owner is suspended.',
    params: idParams,
    body: z.object({ userId: id }),
    reply: done,
  }),
  leave: route({
    method: 'POST',
    path: '/groups/:id/leave',
    summary: 'Leave a group.',
    params: idParams,
    reply: done,
  }),
  places: route({
    method: 'GET',
    path: '/groups/:id/places',
    summary: 'Those who hold a place and have not verified yet. Each id is a roster entry.',
    params: idParams,
    query: pageQuery,
    reply: pageOf(listedPerson),
  }),
  removePlace: route({
    method: 'DELETE',
    path: '/groups/:id/places/:entryId',
    summary: 'Give up a held place.',
    params: idParams.extend({ entryId: id }),
    reply: done,
  }),
  replaceCode: route({
    method: 'POST',
    path: '/groups/:id/code',
    summary: 'Replace the join code. The old one stops working.',
    params: idParams,
    reply: done,
  }),
  preview: route({
    method: 'GET',
    path: '/join/:code',
    summary: 'The group behind a join code, inside my school.',
    params: codeParams,
    reply: z.object({ group: groupSummary, isMember: z.boolean() }),
  }),
  join: route({
    method: 'POST',
    path: '/join/:code',
    summary: 'Join by a code.',
    params: codeParams,
    reply: z.object({ id: z.string() }),
  }),
};
