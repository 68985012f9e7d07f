import type { CancelTimer, Clock } from '../../platform/clock/clock';
import { computeRetryDelayMs } from '../upload/retry';

export interface RetryingTask {
  /** Runs the task now, or once more after the current run. Resolves when it is idle; never rejects. */
  requestRun(): Promise<void>;
  dispose(): void;
}

export interface RetryingTaskOptions {
  clock: Clock;
  run(): Promise<void>;
  /** Asked when the backoff delay after a rejected run has passed. */
  shouldRetry(): boolean;
}

/** Serializes the runs of one task and retries a failed run with exponential backoff. */
export function createRetryingTask({
  clock,
  run,
  shouldRetry,
}: RetryingTaskOptions): RetryingTask {
  let activeRuns: Promise<void> | null = null;
  let isRunRequested = false;
  let isDisposed = false;
  let failureCount = 0;
  let cancelRetry: CancelTimer | undefined;

  function scheduleRetry(): void {
    cancelRetry = clock.setTimeout(() => {
      if (shouldRetry()) {
        void requestRun();
      }
    }, computeRetryDelayMs(failureCount));
  }

  async function runWhileRequested(): Promise<void> {
    while (isRunRequested && !isDisposed) {
      isRunRequested = false;
      failureCount = await run().then(
        () => 0,
        () => failureCount + 1,
      );
    }
    activeRuns = null;
    if (failureCount > 0 && !isDisposed) {
      scheduleRetry();
    }
  }

  function requestRun(): Promise<void> {
    cancelRetry?.();
    isRunRequested = true;
    // Starting in a microtask lets `run` itself cause a request without starting a second loop.
    activeRuns ??= Promise.resolve().then(runWhileRequested);
    return activeRuns;
  }

  return {
    requestRun,
    dispose() {
      isDisposed = true;
      cancelRetry?.();
    },
  };
}
