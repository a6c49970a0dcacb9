// Turns messages into the list's rows. Headings are rows of their own, so that a page of older
// messages never changes the height of a row that is on screen.
import type { Message } from '@campus/contract/messages';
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

/** The list draws a row again whenever it is a new object, so an unchanged one is used again. */
const lastRows = new WeakMap<TimelineEntry, MessageRow>();

function messageRow(entry: TimelineEntry, startsRun: boolean, endsRun: boolean): MessageRow {
  const last = lastRows.get(entry);
  if (last?.startsRun === startsRun && last.endsRun === endsRun) return last;
  const row: MessageRow = { type: 'message', key: entry.id, entry, startsRun, endsRun };
  lastRows.set(entry, row);
  return row;
}

/** An unsent message stays under those that came after it, and must not turn the days back. */
function startsDay(previous: Message, { sentAt }: Message): boolean {
  return sentAt > previous.sentAt && !isSameDay(previous.sentAt, sentAt);
}

export function rowsOf(
  { entries, divider, hasOlder, older }: Source,
  named: boolean
): TimelineRow[] {
  const breaks = entries.map(({ message }, index) => {
    const previous = entries[index - 1]?.message;
    const newDay = !previous || startsDay(previous, message);
    const startsRun =
      newDay ||
      divider?.seq === message.seq ||
      previous.senderId !== message.senderId ||
      message.sentAt - previous.sentAt > RUN_GAP_MS;
    return { newDay, startsRun };
  });

  const rows: TimelineRow[] = [];
  entries.forEach((entry, index) => {
    const { id, message } = entry;
    const { newDay, startsRun = true } = breaks[index] ?? {};
    // The list holds its place by its top row, so that must not be one that the next page removes.
    const provisional = index === 0 && hasOlder && older !== 'failed';

    if (newDay && !provisional) rows.push({ type: 'day', key: `day:${id}`, at: message.sentAt });
    if (divider?.seq === message.seq)
      rows.push({ type: 'divider', key: 'divider', count: divider.count });
    if (startsRun && named && !entry.mine && !provisional) {
      const staff = message.senderRole === 'staff';
      rows.push({ type: 'sender', key: `sender:${id}`, name: message.senderName, staff });
    }
    rows.push(messageRow(entry, startsRun, breaks[index + 1]?.startsRun ?? true));
  });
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
