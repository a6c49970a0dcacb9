// What follows from messages being on screen: receipts, and the read position.
import type { Change } from '../pending-change';
import type { Thread, TimelineEntry } from '../types';
import { firstUnreadSeq } from '../views/unread';

export class Reading {
  visible: readonly number[] = [];
  /** The position follows the view once I have met the first unread message or the latest. */
  private following = false;
  private anchor = { seq: 0, reached: false };
  /** The last message at the time of a jump from the shelf, while that jump is still in view. */
  private jumpedWithLast: number | null = null;

  /** The list is about to move to `seq`, so what it showed before says nothing any more. */
  startAt(seq: number, jumpedWithLast: number | null = null): void {
    this.following = false;
    this.anchor = { seq, reached: false };
    this.jumpedWithLast = jumpedWithLast;
  }

  changesFor(thread: Thread, entries: readonly TimelineEntry[]): Change[] {
    const shown = entries.filter(
      ({ message }) => message.seq > 0 && this.visible.includes(message.seq)
    );
    const changes = shown
      .filter(entry => entry.unseen)
      .map(({ id, message }): Change => ({ type: 'seen', messageId: id, seq: message.seq }));
    const [top, bottom] = [shown[0]?.message.seq, shown.at(-1)?.message.seq];
    if (top === undefined || bottom === undefined) return changes;

    const { kind, readSeq } = thread.conversation;
    if (kind !== 'channel' && this.follows(thread, top, bottom) && bottom > readSeq) {
      changes.push({ type: 'position', seq: bottom });
    }
    return changes;
  }

  private follows({ conversation }: Thread, top: number, bottom: number): boolean {
    if (this.following) return true;
    const anchorInView = top <= this.anchor.seq && this.anchor.seq <= bottom;
    // A list can show its end for a moment before it scrolls to where it was sent.
    this.anchor.reached ||= anchorInView;
    if (this.jumpedWithLast !== null) {
      if (!this.anchor.reached || (anchorInView && bottom <= this.jumpedWithLast)) return false;
      this.jumpedWithLast = null;
    }
    this.following =
      top <= (firstUnreadSeq(conversation) ?? Infinity) ||
      (this.anchor.reached && bottom === conversation.lastSeq);
    return this.following;
  }
}
