import { createHash, randomUUID } from 'node:crypto';
import type { Page } from '@campus/contract/http';
import type { NewResource, Resource } from '@campus/contract/resources';
import type { Db } from '../db/schema';
import type { Tx } from '../db/writer';
import { readPage } from '../http/paging';
import { idInUse, invalid, notFound } from '../http/refusal';
import type { FeedEntry } from './feed-file';

const urlKeyOf = (url: string): string =>
  createHash('sha256').update(new URL(url).href).digest('base64');

export function listResources(db: Db, schoolId: string, cursor?: string): Promise<Page<Resource>> {
  const resources = db
    .selectFrom('resources')
    .selectAll()
    .where('schoolId', '=', schoolId)
    .where('removed', '=', 0);
  return readPage(resources, cursor, { numbers: ['publishedAt'], texts: ['id'], order: 'desc' });
}

export async function addResource(
  { db, now }: Tx,
  schoolId: string,
  resource: NewResource
): Promise<void> {
  const urlKey = urlKeyOf(resource.url);
  const sameLink = db.selectFrom('resources').where(eb => eb.and({ schoolId, urlKey }));
  const listed = await sameLink.select(['id', 'removed']).executeTakeFirst();
  if (listed?.id === resource.id) return;
  if (listed && !listed.removed) throw invalid('That address is already in the list.', 'url');
  if (listed) await db.deleteFrom('resources').where('id', '=', listed.id).execute();
  const added = await db
    .insertInto('resources')
    .values({ ...resource, schoolId, urlKey, publishedAt: resource.publishedAt ?? now })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw idInUse();
}

/** Returns how many were new. One with no date, or a date to come, takes the time it was found. */
export async function addEntries(
  { db, now }: Tx,
  { schoolId, source }: { schoolId: string; source: string },
  entries: FeedEntry[]
): Promise<number> {
  if (!entries.length) return 0;
  const rows = entries.map(({ title, url, publishedAt }, index) => ({
    ...{ schoolId, source, title, url, id: randomUUID(), urlKey: urlKeyOf(url) },
    // A millisecond apart, so that such entries keep the feed's order.
    publishedAt: Math.min(publishedAt ?? Infinity, now - index),
  }));
  const added = await db
    .insertInto('resources')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return added.length;
}

export async function removeResource({ db }: Tx, schoolId: string, id: string): Promise<void> {
  const removed = await db
    .updateTable('resources')
    .set({ removed: 1 })
    .where(eb => eb.and({ id, schoolId }))
    .returning('id')
    .executeTakeFirst();
  if (!removed) throw notFound('resource');
}
