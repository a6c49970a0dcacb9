// Reads posts into the shape that lists show.
import type { Page } from '@campus/contract/http';
import type { PostSummary } from '@campus/contract/square';
import type { SelectQueryBuilder } from 'kysely';
import type { Member } from '../accounts/sessions';
import type { Db, Tables } from '../db/schema';
import { readPage } from '../http/paging';

export type PostQuery = SelectQueryBuilder<Tables, 'posts', object>;

/** In the order of `ids`. */
export async function readSummaries(db: Db, member: Member, ids: string[]): Promise<PostSummary[]> {
  if (!ids.length) return [];
  const rows = await db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .leftJoin('orgs', 'orgs.id', 'posts.orgId')
    .select(['posts.id', 'posts.status', 'posts.createdAt', 'publishedAt', 'reviewNote'])
    .select(['title', 'excerpt', 'images', 'isQuestion', 'eventStartsAt', 'eventPlace'])
    .select(['authorId', 'displayName', 'avatarUrl', 'role', 'orgId', 'orgs.name', 'orgs.color'])
    .select(({ selectFrom, fn }) => {
      const count = fn.countAll<number>().as('count');
      const likes = selectFrom('likes').whereRef('postId', '=', 'posts.id').select(count);
      const comments = selectFrom('comments').whereRef('postId', '=', 'posts.id').select(count);
      return [
        likes.as('likeCount'),
        likes.where('userId', '=', member.id).as('liked'),
        comments.where('comments.status', '=', 'visible').as('commentCount'),
      ];
    })
    .where('posts.id', 'in', ids)
    .execute();
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ authorId, displayName, avatarUrl, role, orgId, name, color, ...post }) => ({
      ...post,
      author: { id: authorId, displayName, avatarUrl, role },
      org: orgId && name && color ? { id: orgId, name, color } : null,
      images: JSON.parse(post.images) as string[],
      isQuestion: post.isQuestion === 1,
      event:
        post.eventStartsAt === null
          ? null
          : { startsAt: post.eventStartsAt, place: post.eventPlace ?? '' },
      likeCount: post.likeCount ?? 0,
      commentCount: post.commentCount ?? 0,
      liked: Boolean(post.liked),
    }));
}

export const postsOfSchool = (db: Db, { schoolId }: Member): PostQuery =>
  db.selectFrom('posts').where('schoolId', '=', schoolId);

export async function pageOfPosts(
  db: Db,
  member: Member,
  posts: PostQuery,
  cursor: string | undefined,
  { by, order = 'desc' }: { by: 'createdAt' | 'publishedAt'; order?: 'asc' | 'desc' }
): Promise<Page<PostSummary>> {
  const sort = { numbers: [by], texts: ['id'], order };
  const { items, nextCursor } = await readPage(posts.select('id'), cursor, sort);
  return {
    items: await readSummaries(
      db,
      member,
      items.map(({ id }) => id)
    ),
    nextCursor,
  };
}
