import type { Clock } from '../../src/platform/clock/clock';

/** The result of a call that never answers. */
export function createPendingPromise<Value>(): Promise<Value> {
  return new Promise(() => {});
}

export interface OperationCounts {
  /** A listing counts once for each key or entry that it returns. */
  readCount: number;
  writeCount: number;
  writtenByteCount: number;
}

export function createOperationCounts(): OperationCounts {
  return { readCount: 0, writeCount: 0, writtenByteCount: 0 };
}

/**
 * One run of the app. JavaScript cannot be stopped mid-function, so a killed process is isolated:
 * its writes are discarded, its file operations and transfers never settle, and its timers never fire.
 * Write faults count storage and file writes together.
 */
export class FakeProcess {
  isKilled = false;
  /** While true, every write throws. */
  isFailingWrites = false;

  private writeCount = 0;
  private killingWriteIndex: number | null = null;
  private failingWriteIndex: number | null = null;

  kill(): void {
    this.isKilled = true;
  }

  /** Kills the process just before a write takes effect; `ordinal` 1 is the next write. */
  killAtWrite(ordinal: number): void {
    this.killingWriteIndex = this.writeCount + ordinal;
  }

  /** Makes one write throw; `ordinal` 1 is the next write. */
  failAtWrite(ordinal: number): void {
    this.failingWriteIndex = this.writeCount + ordinal;
  }

  /** Calls `write` unless the process is killed; throws when the write is due to fail. */
  runWrite(write: () => void): void {
    this.writeCount += 1;
    if (this.writeCount === this.killingWriteIndex) {
      this.kill();
    }
    if (this.isKilled) {
      return;
    }
    if (this.isFailingWrites || this.writeCount === this.failingWriteIndex) {
      throw new Error(`EIO: simulated failure of write ${this.writeCount}`);
    }
    write();
  }

  /** A view of `clock` whose timers end with this process. */
  bindClock(clock: Clock): Clock {
    return {
      now: () => clock.now(),
      setTimeout: (callback, delayMs) =>
        clock.setTimeout(() => {
          if (!this.isKilled) {
            callback();
          }
        }, delayMs),
    };
  }
}
