import { inspectionSchema, type Inspection } from '@kerbline/contract';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { FunctionDependencies } from '../../dependencies';
import { HOUR_MS } from '../../limits';
import { enqueueFirstBatch, PENDING_ANALYSIS_STATUSES } from './analysisQueue';

/** Counted from the last change of status. It exceeds the 8 hours for which the queue retries a task. */
const RUN_TIMEOUT_HOURS = 24;

async function failTimedOutRun({
  id,
  ref,
  updateTime,
}: QueryDocumentSnapshot): Promise<void> {
  const changes = {
    status: 'failed',
    errorMsg: `analysis did not end within ${RUN_TIMEOUT_HOURS} hours`,
  } satisfies Partial<Inspection>;
  await ref.update(changes, { lastUpdateTime: updateTime });
  logger.error('analysis timed out', { inspectionId: id });
}

/**
 * Enqueues a run whose first task was never enqueued, and fails one whose task the queue has
 * dropped, so that `retryAnalysis` can resume it.
 */
export async function recoverAnalyses({
  analysisQueue,
  firestore,
  getNowMs,
}: FunctionDependencies): Promise<void> {
  const snapshot = await firestore
    .collection('inspections')
    .where('status', 'in', PENDING_ANALYSIS_STATUSES)
    .get();
  for (const document of snapshot.docs) {
    const elapsedMs = getNowMs() - document.updateTime.toMillis();
    if (elapsedMs >= RUN_TIMEOUT_HOURS * HOUR_MS) {
      await failTimedOutRun(document);
    } else if (document.get('status') === 'uploaded') {
      await enqueueFirstBatch(
        analysisQueue,
        inspectionSchema.parse(document.data()),
      );
    }
  }
}
