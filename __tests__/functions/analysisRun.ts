import type { Profile } from '@kerbline/contract';
import type { Request } from 'firebase-functions/tasks';
import type { AdminClient } from '../../dev/backend/adminClient';
import type { ImageFindings } from '../../functions/src/analysis/grading/findings';
import type { AnalysisTask } from '../../functions/src/analysis/queue/analysisQueue';
import { PRODUCTION_LIMITS } from '../../functions/src/limits';
import {
  buildPreviewPrefix,
  buildRawPrefix,
} from '../../functions/src/media/objectKeys';
import { defineResource } from '../../functions/src/resource';
import { listObjectNames } from '../objectStore/objectStoreRequests';
import { createFunctionHarness } from './functionHarness';
import {
  buildRawImage,
  readInspection,
  storeInspection,
  storeRawImages,
} from './inspectionFixtures';

/** Three batches in two chains: seqs 0-1 and then 4, beside 2-3. */
export const IMAGE_COUNT = 5;
const LIMITS = {
  ...PRODUCTION_LIMITS,
  imagesPerBatch: 2,
  analysisConcurrency: 2,
};

const FINDINGS: ImageFindings = {
  quality: 'usable',
  aspectRatio: 16 / 9,
  detections: [
    {
      className: 'pothole',
      confidence: 0.9,
      isPossible: false,
      box: { x: 0.45, y: 0.8, width: 0.1, height: 0.08 },
    },
  ],
};

export const COMPLETE_RESULT = {
  status: 'analyzed',
  ratedSeqs: [0, 1, 2, 3, 4],
  previews: ['0.jpg', '1.jpg', '2.jpg', '3.jpg', '4.jpg'],
  rawImages: [],
};

export type AnalysisRun = Awaited<ReturnType<typeof createAnalysisRun>>;

function buildAnalysis(image: Buffer) {
  return { preview: Buffer.from(`anonymized ${image}`), findings: FINDINGS };
}

/** Stores an uploaded inspection and enqueues its first task. The image pipeline is a mock. */
export async function createAnalysisRun(admin: AdminClient, owner: Profile) {
  const { firestore, objectStore } = admin;
  const analyzeImage = jest.fn(async image => buildAnalysis(image));
  const harness = createFunctionHarness(admin, {
    limits: LIMITS,
    objectStore: defineResource(async () => objectStore),
    imagePipeline: defineResource(async () => ({ analyzeImage })),
  });
  const inspection = await storeInspection(admin, owner, {
    imageCount: IMAGE_COUNT,
    status: 'uploaded',
    uploadedAt: 1,
  });
  await storeRawImages(admin, inspection);
  const firstTask: AnalysisTask = {
    inspectionId: inspection.id,
    runIndex: 0,
    step: 0,
  };
  await harness.queue.enqueueTask(firstTask);

  /** Runs `action` once, while the image with `seq` is in the pipeline. */
  function interceptAnalysis(seq: number, action: () => unknown) {
    let isPending = true;
    analyzeImage.mockImplementation(async (image: Buffer) => {
      if (isPending && image.equals(buildRawImage(seq))) {
        isPending = false;
        await action();
      }
      return buildAnalysis(image);
    });
  }

  async function runTask(task: AnalysisTask | undefined, retryCount = 0) {
    await harness.functions.runAnalysisTask.run({
      data: task,
      retryCount,
    } as Request);
  }

  function runNextTask(retryCount = 0) {
    return runTask(harness.queue.pendingTasks.shift(), retryCount);
  }

  async function runAllTasks() {
    while (harness.queue.pendingTasks.length > 0) {
      await runNextTask();
    }
  }

  async function readResult() {
    const ratings = await firestore
      .collection(`inspections/${inspection.id}/damageRatings`)
      .orderBy('seq')
      .get();
    return {
      status: (await readInspection(admin, inspection)).status,
      ratedSeqs: ratings.docs.map(rating => rating.get('seq')),
      previews: await listObjectNames(
        objectStore,
        buildPreviewPrefix(inspection),
      ),
      rawImages: await listObjectNames(objectStore, buildRawPrefix(inspection)),
    };
  }

  return {
    ...harness,
    inspection,
    firstTask,
    analyzeImage,
    interceptAnalysis,
    runTask,
    runNextTask,
    runAllTasks,
    readResult,
  };
}
