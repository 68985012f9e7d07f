import { inspectionSchema, type Inspection } from '@kerbline/contract';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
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
async function recoverAnalysis(
  { analysisQueue, getNowMs }: FunctionDependencies,
  document: QueryDocumentSnapshot,
): Promise<void> {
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

/** The failure of one inspection is reported after the others are recovered. */
export async function recoverAnalyses(
  dependencies: FunctionDependencies,
): Promise<void> {
  const snapshot = await dependencies.firestore
    .collection('inspections')
    .where('status', 'in', PENDING_ANALYSIS_STATUSES)
    .get();
  await pMap(
    snapshot.docs,
    document => recoverAnalysis(dependencies, document),
    { concurrency: 1, stopOnError: false },
  );
}
