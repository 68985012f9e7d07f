import { BackendError } from './backendError';

function createAbortError(): BackendError {
  return new BackendError('unavailable', 'the request was aborted');
}

/**
 * Runs `task` unless `signal` is aborted, and rejects as soon as it is. The Firebase SDK takes no
 * signal, so a request that has started continues and its result is dropped.
 */
export function runAbortable<Result>(
  signal: AbortSignal,
  task: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = (): void => reject(createAbortError());
    if (signal.aborted) {
      rejectAsAborted();
      return;
    }
    signal.addEventListener('abort', rejectAsAborted);
    void task()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}
