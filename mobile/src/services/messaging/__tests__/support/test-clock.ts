import type { Clock } from '../../ports';

/** Runs with real time, and can also be pushed forward, which fires the timers that it passes. */
export class TestClock implements Clock {
  private readonly timers = new Set<{ at: number; fire: () => void }>();

  private pausedAt: number | undefined;

  constructor(private offset = 0) {}

  now() {
    return (this.pausedAt ?? Date.now()) + this.offset;
  }

  /** From here on, only `advance` moves it. */
  pause() {
    this.pausedAt = Date.now();
  }

  after(ms: number, task: () => void) {
    const cancel = () => {
      clearTimeout(handle);
      this.timers.delete(timer);
    };
    const timer = {
      at: this.now() + ms,
      fire() {
        cancel();
        task();
      },
    };
    const fireUnlessPaused = () => (ms === 0 || this.pausedAt === undefined) && timer.fire();
    const handle = setTimeout(fireUnlessPaused, Math.min(ms, 2 ** 31 - 1)).unref();
    this.timers.add(timer);
    return cancel;
  }

  advance(ms: number) {
    this.offset += ms;
    for (const timer of [...this.timers].sort((a, b) => a.at - b.at)) {
      if (timer.at <= this.now() && this.timers.has(timer)) timer.fire();
    }
  }
}
