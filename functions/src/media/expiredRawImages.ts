import type { InspectionStatus } from '@kerbline/contract';
import * as logger from 'firebase-functions/logger';
import { PENDING_ANALYSIS_STATUSES } from '../analysis/queue/analysisQueue';
import type { FunctionDependencies } from '../dependencies';
import { getInspectionRef } from '../inspections/inspectionDocuments';
import { DAY_MS } from '../limits';
import { getRawKeyInspectionId, RAW_ROOT_PREFIX } from './objectKeys';

const RAW_IMAGE_RETENTION_MS = 30 * DAY_MS;

function isRawImageExpired(
  status: InspectionStatus | undefined,
  ageMs: number,
): boolean {
  // A raw object of an analyzed inspection comes from a late PUT to a signed URL that was still valid.
  if (status === undefined || status === 'analyzed') {
    return true;
  }
  // A pending analysis needs its images at any age: the phone may have deleted its copies.
  return (
    !PENDING_ANALYSIS_STATUSES.includes(status) &&
    ageMs >= RAW_IMAGE_RETENTION_MS
  );
}

/** Starts from the store's own listing, so it also finds objects that no document accounts for. */
export async function deleteExpiredRawImages(
  dependencies: FunctionDependencies,
): Promise<void> {
  const { firestore, getNowMs } = dependencies;
  const objectStore = await dependencies.objectStore.load();
  let deletedCount = 0;
  for await (const page of objectStore.listObjects(RAW_ROOT_PREFIX)) {
    const inspectionIds = page.flatMap(
      ({ key }) => getRawKeyInspectionId(key) ?? [],
    );
    for (const inspectionId of new Set(inspectionIds)) {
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
