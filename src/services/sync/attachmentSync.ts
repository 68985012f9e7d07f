import type { SurveyServices } from '../surveyServices';
import { describeFile } from '../upload/mediaFile';
import type { UserContext } from '../userContext';
import { getAttachmentPath } from '../workOrders/attachmentFiles';
import {
  listSendableKeys,
  resolveAttachment,
} from '../workOrders/workOrderRecord';
import type { WorkOrderRepository } from '../workOrders/workOrderRepository';
import { getRefusalReason } from './refusal';
import { createRetryingTask, type RetryingTask } from './retryingTask';

export interface AttachmentUploads {
  uploadGate: Pick<SurveyServices['uploadGate'], 'store' | 'isOpen'>;
  uploadQueue: Pick<SurveyServices['uploadQueue'], 'putAttachment'>;
}

export interface AttachmentSyncContext
  extends
    AttachmentUploads,
    Pick<UserContext, 'platform' | 'session' | 'userDirectory'> {
  repository: WorkOrderRepository;
  /** Aborted at sign-out, after which nothing may be written or sent. */
  signal: AbortSignal;
}

/** Uploads photos and voice notes while the upload gate is open, and retries until each is sent or refused. */
export function createAttachmentSync(
  context: AttachmentSyncContext,
): RetryingTask {
  const {
    platform,
    repository,
    session,
    signal,
    uploadGate,
    uploadQueue,
    userDirectory,
  } = context;
  const canSend = (): boolean =>
    repository.store.getState().isLoaded &&
    uploadGate.isOpen() &&
    !signal.aborted;
  const task = createRetryingTask({
    clock: platform.clock,
    run: sendAttachments,
    shouldRetry: canSend,
  });

  async function putAttachment(key: string): Promise<'sent' | 'refused'> {
    const file = await describeFile(
      platform.files,
      getAttachmentPath(userDirectory, key),
    );
    if (!file) {
      return 'refused';
    }
    try {
      await uploadQueue.putAttachment(key, file);
      return 'sent';
    } catch (error) {
      await getRefusalReason(error, session);
      return 'refused';
    }
  }

  async function sendAttachment(id: string, key: string): Promise<void> {
    const outcome = await putAttachment(key);
    if (!signal.aborted) {
      repository.updateRecord(id, record =>
        resolveAttachment(record, key, outcome),
      );
    }
  }

  async function sendAttachments(): Promise<void> {
    const errors: unknown[] = [];
    for (const { order, record } of canSend()
      ? repository.getUnsentEntries()
      : []) {
      for (const key of listSendableKeys(record)) {
        if (canSend()) {
          await sendAttachment(order.id, key).catch(error =>
            errors.push(error),
          );
        }
      }
    }
    if (errors.length > 0 && canSend()) {
      throw errors[0];
    }
  }

  const unsubscribeFromGate = uploadGate.store.subscribe(task.requestRun);
  const unsubscribeFromRepository = repository.store.subscribe(
    (state, previousState) => {
      if (state.isLoaded && !previousState.isLoaded) {
        void task.requestRun();
      }
    },
  );
  void task.requestRun();

  return {
    requestRun: task.requestRun,
    dispose() {
      unsubscribeFromGate();
      unsubscribeFromRepository();
      task.dispose();
    },
  };
}
