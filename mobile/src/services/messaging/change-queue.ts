// Reads, mutes, pins and deletions: stored, shown at once, and sent in order when there is a way.
import type { SyncReply } from '@campus/contract/conversations';
import { SECOND } from '@campus/contract/time';
import { refusalText, requestChange } from './change-requests';
import { isFinal, isServerFault, retryDelay } from './failure';
import type { Link } from './link';
import {
  isCoveredBy,
  pendingChange,
  mustWait,
  subjectOf,
  type Change,
  type PendingChange,
} from './pending-change';
import { StoredQueue } from './storage/stored-queue';
import { Alarm } from './timers';

/** Reading a busy group moves the position many times a second. */
const POSITION_INTERVAL_MS = 2 * SECOND;

export class ChangeQueue {
  private readonly queue: StoredQueue<PendingChange>;
  private readonly alarm: Alarm;
  private sending = false;
  private failures = 0;
  private pausedUntil = 0;
  /** The changes that the server failed on, longest waiting first. The others pass them. */
  private readonly setAside = new Set<string>();
  private readonly faults = { retries: 0, retryAt: 0 };
  private lastPosition = { conversationId: '', at: 0 };

  constructor(private readonly link: Link) {
    this.queue = new StoredQueue(link.storage, 'change', pendingChange, link.onChange);
    this.alarm = new Alarm(link.ports.clock, () => void this.sendAll());
  }

  all(): PendingChange[] {
    return this.queue.all();
  }

  add(conversationId: string, change: Change): void {
    const { clock, newId } = this.link.ports;
    const subject = subjectOf(change);
    const earlier = this.all().find(
      pending => pending.conversationId === conversationId && subjectOf(pending.change) === subject
    );
    if (earlier && isCoveredBy(change, earlier.change)) return;
    // A later change may rest on my having read this far, so a position keeps its place.
    const order =
      earlier && change.type === 'position' ? earlier.order : this.queue.nextOrder(clock.now());
    const stored = this.queue.put({ id: newId(), conversationId, order, change });
    if (earlier) void this.queue.remove(earlier.id, stored);
    void this.sendAll();
  }

  /** Reads storage again and sends without further waiting. */
  async flush(): Promise<void> {
    await this.queue.reload();
    this.pausedUntil = 0;
    this.faults.retryAt = 0;
    this.lastPosition.at = 0;
    void this.sendAll();
  }

  /** Call as a sync leaves, and call the result with its reply, to drop what that reply shows. */
  expectSync(): (reply: SyncReply) => void {
    // After a restored backup, the server may never again reach the revision that it gave.
    const accepted = this.all().filter(pending => pending.revision !== undefined);
    return reply => {
      for (const { id, revision = Infinity } of this.all()) {
        if (revision <= reply.revision || accepted.some(pending => pending.id === id)) {
          void this.queue.remove(id, this.link.cache.save());
        }
      }
    };
  }

  stop(): void {
    this.alarm.stop();
  }

  private async sendAll(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    for (let next = this.due(); next; next = this.due()) {
      const current = await this.queue.refresh(next.id);
      if (current && current.revision === undefined) await this.send(current);
      else this.link.sync.soon();
    }
    this.sending = false;
  }

  private sendable(): PendingChange[] {
    const unsent = this.all().filter(pending => pending.revision === undefined);
    for (const id of this.setAside) if (!this.queue.get(id)) this.setAside.delete(id);
    if (this.setAside.size === 0) this.faults.retries = 0;
    const turns = [...this.setAside];
    return unsent
      .filter(pending => !mustWait(pending, unsent))
      .sort((a, b) => turns.indexOf(a.id) - turns.indexOf(b.id));
  }

  private due(): PendingChange | undefined {
    const [first, ...rest] = this.sendable();
    if (!first || !this.link.connection.connected) return undefined;
    const throttled =
      first.change.type === 'position' &&
      first.conversationId === this.lastPosition.conversationId &&
      rest.length === 0;
    const dueAt = Math.max(
      this.pausedUntil,
      this.setAside.has(first.id) ? this.faults.retryAt : 0,
      throttled ? this.lastPosition.at + POSITION_INTERVAL_MS : 0
    );
    const wait = dueAt - this.link.ports.clock.now();
    if (wait <= 0) return first;
    this.alarm.within(wait);
    return undefined;
  }

  private async send(pending: PendingChange): Promise<void> {
    const { ports, connection, sync, cache } = this.link;
    const { id, conversationId, change } = pending;
    if (change.type === 'position') this.lastPosition = { conversationId, at: ports.clock.now() };
    try {
      const accepted = await requestChange(pending, ports.transport, connection);
      this.failures = 0;
      if ('event' in accepted) {
        sync.receive(accepted.event);
        void this.queue.remove(id, cache.save());
      } else if (this.queue.get(id)) {
        void this.queue.put({ ...pending, revision: accepted.revision });
        sync.soon();
      }
    } catch (error) {
      if (isServerFault(error)) {
        if (this.setAside.delete(id)) this.faults.retries += 1;
        this.setAside.add(id);
        this.faults.retryAt = ports.clock.now() + retryDelay(this.faults.retries + 1, error);
        return;
      }
      if (!isFinal(error)) {
        this.pausedUntil = ports.clock.now() + retryDelay(++this.failures, error);
        return;
      }
      const text = this.queue.get(id) && refusalText(change, error);
      void this.queue.remove(id);
      if (text) ports.listener.onRefusal(text);
    }
  }
}
