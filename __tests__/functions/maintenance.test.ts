import {
  buildAttachmentKey,
  type Profile,
  type WorkOrder,
} from '@kerbline/contract';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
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
import { buildWorkOrder } from '../../dev/workOrders/fixtures';
import { DAY_MS } from '../../functions/src/limits';
import {
  buildPreviewKey,
  buildRawKey,
  buildRawPrefix,
} from '../../functions/src/media/objectKeys';
import { defineResource } from '../../functions/src/resource';
import { listObjectNames } from '../objectStore/objectStoreRequests';
import { createFunctionHarness } from './functionHarness';
import {
  buildInspection,
  readInspection,
  storeInspection,
  storeRawImages,
} from './inspectionFixtures';

jest.mock('firebase-functions/logger');

const SCHEDULED_EVENT = { scheduleTime: '2026-05-12T08:00:00Z' };

const sharedAdmin = createAdminClient();
let server: ObjectStoreServer;
let admin: AdminClient;
let owner: Profile;

// Maintenance covers every organisation, so these tests use a database and an object store of their own.
beforeAll(async () => {
  server = await startObjectStoreServer(0);
  admin = {
    ...sharedAdmin,
    firestore: getFirestore(sharedAdmin.app, `maintenance-${randomUUID()}`),
    objectStore: createDevObjectStore(server.url),
  };
  ({ owner } = await createTestOrganisation(admin.firestore));
});
afterAll(async () => {
  await admin.firestore.terminate();
  await sharedAdmin.close();
  await server.stop();
});

function createHarness(elapsedDays = 0) {
  return createFunctionHarness(admin, {
    firestore: admin.firestore,
    objectStore: defineResource(async () => admin.objectStore),
    getNowMs: () => Date.now() + elapsedDays * DAY_MS,
  });
}

/** Returns the enqueued tasks. */
async function runMaintenance(elapsedDays = 0) {
  const { functions, queue } = createHarness(elapsedDays);
  await functions.runMaintenance.run(SCHEDULED_EVENT);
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

test('keeps old raw images while their analysis is pending', async () => {
  const inspection = await storeInspection(admin, owner, {
    status: 'uploaded',
  });
  const key = buildRawKey(inspection, 0);
  await storeRawImages(admin, inspection);
  jest
    .spyOn(admin.objectStore, 'listObjects')
    .mockImplementationOnce(async function* () {
      yield [{ key, byteCount: 1, storedAtMs: Date.now() - 31 * DAY_MS }];
    });
  await runMaintenance();
  expect(await admin.objectStore.hasObject(key)).toBe(true);
});

test('deletes the raw images of a deleted inspection', async () => {
  const inspection = buildInspection(owner);
  await storeRawImages(admin, inspection);
  await runMaintenance();
  expect(
    await listObjectNames(admin.objectStore, buildRawPrefix(inspection)),
  ).toEqual([]);
});

test.each(['raw/', 'raw/town/'])(
  'deletes expired raw images that are listed after the directory marker %s',
  async markerKey => {
    const inspection = await storeInspection(admin, owner, {
      status: 'failed',
    });
    await storeRawImages(admin, inspection);
    await admin.objectStore.putObject(
      markerKey,
      Buffer.alloc(0),
      'application/x-directory',
    );
    await runMaintenance(30);
    expect(
      await listObjectNames(admin.objectStore, buildRawPrefix(inspection)),
    ).toEqual([]);
  },
);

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

describe('with a malformed inspection at uploaded', () => {
  // This id sorts before every UUID.
  const getMalformedRef = () => admin.firestore.doc('inspections/0');

  beforeEach(() => getMalformedRef().set({ status: 'uploaded' }));
  afterEach(() => getMalformedRef().delete());

  test('reports the failure', () => expect(runMaintenance()).rejects.toThrow());

  test('still starts the analysis of the other inspections', async () => {
    const { id } = await storeInspection(admin, owner, {
      status: 'uploaded',
      uploadedAt: 1,
    });
    const { functions, queue } = createHarness();
    await Promise.allSettled([functions.runMaintenance.run(SCHEDULED_EVENT)]);
    expect(queue.pendingTasks).toContainEqual({
      inspectionId: id,
      runIndex: 0,
      step: 0,
    });
  });
});

test.each([
  ['processing', 'processing', 0.9],
  ['processing', 'failed', 1.1],
  ['uploaded', 'failed', 1.1],
  ['analyzed', 'analyzed', 1.1],
] as const)(
  'an inspection that is left at %s is %s after %d days',
  async (status, expectedStatus, elapsedDays) => {
    const inspection = await storeInspection(admin, owner, {
      status,
      uploadedAt: 1,
    });
    await runMaintenance(elapsedDays);
    expect((await readInspection(admin, inspection)).status).toBe(
      expectedStatus,
    );
  },
);

describe('an attachment', () => {
  let key: string;

  beforeEach(async () => {
    key = buildAttachmentKey(owner.orgId, owner.userId, `${randomUUID()}.jpg`);
    await admin.objectStore.putObject(key, Buffer.from('photo'), 'image/jpeg');
  });

  async function storeOrder(fields: Partial<WorkOrder>) {
    const order = buildWorkOrder({
      id: randomUUID(),
      orgId: owner.orgId,
      ...fields,
    });
    const orderRef = admin.firestore.doc(`workOrders/${order.id}`);
    await orderRef.set(order);
    return orderRef;
  }

  /** Stores an order with `fields`, writes `changes` and delivers that write to the trigger. */
  async function changeOrder(
    fields: Partial<WorkOrder>,
    changes: Partial<WorkOrder>,
  ) {
    const orderRef = await storeOrder(fields);
    const before = await orderRef.get();
    await orderRef.update({ ...changes, version: 2 });
    const after = await orderRef.get();
    const { run } = createHarness().functions.recordWorkOrderEvent;
    await run({ data: { before, after } } as Parameters<typeof run>[0]);
  }

  test('of a deleted order is kept for 90 days', async () => {
    await changeOrder({ photoKeys: [key] }, { deletedAt: 1 });
    await runMaintenance(89);
    expect(await admin.objectStore.hasObject(key)).toBe(true);
  });

  test('of a deleted order is deleted after 90 days', async () => {
    await changeOrder({ photoKeys: [key] }, { deletedAt: 1 });
    await runMaintenance(90);
    expect(await admin.objectStore.hasObject(key)).toBe(false);
  });

  test('of a deleted order is kept when a recreated order refers to it', async () => {
    await changeOrder({ photoKeys: [key] }, { deletedAt: 1 });
    await storeOrder({ photoKeys: [key] });
    await runMaintenance(90);
    expect(await admin.objectStore.hasObject(key)).toBe(true);
  });

  test('of a deleted order is deleted 90 days after its uploader removes it', async () => {
    await storeOrder({ photoKeys: [key], deletedAt: 1 });
    await createHarness().callAs(owner, 'removeMedia', { key });
    await runMaintenance(90);
    expect(await admin.objectStore.hasObject(key)).toBe(false);
  });

  test('that Reopen dropped is deleted after 90 days', async () => {
    await changeOrder(
      { status: 'done', completionPhotoKey: key },
      { status: 'open', completionPhotoKey: null },
    );
    await runMaintenance(90);
    expect(await admin.objectStore.hasObject(key)).toBe(false);
  });
});
