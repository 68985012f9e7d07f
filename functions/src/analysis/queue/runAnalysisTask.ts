import type { Inspection } from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  onTaskDispatched,
  type TaskQueueFunction,
} from 'firebase-functions/tasks';
import type { FunctionDependencies } from '../../dependencies';
import {
  findInspection,
  getInspectionRef,
} from '../../inspections/inspectionDocuments';
import { buildRawPrefix } from '../../media/objectKeys';
import { gradeInspection } from '../grading/gradeInspection';
import {
  ANALYSIS_TASK_TIMEOUT_S,
  analysisTaskSchema,
  getRunIndex,
  PENDING_ANALYSIS_STATUSES,
  type AnalysisTask,
} from './analysisQueue';
import { analyzeBatch } from './analyzeBatch';
import { countBatchRecords, readAnalyzedCaptures } from './batchRecords';
import { writeGrades } from './writeGrades';

const MAX_INSTANCE_COUNT = 100;

/**
 * A killed task cannot report its own failure. So the queue delivers a task beyond
 * `limits.attemptsPerTask`, and these deliveries only set status `failed`.
 */
const FAILURE_REPORT_ATTEMPT_COUNT = 50;

function isRunActive(
  inspection: Inspection,
  { runIndex }: AnalysisTask,
): boolean {
  return (
    PENDING_ANALYSIS_STATUSES.includes(inspection.status) &&
    getRunIndex(inspection) === runIndex
  );
}

/** Writes nothing once the task's run has ended, so that a late task cannot set an earlier status. */
function updateActiveRun(
  firestore: Firestore,
  task: AnalysisTask,
  changes: Partial<Inspection>,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const inspection = await findInspection(
      firestore,
      task.inspectionId,
      transaction,
    );
    if (inspection && isRunActive(inspection, task)) {
      transaction.update(
        getInspectionRef(firestore, task.inspectionId),
        changes,
      );
    }
  });
}

/** Chain `k` runs batches `k`, `k + analysisConcurrency`, and so on. The last chain to end enqueues the grading. */
async function runBatchStep(
  dependencies: FunctionDependencies,
  inspection: Inspection,
  task: AnalysisTask,
  batchIndex: number,
): Promise<void> {
  const { analysisQueue, firestore, limits } = dependencies;
  const batchCount = Math.ceil(inspection.imageCount / limits.imagesPerBatch);
  const chainCount = Math.min(limits.analysisConcurrency, batchCount);

  if (batchIndex === 0) {
    await updateActiveRun(firestore, task, { status: 'processing' });
    for (let chainIndex = 1; chainIndex < chainCount; chainIndex++) {
      await analysisQueue.enqueueTask({ ...task, step: chainIndex });
    }
  }

  await analyzeBatch(dependencies, inspection, batchIndex);

  if (batchIndex + chainCount < batchCount) {
    await analysisQueue.enqueueTask({ ...task, step: batchIndex + chainCount });
  } else if (
    (await countBatchRecords(firestore, inspection.id)) === batchCount
  ) {
    await analysisQueue.enqueueTask({ ...task, step: 'grading' });
  }
}

async function runGradingStep(
  dependencies: FunctionDependencies,
  inspection: Inspection,
  task: AnalysisTask,
): Promise<void> {
  const { firestore } = dependencies;
  const { id: inspectionId, orgId } = inspection;
  const captures = await readAnalyzedCaptures(firestore, inspectionId);
  const grades = gradeInspection({ orgId, inspectionId, captures });
  await writeGrades(firestore, inspectionId, grades);

  // A signed URL that is still valid can store a raw object again after its batch has ended.
  const objectStore = await dependencies.objectStore.load();
  for await (const page of objectStore.listObjects(
    buildRawPrefix(inspection),
  )) {
    await objectStore.deleteObjects(page.map(({ key }) => key));
  }

  await updateActiveRun(firestore, task, {
    status: 'analyzed',
    summary: grades.summary,
  });
}

/** `retryCount` is 0 on the first delivery. */
async function runAnalysisTask(
  dependencies: FunctionDependencies,
  task: AnalysisTask,
  retryCount: number,
): Promise<void> {
  const { firestore, limits, getNowMs } = dependencies;
  const inspection = await findInspection(firestore, task.inspectionId);
  if (!inspection || !isRunActive(inspection, task)) {
    return;
  }

  if (retryCount >= limits.attemptsPerTask) {
    const errorMsg = `analysis step ${task.step} failed ${limits.attemptsPerTask} times`;
    await updateActiveRun(firestore, task, { status: 'failed', errorMsg });
    logger.error('analysis failed', task);
    return;
  }

  const startMs = getNowMs();
  if (task.step === 'grading') {
    await runGradingStep(dependencies, inspection, task);
  } else {
    await runBatchStep(dependencies, inspection, task, task.step);
  }
  logger.info('analysis step completed', {
    ...task,
    durationMs: getNowMs() - startMs,
  });
}

export function defineAnalysisTask(
  dependencies: FunctionDependencies,
): TaskQueueFunction<unknown> {
  return onTaskDispatched<unknown>(
    {
      region: dependencies.region,
      secrets: dependencies.objectStore.secrets,
      // The models run on one thread, so an instance takes one task at a time.
      cpu: 1,
      concurrency: 1,
      memory: '2GiB',
      maxInstances: MAX_INSTANCE_COUNT,
      timeoutSeconds: ANALYSIS_TASK_TIMEOUT_S,
      rateLimits: { maxConcurrentDispatches: MAX_INSTANCE_COUNT },
      retryConfig: {
        maxAttempts:
          dependencies.limits.attemptsPerTask + FAILURE_REPORT_ATTEMPT_COUNT,
        minBackoffSeconds: 10,
        maxBackoffSeconds: 600,
      },
    },
    ({ data, retryCount }) =>
      runAnalysisTask(dependencies, analysisTaskSchema.parse(data), retryCount),
  );
}
