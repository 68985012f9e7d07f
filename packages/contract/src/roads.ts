import { z } from 'zod';
import type { Bounds, LatLng } from './geodesy';
import { idSchema } from './identifiers';

/** A position takes the name of the nearest road within this distance. */
export const ROAD_NAME_RADIUS_M = 25;
/** A tile is 1.1 km high, and 0.7 km wide at latitude 50. */
const TILES_PER_DEGREE = 100;

/** `roadImports/{orgId}`, written by the server once every tile of the import is stored. */
export const roadImportSchema = z.object({
  orgId: idSchema,
  importId: idSchema,
  tileCount: z.number().int().nonnegative(),
});
export type RoadImport = z.infer<typeof roadImportSchema>;

export const tileRoadsSchema = z.array(
  z.object({ name: z.string(), polyline: z.string() }),
);
export type TileRoads = z.infer<typeof tileRoadsSchema>;

/** `roadTiles/{id}`, written by the server. */
export const roadTileSchema = z.object({
  orgId: idSchema,
  importId: idSchema,
  tileKey: z.string(),
  /** Includes the roads within `ROAD_NAME_RADIUS_M` of the tile, so that a lookup reads one tile. */
  roads: tileRoadsSchema,
});
export type RoadTile = z.infer<typeof roadTileSchema>;

function getTileIndex(degrees: number): number {
  return Math.floor(degrees * TILES_PER_DEGREE);
}

export function getRoadTileKey({ lat, lng }: LatLng): string {
  return `${getTileIndex(lat)}_${getTileIndex(lng)}`;
}

export function getRoadTileCenter(tileKey: string): LatLng {
  const [row, column] = tileKey.split('_').map(Number);
  return {
    lat: (row + 0.5) / TILES_PER_DEGREE,
    lng: (column + 0.5) / TILES_PER_DEGREE,
  };
}

export function listRoadTileKeys({
  south,
  west,
  north,
  east,
}: Bounds): string[] {
  const tileKeys: string[] = [];
  for (let row = getTileIndex(south); row <= getTileIndex(north); row++) {
    for (
      let column = getTileIndex(west);
      column <= getTileIndex(east);
      column++
    ) {
      tileKeys.push(`${row}_${column}`);
    }
  }
  return tileKeys;
}
