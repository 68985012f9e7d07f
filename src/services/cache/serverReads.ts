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

/** Runs `prefetch` when the app is opened online and when its connection changes, and retries it with backoff. */
export function startPrefetch(
  context: CacheContext,
  prefetch: () => Promise<void>,
): Unsubscribe {
  const { platform, session } = context;
  let usableConnection: NetworkState['connection'] = 'none';
  const task = createRetryingTask({
    clock: platform.clock,
    run: () => readFromServer(context, prefetch),
    shouldRetry: () => usableConnection !== 'none',
  });

  function handleDeviceChange(): void {
    const previousConnection = usableConnection;
    const isActive =
      platform.lifecycle.getState().isForeground &&
      !session.store.getState().isExpired;
    usableConnection = isActive
      ? platform.network.getState().connection
      : 'none';
    if (
      usableConnection !== 'none' &&
      usableConnection !== previousConnection
    ) {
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
