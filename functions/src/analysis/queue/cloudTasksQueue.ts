import { getFunctions } from 'firebase-admin/functions';
import { computeSha256 } from '../../storage/checksum';
import { hasErrorCode } from '../../validation';
import { ANALYSIS_TASK_TIMEOUT_S, type AnalysisQueue } from './analysisQueue';

/** `getRegion` is a function because a deployment parameter has no value at load time. */
export function createCloudTasksQueue(getRegion: () => string): AnalysisQueue {
  return {
    async enqueueTask(task) {
      // Cloud Tasks refuses a known id, and is slow with ids that share a prefix.
      const id = computeSha256(
        `${task.inspectionId}/${task.runIndex}/${task.step}`,
      );
      try {
        await getFunctions()
          .taskQueue(`locations/${getRegion()}/functions/runAnalysisTask`)
          .enqueue(task, {
            id,
            dispatchDeadlineSeconds: ANALYSIS_TASK_TIMEOUT_S,
          });
      } catch (error) {
        if (!hasErrorCode(error, 'functions/task-already-exists')) {
          throw error;
        }
      }
    },
  };
}
