// Makes conversations and changes who is in them. Callers check who may do so.
import { randomUUID } from 'node:crypto';
import type { ConversationRole } from '@campus/contract/conversations';
import { DAY } from '@campus/contract/time';
import { sql, type Insertable } from 'kysely';
import type { Db, Tables } from '../db/schema';
import { chunksOf, ON } from '../db/values';
import type { Tx } from '../db/writer';

const NEWCOMER_WINDOW_MS = 7 * DAY;

type ConversationRow = Insertable<Tables['conversations']>;
export type NewConversation = Omit<ConversationRow, 'id' | 'revision' | 'createdAt'> & {
  id?: string;
};

export async function createConversation(tx: Tx, values: NewConversation): Promise<string> {
  const { id = randomUUID() } = values;
  await tx.db
    .insertInto('conversations')
    .values({ ...values, id, revision: tx.revision, createdAt: tx.now })
    .execute();
  return id;
}

/** Changes what every member sees of a conversation, and has their devices sync. */
export async function updateConversation(
  tx: Tx,
  conversationId: string,
  values: Partial<Pick<ConversationRow, 'title' | 'orgKind'>>
): Promise<void> {
  const { revision } = tx;
  await tx.db
    .updateTable('conversations')
    .set({ ...values, revision })
    .where('id', '=', conversationId)
    .execute();
  tx.announce({ type: 'changed', conversationId, revision });
}

/** Changes what one member alone sees of a conversation, and has their devices sync. */
export async function updateMember(
  tx: Tx,
  conversationId: string,
  userId: string,
  values: Partial<Pick<Insertable<Tables['members']>, 'role' | 'pinned' | 'mutedUntil'>> = {}
): Promise<void> {
  const { revision } = tx;
  await tx.db
    .updateTable('members')
    .set({ ...values, revision })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
  tx.announce({ type: 'changed', conversationId, revision, userIds: [userId] });
}

// Not `not exists`: for that, PostgreSQL may read every suspended member again for each group.
const activeMembers = sql<number>`(
  select count(*) from members
  where members."conversationId" = conversations.id
    and (select 1 from users where users.id = members."userId" and status = 'suspended') is null
)`;

async function recountGroups(tx: Tx, conversationIds: string[]): Promise<void> {
  const { revision } = tx;
  for (const chunk of chunksOf(conversationIds)) {
    const groups = await tx.db
      .updateTable('conversations')
      .set({ memberCount: activeMembers, revision })
      .where('id', 'in', chunk)
      .where('kind', '=', 'group')
      .returning('id')
      .execute();
    for (const { id } of groups) tx.announce({ type: 'changed', conversationId: id, revision });
  }
}

/** Call after suspending or restoring members: they stay in their groups, but uncounted. */
export async function recountGroupsOf(tx: Tx, userIds: string[]): Promise<void> {
  const rows = await tx.db
    .selectFrom('members')
    .select('conversationId')
    .distinct()
    .where('userId', 'in', userIds)
    .execute();
  await recountGroups(
    tx,
    rows.map(row => row.conversationId)
  );
}

/** A newcomer has no unread chat, but the last week's notices and tracked messages wait for them. */
async function startingPoint(
  { db, now }: Tx,
  conversationId: string
): Promise<{ joinedSeq: number; readSeq: number; awaitAfterSeq: number }> {
  const { kind, lastSeq } = await db
    .selectFrom('conversations')
    .select(['kind', 'lastSeq'])
    .where('id', '=', conversationId)
    .executeTakeFirstOrThrow();
  const lastOld = await db
    .selectFrom('messages')
    .select('seq')
    .where('conversationId', '=', conversationId)
    .$if(kind !== 'channel', query => query.where('tracked', '=', ON))
    .where('sentAt', '<', now - NEWCOMER_WINDOW_MS)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const awaitAfterSeq = lastOld?.seq ?? 0;
  const position = kind === 'channel' ? awaitAfterSeq : lastSeq;
  return { joinedSeq: position, readSeq: position, awaitAfterSeq };
}

/** Those already in the conversation keep their role and position. Returns the ones who joined. */
export async function addMembers(
  tx: Tx,
  conversationId: string,
  userIds: string[],
  role: ConversationRole = 'member'
): Promise<string[]> {
  if (!userIds.length) return [];
  const { revision } = tx;
  const start = await startingPoint(tx, conversationId);
  const shared = { ...start, conversationId, role, revision, joinedRevision: revision };
  const joined: string[] = [];
  for (const chunk of chunksOf(userIds)) {
    const rows = await tx.db
      .insertInto('members')
      .values(chunk.map(userId => ({ ...shared, userId })))
      .onConflict(conflict => conflict.doNothing())
      .returning('userId')
      .execute();
    joined.push(...rows.map(row => row.userId));
  }
  if (joined.length) {
    await recountGroups(tx, [conversationId]);
    tx.announce({ type: 'joined', conversationId, revision, userIds: joined });
  }
  return joined;
}

export async function removeMembers(
  tx: Tx,
  conversationId: string,
  userIds: string[]
): Promise<void> {
  const left: string[] = [];
  for (const chunk of chunksOf(userIds)) {
    const rows = await tx.db
      .deleteFrom('members')
      .where('conversationId', '=', conversationId)
      .where('userId', 'in', chunk)
      .returning('userId')
      .execute();
    left.push(...rows.map(row => row.userId));
  }
  if (!left.length) return;
  tx.announce({ type: 'left', conversationId, revision: tx.revision, userIds: left });
  await recountGroups(tx, [conversationId]);
}

export async function conversationIdsOf(db: Db, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('members')
    .select('conversationId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(row => row.conversationId);
}

export async function managerIdsOf(db: Db, conversationId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('members')
    .select('userId')
    .where('conversationId', '=', conversationId)
    .where('role', '<>', sql.lit('member'))
    .execute();
  return rows.map(row => row.userId);
}

/** How many verified members besides `senderId` a message would reach. */
export async function countAudience(
  db: Db,
  conversationId: string,
  senderId: string
): Promise<number> {
  const { people } = await db
    .selectFrom('members')
    .select(eb => eb.fn.countAll<number>().as('people'))
    .where('conversationId', '=', conversationId)
    .where('userId', '<>', senderId)
    .where('userId', 'not in', eb =>
      eb.selectFrom('users').select('id').where('status', '=', sql.lit('suspended'))
    )
    .executeTakeFirstOrThrow();
  return people;
}
