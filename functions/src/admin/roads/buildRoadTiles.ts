import {
  densifyLine,
  encodePolyline,
  expandBounds,
  listRoadTileKeys,
  ROAD_NAME_RADIUS_M,
  type LatLng,
  type TileRoads,
} from '@kerbline/contract';
import type { Road } from './parseRoads';

/** About 16,000 km² of roads. Every phone stores every tile. */
const MAX_TILE_COUNT = 20_000;
/** Below Firestore's limit of 1 MiB per document. */
const MAX_TILE_BYTES = 900_000;
/** Short edges keep a diagonal road out of the tiles that only its bounding box touches. */
const MAX_EDGE_M = 200;
/** Short parts have tight bounding boxes, which a lookup rejects without measuring their edges. */
const MAX_PART_EDGE_COUNT = 16;

export type RoadsByTileKey = Map<string, TileRoads>;

interface LinePart {
  tileKey: string;
  startIndex: number;
  endIndex: number;
}

/** Cuts `positions` into the runs of consecutive edges that are near each tile. */
function splitByTile(positions: readonly LatLng[]): LinePart[] {
  const parts: LinePart[] = [];
  const latestPartByTileKey = new Map<string, LinePart>();
  for (let index = 1; index < positions.length; index++) {
    const start = positions[index - 1];
    const end = positions[index];
    const edgeBounds = {
      south: Math.min(start.lat, end.lat),
      west: Math.min(start.lng, end.lng),
      north: Math.max(start.lat, end.lat),
      east: Math.max(start.lng, end.lng),
    };
    for (const tileKey of listRoadTileKeys(
      expandBounds(edgeBounds, ROAD_NAME_RADIUS_M),
    )) {
      const latestPart = latestPartByTileKey.get(tileKey);
      if (
        latestPart?.endIndex === index - 1 &&
        index - latestPart.startIndex <= MAX_PART_EDGE_COUNT
      ) {
        latestPart.endIndex = index;
      } else {
        const part = { tileKey, startIndex: index - 1, endIndex: index };
        parts.push(part);
        latestPartByTileKey.set(tileKey, part);
      }
    }
  }
  return parts;
}

/** Throws when the roads exceed the tile count or tile size limit. */
export function buildRoadTiles(roads: readonly Road[]): RoadsByTileKey {
  const roadsByTileKey: RoadsByTileKey = new Map();
  for (const { name, lines } of roads) {
    for (const line of lines) {
      const positions = densifyLine(line, MAX_EDGE_M);
      for (const { tileKey, startIndex, endIndex } of splitByTile(positions)) {
        const tileRoads = roadsByTileKey.get(tileKey) ?? [];
        tileRoads.push({
          name,
          polyline: encodePolyline(positions.slice(startIndex, endIndex + 1)),
        });
        roadsByTileKey.set(tileKey, tileRoads);
      }
      if (roadsByTileKey.size > MAX_TILE_COUNT) {
        throw new Error(
          `the roads cover more than ${MAX_TILE_COUNT} tiles. Clip the layer to the organisation's area`,
        );
      }
    }
  }
  for (const [tileKey, tileRoads] of roadsByTileKey) {
    const byteCount = Buffer.byteLength(JSON.stringify(tileRoads));
    if (byteCount > MAX_TILE_BYTES) {
      throw new Error(
        `tile ${tileKey}, near "${tileRoads[0].name}", has ${byteCount} bytes; the limit is ${MAX_TILE_BYTES}. Remove duplicate lines or simplify the layer`,
      );
    }
  }
  return roadsByTileKey;
}
