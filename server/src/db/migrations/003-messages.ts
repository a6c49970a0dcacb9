import type { Kysely } from 'kysely';
import { runStatements } from '../statements';

export const up = (db: Kysely<unknown>): Promise<void> =>
  runStatements(
    db,
    `
    create table conversations (
      id text primary key,
      "schoolId" text not null references schools (id),
      kind text not null,
      title text not null,
      "groupType" text,
      "orgKind" text,
      "joinCode" text unique,
      "lookupKey" text unique,
      "memberCount" integer not null default 0,
      "lastSeq" integer not null default 0,
      revision bigint not null,
      "createdAt" bigint not null
    );
    create index conversations_by_type on conversations ("schoolId", "groupType", title);

    create table members (
      "conversationId" text not null references conversations (id),
      "userId" text not null references users (id),
      role text not null,
      "peerId" text references users (id),
      "joinedSeq" integer not null,
      "readSeq" integer not null,
      "awaitAfterSeq" integer not null,
      pinned integer not null default 0,
      "mutedUntil" bigint,
      "joinedRevision" bigint not null,
      revision bigint not null,
      primary key ("conversationId", "userId")
    );
    create index members_by_user on members ("userId", "conversationId");
    create index members_managing on members ("conversationId", "userId") where role <> 'member';

    create table messages (
      id text primary key,
      "conversationId" text not null references conversations (id),
      seq integer not null,
      kind text not null,
      "senderId" text references users (id),
      body text not null,
      "imageUrl" text,
      "linkKind" text,
      "linkId" text,
      tracked integer not null default 0,
      "sentAt" bigint not null,
      "deletedAt" bigint,
      "pinnedAt" bigint,
      "pinnedUntil" bigint,
      "readCount" integer not null default 0,
      "recipientCount" integer not null default 0,
      "remindedAt" bigint,
      edited integer not null default 0,
      revision bigint not null
    );
    create unique index messages_in_order on messages ("conversationId", seq);
    create index messages_by_sender on messages ("senderId", "conversationId", seq);
    create index messages_tracked on messages ("conversationId", seq) where tracked = 1;
    create index messages_deleted on messages ("conversationId", seq) where "deletedAt" is not null;
    create index messages_edited on messages ("conversationId", revision) where edited = 1;
    create index messages_pinned on messages ("conversationId", "pinnedUntil")
      where "pinnedUntil" is not null;

    create table marks (
      "userId" text not null references users (id),
      "conversationId" text not null references conversations (id),
      seq integer not null,
      recipient integer not null default 0,
      "seenAt" bigint,
      kept integer not null default 0,
      dismissed integer not null default 0,
      "remindedAt" bigint,
      primary key ("userId", "conversationId", seq)
    );
    create index marks_by_message on marks ("conversationId", seq, recipient, "seenAt");
    create index marks_kept on marks ("userId", "conversationId", seq) where kept = 1;

    create table uploads (
      id text primary key,
      "schoolId" text not null references schools (id),
      "ownerId" text not null references users (id),
      "createdAt" bigint not null
    );

    create table upload_uses (
      "uploadId" text not null references uploads (id),
      kind text not null,
      "targetId" text not null,
      primary key (kind, "targetId", "uploadId")
    );
    create index upload_uses_by_upload on upload_uses ("uploadId");
    `
  );
