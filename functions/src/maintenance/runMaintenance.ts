import { inspectionSchema, type InspectionStatus } from '@kerbline/contract';
import * as logger from 'firebase-functions/logger';
import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/scheduler';
import { enqueueFirstBatch } from '../analysis/queue/analysisQueue';
import type { FunctionDependencies } from '../dependencies';
import { getInspectionRef } from '../inspections/inspectionDocuments';
import { DAY_MS } from '../limits';
import { getRawKeyInspectionId, RAW_ROOT_PREFIX } from '../media/objectKeys';

const RAW_IMAGE_RETENTION_MS = 30 * DAY_MS;

/** Covers a function that ended after it set `uploaded` and before it enqueued the first task. */
async function enqueueWaitingAnalyses({
  analysisQueue,
  firestore,
}: FunctionDependencies): Promise<void> {
  const snapshot = await firestore
    .collection('inspections')
    .where('status', '==', 'uploaded')
    .get();
  for (const document of snapshot.docs) {
    await enqueueFirstBatch(
      analysisQueue,
      inspectionSchema.parse(document.data()),
    );
  }
}

/** A raw object of an analyzed inspection comes from a late PUT to a signed URL that was still valid. */
function isRawImageExpired(
  status: InspectionStatus | undefined,
  ageMs: number,
): boolean {
  return (
    status === undefined ||
    status === 'analyzed' ||
    ageMs >= RAW_IMAGE_RETENTION_MS
  );
}

/** Starts from the store's own listing, so it also finds objects that no document accounts for. */
async function deleteExpiredRawImages(
  dependencies: FunctionDependencies,
): Promise<void> {
  const { firestore, getNowMs } = dependencies;
  const objectStore = await dependencies.objectStore.load();
  let deletedCount = 0;
  for await (const page of objectStore.listObjects(RAW_ROOT_PREFIX)) {
    for (const inspectionId of new Set(
      page.map(({ key }) => getRawKeyInspectionId(key)),
    )) {
      const snapshot = await getInspectionRef(firestore, inspectionId).get();
      const status = snapshot.get('status');
      const expiredKeys = page
        .filter(({ key }) => getRawKeyInspectionId(key) === inspectionId)
        .filter(({ storedAtMs }) =>
          isRawImageExpired(status, getNowMs() - storedAtMs),
        )
        .map(({ key }) => key);
      await objectStore.deleteObjects(expiredKeys);
      deletedCount += expiredKeys.length;
    }
  }
  logger.info('expired raw images deleted', { deletedCount });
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
    async () => {
      try {
        await enqueueWaitingAnalyses(dependencies);
      } finally {
        await deleteExpiredRawImages(dependencies);
      }
    },
  );
}
