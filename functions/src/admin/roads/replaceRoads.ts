import type { RoadImport, RoadTile } from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import { DAY_MS } from '../../limits';
import type { RoadsByTileKey } from './buildRoadTiles';

const WRITE_OPTIONS = { concurrency: 20 };
/** Younger tiles of another import can belong to one that is still running. */
const ABANDONED_TILE_AGE_MS = DAY_MS;

/** Makes `roadImport` the current import and returns the id of the one that it replaces. */
function activateImport(
  firestore: Firestore,
  roadImport: RoadImport,
): Promise<string | undefined> {
  const reference = firestore.doc(`roadImports/${roadImport.orgId}`);
  return firestore.runTransaction(async transaction => {
    const previous = await transaction.get(reference);
    transaction.set(reference, roadImport);
    return previous.get('importId');
  });
}

/**
 * Replaces the organisation's roads. Phones switch to the new tiles only when all are stored, so
 * an interrupted import leaves the previous roads in use.
 */
export async function replaceRoads(
  firestore: Firestore,
  orgId: string,
  roadsByTileKey: RoadsByTileKey,
): Promise<void> {
  const organisation = await firestore
    .collection('organisations')
    .doc(orgId)
    .get();
  if (!organisation.exists) {
    throw new Error(`organisation "${orgId}" does not exist`);
  }
  const tiles = firestore.collection('roadTiles');
  const importId = randomUUID();
  await pMap(
    roadsByTileKey,
    ([tileKey, roads]) =>
      tiles.add({ orgId, importId, tileKey, roads } satisfies RoadTile),
    WRITE_OPTIONS,
  );
  const replacedImportId = await activateImport(firestore, {
    orgId,
    importId,
    tileCount: roadsByTileKey.size,
  });

  const { docs, readTime } = await tiles
    .where('orgId', '==', orgId)
    .select('importId')
    .get();
  const obsoleteTiles = docs
    .filter(tile => tile.get('importId') !== importId)
    .filter(
      tile =>
        tile.get('importId') === replacedImportId ||
        readTime.toMillis() - tile.createTime.toMillis() >
          ABANDONED_TILE_AGE_MS,
    );
  await pMap(obsoleteTiles, tile => tile.ref.delete(), WRITE_OPTIONS);
}
