import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { disableNetwork, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import {
  closeEmulatorClient,
  createEmulatorClient,
  signInAs,
} from '../../dev/backend/createEmulatorClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { editWorkOrderAsWebSystem } from '../../dev/seed/workOrders';
import { buildWorkOrder } from '../../dev/workOrders/fixtures';
import { createWorkOrderBackend } from '../../src/backend/workOrderBackend';
import { storeWorkOrder } from '../support/storeWorkOrder';

const { addresses, firestore, close } = createAdminClient();
let organisation, client, backend;

const buildOrder = (overrides = {}) =>
  buildWorkOrder({
    id: randomUUID(),
    orgId: organisation.orgId,
    createdBy: organisation.owner.userId,
    ...overrides,
  });
const storeOrder = (overrides = {}) =>
  storeWorkOrder(firestore, organisation.owner, overrides);
const getReference = order => firestore.doc(`workOrders/${order.id}`);
const buildMutation = (order, changes = {}) => ({
  mutationId: randomUUID(),
  workOrderId: order.id,
  baseVersion: order.version,
  editedAt: 5000,
  changes,
});

beforeEach(async () => {
  // The SDK logs each expected denial.
  setLogLevel('silent');
  organisation = await createTestOrganisation(firestore);
  client = createEmulatorClient(addresses);
  await signInAs(client, organisation.owner);
  backend = createWorkOrderBackend(client, organisation.owner);
});
afterEach(() => {
  jest.restoreAllMocks();
  return closeEmulatorClient(client);
});
afterAll(close);

describe('the owner’s transaction', () => {
  test('a creation that is resent after a lost reply gives one order', async () => {
    const order = buildOrder({ version: 0 });
    const mutation = buildMutation(order);
    const firstReply = await backend.sendMutation(order, mutation);

    const secondReply = await backend.sendMutation(order, mutation);

    expect(secondReply).toEqual(firstReply);
    expect((await backend.fetchChanges(null, 10)).workOrders).toEqual([
      firstReply,
    ]);
  });

  test('creates an order that was finished before its first sync', async () => {
    const order = buildOrder({ version: 0 });

    await backend.sendMutation(order, buildMutation(order, { status: 'done' }));

    expect((await getReference(order).get()).data()).toMatchObject({
      version: 1,
      status: 'done',
    });
  });

  test('a stale mutation returns the newer version and writes nothing', async () => {
    const order = await storeOrder();
    await editWorkOrderAsWebSystem(
      firestore,
      order.id,
      organisation.admin.userId,
      { title: 'Theirs' },
    );

    const reply = await backend.sendMutation(
      order,
      buildMutation(order, { title: 'Mine' }),
    );

    expect(reply).toMatchObject({
      title: 'Theirs',
      version: 2,
      recentMutationIds: [],
    });
    expect((await getReference(order).get()).data()).toMatchObject(reply);
  });

  test('the loser of a race receives the winner’s version, not a refusal', async () => {
    const order = await storeOrder();

    const replies = await Promise.all(
      ['First', 'Second'].map(title =>
        backend.sendMutation(order, buildMutation(order, { title })),
      ),
    );

    expect(replies[0]).toEqual(replies[1]);
  });

  test('preserves a field that the web system added', async () => {
    const order = await storeOrder({ costCentre: '4711' });

    await backend.sendMutation(
      order,
      buildMutation(order, { title: 'Renamed' }),
    );

    expect((await getReference(order).get()).get('costCentre')).toBe('4711');
  });

  test('does not recreate a document that was removed without a tombstone', async () => {
    const order = buildOrder();

    await expect(
      backend.sendMutation(order, buildMutation(order)),
    ).rejects.toMatchObject({ kind: 'refused', reason: 'not_found' });
  });
});

test('the owner’s deletion of an order that has arrived is forbidden', async () => {
  const order = await storeOrder();

  await expect(
    backend.sendMutation(order, buildMutation(order, { deletedAt: 5000 })),
  ).rejects.toMatchObject({ reason: 'forbidden' });
});

describe('fetchChanges', () => {
  test('pages through orders that share one server timestamp', async () => {
    const orders = Array.from({ length: 3 }, () => buildOrder());
    const serverUpdatedAt = new Timestamp(1_800_000_000, 123_456_000);
    await Promise.all(
      orders.map(order =>
        getReference(order).set({ ...order, serverUpdatedAt }),
      ),
    );

    const firstPage = await backend.fetchChanges(null, 2);
    const secondPage = await backend.fetchChanges(firstPage.cursor, 2);

    expect(
      [...firstPage.workOrders, ...secondPage.workOrders].map(
        order => order.id,
      ),
    ).toEqual(orders.map(order => order.id).sort());
  });

  test('reads no document when nothing changed', async () => {
    await storeOrder();
    const { cursor } = await backend.fetchChanges(null, 10);

    expect(await backend.fetchChanges(cursor, 10)).toEqual({
      workOrders: [],
      cursor: null,
      hasMore: false,
    });
  });

  test.each([
    { priority: 'highest', serverUpdatedAt: FieldValue.serverTimestamp() },
    { serverUpdatedAt: 'yesterday' },
  ])('a malformed document (%#) hides no later change', async fields => {
    jest.spyOn(console, 'warn').mockImplementation();
    const malformedOrder = buildOrder(fields);
    await getReference(malformedOrder).set(malformedOrder);
    const { cursor } = await backend.fetchChanges(null, 10);
    const order = await storeOrder();

    expect((await backend.fetchChanges(cursor, 10)).workOrders).toEqual([
      order,
    ]);
  });

  test('rejects while offline, and does not report an empty page', async () => {
    await disableNetwork(client.firestore);

    await expect(backend.fetchChanges(null, 10)).rejects.toMatchObject({
      kind: 'unavailable',
    });
  });
});
