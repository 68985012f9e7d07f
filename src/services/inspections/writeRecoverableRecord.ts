import type { KeyValueStorage } from '../../platform/storage/storage';
import { writeRecord } from '../../store/storedRecord';

/**
 * Writes state that the server can supply again, and tolerates a failed write: uploading is how
 * a full disk gets its space back, so it must not depend on one.
 */
export function writeRecoverableRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  value: Value,
): void {
  try {
    writeRecord(storage, key, value);
  } catch {
    // The previous record stays valid, and the next launch repeats the idempotent steps after it.
  }
}
