import {
  buildWorkOrder,
  COLLEAGUE,
  generateCityOrders,
} from '../../../dev/workOrders/fixtures';
import { MemoryWorkOrderServer } from '../../../dev/workOrders/MemoryWorkOrderServer';
import {
  startSyncedDevice,
  WorkOrderDevice,
} from '../../../dev/workOrders/WorkOrderDevice';
import { BackendError } from '../../backend/backendError';
import { PULL_PAGE_SIZE } from './workOrderPull';

const NEW_ORDER = {
  title: 'Blocked drain',
  category: 'drain',
  lat: 47,
  lng: 9,
} as const;
const YEAR_MS = 365 * 86_400_000;

describe('push', () => {
  test('a reply lost after commit gives one order and no conflict', async () => {
    const { server, device } = await startSyncedDevice([]);
    device.setConnection('cellular');
    device.app.backend.lostReplyCount = 1;
    const id = device.workOrders.createWorkOrder(NEW_ORDER);
    void device.workOrders.syncNow();
    await server.runUntilIdle();
    expect(device.getEntry(id).syncState).toBe('local');

    device.setConnection('wifi');
    await server.runUntilIdle();

    expect(server.history).toMatchObject([{ id, version: 1 }]);
    expect(device.workOrders.getEntries()).toMatchObject([
      { syncState: 'synced' },
    ]);
  });

  test('a kill before the reply gives one order and no conflict', async () => {
    const { server, device } = await startSyncedDevice([]);
    const id = device.workOrders.createWorkOrder(NEW_ORDER);
    await server.clock.advanceUntil(() => server.orders.length === 1);

    device.restartApp();
    await server.runUntilIdle();

    expect(server.history).toHaveLength(1);
    expect(device.getEntry(id).syncState).toBe('synced');
  });

  test('an edit made during a push is kept', async () => {
    const { server, device } = await startSyncedDevice();
    device.workOrders.editWorkOrder('order', { title: 'First edit' });
    await server.clock.advanceUntil(
      () => device.app.backend.mutationCount === 1,
    );

    device.workOrders.editWorkOrder('order', { description: 'Second edit' });
    await server.runUntilIdle();

    expect(server.getOrder('order')).toMatchObject({
      title: 'First edit',
      description: 'Second edit',
      version: 3,
    });
    expect(device.getEntry('order').syncState).toBe('synced');
  });

  test('sends several offline actions as one version with their net result', async () => {
    const { server, device } = await startSyncedDevice(undefined, COLLEAGUE);
    device.setConnection('none');
    device.workOrders.markDone('order', {
      completionNote: 'Filled',
      completionPhotoKey: null,
    });
    device.workOrders.reopenWorkOrder('order');
    device.workOrders.startWork('order');

    device.setConnection('wifi');
    await server.runUntilIdle();

    expect(server.getOrder('order')).toMatchObject({
      status: 'in_progress',
      completionNote: null,
      version: 2,
    });
  });

  test('an order that keeps failing holds back no other', async () => {
    const { server, device } = await startSyncedDevice();
    device.app.backend.mutationErrorById.set(
      'order',
      new BackendError('unavailable', 'internal'),
    );

    device.workOrders.startWork('order');
    const ids = Array.from({ length: 12 }, () =>
      device.workOrders.createWorkOrder(NEW_ORDER),
    );
    await server.runUntilIdle();

    expect(server.orders.map(order => order.id)).toEqual(['order', ...ids]);
  });

  test('a reply that arrives after sign-out writes nothing', async () => {
    const { server, device } = await startSyncedDevice();
    device.workOrders.startWork('order');
    await server.clock.advanceUntil(
      () => device.app.backend.mutationCount === 1,
    );
    const { writeCount } = device.platform.storage.counts;

    device.workOrders.dispose();
    await server.runUntilIdle();

    expect(device.platform.storage.counts.writeCount).toBe(writeCount);
  });
});

describe('pull', () => {
  test('an interrupted first pull deletes nothing', async () => {
    const server = new MemoryWorkOrderServer(
      generateCityOrders(3 * PULL_PAGE_SIZE),
    );
    const device = new WorkOrderDevice(server);
    const localId = device.workOrders.createWorkOrder(NEW_ORDER);
    await server.clock.advanceUntil(
      () => device.workOrders.getEntries().length > 1,
    );

    device.setConnection('none');
    await server.runUntilIdle();
    device.restartApp();
    await server.runUntilIdle();

    expect(device.workOrders.getEntries()).toHaveLength(PULL_PAGE_SIZE + 1);
    expect(device.getEntry(localId).syncState).toBe('local');
    expect(server.history).toHaveLength(3 * PULL_PAGE_SIZE);
  });

  test('a pull killed within a page continues at that page', async () => {
    const server = new MemoryWorkOrderServer(
      generateCityOrders(3 * PULL_PAGE_SIZE),
    );
    const device = new WorkOrderDevice(server);
    device.setConnection('cellular');
    device.platform.process.killAtWrite(PULL_PAGE_SIZE + 10);
    await server.runUntilIdle();

    device.restartApp();
    await server.runUntilIdle();

    expect(device.workOrders.getEntries()).toHaveLength(3 * PULL_PAGE_SIZE);
    expect(device.app.backend.documentReadCount).toBe(2 * PULL_PAGE_SIZE);
  });

  test.each([YEAR_MS, -YEAR_MS])(
    'a wrong phone clock misses no change (offset %d ms)',
    async offsetMs => {
      const { server, device } = await startSyncedDevice();
      const colleagueDevice = new WorkOrderDevice(server, COLLEAGUE);
      device.clockOffsetMs = offsetMs;
      colleagueDevice.clockOffsetMs = -offsetMs;
      device.workOrders.editWorkOrder('order', { title: 'Edited' });
      await server.runUntilIdle();

      colleagueDevice.workOrders.startWork('order');
      await server.runUntilIdle();

      expect(device.getEntry('order').order).toMatchObject({
        title: 'Edited',
        status: 'in_progress',
      });
    },
  );

  test('receives a write that commits behind the cursor', async () => {
    const { server, device } = await startSyncedDevice();
    const earlierTimestampMs = server.clock.now() - 100;
    server.editAsAdmin('order', { priority: 'urgent' });
    await server.clock.advanceBy(1000);

    server.writeOrder(buildWorkOrder({ id: 'late' }), earlierTimestampMs);
    await server.runUntilIdle();

    expect(device.getEntry('late').syncState).toBe('synced');
  });

  test('a sync with no changes reads at most one of 8,368 orders', async () => {
    const { server, device } = await startSyncedDevice(
      generateCityOrders(8368),
    );

    device.restartApp();
    await server.runUntilIdle();

    expect(device.workOrders.getEntries()).toHaveLength(8368);
    expect(device.app.backend.documentReadCount).toBeLessThanOrEqual(1);
  });

  test('a tombstone removes an unedited order from the list', async () => {
    const { server, device } = await startSyncedDevice();

    server.editAsAdmin('order', { deletedAt: 1 });
    await server.runUntilIdle();

    expect(device.workOrders.getEntries()).toEqual([]);
  });

  test('repeats a page that could not be stored', async () => {
    const { server, device } = await startSyncedDevice();
    device.platform.process.failAtWrite(1);

    server.editAsAdmin('order', { priority: 'urgent' });
    await server.runUntilIdle();

    expect(device.getEntry('order').order.priority).toBe('urgent');
  });
});
