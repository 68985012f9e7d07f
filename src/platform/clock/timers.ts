import type { CancelTimer, Clock } from './clock';

/** `setInterval` on a Clock. */
export function startInterval(
  clock: Clock,
  callback: () => void,
  intervalMs: number,
): CancelTimer {
  let cancelTimer = clock.setTimeout(runCallback, intervalMs);

  function runCallback(): void {
    cancelTimer = clock.setTimeout(runCallback, intervalMs);
    callback();
  }

  return () => cancelTimer();
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function waitForTimeout(
  clock: Clock,
  delayMs: number,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    if (signal?.aborted) {
      resolve();
      return;
    }
    const cancelTimer = clock.setTimeout(endWait, delayMs);
    signal?.addEventListener('abort', endWait);

    function endWait(): void {
      cancelTimer();
      signal?.removeEventListener('abort', endWait);
      resolve();
    }
  });
}
