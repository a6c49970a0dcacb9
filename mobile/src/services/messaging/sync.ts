// Catching up: one sync at a time, with the events that overtook it applied again on top.
import { conversationRoutes, type SyncReply } from '@campus/contract/conversations';
import { ApiError } from '@/lib/api-error';
import { retryDelay } from './failure';
import type { Clock, Transport } from './ports';
import type { ConversationEvent, Replica } from './replica';
import { Alarm } from './timers';

/** Long enough for a burst of reasons to share one request. */
const SOON_MS = 50;

interface SyncListener {
  /** Called as a request leaves. What it returns is called once the reply is applied. */
  onRequest(): (reply: SyncReply) => void;
  onFailure(): void;
}

export class Sync {
  /** The server's clock minus this device's. */
  clockOffset = 0;
  private running: Promise<void> | null = null;
  private following: Promise<void> | null = null;
  private overtaking: ConversationEvent[] | null = null;
  private failures = 0;
  /** Until a connection has synced, its events may come from a later server start than the mark. */
  private connection = { synced: false };
  private stopped = false;
  private readonly alarm: Alarm;

  constructor(
    private readonly replica: Replica,
    private readonly transport: Transport,
    private readonly clock: Clock,
    private readonly listener: SyncListener
  ) {
    this.alarm = new Alarm(clock, () => this.start());
  }

  serverNow(): number {
    return this.clock.now() + this.clockOffset;
  }

  /** Resolves after a sync that began no earlier than this call. */
  now(): Promise<void> {
    if (!this.running) {
      this.running = this.run().finally(() => (this.running = null));
      return this.running;
    }
    const again = (): Promise<void> => {
      this.following = null;
      return this.now();
    };
    this.following ??= this.running.then(again, again);
    return this.following;
  }

  /** Like `now`, for callers that leave a failure to the retry. */
  start(): void {
    this.now().catch(() => {});
  }

  soon(spreadMs = 0): void {
    this.alarm.within(SOON_MS + Math.random() * spreadMs);
  }

  /** Starts a sync that is waiting for its moment. */
  hurry(): void {
    if (this.alarm.isSet && this.failures === 0) this.start();
  }

  connectionChanged(): void {
    this.connection = { synced: false };
  }

  receive(event: ConversationEvent): void {
    this.overtaking?.push(event);
    this.apply(event);
  }

  stop(): void {
    this.stopped = true;
    this.alarm.stop();
  }

  private apply(event: ConversationEvent): void {
    const known = this.replica.conversations.get(event.data.conversationId)?.conversation;
    this.replica.apply(event);
    if (this.connection.synced)
      this.replica.heard = Math.max(this.replica.heard, event.data.revision);
    // With a request on its way, this is decided when the event is applied again.
    if (this.overtaking || (known && event.data.revision <= known.revision)) return;
    if (event.name === 'conversation:changed') {
      this.soon(event.data.spreadMs);
    } else if (event.name === 'message:new' || event.name === 'message:deleted') {
      if (!known || event.data.seq > known.lastSeq + 1) this.soon();
    }
  }

  private async run(): Promise<void> {
    if (this.stopped) throw ApiError.network();
    this.alarm.cancel();
    const overtaking: ConversationEvent[] = [];
    const onReply = this.listener.onRequest();
    const { connection } = this;
    const askedAt = this.clock.now();
    let reply: SyncReply;
    this.overtaking = overtaking;
    try {
      reply = await this.transport.call(conversationRoutes.sync, {
        query: { mark: this.replica.mark, heard: this.replica.heard },
      });
    } catch (error) {
      this.alarm.within(retryDelay(++this.failures, error));
      if (!this.stopped) this.listener.onFailure();
      throw error;
    } finally {
      this.overtaking = null;
    }
    if (this.stopped) throw ApiError.network();

    this.failures = 0;
    this.clockOffset = Math.round(reply.serverTime - (askedAt + this.clock.now()) / 2);
    this.replica.applySync(reply);
    connection.synced = true;
    for (const event of overtaking) {
      if (event.data.revision > reply.revision) this.apply(event);
    }
    if (!reply.full && this.lacksConversation(reply, overtaking)) {
      this.replica.mark = undefined;
      this.soon();
    }
    onReply(reply);
  }

  /** The server takes me to have a conversation that I have not got, so the mark is no good. */
  private lacksConversation(reply: SyncReply, overtaking: ConversationEvent[]): boolean {
    return reply.conversationIds.some(
      id =>
        !this.replica.conversations.has(id) &&
        !overtaking.some(
          ({ name, data }) => name === 'conversation:removed' && data.conversationId === id
        )
    );
  }
}
