import type { RoadImport, RoadTile } from '@kerbline/contract';
import { buildRoadTiles } from '../../functions/src/admin/roads/buildRoadTiles';
import type { Road } from '../../functions/src/admin/roads/parseRoads';
import type { RoadBackend } from '../../src/backend/roadBackend';

/** Small, so that a few roads span several pages. */
const PAGE_SIZE = 2;

export class FakeRoadBackend implements RoadBackend {
  tiles: RoadTile[] = [];
  private roadImport: RoadImport | null = null;
  private importCount = 0;

  importRoads(roads: Road[]): void {
    const identity = {
      orgId: 'organisation-1',
      importId: `import-${++this.importCount}`,
    };
    this.tiles = [...buildRoadTiles(roads)]
      .map(([tileKey, tileRoads]) => ({
        ...identity,
        tileKey,
        roads: tileRoads,
      }))
      .sort((first, second) => (first.tileKey < second.tileKey ? -1 : 1));
    this.roadImport = { ...identity, tileCount: this.tiles.length };
  }

  async getRoadImport(): Promise<RoadImport | null> {
    return this.roadImport;
  }

  async listTiles(importId: string, afterTileKey: string): Promise<RoadTile[]> {
    return this.tiles
      .filter(tile => tile.importId === importId && tile.tileKey > afterTileKey)
      .slice(0, PAGE_SIZE);
  }
}
