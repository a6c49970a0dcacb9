// Turns messages into the list's rows. Headings are rows of their own, so that a page of older
// messages never changes the height of a row that is on screen.
import { MINUTE } from '@campus/contract/time';
import { isSameDay } from 'date-fns/isSameDay';
import type { TimelineAnchor, TimelineEntry, TimelineState } from '@/services/messaging/types';

export interface MessageRow {
  type: 'message';
  key: string;
  entry: TimelineEntry;
  startsRun: boolean;
  endsRun: boolean;
}

export type TimelineRow =
  | MessageRow
  | { type: 'day'; key: string; at: number }
  | { type: 'divider'; key: string; count: number }
  | { type: 'sender'; key: string; name: string; staff: boolean };

const RUN_GAP_MS = 5 * MINUTE;
const SHORT_TEXT = 80;

type Source = Pick<TimelineState, 'entries' | 'divider' | 'hasOlder' | 'older'>;

export function rowsOf(
  { entries, divider, hasOlder, older }: Source,
  named: boolean
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let above: MessageRow | undefined;
  for (const entry of entries) {
    const { id, message } = entry;
    const previous = above?.entry.message;
    // The list holds its place by its top row, so that must not be one that the next page removes.
    const provisional = !previous && hasOlder && older !== 'failed';
    const newDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const firstUnread = divider?.seq === message.seq;
    const startsRun =
      newDay ||
      firstUnread ||
      previous.senderId !== message.senderId ||
      message.sentAt - previous.sentAt > RUN_GAP_MS;

    if (newDay && !provisional) rows.push({ type: 'day', key: `day:${id}`, at: message.sentAt });
    if (firstUnread) rows.push({ type: 'divider', key: 'divider', count: divider.count });
    if (startsRun && named && !entry.mine && !provisional) {
      const staff = message.senderRole === 'staff';
      rows.push({ type: 'sender', key: `sender:${id}`, name: message.senderName, staff });
    }
    if (above) above.endsRun = startsRun;
    above = { type: 'message', key: id, entry, startsRun, endsRun: true };
    rows.push(above);
  }
  return rows;
}

export const seqOfRow = (row: TimelineRow | undefined): number =>
  row?.type === 'message' ? row.entry.message.seq : 0;

/** A row that cannot push the one under it off the screen. */
function isSmall(row: TimelineRow | undefined): boolean {
  if (row?.type !== 'message') return row !== undefined;
  const { kind, body, imageUrl } = row.entry.message;
  return kind === 'chat' && !imageUrl && body.length <= SHORT_TEXT && !body.includes('\n');
}

/** The row to put at the top of the screen: the anchor, with its headings and a little context. */
export function topRowFor(anchor: TimelineAnchor, rows: readonly TimelineRow[]): number {
  let top = anchor.kind === 'latest' ? -1 : rows.findIndex(row => seqOfRow(row) === anchor.seq);
  if (top < 0) return rows.length - 1;
  while (top > 0 && rows[top - 1]?.type !== 'message') top--;
  return isSmall(rows[top - 1]) ? top - 1 : top;
}
