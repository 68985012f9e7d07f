import { assertFails } from '@firebase/rules-unit-testing';
import {
  CALLER_NAMES,
  MEMBER_NAMES,
  NON_MEMBER_NAMES,
} from '../functions/callers';
import { createRulesHarness, type RulesHarness } from './rulesHarness';

let harness: RulesHarness;

beforeAll(async () => {
  harness = await createRulesHarness();
  const { orgId, serverDatabase } = harness;
  await serverDatabase
    .doc(`roadImports/${orgId}`)
    .set({ orgId, importId: 'import-1', tileCount: 1 });
  await serverDatabase
    .doc(`roadTiles/${orgId}`)
    .set({ orgId, importId: 'import-1', tileKey: '4716_950', roads: [] });
});
afterAll(() => harness.close());

function getImport(callerName) {
  return harness
    .getDatabase(callerName)
    .doc(`roadImports/${harness.orgId}`)
    .get();
}

function listTiles(callerName) {
  return harness
    .getDatabase(callerName)
    .collection('roadTiles')
    .where('orgId', '==', harness.orgId)
    .get();
}

test.each(MEMBER_NAMES)('%s reads the roads', async callerName => {
  expect((await getImport(callerName)).exists).toBe(true);
  expect((await listTiles(callerName)).size).toBe(1);
});

test.each(NON_MEMBER_NAMES)('%s cannot read the roads', async callerName => {
  await assertFails(getImport(callerName));
  await assertFails(listTiles(callerName));
});

describe.each(['roadImports', 'roadTiles'])('%s', collectionName => {
  test.each(CALLER_NAMES)('%s cannot write', async callerName => {
    const { orgId } = harness;
    const collection = harness
      .getDatabase(callerName)
      .collection(collectionName);

    await assertFails(collection.add({ orgId, importId: 'import-2' }));
    await assertFails(collection.doc(orgId).update({ importId: 'import-2' }));
    await assertFails(collection.doc(orgId).delete());
  });
});
