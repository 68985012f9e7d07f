import { createFunctionHarness, type FunctionHarness } from './functionHarness';
import type { Inspection, Profile } from '@kerbline/contract';
import { DocumentReference } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/tasks';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import type { ImageFindings } from '../../functions/src/analysis/grading/findings';
import { UnreadableImageError } from '../../functions/src/analysis/image/unreadableImageError';
import type { AnalysisTask } from '../../functions/src/analysis/queue/analysisQueue';
import { PRODUCTION_LIMITS } from '../../functions/src/limits';
import {
  buildPreviewKey,
  buildPreviewPrefix,
  buildRawKey,
  buildRawPrefix,
} from '../../functions/src/media/objectKeys';
import { defineResource } from '../../functions/src/resource';
import { listObjectNames } from '../objectStore/objectStoreRequests';
import {
  buildRawImage,
  readInspection,
  storeInspection,
  storeRawImages,
} from './inspectionFixtures';

/** Three batches in two chains: seqs 0-1 and then 4, beside 2-3. */
const IMAGE_COUNT = 5;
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

const COMPLETE_RESULT = {
  status: 'analyzed',
  ratedSeqs: [0, 1, 2, 3, 4],
  previews: ['0.jpg', '1.jpg', '2.jpg', '3.jpg', '4.jpg'],
  rawImages: [],
};
const PREVIEWS_WITHOUT_FIRST = COMPLETE_RESULT.previews.slice(1);
const RESULT_WITHOUT_FIRST = {
  ...COMPLETE_RESULT,
  ratedSeqs: [1, 2, 3, 4],
  previews: PREVIEWS_WITHOUT_FIRST,
};

const admin = createAdminClient();
const { firestore, objectStore } = admin;
let analyzeImage: jest.Mock;
let harness: FunctionHarness;
let owner: Profile;
let inspection: Inspection;
let firstTask: AnalysisTask;

function buildAnalysis(image: Buffer) {
  return { preview: Buffer.from(`anonymized ${image}`), findings: FINDINGS };
}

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

const retryAnalysis = () =>
  harness.callAs(owner, 'retryAnalysis', { inspectionId: inspection.id });
const withdrawFirstPreview = () =>
  harness.callAs(owner, 'removeMedia', {
    key: { inspectionId: inspection.id, seq: 0 },
  });

beforeAll(async () => {
  ({ owner } = await createTestOrganisation(firestore));
});
beforeEach(async () => {
  analyzeImage = jest.fn(async image => buildAnalysis(image));
  harness = createFunctionHarness(admin, {
    limits: LIMITS,
    objectStore: defineResource(async () => objectStore),
    imagePipeline: defineResource(async () => ({ analyzeImage })),
  });
  inspection = await storeInspection(admin, owner, {
    imageCount: IMAGE_COUNT,
    status: 'uploaded',
    uploadedAt: 1,
  });
  await storeRawImages(admin, inspection);
  firstTask = { inspectionId: inspection.id, runIndex: 0, step: 0 };
  await harness.queue.enqueueTask(firstTask);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => admin.close());

describe('without faults', () => {
  test('rates every image, stores its preview and deletes its raw object', async () => {
    await runAllTasks();
    expect(await readResult()).toEqual(COMPLETE_RESULT);
  });

  test('stores the anonymized image as the preview', async () => {
    await runNextTask();
    expect(
      String(await objectStore.getObject(buildPreviewKey(inspection, 1))),
    ).toBe('anonymized raw image 1');
  });

  test('writes the segment grades', async () => {
    await runAllTasks();
    const chunk = await firestore
      .doc(`inspections/${inspection.id}/segmentChunks/0`)
      .get();
    expect(chunk.get('segments')[0].grade).toBeGreaterThan(1);
  });

  test('writes the summary', async () => {
    await runAllTasks();
    expect((await readInspection(admin, inspection)).summary).toMatchObject({
      previewCount: 5,
      ratingCount: 5,
    });
  });

  test('stays processing while one chain is unfinished', async () => {
    await runNextTask();
    harness.queue.pendingTasks.shift();
    await runAllTasks();
    expect(await readResult()).toMatchObject({
      status: 'processing',
      rawImages: ['2.jpg', '3.jpg'],
    });
  });
});

describe('an image that cannot be read', () => {
  test('is skipped when its raw object is missing', async () => {
    await objectStore.deleteObjects([buildRawKey(inspection, 0)]);
    await runAllTasks();
    expect(await readResult()).toEqual(RESULT_WITHOUT_FIRST);
  });

  test('is skipped when it does not match its checksum', async () => {
    await objectStore.putObject(
      buildRawKey(inspection, 0),
      buildRawImage(9),
      'image/jpeg',
    );
    await runAllTasks();
    expect(await readResult()).toEqual(RESULT_WITHOUT_FIRST);
  });

  test('is skipped when the pipeline cannot decode it', async () => {
    interceptAnalysis(0, () =>
      Promise.reject(new UnreadableImageError('not a JPEG')),
    );
    await runAllTasks();
    expect(await readResult()).toEqual(RESULT_WITHOUT_FIRST);
  });
});

describe('a repeated task', () => {
  test('analyzes and rates each image once', async () => {
    while (harness.queue.pendingTasks.length > 0) {
      await runTask(harness.queue.pendingTasks[0]);
      await runNextTask();
    }
    expect(analyzeImage).toHaveBeenCalledTimes(IMAGE_COUNT);
    expect(await readResult()).toEqual(COMPLETE_RESULT);
  });

  test('keeps the findings of a duplicate that overtook it', async () => {
    const { getObject } = objectStore;
    jest.spyOn(objectStore, 'getObject').mockImplementationOnce(async key => {
      await runTask(firstTask);
      return getObject(key);
    });
    await runAllTasks();
    expect(await readResult()).toEqual(COMPLETE_RESULT);
  });

  test('cannot fail an analyzed inspection', async () => {
    await runAllTasks();
    await runTask(firstTask, LIMITS.attemptsPerTask);
    expect(await readResult()).toEqual(COMPLETE_RESULT);
  });
});

describe('an interrupted task', () => {
  test('deletes no raw object before its findings are committed', async () => {
    jest
      .spyOn(DocumentReference.prototype, 'create')
      .mockRejectedValueOnce(new Error('interrupted'));
    await expect(runNextTask()).rejects.toThrow('interrupted');
    expect((await readResult()).rawImages).toHaveLength(IMAGE_COUNT);
  });

  test.each(['getObject', 'putObject', 'deleteObjects'] as const)(
    'is completed by its retry after a fault in %s',
    async method => {
      jest
        .spyOn(objectStore, method)
        .mockRejectedValueOnce(new Error('interrupted'));
      await expect(runTask(firstTask)).rejects.toThrow('interrupted');
      await runAllTasks();
      expect(await readResult()).toEqual(COMPLETE_RESULT);
    },
  );

  test('writes each rating once when the grading is retried', async () => {
    jest.spyOn(objectStore, 'listObjects').mockImplementationOnce(() => {
      throw new Error('interrupted');
    });
    await expect(runAllTasks()).rejects.toThrow('interrupted');
    await runTask({ ...firstTask, step: 'grading' }, 1);
    expect(await readResult()).toEqual(COMPLETE_RESULT);
  });
});

describe('a task that is out of attempts', () => {
  beforeEach(async () => {
    await runNextTask();
    await runNextTask(LIMITS.attemptsPerTask);
    await runAllTasks();
  });

  test('fails the inspection and keeps its remaining raw images', async () => {
    expect(await readResult()).toMatchObject({
      status: 'failed',
      rawImages: ['2.jpg', '3.jpg', '4.jpg'],
    });
  });

  test('is resumed by retryAnalysis after the completed batches', async () => {
    await retryAnalysis();
    await runAllTasks();
    expect(analyzeImage).toHaveBeenCalledTimes(IMAGE_COUNT);
    expect(await readResult()).toEqual(COMPLETE_RESULT);
  });

  test('starts one run for two calls of retryAnalysis', async () => {
    await retryAnalysis();
    await retryAnalysis();
    expect(harness.queue.pendingTasks).toEqual([{ ...firstTask, runIndex: 1 }]);
  });

  test('cannot fail the next run', async () => {
    await retryAnalysis();
    await runTask({ ...firstTask, step: 1 }, LIMITS.attemptsPerTask);
    expect((await readInspection(admin, inspection)).status).toBe('uploaded');
  });
});

test('retryAnalysis refuses an inspection whose upload failed', async () => {
  inspection = await storeInspection(admin, owner, { status: 'failed' });
  await expect(retryAnalysis()).rejects.toMatchObject({
    reason: 'invalid_state',
  });
});

test('deletes a raw object that is stored again after its batch', async () => {
  await runNextTask();
  await storeRawImages(admin, inspection, [0]);
  await runAllTasks();
  expect(await readResult()).toEqual(COMPLETE_RESULT);
});

describe('a withdrawn preview', () => {
  test('is not stored again by a retried task', async () => {
    jest
      .spyOn(DocumentReference.prototype, 'create')
      .mockRejectedValue(new Error('interrupted'));
    await expect(runTask(firstTask)).rejects.toThrow('interrupted');
    await withdrawFirstPreview();
    await expect(runTask(firstTask, 1)).rejects.toThrow('interrupted');
    expect((await readResult()).previews).toEqual(['1.jpg']);
  });

  test('is deleted when the withdrawal arrives during its analysis', async () => {
    interceptAnalysis(0, withdrawFirstPreview);
    await runAllTasks();
    expect(await readResult()).toEqual({
      ...COMPLETE_RESULT,
      previews: PREVIEWS_WITHOUT_FIRST,
    });
  });
});
