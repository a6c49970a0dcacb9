import type { CommentStatus, PostStatus } from '@campus/contract/square';
import type { Flag } from '../db/values';

export interface SquareTables {
  posts: {
    id: string;
    schoolId: string;
    orgId: string | null;
    authorId: string;
    status: PostStatus;
    createdAt: number;
    publishedAt: number | null;
    /** The row stays, emptied and `removed`, so that a late retry cannot bring the post back. */
    deletedAt: number | null;
    isQuestion: Flag;
    eventStartsAt: number | null;
    eventPlace: string | null;
    sendsNotice: Flag;
    noticeId: string | null;
    reviewNote: string | null;
    title: string;
    excerpt: string;
    /** JSON. */
    images: string;
    bodyHtml: string;
  };
  likes: { postId: string; userId: string };
  comments: {
    id: string;
    postId: string;
    authorId: string;
    isAnswer: Flag;
    status: CommentStatus;
    createdAt: number;
    body: string;
  };
  /** A closed report stays, so that each person counts once. */
  reports: { postId: string; reporterId: string; reason: string; open: Flag; createdAt: number };
}
