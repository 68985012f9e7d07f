import { createStore } from 'zustand/vanilla';
import { toBackendError } from '../../backend/backendError';
import type { CancelTimer } from '../../platform/clock/clock';
import { subscribeToAll } from '../../store/subscribeToAll';
import type { ReadonlyStore, Unsubscribe } from '../../types/store';
import type { UserContext } from '../userContext';
import { createRetryingTask } from './retryingTask';
import {
  pullChanges,
  recheckLateCommits,
  type PullContext,
} from './workOrderPull';
import { pushEdits } from './workOrderPush';

/** Far above `MAX_COMMIT_DELAY_S`, so that one recheck covers a burst of changes. */
const RECHECK_DELAY_MS = 60_000;
const WATCH_RESTART_DELAY_MS = 30_000;

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'failed';
  /** Null until the first sync completes. */
  lastSyncedAt: number | null;
}

export interface SyncScheduler {
  status: ReadonlyStore<SyncStatus>;
  /** Syncs over any connection. Never rejects: `status` reports a failure. */
  syncNow(): Promise<void>;
  /** Syncs only while changes flow automatically: in the foreground, on Wi-Fi or permitted mobile data. */
  syncIfLive(): void;
  dispose(): void;
}

export type SyncContext = PullContext &
  Pick<UserContext, 'platform' | 'session' | 'settings'>;

/** Decides when records sync; `pullChanges` and `pushEdits` decide how. */
export function createSyncScheduler(context: SyncContext): SyncScheduler {
  const { backend, repository, pullState, session, settings, signal } = context;
  const { clock, lifecycle, network } = context.platform;
  const status = createStore<SyncStatus>(() => ({
    phase: 'idle',
    lastSyncedAt: pullState.getState().lastSyncedAt,
  }));
  const task = createRetryingTask({ clock, run: runSync, shouldRetry: isLive });
  let stopWatching: Unsubscribe | null = null;
  let cancelWatchRestart: CancelTimer | undefined;
  let cancelRecheck: CancelTimer | null = null;
  let isRecheckDue = false;
  let wasActive = false;
  /** The sync on entering the foreground waits for a connection, which the OS reports only after launch. */
  let isForegroundSyncDue = false;

  function isActive(): boolean {
    return (
      repository.store.getState().isLoaded &&
      lifecycle.getState().isForeground &&
      !session.store.getState().isExpired
    );
  }

  function canSync(): boolean {
    return isActive() && network.getState().connection !== 'none';
  }

  function isLive(): boolean {
    return (
      canSync() &&
      (network.getState().connection === 'wifi' ||
        !settings.getState().wifiOnly)
    );
  }

  function syncIfLive(): void {
    if (isLive()) {
      void task.requestRun();
    }
  }

  function scheduleRecheck(): void {
    cancelRecheck ??= clock.setTimeout(() => {
      cancelRecheck = null;
      isRecheckDue = true;
      syncIfLive();
    }, RECHECK_DELAY_MS);
  }

  async function runSync(): Promise<void> {
    if (!canSync()) {
      return;
    }
    status.setState({ phase: 'syncing' });
    try {
      const pull = isRecheckDue ? recheckLateCommits : pullChanges;
      isRecheckDue = false;
      // Pulling first finds an outage before any edit is marked as possibly sent.
      await pull(context);
      await pushEdits(context);
      if (signal.aborted) {
        return;
      }
      pullState.setState({ lastSyncedAt: clock.now() });
    } catch (error) {
      status.setState({ phase: 'failed' });
      await verifyMembershipIfDenied(error);
      throw error;
    }
    status.setState({ phase: 'idle', lastSyncedAt: clock.now() });
    if (pullState.getState().recheckCursor) {
      scheduleRecheck();
    }
  }

  async function verifyMembershipIfDenied(error: unknown): Promise<void> {
    if (toBackendError(error).kind === 'denied' && !signal.aborted) {
      await session.verifyMembership();
    }
  }

  function handleWatchError(): void {
    stopWatching = null;
    syncIfLive();
    cancelWatchRestart?.();
    cancelWatchRestart = clock.setTimeout(
      handleConditionChange,
      WATCH_RESTART_DELAY_MS,
    );
  }

  function handleConditionChange(): void {
    isForegroundSyncDue ||= isActive() && !wasActive;
    wasActive = isActive();
    if (isForegroundSyncDue && canSync()) {
      isForegroundSyncDue = false;
      void task.requestRun();
    }
    if (!isLive()) {
      stopWatching?.();
      stopWatching = null;
    } else if (!stopWatching) {
      stopWatching = backend.watchChanges(syncIfLive, handleWatchError);
      syncIfLive();
    }
  }

  const unsubscribe = subscribeToAll(
    [repository.store, lifecycle, network, session.store, settings],
    handleConditionChange,
  );
  handleConditionChange();

  return {
    status,
    syncNow: task.requestRun,
    syncIfLive,
    dispose() {
      unsubscribe();
      stopWatching?.();
      cancelWatchRestart?.();
      cancelRecheck?.();
      task.dispose();
    },
  };
}
