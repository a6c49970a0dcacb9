// The lists of posts, and one post with its body.
import type { Page } from '@campus/contract/http';
import { roleAllows } from '@campus/contract/orgs';
import type { Post, PostSummary } from '@campus/contract/square';
import type { Member } from '../accounts/sessions';
import type { Db } from '../db/schema';
import { forbidden, notFound } from '../http/refusal';
import { orgRoleOf } from '../orgs/roles';
import { pageOfPosts, postsOfSchool, readSummaries } from './summaries';
import { answersFor, requirePost } from './visibility';

export function readFeed(db: Db, member: Member, cursor?: string): Promise<Page<PostSummary>> {
  const followed = db.selectFrom('follows').select('follows.orgId').where('userId', '=', member.id);
  const posts = postsOfSchool(db, member)
    .where('status', '=', 'published')
    .where(eb => eb('orgId', 'is', null).or('orgId', 'in', followed));
  return pageOfPosts(db, member, posts, cursor, { by: 'publishedAt' });
}

export function readOwnPosts(db: Db, member: Member, cursor?: string): Promise<Page<PostSummary>> {
  const posts = db
    .selectFrom('posts')
    .where('authorId', '=', member.id)
    .where('deletedAt', 'is', null);
  return pageOfPosts(db, member, posts, cursor, { by: 'createdAt' });
}

export async function readOrgPosts(
  db: Db,
  member: Member,
  orgId: string,
  { cursor, show }: { cursor?: string; show: 'published' | 'all' }
): Promise<Page<PostSummary>> {
  const org = await db
    .selectFrom('orgs')
    .select('id')
    .where('id', '=', orgId)
    .where('schoolId', '=', member.schoolId)
    .executeTakeFirst();
  if (!org) throw notFound('account');
  if (
    show === 'all' &&
    !member.isAdmin &&
    !roleAllows(await orgRoleOf(db, orgId, member.id), 'publish')
  ) {
    throw forbidden("Only an organisation's owners and editors can see its unpublished posts.");
  }
  const posts = db.selectFrom('posts').where('orgId', '=', orgId).where('deletedAt', 'is', null);
  const shown = show === 'all' ? posts : posts.where('status', '=', 'published');
  return pageOfPosts(db, member, shown, cursor, { by: 'createdAt' });
}

export async function readPost(db: Db, member: Member, id: string): Promise<Post> {
  const post = await requirePost(db, member, id);
  const [summary] = await readSummaries(db, member, [id]);
  const report = await db
    .selectFrom('reports')
    .select('postId')
    .where('postId', '=', id)
    .where('reporterId', '=', member.id)
    .executeTakeFirst();
  return {
    ...summary!,
    bodyHtml: post.bodyHtml,
    reported: Boolean(report),
    canDelete: answersFor(member, post),
    canHideComments: roleAllows(post.myOrgRole, 'hideComments'),
  };
}
