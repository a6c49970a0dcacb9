// The reads behind a member's conversation list. Each is one statement for all their conversations,
// and none counts or walks unread chat: it is found from message numbers alone.
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db, Tables } from '../db/schema';
import type { Flag } from '../db/values';
import type { MessageRow } from './message-rows';

/** One member's conversations: those changed after revision `since`, or only `conversationId`. */
export interface InboxScope {
  userId: string;
  since: number;
  conversationId?: string;
}

export type InboxRow = Omit<Selectable<Tables['conversations']>, 'revision'> &
  Omit<Selectable<Tables['members']>, 'revision'> & {
    peerName: string | null;
    peerAvatarUrl: string | null;
  };

export type HighlightRow = MessageRow & {
  seenAt: number | null;
  kept: Flag | null;
  dismissed: Flag | null;
  markRemindedAt: number | null;
};

// Queries below use `cross join`, which makes SQLite start from these few rows.
const withMine = ({ userId, since, conversationId }: InboxScope): RawBuilder<unknown> => sql`
  with mine as materialized (
    select c.id, c.kind, c.title, c."groupType", c."orgKind", c."memberCount", c."lastSeq",
      c."createdAt", m.role, m."peerId", m."joinedSeq", m."readSeq", m."awaitAfterSeq", m.pinned,
      m."mutedUntil", m."joinedRevision"
    from members m cross join conversations c
    where m."userId" = ${userId} and c.id = m."conversationId"
      and (c.revision > ${since} or m.revision > ${since})
      ${conversationId ? sql`and c.id = ${conversationId}` : sql``}
  )`;

const SENDER_COLUMNS = sql`u."displayName", u.role as "senderRole", u."avatarUrl"`;
const MESSAGE_COLUMNS = sql`x.*, title as "conversationTitle", ${SENDER_COLUMNS}`;

/** Cheaper than having the database sort rows this wide. */
const inOrder = <Row extends MessageRow>(rows: Row[]): Row[] => rows.sort((a, b) => a.seq - b.seq);

export async function readInboxRows(db: Db, scope: InboxScope): Promise<InboxRow[]> {
  const { rows } = await sql<InboxRow>`${withMine(scope)}
    select mine.*, peer."displayName" as "peerName", peer."avatarUrl" as "peerAvatarUrl"
    from mine left join users peer on peer.id = mine."peerId"`.execute(db);
  return rows;
}

export async function readUncounted(
  db: Db,
  scope: InboxScope
): Promise<{ conversationId: string; seq: number }[]> {
  const afterPosition = (
    table: 'messages' | 'marks',
    condition: RawBuilder<unknown>
  ): RawBuilder<unknown> => sql`
    select x."conversationId", x.seq from mine cross join ${sql.table(table)} x
    where x."conversationId" = mine.id and x.seq > mine."readSeq" and ${condition}`;
  const { rows } = await sql<{ conversationId: string; seq: number }>`${withMine(scope)}
    ${afterPosition('messages', sql`x."senderId" = ${scope.userId}`)}
    union ${afterPosition('messages', sql`x.tracked = 1`)}
    union ${afterPosition('messages', sql`x."deletedAt" is not null`)}
    union ${afterPosition(
      'marks',
      sql`mine.kind = 'channel' and x."userId" = ${scope.userId} and x."seenAt" is not null`
    )}
    order by 2`.execute(db);
  return rows;
}

export async function readHighlights(
  db: Db,
  scope: InboxScope,
  now: number
): Promise<HighlightRow[]> {
  const { userId } = scope;
  // Both columns come from `x`, or PostgreSQL looks up by one and sifts the conversation's marks.
  const isMyMark = sql`k."userId" = ${userId} and k."conversationId" = x."conversationId" and k.seq = x.seq`;
  const { rows } = await sql<HighlightRow>`${withMine(scope)},
    wanted as materialized (
      select mine.id, mine.title, x.seq from mine cross join messages x
      where x."conversationId" = mine.id and x.tracked = 1 and x.seq > mine."awaitAfterSeq"
        and not exists (select 1 from marks k where ${isMyMark} and k."seenAt" is not null)
        and x."senderId" <> ${userId}
      union
      select mine.id, mine.title, x.seq from mine cross join messages x
      where x."conversationId" = mine.id and x."pinnedUntil" > ${now}
      union
      select mine.id, mine.title, k.seq from mine cross join marks k
      where k."userId" = ${userId} and k."conversationId" = mine.id and k.kept = 1
    )
    select ${MESSAGE_COLUMNS}, k."seenAt", k.kept, k.dismissed, k."remindedAt" as "markRemindedAt"
    from wanted cross join messages x
    left join users u on u.id = x."senderId"
    left join marks k on ${isMyMark}
    where x."conversationId" = wanted.id and x.seq = wanted.seq and x."deletedAt" is null`.execute(
    db
  );
  return inOrder(rows);
}

/** Each conversation's last message, and those of its last `count` that the member lacks. */
export async function readLatest(
  db: Db,
  scope: InboxScope,
  count: number,
  conversations: number
): Promise<MessageRow[]> {
  // The limit cuts nothing. Without it PostgreSQL expects many rows, and reads every user for them.
  const { rows } = await sql<MessageRow>`${withMine(scope)},
    latest as (
      select x.*, mine.title as "conversationTitle" from mine cross join messages x
      where x."conversationId" = mine.id and x.seq > mine."lastSeq" - ${count}
        and x.seq <= mine."lastSeq"
        and (x.seq = mine."lastSeq" or x.revision > ${scope.since} or mine."joinedRevision" > ${scope.since})
      limit ${count * conversations}
    )
    select x.*, ${SENDER_COLUMNS} from latest x left join users u on u.id = x."senderId"`.execute(
    db
  );
  return inOrder(rows);
}

/** Messages before the last `count` that were deleted, pinned or read after `since`. */
export async function readEdited(db: Db, scope: InboxScope, count: number): Promise<MessageRow[]> {
  const { rows } = await sql<MessageRow>`${withMine(scope)}
    select ${MESSAGE_COLUMNS} from mine cross join messages x
    left join users u on u.id = x."senderId"
    where x."conversationId" = mine.id and x.edited = 1 and x.revision > ${scope.since}
      and x.seq + ${count} <= mine."lastSeq"`.execute(db);
  return rows;
}
