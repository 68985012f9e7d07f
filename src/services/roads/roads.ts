import {
  computeBounds,
  doBoundsIntersect,
  expandBounds,
  findNearestLine,
  getRoadTileCenter,
  getRoadTileKey,
  listRoadTileKeys,
  ROAD_NAME_RADIUS_M,
  type Bounds,
  type LatLng,
} from '@kerbline/contract';
import type { RoadBackend } from '../../backend/roadBackend';
import type { ReadonlyStore } from '../../types/store';
import { startPrefetch, type CacheContext } from '../cache/serverReads';
import {
  createRoadTileCache,
  type RoadLine,
  type RoadsState,
} from './roadTileCache';

/** Half the height of a tile, which is at least half its width. */
const TILE_MARGIN_M = 560;

/** The organisation's road names. All tiles are kept on the phone, so lookups work offline. */
export interface Roads {
  /** Changes when other roads have been downloaded. */
  store: ReadonlyStore<RoadsState>;
  /** The nearest named road within 25 m, or null. */
  findRoadName(position: LatLng): string | null;
  /** The centrelines near `bounds`. A road on a tile's border can occur twice. */
  listRoadLines(bounds: Bounds): RoadLine[];
  /** Contains every road, to the precision of a tile. Null without road data. */
  getBounds(): Bounds | null;
  dispose(): void;
}

export function createRoads(
  context: CacheContext,
  backend: RoadBackend,
): Roads {
  const cache = createRoadTileCache(context.userStorage.openStorage('roads'));

  async function downloadRoads(): Promise<void> {
    const roadImport = await backend.getRoadImport();
    if (
      !roadImport ||
      roadImport.importId === cache.store.getState().importId
    ) {
      return;
    }
    const { importId, tileCount } = roadImport;
    let savedCount = 0;
    let lastTileKey = '';
    while (savedCount < tileCount) {
      const tiles = await backend.listTiles(importId, lastTileKey);
      if (tiles.length === 0) {
        throw new Error(
          `road import ${importId} was replaced after ${savedCount} of ${tileCount} tiles`,
        );
      }
      tiles.forEach(cache.saveTile);
      savedCount += tiles.length;
      lastTileKey = tiles[tiles.length - 1].tileKey;
    }
    cache.activateImport(importId);
  }

  return {
    store: cache.store,
    findRoadName(position) {
      const lines = cache.getRoadLines(getRoadTileKey(position));
      return findNearestLine(lines, position, ROAD_NAME_RADIUS_M)?.name ?? null;
    },
    listRoadLines: bounds =>
      listRoadTileKeys(bounds)
        .flatMap(cache.getRoadLines)
        .filter(line => doBoundsIntersect(line.bounds, bounds)),
    getBounds() {
      const centerBounds = computeBounds(
        cache.listTileKeys().map(getRoadTileCenter),
      );
      return centerBounds && expandBounds(centerBounds, TILE_MARGIN_M);
    },
    dispose: startPrefetch(context, downloadRoads),
  };
}
