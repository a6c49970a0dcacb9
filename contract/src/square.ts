// Posts, their comments, and the school's review of both.
import * as z from 'zod';
import { id, idParams, instant, openEnum, optionalText, text } from './fields';
import { done, pageOf, pageQuery, route } from './http';
import { person } from './people';
import { uploadUrl } from './uploads';

export const MAX_POST_IMAGES = 9;
export const REPORTS_TO_HIDE = 3;

/** The only tags that a post's body keeps. */
export const POST_TAGS = ['p', 'br', 'strong', 'em', 'ul', 'li', 'a'] as const;

/** `hidden` waits for a review after reports; `removed` was taken down once published. */
export const POST_STATUSES = ['pending', 'published', 'hidden', 'rejected', 'removed'] as const;
export type PostStatus = (typeof POST_STATUSES)[number];

/** An organisation can undo `hidden`; `removed` is a school admin's, and final. */
export const COMMENT_STATUSES = ['visible', 'hidden', 'removed'] as const;
export type CommentStatus = (typeof COMMENT_STATUSES)[number];

export const postSummary = z.object({
  id: z.string(),
  author: person,
  org: z.object({ id: z.string(), name: z.string(), color: z.string() }).nullable(),
  title: z.string(),
  /** The start of the body, as plain text. */
  excerpt: z.string(),
  images: z.array(z.string()),
  isQuestion: z.boolean(),
  event: z.object({ startsAt: z.number(), place: z.string() }).nullable(),
  status: openEnum(POST_STATUSES, 'pending'),
  /** Why it was rejected or removed. */
  reviewNote: z.string().nullable(),
  createdAt: z.number(),
  publishedAt: z.number().nullable(),
  likeCount: z.number(),
  commentCount: z.number(),
  liked: z.boolean(),
});
export type PostSummary = z.infer<typeof postSummary>;

export const post = postSummary.extend({
  bodyHtml: z.string(),
  reported: z.boolean(),
  canDelete: z.boolean(),
  canHideComments: z.boolean(),
});
export type Post = z.infer<typeof post>;

export const reviewItem = postSummary.extend({
  /** Approving it also sends a notice to the organisation's followers. */
  sendsNotice: z.boolean(),
  reportCount: z.number(),
  /** The reasons of the first few open reports. */
  reasons: z.array(z.string()),
});
export type ReviewItem = z.infer<typeof reviewItem>;

export const comment = z.object({
  id: z.string(),
  postId: z.string(),
  author: person,
  body: z.string(),
  isAnswer: z.boolean(),
  status: openEnum(COMMENT_STATUSES, 'hidden'),
  createdAt: z.number(),
});
export type Comment = z.infer<typeof comment>;

/** The title is null once the post is closed to the comment's author. */
export const ownComment = comment.extend({ postTitle: z.string().nullable() });
export type OwnComment = z.infer<typeof ownComment>;

export const newPost = z.object({
  id,
  orgId: id.nullish(),
  title: text('The title', 80),
  bodyHtml: optionalText('The text, with its formatting,', 20_000).default(''),
  images: z
    .array(uploadUrl)
    .max(MAX_POST_IMAGES, `A post can have at most ${MAX_POST_IMAGES} images.`)
    .default([]),
  isQuestion: z.boolean().default(false),
  event: z.object({ startsAt: instant, place: text('The place', 100) }).nullish(),
  sendNotice: z.boolean().default(false),
});
export type NewPost = z.output<typeof newPost>;

export const newComment = z.object({
  id,
  body: text('A comment', 1000),
  isAnswer: z.boolean().default(false),
});
export type NewComment = z.output<typeof newComment>;

export const reasonGiven = z.object({ reason: text('The reason', 200) });

const onePost = z.object({ post });
const moderation = z.object({ moderationOn: z.boolean() });

export const squareRoutes = {
  feed: route({
    method: 'GET',
    path: '/feed',
    summary: "Square posts and followed accounts' posts, newest first.",
    query: pageQuery,
    reply: pageOf(postSummary),
  }),
  orgPosts: route({
    method: 'GET',
    path: '/orgs/:id/posts',
    summary: "An organisation's published posts or, for its owners and editors, `all` of them.",
    params: idParams,
    query: pageQuery.extend({ show: z.enum(['published', 'all']).default('published') }),
    reply: pageOf(postSummary),
  }),
  myPosts: route({
    method: 'GET',
    path: '/me/posts',
    summary: "One's own posts, in every state.",
    query: pageQuery,
    reply: pageOf(postSummary),
  }),
  createPost: route({
    method: 'POST',
    path: '/posts',
    summary: 'Publish a post, or send it to review while moderation is on.',
    body: newPost,
    reply: onePost,
  }),
  post: route({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post, with its body.',
    params: idParams,
    reply: onePost,
  }),
  deletePost: route({
    method: 'DELETE',
    path: '/posts/:id',
    summary: "Delete one's own post, or an organisation's as its owner or editor.",
    params: idParams,
    reply: done,
  }),
  like: route({
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post, or take the like back.',
    params: idParams,
    body: z.object({ liked: z.boolean() }),
    reply: done,
  }),
  report: route({
    method: 'POST',
    path: '/posts/:id/reports',
    summary: 'Report a post. Open reports from three people hide it until it is reviewed.',
    params: idParams,
    body: reasonGiven,
    reply: done,
  }),
  comments: route({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's answers and then its other comments, each newest first.",
    params: idParams,
    query: pageQuery,
    reply: pageOf(comment),
  }),
  addComment: route({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post, or answer a question.',
    params: idParams,
    body: newComment,
    reply: done,
  }),
  myComments: route({
    method: 'GET',
    path: '/me/comments',
    summary: "One's own comments, newest first.",
    query: pageQuery,
    reply: pageOf(ownComment),
  }),
  deleteComment: route({
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Delete one's own comment.",
    params: idParams,
    reply: done,
  }),
  hideComment: route({
    method: 'PUT',
    path: '/comments/:id/hidden',
    summary: "Hide or show a comment on an organisation's post, as its owner or moderator.",
    params: idParams,
    body: z.object({ hidden: z.boolean() }),
    reply: done,
  }),
  moderation: route({
    method: 'GET',
    path: '/moderation',
    summary: 'Whether new posts wait for review.',
    reply: moderation,
  }),
  setModeration: route({
    method: 'PUT',
    path: '/moderation',
    summary: 'Switch the review of new posts on or off. Posts that already wait stay in the queue.',
    access: 'admin',
    body: moderation,
    reply: done,
  }),
  reviewQueue: route({
    method: 'GET',
    path: '/moderation/posts',
    summary: 'The posts that wait for approval, or those with open reports, oldest first.',
    access: 'admin',
    query: pageQuery.extend({ queue: z.enum(['pending', 'reported']).default('pending') }),
    reply: pageOf(reviewItem).extend({ pending: z.number(), reported: z.number() }),
  }),
  approvePost: route({
    method: 'POST',
    path: '/moderation/posts/:id/approve',
    summary: 'Publish a pending post or keep a reported one, and close its reports.',
    access: 'admin',
    params: idParams,
    reply: done,
  }),
  takeDownPost: route({
    method: 'POST',
    path: '/moderation/posts/:id/take-down',
    summary: 'Reject a pending post or remove a published one, and close its reports.',
    access: 'admin',
    params: idParams,
    body: reasonGiven,
    reply: done,
  }),
  takeDownComment: route({
    method: 'POST',
    path: '/moderation/comments/:id/take-down',
    summary: 'Remove any comment.',
    access: 'admin',
    params: idParams,
    body: reasonGiven,
    reply: done,
  }),
};
