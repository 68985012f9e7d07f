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
import { randomUUID } from 'node:crypto';
import {
  buildInvalidChanges,
  buildVoiceNote,
  INVALID_CHANGE_NAMES,
} from '../functions/invalidWorkOrderChanges';
import { createRulesHarness, type RulesHarness } from './rulesHarness';
import {
  buildOrder,
  createOrderAs,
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
});
afterAll(() => harness.close());

test.each(workOrderSchema.keyof().options)(
  'an order without %s is denied',
  field => {
    const order = buildOrder(harness);
    const { id } = order;
    delete order[field];

    return assertFails(createOrderAs(harness, 'owner', order, id));
  },
);

test('the owner can fill every field to its limit', async () => {
  const { orgId, userId } = harness.callers.owner;
  const photoKey = buildAttachmentKey(orgId, userId, `${randomUUID()}.jpg`);

  await assertSucceeds(
    updateOrderAs(harness, 'owner', await storeOrder(harness), {
      title: 'ü'.repeat(MAX_TITLE_LENGTH),
      description: 'ü\n'.repeat(MAX_DESCRIPTION_LENGTH / 2),
      photoKeys: Array(MAX_PHOTO_COUNT).fill(photoKey),
      voiceNote: buildVoiceNote(orgId, {
        durationMs: MAX_VOICE_NOTE_DURATION_MS,
      }),
      captureRef: { inspectionId: randomUUID(), seq: 99_999 },
      defectId: 'd'.repeat(128),
      recentMutationIds: Array.from({ length: MAX_RECENT_MUTATION_COUNT }, () =>
        randomUUID(),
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
  assertSucceeds(createOrderAs(harness, 'owner', buildOrder(harness, values))),
);

test('the owner can edit an order that a colleague finished', async () => {
  const order = await storeOrder(harness, {
    status: 'done',
    completedBy: harness.callers.colleague.userId,
  });

  await assertSucceeds(
    updateOrderAs(harness, 'owner', order, { title: 'Renamed' }),
  );
});

test('the owner cannot write a completion note in a colleague’s name', async () => {
  const order = await storeOrder(harness, {
    status: 'done',
    completedBy: harness.callers.colleague.userId,
  });

  await assertFails(
    updateOrderAs(harness, 'owner', order, { completionNote: 'Forged' }),
  );
});

test('the owner cannot remove the assignee', () =>
  assertFails(
    updateOrderAs(harness, 'owner', sharedOrder, { assigneeId: null }),
  ));

test('the owner cannot change createdAt', () =>
  assertFails(updateOrderAs(harness, 'owner', sharedOrder, { createdAt: 1 })));

test('an unchanged version is denied', () =>
  assertFails(updateOrderAs(harness, 'owner', sharedOrder, { version: 1 })));

test.each([{ title: 'Renamed' }, { deletedAt: null }])(
  'a tombstone does not accept %j',
  async changes => {
    await assertFails(
      updateOrderAs(
        harness,
        'owner',
        await storeOrder(harness, { deletedAt: 1 }),
        changes,
      ),
    );
  },
);

describe.each([
  [
    'create',
    changes =>
      createOrderAs(harness, 'owner', { ...buildOrder(harness), ...changes }),
  ],
  ['update', changes => updateOrderAs(harness, 'owner', sharedOrder, changes)],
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
  assertFails(
    createOrderAs(harness, 'owner', buildOrder(harness), randomUUID()),
  ));
