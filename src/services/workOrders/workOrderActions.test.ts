import {
  ADMIN,
  buildEntry,
  buildWorkOrder,
  COLLEAGUE,
  OWNER,
} from '../../../dev/workOrders/fixtures';
import { startSyncedDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { isActionAllowed } from './workOrderActions';

const ACTIONS = ['edit', 'start', 'markDone', 'reopen', 'delete'] as const;
const NEW_ORDER = { title: 'Sign down', category: 'sign' } as const;

test.each([
  ['the owner of an open order', OWNER, {}, ['edit', 'start', 'markDone']],
  [
    'the owner of a started order',
    OWNER,
    { status: 'in_progress' },
    ['edit', 'markDone'],
  ],
  [
    'the assignee',
    COLLEAGUE,
    { assigneeId: COLLEAGUE.userId },
    ['edit', 'start', 'markDone'],
  ],
  ['a colleague', COLLEAGUE, {}, ['start', 'markDone']],
  ['a colleague, on a done order,', COLLEAGUE, { status: 'done' }, ['reopen']],
  ['an admin', ADMIN, {}, ['edit', 'start', 'markDone', 'delete']],
  ['an admin, on a deleted order,', ADMIN, { deletedAt: 1 }, []],
] as const)(
  'offers %s only the permitted actions',
  (_, actor, overrides, expectedActions) => {
    const entry = buildEntry(buildWorkOrder(overrides));

    expect(
      ACTIONS.filter(action => isActionAllowed(entry, action, actor)),
    ).toEqual(expectedActions);
  },
);

test('an order created without a position needs placement', async () => {
  const { device } = await startSyncedDevice([]);

  const id = device.workOrders.createWorkOrder(NEW_ORDER);

  expect(device.getEntry(id).order.needsPlacement).toBe(true);
});

test.each([
  ['a blank title', { title: '  ' }],
  ['a title of 81 characters', { title: 'x'.repeat(81) }],
  ['a latitude of 91', { lat: 91, lng: 0 }],
  ['six photos', { photoKeys: Array(6).fill('attachments/a/b/c.jpg') }],
])('stores no order with %s', async (_, values) => {
  const { device } = await startSyncedDevice([]);

  expect(() =>
    device.workOrders.createWorkOrder({ ...NEW_ORDER, ...values }),
  ).toThrow();
  expect(device.workOrders.getEntries()).toEqual([]);
});

test('an edit that changes nothing leaves the order synced', async () => {
  const { device } = await startSyncedDevice();

  device.workOrders.editWorkOrder('order', {
    title: 'Pothole ',
    photoKeys: [],
  });

  expect(device.getEntry('order').syncState).toBe('synced');
});

test('refuses to reopen an open order', async () => {
  const { device } = await startSyncedDevice();

  expect(() => device.workOrders.reopenWorkOrder('order')).toThrow(
    'action reopen is not allowed',
  );
});

test('Mark Done records who finished the order and when, not when it was sent', async () => {
  const { server, device } = await startSyncedDevice(undefined, COLLEAGUE);
  const expectedTime = server.clock.now();
  device.setConnection('none');
  device.workOrders.markDone('order');
  await server.runUntilIdle();

  device.setConnection('wifi');
  await server.runUntilIdle();

  expect(server.getOrder('order')).toMatchObject({
    completedAt: expectedTime,
    completedBy: COLLEAGUE.userId,
  });
});
