import { z } from 'zod';
import type { StorageProvider } from '../../platform/storage/storage';
import { readRecord, writeRecoverableRecord } from '../../store/storedRecord';

export const MAX_CACHED_INSPECTION_COUNT = 30;
const RECENT_IDS_KEY = 'recentIds';

/** Results of the most recently viewed inspections, each in a storage of its own. */
export interface ResultsCache {
  readValue<Value>(
    inspectionId: string,
    key: string,
    schema: z.ZodType<Value>,
  ): Value | undefined;
  writeValue(inspectionId: string, key: string, value: unknown): void;
}

function buildStorageId(inspectionId: string): string {
  return `results.${inspectionId}`;
}

export function createResultsCache(
  storageProvider: StorageProvider,
): ResultsCache {
  const indexStorage = storageProvider.openStorage('results');
  let recentIds =
    readRecord(indexStorage, RECENT_IDS_KEY, z.array(z.string())).value ?? [];

  function markAsUsed(inspectionId: string): void {
    if (recentIds[0] === inspectionId) {
      return;
    }
    recentIds = [inspectionId, ...recentIds.filter(id => id !== inspectionId)];
    for (const evictedId of recentIds.splice(MAX_CACHED_INSPECTION_COUNT)) {
      storageProvider.deleteStorage(buildStorageId(evictedId));
    }
    writeRecoverableRecord(indexStorage, RECENT_IDS_KEY, recentIds);
  }

  return {
    readValue(inspectionId, key, schema) {
      if (!recentIds.includes(inspectionId)) {
        return undefined;
      }
      markAsUsed(inspectionId);
      return readRecord(
        storageProvider.openStorage(buildStorageId(inspectionId)),
        key,
        schema,
      ).value;
    },
    writeValue(inspectionId, key, value) {
      markAsUsed(inspectionId);
      writeRecoverableRecord(
        storageProvider.openStorage(buildStorageId(inspectionId)),
        key,
        value,
      );
    },
  };
}
