import { buildAttachmentKey } from '@kerbline/contract';
import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import { storeWorkOrder } from '../support/storeWorkOrder';
import {
  createCallers,
  STALE_CALLER_NAMES,
  type CallerName,
  type Callers,
} from './callers';
import { createFunctionHarness } from './functionHarness';
import {
  buildInvalidChanges,
  INVALID_CHANGE_NAMES,
} from './invalidWorkOrderChanges';

jest.mock('firebase-functions/logger');

const admin = createAdminClient();
const { callAs } = createFunctionHarness(admin);
let callers: Callers;
/** Tests that expect a write to succeed store their own order. */
let sharedOrder;

const storeOrder = (overrides = {}) =>
  storeWorkOrder(admin.firestore, callers.owner, overrides);
const readOrder = async order =>
  (await admin.firestore.doc(`workOrders/${order.id}`).get()).data();

function updateAs(name: CallerName, order, changes, overrides = {}) {
  return callAs(callers[name], 'updateWorkOrder', {
    workOrderId: order.id,
    mutationId: randomUUID(),
    baseVersion: order.version,
    editedAt: 5000,
    changes,
    ...overrides,
  });
}

beforeAll(async () => {
  callers = await createCallers(admin.firestore);
  sharedOrder = await storeOrder();
});
afterAll(() => admin.close());

describe('access', () => {
  const buildChanges = operation =>
    ({
      start: { status: 'in_progress' },
      edit: { title: 'Renamed' },
      assign: { assigneeId: callers.owner.userId },
      delete: { deletedAt: 5000 },
    })[operation];

  /** The assignee is the colleague, on an order that is assigned to them. */
  async function performAs(role, operation) {
    const isAssignee = role === 'assignee';
    const order = await storeOrder({
      assigneeId: isAssignee ? callers.colleague.userId : null,
    });
    await updateAs(
      isAssignee ? 'colleague' : role,
      order,
      buildChanges(operation),
    );
    return readOrder(order);
  }

  test.each([
    ['owner', 'start'],
    ['owner', 'edit'],
    ['assignee', 'start'],
    ['assignee', 'edit'],
    ['colleague', 'start'],
    ['admin', 'start'],
    ['admin', 'edit'],
    ['admin', 'assign'],
    ['admin', 'delete'],
  ])('the %s can %s', async (role, operation) => {
    expect(await performAs(role, operation)).toMatchObject({
      ...buildChanges(operation),
      version: 2,
    });
  });

  test.each([
    ['owner', 'assign'],
    ['owner', 'delete'],
    ['assignee', 'assign'],
    ['assignee', 'delete'],
    ['colleague', 'edit'],
    ['colleague', 'assign'],
    ['colleague', 'delete'],
  ])('the %s cannot %s', (role, operation) =>
    expect(performAs(role, operation)).rejects.toMatchObject({
      reason: 'forbidden',
    }),
  );

  describe.each(['start', 'edit', 'assign', 'delete'])('%s', operation => {
    test('by another organisation’s admin is answered as for a missing order', () =>
      expect(
        updateAs('otherOrganisation', sharedOrder, buildChanges(operation)),
      ).rejects.toMatchObject({ reason: 'not_found' }));

    test.each(['signedOut', ...STALE_CALLER_NAMES] as const)(
      'by %s requires a sign-in',
      name =>
        expect(
          updateAs(name, sharedOrder, buildChanges(operation)),
        ).rejects.toMatchObject({ reason: 'sign_in_required' }),
    );
  });

  test('a stale version does not reveal the order to another organisation', () =>
    expect(
      updateAs('otherOrganisation', sharedOrder, {}, { baseVersion: 0 }),
    ).rejects.toMatchObject({ reason: 'not_found' }));

  test('cannot create an order', () =>
    expect(
      updateAs('admin', { id: randomUUID(), version: 0 }, { title: 'New' }),
    ).rejects.toMatchObject({ reason: 'not_found' }));
});

describe('completion', () => {
  test('a colleague finishes an order with a note and a photo', async () => {
    const { orgId, userId } = callers.colleague;
    const order = await storeOrder();
    const changes = {
      status: 'done',
      completionNote: 'Filled',
      completionPhotoKey: buildAttachmentKey(orgId, userId, 'after.jpg'),
    };

    await updateAs('colleague', order, changes);

    expect(await readOrder(order)).toMatchObject({
      ...changes,
      completedAt: 5000,
      completedBy: userId,
      updatedBy: userId,
    });
  });

  test('reopening clears the completion', async () => {
    const order = await storeOrder({
      status: 'done',
      completionNote: 'Filled',
    });

    await updateAs('colleague', order, { status: 'open' });

    expect(await readOrder(order)).toMatchObject({
      completionNote: null,
      completedAt: null,
      completedBy: null,
    });
  });
});

describe('validation', () => {
  const FORGED_FIELDS = [
    { orgId: 'other' },
    { createdBy: 'other' },
    { updatedBy: 'other' },
    { completedBy: 'other' },
    { version: 9 },
    { role: 'admin' },
  ];
  const INVALID_REQUEST = { reason: 'invalid_request' };

  test.each(FORGED_FIELDS)('refuses %j as a change', fields =>
    expect(updateAs('admin', sharedOrder, fields)).rejects.toMatchObject(
      INVALID_REQUEST,
    ),
  );

  test.each(FORGED_FIELDS)('refuses %j in the request', fields =>
    expect(
      updateAs('colleague', sharedOrder, { status: 'in_progress' }, fields),
    ).rejects.toMatchObject(INVALID_REQUEST),
  );

  test.each(INVALID_CHANGE_NAMES)('refuses %s', name => {
    const changes = buildInvalidChanges(sharedOrder.orgId, { status: 'done' })[
      name
    ];
    const reason = name.startsWith('another organisation')
      ? 'forbidden'
      : 'invalid_request';

    return expect(
      updateAs('admin', sharedOrder, changes),
    ).rejects.toMatchObject({ reason });
  });

  test.each(['otherOrganisation', 'disabledMember', 'deletedMember'] as const)(
    'refuses %s as the assignee',
    name =>
      expect(
        updateAs('admin', sharedOrder, { assigneeId: callers[name].userId }),
      ).rejects.toMatchObject(INVALID_REQUEST),
  );

  test('refuses a workOrderId with a path', () =>
    expect(
      updateAs('admin', { id: `${sharedOrder.id}/events/1`, version: 1 }, {}),
    ).rejects.toMatchObject(INVALID_REQUEST));

  test('refuses a baseVersion that is ahead of the server', () =>
    expect(
      updateAs('admin', sharedOrder, {}, { baseVersion: 2 }),
    ).rejects.toMatchObject(INVALID_REQUEST));

  test('refuses to restore a tombstone', async () => {
    const order = await storeOrder({ deletedAt: 1 });

    await expect(
      updateAs('admin', order, { deletedAt: null }),
    ).rejects.toMatchObject({ reason: 'invalid_state' });
  });
});

describe('versions', () => {
  test('a stale mutation returns the current order and writes nothing', async () => {
    const order = await storeOrder({ version: 3 });

    const response = await updateAs(
      'admin',
      order,
      { title: 'Stale' },
      { baseVersion: 2 },
    );

    expect(response.workOrder).toEqual(order);
    expect(await readOrder(order)).toMatchObject(order);
  });

  test('a repeated mutation is applied once', async () => {
    const order = await storeOrder();
    await updateAs(
      'admin',
      order,
      { title: 'Renamed' },
      { mutationId: 'same' },
    );

    const response = await updateAs(
      'admin',
      order,
      { title: 'Renamed' },
      { mutationId: 'same' },
    );

    expect(response.workOrder).toMatchObject({
      version: 2,
      recentMutationIds: ['same'],
    });
  });

  test('of two concurrent mutations of one version, one is applied', async () => {
    const order = await storeOrder();

    await Promise.all([
      updateAs('admin', order, { title: 'First' }),
      updateAs('owner', order, { title: 'Second' }),
    ]);

    expect(await readOrder(order)).toMatchObject({
      version: 2,
      recentMutationIds: [expect.any(String)],
    });
  });
});
