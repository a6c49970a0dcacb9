// Campus services, their recommendation, and members' feedback on them.
import * as z from 'zod';
import { idParams, instant, optionalText, text, webAddress } from './fields';
import { done, pageOf, route } from './http';
import { TAG_KINDS } from './people';
import { searchQuery } from './search';

export const MAX_SERVICE_TAGS = 8;
export const MAX_TARGET_TAGS = 100;

export const service = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  url: z.string(),
  /** What it is about, such as `grades`. */
  serviceTags: z.array(z.string()),
  /** Whom it is for, as members' tags, such as `grade:3`. */
  targetTags: z.array(z.string()),
  dueAt: z.number().nullable(),
  /** My feedback, if I gave any. */
  useful: z.boolean().nullable(),
});
export type Service = z.infer<typeof service>;

const recommendation = service.extend({
  score: z.number(),
  sharedTags: z.array(z.string()),
  dueSoon: z.boolean(),
});
export type Recommendation = z.infer<typeof recommendation>;

const distinct = (tags: string[]): string[] => [...new Set(tags)];
const serviceTag = text('A tag', 30).toLowerCase();
const targetTags = z
  .array(
    text('A target tag', 200).regex(
      new RegExp(`^(${TAG_KINDS.join('|')}):.`),
      'A target tag is a grade, major or stage, such as "grade:3".'
    )
  )
  .max(MAX_TARGET_TAGS, `A service can have at most ${MAX_TARGET_TAGS} target tags.`)
  .overwrite(distinct);

export const serviceFields = z.object({
  name: text('The name', 80),
  description: optionalText('The description', 2000),
  url: webAddress('The link'),
  serviceTags: z
    .array(serviceTag)
    .max(MAX_SERVICE_TAGS, `A service can have at most ${MAX_SERVICE_TAGS} tags.`)
    .overwrite(distinct),
  targetTags,
  dueAt: instant.nullable(),
});
export type ServiceFields = z.infer<typeof serviceFields>;

/** The people on the roster who have exactly these tags. */
const cohort = z.object({ tags: z.array(z.string()), people: z.number() });
export type Cohort = z.infer<typeof cohort>;

const oneService = z.object({ service });

export const serviceRoutes = {
  recommended: route({
    method: 'GET',
    path: '/me/recommended-services',
    summary: 'My five best-scoring services, each with its reasons.',
    reply: z.object({ services: z.array(recommendation) }),
  }),
  list: route({
    method: 'GET',
    path: '/services',
    summary: "The school's services by name, or those with one tag.",
    query: searchQuery.extend({ tag: serviceTag.optional() }),
    reply: pageOf(service),
  }),
  tags: route({
    method: 'GET',
    path: '/service-tags',
    summary: 'The tags that services have, the most used first.',
    reply: z.object({ tags: z.array(z.string()) }),
  }),
  get: route({
    method: 'GET',
    path: '/services/:id',
    summary: 'One service.',
    params: idParams,
    reply: oneService,
  }),
  rate: route({
    method: 'PUT',
    path: '/services/:id/feedback',
    summary: 'Mark a service as useful or not useful, or take that back with null.',
    params: idParams,
    body: z.object({ useful: z.boolean('"useful" must be true, false or null.').nullable() }),
    reply: oneService,
  }),
  cohorts: route({
    method: 'GET',
    path: '/admin/cohorts',
    summary: "Each combination of tags on the school's roster, with its number of people.",
    access: 'admin',
    reply: z.object({ cohorts: z.array(cohort) }),
  }),
  save: route({
    method: 'PUT',
    path: '/admin/services/:id',
    summary: 'Create or change a service. Members whose score first reaches 4 get a notice.',
    access: 'admin',
    params: idParams,
    body: serviceFields,
    reply: oneService,
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/services/:id',
    summary: 'Remove a service. Its responsibility items stay.',
    access: 'admin',
    params: idParams,
    reply: done,
  }),
};
