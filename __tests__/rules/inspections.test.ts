import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  CAPTURES_PER_CHUNK,
  getChunkCount,
  MAX_IMAGES_PER_INSPECTION,
  MAX_INSPECTION_NAME_LENGTH,
  MAX_TRACK_POLYLINE_COUNT,
  type Inspection,
} from '@kerbline/contract';
import {
  CALLER_NAMES,
  MEMBER_NAMES,
  NON_MEMBER_NAMES,
  NON_OWNER_NAMES,
  STALE_CALLER_NAMES,
  type CallerName,
} from '../functions/callers';
import { buildCapture, buildInspection } from '../functions/inspectionFixtures';
import { createRulesHarness, type RulesHarness } from './rulesHarness';

const MAX_CHUNK_COUNT = getChunkCount(MAX_IMAGES_PER_INSPECTION);

let rules: RulesHarness;
let inspection: Inspection;

beforeAll(async () => {
  rules = await createRulesHarness();
});
afterAll(() => rules.close());

async function storeInspection(changes: Partial<Inspection> = {}) {
  inspection = buildInspection(rules.callers.owner, changes);
  await rules.serverDatabase
    .doc(`inspections/${inspection.id}`)
    .set(inspection);
}

function getInspectionRef(name: CallerName) {
  return rules.getDatabase(name).doc(`inspections/${inspection.id}`);
}

function buildChunk(changes = {}) {
  return {
    orgId: rules.orgId,
    index: 0,
    captures: [buildCapture(0)],
    ...changes,
  };
}

function writeChunk(
  name: CallerName,
  chunk = buildChunk(),
  chunkId = String(chunk.index),
) {
  return getInspectionRef(name)
    .collection('captureChunks')
    .doc(chunkId)
    .set(chunk);
}

describe('reading inspections', () => {
  const listInspections = (name: CallerName) =>
    rules
      .getDatabase(name)
      .collection('inspections')
      .where('orgId', '==', rules.orgId)
      .get();

  beforeAll(() => storeInspection());

  test.each(MEMBER_NAMES)('is allowed for %s', async name => {
    await assertSucceeds(getInspectionRef(name).get());
    await assertSucceeds(listInspections(name));
  });

  test.each(NON_MEMBER_NAMES)('is denied for %s', async name => {
    await assertFails(getInspectionRef(name).get());
    await assertFails(listInspections(name));
  });

  test('is denied across organisations', async () => {
    await assertFails(
      rules.getDatabase('admin').collection('inspections').get(),
    );
  });

  test('is allowed for a missing document, as a transaction needs', async () => {
    await assertSucceeds(
      rules.getDatabase('owner').doc('inspections/missing').get(),
    );
  });
});

describe('creating an inspection', () => {
  beforeEach(() => {
    inspection = buildInspection(rules.callers.owner);
  });

  test("is allowed for its owner, up to the contract's limits", async () => {
    await assertSucceeds(
      getInspectionRef('owner').set({
        ...inspection,
        name: 'ü'.repeat(MAX_INSPECTION_NAME_LENGTH),
        imageCount: MAX_IMAGES_PER_INSPECTION,
        trackPolylines: Array(MAX_TRACK_POLYLINE_COUNT).fill('??'),
      }),
    );
  });

  test.each(NON_OWNER_NAMES)(
    "is denied for %s in the owner's name",
    async name => {
      await assertFails(getInspectionRef(name).set(inspection));
    },
  );

  test.each(['otherOrganisation', ...STALE_CALLER_NAMES] as const)(
    'is denied for %s in their own name',
    async name => {
      await assertFails(
        getInspectionRef(name).set({
          ...inspection,
          userId: rules.callers[name].userId,
        }),
      );
    },
  );

  test('is denied when a field is missing', async () => {
    const { id, orgId, userId } = inspection;
    await assertFails(getInspectionRef('owner').set({ id, orgId, userId }));
  });
});

describe('before the upload is confirmed', () => {
  beforeAll(() => storeInspection());

  test('the owner can report progress', async () => {
    await assertSucceeds(
      getInspectionRef('owner').update({
        uploadedCount: 2,
        status: 'failed',
        errorMsg: 'timeout',
      }),
    );
  });

  test.each(NON_OWNER_NAMES)('%s cannot update the inspection', async name => {
    await assertFails(getInspectionRef(name).update({ name: 'Renamed' }));
  });

  test('a colleague cannot take the inspection over', async () => {
    await assertFails(
      getInspectionRef('colleague').update({
        userId: rules.callers.colleague.userId,
      }),
    );
  });

  test.each(CALLER_NAMES)('%s cannot delete the inspection', async name => {
    await assertFails(getInspectionRef(name).delete());
  });

  test.each([
    { status: 'uploaded' },
    { status: 'processing' },
    { status: 'analyzed' },
    { uploadedAt: 1 },
    { lostCount: 0 },
    { analysisRunIndex: 1 },
    { summary: { meanGrade: 1 } },
    { id: 'other' },
    { orgId: 'other' },
    { userId: 'other' },
  ])('the owner cannot forge %j', async changes => {
    await assertFails(getInspectionRef('owner').update(changes));
  });

  test.each([
    ['name', 'x'.repeat(MAX_INSPECTION_NAME_LENGTH + 1)],
    ['imageCount', MAX_IMAGES_PER_INSPECTION + 1],
    ['uploadedCount', 4],
    ['distanceM', NaN],
    ['startedAt', 'yesterday'],
    ['trackPolylines', Array(MAX_TRACK_POLYLINE_COUNT + 1).fill('??')],
  ])('the owner cannot write an invalid %s', async (field, value) => {
    await assertFails(getInspectionRef('owner').update({ [field]: value }));
  });

  test('the owner can write a full last chunk', async () => {
    const captures = Array(CAPTURES_PER_CHUNK).fill(buildCapture(0));
    await assertSucceeds(
      writeChunk('owner', buildChunk({ index: MAX_CHUNK_COUNT - 1, captures })),
    );
  });

  test.each(NON_OWNER_NAMES)('%s cannot write a chunk', async name => {
    await assertFails(writeChunk(name));
  });

  test.each([
    ['another orgId', { orgId: 'other' }],
    ['an unknown field', { grade: 1 }],
    ['no capture', { captures: [] }],
    ['too many captures', { captures: Array(CAPTURES_PER_CHUNK + 1).fill({}) }],
    ['an index beyond the limit', { index: MAX_CHUNK_COUNT }],
  ])('the owner cannot write a chunk with %s', async (_, changes) => {
    await assertFails(writeChunk('owner', buildChunk(changes)));
  });

  test('the owner cannot write a chunk whose id is not its index', async () => {
    await assertFails(writeChunk('owner', buildChunk(), '1'));
  });
});

describe.each(['uploaded', 'processing', 'analyzed', 'failed'] as const)(
  'once the server has set %s',
  status => {
    beforeAll(() => storeInspection({ status, uploadedAt: 1 }));

    test('the owner cannot replace the inspection', async () => {
      await assertFails(
        getInspectionRef('owner').set(
          buildInspection(rules.callers.owner, { id: inspection.id }),
        ),
      );
    });

    test('the owner cannot write a chunk', async () => {
      await assertFails(writeChunk('owner'));
    });
  },
);

describe('subcollections', () => {
  beforeAll(() => storeInspection());

  describe.each(['captureChunks', 'segmentChunks', 'damageRatings'])(
    '%s',
    collection => {
      test.each(MEMBER_NAMES)('is readable by %s', async name => {
        await assertSucceeds(
          getInspectionRef(name).collection(collection).get(),
        );
      });

      test.each(NON_MEMBER_NAMES)('is not readable by %s', async name => {
        await assertFails(getInspectionRef(name).collection(collection).get());
      });

      test('is not readable across inspections', async () => {
        await assertFails(
          rules.getDatabase('admin').collectionGroup(collection).get(),
        );
      });
    },
  );

  describe.each(['analysisBatches', 'withdrawnPreviews'])('%s', collection => {
    test.each(CALLER_NAMES)('is not readable by %s', async name => {
      await assertFails(getInspectionRef(name).collection(collection).get());
    });
  });

  describe.each([
    'segmentChunks',
    'damageRatings',
    'analysisBatches',
    'withdrawnPreviews',
  ])('%s', collection => {
    test.each(CALLER_NAMES)('is not writable by %s', async name => {
      const documentRef = getInspectionRef(name)
        .collection(collection)
        .doc('0');
      await assertFails(documentRef.set({ orgId: rules.orgId }));
      await assertFails(documentRef.delete());
    });
  });
});
