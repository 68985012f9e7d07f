import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  buildAttachmentKey,
  MAX_COMPLETION_NOTE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_RECENT_MUTATION_COUNT,
  MAX_TITLE_LENGTH,
  MAX_VOICE_NOTE_DURATION_MS,
  WORK_ORDER_CATEGORIES,
  WORK_ORDER_PRIORITIES,
  workOrderSchema,
} from '@kerbline/contract';
import { serverTimestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { writeWorkOrder } from '../../dev/seed/workOrders';
import { buildWorkOrder } from '../../dev/workOrders/fixtures';
import {
  MEMBER_NAMES,
  NON_MEMBER_NAMES,
  STALE_CALLER_NAMES,
  type CallerName,
} from '../functions/callers';
import {
  buildInvalidChanges,
  buildVoiceNote,
  INVALID_CHANGE_NAMES,
} from '../functions/invalidWorkOrderChanges';
import { createRulesHarness, type RulesHarness } from './rulesHarness';

const ALL_CALLER_NAMES = [...MEMBER_NAMES, ...NON_MEMBER_NAMES];
const NON_OWNER_NAMES = ALL_CALLER_NAMES.filter(name => name !== 'owner');

let harness: RulesHarness;
/** Assigned to the colleague. Tests that expect a write to succeed store their own order. */
let sharedOrder;

function buildOrder(overrides = {}) {
  const { orgId, userId } = harness.callers.owner;
  return buildWorkOrder({
    id: randomUUID(),
    orgId,
    createdBy: userId,
    recentMutationIds: ['first'],
    ...overrides,
  });
}

async function storeOrder(overrides = {}) {
  const order = buildOrder(overrides);
  await writeWorkOrder(harness.serverDatabase, order);
  return order;
}

const getReference = (name: CallerName, id: string) =>
  harness.getDatabase(name).doc(`workOrders/${id}`);

function createAs(name: CallerName, order, id = order.id) {
  return getReference(name, id).set({
    serverUpdatedAt: serverTimestamp(),
    ...order,
  });
}

function updateAs(name: CallerName, order, changes) {
  return getReference(name, order.id).update({
    version: order.version + 1,
    updatedBy: harness.callers[name]?.userId ?? order.createdBy,
    serverUpdatedAt: serverTimestamp(),
    ...changes,
  });
}

beforeAll(async () => {
  harness = await createRulesHarness();
  sharedOrder = await storeOrder({
    assigneeId: harness.callers.colleague.userId,
  });
  await harness.serverDatabase
    .doc(`workOrders/${sharedOrder.id}/events/1`)
    .set({ orgId: harness.orgId });
});
afterAll(() => harness.close());

describe.each([
  ['get an order', name => getReference(name, sharedOrder.id).get()],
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
    name => getReference(name, `${sharedOrder.id}/events/1`).get(),
  ],
  [
    'list the events',
    name =>
      getReference(name, sharedOrder.id)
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
  ['delete an order', name => getReference(name, sharedOrder.id).delete()],
  [
    'create an event',
    name =>
      getReference(name, `${sharedOrder.id}/events/9`).set({
        orgId: harness.orgId,
      }),
  ],
  [
    'update an event',
    name =>
      getReference(name, `${sharedOrder.id}/events/1`).update({
        userId: 'other',
      }),
  ],
  [
    'delete an event',
    name => getReference(name, `${sharedOrder.id}/events/1`).delete(),
  ],
])('%s', (_, writeAs) => {
  test.each(ALL_CALLER_NAMES)('is denied for %s', name =>
    assertFails(writeAs(name)),
  );
});

describe('create', () => {
  test.each(MEMBER_NAMES)('%s can create an order of their own', name =>
    assertSucceeds(
      createAs(name, buildOrder({ createdBy: harness.callers[name].userId })),
    ),
  );

  test.each(['otherOrganisation', ...STALE_CALLER_NAMES] as const)(
    '%s cannot create an order in the organisation',
    name =>
      assertFails(
        createAs(name, buildOrder({ createdBy: harness.callers[name].userId })),
      ),
  );

  test.each(NON_OWNER_NAMES)(
    '%s cannot create an order in the owner’s name',
    name => assertFails(createAs(name, buildOrder())),
  );

  test.each(workOrderSchema.keyof().options)(
    'an order without %s is denied',
    field => {
      const order = buildOrder();
      const { id } = order;
      delete order[field];

      return assertFails(createAs('owner', order, id));
    },
  );
});

describe('update', () => {
  test.each(NON_OWNER_NAMES)('%s cannot update the owner’s order', name =>
    assertFails(updateAs(name, sharedOrder, { status: 'in_progress' })),
  );

  test('a colleague cannot take an order over', () =>
    assertFails(
      updateAs('colleague', sharedOrder, {
        createdBy: harness.callers.colleague.userId,
      }),
    ));

  test('the owner can fill every field to its limit', async () => {
    const { orgId, userId } = harness.callers.owner;
    const photoKey = buildAttachmentKey(orgId, userId, `${randomUUID()}.jpg`);

    await assertSucceeds(
      updateAs('owner', await storeOrder(), {
        title: 'ü'.repeat(MAX_TITLE_LENGTH),
        description: 'ü\n'.repeat(MAX_DESCRIPTION_LENGTH / 2),
        photoKeys: Array(MAX_PHOTO_COUNT).fill(photoKey),
        voiceNote: buildVoiceNote(orgId, {
          durationMs: MAX_VOICE_NOTE_DURATION_MS,
        }),
        captureRef: { inspectionId: randomUUID(), seq: 99_999 },
        defectId: 'd'.repeat(128),
        recentMutationIds: Array.from(
          { length: MAX_RECENT_MUTATION_COUNT },
          () => randomUUID(),
        ),
        status: 'done',
        completedAt: 1,
        completedBy: userId,
        completionNote: '🚧'.repeat(MAX_COMPLETION_NOTE_LENGTH / 2),
        completionPhotoKey: photoKey,
      }),
    );
  });

  test.each([
    ...WORK_ORDER_CATEGORIES.map(category => ({ category })),
    ...WORK_ORDER_PRIORITIES.map(priority => ({ priority })),
  ])('the contract’s value %j is allowed', values =>
    assertSucceeds(createAs('owner', buildOrder(values))),
  );

  test('the owner can edit an order that a colleague finished', async () => {
    const order = await storeOrder({
      status: 'done',
      completedBy: harness.callers.colleague.userId,
    });

    await assertSucceeds(updateAs('owner', order, { title: 'Renamed' }));
  });

  test('the owner cannot write a completion note in a colleague’s name', async () => {
    const order = await storeOrder({
      status: 'done',
      completedBy: harness.callers.colleague.userId,
    });

    await assertFails(updateAs('owner', order, { completionNote: 'Forged' }));
  });

  test('the owner cannot remove the assignee', () =>
    assertFails(updateAs('owner', sharedOrder, { assigneeId: null })));

  test('the owner cannot change createdAt', () =>
    assertFails(updateAs('owner', sharedOrder, { createdAt: 1 })));

  test('an unchanged version is denied', () =>
    assertFails(updateAs('owner', sharedOrder, { version: 1 })));

  test.each([{ title: 'Renamed' }, { deletedAt: null }])(
    'a tombstone does not accept %j',
    async changes => {
      await assertFails(
        updateAs('owner', await storeOrder({ deletedAt: 1 }), changes),
      );
    },
  );
});

describe.each([
  ['create', changes => createAs('owner', { ...buildOrder(), ...changes })],
  ['update', changes => updateAs('owner', sharedOrder, changes)],
])('the owner’s %s', (_, writeChanges) => {
  test.each([
    ['orgId', ({ otherOrganisation }) => ({ orgId: otherOrganisation.orgId })],
    ['createdBy', ({ colleague }) => ({ createdBy: colleague.userId })],
    ['updatedBy', ({ colleague }) => ({ updatedBy: colleague.userId })],
    [
      'completedBy',
      ({ colleague }) => ({
        status: 'done',
        completedAt: 1,
        completedBy: colleague.userId,
      }),
    ],
    ['completedAt', () => ({ completedAt: 1 })],
    ['assigneeId', ({ owner }) => ({ assigneeId: owner.userId })],
    ['deletedAt', () => ({ deletedAt: 1 })],
    ['version', () => ({ version: 7 })],
    ['serverUpdatedAt', () => ({ serverUpdatedAt: new Date(2100, 0) })],
    ['role', () => ({ role: 'admin' })],
    [
      'number of mutation ids',
      () => ({
        recentMutationIds: Array(MAX_RECENT_MUTATION_COUNT + 1).fill('id'),
      }),
    ],
    ['type of mutation id', () => ({ recentMutationIds: [1] })],
    ['mutation id with a space', () => ({ recentMutationIds: ['a b'] })],
  ])('with a forged %s is denied', (_field, buildChanges) =>
    assertFails(writeChanges(buildChanges(harness.callers))),
  );

  test.each(INVALID_CHANGE_NAMES)('with %s is denied', name => {
    const completion = {
      status: 'done',
      completedAt: 1,
      completedBy: harness.callers.owner.userId,
    };

    return assertFails(
      writeChanges(buildInvalidChanges(harness.orgId, completion)[name]),
    );
  });
});

test('an id field that differs from the document’s id is denied', () =>
  assertFails(createAs('owner', buildOrder(), randomUUID())));
