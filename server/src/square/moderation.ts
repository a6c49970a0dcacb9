// Reports, and a school admin's review.
import type { Page } from '@campus/contract/http';
import { REPORTS_TO_HIDE, type ReviewItem } from '@campus/contract/square';
import type { Member } from '../accounts/sessions';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { ON } from '../db/values';
import type { Tx } from '../db/writer';
import { invalid } from '../http/refusal';
import { sendServicesNotices } from '../messages/notices';
import { closeReports, eraseNotice, publish, updatePost } from './publishing';
import { pageOfPosts, postsOfSchool, type PostQuery } from './summaries';
import { requirePost, requirePublished, type StoredPost } from './visibility';

const REASONS_SHOWN = 5;
type Queue = 'pending' | 'reported';

// The notice links to the post and does not quote it, so that deleting the post leaves no text.
const tellAuthor = (tx: Tx, { schoolId, authorId, id }: StoredPost, body: string): Promise<void> =>
  sendServicesNotices(tx, schoolId, [{ userId: authorId, body, link: { kind: 'post', id } }]);

const openReports = (db: Db, postId: string): Promise<{ reason: string }[]> =>
  db
    .selectFrom('reports')
    .select('reason')
    .where('postId', '=', postId)
    .where('open', '=', ON)
    .orderBy('createdAt')
    .execute();

export async function reportPost(
  tx: Tx,
  member: Member,
  postId: string,
  reason: string
): Promise<void> {
  const report = { postId, reporterId: member.id };
  const earlier = await tx.db
    .selectFrom('reports')
    .select('postId')
    .where(eb => eb.and(report))
    .executeTakeFirst();
  if (earlier) return;
  const post = await requirePublished(tx.db, member, postId);
  if (post.authorId === member.id) throw invalid('This post is your own. You can delete it.');
  await tx.db
    .insertInto('reports')
    .values({ ...report, reason, open: 1, createdAt: tx.now })
    .execute();
  if ((await openReports(tx.db, postId)).length < REPORTS_TO_HIDE) return;
  await updatePost(tx, postId, { status: 'hidden' });
  await tellAuthor(tx, post, 'Your post was reported, and is hidden until the school reviews it.');
}

export async function approvePost(tx: Tx, admin: Member, id: string): Promise<void> {
  const post = await requirePost(tx.db, admin, id);
  if (post.status === 'rejected' || post.status === 'removed') {
    throw invalid(`This post was already ${post.status}.`);
  }
  await closeReports(tx, id);
  if (post.status === 'pending') {
    await publish(tx, post);
    await tellAuthor(tx, post, 'Your post was approved and is now published.');
  } else if (post.status === 'hidden') {
    await updatePost(tx, id, { status: 'published' });
    await tellAuthor(tx, post, 'Your post was reviewed and is visible again.');
  }
}

export async function takeDownPost(
  ctx: Context,
  tx: Tx,
  admin: Member,
  id: string,
  reason: string
): Promise<void> {
  const post = await requirePost(tx.db, admin, id);
  if (post.status === 'rejected' || post.status === 'removed') return;
  const status = post.status === 'pending' ? 'rejected' : 'removed';
  await updatePost(tx, id, { status, reviewNote: reason });
  await closeReports(tx, id);
  await eraseNotice(ctx, tx, post);
  await tellAuthor(tx, post, `Your post was ${status} by the school: ${reason}`);
}

export async function readReviewQueue(
  db: Db,
  admin: Member,
  { queue, cursor }: { queue: Queue; cursor?: string }
): Promise<Page<ReviewItem> & Record<Queue, number>> {
  const reported = db.selectFrom('reports').select('postId').where('open', '=', ON);
  const queues: Record<Queue, PostQuery> = {
    pending: postsOfSchool(db, admin).where('status', '=', 'pending'),
    // `|| ''` keeps SQLite from walking the school's posts to find the few reported ones.
    reported: db
      .selectFrom('posts')
      .where('id', 'in', reported)
      .where(eb => eb(eb('schoolId', '||', ''), '=', admin.schoolId)),
  };
  const count = async (posts: PostQuery): Promise<number> =>
    (await posts.select(eb => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow())
      .count;

  const page = await pageOfPosts(db, admin, queues[queue], cursor, {
    by: 'createdAt',
    order: 'asc',
  });
  const items: ReviewItem[] = [];
  for (const summary of page.items) {
    const reports = await openReports(db, summary.id);
    const { sendsNotice } = await requirePost(db, admin, summary.id);
    items.push({
      ...summary,
      sendsNotice: summary.status === 'pending' && sendsNotice === 1,
      reportCount: reports.length,
      reasons: reports.slice(0, REASONS_SHOWN).map(report => report.reason),
    });
  }
  return {
    ...page,
    items,
    pending: await count(queues.pending),
    reported: await count(queues.reported),
  };
}
