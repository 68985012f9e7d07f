import { MAX_ERROR_MESSAGE_LENGTH } from '@kerbline/contract';
import { toBackendError } from '../../backend/backendError';
import type { MediaFile } from '../../backend/mediaStore';
import { subscribeToAll } from '../../store/subscribeToAll';
import type { ReadonlyStore } from '../../types/store';
import { openCaptureLog } from '../inspections/captureLog';
import { listInspections, type Inspections } from '../inspections/inspections';
import {
  isUploadConfirmed,
  isUploadPending,
  type LocalInspection,
} from '../inspections/localInspection';
import type { SurveyContext } from '../surveyContext';
import { keepAwakeWhileCharging } from './keepAwakeWhileCharging';
import { createTransferSlots } from './transferSlots';
import { openUploadCursor, type UploadCursor } from './uploadCursor';
import type { UploadGate } from './uploadGate';
import { uploadInspection } from './uploadInspection';
import {
  createUploadProgress,
  type UploadProgressState,
} from './uploadProgress';

/** Sends the queued inspections, oldest first, whenever the gate is open. */
export interface UploadQueue {
  store: ReadonlyStore<UploadProgressState>;
  /** One attempt, ahead of survey images. Rejects with a BackendError, also when `signal` aborts. */
  putAttachment(
    key: string,
    file: MediaFile,
    signal: AbortSignal,
  ): Promise<void>;
  /** Resumes a failed upload, or asks the server to resume a failed analysis. */
  retry(inspectionId: string): Promise<void>;
  dispose(): void;
}

/** What the queue remembers about an inspection between two openings of the gate. */
interface UploadState {
  cursor: UploadCursor;
  failureCountByName: Map<string, number>;
}

export function createUploadQueue(
  context: SurveyContext,
  inspections: Inspections,
  gate: UploadGate,
): UploadQueue {
  const { clock, power } = context.platform;
  const storage = context.userStorage.openStorage('uploads');
  const progress = createUploadProgress(clock);
  const slots = createTransferSlots();
  const uploadStateById = new Map<string, UploadState>();
  /** Oldest first. */
  let unconfirmedInspections: LocalInspection[] = [];
  let isRunning = false;

  function getUploadState(inspection: LocalInspection): UploadState {
    const state = uploadStateById.get(inspection.id) ?? {
      cursor: openUploadCursor(
        storage,
        inspection,
        context.reportStorageProblem,
      ),
      failureCountByName: new Map(),
    };
    uploadStateById.set(inspection.id, state);
    return state;
  }

  function publishProgress(): void {
    progress.publishProgress(
      unconfirmedInspections.map(inspection => ({
        inspection,
        sentCount:
          inspection.status === 'recording'
            ? 0
            : getUploadState(inspection).cursor.getSentCount(),
      })),
    );
  }

  function markFailed(inspectionId: string, cause: unknown): void {
    const { kind, message } = toBackendError(cause);
    inspections.updateInspection(inspectionId, {
      status: 'failed',
      errorMsg: message.slice(0, MAX_ERROR_MESSAGE_LENGTH),
      uploadedCount: progress.store.getState().uploadedCountById[inspectionId],
      uploadFailure: kind === 'refused' ? 'refused' : 'exhausted',
    });
    // Tells the web system if the server can be reached; Retry writes the document in any case.
    context.inspectionBackend
      .saveInspection(inspections.getInspection(inspectionId))
      .catch(() => {});
  }

  async function sendInspection(inspectionId: string): Promise<void> {
    const signal = gate.getSignal();
    const isStillPending = (): boolean =>
      isUploadPending(inspections.getInspection(inspectionId));
    inspections.updateInspection(inspectionId, { status: 'uploading' });
    const inspection = inspections.getInspection(inspectionId);
    try {
      const confirmedInspection = await uploadInspection({
        ...getUploadState(inspection),
        captureLog: openCaptureLog(context, inspectionId),
        clock,
        context,
        inspection,
        session: context.session,
        signal,
        slots,
        onBackoff(failureCount) {
          progress.recordFailure(failureCount);
          publishProgress();
        },
        onProgress() {
          progress.recordTransfer();
          publishProgress();
        },
      });
      if (isStillPending()) {
        progress.recordConfirmation(inspection.imageCount);
        inspections.applyServerCopy(confirmedInspection);
      }
    } catch (error) {
      if (!signal.aborted && isStillPending()) {
        markFailed(inspectionId, error);
      }
    }
  }

  function findNextInspection(): LocalInspection | undefined {
    return gate.isOpen()
      ? unconfirmedInspections.find(isUploadPending)
      : undefined;
  }

  async function sendPendingInspections(): Promise<void> {
    isRunning = true;
    progress.startRun();
    const releaseWakeLock = keepAwakeWhileCharging(power);
    for (let next = findNextInspection(); next; next = findNextInspection()) {
      await sendInspection(next.id);
    }
    releaseWakeLock();
    isRunning = false;
  }

  function updateQueue(): void {
    unconfirmedInspections = listInspections(inspections.store.getState())
      .filter(inspection => !isUploadConfirmed(inspection))
      .reverse();
    publishProgress();
    if (!isRunning && findNextInspection()) {
      void sendPendingInspections();
    }
  }

  const unsubscribe = subscribeToAll(
    [gate.store, inspections.store],
    updateQueue,
  );
  updateQueue();

  return {
    store: progress.store,
    putAttachment: (key, file, signal) =>
      slots.runTransfer('attachment', () =>
        context.mediaStore.put(key, file, () => {}, signal),
      ),
    async retry(inspectionId) {
      const inspection = inspections.getInspection(inspectionId);
      if (inspection.status !== 'failed') {
        return;
      }
      if (isUploadConfirmed(inspection)) {
        await context.inspectionBackend.retryAnalysis(inspectionId);
        inspections.updateInspection(inspectionId, { status: 'processing' });
        return;
      }
      getUploadState(inspection).failureCountByName.clear();
      inspections.updateInspection(inspectionId, {
        status: 'queued',
        errorMsg: null,
        uploadFailure: null,
      });
    },
    dispose: unsubscribe,
  };
}
