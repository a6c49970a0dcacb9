// Organisation accounts: the school's matrix, following, roles and branding.
import * as z from 'zod';
import { ORG_KINDS } from './conversations';
import { id, idParams, openEnum, optionalText, text, webAddress } from './fields';
import { done, pageOf, pageQuery, route } from './http';
import { person } from './people';
import { searchQuery } from './search';
import { uploadUrl } from './uploads';

export const ORG_ROLES = ['owner', 'editor', 'moderator'] as const;
export type OrgRole = (typeof ORG_ROLES)[number];

const RIGHTS = {
  /** Posts and notices. */
  publish: ['owner', 'editor'],
  hideComments: ['owner', 'moderator'],
  /** Roles, branding and forced following. */
  configure: ['owner'],
} satisfies Record<string, OrgRole[]>;
export type OrgRight = keyof typeof RIGHTS;

export const rolesWith = (right: OrgRight): OrgRole[] => RIGHTS[right];
export const roleAllows = (role: OrgRole | null | undefined, right: OrgRight): boolean =>
  rolesWith(right).some(allowed => allowed === role);

export const MAX_ORG_NAME_LENGTH = 100;
export const MAX_MENU_LINKS = 6;
export const DEFAULT_ORG_COLOR = '#0D7377';

/** Whom an account can make follow it: nobody, everyone, or the roster unit with that id. */
export const NO_SCOPE = 'none';
export const WHOLE_SCHOOL = 'school';

export const orgSummary = z.object({
  id: z.string(),
  name: z.string(),
  kind: openEnum(ORG_KINDS, 'department'),
  intro: z.string(),
  color: z.string(),
  followers: z.number(),
  following: z.boolean(),
  myRole: openEnum(ORG_ROLES, 'moderator').nullable(),
});
export type OrgSummary = z.infer<typeof orgSummary>;

const recommendedOrg = orgSummary.extend({
  /** Its followers who share my major or my grade. */
  peers: z.number(),
});
export type RecommendedOrg = z.infer<typeof recommendedOrg>;

const menuLink = z.object({ label: text('The label', 30), url: webAddress('The link') });
export type MenuLink = z.infer<typeof menuLink>;

export const org = orgSummary.extend({
  bannerUrl: z.string().nullable(),
  menuLinks: z.array(z.object({ label: z.string(), url: z.string() })),
  /** I am in its forced-follow scope. */
  forced: z.boolean(),
  scope: z.string(),
  /** The roster unit's name, when `scope` is one. */
  unitName: z.string().nullable(),
  forcing: z.boolean(),
});
export type Org = z.infer<typeof org>;
const oneOrg = z.object({ org });

const roleHolder = person.extend({
  orgRole: openEnum(ORG_ROLES, 'moderator'),
  suspended: z.boolean(),
});
export type RoleHolder = z.infer<typeof roleHolder>;

export const branding = z.object({
  intro: optionalText('The introduction', 500),
  color: z
    .string('Enter a colour such as #0D7377.')
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'Enter a colour such as #0D7377.'),
  bannerUrl: uploadUrl.nullable(),
  menuLinks: z
    .array(menuLink)
    .max(MAX_MENU_LINKS, `An account can have at most ${MAX_MENU_LINKS} menu links.`),
});
export type Branding = z.infer<typeof branding>;

export const orgCharter = z.object({
  name: text('The name', MAX_ORG_NAME_LENGTH),
  kind: z.enum(ORG_KINDS, 'Choose a department, college, club or company.'),
  scope: z.union(
    [z.enum([NO_SCOPE, WHOLE_SCHOOL]), id],
    'The scope must be "none", "school" or the id of a roster unit.'
  ),
});
export type OrgCharter = z.infer<typeof orgCharter>;

const roleParams = z.object({ id, userId: id });

export const orgRoutes = {
  list: route({
    method: 'GET',
    path: '/orgs',
    summary: "The school's accounts, by kind and then by name.",
    query: searchQuery,
    reply: pageOf(orgSummary),
  }),
  mine: route({
    method: 'GET',
    path: '/me/orgs',
    summary: 'The accounts in which I hold a role, by kind and then by name.',
    query: pageQuery,
    reply: pageOf(orgSummary),
  }),
  recommended: route({
    method: 'GET',
    path: '/me/recommended-orgs',
    summary: 'Accounts that I do not follow, ranked by followers who share my major or grade.',
    reply: z.object({ orgs: z.array(recommendedOrg) }),
  }),
  get: route({
    method: 'GET',
    path: '/orgs/:id',
    summary: "An account's page.",
    params: idParams,
    reply: oneOrg,
  }),
  follow: route({
    method: 'PUT',
    path: '/orgs/:id/follow',
    summary: 'Follow or unfollow. Forced members and holders of a role cannot unfollow.',
    params: idParams,
    body: z.object({ following: z.boolean('"following" must be true or false.') }),
    reply: oneOrg,
  }),
  configure: route({
    method: 'PATCH',
    path: '/orgs/:id',
    summary: 'Change the branding or switch forced following, as an owner.',
    params: idParams,
    body: branding.extend({ forcing: z.boolean('"forcing" must be true or false.') }).partial(),
    reply: oneOrg,
  }),
  roles: route({
    method: 'GET',
    path: '/orgs/:id/roles',
    summary: 'Who holds a role, for its holders and school admins.',
    params: idParams,
    query: pageQuery,
    reply: pageOf(roleHolder),
  }),
  setRole: route({
    method: 'PUT',
    path: '/orgs/:id/roles/:userId',
    summary: 'Give a member a role or change it, as an owner. The last owner stays one.',
    params: roleParams,
    body: z.object({ role: z.enum(ORG_ROLES, 'Choose owner, editor or moderator.') }),
    reply: done,
  }),
  removeRole: route({
    method: 'DELETE',
    path: '/orgs/:id/roles/:userId',
    summary: "Take a role away as an owner, or give up one's own. The last owner stays one.",
    params: roleParams,
    reply: done,
  }),
  units: route({
    method: 'GET',
    path: '/admin/org-units',
    summary: 'The roster units that an account can be tied to.',
    access: 'admin',
    query: searchQuery,
    reply: pageOf(z.object({ id: z.string(), name: z.string(), people: z.number() })),
  }),
  create: route({
    method: 'POST',
    path: '/admin/orgs',
    summary: 'Create an account, owned by the caller until they name an owner.',
    access: 'admin',
    body: orgCharter.extend({ id }),
    reply: oneOrg,
  }),
  amend: route({
    method: 'PUT',
    path: '/admin/orgs/:id',
    summary: "Change an account's name, kind or forced-follow scope.",
    access: 'admin',
    params: idParams,
    body: orgCharter,
    reply: oneOrg,
  }),
  replaceOwner: route({
    method: 'PUT',
    path: '/admin/orgs/:id/owner',
    summary: "Make a member the account's only owner.",
    access: 'admin',
    params: idParams,
    body: z.object({ userId: id }),
    reply: done,
  }),
};
