// The rows of the Messages list: what each shows, which are listed, and in what order.
import {
  countAfterPosition,
  type Conversation,
  type ConversationKind,
} from '@campus/contract/conversations';
import type { Draft, InboxFilter, InboxRow, RowPreview, Thread, TimelineEntry } from '../types';
import { oneLine, PHOTO, summaryOf } from './text';
import { countsOf, isMuted } from './unread';

interface RowSource {
  conversation: Conversation;
  unsent: TimelineEntry[];
  draft: Draft;
  viewerId: string;
  now: number;
}

function previewOf({ conversation, unsent, draft, viewerId }: RowSource): RowPreview {
  const failed = unsent.findLast(entry => entry.delivery === 'failed');
  if (failed) return { kind: 'failed', sender: null, text: summaryOf(failed.message) };
  const typed = oneLine(draft.text.trimStart()) || (draft.imageUri && PHOTO);
  if (typed) return { kind: 'draft', sender: null, text: typed };
  const queued = unsent.at(-1);
  if (queued) return { kind: 'queued', sender: null, text: summaryOf(queued.message) };

  const last = conversation.lastMessage;
  if (!last) return { kind: 'empty', sender: null, text: 'No messages yet' };
  const author = last.senderId === viewerId ? 'You' : last.senderName;
  return {
    kind: last.deletedAt === undefined ? 'message' : 'deleted',
    sender: conversation.kind === 'group' ? author : null,
    text: summaryOf(last),
  };
}

export function rowOf(source: RowSource): InboxRow {
  const { conversation, unsent, now } = source;
  const muted = isMuted(conversation, now);
  return {
    id: conversation.id,
    kind: conversation.kind,
    title: conversation.title,
    avatarUrl: conversation.peer?.avatarUrl ?? null,
    groupType: conversation.groupType,
    orgKind: conversation.org?.kind ?? null,
    pinned: conversation.pinned,
    muted,
    counts: countsOf(conversation, muted),
    canMarkRead: countAfterPosition(conversation) > 0,
    preview: previewOf(source),
    activeAt: Math.max(
      conversation.lastMessage?.sentAt ?? conversation.createdAt,
      unsent.at(-1)?.message.sentAt ?? 0
    ),
  };
}

export const passesFilter = (kind: ConversationKind, filter: InboxFilter): boolean =>
  filter === 'all' || (kind === 'channel') === (filter === 'app');

/** An empty group is listed, and so is an empty channel under All for those who can write to it. */
function isListed({ row, canSend }: Thread, filter: InboxFilter): boolean {
  if (!passesFilter(row.kind, filter)) return false;
  if (row.preview.kind !== 'empty' || row.kind === 'group') return true;
  return row.kind === 'channel' && canSend && filter === 'all';
}

const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function tierOf(row: InboxRow): number {
  if (row.kind === 'channel' && row.counts.amber > 0) return 0;
  return row.pinned ? 1 : 2;
}

export function selectRows(
  threads: ReadonlyMap<string, Thread>,
  filter: InboxFilter,
  search = ''
): InboxRow[] {
  const words = folded(search).split(/\s+/).filter(Boolean);
  return [...threads.values()]
    .filter(thread => isListed(thread, filter))
    .map(thread => thread.row)
    .filter(row => words.every(word => folded(row.title).includes(word)))
    .sort((a, b) => tierOf(a) - tierOf(b) || b.activeAt - a.activeAt || (a.id < b.id ? -1 : 1));
}
