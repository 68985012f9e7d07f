import type { CancelTimer, Clock } from '../../platform/clock/clock';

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
