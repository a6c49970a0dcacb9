// Messages for one signed-in member: wires the connection, the replica, the queues and storage.
import { createActions } from './actions';
import { ChangeQueue } from './change-queue';
import { Connection, type LiveEvent } from './connection';
import { Outbox } from './outbox';
import type { EnginePorts } from './ports';
import { Publisher } from './publisher';
import { Replica } from './replica';
import { AccountStorage } from './storage/account-storage';
import { Cache } from './storage/cache';
import { Drafts } from './storage/drafts';
import { Sync } from './sync';
import { ConversationTimeline } from './timeline/timeline';
import type {
  ConnectionState,
  MessagingActions,
  MessagingSession,
  MessagingState,
  Thread,
  Timeline,
  Viewer,
} from './types';
import { buildThread } from './views/thread';

export class Engine implements MessagingSession {
  readonly actions: MessagingActions;
  readonly replica: Replica;
  readonly sync: Sync;
  readonly connection: Connection;
  readonly changes: ChangeQueue;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly cache: Cache;
  readonly publisher: Publisher;
  readonly timelines = new Set<ConversationTimeline>();
  /** Resolves once storage has been read and the engine is running. */
  readonly restored: Promise<void>;
  /** Whether the server has been heard from since the start. */
  synced = false;
  foreground = true;
  private network = true;
  private load: MessagingState['load'] = 'loading';
  private running = false;
  private readonly storage: AccountStorage;

  constructor(
    public viewer: Viewer,
    readonly ports: EnginePorts
  ) {
    const { transport, clock, listener } = ports;
    const onChange = (id: string): void => this.publisher.changed(id);
    this.storage = new AccountStorage(ports.storage, viewer.id);
    this.replica = new Replica(viewer.id, {
      onChange: id => {
        onChange(id);
        this.cache.changed(id);
      },
      onMessage: message => this.outbox.settle(message),
      onImageDeleted: url => ports.images.evict(url),
    });
    this.sync = new Sync(this.replica, transport, clock, {
      onRequest: () => {
        const dropShownChanges = this.changes.expectSync();
        return reply => {
          dropShownChanges(reply);
          this.onSynced(reply.full);
        };
      },
      onFailure: () => {
        if (this.load === 'loading') this.load = 'failed';
        this.publisher.changed();
      },
    });
    this.cache = new Cache(this.storage, this.replica, this.sync, clock);
    this.connection = new Connection(transport, clock, {
      onChange: () => {
        this.sync.connectionChanged();
        if (this.connection.connected) this.catchUp();
        else this.publisher.changed();
      },
      onEvent: event => this.receive(event),
      onUnreadable: () => this.sync.soon(),
      onUnauthorised: () => listener.onUnauthorised(),
    });
    const { storage, connection, replica, sync, cache } = this;
    const link = { ports, storage, connection, replica, sync, cache, onChange };
    this.changes = new ChangeQueue(link);
    this.outbox = new Outbox(link, this.changes);
    this.drafts = new Drafts(storage, onChange);
    this.publisher = new Publisher(
      {
        thread: (id, earlier) => this.thread(id, earlier),
        status: () => this.status(),
        serverNow: () => sync.serverNow(),
      },
      clock
    );
    this.actions = createActions(this);
    this.restored = this.start();
  }

  openTimeline(conversationId: string, seq?: number): Timeline {
    return new ConversationTimeline(this, conversationId, seq);
  }

  setForeground(foreground: boolean): void {
    if (foreground === this.foreground) return;
    this.foreground = foreground;
    if (!this.running) return;
    if (foreground) {
      this.catchUp();
      this.publisher.publish();
    } else {
      // The system may end the app at any moment from here on.
      void this.cache.save();
      void this.changes.flush();
    }
  }

  /** Whether the device has a network. Attempts go on without one, in case it is mistaken. */
  setNetwork(network: boolean): void {
    if (network === this.network) return;
    this.network = network;
    if (!this.running) return;
    if (network) this.catchUp();
    else this.connection.reopenLater();
    this.publisher.changed();
  }

  /**
   * Resolves once nothing more will be written to storage. It does not save the cache, which
   * another tab may just have wiped on signing out.
   */
  async stop(): Promise<void> {
    const { connection, sync, outbox, changes, publisher, cache } = this;
    for (const part of [connection, sync, outbox, changes, publisher, cache]) part.stop();
    await this.storage.close();
    await this.restored;
    this.running = false;
  }

  private async start(): Promise<void> {
    const [cached] = await Promise.allSettled([
      this.cache.restore(),
      this.drafts.restore(),
      this.outbox.flush(),
      this.changes.flush(),
    ]);
    if (cached.status === 'fulfilled' && cached.value) this.load = 'ready';
    this.running = true;
    this.publisher.start();
    this.connection.open();
    // Connecting syncs too, but the list should not wait for a socket that a proxy may block.
    this.sync.start();
  }

  private catchUp(): void {
    this.connection.open();
    this.sync.start();
    void this.outbox.flush();
    void this.changes.flush();
    this.publisher.changed();
  }

  private onSynced(full: boolean): void {
    this.load = 'ready';
    this.synced = true;
    this.publisher.publish();
    if (full) this.cache.saveSoon();
    else this.cache.changed();
  }

  private receive(event: LiveEvent): void {
    if (event.name === 'account:changed') return this.ports.listener.onAccountChanged();
    if (event.name === 'message:ack') return;
    this.sync.receive(event);
    if (this.foreground) return;
    // Android runs no timers for an app in the background, and an alert cannot wait for one.
    const { kind } = this.replica.conversations.get(event.data.conversationId)?.conversation ?? {};
    if (kind !== 'channel') this.sync.hurry();
    this.publisher.publish();
  }

  private thread(id: string, earlier: Thread | undefined): Thread | undefined {
    const cached = this.replica.conversations.get(id);
    if (!cached) return undefined;
    const isHere = (item: { conversationId: string }): boolean => item.conversationId === id;
    const source = {
      cached,
      changes: this.changes
        .all()
        .filter(isHere)
        .map(({ change }) => change),
      outbox: this.outbox.all().filter(isHere),
      draft: this.drafts.get(id),
      viewer: this.viewer,
      now: this.sync.serverNow(),
      clockOffset: this.sync.clockOffset,
    };
    return buildThread(source, earlier);
  }

  private status(): Omit<MessagingState, 'threads'> {
    const unsent = this.outbox
      .all()
      .filter(item => !item.failure || this.replica.conversations.has(item.conversationId));
    const deletions = this.changes.all().filter(({ change }) => change.type === 'delete');
    const unsentCount = unsent.length + deletions.length;
    return { load: this.load, connection: this.connectionState(), unsentCount };
  }

  private connectionState(): ConnectionState {
    if (this.connection.connected) return 'online';
    if (!this.network) return 'offline';
    return this.connection.failures === 0 ? 'connecting' : 'reconnecting';
  }
}
