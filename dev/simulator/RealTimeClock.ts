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
  /** The real time up to which the clock has followed. */
  private followedUntilMs = Date.now();

  constructor(startMs = Date.now()) {
    super(startMs);
    this.scheduleTick();
  }

  /** The real time that the skip takes is not added to `durationMs`. */
  override advanceBy(durationMs: number): Promise<void> {
    return this.enqueueAdvance(async () => {
      await super.advanceBy(durationMs);
      this.followedUntilMs = Date.now();
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  private enqueueAdvance(advance: () => Promise<void>): Promise<void> {
    const result = this.latestAdvance.then(advance);
    this.latestAdvance = Promise.allSettled([result]);
    return result;
  }

  private followRealTime(): Promise<void> {
    const elapsedMs = Date.now() - this.followedUntilMs;
    this.followedUntilMs += elapsedMs;
    return super.advanceBy(this.isPaused ? 0 : elapsedMs);
  }

  private scheduleTick(): void {
    setTimeout(() => {
      if (!this.isStopped) {
        void this.enqueueAdvance(() => this.followRealTime()).finally(() =>
          this.scheduleTick(),
        );
      }
    }, TICK_INTERVAL_MS);
  }
}
