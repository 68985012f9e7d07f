import { ADMIN } from '../../../dev/workOrders/fixtures';
import { startSyncedDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { BackendError } from '../../backend/backendError';

/** The device sets the title offline while an admin saves `remoteChanges`. */
async function startConflict(remoteChanges) {
  const { server, device } = await startSyncedDevice();
  device.setConnection('none');
  device.workOrders.editWorkOrder('order', { title: 'Mine' });
  server.editAsAdmin('order', remoteChanges);
  device.setConnection('wifi');
  await server.runUntilIdle();
  return { server, device };
}

async function startRefusal() {
  const { server, device } = await startSyncedDevice();
  device.app.backend.mutationErrorById.set(
    'order',
    new BackendError('denied', 'permission-denied'),
  );
  device.workOrders.editWorkOrder('order', { title: 'Mine' });
  await server.runUntilIdle();
  return { server, device };
}

describe('conflict', () => {
  test('a stale device cannot overwrite a newer version', async () => {
    const { server } = await startConflict({ title: 'Theirs' });

    expect(server.getOrder('order')).toMatchObject({
      title: 'Theirs',
      version: 2,
    });
  });

  test('a stale device keeps its edit and prompts', async () => {
    const { device } = await startConflict({ title: 'Theirs' });

    expect(device.getEntry('order')).toMatchObject({
      syncState: 'conflict',
      order: { title: 'Mine' },
    });
  });

  test('a version saved while the mutation is in flight is not overwritten', async () => {
    const { server, device } = await startSyncedDevice();
    device.workOrders.editWorkOrder('order', { title: 'Mine' });
    await server.clock.advanceUntil(
      () => device.app.backend.mutationCount === 1,
    );

    server.editAsAdmin('order', { title: 'Theirs' });
    await server.runUntilIdle();

    expect(server.getOrder('order').title).toBe('Theirs');
    expect(device.getEntry('order')).toMatchObject({
      syncState: 'conflict',
      order: { title: 'Mine' },
    });
  });

  test('a version that arrived while the editor was open prompts', async () => {
    const { server, device } = await startSyncedDevice();
    server.editAsAdmin('order', { title: 'Theirs' });
    await server.runUntilIdle();

    device.workOrders.editWorkOrder('order', { title: 'Mine' }, 1);

    expect(device.getEntry('order').syncState).toBe('conflict');
  });

  test('an own version that was confirmed while the editor was open does not prompt', async () => {
    const { server, device } = await startSyncedDevice();
    device.workOrders.startWork('order');
    await server.runUntilIdle();

    device.workOrders.editWorkOrder('order', { title: 'Mine' }, 1);

    expect(device.getEntry('order').syncState).toBe('local');
  });

  test('"keep mine" reapplies only the fields that the user changed', async () => {
    const { server, device } = await startConflict({
      title: 'Theirs',
      priority: 'urgent',
    });

    device.workOrders.keepLocalEdit('order');
    await server.runUntilIdle();

    expect(server.getOrder('order')).toMatchObject({
      title: 'Mine',
      priority: 'urgent',
      version: 3,
    });
  });

  test('"keep server" shows the server version', async () => {
    const { device } = await startConflict({ title: 'Theirs' });

    device.workOrders.discardLocalEdit('order');

    expect(device.getEntry('order')).toMatchObject({
      syncState: 'synced',
      order: { title: 'Theirs' },
    });
  });
});

describe('remote deletion', () => {
  test('an order deleted remotely while edited locally asks the user', async () => {
    const { device } = await startConflict({ deletedAt: 1 });

    expect(device.workOrders.getEntries()).toMatchObject([
      { syncState: 'conflict', order: { title: 'Mine' } },
    ]);
  });

  test('an order deleted while the editor was open asks the user', async () => {
    const { server, device } = await startSyncedDevice();
    server.editAsAdmin('order', { deletedAt: 1 });
    await server.runUntilIdle();

    device.workOrders.editWorkOrder('order', { title: 'Mine' }, 1);

    expect(device.workOrders.getEntries()).toMatchObject([
      { syncState: 'conflict' },
    ]);
  });

  test('"keep mine" continues as a new order', async () => {
    const { server, device } = await startConflict({ deletedAt: 1 });

    const newId = device.workOrders.keepLocalEdit('order');
    await server.runUntilIdle();

    expect(server.getOrder(newId)).toMatchObject({
      title: 'Mine',
      deletedAt: null,
    });
    expect(device.workOrders.getEntries()).toMatchObject([
      { order: { id: newId } },
    ]);
  });

  test('"keep server" removes the order', async () => {
    const { device } = await startConflict({ deletedAt: 1 });

    device.workOrders.discardLocalEdit('order');

    expect(device.workOrders.getEntries()).toEqual([]);
  });

  test('an order deleted on both sides does not prompt', async () => {
    const { server, device } = await startSyncedDevice(undefined, ADMIN);

    device.workOrders.deleteWorkOrder('order');
    server.editAsAdmin('order', { deletedAt: 1 });
    await server.runUntilIdle();

    expect(device.workOrders.store.getState().unsentCount).toBe(0);
  });

  test('the edit of a document that vanished can be saved as a new order', async () => {
    const { server, device } = await startSyncedDevice();
    server.removeDocument('order');
    device.workOrders.editWorkOrder('order', { title: 'Mine' });
    await server.runUntilIdle();

    const newId = device.workOrders.keepLocalEdit('order');
    await server.runUntilIdle();

    expect(device.workOrders.getEntries()).toMatchObject([
      { syncState: 'synced', order: { id: newId, title: 'Mine' } },
    ]);
  });
});

describe('refusal', () => {
  test('stops the retry', async () => {
    const { device } = await startRefusal();

    expect(device.app.backend.mutationCount).toBe(1);
  });

  test('keeps the edit across a restart', async () => {
    const { server, device } = await startRefusal();

    device.restartApp();
    await server.runUntilIdle();

    expect(device.getEntry('order')).toMatchObject({
      syncState: 'refused',
      order: { title: 'Mine' },
    });
  });

  test('discarding restores the server version', async () => {
    const { device } = await startRefusal();

    device.workOrders.discardLocalEdit('order');

    expect(device.getEntry('order')).toMatchObject({
      syncState: 'synced',
      order: { title: 'Pothole' },
    });
  });

  test('trying again sends the edit', async () => {
    const { server, device } = await startRefusal();
    device.app.backend.mutationErrorById.clear();

    device.workOrders.keepLocalEdit('order');
    await server.runUntilIdle();

    expect(server.getOrder('order').title).toBe('Mine');
  });

  test.each([
    ['an expired sign-in', 'expired', null],
    ['an unreachable membership record', 'unknown', null],
    ['a failed token refresh', 'current', 'sign_in_required'],
  ] as const)(
    'a denial caused by %s is no refusal',
    async (_, membershipStatus, reason) => {
      const { server, device } = await startSyncedDevice();
      device.membershipStatus = membershipStatus;
      device.app.backend.mutationErrorById.set(
        'order',
        new BackendError('denied', 'denied', reason),
      );

      device.workOrders.startWork('order');
      await server.runUntilIdle();

      expect(device.getEntry('order').syncState).toBe('local');
    },
  );
});
