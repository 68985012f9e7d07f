import type { Profile } from '@kerbline/contract';
import { DocumentReference } from 'firebase-admin/firestore';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { PRODUCTION_LIMITS } from '../../functions/src/limits';
import {
  COMPLETE_RESULT,
  createAnalysisRun,
  IMAGE_COUNT,
  type AnalysisRun,
} from './analysisRun';
import { readInspection, storeInspection } from './inspectionFixtures';

jest.mock('firebase-functions/logger');

const admin = createAdminClient();
const { firestore, objectStore } = admin;
let owner: Profile;
let run: AnalysisRun;

beforeAll(async () => {
  ({ owner } = await createTestOrganisation(firestore));
});
beforeEach(async () => {
  run = await createAnalysisRun(admin, owner);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => admin.close());

describe('a repeated task', () => {
  test('analyzes and rates each image once', async () => {
    while (run.queue.pendingTasks.length > 0) {
      await run.runTask(run.queue.pendingTasks[0]);
      await run.runNextTask();
    }
    expect(run.analyzeImage).toHaveBeenCalledTimes(IMAGE_COUNT);
    expect(await run.readResult()).toEqual(COMPLETE_RESULT);
  });

  test('keeps the findings of a duplicate that overtook it', async () => {
    const { getObject } = objectStore;
    jest.spyOn(objectStore, 'getObject').mockImplementationOnce(async key => {
      await run.runTask(run.firstTask);
      return getObject(key);
    });
    await run.runAllTasks();
    expect(await run.readResult()).toEqual(COMPLETE_RESULT);
  });

  test('cannot fail an analyzed inspection', async () => {
    await run.runAllTasks();
    await run.runTask(run.firstTask, PRODUCTION_LIMITS.attemptsPerTask);
    expect(await run.readResult()).toEqual(COMPLETE_RESULT);
  });
});

describe('an interrupted task', () => {
  test('deletes no raw object before its findings are committed', async () => {
    jest
      .spyOn(DocumentReference.prototype, 'create')
      .mockRejectedValueOnce(new Error('interrupted'));
    await expect(run.runNextTask()).rejects.toThrow('interrupted');
    expect((await run.readResult()).rawImages).toHaveLength(IMAGE_COUNT);
  });

  test.each(['getObject', 'putObject', 'deleteObjects'] as const)(
    'is completed by its retry after a fault in %s',
    async method => {
      jest
        .spyOn(objectStore, method)
        .mockRejectedValueOnce(new Error('interrupted'));
      await expect(run.runTask(run.firstTask)).rejects.toThrow('interrupted');
      await run.runAllTasks();
      expect(await run.readResult()).toEqual(COMPLETE_RESULT);
    },
  );

  test('writes each rating once when the grading is retried', async () => {
    jest.spyOn(objectStore, 'listObjects').mockImplementationOnce(() => {
      throw new Error('interrupted');
    });
    await expect(run.runAllTasks()).rejects.toThrow('interrupted');
    await run.runTask({ ...run.firstTask, step: 'grading' }, 1);
    expect(await run.readResult()).toEqual(COMPLETE_RESULT);
  });
});

describe('a task that is out of attempts', () => {
  const retryAnalysis = () =>
    run.callAs(owner, 'retryAnalysis', { inspectionId: run.inspection.id });

  beforeEach(async () => {
    await run.runNextTask();
    await run.runNextTask(PRODUCTION_LIMITS.attemptsPerTask);
    await run.runAllTasks();
  });

  test('fails the inspection and keeps its remaining raw images', async () => {
    expect(await run.readResult()).toMatchObject({
      status: 'failed',
      rawImages: ['2.jpg', '3.jpg', '4.jpg'],
    });
  });

  test('is resumed by retryAnalysis after the completed batches', async () => {
    await retryAnalysis();
    await run.runAllTasks();
    expect(run.analyzeImage).toHaveBeenCalledTimes(IMAGE_COUNT);
    expect(await run.readResult()).toEqual(COMPLETE_RESULT);
  });

  test('starts one run for two calls of retryAnalysis', async () => {
    await retryAnalysis();
    await retryAnalysis();
    expect(run.queue.pendingTasks).toEqual([{ ...run.firstTask, runIndex: 1 }]);
  });

  test('cannot fail the next run', async () => {
    await retryAnalysis();
    await run.runTask(
      { ...run.firstTask, step: 1 },
      PRODUCTION_LIMITS.attemptsPerTask,
    );
    expect((await readInspection(admin, run.inspection)).status).toBe(
      'uploaded',
    );
  });
});

test('retryAnalysis refuses an inspection whose upload failed', async () => {
  const { id } = await storeInspection(admin, owner, { status: 'failed' });
  await expect(
    run.callAs(owner, 'retryAnalysis', { inspectionId: id }),
  ).rejects.toMatchObject({ reason: 'invalid_state' });
});
