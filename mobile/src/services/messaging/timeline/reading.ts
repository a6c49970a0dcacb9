// What follows from messages being on screen: receipts, and the read position.
import type { Change } from '../pending-change';
import type { Thread, TimelineEntry } from '../types';
import { firstUnreadSeq } from '../views/unread';

interface ShelfJump {
  seq: number;
  /** The conversation's last message at the time. */
  lastSeq: number;
}

export class Reading {
  visible: readonly number[] = [];
  /** The position follows the view once I have met the first unread message or the latest. */
  private following = false;
  /** A jump from the shelf holds the position until I scroll away or read something newer. */
  private jump: ShelfJump | null = null;

  /** The list is about to move, so what it showed before says nothing any more. */
  restart(jump: ShelfJump | null): void {
    this.visible = [];
    this.following = false;
    this.jump = jump;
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
    if (this.jump) {
      const { seq, lastSeq } = this.jump;
      if (top <= seq && seq <= bottom && bottom <= lastSeq) return false;
      this.jump = null;
    }
    this.following =
      top <= (firstUnreadSeq(conversation) ?? Infinity) || bottom === conversation.lastSeq;
    return this.following;
  }
}
