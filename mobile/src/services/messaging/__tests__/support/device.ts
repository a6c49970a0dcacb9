// A phone or browser tab that runs the real engine, with its own clock, storage and network.
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { Engine } from '../../engine';
import type { ImageFiles, Transport } from '../../ports';
import type { InboxFilter, Timeline, Viewer } from '../../types';
import { selectRows } from '../../views/rows';
import { selectShelf } from '../../views/shelf';
import { selectTotals } from '../../views/unread';
import { MemoryStorage } from './memory-storage';
import { Network } from './network';
import { TestClock } from './test-clock';

export const until = <T>(check: () => T) => vi.waitFor(check, { timeout: 15_000, interval: 5 });

export interface DeviceOptions {
  storage?: MemoryStorage;
  clockOffset?: number;
  upload?: ImageFiles['upload'];
  /** Runs as each engine is made, before it has read storage. */
  onLaunch?: (engine: Engine) => void;
}

export class Device {
  engine!: Engine;
  readonly storage: MemoryStorage;
  readonly clock: TestClock;
  readonly network: Network;
  readonly refusals: string[] = [];
  readonly removedImages: string[] = [];
  readonly evictedImages: string[] = [];
  unauthorised = false;
  private app = { alive: false };

  constructor(
    readonly viewer: Viewer,
    server: Transport,
    private readonly options: DeviceOptions = {}
  ) {
    this.storage = options.storage ?? new MemoryStorage();
    this.clock = new TestClock(options.clockOffset);
    this.network = new Network(server);
    onTestFinished(() => this.kill());
  }

  async launch() {
    const app = (this.app = { alive: true });
    this.engine = new Engine(this.viewer, {
      storage: this.storage.open(() => app.alive),
      transport: this.network,
      clock: this.clock,
      newId: randomUUID,
      images: {
        upload: this.options.upload ?? (() => Promise.reject(new Error('No image was expected.'))),
        remove: async uri => void this.removedImages.push(uri),
        evict: url => void this.evictedImages.push(url),
      },
      listener: {
        onRefusal: message => void this.refusals.push(message),
        onUnauthorised: () => void (this.unauthorised = true),
        onAccountChanged() {},
      },
    });
    this.engine.setNetwork(this.network.up);
    this.options.onLaunch?.(this.engine);
    await this.engine.restored;
    return this;
  }

  /** Ends the app with no chance to write anything more. */
  kill() {
    this.app.alive = false;
    return this.engine?.stop();
  }

  /** Ends the app once it has saved its cache, as it does on leaving the foreground. */
  async close() {
    await this.engine.cache.save();
    await this.engine.stop();
  }

  async restart() {
    await this.close();
    return this.launch();
  }

  goOffline() {
    this.network.cut();
    this.engine.setNetwork(false);
  }

  goOnline() {
    this.network.up = true;
    this.engine.setNetwork(true);
  }

  /** Resolves once it is connected and the server has taken everything that was waiting. */
  async flushed() {
    await until(() => {
      const { connection, outbox, changes } = this.engine;
      const waiting = [...outbox.all().filter(item => !item.failure), ...changes.all()];
      if (!connection.connected || waiting.length > 0) {
        throw new Error(`Connected: ${connection.connected}. Waiting: ${JSON.stringify(waiting)}`);
      }
    });
  }

  async settle() {
    await this.flushed();
    await this.actions.syncNow();
    return this;
  }

  get actions() {
    return this.engine.actions;
  }

  get state() {
    this.engine.publisher.publish();
    return this.engine.publisher.state;
  }

  get totals() {
    return selectTotals(this.state.threads);
  }

  thread(id: string) {
    const thread = this.state.threads.get(id);
    if (!thread) throw new Error(`${this.viewer.displayName} does not have that conversation.`);
    return thread;
  }

  counts(id: string) {
    return this.thread(id).row.counts;
  }

  rows(filter: InboxFilter = 'all', search = '') {
    return selectRows(this.state.threads, filter, search);
  }

  shelf(filter: InboxFilter = 'all') {
    return selectShelf(this.state.threads, filter);
  }

  /** The text of what is cached and then of what is unsent. */
  texts(id: string) {
    const { messages, unsent } = this.thread(id);
    return [...messages, ...unsent.map(entry => entry.message)].map(message =>
      message.deletedAt === undefined ? message.body : '(deleted)'
    );
  }

  message(id: string, body: string) {
    const found = this.thread(id).messages.find(message => message.body === body);
    if (!found) throw new Error(`"${body}" is not cached.`);
    return found;
  }

  async open(id: string, seq?: number): Promise<Timeline> {
    this.engine.publisher.publish();
    const timeline = this.engine.openTimeline(id, seq);
    timeline.setFocused(true);
    await until(() => {
      if (timeline.getState().status === 'loading') throw new Error('It is still loading.');
    });
    return timeline;
  }

  /** Opens a conversation at a message, looks at that one alone, and leaves. */
  async see(id: string, seq: number) {
    const timeline = await this.open(id, seq);
    timeline.reportVisible([seq]);
    timeline.close();
  }
}
