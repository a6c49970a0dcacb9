// A school admin's changes to the external resources.
import {
  resourceRoutes as routes,
  type FeedChecked,
  type NewFeed,
  type NewResource,
  type Resource,
  type ResourceFeed,
} from '@campus/contract/resources';
import { plural } from '@/lib/plural';
import type { WriteResult } from '@/services/write-queue';
import { confirm, toast } from './feedback.store';
import { write } from './writes.store';

const refresh = [routes.list, routes.feeds];

function tellOutcome(result: WriteResult<FeedChecked>): void {
  if (!result.queued && !result.reply.feed.lastError)
    toast(`Found ${plural(result.reply.added, 'new link')}.`);
}

export const addResource = (body: NewResource): Promise<unknown> =>
  write(
    routes.add,
    { body },
    { label: 'External resource', text: `${body.title}\n${body.url}`, refresh }
  );

export const addFeed = (body: NewFeed): Promise<void> =>
  write(routes.addFeed, { body }, { label: 'Feed', text: body.url, refresh }).then(tellOutcome);

export const refreshFeed = (id: string): Promise<void> =>
  write(routes.refreshFeed, { params: { id } }, { label: 'Checking a feed', refresh }).then(
    tellOutcome
  );

const askToRemove = (name: string, message: string): Promise<boolean> =>
  confirm({ title: `Remove “${name}”?`, message, action: 'Remove', destructive: true });

export async function removeResource({ id, title }: Resource): Promise<void> {
  if (!(await askToRemove(title, 'No feed will bring it back.'))) return;
  await write(routes.remove, { params: { id } }, { label: 'Removing a link', refresh });
}

export async function removeFeed({ id, source }: ResourceFeed): Promise<void> {
  if (!(await askToRemove(source, 'The links that it has brought will stay.'))) return;
  await write(routes.removeFeed, { params: { id } }, { label: 'Removing a feed', refresh });
}
