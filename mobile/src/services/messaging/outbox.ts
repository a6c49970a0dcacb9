// Messages on their way out: stored first, then sent in order, one at a time per conversation.
import type { Message } from '@campus/contract/messages';
import { ApiError } from '@/lib/api-error';
import { GIVE_UP_MS } from '@/lib/backoff';
import type { ChangeQueue } from './change-queue';
import { isFinal, retryDelay } from './failure';
import type { Link } from './link';
import { outboxItem, toOutgoing, type OutboxItem } from './outbox-item';
import { StoredQueue } from './storage/stored-queue';
import { Alarm } from './timers';
import { summaryOf } from './views/text';

const GAVE_UP = 'It could not be sent within 24 hours.';
/** An ack can overtake the messages just before it. This long after, a gap is a real one. */
const ACK_GRACE_MS = 250;

type NewOutboxItem = Pick<
  OutboxItem,
  'conversationId' | 'kind' | 'body' | 'tracked' | 'pin' | 'imageUri'
>;

export class Outbox {
  private readonly queue: StoredQueue<OutboxItem>;
  private readonly alarm: Alarm;
  private readonly busyConversations = new Set<string>();
  private readonly retries = new Map<string, { failures: number; at: number }>();
  /** Discarded after being emitted. One may still turn up, after its recall found nothing. */
  private readonly recalled = new Set<string>();

  constructor(
    private readonly link: Link,
    private readonly changes: ChangeQueue
  ) {
    this.queue = new StoredQueue(link.storage, 'outbox', outboxItem, link.onChange);
    this.alarm = new Alarm(link.ports.clock, () => this.sendDue());
  }

  all(): OutboxItem[] {
    return this.queue.all();
  }

  async add(content: NewOutboxItem): Promise<void> {
    const { clock, newId } = this.link.ports;
    const queuedAt = clock.now();
    const order = this.queue.nextOrder(queuedAt);
    try {
      await this.queue.add({ ...content, id: newId(), order, queuedAt, emitted: false });
    } catch (cause) {
      throw new Error('There is no room on this device to store the message.', { cause });
    }
    this.sendDue();
  }

  retry(id: string): void {
    const item = this.queue.get(id);
    if (item?.failure === undefined) return;
    const now = this.link.ports.clock.now();
    const order = this.queue.nextOrder(now);
    void this.queue.put({ ...item, failure: undefined, queuedAt: now, order });
    this.sendDue();
  }

  async discard(id: string): Promise<void> {
    const shown = this.queue.get(id);
    if (!shown) return;
    // If its key has gone, another tab has sent it.
    if ((await this.queue.refresh(id))?.emitted ?? true) {
      this.recalled.add(id);
      this.changes.add(shown.conversationId, { type: 'recall', messageId: id });
    }
    await this.drop(shown);
  }

  /** Every message that reaches the replica passes here, whether by ack, event, sync or page. */
  settle({ id, conversationId, seq, deletedAt }: Message): void {
    const item = this.queue.get(id);
    if (item) void this.drop(item, this.link.cache.save());
    if (this.recalled.delete(id) && deletedAt === undefined) {
      const at = this.link.sync.serverNow();
      this.changes.add(conversationId, { type: 'delete', messageId: id, seq, at });
    }
  }

  /** Reads storage again and sends without further waiting. */
  async flush(): Promise<void> {
    await this.queue.reload();
    for (const retry of this.retries.values()) retry.at = 0;
    this.sendDue();
  }

  stop(): void {
    this.alarm.stop();
  }

  private async drop({ id, imageUri }: OutboxItem, replaced?: Promise<void>): Promise<void> {
    this.retries.delete(id);
    this.alarm.within(0);
    await this.queue.remove(id, replaced);
    if (imageUri) await this.link.ports.images.remove(imageUri).catch(() => {});
  }

  private sendDue(): void {
    const now = this.link.ports.clock.now();
    const blocked = new Set(this.busyConversations);
    for (const item of this.all()) {
      if (item.failure !== undefined) continue;
      const timeLeft = item.queuedAt + GIVE_UP_MS - now;
      if (timeLeft <= 0) {
        void this.fail(item.id, GAVE_UP);
        continue;
      }
      this.alarm.within(timeLeft);
      if (blocked.has(item.conversationId) || !this.link.connection.connected) continue;
      blocked.add(item.conversationId);
      const wait = (this.retries.get(item.id)?.at ?? 0) - now;
      if (wait > 0) this.alarm.within(wait);
      else void this.attempt(item);
    }
  }

  private async attempt({ id, conversationId }: OutboxItem): Promise<void> {
    this.busyConversations.add(conversationId);
    try {
      await this.deliver(id);
    } catch (error) {
      if (isFinal(error)) await this.fail(id, error.message);
      else this.postpone(id, error);
    }
    this.busyConversations.delete(conversationId);
    this.sendDue();
  }

  private async deliver(id: string): Promise<void> {
    const { ports, connection, replica, sync } = this.link;
    const stored = await this.queue.refresh(id);
    if (!stored || stored.failure !== undefined) return;
    if (stored.imageUri && !stored.imageUrl) {
      await this.update(id, { imageUrl: await ports.images.upload(stored.imageUri) });
    }
    if (!stored.emitted) await this.update(id, { emitted: true });
    const item = this.queue.get(id);
    if (!item) return;

    const ack = await connection.send(toOutgoing(item));
    if (ack.state === 'failed') return this.refuse(item, ack.reason);
    if (ack.state === 'queued') {
      throw new ApiError(503, { message: ack.reason, retryAfterMs: ack.retryAfterMs });
    }
    const lastSeq = replica.conversations.get(item.conversationId)?.conversation.lastSeq ?? 0;
    if (ack.message.seq > lastSeq + 1) await this.awaitEcho(id);
    sync.receive({ name: 'message:new', data: ack.message });
    this.settle(ack.message);
  }

  /** In a conversation that I have left, there is no bubble to show the failure. */
  private async refuse({ id, conversationId, body }: OutboxItem, reason: string): Promise<void> {
    const { ports, replica, sync } = this.link;
    await sync.now().catch(() => {});
    if (!replica.conversations.has(conversationId)) {
      ports.listener.onRefusal(
        `"${summaryOf({ body })}" was not sent. You are no longer in that conversation.`
      );
    }
    await this.fail(id, reason);
  }

  private async awaitEcho(id: string): Promise<void> {
    const step = ACK_GRACE_MS / 10;
    for (let waited = 0; waited < ACK_GRACE_MS && this.queue.get(id); waited += step) {
      await new Promise<void>(resume => this.link.ports.clock.after(step, resume));
    }
  }

  private postpone(id: string, error: unknown): void {
    if (!this.queue.get(id)) return;
    const failures = (this.retries.get(id)?.failures ?? 0) + 1;
    const at = this.link.ports.clock.now() + retryDelay(failures, error);
    this.retries.set(id, { failures, at });
  }

  /** A retry uploads the image again, in case the server has cleared the unused upload away. */
  private fail(id: string, failure: string): Promise<void> {
    this.retries.delete(id);
    return this.update(id, { failure, imageUrl: undefined });
  }

  private async update(id: string, change: Partial<OutboxItem>): Promise<void> {
    const item = this.queue.get(id);
    if (item) await this.queue.put({ ...item, ...change });
  }
}
