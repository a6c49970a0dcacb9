import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table posts (
      id text primary key,
      "schoolId" text not null references schools (id),
      "orgId" text references orgs (id),
      "authorId" text not null references users (id),
      status text not null,
      "createdAt" bigint not null,
      "publishedAt" bigint,
      "deletedAt" bigint,
      "isQuestion" integer not null,
      "eventStartsAt" bigint,
      "eventPlace" text,
      "sendsNotice" integer not null,
      "noticeId" text,
      "reviewNote" text,
      title text not null,
      excerpt text not null,
      images text not null,
      "bodyHtml" text not null
    );
    create index posts_in_feed on posts ("schoolId", status, "publishedAt", id, "orgId");
    create index posts_by_org on posts ("orgId", "createdAt", id);
    create index posts_by_author on posts ("authorId", "createdAt", id);

    create table likes (
      "postId" text not null references posts (id),
      "userId" text not null references users (id),
      primary key ("postId", "userId")
    );

    create table comments (
      id text primary key,
      "postId" text not null references posts (id),
      "authorId" text not null references users (id),
      "isAnswer" integer not null,
      status text not null,
      "createdAt" bigint not null,
      body text not null
    );
    create index comments_by_post on comments ("postId", "isAnswer", "createdAt", id, status);
    create index comments_by_author on comments ("authorId", "createdAt", id);

    create table reports (
      "postId" text not null references posts (id),
      "reporterId" text not null references users (id),
      reason text not null,
      open integer not null,
      "createdAt" bigint not null,
      primary key ("postId", "reporterId")
    );
    create index reports_open on reports ("postId") where open = 1;
    `
  );
