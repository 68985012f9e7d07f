import { z } from 'zod';
import { toBackendError } from '../../backend/backendError';
import type { CancelTimer } from '../../platform/clock/clock';
import { createPersistedStore } from '../../store/persistedStore';
import { subscribeToAll } from '../../store/subscribeToAll';
import type { Unsubscribe } from '../../types/store';
import type { SurveyContext } from '../surveyContext';
import { listInspections, type Inspections } from './inspections';
import { isAnalysisPending, isUploadConfirmed } from './localInspection';

const RETRY_DELAY_MS = 60_000;

/**
 * While the app is open and online, lists the member's newly confirmed inspections once, which
 * restores them after a reinstall, and listens to those that await their analysis.
 */
export function followServerInspections(
  context: SurveyContext,
  inspections: Inspections,
): Unsubscribe {
  const { inspectionBackend, platform, session } = context;
  const cursor = createPersistedStore({
    storage: context.userStorage.openStorage('uploads'),
    key: 'listingCursor',
    schema: z.object({ uploadedAt: z.number() }),
    defaultState: { uploadedAt: 0 },
    reportProblem: context.reportStorageProblem,
  });
  const listenerById = new Map<string, Unsubscribe>();
  let isFollowing = false;
  let isStopped = false;
  let cancelRetry: CancelTimer | null = null;

  function retryLater(error: unknown): void {
    if (!isFollowing) {
      return;
    }
    if (toBackendError(error).kind === 'denied') {
      void session.verifyMembership();
    }
    cancelRetry = platform.clock.setTimeout(endRetryDelay, RETRY_DELAY_MS);
    updateListeners();
  }

  function endRetryDelay(): void {
    cancelRetry?.();
    cancelRetry = null;
    updateListeners();
  }

  async function pullConfirmedInspections(): Promise<void> {
    const confirmed = await inspectionBackend.listConfirmedInspections(
      cursor.getState().uploadedAt,
    );
    if (!isStopped && confirmed.length > 0) {
      confirmed.forEach(inspections.applyServerCopy);
      cursor.setState({
        uploadedAt: Math.max(...confirmed.map(copy => copy.uploadedAt ?? 0)),
      });
    }
  }

  /** `completeUpload` also starts the analysis, and its first call may have ended before that step. */
  async function repeatCompletions(): Promise<void> {
    for (const { id, status } of listInspections(
      inspections.store.getState(),
    )) {
      if (status === 'uploaded' && isFollowing) {
        await inspectionBackend.completeUpload(id, []);
      }
    }
  }

  function watchInspection(inspectionId: string): Unsubscribe {
    return inspectionBackend.watchInspection(
      inspectionId,
      serverCopy => {
        if (isUploadConfirmed(serverCopy)) {
          inspections.applyServerCopy(serverCopy);
        }
      },
      retryLater,
    );
  }

  function updateListeners(): void {
    const wasFollowing = isFollowing;
    isFollowing =
      !isStopped &&
      !cancelRetry &&
      platform.lifecycle.getState().isForeground &&
      platform.network.getState().connection !== 'none' &&
      !session.store.getState().isExpired;
    if (isFollowing && !wasFollowing) {
      pullConfirmedInspections().then(repeatCompletions).catch(retryLater);
    }

    const followedIds = listInspections(inspections.store.getState())
      .filter(inspection => isFollowing && isAnalysisPending(inspection))
      .map(inspection => inspection.id);
    for (const [id, unsubscribe] of listenerById) {
      if (!followedIds.includes(id)) {
        listenerById.delete(id);
        unsubscribe();
      }
    }
    for (const id of followedIds) {
      if (!listenerById.has(id)) {
        listenerById.set(id, watchInspection(id));
      }
    }
  }

  const stopWatchingDevice = subscribeToAll(
    [platform.lifecycle, platform.network, session.store],
    endRetryDelay,
  );
  const stopWatchingList = inspections.store.subscribe(updateListeners);
  updateListeners();

  return () => {
    stopWatchingDevice();
    stopWatchingList();
    isStopped = true;
    endRetryDelay();
  };
}
