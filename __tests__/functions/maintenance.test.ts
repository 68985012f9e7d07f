import { createFunctionHarness } from './functionHarness';
import type { Profile } from '@kerbline/contract';
import {
  createAdminClient,
  type AdminClient,
} from '../../dev/backend/adminClient';
import { createDevObjectStore } from '../../dev/backend/objectStore/devObjectStore';
import {
  startObjectStoreServer,
  type ObjectStoreServer,
} from '../../dev/backend/objectStore/objectStoreServer';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { DAY_MS } from '../../functions/src/limits';
import {
  buildPreviewKey,
  buildRawPrefix,
} from '../../functions/src/media/objectKeys';
import { defineResource } from '../../functions/src/resource';
import { listObjectNames } from '../objectStore/objectStoreRequests';
import {
  buildInspection,
  storeInspection,
  storeRawImages,
} from './inspectionFixtures';

let server: ObjectStoreServer;
let admin: AdminClient;
let owner: Profile;

// Maintenance covers every organisation, so these tests use an object store of their own.
beforeAll(async () => {
  server = await startObjectStoreServer(0);
  admin = {
    ...createAdminClient(),
    objectStore: createDevObjectStore(server.url),
  };
  ({ owner } = await createTestOrganisation(admin.firestore));
});
afterAll(async () => {
  await admin.close();
  await server.stop();
});

/** Returns the enqueued tasks. */
async function runMaintenance(elapsedDays = 0) {
  const { functions, queue } = createFunctionHarness(admin, {
    objectStore: defineResource(async () => admin.objectStore),
    getNowMs: () => Date.now() + elapsedDays * DAY_MS,
  });
  await functions.runMaintenance.run({
    scheduleTime: new Date().toISOString(),
  });
  return queue.pendingTasks;
}

test.each([
  [3, 'uploading', 29],
  [0, 'uploading', 30],
  [3, 'processing', 0],
  [3, 'failed', 29],
  [0, 'failed', 30],
  [0, 'analyzed', 0],
] as const)(
  'keeps %d of 3 raw images with status %s after %d days',
  async (expectedCount, status, elapsedDays) => {
    const inspection = await storeInspection(admin, owner, { status });
    await storeRawImages(admin, inspection);
    await runMaintenance(elapsedDays);
    expect(
      await listObjectNames(admin.objectStore, buildRawPrefix(inspection)),
    ).toHaveLength(expectedCount);
  },
);

test('deletes the raw images of a deleted inspection', async () => {
  const inspection = buildInspection(owner);
  await storeRawImages(admin, inspection);
  await runMaintenance();
  expect(
    await listObjectNames(admin.objectStore, buildRawPrefix(inspection)),
  ).toEqual([]);
});

test('keeps old previews', async () => {
  const key = buildPreviewKey(
    await storeInspection(admin, owner, { status: 'analyzed' }),
    0,
  );
  await admin.objectStore.putObject(key, Buffer.from('preview'), 'image/jpeg');
  await runMaintenance(365);
  expect(await admin.objectStore.hasObject(key)).toBe(true);
});

test('starts the analysis of an inspection that is left at uploaded', async () => {
  const inspection = await storeInspection(admin, owner, {
    status: 'uploaded',
    uploadedAt: 1,
  });
  expect(await runMaintenance()).toContainEqual({
    inspectionId: inspection.id,
    runIndex: 0,
    step: 0,
  });
});
