// A school admin's view of the roster's people, and what they can do to one.
import * as z from 'zod';
import { ACCOUNT_STATUSES } from './accounts';
import { id, idParams, openEnum, optionalText } from './fields';
import { pageOf, pageQuery, route } from './http';
import { MEMBER_ROLES, STAGES } from './people';
import { listing } from './roster';

export const rosterEntry = z.object({
  id: z.string(),
  memberNo: z.string(),
  realName: z.string(),
  email: z.string(),
  role: openEnum(MEMBER_ROLES, 'student'),
  grade: z.number().nullable(),
  major: z.string().nullable(),
  stage: z.enum(STAGES).nullable().catch(null),
  classes: z.array(z.string()),
  orgs: z.array(z.string()),
  /** `pending` until someone verifies with it. */
  status: openEnum(ACCOUNT_STATUSES, 'pending'),
  /** The account that verified with it. */
  userId: z.string().nullable(),
  /** Is a school admin, or becomes one on verifying. */
  isAdmin: z.boolean(),
});
export type RosterEntry = z.infer<typeof rosterEntry>;

export const MEMBER_FILTERS = ['all', ...ACCOUNT_STATUSES, 'admins'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

/** Unless `createMissing` is set, an unknown class or organisation answers 409: it may be a typo. */
export const entryForm = listing.extend({ createMissing: z.boolean().optional() });
export type EntryForm = z.infer<typeof entryForm>;

const onOneEntry = { access: 'admin', params: idParams, reply: rosterEntry } as const;

export const adminRoutes = {
  members: route({
    method: 'GET',
    path: '/admin/members',
    summary: 'The roster by member number, searched by name, number or e-mail address.',
    access: 'admin',
    query: pageQuery.extend({
      q: optionalText('The search', 100).default(''),
      filter: z.enum(MEMBER_FILTERS).default('all'),
    }),
    reply: pageOf(rosterEntry),
  }),
  addEntry: route({
    method: 'POST',
    path: '/admin/members',
    summary: 'Add one person to the roster.',
    access: 'admin',
    body: entryForm.extend({ id }),
    reply: rosterEntry,
  }),
  editEntry: route({
    ...onOneEntry,
    method: 'PATCH',
    path: '/admin/members/:id',
    summary: "Change a roster entry. Its member's name, groups, tags and follows change at once.",
    body: entryForm,
  }),
  setSuspended: route({
    ...onOneEntry,
    method: 'PUT',
    path: '/admin/members/:id/suspended',
    summary: 'Suspend a person, which ends their sessions, or restore them.',
    body: z.object({ suspended: z.boolean() }),
  }),
  setAdmin: route({
    ...onOneEntry,
    method: 'PUT',
    path: '/admin/members/:id/admin',
    summary: 'Appoint or remove a school admin. The last one cannot be removed.',
    body: z.object({ isAdmin: z.boolean() }),
  }),
  release: route({
    ...onOneEntry,
    method: 'POST',
    path: '/admin/members/:id/release',
    summary: 'Suspend the account `userId` for good, so that a new one can verify with the entry.',
    body: z.object({ userId: id }),
  }),
};
