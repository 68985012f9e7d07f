import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/scheduler';
import { recoverAnalyses } from '../analysis/queue/recoverAnalyses';
import type { FunctionDependencies } from '../dependencies';
import { deleteExpiredRawImages } from '../media/expiredRawImages';
import { deleteOrphanedAttachments } from '../media/orphanedAttachments';

/** A failed job does not stop the others. */
async function runMaintenance(
  dependencies: FunctionDependencies,
): Promise<void> {
  const results = await Promise.allSettled([
    recoverAnalyses(dependencies),
    deleteExpiredRawImages(dependencies),
    deleteOrphanedAttachments(dependencies),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

export function defineMaintenance(
  dependencies: FunctionDependencies,
): ScheduleFunction {
  return onSchedule(
    {
      schedule: 'every 15 minutes',
      region: dependencies.region,
      secrets: dependencies.objectStore.secrets,
      memory: '512MiB',
      concurrency: 1,
      maxInstances: 1,
      timeoutSeconds: 840,
    },
    () => runMaintenance(dependencies),
  );
}
