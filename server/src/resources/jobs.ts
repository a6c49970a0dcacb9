import { HOUR } from '@campus/contract/time';
import type { Job } from '../jobs/scheduler';
import { refreshFeed } from './feeds';

export const resourceJobs: Job[] = [
  {
    name: 'refresh-feeds',
    everyMs: HOUR,
    async run(ctx) {
      for (const feed of await ctx.db.selectFrom('resource_feeds').selectAll().execute()) {
        if (ctx.stopping.signal.aborted) return;
        await refreshFeed(ctx, feed);
      }
    },
  },
];
