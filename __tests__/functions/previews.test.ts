import type { Inspection, MediaKey, Profile } from '@kerbline/contract';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import {
  buildPreviewKey,
  buildRawKey,
} from '../../functions/src/media/objectKeys';
import { createFunctionHarness, type FunctionHarness } from './functionHarness';
import { storeInspection, storeRawImages } from './inspectionFixtures';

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

async function getPreviewUrl(key: MediaKey) {
  return (await harness.callAs(owner, 'getPreviewUrl', { key })).url;
}

const buildCaptureRef = () => ({ inspectionId: inspection.id, seq: 0 });
const storePreview = () =>
  objectStore.putObject(
    buildPreviewKey(inspection, 0),
    Buffer.from('preview'),
    'image/jpeg',
  );

test('serves the preview, not the raw image', async () => {
  await storeRawImages(admin, inspection);
  await storePreview();
  const response = await fetch(String(await getPreviewUrl(buildCaptureRef())));
  expect(await response.text()).toBe('preview');
});

test('gives no URL while only the raw image exists', async () => {
  await storeRawImages(admin, inspection);
  expect(await getPreviewUrl(buildCaptureRef())).toBeNull();
});

test("refuses a raw image's object key", async () => {
  await expect(getPreviewUrl(buildRawKey(inspection, 0))).rejects.toMatchObject(
    { reason: 'invalid_request' },
  );
});

test('deletes a withdrawn preview', async () => {
  await storePreview();
  await harness.callAs(owner, 'removeMedia', { key: buildCaptureRef() });
  expect(await objectStore.hasObject(buildPreviewKey(inspection, 0))).toBe(
    false,
  );
});

test('gives no URL for a withdrawn preview whose object exists', async () => {
  await harness.callAs(owner, 'removeMedia', { key: buildCaptureRef() });
  await storePreview();
  expect(await getPreviewUrl(buildCaptureRef())).toBeNull();
});
