// A conversation's cached messages: an array ordered by `seq`, which may have gaps.
import type { Message } from '@campus/contract/messages';

export interface SeqRange {
  from: number;
  to: number;
}

/** The place of `seq`, or of the first message after it. */
function placeOf(list: readonly Message[], seq: number): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (list[middle]!.seq < seq) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function messageAt(list: readonly Message[], seq: number): Message | undefined {
  const found = list[placeOf(list, seq)];
  return found?.seq === seq ? found : undefined;
}

/** A live receipt raises the count without a new revision, and the count never falls. */
export function withReadCount(message: Message, read = 0): Message {
  const { receipts } = message;
  return receipts && read > receipts.read
    ? { ...message, receipts: { ...receipts, read } }
    : message;
}

function newerOf(known: Message, other: Message): Message {
  const [newer, older] = other.revision >= known.revision ? [other, known] : [known, other];
  const merged = withReadCount(newer, older.receipts?.read);
  return JSON.stringify(merged) === JSON.stringify(known) ? known : merged;
}

export function mergeMessages(list: readonly Message[], arrived: readonly Message[]): Message[] {
  const merged = [...list];
  for (const message of arrived) {
    const place = placeOf(merged, message.seq);
    const known = merged[place];
    if (known?.seq === message.seq) merged[place] = newerOf(known, message);
    else merged.splice(place, 0, message);
  }
  return merged;
}

/** The messages around `seq` that have no gap between them, within `range`. */
export function runAround(list: readonly Message[], seq: number, range: SeqRange): Message[] {
  const place = placeOf(list, seq);
  if (list[place]?.seq !== seq) return [];
  const belongs = (index: number): boolean => {
    const expected = seq + index - place;
    return list[index]?.seq === expected && expected >= range.from && expected <= range.to;
  };
  let [first, last] = [place, place];
  while (belongs(first - 1)) first -= 1;
  while (belongs(last + 1)) last += 1;
  return list.slice(first, last + 1);
}
