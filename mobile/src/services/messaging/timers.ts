import type { Cancel, Clock } from './ports';

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    // A delay past 32 bits would fire at once.
    const timer = setTimeout(task, Math.min(ms, 2 ** 31 - 1));
    return () => clearTimeout(timer);
  },
};

/** Runs one task at the earliest moment asked for, however often it is asked. */
export class Alarm {
  private pending: { at: number; cancel: Cancel } | null = null;
  private stopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly task: () => void
  ) {}

  get isSet(): boolean {
    return this.pending !== null;
  }

  within(ms: number): void {
    const at = this.clock.now() + ms;
    if (this.stopped || (this.pending && this.pending.at <= at)) return;
    this.cancel();
    const cancel = this.clock.after(Math.max(0, ms), () => {
      this.pending = null;
      this.task();
    });
    this.pending = { at, cancel };
  }

  cancel(): void {
    this.pending?.cancel();
    this.pending = null;
  }

  /** Cancels it for good: work still in flight cannot set it again. */
  stop(): void {
    this.stopped = true;
    this.cancel();
  }
}
