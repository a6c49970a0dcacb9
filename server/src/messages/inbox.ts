// A member's conversations with their counts. Call these inside one snapshot.
import {
  countAfterPosition,
  type Conversation,
  type Highlight,
} from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import { groupBy } from 'es-toolkit';
import type { Db } from '../db/schema';
import { currentRevision } from '../db/writer';
import {
  readHighlights,
  readInboxRows,
  readLatest,
  readUncounted,
  type HighlightRow,
  type InboxRow,
  type InboxScope,
} from './inbox-queries';
import { toMessage } from './message-rows';
import { hasSeen } from './seen';

export interface Inbox {
  revision: number;
  /** The most recently active first. */
  conversations: Conversation[];
  latest: Message[];
  /** How far back `latest` goes in each conversation. */
  pageSize: number;
}

function toHighlight(userId: string, membership: InboxRow, row: HighlightRow): Highlight {
  const seen = hasSeen(userId, row, membership, row.seenAt);
  return {
    message: toMessage(row),
    seen,
    awaited: row.tracked === 1 && !seen && row.seq > membership.awaitAfterSeq,
    kept: row.kept === 1,
    dismissed: row.dismissed === 1,
    remindedAt: row.markRemindedAt,
  };
}

const activeAt = ({ lastMessage, createdAt }: Conversation): number =>
  lastMessage?.sentAt ?? createdAt;

export async function readInbox(
  db: Db,
  scope: InboxScope,
  now: number,
  pageSizeFor: (conversations: number) => number = () => 1
): Promise<Inbox> {
  const revision = await currentRevision(db);
  const rows = await readInboxRows(db, scope);
  if (!rows.length) return { revision, conversations: [], latest: [], pageSize: 0 };

  const pageSize = pageSizeFor(rows.length);
  const latest = (await readLatest(db, scope, pageSize, rows.length)).map(toMessage);
  const lastMessages = new Map(latest.map(message => [message.conversationId, message]));
  const uncountedRows = groupBy(await readUncounted(db, scope), row => row.conversationId);
  const highlightRows = groupBy(await readHighlights(db, scope, now), row => row.conversationId);

  const conversations = rows.map((row): Conversation => {
    const { id, lastSeq, readSeq } = row;
    const uncounted = uncountedRows[id]?.map(({ seq }) => seq) ?? [];
    const highlights = highlightRows[id]?.map(found => toHighlight(scope.userId, row, found)) ?? [];
    const awaited = highlights.filter(highlight => highlight.awaited).length;
    return {
      id,
      revision,
      lastSeq,
      readSeq,
      uncounted,
      highlights,
      kind: row.kind,
      groupType: row.groupType,
      memberCount: row.memberCount,
      role: row.role,
      mutedUntil: row.mutedUntil,
      createdAt: row.createdAt,
      joinedSeq: row.joinedSeq,
      title: row.peerName ?? row.title,
      peer: row.peerId ? { id: row.peerId, avatarUrl: row.peerAvatarUrl } : null,
      org: row.orgKind && { id, kind: row.orgKind },
      pinned: row.pinned === 1,
      unread: countAfterPosition({ lastSeq, readSeq, uncounted }) + awaited,
      lastMessage: lastMessages.get(id) ?? null,
    };
  });
  conversations.sort((a, b) => activeAt(b) - activeAt(a));
  return { revision, conversations, latest, pageSize };
}
