// One open conversation: where it opens, its pages, and what is read while it is on screen.
import { HISTORY_PAGE_SIZE } from '@campus/contract/conversations';
import type { Engine } from '../engine';
import { INITIAL_TIMELINE } from '../initial-state';
import type { SeqRange } from '../message-list';
import type { Cancel } from '../ports';
import type { Thread, Timeline, TimelineAnchor, TimelineState } from '../types';
import {
  canStandAt,
  dividerOf,
  fetchAround,
  isShelfTarget,
  isSurrounded,
  LATEST,
  seqOf,
} from './anchor';
import { countArrivals, entriesOf } from './entries';
import { fetchRange } from './history';
import { Reading } from './reading';
import { MessageWindow, pageAround } from './window';

const NOT_CACHED = 'That message is not on this device. Try again when you are online.';

export class ConversationTimeline implements Timeline {
  private state = INITIAL_TIMELINE;
  private focused = false;
  /** The replica's generation when this opened. Null until the conversation is known. */
  private generation: number | null = null;
  private wanted = LATEST;
  /** Counts jumps, so that a slow one cannot undo a later one. */
  private moves = 0;
  /** Messages up to here were there on opening, or have been in view since. */
  private metSeq = 0;
  private wasOnline = false;
  private readonly window = new MessageWindow();
  private readonly reading = new Reading();
  private readonly listeners = new Set<() => void>();
  private readonly cleanups: Cancel[];

  constructor(
    private readonly engine: Engine,
    readonly conversationId: string,
    private readonly openAt?: number
  ) {
    engine.timelines.add(this);
    this.cleanups = [
      () => engine.timelines.delete(this),
      engine.replica.hold(conversationId, () => this.window.range),
      engine.publisher.subscribe(() => this.refresh()),
    ];
    this.refresh();
  }

  /** Whether the member has it before their eyes. */
  get watched(): boolean {
    return this.focused && this.engine.foreground;
  }

  getState(): TimelineState {
    return this.state;
  }

  subscribe(listener: () => void): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setFocused(focused: boolean): void {
    this.focused = focused;
    this.refresh();
  }

  close(): void {
    this.focused = false;
    this.listeners.clear();
    for (const cleanup of this.cleanups) cleanup();
  }

  reportVisible(seqs: readonly number[]): void {
    this.reading.visible = seqs;
    this.metSeq = Math.max(this.metSeq, ...seqs);
    this.refresh();
  }

  async loadOlder(): Promise<void> {
    const first = this.state.entries[0]?.message.seq;
    if (!first || !this.state.hasOlder) return;
    await this.loadPage('older', { from: first - HISTORY_PAGE_SIZE, to: first - 1 });
  }

  async loadNewer(): Promise<void> {
    const last = this.state.entries.at(-1)?.message.seq;
    if (!last || !this.state.hasNewer) return;
    await this.loadPage('newer', { from: last + 1, to: last + HISTORY_PAGE_SIZE });
  }

  jumpTo(seq: number): Promise<void> {
    return this.move({ kind: 'message', seq });
  }

  jumpToLatest(): Promise<void> {
    const { kind, lastSeq = 0, readSeq = 0 } = this.thread?.conversation ?? {};
    if (kind !== 'channel' && lastSeq > readSeq) {
      this.engine.changes.add(this.conversationId, { type: 'position', seq: lastSeq });
    }
    this.metSeq = lastSeq;
    return this.move(LATEST);
  }

  reload(): Promise<void> {
    return this.move(this.wanted);
  }

  private get thread(): Thread | undefined {
    return this.engine.publisher.state.threads.get(this.conversationId);
  }

  private open(thread: Thread): void {
    // After a full refresh it opens again: where it was reading history, or else as it first did.
    const { visible } = this.reading;
    const inHistory = visible.length > 0 && !visible.includes(this.metSeq);
    const seq = inHistory ? visible[0] : this.openAt;
    this.generation = this.engine.replica.generation;
    this.metSeq = thread.conversation.lastSeq;
    const divider = dividerOf(thread);
    this.state = { ...INITIAL_TIMELINE, divider };
    if (seq) void this.jumpTo(seq);
    else void this.move(divider ? { kind: 'unread', seq: divider.seq } : LATEST);
  }

  private async move(anchor: TimelineAnchor): Promise<void> {
    const move = ++this.moves;
    const { thread, engine } = this;
    this.wanted = anchor;
    if (!thread) return;
    const offline = ['offline', 'reconnecting'].includes(engine.publisher.state.connection);
    if (anchor.kind === 'latest' || offline || isSurrounded(anchor.seq, thread)) {
      return this.arrive(anchor);
    }
    const release = engine.replica.hold(this.conversationId, () => pageAround(anchor.seq));
    this.update({ status: 'loading' });
    await fetchAround(engine, thread, anchor.seq);
    if (move === this.moves) this.arrive(anchor);
    release();
  }

  private arrive(anchor: TimelineAnchor): void {
    const { thread } = this;
    if (!thread) return;
    if (!canStandAt(anchor, thread)) {
      if (anchor.kind === 'unread') return this.arrive(LATEST);
      if (this.state.entries.length === 0) return this.update({ status: 'failed' });
      this.engine.ports.listener.onRefusal(NOT_CACHED);
      return this.refresh({ status: 'ready' });
    }
    const { lastSeq } = thread.conversation;
    const seq = seqOf(anchor, thread);
    const isOpen = this.state.entries.some(({ message }) => message.seq === seq);
    if (!isOpen) this.window.moveTo(seq, lastSeq);
    const fromShelf = anchor.kind === 'message' && isShelfTarget(thread, seq);
    this.reading.restart(fromShelf ? { seq, lastSeq } : null);
    this.refresh({
      status: 'ready',
      anchor: anchor.kind === 'latest' ? { ...anchor } : { ...anchor, seq },
      older: 'idle',
      newer: 'idle',
    });
  }

  private async loadPage(side: 'older' | 'newer', range: SeqRange): Promise<void> {
    if (this.state[side] === 'loading') return;
    const move = this.moves;
    this.window.extend(range);
    this.update({ [side]: 'loading' });
    const loaded = await fetchRange(this.engine, this.conversationId, range);
    if (move === this.moves) this.refresh({ [side]: loaded ? 'idle' : 'failed' });
  }

  private refresh(change: Partial<TimelineState> = {}): void {
    const { thread, engine } = this;
    if (!thread) {
      this.generation = null;
      return this.update(INITIAL_TIMELINE);
    }
    const online = engine.publisher.state.connection === 'online';
    const cameOnline = online && !this.wasOnline;
    this.wasOnline = online;
    if (this.generation !== engine.replica.generation) return this.open(thread);
    const { status } = { ...this.state, ...change };
    if (status === 'failed' && cameOnline) return void this.reload();
    if (status !== 'ready') return;

    this.update({ ...change, ...this.pageOf(thread) });
    if (this.watched) {
      for (const read of this.reading.changesFor(thread, this.state.entries)) {
        engine.changes.add(this.conversationId, read);
      }
    }
    if (cameOnline && this.state.older === 'failed') void this.loadOlder();
    // Messages that I missed while away leave a gap under an open end.
    const mayFill = cameOnline || (online && this.state.newer === 'idle');
    if (mayFill && this.window.range.to === Infinity) void this.loadNewer();
  }

  private pageOf(thread: Thread): Partial<TimelineState> {
    const { viewer, sync } = this.engine;
    const earlier = this.state.entries;
    const run = this.window.run(thread, this.reading.visible.find(Boolean));
    const hasNewer = (run.at(-1)?.seq ?? 0) < thread.conversation.lastSeq;
    const entries = [
      ...entriesOf(run, thread, viewer.id, sync.serverNow(), earlier),
      ...(hasNewer ? [] : thread.unsent),
    ];
    const same = entries.length === earlier.length && entries.every((it, at) => it === earlier[at]);
    return {
      entries: same ? earlier : entries,
      hasOlder: (run[0]?.seq ?? 1) > 1,
      hasNewer,
      newBelow: countArrivals(thread, this.metSeq, viewer.id),
    };
  }

  private update(change: Partial<TimelineState>): void {
    const keys = Object.keys(change) as (keyof TimelineState)[];
    if (keys.every(key => change[key] === this.state[key])) return;
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener();
  }
}
