import { runAbortable } from '../../backend/abort';
import { toBackendError } from '../../backend/backendError';
import type { Clock } from '../../platform/clock/clock';
import { waitForTimeout } from '../../platform/clock/timers';
import type { Session } from '../auth/session';

const MAX_FAILURE_COUNT = 10;
const MAX_RETRY_DELAY_MS = 300_000;

/** 2, 4, 8 … 300 s after failure 1, 2, 3 … */
export function computeRetryDelayMs(failureCount: number): number {
  return Math.min(2 ** failureCount * 1000, MAX_RETRY_DELAY_MS);
}

export interface RetryOptions {
  clock: Clock;
  session: Pick<Session, 'verifyMembership'>;
  /** The upload gate's signal. An attempt that it aborts counts as no failure. */
  signal: AbortSignal;
  /** Outlives `signal`, so that counting continues when the gate opens again. */
  failureCountByName: Map<string, number>;
  onBackoff(failureCount: number): void;
}

/** Repeats `attempt` with backoff. Rejects on abort, on a refusal and with the 10th failure of `name`. */
export async function runWithRetry<Result>(
  { clock, session, signal, failureCountByName, onBackoff }: RetryOptions,
  name: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  while (true) {
    try {
      const result = await runAbortable(signal, attempt);
      failureCountByName.delete(name);
      return result;
    } catch (cause) {
      const error = toBackendError(cause);
      if (error.kind === 'denied') {
        // An expired sign-in closes the gate, which aborts `signal`.
        await runAbortable(signal, session.verifyMembership);
      }
      if (signal.aborted || error.kind === 'refused') {
        throw error;
      }
      const failureCount = (failureCountByName.get(name) ?? 0) + 1;
      failureCountByName.set(name, failureCount);
      if (failureCount >= MAX_FAILURE_COUNT) {
        throw error;
      }
      onBackoff(failureCount);
      await waitForTimeout(clock, computeRetryDelayMs(failureCount), signal);
    }
  }
}
