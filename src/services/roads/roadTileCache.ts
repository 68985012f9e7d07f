import {
  decodeLine,
  tileRoadsSchema,
  type BoundedLine,
  type RoadTile,
} from '@kerbline/contract';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../platform/storage/storage';
import { readRecord, writeRecord } from '../../store/storedRecord';
import type { ReadonlyStore } from '../../types/store';

const IMPORT_ID_KEY = 'importId';
const MAX_DECODED_TILE_COUNT = 256;

export interface RoadLine extends BoundedLine {
  name: string;
}

export interface RoadsState {
  /** The import that is complete on this phone, if any. */
  importId: string | null;
}

/** The phone's copy of the road tiles. */
export interface RoadTileCache {
  store: ReadonlyStore<RoadsState>;
  getRoadLines(tileKey: string): RoadLine[];
  listTileKeys(): string[];
  /** The tile stays unused until its import is activated. */
  saveTile(tile: RoadTile): void;
  /** Switches to the tiles of `importId` and removes all others. */
  activateImport(importId: string): void;
}

function buildKeyPrefix(importId: string): string {
  return `${importId}/`;
}

export function createRoadTileCache(storage: KeyValueStorage): RoadTileCache {
  const store = createStore<RoadsState>(() => ({
    importId: readRecord(storage, IMPORT_ID_KEY, z.string()).value ?? null,
  }));
  const linesByTileKey = new Map<string, RoadLine[]>();

  function readRoadLines(tileKey: string): RoadLine[] {
    const { importId } = store.getState();
    if (importId === null) {
      return [];
    }
    const roads =
      readRecord(storage, buildKeyPrefix(importId) + tileKey, tileRoadsSchema)
        .value ?? [];
    return roads.map(({ name, polyline }) => ({
      name,
      ...decodeLine(polyline),
    }));
  }

  return {
    store,
    getRoadLines(tileKey) {
      let lines = linesByTileKey.get(tileKey);
      if (!lines) {
        if (linesByTileKey.size >= MAX_DECODED_TILE_COUNT) {
          const [oldestTileKey] = linesByTileKey.keys();
          linesByTileKey.delete(oldestTileKey);
        }
        lines = readRoadLines(tileKey);
        linesByTileKey.set(tileKey, lines);
      }
      return lines;
    },
    listTileKeys() {
      const { importId } = store.getState();
      if (importId === null) {
        return [];
      }
      const prefix = buildKeyPrefix(importId);
      return storage
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    },
    saveTile: ({ importId, tileKey, roads }) =>
      writeRecord(storage, buildKeyPrefix(importId) + tileKey, roads),
    activateImport(importId) {
      writeRecord(storage, IMPORT_ID_KEY, importId);
      linesByTileKey.clear();
      store.setState({ importId });
      for (const key of storage.getAllKeys()) {
        if (
          key !== IMPORT_ID_KEY &&
          !key.startsWith(buildKeyPrefix(importId))
        ) {
          storage.remove(key);
        }
      }
    },
  };
}
