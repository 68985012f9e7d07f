import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform/storage/storage';
import type { ReportStorageProblem } from './storageProblemStore';
import { readRecord, writeRecord } from './storedRecord';

export interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<State>;
  defaultState: State;
  reportProblem: ReportStorageProblem;
}

/**
 * A zustand store of small state that is written whole on each change. When the record at `key`
 * cannot be opened, it stays untouched and the store continues under `<key>.next`. A change
 * that cannot be written is reported, and applies until the app ends.
 */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): StoreApi<State> {
  const { storage, key, schema, defaultState, reportProblem } = options;
  const record = readRecord(storage, key, schema);
  if (record.status === 'unreadable' || record.status === 'newerVersion') {
    reportProblem(key, record.status);
    return createPersistedStore({ ...options, key: `${key}.next` });
  }
  const store = createStore<State>(() => record.value ?? defaultState);
  store.subscribe(state => {
    try {
      writeRecord(storage, key, state);
    } catch {
      // The state has already changed, and an exception would keep that from the other subscribers.
      reportProblem(key, 'writeFailed');
    }
  });
  return store;
}
