import { constants } from 'node:os';

type Cleanup = () => unknown;
export type AddCleanup = (cleanup: Cleanup) => void;

/**
 * Runs the cleanups that `run` adds, in reverse order, when it settles or a signal ends the process.
 * Start the script with `node --import tsx`: the `tsx` command kills a busy process on a signal.
 */
export async function runWithCleanup(
  run: (addCleanup: AddCleanup) => Promise<void>,
): Promise<void> {
  const cleanups: Cleanup[] = [];
  let pendingCleanup: Promise<void> | undefined;

  async function runCleanups(): Promise<void> {
    while (cleanups.length > 0) {
      try {
        await cleanups.pop()?.();
      } catch (error) {
        console.error(error);
      }
    }
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, async () => {
      await (pendingCleanup ??= runCleanups());
      process.exit(128 + constants.signals[signal]);
    });
  }
  try {
    await run(cleanup => cleanups.push(cleanup));
  } finally {
    await (pendingCleanup ??= runCleanups());
  }
}
