import {
  completeUploadRequestSchema,
  createAttachmentUploadRequestSchema,
  createUploadRequestSchema,
  mediaRequestSchema,
  requestCodeRequestSchema,
  retryAnalysisRequestSchema,
  transcribeVoiceNoteRequestSchema,
  verifyCodeRequestSchema,
  workOrderMutationSchema,
  type CallableName,
  type CallableResponse,
} from '@kerbline/contract';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import type { TaskQueueFunction } from 'firebase-functions/tasks';
import { retryAnalysis } from './analysis/queue/retryAnalysis';
import { defineAnalysisTask } from './analysis/queue/runAnalysisTask';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import {
  defineMemberCallable,
  definePublicCallable,
  type Callable,
} from './callable/defineCallable';
import type { FunctionDependencies } from './dependencies';
import { defineMaintenance } from './maintenance/runMaintenance';
import { createAttachmentUpload } from './media/attachments';
import { completeUpload } from './media/completeUpload';
import { createUpload } from './media/createUpload';
import { getPreviewUrl } from './media/getPreviewUrl';
import { removeMedia } from './media/removeMedia';
import { transcribeVoiceNote } from './transcription/transcribeVoiceNote';
import {
  defineWorkOrderEventTrigger,
  type WorkOrderEventTrigger,
} from './workOrders/recordWorkOrderEvent';
import { updateWorkOrder } from './workOrders/updateWorkOrder';

export type CloudFunctions = {
  [Name in CallableName]: Callable<CallableResponse<Name>>;
} & {
  recordWorkOrderEvent: WorkOrderEventTrigger;
  runAnalysisTask: TaskQueueFunction<unknown>;
  runMaintenance: ScheduleFunction;
};

/** Returns every deployed function by its name. */
export function createFunctions(
  dependencies: FunctionDependencies,
): CloudFunctions {
  const { mailer, objectStore, signInCodeKey } = dependencies;
  return {
    requestCode: definePublicCallable(dependencies, {
      schema: requestCodeRequestSchema,
      handle: requestCode,
      options: { secrets: [...signInCodeKey.secrets, ...mailer.secrets] },
    }),
    verifyCode: definePublicCallable(dependencies, {
      schema: verifyCodeRequestSchema,
      handle: verifyCode,
      options: { secrets: signInCodeKey.secrets },
    }),
    createUpload: defineMemberCallable(dependencies, {
      schema: createUploadRequestSchema,
      handle: createUpload,
      options: { secrets: objectStore.secrets, maxInstances: 50 },
    }),
    createAttachmentUpload: defineMemberCallable(dependencies, {
      schema: createAttachmentUploadRequestSchema,
      handle: createAttachmentUpload,
      options: { secrets: objectStore.secrets },
      requestsPerMinute: 600,
    }),
    completeUpload: defineMemberCallable(dependencies, {
      schema: completeUploadRequestSchema,
      handle: completeUpload,
      // One request holds the metadata of a whole inspection.
      options: {
        secrets: objectStore.secrets,
        memory: '2GiB',
        concurrency: 4,
        timeoutSeconds: 300,
      },
      requestsPerMinute: 60,
    }),
    getPreviewUrl: defineMemberCallable(dependencies, {
      schema: mediaRequestSchema,
      handle: getPreviewUrl,
      options: { secrets: objectStore.secrets },
    }),
    removeMedia: defineMemberCallable(dependencies, {
      schema: mediaRequestSchema,
      handle: removeMedia,
      options: { secrets: objectStore.secrets },
      requestsPerMinute: 120,
    }),
    updateWorkOrder: defineMemberCallable(dependencies, {
      schema: workOrderMutationSchema,
      handle: updateWorkOrder,
      requestsPerMinute: 600,
    }),
    recordWorkOrderEvent: defineWorkOrderEventTrigger(dependencies),
    transcribeVoiceNote: defineMemberCallable(dependencies, {
      schema: transcribeVoiceNoteRequestSchema,
      handle: transcribeVoiceNote,
      // Decoding blocks the instance's only thread.
      options: {
        secrets: objectStore.secrets,
        memory: '1GiB',
        concurrency: 1,
        timeoutSeconds: 120,
      },
      requestsPerMinute: 60,
    }),
    retryAnalysis: defineMemberCallable(dependencies, {
      schema: retryAnalysisRequestSchema,
      handle: retryAnalysis,
      requestsPerMinute: 60,
    }),
    runAnalysisTask: defineAnalysisTask(dependencies),
    runMaintenance: defineMaintenance(dependencies),
  };
}
