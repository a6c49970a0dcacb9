// What a screen reader says in place of badges, marks and colours.
import { plural } from '@/lib/plural';
import type { InboxRow, RowPreview } from '@/services/messaging/types';
import { tagOf } from './conversation-look';

/** Joins the parts that apply. */
export const spoken = (...parts: (string | false | null)[]): string =>
  parts.filter(Boolean).join(', ');

export const unreadChat = (count: number): string | false =>
  count > 0 && plural(count, 'unread message');

export const unreadNotices = (count: number): string | false =>
  count > 0 && plural(count, 'unread notice');

export const unseenTracked = (count: number): string | false =>
  count > 0 && `${plural(count, 'tracked message')} to read`;

const PREFIXES: Partial<Record<RowPreview['kind'], string>> = {
  draft: 'Draft',
  queued: 'Sending',
  failed: 'Not sent',
};

/** What stands before a preview's text: its state, or who wrote it. */
export const prefixOf = ({ kind, sender }: RowPreview): string | null => PREFIXES[kind] ?? sender;

export function spokenRow(row: InboxRow, time: string): string {
  const { title, kind, counts, pinned, muted, preview } = row;
  const prefix = prefixOf(preview);
  return spoken(
    title,
    tagOf(row),
    unreadChat(counts.red + counts.grey),
    kind === 'channel' ? unreadNotices(counts.amber) : unseenTracked(counts.amber),
    pinned && 'pinned',
    muted && 'muted',
    prefix ? `${prefix}: ${preview.text}` : preview.text,
    time
  );
}
