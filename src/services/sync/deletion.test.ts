import { ADMIN, OWNER } from '../../../dev/workOrders/fixtures';
import { startSyncedDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { BackendError } from '../../backend/backendError';
import { isDeletionRefused } from '../workOrders/workOrderRecord';

const NEW_ORDER = { title: 'Sign down', category: 'sign' } as const;

/** Creates an order whose only send fails through `fault`, and leaves the device offline. */
async function startUnconfirmedCreation(
  fault: 'lostRequestCount' | 'lostReplyCount',
  profile = OWNER,
) {
  const { server, device } = await startSyncedDevice([], profile);
  device.setConnection('cellular');
  device.app.backend[fault] = 1;
  const id = device.workOrders.createWorkOrder(NEW_ORDER);
  void device.workOrders.syncNow();
  await server.runUntilIdle();
  device.setConnection('none');
  async function deleteAndSync() {
    device.workOrders.deleteWorkOrder(id);
    device.restartApp();
    device.setConnection('wifi');
    await server.runUntilIdle();
  }
  return { server, device, id, deleteAndSync };
}

async function startCreationInFlight() {
  const { server, device } = await startSyncedDevice([]);
  const id = device.workOrders.createWorkOrder(NEW_ORDER);
  await server.clock.advanceUntil(() => device.app.backend.mutationCount === 1);
  return { server, device, id };
}

function listRefusedDeletionIds(device) {
  return device.workOrders
    .getEntries()
    .filter(entry => isDeletionRefused(entry.record))
    .map(entry => entry.order.id);
}

test('an order deleted before it was sent never reaches the server', async () => {
  const { server, device } = await startSyncedDevice([]);
  const id = device.workOrders.createWorkOrder(NEW_ORDER);

  device.workOrders.deleteWorkOrder(id);
  await server.runUntilIdle();

  expect(server.orders).toEqual([]);
});

test('the owner cannot delete an order that has synced', async () => {
  const { device } = await startSyncedDevice();

  expect(() => device.workOrders.deleteWorkOrder('order')).toThrow(
    'action delete is not allowed',
  );
});

test('an admin’s deletion becomes a tombstone', async () => {
  const { server, device } = await startSyncedDevice(undefined, ADMIN);

  device.workOrders.deleteWorkOrder('order');
  await server.runUntilIdle();

  expect(server.getOrder('order').deletedAt).toEqual(expect.any(Number));
});

test('a photo is not uploaded while its order’s deletion is unconfirmed', async () => {
  const { server, device } = await startSyncedDevice(undefined, ADMIN);
  device.setConnection('cellular');
  device.workOrders.editWorkOrder('order', {
    photoKeys: [await device.importPhoto()],
  });
  device.workOrders.deleteWorkOrder('order');
  device.app.backend.lostRequestCount = 1;
  void device.workOrders.syncNow();
  await server.runUntilIdle();

  device.setConnection('wifi');
  await server.runUntilIdle();

  expect(device.app.mediaStore.putTimesMs).toEqual([]);
});

test('deleting an order removes its draft', async () => {
  const { device } = await startSyncedDevice(undefined, ADMIN);
  const { drafts } = device.workOrders;
  drafts.saveDraft({
    form: 'editor',
    workOrderId: 'order',
    seenVersion: 1,
    values: { title: 'Typed' },
  });

  device.workOrders.deleteWorkOrder('order');

  expect(drafts.store.getState().drafts).toEqual([]);
});

describe('deleting an unconfirmed order that did not arrive', () => {
  test('removes it from the list at once', async () => {
    const { device, id } = await startUnconfirmedCreation('lostRequestCount');

    device.workOrders.deleteWorkOrder(id);

    expect(device.workOrders.getEntries()).toEqual([]);
  });

  test('leaves no order counted as unsent', async () => {
    const { device, id } = await startUnconfirmedCreation('lostRequestCount');

    device.workOrders.deleteWorkOrder(id);

    expect(device.workOrders.store.getState().unsentCount).toBe(0);
  });

  test.each([OWNER, ADMIN])(
    'stops resending it for role $role',
    async profile => {
      const { server, deleteAndSync } = await startUnconfirmedCreation(
        'lostRequestCount',
        profile,
      );

      await deleteAndSync();

      expect(server.orders).toEqual([]);
    },
  );

  test('does not upload its photo', async () => {
    const { device, id, deleteAndSync } =
      await startUnconfirmedCreation('lostRequestCount');
    device.workOrders.editWorkOrder(id, {
      photoKeys: [await device.importPhoto()],
    });

    await deleteAndSync();

    expect(device.app.mediaStore.putTimesMs).toEqual([]);
  });

  test('does not list it again when the creation in flight is refused', async () => {
    const { server, device, id } = await startCreationInFlight();
    device.app.backend.mutationErrorById.set(
      id,
      new BackendError('refused', 'invalid-argument'),
    );

    device.workOrders.deleteWorkOrder(id);
    await server.runUntilIdle();

    expect(device.workOrders.getEntries()).toEqual([]);
  });
});

describe('deleting an unconfirmed order that arrived', () => {
  test('shows its owner that the deletion was refused', async () => {
    const { device, id, deleteAndSync } =
      await startUnconfirmedCreation('lostReplyCount');

    await deleteAndSync();

    expect(listRefusedDeletionIds(device)).toEqual([id]);
  });

  test('shows the refusal when the creation was in flight', async () => {
    const { server, device, id } = await startCreationInFlight();

    device.workOrders.deleteWorkOrder(id);
    await server.runUntilIdle();

    expect(listRefusedDeletionIds(device)).toEqual([id]);
  });

  test('shows the refusal when the creation commits after a later sync', async () => {
    const { server, device, id, deleteAndSync } =
      await startUnconfirmedCreation('lostRequestCount');
    const { base, sentMutation } = device.getEntry(id).record;
    await deleteAndSync();

    server.commitMutation(base, sentMutation, OWNER);
    await server.runUntilIdle();

    expect(listRefusedDeletionIds(device)).toEqual([id]);
  });

  test('prompts when someone else has changed it meanwhile', async () => {
    const { server, device, id, deleteAndSync } =
      await startUnconfirmedCreation('lostReplyCount');
    server.editAsAdmin(id, { priority: 'urgent' });

    await deleteAndSync();

    expect(device.workOrders.getEntries()).toMatchObject([
      { syncState: 'conflict' },
    ]);
  });

  test('makes a tombstone for an admin', async () => {
    const { server, id, deleteAndSync } = await startUnconfirmedCreation(
      'lostReplyCount',
      ADMIN,
    );

    await deleteAndSync();

    expect(server.getOrder(id).deletedAt).toEqual(expect.any(Number));
  });
});

describe('"keep order" after a refused deletion', () => {
  test('restores the order as synced', async () => {
    const { device, id, deleteAndSync } =
      await startUnconfirmedCreation('lostReplyCount');
    await deleteAndSync();

    device.workOrders.discardLocalEdit(id);

    expect(device.getEntry(id)).toMatchObject({
      syncState: 'synced',
      order: { deletedAt: null },
    });
  });

  test('sends an edit made before the deletion', async () => {
    const { server, device, id, deleteAndSync } =
      await startUnconfirmedCreation('lostReplyCount');
    device.workOrders.editWorkOrder(id, { title: 'Edited' });
    await deleteAndSync();

    device.workOrders.discardLocalEdit(id);
    await server.runUntilIdle();

    expect(server.getOrder(id).title).toBe('Edited');
  });

  test('uploads a photo when the creation commits after a later launch', async () => {
    const { server, device, id, deleteAndSync } =
      await startUnconfirmedCreation('lostRequestCount');
    const key = await device.importPhoto();
    device.workOrders.editWorkOrder(id, { photoKeys: [key] });
    const { base, sentMutation } = device.getEntry(id).record;
    await deleteAndSync();
    server.commitMutation(base, sentMutation, OWNER);
    await server.runUntilIdle();

    device.workOrders.discardLocalEdit(id);
    await server.runUntilIdle();

    expect([...server.attachmentKeys]).toEqual([key]);
  });

  test('uploads a photo added before the deletion', async () => {
    const { server, device, id, deleteAndSync } =
      await startUnconfirmedCreation('lostReplyCount');
    const key = await device.importPhoto();
    device.workOrders.editWorkOrder(id, { photoKeys: [key] });
    await deleteAndSync();

    device.workOrders.discardLocalEdit(id);
    await server.runUntilIdle();

    expect([...server.attachmentKeys]).toEqual([key]);
  });
});
