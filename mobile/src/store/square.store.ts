// What members and admins do to posts and comments.
import type { Route } from '@campus/contract/http';
import {
  squareRoutes as routes,
  type Comment,
  type NewComment,
  type NewPost,
  type PostSummary,
} from '@campus/contract/square';
import { ApiError, isNotFound } from '@/lib/api-error';
import type { LocalImage } from '@/lib/local-image';
import { confirm, toast } from './feedback.store';
import { patchQuery, refuseQuery } from './query.store';
import { write } from './writes.store';

const POST_LISTS = [routes.feed, routes.orgPosts, routes.myPosts];
const ALL_POSTS: Route[] = [...POST_LISTS, routes.post, routes.reviewQueue];
const ALL_COMMENTS: Route[] = [routes.comments, routes.myComments, routes.post];

const without =
  (id: string) =>
  <Page extends { items: { id: string }[] }>(page: Page): Page => ({
    ...page,
    items: page.items.filter(item => item.id !== id),
  });

/** Removes a post that is gone from all that the device holds, on screen or not. */
export function forgetPost(id: string): void {
  const gone = new ApiError(404, { message: 'This post is no longer here.' });
  for (const route of [routes.post, routes.comments]) refuseQuery(route, { params: { id } }, gone);
  for (const list of [...POST_LISTS, routes.reviewQueue]) patchQuery(list, without(id));
}

/** Awaits a write to a post, whose refusal may be the first news that the post is gone. */
async function toPost<Result>(id: string, writing: Promise<Result>): Promise<Result> {
  try {
    return await writing;
  } catch (error) {
    if (isNotFound(error)) forgetPost(id);
    throw error;
  }
}

/** Returns the post, unless it has to wait for the network. */
export async function submitPost(
  body: NewPost,
  images: LocalImage[],
  typed: string
): Promise<PostSummary | undefined> {
  const result = await write(
    routes.createPost,
    { body },
    { label: 'Post', text: typed, images, refresh: POST_LISTS }
  );
  return result.queued ? undefined : result.reply.post;
}

export async function toggleLike({ id, liked, likeCount }: PostSummary): Promise<void> {
  function show(state: Pick<PostSummary, 'liked' | 'likeCount'>): void {
    const changed = <Post extends PostSummary>(post: Post): Post =>
      post.id === id ? { ...post, ...state } : post;
    for (const list of POST_LISTS)
      patchQuery(list, page => ({ ...page, items: page.items.map(changed) }));
    patchQuery(routes.post, ({ post }) => ({ post: changed(post) }));
  }
  show({ liked: !liked, likeCount: likeCount + (liked ? -1 : 1) });
  try {
    await toPost(
      id,
      write(
        routes.like,
        { params: { id }, body: { liked: !liked } },
        { label: 'Like', refresh: [routes.post] }
      )
    );
  } catch (error) {
    show({ liked, likeCount });
    throw error;
  }
}

const askToDelete = (thing: string): Promise<boolean> =>
  confirm({
    title: `Delete this ${thing}?`,
    message: 'This cannot be undone.',
    action: 'Delete',
    destructive: true,
  });

/** Returns whether the member agreed. */
export async function deletePost(id: string): Promise<boolean> {
  if (!(await askToDelete('post'))) return false;
  await toPost(
    id,
    write(routes.deletePost, { params: { id } }, { label: 'Deleting a post', refresh: POST_LISTS })
  );
  forgetPost(id);
  return true;
}

export async function reportPost(id: string, reason: string): Promise<void> {
  const { queued } = await toPost(
    id,
    write(
      routes.report,
      { params: { id }, body: { reason } },
      { label: 'Report', text: reason, refresh: ALL_POSTS }
    )
  );
  if (!queued) toast('Reported. The school will review it.');
}

export async function approvePost(id: string): Promise<void> {
  await toPost(
    id,
    write(routes.approvePost, { params: { id } }, { label: 'Approving a post', refresh: ALL_POSTS })
  );
  patchQuery(routes.reviewQueue, without(id));
}

export async function takeDownPost(id: string, reason: string): Promise<void> {
  const options = { label: 'Taking down a post', text: reason, refresh: ALL_POSTS };
  await toPost(id, write(routes.takeDownPost, { params: { id }, body: { reason } }, options));
  patchQuery(routes.reviewQueue, without(id));
}

export async function setModeration(moderationOn: boolean): Promise<void> {
  await write(
    routes.setModeration,
    { body: { moderationOn } },
    { label: 'Review setting', refresh: [routes.moderation] }
  );
  patchQuery(routes.moderation, () => ({ moderationOn }));
}

export const addComment = (id: string, body: NewComment): Promise<unknown> =>
  toPost(
    id,
    write(
      routes.addComment,
      { params: { id }, body },
      { label: 'Comment', text: body.body, refresh: ALL_COMMENTS }
    )
  );

export async function deleteComment(id: string): Promise<void> {
  if (!(await askToDelete('comment'))) return;
  await write(
    routes.deleteComment,
    { params: { id } },
    { label: 'Deleting a comment', refresh: ALL_COMMENTS }
  );
  for (const list of [routes.comments, routes.myComments]) patchQuery(list, without(id));
}

export const toggleHidden = ({ id, status }: Comment): Promise<unknown> =>
  write(
    routes.hideComment,
    { params: { id }, body: { hidden: status === 'visible' } },
    { label: 'Hiding a comment', refresh: ALL_COMMENTS }
  );

export const takeDownComment = (id: string, reason: string): Promise<unknown> =>
  write(
    routes.takeDownComment,
    { params: { id }, body: { reason } },
    { label: 'Taking down a comment', text: reason, refresh: ALL_COMMENTS }
  );
