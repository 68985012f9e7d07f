import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import {
  createTestOrganisation,
  type TestOrganisation,
} from '../../dev/backend/testOrganisation';
import { storeWorkOrder } from '../support/storeWorkOrder';
import { createFunctionHarness } from './functionHarness';

jest.mock('firebase-functions/logger');

const admin = createAdminClient();
const { callAs, functions } = createFunctionHarness(admin);
let organisation: TestOrganisation;

beforeAll(async () => {
  organisation = await createTestOrganisation(admin.firestore);
});
afterAll(() => admin.close());

/** Edits a new order as the admin, and returns the snapshots that the trigger receives. */
async function editOrder(changes, editedAt = 5000) {
  const order = await storeWorkOrder(admin.firestore, organisation.owner);
  const orderRef = admin.firestore.doc(`workOrders/${order.id}`);
  const before = await orderRef.get();
  await callAs(organisation.admin, 'updateWorkOrder', {
    workOrderId: order.id,
    mutationId: randomUUID(),
    baseVersion: order.version,
    editedAt,
    changes,
  });
  return { before, after: await orderRef.get() };
}

const deliverChange = change =>
  functions.recordWorkOrderEvent.run({ data: change });

async function listEditEvents({ after }) {
  const { docs } = await after.ref
    .collection('events')
    .where('version', '==', 2)
    .get();
  return docs.map(document => document.data());
}

test('records who changed what and when', async () => {
  const change = await editOrder({ priority: 'urgent', title: 'Pothole' });

  await deliverChange(change);

  expect(await listEditEvents(change)).toEqual([
    {
      orgId: organisation.orgId,
      version: 2,
      kind: 'updated',
      userId: organisation.admin.userId,
      editedAt: 5000,
      recordedAt: change.after.updateTime.toMillis(),
      before: { priority: 'medium' },
      after: { priority: 'urgent' },
    },
  ]);
});

test('a repeated delivery gives one event', async () => {
  const change = await editOrder({ priority: 'urgent' });
  await deliverChange(change);

  await deliverChange(change);

  expect(await listEditEvents(change)).toHaveLength(1);
});

test('a phone clock in the future is replaced by the server’s time', async () => {
  const change = await editOrder({ priority: 'urgent' }, Date.UTC(2200, 0));

  await deliverChange(change);

  expect(await listEditEvents(change)).toMatchObject([
    { editedAt: change.after.updateTime.toMillis() },
  ]);
});
