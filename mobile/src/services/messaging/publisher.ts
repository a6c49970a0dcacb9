// Turns changes into new state for the screens, in batches, rebuilding only what changed.
import { INITIAL_STATE } from './initial-state';
import type { Cancel, Clock } from './ports';
import { Alarm } from './timers';
import type { MessagingState, Thread } from './types';

/** Arrivals this close together are drawn as one. */
const BATCH_MS = 60;

interface StateSource {
  thread(conversationId: string, earlier: Thread | undefined): Thread | undefined;
  status(): Omit<MessagingState, 'threads'>;
  serverNow(): number;
}

export class Publisher {
  state = INITIAL_STATE;
  private readonly stale = new Set<string>();
  private readonly listeners = new Set<(state: MessagingState) => void>();
  private readonly alarm: Alarm;
  private active = false;

  constructor(
    private readonly source: StateSource,
    clock: Clock
  ) {
    this.alarm = new Alarm(clock, () => this.publish());
  }

  /** Until now the cache was being read, and half of it would have shown wrong counts. */
  start(): void {
    this.active = true;
    this.publish();
  }

  subscribe(listener: (state: MessagingState) => void): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Without an id, only the status changed. */
  changed(conversationId?: string): void {
    if (conversationId) this.stale.add(conversationId);
    this.alarm.within(BATCH_MS);
  }

  publish(): void {
    if (!this.active) return;
    this.alarm.cancel();
    const now = this.source.serverNow();
    for (const [id, { changesAt }] of this.state.threads) {
      if (changesAt !== null && changesAt <= now) this.stale.add(id);
    }
    this.state = { ...this.source.status(), threads: this.rebuilt() };
    for (const { changesAt } of this.state.threads.values()) {
      if (changesAt !== null) this.alarm.within(changesAt - now);
    }
    for (const listener of [...this.listeners]) listener(this.state);
  }

  stop(): void {
    this.active = false;
    this.alarm.stop();
  }

  private rebuilt(): ReadonlyMap<string, Thread> {
    if (this.stale.size === 0) return this.state.threads;
    const threads = new Map(this.state.threads);
    for (const id of this.stale) {
      const thread = this.source.thread(id, threads.get(id));
      if (thread) threads.set(id, thread);
      else threads.delete(id);
    }
    this.stale.clear();
    return threads;
  }
}
