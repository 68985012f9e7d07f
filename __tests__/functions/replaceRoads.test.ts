import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { replaceRoads } from '../../functions/src/admin/roads/replaceRoads';

const admin = createAdminClient();
const { firestore } = admin;

afterAll(() => admin.close());

function buildTiles(...names) {
  return new Map(
    names.map((name, index) => [
      `4716_${950 + index}`,
      [{ name, polyline: '' }],
    ]),
  );
}

async function createOrganisationWithRoads(...names) {
  const { orgId } = await createTestOrganisation(firestore);
  await replaceRoads(firestore, orgId, buildTiles(...names));
  return orgId;
}

async function listTiles(orgId) {
  const { docs } = await firestore
    .collection('roadTiles')
    .where('orgId', '==', orgId)
    .get();
  return docs.map(tile => tile.data());
}

async function getRoadImport(orgId) {
  return (await firestore.doc(`roadImports/${orgId}`).get()).data();
}

test('a repeated import leaves only its own tiles', async () => {
  const orgId = await createOrganisationWithRoads('Mill Road', 'High Street');

  await replaceRoads(firestore, orgId, buildTiles('New Mill Road'));

  const { importId } = await getRoadImport(orgId);
  expect(await listTiles(orgId)).toMatchObject([
    { importId, roads: [{ name: 'New Mill Road' }] },
  ]);
});

test('an interrupted import leaves the previous roads in use', async () => {
  const orgId = await createOrganisationWithRoads('Mill Road');
  const [expectedTile] = await listTiles(orgId);
  const unwritableName = undefined;

  await expect(
    replaceRoads(firestore, orgId, buildTiles('New Mill Road', unwritableName)),
  ).rejects.toThrow();

  expect(await getRoadImport(orgId)).toMatchObject({
    importId: expectedTile.importId,
    tileCount: 1,
  });
  expect(await listTiles(orgId)).toContainEqual(expectedTile);
});

test("an import leaves another organisation's roads", async () => {
  const otherOrgId = await createOrganisationWithRoads('Mill Road');

  await createOrganisationWithRoads('High Street');

  expect(await listTiles(otherOrgId)).toMatchObject([
    { roads: [{ name: 'Mill Road' }] },
  ]);
});

test('refuses an unknown organisation', async () => {
  await expect(
    replaceRoads(firestore, 'unknown', buildTiles('Mill Road')),
  ).rejects.toThrow('organisation "unknown" does not exist');
});
