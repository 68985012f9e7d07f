import type { CancelTimer, Clock } from '../../src/platform/clock/clock';

const DEFAULT_START_MS = Date.UTC(2027, 0, 11, 8);
const DEFAULT_TIMEOUT_MS = 24 * 60 * 60 * 1000;

// Captured at import, so that Jest's fake timers do not replace it. Browsers have no setImmediate.
const scheduleMacrotask: (callback: () => void) => unknown =
  globalThis.setImmediate ?? globalThis.setTimeout;

/** Resolves after every pending promise callback has run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => scheduleMacrotask(resolve));
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return delayMs > 0
    ? new Promise(resolve => clock.setTimeout(resolve, delayMs))
    : Promise.resolve();
}

interface Timer {
  dueAtMs: number;
  callback(): void;
}

/** A clock that moves only when told to. Promise callbacks run between timers. */
export class VirtualClock implements Clock {
  private elapsedMs = 0;
  private startMs: number;
  /** Sorted by descending `dueAtMs`, so that the next timer is the last element. */
  private readonly timers: Timer[] = [];

  constructor(startMs = DEFAULT_START_MS) {
    this.startMs = startMs;
  }

  get timerCount(): number {
    return this.timers.length;
  }

  now = (): number => this.startMs + this.elapsedMs;

  setTimeout = (callback: () => void, delayMs: number): CancelTimer => {
    const timer = { dueAtMs: this.elapsedMs + Math.max(0, delayMs), callback };
    let index = this.timers.length;
    while (index > 0 && this.timers[index - 1].dueAtMs <= timer.dueAtMs) {
      index -= 1;
    }
    this.timers.splice(index, 0, timer);
    return () => {
      const currentIndex = this.timers.lastIndexOf(timer);
      if (currentIndex >= 0) {
        this.timers.splice(currentIndex, 1);
      }
    };
  };

  /** Changes `now` without moving any timer, as a user who sets the phone's time does. */
  setTime(timeMs: number): void {
    this.startMs = timeMs - this.elapsedMs;
  }

  async advanceBy(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + Math.max(0, durationMs);
    do {
      await flushPromises();
    } while (this.runNextTimer(endMs));
    this.elapsedMs = endMs;
  }

  advanceTo(timeMs: number): Promise<void> {
    return this.advanceBy(timeMs - this.now());
  }

  /** Runs timers until `condition` holds; rejects when it does not within `timeoutMs` of virtual time. */
  async advanceUntil(
    condition: () => boolean,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<void> {
    const endMs = this.elapsedMs + timeoutMs;
    do {
      await flushPromises();
      if (condition()) {
        return;
      }
    } while (this.runNextTimer(endMs));
    throw new Error(
      `condition is still false after timeoutMs ${timeoutMs} (timerCount ${this.timerCount})`,
    );
  }

  private runNextTimer(endMs: number): boolean {
    const timer = this.timers.at(-1);
    if (!timer || timer.dueAtMs > endMs) {
      return false;
    }
    this.timers.pop();
    this.elapsedMs = timer.dueAtMs;
    timer.callback();
    return true;
  }
}
