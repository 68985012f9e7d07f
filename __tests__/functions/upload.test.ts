import {
  MAX_IMAGE_BYTES,
  type Inspection,
  type Profile,
} from '@kerbline/contract';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { buildRawKey } from '../../functions/src/media/objectKeys';
import { putSignedUpload } from '../objectStore/objectStoreRequests';
import { createFunctionHarness, type FunctionHarness } from './functionHarness';
import {
  buildCapture,
  buildRawImage,
  readInspection,
  storeInspection,
  storeRawImages,
} from './inspectionFixtures';

jest.mock('firebase-functions/logger');

const admin = createAdminClient();
const { firestore, objectStore } = admin;
let harness: FunctionHarness;
let owner: Profile;
let inspection: Inspection;

beforeAll(async () => {
  ({ owner } = await createTestOrganisation(firestore));
});
beforeEach(async () => {
  harness = createFunctionHarness(admin);
  inspection = await storeInspection(admin, owner);
});
afterAll(() => admin.close());

function createUpload(seq: number, changes = {}) {
  return harness.callAs(owner, 'createUpload', {
    inspectionId: inspection.id,
    ...buildCapture(seq),
    ...changes,
  });
}

function completeUpload(lostSeqs: number[] = []) {
  return harness.callAs(owner, 'completeUpload', {
    inspectionId: inspection.id,
    lostSeqs,
  });
}

describe('createUpload', () => {
  test('returns a URL that stores the image under the derived key', async () => {
    await putSignedUpload(await createUpload(1), buildRawImage(1));
    expect(await objectStore.getObject(buildRawKey(inspection, 1))).toEqual(
      buildRawImage(1),
    );
  });

  test('refuses a seq beyond the image count', async () => {
    await expect(createUpload(3)).rejects.toThrow(
      'seq 3 is out of range: inspection has imageCount 3',
    );
  });

  test.each([
    ['byteCount', MAX_IMAGE_BYTES + 1],
    ['seq', -1],
    ['sha256', 'not-a-digest'],
    ['inspectionId', '../previews'],
  ])('refuses %s %j and names the field', async (field, value) => {
    await expect(createUpload(0, { [field]: value })).rejects.toMatchObject({
      reason: 'invalid_request',
      message: expect.stringMatching(`^${field}: `),
    });
  });

  test('refuses once the upload is confirmed', async () => {
    await storeRawImages(admin, inspection);
    await completeUpload();
    await expect(createUpload(0)).rejects.toMatchObject({
      reason: 'invalid_state',
    });
  });
});

describe('completeUpload', () => {
  test('confirms an inspection whose images are all stored', async () => {
    await storeRawImages(admin, inspection);
    expect(await completeUpload()).toEqual({
      status: 'uploaded',
      missingSeqs: [],
    });
    expect(await readInspection(admin, inspection)).toMatchObject({
      status: 'uploaded',
      uploadedCount: 3,
      lostCount: 0,
    });
  });

  test('returns the missing seqs and confirms nothing', async () => {
    await storeRawImages(admin, inspection, [1]);
    expect(await completeUpload()).toEqual({
      status: 'uploading',
      missingSeqs: [0, 2],
    });
    expect(await readInspection(admin, inspection)).toEqual(inspection);
  });

  test('checks the captures of every chunk', async () => {
    inspection = await storeInspection(admin, owner, { imageCount: 252 });
    await storeRawImages(admin, inspection, [250]);
    expect((await completeUpload([...Array(250).keys()])).missingSeqs).toEqual([
      251,
    ]);
  });

  test('lets an object of the wrong size be uploaded again', async () => {
    await storeRawImages(admin, inspection, [0, 2]);
    await objectStore.putObject(
      buildRawKey(inspection, 1),
      Buffer.from('raw'),
      'image/jpeg',
    );
    expect((await completeUpload()).missingSeqs).toEqual([1]);
    expect(await putSignedUpload(await createUpload(1), buildRawImage(1))).toBe(
      200,
    );
  });

  test('counts a lost capture only when the server lacks it too', async () => {
    await storeRawImages(admin, inspection, [0, 1]);
    await completeUpload([1, 2, 2]);
    expect(await readInspection(admin, inspection)).toMatchObject({
      uploadedCount: 2,
      lostCount: 1,
    });
  });

  test('refuses a lost seq beyond the image count', async () => {
    await expect(completeUpload([3])).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });

  test('refuses an inspection without images', async () => {
    inspection = await storeInspection(admin, owner, { imageCount: 0 });
    await expect(completeUpload()).rejects.toMatchObject({
      reason: 'invalid_state',
    });
  });

  test.each([
    ['does not list seq 1', [buildCapture(0)]],
    ['is invalid at captures.0.lat', [{ ...buildCapture(0), lat: 91 }]],
    ['seq 250 does not belong', [buildCapture(250)]],
  ])(
    'refuses a chunk with the message "%s"',
    async (expectedMessage, captures) => {
      await firestore
        .doc(`inspections/${inspection.id}/captureChunks/0`)
        .update({ captures });
      await expect(completeUpload()).rejects.toMatchObject({
        reason: 'invalid_state',
        message: expect.stringContaining(expectedMessage),
      });
    },
  );

  test('returns the current status when repeated after the analysis', async () => {
    inspection = await storeInspection(admin, owner, {
      status: 'analyzed',
      uploadedAt: 1,
    });
    expect(await completeUpload()).toEqual({
      status: 'analyzed',
      missingSeqs: [],
    });
  });

  test('reports nothing missing when a concurrent call has confirmed the upload', async () => {
    jest
      .spyOn(await harness.dependencies.objectStore.load(), 'listObjects')
      .mockImplementationOnce(async function* () {
        await firestore
          .doc(`inspections/${inspection.id}`)
          .update({ status: 'processing', uploadedAt: 1 });
        yield [];
      });
    expect(await completeUpload()).toEqual({
      status: 'processing',
      missingSeqs: [],
    });
  });

  test('starts the analysis on a repeated call when the queue was unavailable', async () => {
    await storeRawImages(admin, inspection);
    jest
      .spyOn(harness.queue, 'enqueueTask')
      .mockRejectedValueOnce(new Error('queue unavailable'));
    await expect(completeUpload()).rejects.toThrow('queue unavailable');
    await completeUpload();
    expect(harness.queue.pendingTasks).toEqual([
      { inspectionId: inspection.id, runIndex: 0, step: 0 },
    ]);
  });
});
