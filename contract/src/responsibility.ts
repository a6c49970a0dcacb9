// The responsibility list: which organisation answers for each service need, and how far it is.
import * as z from 'zod';
import { id, idParams, openEnum, optionalText, text } from './fields';
import { pageOf, pageQuery, route } from './http';

export const ITEM_LEVELS = ['school', 'college'] as const;
export type ItemLevel = (typeof ITEM_LEVELS)[number];

export const ITEM_STATUSES = ['planned', 'building', 'live', 'improving'] as const;
export type ItemStatus = (typeof ITEM_STATUSES)[number];

const level = z.enum(ITEM_LEVELS, 'Choose the school or the college level.');
const status = z.enum(ITEM_STATUSES, 'Choose planned, building, live or improving.');
const named = z.object({ id: z.string(), name: z.string() });

export const responsibilityItem = z.object({
  id: z.string(),
  level: openEnum(ITEM_LEVELS, 'school'),
  owner: named,
  service: named.extend({ useful: z.number(), notUseful: z.number() }).nullable(),
  need: z.string(),
  status: openEnum(ITEM_STATUSES, 'planned'),
  note: z.string(),
  updatedAt: z.number(),
});
export type ResponsibilityItem = z.infer<typeof responsibilityItem>;

export const itemFields = z.object({
  need: text('The need', 300),
  level,
  ownerOrgId: z.string('Choose the organisation that answers for it.').pipe(id),
  serviceId: id.nullable(),
  status,
  note: optionalText('The notes', 4000),
});
export type ItemFields = z.infer<typeof itemFields>;

const itemFilter = z.object({ level, status, ownerOrgId: id }).partial();
export type ItemFilter = z.infer<typeof itemFilter>;

const oneItem = z.object({ item: responsibilityItem });

export const responsibilityRoutes = {
  list: route({
    method: 'GET',
    path: '/admin/responsibility',
    summary: 'The responsibility list, newest first, by level, owner and status.',
    access: 'admin',
    query: pageQuery.extend(itemFilter.shape),
    reply: pageOf(responsibilityItem),
  }),
  get: route({
    method: 'GET',
    path: '/admin/responsibility/:id',
    summary: 'One item.',
    access: 'admin',
    params: idParams,
    reply: oneItem,
  }),
  create: route({
    method: 'POST',
    path: '/admin/responsibility',
    summary: 'Add an item.',
    access: 'admin',
    body: itemFields.extend({ id }),
    reply: oneItem,
  }),
  update: route({
    method: 'PATCH',
    path: '/admin/responsibility/:id',
    summary: "Change an item's status, notes or other fields.",
    access: 'admin',
    params: idParams,
    body: itemFields.partial(),
    reply: oneItem,
  }),
};
