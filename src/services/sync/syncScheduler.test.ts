import { startSyncedDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { BackendError } from '../../backend/backendError';

async function editOnMobileData() {
  const { server, device } = await startSyncedDevice();
  device.setConnection('cellular');
  device.workOrders.startWork('order');
  await server.runUntilIdle();
  return { server, device };
}

test('an edit waits on mobile data', async () => {
  const { device } = await editOnMobileData();

  expect(device.getEntry('order').syncState).toBe('local');
});

test.each([
  ['Wi-Fi connects', device => device.setConnection('wifi')],
  ['the user taps "Send now"', device => device.workOrders.syncNow()],
  [
    'the user allows mobile data',
    device => device.app.settings.setState({ wifiOnly: false }),
  ],
  ['the app launches', device => device.restartApp()],
  [
    'the app returns to the foreground',
    device => {
      device.platform.lifecycle.setState({ isForeground: false });
      device.platform.lifecycle.setState({ isForeground: true });
    },
  ],
])('a waiting edit is sent when %s', async (_, triggerSync) => {
  const { server, device } = await editOnMobileData();

  triggerSync(device);
  await server.runUntilIdle();

  expect(server.getOrder('order').status).toBe('in_progress');
});

test('a remote change arrives within a second on Wi-Fi', async () => {
  const { server, device } = await startSyncedDevice();

  server.editAsAdmin('order', { priority: 'urgent' });
  await server.clock.advanceBy(1000);

  expect(device.getEntry('order').order.priority).toBe('urgent');
});

test('does not listen in the background', async () => {
  const { server, device } = await startSyncedDevice();

  device.platform.lifecycle.setState({ isForeground: false });

  expect(server.listeners.size).toBe(0);
});

test('a failed sync keeps the time of the last successful one', async () => {
  const { server, device } = await startSyncedDevice();
  const { lastSyncedAt } = device.workOrders.syncStatus.getState();
  device.app.backend.requestError = new BackendError('unavailable', 'outage');

  device.workOrders.startWork('order');
  await server.clock.advanceBy(1000);

  expect(device.workOrders.syncStatus.getState()).toEqual({
    phase: 'failed',
    lastSyncedAt,
  });
});

test('retries on Wi-Fi until an outage ends', async () => {
  const { server, device } = await startSyncedDevice();
  device.app.backend.requestError = new BackendError('unavailable', 'outage');
  device.workOrders.startWork('order');
  await server.runUntilIdle();

  device.app.backend.requestError = null;
  await server.runUntilIdle();

  expect(device.getEntry('order').syncState).toBe('synced');
});

test('a denied pull detects the expired sign-in', async () => {
  const { server, device } = await startSyncedDevice();
  device.membershipStatus = 'expired';
  device.app.backend.requestError = new BackendError(
    'denied',
    'permission-denied',
  );

  void device.workOrders.syncNow();
  await server.runUntilIdle();

  expect(device.sessionStore.getState().isExpired).toBe(true);
});
