import type { Profile } from '@kerbline/contract';
import { DocumentReference } from 'firebase-admin/firestore';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { UnreadableImageError } from '../../functions/src/analysis/image/unreadableImageError';
import {
  buildPreviewKey,
  buildRawKey,
} from '../../functions/src/media/objectKeys';
import {
  COMPLETE_RESULT,
  createAnalysisRun,
  type AnalysisRun,
} from './analysisRun';
import {
  buildRawImage,
  readInspection,
  storeRawImages,
} from './inspectionFixtures';

jest.mock('firebase-functions/logger');

const PREVIEWS_WITHOUT_FIRST = COMPLETE_RESULT.previews.slice(1);
const RESULT_WITHOUT_FIRST = {
  ...COMPLETE_RESULT,
  ratedSeqs: [1, 2, 3, 4],
  previews: PREVIEWS_WITHOUT_FIRST,
};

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

describe('without faults', () => {
  test('rates every image, stores its preview and deletes its raw object', async () => {
    await run.runAllTasks();
    expect(await run.readResult()).toEqual(COMPLETE_RESULT);
  });

  test('stores the anonymized image as the preview', async () => {
    await run.runNextTask();
    expect(
      String(await objectStore.getObject(buildPreviewKey(run.inspection, 1))),
    ).toBe('anonymized raw image 1');
  });

  test('writes the segment grades', async () => {
    await run.runAllTasks();
    const chunk = await firestore
      .doc(`inspections/${run.inspection.id}/segmentChunks/0`)
      .get();
    expect(chunk.get('segments')[0].grade).toBeGreaterThan(1);
  });

  test('writes the summary', async () => {
    await run.runAllTasks();
    expect((await readInspection(admin, run.inspection)).summary).toMatchObject(
      {
        previewCount: 5,
        ratingCount: 5,
      },
    );
  });

  test('stays processing while one chain is unfinished', async () => {
    await run.runNextTask();
    run.queue.pendingTasks.shift();
    await run.runAllTasks();
    expect(await run.readResult()).toMatchObject({
      status: 'processing',
      rawImages: ['2.jpg', '3.jpg'],
    });
  });
});

describe('an image that cannot be read', () => {
  test('is skipped when its raw object is missing', async () => {
    await objectStore.deleteObjects([buildRawKey(run.inspection, 0)]);
    await run.runAllTasks();
    expect(await run.readResult()).toEqual(RESULT_WITHOUT_FIRST);
  });

  test('is skipped when it does not match its checksum', async () => {
    await objectStore.putObject(
      buildRawKey(run.inspection, 0),
      buildRawImage(9),
      'image/jpeg',
    );
    await run.runAllTasks();
    expect(await run.readResult()).toEqual(RESULT_WITHOUT_FIRST);
  });

  test('is skipped when the pipeline cannot decode it', async () => {
    run.interceptAnalysis(0, () =>
      Promise.reject(new UnreadableImageError('not a JPEG')),
    );
    await run.runAllTasks();
    expect(await run.readResult()).toEqual(RESULT_WITHOUT_FIRST);
  });
});

test('deletes a raw object that is stored again after its batch', async () => {
  await run.runNextTask();
  await storeRawImages(admin, run.inspection, [0]);
  await run.runAllTasks();
  expect(await run.readResult()).toEqual(COMPLETE_RESULT);
});

describe('a withdrawn preview', () => {
  const withdrawFirstPreview = () =>
    run.callAs(owner, 'removeMedia', {
      key: { inspectionId: run.inspection.id, seq: 0 },
    });

  test('is not stored again by a retried task', async () => {
    jest
      .spyOn(DocumentReference.prototype, 'create')
      .mockRejectedValue(new Error('interrupted'));
    await expect(run.runTask(run.firstTask)).rejects.toThrow('interrupted');
    await withdrawFirstPreview();
    await expect(run.runTask(run.firstTask, 1)).rejects.toThrow('interrupted');
    expect((await run.readResult()).previews).toEqual(['1.jpg']);
  });

  test('is deleted when the withdrawal arrives during its analysis', async () => {
    run.interceptAnalysis(0, withdrawFirstPreview);
    await run.runAllTasks();
    expect(await run.readResult()).toEqual({
      ...COMPLETE_RESULT,
      previews: PREVIEWS_WITHOUT_FIRST,
    });
  });
});
