import { buildRoadTiles } from '../../functions/src/admin/roads/buildRoadTiles';
import { parseRoads } from '../../functions/src/admin/roads/parseRoads';
import { replaceRoads } from '../../functions/src/admin/roads/replaceRoads';
import { buildStreetsGeoJson } from '../world/townGeoJson';
import type { SeedContext } from './seedContext';

/** Imports the town's streets as `import-roads` does. */
export function seedRoads({
  firestore,
  organisation,
}: SeedContext): Promise<void> {
  const { roads } = parseRoads(buildStreetsGeoJson());
  return replaceRoads(firestore, organisation.id, buildRoadTiles(roads));
}
