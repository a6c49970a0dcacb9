import { resourceRoutes as routes } from '@campus/contract/resources';
import type { Context } from '../context';
import type { Serve } from '../http/api';
import { addFeed, listFeeds, refreshFeed, requireFeed } from './feeds';
import { addResource, listResources, removeResource } from './resources';

export function serveResources(serve: Serve, ctx: Context): void {
  const { db, write } = ctx;
  serve(routes.list, ({ member, query }) => listResources(db, member.schoolId, query.cursor));
  serve(routes.add, async ({ member, body }) => {
    await write(tx => addResource(tx, member.schoolId, body));
    return {};
  });
  serve(routes.remove, async ({ member, params }) => {
    await write(tx => removeResource(tx, member.schoolId, params.id));
    return {};
  });
  serve(routes.feeds, ({ member, query }) => listFeeds(db, member.schoolId, query.cursor));
  serve(routes.addFeed, ({ member, body }) => addFeed(ctx, member.schoolId, body));
  serve(routes.refreshFeed, async ({ member, params }) =>
    refreshFeed(ctx, await requireFeed(db, member.schoolId, params.id))
  );
  serve(routes.removeFeed, async ({ member, params }) => {
    const { id } = await requireFeed(db, member.schoolId, params.id);
    await write(tx => tx.db.deleteFrom('resource_feeds').where('id', '=', id).execute());
    return {};
  });
}
