import { squareRoutes as routes } from '@campus/contract/square';
import type { Context } from '../context';
import { flag } from '../db/values';
import type { Tx } from '../db/writer';
import type { Serve } from '../http/api';
import type { RateLimit } from '../http/rate-limits';
import {
  addComment,
  deleteComment,
  hideComment,
  readComments,
  readOwnComments,
  takeDownComment,
} from './comments';
import { approvePost, readReviewQueue, reportPost, takeDownPost } from './moderation';
import { createPost, deletePost, isModerated, setLike } from './publishing';
import { readFeed, readOrgPosts, readOwnPosts, readPost } from './reading';

const POSTS: RateLimit = { what: 'posts', max: 120, perMinutes: 10 };
const COMMENTS: RateLimit = { what: 'comments', max: 300, perMinutes: 10 };

export function serveSquare(serve: Serve, ctx: Context): void {
  const { db, snapshot, limits } = ctx;
  const done = (work: (tx: Tx) => Promise<unknown>): Promise<Record<string, never>> =>
    ctx.write(work).then(() => ({}));

  serve(routes.feed, ({ member, query }) => readFeed(db, member, query.cursor));
  serve(routes.orgPosts, ({ member, params, query }) => readOrgPosts(db, member, params.id, query));
  serve(routes.myPosts, ({ member, query }) => readOwnPosts(db, member, query.cursor));
  serve(routes.post, async ({ member, params }) => ({
    post: await readPost(db, member, params.id),
  }));
  serve(routes.createPost, async ({ member, body }) => {
    await limits.consume(POSTS, member.id);
    await ctx.write(tx => createPost(tx, member, body));
    return { post: await readPost(db, member, body.id) };
  });
  serve(routes.deletePost, ({ member, params }) =>
    done(tx => deletePost(ctx, tx, member, params.id))
  );
  serve(routes.like, ({ member, params, body }) =>
    done(tx => setLike(tx, member, params.id, body.liked))
  );
  serve(routes.report, ({ member, params, body }) =>
    done(tx => reportPost(tx, member, params.id, body.reason))
  );

  serve(routes.comments, ({ member, params, query }) =>
    readComments(db, member, params.id, query.cursor)
  );
  serve(routes.myComments, ({ member, query }) => readOwnComments(db, member, query.cursor));
  serve(routes.addComment, async ({ member, params, body }) => {
    await limits.consume(COMMENTS, member.id);
    return done(tx => addComment(tx, member, params.id, body));
  });
  serve(routes.deleteComment, ({ member, params }) =>
    done(tx => deleteComment(tx, member, params.id))
  );
  serve(routes.hideComment, ({ member, params, body }) =>
    done(tx => hideComment(tx, member, params.id, body.hidden))
  );

  serve(routes.moderation, async ({ member }) => ({
    moderationOn: await isModerated(db, member.schoolId),
  }));
  serve(routes.setModeration, ({ member, body }) =>
    done(tx =>
      tx.db
        .updateTable('schools')
        .set({ moderationOn: flag(body.moderationOn) })
        .where('id', '=', member.schoolId)
        .execute()
    )
  );
  serve(routes.reviewQueue, ({ member, query }) =>
    snapshot(state => readReviewQueue(state, member, query))
  );
  serve(routes.approvePost, ({ member, params }) => done(tx => approvePost(tx, member, params.id)));
  serve(routes.takeDownPost, ({ member, params, body }) =>
    done(tx => takeDownPost(ctx, tx, member, params.id, body.reason))
  );
  serve(routes.takeDownComment, ({ member, params, body }) =>
    done(tx => takeDownComment(tx, member, params.id, body.reason))
  );
}
