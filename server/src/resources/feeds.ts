// The feeds that a school follows.
import type { Page } from '@campus/contract/http';
import type { FeedChecked, NewFeed, ResourceFeed } from '@campus/contract/resources';
import type { Selectable } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../db/schema';
import { readPage } from '../http/paging';
import { idInUse, invalid, notFound, Refusal } from '../http/refusal';
import { downloadFeed } from './download';
import { readFeedFile, type FeedEntry } from './feed-file';
import { addEntries } from './resources';

type StoredFeed = Selectable<Tables['resource_feeds']>;

const readEntries = async (ctx: Context, url: string): Promise<FeedEntry[]> =>
  readFeedFile(await downloadFeed(ctx.settings, url));

export function listFeeds(db: Db, schoolId: string, cursor?: string): Promise<Page<ResourceFeed>> {
  const feeds = db.selectFrom('resource_feeds').selectAll().where('schoolId', '=', schoolId);
  return readPage(feeds, cursor, { texts: ['source', 'id'] });
}

export async function requireFeed(db: Db, schoolId: string, id: string): Promise<StoredFeed> {
  const feed = await db
    .selectFrom('resource_feeds')
    .selectAll()
    .where(eb => eb.and({ id, schoolId }))
    .executeTakeFirst();
  if (!feed) throw notFound('feed');
  return feed;
}

export async function addFeed(
  ctx: Context,
  schoolId: string,
  request: NewFeed
): Promise<FeedChecked> {
  const entries = await readEntries(ctx, request.url);
  return ctx.write(async tx => {
    const twin = await tx.db
      .selectFrom('resource_feeds')
      .select('id')
      .where(eb => eb.and({ schoolId, url: request.url }))
      .executeTakeFirst();
    if (twin && twin.id !== request.id)
      throw invalid('The school already follows that feed.', 'url');
    await tx.db
      .insertInto('resource_feeds')
      .values({ ...request, schoolId, checkedAt: tx.now })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const feed = await requireFeed(tx.db, schoolId, request.id);
    if (feed.url !== request.url) throw idInUse();
    return { feed, added: await addEntries(tx, feed, entries) };
  });
}

export async function refreshFeed(ctx: Context, feed: StoredFeed): Promise<FeedChecked> {
  let entries: FeedEntry[] = [];
  let lastError: string | null = null;
  try {
    entries = await readEntries(ctx, feed.url);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    lastError = error.message;
  }
  return ctx.write(async tx => {
    const checked = { checkedAt: tx.now, lastError };
    await tx.db.updateTable('resource_feeds').set(checked).where('id', '=', feed.id).execute();
    return { feed: { ...feed, ...checked }, added: await addEntries(tx, feed, entries) };
  });
}
