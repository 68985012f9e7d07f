import { generateCityOrders, OWNER } from '../../../dev/workOrders/fixtures';
import { startSyncedDevice } from '../../../dev/workOrders/WorkOrderDevice';

/** Written out, so that a change of the schema or of a builder cannot change it. */
const VERSION_1_RECORD = {
  version: 1,
  value: {
    base: {
      id: 'order',
      orgId: OWNER.orgId,
      createdBy: OWNER.userId,
      createdAt: 1000,
      title: 'Pothole',
      description: '',
      category: 'pothole',
      priority: 'medium',
      lat: 47,
      lng: 9,
      needsPlacement: false,
      photoKeys: [],
      voiceNote: null,
      captureRef: null,
      defectId: null,
      completionNote: null,
      completionPhotoKey: null,
      completedAt: null,
      status: 'open',
      assigneeId: null,
      deletedAt: null,
      updatedBy: OWNER.userId,
      updatedAt: 1000,
      completedBy: null,
      version: 0,
      recentMutationIds: [],
    },
    remoteVersion: 0,
    sentMutation: {
      changes: {},
      editedAt: 1000,
      mutationId: 'mutation',
      workOrderId: 'order',
      baseVersion: 0,
    },
    pendingEdit: { changes: { title: 'Edited' }, editedAt: 2000 },
    blockReason: null,
    unsentKeys: [],
    refusedKeys: [],
  },
};

test('saving one order among 2,000 is one storage write and no read', async () => {
  const { device } = await startSyncedDevice(generateCityOrders(2000));
  const { readCount, writeCount } = device.platform.storage.counts;

  device.workOrders.editWorkOrder('order-7', { title: 'Edited' });

  expect(device.platform.storage.counts).toMatchObject({
    readCount,
    writeCount: writeCount + 1,
  });
});

test('an edit made before all records are loaded is kept', async () => {
  const { server, device } = await startSyncedDevice(generateCityOrders(2000));
  device.restartApp();
  expect(device.workOrders.store.getState().isLoaded).toBe(false);

  device.workOrders.editWorkOrder('order-7', { title: 'Edited' });
  await server.runUntilIdle();

  expect(server.getOrder('order-7').title).toBe('Edited');
});

test('a failed write throws and shows no change', async () => {
  const { device } = await startSyncedDevice();
  device.platform.process.failAtWrite(1);

  expect(() => device.workOrders.startWork('order')).toThrow('EIO');
  expect(device.getEntry('order').order.status).toBe('open');
});

test('sends an unconfirmed order that was stored in format version 1', async () => {
  const { server, device } = await startSyncedDevice([]);
  device.platform.disk.setValue(
    'workOrders',
    'order',
    JSON.stringify(VERSION_1_RECORD),
  );

  device.restartApp();
  await server.runUntilIdle();

  expect(server.history.map(order => order.title)).toEqual([
    'Pothole',
    'Edited',
  ]);
});

describe.each([
  ['unreadable', '{"version":1,"val'],
  ['newerVersion', '{"version":99,"value":{}}'],
])('a record with problem %s', (problem, storedText) => {
  async function restartWithProblem() {
    const { server, device } = await startSyncedDevice();
    device.platform.disk.setValue('workOrders', 'order', storedText);
    device.restartApp();
    server.editAsAdmin('order', { title: 'Newer' });
    await server.runUntilIdle();
    device.restartApp();
    return device;
  }

  test('is reported', async () => {
    const device = await restartWithProblem();

    expect(device.storageProblems.getState().problemByKey).toEqual({
      order: problem,
    });
  });

  test('stays untouched while its order continues', async () => {
    const device = await restartWithProblem();

    expect(device.platform.disk.getValue('workOrders', 'order')).toBe(
      storedText,
    );
    expect(device.getEntry('order').order.title).toBe('Newer');
  });
});
