// Links to what outside bodies publish, added by hand or gathered from RSS and Atom feeds.
import * as z from 'zod';
import { id, idParams, instant, text, webAddress } from './fields';
import { done, pageOf, pageQuery, route } from './http';

export const MAX_FEED_BYTES = 5 * 1024 * 1024;
export const MAX_RESOURCE_TITLE = 200;

export const resource = z.object({
  id: z.string(),
  source: z.string(),
  title: z.string(),
  url: z.string(),
  publishedAt: z.number(),
});
export type Resource = z.infer<typeof resource>;

export const resourceFeed = z.object({
  id: z.string(),
  source: z.string(),
  url: z.string(),
  checkedAt: z.number().nullable(),
  /** Why the last check failed, or null if it worked. */
  lastError: z.string().nullable(),
});
export type ResourceFeed = z.infer<typeof resourceFeed>;

export const newFeed = z.object({
  id,
  source: text('The source', 80),
  url: webAddress('The address'),
});
export type NewFeed = z.output<typeof newFeed>;

export const newResource = newFeed.extend({
  title: text('The title', MAX_RESOURCE_TITLE),
  publishedAt: instant.nullish(),
});
export type NewResource = z.output<typeof newResource>;

const feedChecked = z.object({ feed: resourceFeed, added: z.number() });
export type FeedChecked = z.infer<typeof feedChecked>;

export const resourceRoutes = {
  list: route({
    method: 'GET',
    path: '/resources',
    summary: "The school's external resources, newest first.",
    query: pageQuery,
    reply: pageOf(resource),
  }),
  add: route({
    method: 'POST',
    path: '/resources',
    summary: 'Add an external resource by hand.',
    access: 'admin',
    body: newResource,
    reply: done,
  }),
  remove: route({
    method: 'DELETE',
    path: '/resources/:id',
    summary: 'Remove an external resource. Its feed does not bring it back.',
    access: 'admin',
    params: idParams,
    reply: done,
  }),
  feeds: route({
    method: 'GET',
    path: '/resource-feeds',
    summary: 'The RSS and Atom feeds that the school follows.',
    access: 'admin',
    query: pageQuery,
    reply: pageOf(resourceFeed),
  }),
  addFeed: route({
    method: 'POST',
    path: '/resource-feeds',
    summary: 'Read a feed and follow it. An address that gives no feed is refused.',
    access: 'admin',
    body: newFeed,
    reply: feedChecked,
  }),
  refreshFeed: route({
    method: 'POST',
    path: '/resource-feeds/:id/refresh',
    summary: 'Read a feed now. A failure is in `lastError`.',
    access: 'admin',
    params: idParams,
    reply: feedChecked,
  }),
  removeFeed: route({
    method: 'DELETE',
    path: '/resource-feeds/:id',
    summary: 'Stop following a feed. The resources that it brought stay.',
    access: 'admin',
    params: idParams,
    reply: done,
  }),
};
