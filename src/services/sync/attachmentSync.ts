import { subscribeToAll } from '../../store/subscribeToAll';
import { describeFile } from '../upload/mediaFile';
import { createAnyConnectionGate, type UploadGate } from '../upload/uploadGate';
import type { UploadQueue } from '../upload/uploadQueue';
import type { UserContext } from '../userContext';
import { getAttachmentPath } from '../workOrders/attachmentFiles';
import type {
  WorkOrderEntry,
  WorkOrderRepository,
} from '../workOrders/workOrderRepository';
import { getRefusalReason } from './refusal';
import { createRetryingTask, type RetryingTask } from './retryingTask';
import { listSendableKeys, resolveAttachment } from './syncTransitions';

/** Bounds the mobile data that one failing voice note costs on one connection. */
export const MAX_VOICE_NOTE_FAILURE_COUNT = 10;

export interface AttachmentUploads {
  uploadGate: UploadGate;
  uploadQueue: Pick<UploadQueue, 'putAttachment'>;
}

export interface AttachmentSyncContext
  extends
    AttachmentUploads,
    Pick<UserContext, 'platform' | 'session' | 'userDirectory'> {
  repository: WorkOrderRepository;
  /** Aborted at sign-out, after which nothing may be written or sent. */
  signal: AbortSignal;
}

/**
 * Uploads photos and voice notes, and retries until each is sent or refused. A voice note that
 * awaits transcription uses any connection; every other attachment follows `uploadGate`.
 */
export function createAttachmentSync(
  context: AttachmentSyncContext,
): RetryingTask {
  const { platform, repository, session, signal, uploadGate, uploadQueue } =
    context;
  const anyConnectionGate = createAnyConnectionGate(context);
  /** Counted since the last change of either gate. */
  const failureCountByKey = new Map<string, number>();
  const task = createRetryingTask({
    clock: platform.clock,
    run: sendAttachments,
    shouldRetry: anyConnectionGate.isOpen,
  });

  function getFailureCount(key: string): number {
    return failureCountByKey.get(key) ?? 0;
  }

  function selectGate({ order }: WorkOrderEntry, key: string): UploadGate {
    const awaitsTranscription =
      order.voiceNote?.key === key &&
      order.voiceNote.transcription === 'pending';
    return awaitsTranscription &&
      getFailureCount(key) < MAX_VOICE_NOTE_FAILURE_COUNT
      ? anyConnectionGate
      : uploadGate;
  }

  async function putAttachment(
    key: string,
    gateSignal: AbortSignal,
  ): Promise<'sent' | 'refused'> {
    const file = await describeFile(
      platform.files,
      getAttachmentPath(context.userDirectory, key),
    );
    if (!file) {
      return 'refused';
    }
    try {
      await uploadQueue.putAttachment(key, file, gateSignal);
      return 'sent';
    } catch (error) {
      failureCountByKey.set(key, getFailureCount(key) + 1);
      await getRefusalReason(error, session);
      return 'refused';
    }
  }

  async function sendAttachment(id: string, key: string): Promise<void> {
    // The user may have removed the attachment or its order during an earlier transfer.
    const entry = repository.getEntry(id);
    if (!entry || !listSendableKeys(entry.record).includes(key)) {
      return;
    }
    const gate = selectGate(entry, key);
    if (!gate.isOpen() || signal.aborted) {
      return;
    }
    const outcome = await putAttachment(key, gate.getSignal());
    if (!signal.aborted) {
      repository.updateRecord(id, record =>
        resolveAttachment(record, key, outcome),
      );
    }
  }

  async function sendAttachments(): Promise<void> {
    const errors: unknown[] = [];
    for (const { order, record } of repository.getUnsentEntries()) {
      for (const key of record.unsentKeys) {
        await sendAttachment(order.id, key).catch(error => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  const subscriptions = [
    subscribeToAll([anyConnectionGate.store, uploadGate.store], () => {
      failureCountByKey.clear();
      void task.requestRun();
    }),
    repository.store.subscribe((state, previousState) => {
      if (state.isLoaded && !previousState.isLoaded) {
        void task.requestRun();
      }
    }),
  ];
  void task.requestRun();

  return {
    requestRun: task.requestRun,
    dispose() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      anyConnectionGate.dispose();
      task.dispose();
    },
  };
}
