// Writes that wait for the network, sent in the order that they were made.
import { ApiError, messageOf } from '../lib/api-error';
import { backoffMs, GIVE_UP_MS } from '../lib/backoff';
import type { Endpoint, RequestParts } from './create-call';

export interface QueuedWrite {
  version: 1;
  id: string;
  queuedAt: number;
  endpoint: Endpoint;
  input: RequestParts;
  /** What it is, such as "Comment". */
  label: string;
  /** What was typed, shown again if the write is refused. */
  text?: string;
  /** Each local image in the body, with its address once it has been uploaded. */
  images: Record<string, string | null>;
  /** The paths of the queries that it changes. */
  refresh: string[];
  /** Why it was given up. It then waits for its author to retry or discard it. */
  failure?: string;
}

interface WriteQueueParts {
  send: (write: QueuedWrite, input: RequestParts) => Promise<unknown>;
  upload: (uri: string) => Promise<string>;
  load: () => Promise<QueuedWrite[]>;
  save: (write: QueuedWrite) => Promise<void>;
  remove: (write: QueuedWrite) => Promise<void>;
  onChange: (writes: QueuedWrite[]) => void;
  onSent: (write: QueuedWrite) => void;
  onFailed: (write: QueuedWrite) => void;
}

export type WriteResult<Reply> = { queued: true } | { queued: false; reply: Reply };

const canWait = (error: unknown): error is ApiError =>
  error instanceof ApiError && (error.isPassing || error.status === 401);

export class WriteQueue {
  private writes: QueuedWrite[] = [];
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private flushing: Promise<void> | undefined;
  private lastSubmit: Promise<unknown> = Promise.resolve();
  private stopped = false;

  constructor(private readonly parts: WriteQueueParts) {}

  /** Sends now if it can. A refusal is thrown, and then nothing is queued. */
  submit(write: QueuedWrite): Promise<WriteResult<unknown>> {
    // One at a time, or an "unlike" could overtake its "like".
    const result = this.lastSubmit.then(() => this.sendOrQueue(write));
    this.lastSubmit = result.catch(() => {});
    return result;
  }

  private async sendOrQueue(write: QueuedWrite): Promise<WriteResult<unknown>> {
    await this.flush();
    if (!this.nextWaiting()) {
      try {
        const reply = await this.deliver(write);
        this.parts.onSent(write);
        return { queued: false, reply };
      } catch (error) {
        // A rate limit is told to the person, who is still looking at the form.
        if (!canWait(error) || error.status === 429) throw error;
        this.retryLater(error);
      }
    }
    const last = this.writes.at(-1)?.queuedAt ?? 0;
    await this.parts.save({ ...write, queuedAt: Math.max(write.queuedAt, last + 1) });
    await this.reload();
    return { queued: true };
  }

  flush(): Promise<void> {
    return (this.flushing ??= this.sendWaiting().finally(() => (this.flushing = undefined)));
  }

  async retry(write: QueuedWrite): Promise<void> {
    if (write.failure) {
      // The server may have dropped uploads that nothing came to use.
      const images = Object.fromEntries(Object.keys(write.images).map(uri => [uri, null]));
      await this.parts.save({ ...write, images, failure: undefined, queuedAt: Date.now() });
    }
    await this.flush();
  }

  async discard(write: QueuedWrite): Promise<void> {
    await this.parts.remove(write);
    await this.reload();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private nextWaiting(): QueuedWrite | undefined {
    return this.writes.find(write => !write.failure);
  }

  /** Storage is the truth, because another browser tab shares it. */
  private async reload(): Promise<void> {
    this.writes = (await this.parts.load()).sort((a, b) => a.queuedAt - b.queuedAt);
    if (!this.stopped) this.parts.onChange(this.writes);
  }

  private async sendWaiting(): Promise<void> {
    clearTimeout(this.timer);
    for (;;) {
      await this.reload();
      const write = this.nextWaiting();
      if (!write || this.stopped) return;
      try {
        await this.deliver(write);
        this.failures = 0;
        await this.parts.remove(write);
        this.parts.onSent(write);
      } catch (error) {
        if (this.stopped) return;
        const waiting = canWait(error) && Date.now() - write.queuedAt < GIVE_UP_MS;
        await this.parts.save(waiting ? write : { ...write, failure: messageOf(error) });
        if (waiting) return this.retryLater(error);
        this.parts.onFailed(write);
      }
    }
  }

  private retryLater({ retryAfterMs = 0 }: ApiError): void {
    clearTimeout(this.timer);
    if (this.stopped) return;
    const wait = Math.max(backoffMs(++this.failures), retryAfterMs);
    this.timer = setTimeout(() => void this.flush(), wait);
  }

  private async deliver(write: QueuedWrite): Promise<unknown> {
    const { images } = write;
    for (const uri of Object.keys(images)) images[uri] ??= await this.parts.upload(uri);
    // The token may be another account's by now.
    if (this.stopped) throw new Error('You have been signed out.');
    const input = JSON.parse(JSON.stringify(write.input), (_, value: unknown) =>
      typeof value === 'string' && Object.hasOwn(images, value) ? images[value] : value
    );
    return this.parts.send(write, input);
  }
}
