import { z } from 'zod';
import type { KeyValueStorage } from '../platform/storage/storage';

/** The format version of every record on the phone. Raising it requires a migration in `readRecord`. */
const STORAGE_FORMAT_VERSION = 1;

export type RecordProblem = 'unreadable' | 'newerVersion';

/** A record with a problem must be preserved: callers never overwrite or remove it. */
export type StoredRecord<Value> =
  | { status: 'ok'; value: Value }
  | { status: 'missing' | RecordProblem; value?: undefined };

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredRecord<Value> {
  const text = storage.getString(key);
  if (text === undefined) {
    return { status: 'missing' };
  }
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope) {
    return { status: 'unreadable' };
  }
  if (envelope.version > STORAGE_FORMAT_VERSION) {
    return { status: 'newerVersion' };
  }
  const result = schema.safeParse(envelope.value);
  return result.success
    ? { status: 'ok', value: result.data }
    : { status: 'unreadable' };
}

export function writeRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  value: Value,
): void {
  storage.set(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
}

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
