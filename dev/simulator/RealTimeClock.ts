import { VirtualClock } from '../fakes/VirtualClock';

const TICK_INTERVAL_MS = 25;

/**
 * A virtual clock that follows real time and can also skip ahead. When the host stalls, timers
 * still fire in order at their due times, so a slow machine causes no GPS gap or camera timeout.
 */
export class RealTimeClock extends VirtualClock {
  /** While true, only `advanceBy` moves the clock. */
  isPaused = false;

  private isStopped = false;
  private latestAdvance: Promise<unknown> = Promise.resolve();

  constructor(startMs = Date.now()) {
    super(startMs);
    this.scheduleTick(Date.now());
  }

  /** Concurrent calls run one after another. */
  override advanceBy(durationMs: number): Promise<void> {
    const advance = this.latestAdvance.then(() => super.advanceBy(durationMs));
    this.latestAdvance = Promise.allSettled([advance]);
    return advance;
  }

  stop(): void {
    this.isStopped = true;
  }

  private scheduleTick(previousTickMs: number): void {
    setTimeout(() => {
      if (this.isStopped) {
        return;
      }
      const tickMs = Date.now();
      void this.advanceBy(this.isPaused ? 0 : tickMs - previousTickMs).finally(
        () => this.scheduleTick(tickMs),
      );
    }, TICK_INTERVAL_MS);
  }
}
