import { BackendError, toBackendError } from '../../backend/backendError';
import type { NetworkState } from '../../platform/network/network';
import { subscribeToAll } from '../../store/subscribeToAll';
import type { Unsubscribe } from '../../types/store';
import type { Session } from '../auth/session';
import { createRetryingTask } from '../sync/retryingTask';
import type { UserContext } from '../userContext';

/** What a service needs to keep a copy of server data on the phone. */
export interface CacheContext extends Pick<
  UserContext,
  'platform' | 'userStorage'
> {
  session: Pick<Session, 'store' | 'verifyMembership'>;
}

/** Rejects with a BackendError: at once while offline, where the SDK would wait for its timeout. */
export async function readFromServer<Result>(
  { platform, session }: CacheContext,
  read: () => Promise<Result>,
): Promise<Result> {
  if (platform.network.getState().connection === 'none') {
    throw new BackendError('unavailable', 'the phone is offline');
  }
  try {
    return await read();
  } catch (error) {
    const backendError = toBackendError(error);
    if (backendError.kind === 'denied') {
      await session.verifyMembership();
    }
    throw backendError;
  }
}

/** Runs `prefetch` each time that the app is opened on, or joins, one of `connections`, and retries it with backoff. */
export function startPrefetch(
  context: CacheContext,
  connections: readonly NetworkState['connection'][],
  prefetch: () => Promise<void>,
): Unsubscribe {
  const { platform, session } = context;
  let isAllowed = false;
  const task = createRetryingTask({
    clock: platform.clock,
    run: () => readFromServer(context, prefetch),
    shouldRetry: () => isAllowed,
  });

  function handleDeviceChange(): void {
    const wasAllowed = isAllowed;
    isAllowed =
      platform.lifecycle.getState().isForeground &&
      connections.includes(platform.network.getState().connection) &&
      !session.store.getState().isExpired;
    if (isAllowed && !wasAllowed) {
      void task.requestRun();
    }
  }

  const unsubscribe = subscribeToAll(
    [platform.lifecycle, platform.network, session.store],
    handleDeviceChange,
  );
  handleDeviceChange();
  return () => {
    unsubscribe();
    task.dispose();
  };
}
