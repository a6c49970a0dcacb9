// Which stretch of a conversation is open. It is always one run without gaps, around a pivot.
import { HISTORY_PAGE_SIZE } from '@campus/contract/conversations';
import type { Message } from '@campus/contract/messages';
import { runAround, type SeqRange } from '../message-list';
import type { Thread } from '../types';

const MOST_OPEN = 600;
const OPEN_AFTER_TRIM = 400;

export const pageAround = (seq: number): SeqRange => ({
  from: seq - HISTORY_PAGE_SIZE / 2,
  to: seq + HISTORY_PAGE_SIZE,
});

export class MessageWindow {
  /** With `to` at infinity, it takes in messages as they arrive. */
  range: SeqRange = { from: 1, to: 0 };
  private pivot = 1;

  moveTo(seq: number, lastSeq: number): void {
    const { from, to } = pageAround(seq);
    this.pivot = seq;
    this.range = { from: Math.min(from, lastSeq - HISTORY_PAGE_SIZE + 1), to };
  }

  extend({ from, to }: SeqRange): void {
    this.range = { from: Math.min(from, this.range.from), to: Math.max(to, this.range.to) };
  }

  /** Its messages. When there are too many, it lets go of those furthest from `inView`. */
  run({ conversation, messages }: Thread, inView: number | undefined): Message[] {
    const { lastSeq } = conversation;
    if (this.range.to >= lastSeq) this.range.to = Infinity;
    const run = runAround(messages, this.pivot, {
      from: this.range.from,
      to: Math.min(this.range.to, lastSeq),
    });
    const [first, last] = [run[0]?.seq ?? 0, run.at(-1)?.seq ?? 0];
    if (run.length <= MOST_OPEN) return run;

    this.pivot = Math.min(Math.max(inView ?? last, first), last);
    const from = Math.max(
      first,
      Math.min(this.pivot - OPEN_AFTER_TRIM / 2, last - OPEN_AFTER_TRIM + 1)
    );
    const to = from + OPEN_AFTER_TRIM - 1;
    this.range = { from, to: to >= lastSeq ? Infinity : to };
    return run.slice(from - first, to - first + 1);
  }
}
