import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  CALLER_NAMES,
  MEMBER_NAMES,
  NON_MEMBER_NAMES,
  NON_OWNER_NAMES,
  STALE_CALLER_NAMES,
} from '../functions/callers';
import { createRulesHarness, type RulesHarness } from './rulesHarness';
import {
  buildOrder,
  createOrderAs,
  getOrderRef,
  storeOrder,
  updateOrderAs,
} from './workOrderWrites';

let harness: RulesHarness;
/** Assigned to the colleague. Tests that expect a write to succeed store their own order. */
let sharedOrder;

beforeAll(async () => {
  harness = await createRulesHarness();
  sharedOrder = await storeOrder(harness, {
    assigneeId: harness.callers.colleague.userId,
  });
  await harness.serverDatabase
    .doc(`workOrders/${sharedOrder.id}/events/1`)
    .set({ orgId: harness.orgId });
});
afterAll(() => harness.close());

describe.each([
  ['get an order', name => getOrderRef(harness, name, sharedOrder.id).get()],
  [
    'list the orders',
    name =>
      harness
        .getDatabase(name)
        .collection('workOrders')
        .where('orgId', '==', harness.orgId)
        .get(),
  ],
  [
    'get an event',
    name => getOrderRef(harness, name, `${sharedOrder.id}/events/1`).get(),
  ],
  [
    'list the events',
    name =>
      getOrderRef(harness, name, sharedOrder.id)
        .collection('events')
        .where('orgId', '==', harness.orgId)
        .get(),
  ],
])('%s', (_, readAs) => {
  test.each(MEMBER_NAMES)('is allowed for %s', name =>
    assertSucceeds(readAs(name)),
  );
  test.each(NON_MEMBER_NAMES)('is denied for %s', name =>
    assertFails(readAs(name)),
  );
});

test('a query without the orgId filter is denied', () =>
  assertFails(harness.getDatabase('admin').collection('workOrders').get()));

describe.each([
  [
    'delete an order',
    name => getOrderRef(harness, name, sharedOrder.id).delete(),
  ],
  [
    'create an event',
    name =>
      getOrderRef(harness, name, `${sharedOrder.id}/events/9`).set({
        orgId: harness.orgId,
      }),
  ],
  [
    'update an event',
    name =>
      getOrderRef(harness, name, `${sharedOrder.id}/events/1`).update({
        userId: 'other',
      }),
  ],
  [
    'delete an event',
    name => getOrderRef(harness, name, `${sharedOrder.id}/events/1`).delete(),
  ],
])('%s', (_, writeAs) => {
  test.each(CALLER_NAMES)('is denied for %s', name =>
    assertFails(writeAs(name)),
  );
});

describe('create', () => {
  test.each(MEMBER_NAMES)('%s can create an order of their own', name =>
    assertSucceeds(
      createOrderAs(
        harness,
        name,
        buildOrder(harness, { createdBy: harness.callers[name].userId }),
      ),
    ),
  );

  test.each(['otherOrganisation', ...STALE_CALLER_NAMES] as const)(
    '%s cannot create an order in the organisation',
    name =>
      assertFails(
        createOrderAs(
          harness,
          name,
          buildOrder(harness, { createdBy: harness.callers[name].userId }),
        ),
      ),
  );

  test.each(NON_OWNER_NAMES)(
    '%s cannot create an order in the owner’s name',
    name => assertFails(createOrderAs(harness, name, buildOrder(harness))),
  );
});

describe('update', () => {
  test.each(NON_OWNER_NAMES)('%s cannot update the owner’s order', name =>
    assertFails(
      updateOrderAs(harness, name, sharedOrder, { status: 'in_progress' }),
    ),
  );

  test('a colleague cannot take an order over', () =>
    assertFails(
      updateOrderAs(harness, 'colleague', sharedOrder, {
        createdBy: harness.callers.colleague.userId,
      }),
    ));
});
