import {
  computeBounds,
  computeLineLengthM,
  idSchema,
  type Bounds,
} from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import { buildRoadTiles } from './buildRoadTiles';
import { parseRoads, type ParsedRoads } from './parseRoads';
import { readJsonFile } from './readJsonFile';
import { replaceRoads } from './replaceRoads';

export interface ImportRoadsOptions {
  organisation?: string;
  nameProperty?: string;
  dryRun?: boolean;
}

export interface ImportRoadsResult extends Pick<ParsedRoads, 'skippedCounts'> {
  isImported: boolean;
  roadCount: number;
  nameCount: number;
  lengthM: number;
  tileCount: number;
  bounds: Bounds | null;
}

/** Validates the whole file before it connects. A dry run never connects. */
export async function importRoads(
  path: string,
  { organisation = '', nameProperty, dryRun = false }: ImportRoadsOptions,
  connect: () => Firestore,
): Promise<ImportRoadsResult> {
  if (!dryRun && !idSchema.safeParse(organisation).success) {
    throw new Error(
      '--organisation must be the id of an organisation, unless --dry-run is given',
    );
  }
  const { roads, skippedCounts } = parseRoads(
    await readJsonFile(path),
    nameProperty,
  );
  const roadsByTileKey = buildRoadTiles(roads);
  if (!dryRun) {
    await replaceRoads(connect(), organisation, roadsByTileKey);
  }
  const lines = roads.flatMap(road => road.lines);
  return {
    isImported: !dryRun,
    roadCount: roads.length,
    nameCount: new Set(roads.map(road => road.name)).size,
    lengthM: Math.round(
      lines.reduce((sum, line) => sum + computeLineLengthM(line), 0),
    ),
    tileCount: roadsByTileKey.size,
    bounds: computeBounds(lines.flat()),
    skippedCounts,
  };
}
