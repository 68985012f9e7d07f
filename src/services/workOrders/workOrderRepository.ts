import type { WorkOrder } from '@kerbline/contract';
import { createStore } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../../platform/clock/clock';
import type { KeyValueStorage } from '../../platform/storage/storage';
import type { ReportStorageProblem } from '../../store/storageProblemStore';
import { readRecord, writeRecord } from '../../store/storedRecord';
import type { ReadonlyStore } from '../../types/store';
import {
  getLocalOrder,
  getSyncState,
  workOrderRecordSchema,
  type SyncState,
  type WorkOrderRecord,
} from './workOrderRecord';

/** Records read per event loop turn, so that a city's orders do not delay the first screen. */
const LOAD_BATCH_SIZE = 250;

/** Immutable: a change of the order replaces its entry. */
export interface WorkOrderEntry {
  /** The local edits over the server copy. */
  order: WorkOrder;
  syncState: SyncState;
  record: WorkOrderRecord;
}

export interface WorkOrderState {
  /** Rises with every change of any entry. */
  revision: number;
  /** False until every stored record has been read. */
  isLoaded: boolean;
  /** Orders with an edit or attachment that the server does not have. */
  unsentCount: number;
}

export interface WorkOrderRepository {
  store: ReadonlyStore<WorkOrderState>;
  /** Also returns a deleted order, and works before `isLoaded`. */
  getEntry(id: string): WorkOrderEntry | undefined;
  /** The listed orders, unsorted. Returns the same array until `revision` rises. */
  getEntries(): readonly WorkOrderEntry[];
  getUnsentEntries(): WorkOrderEntry[];
  /** Includes deleted orders. */
  getAllEntries(): WorkOrderEntry[];
  /** Throws when storage cannot be written; a record is shown only after it is stored. */
  saveRecords(records: readonly WorkOrderRecord[]): void;
  /** Does nothing when the order is unknown. */
  updateRecord(
    id: string,
    update: (record: WorkOrderRecord) => WorkOrderRecord,
  ): void;
  removeRecord(id: string): void;
  dispose(): void;
}

export interface WorkOrderRepositoryOptions {
  /** Holds only work order records, each under its order's id. */
  storage: KeyValueStorage;
  userId: string;
  clock: Clock;
  reportProblem: ReportStorageProblem;
}

/** A deleted order stays listed while it needs the user's decision. */
export function isListed({ order, record }: WorkOrderEntry): boolean {
  return order.deletedAt === null || record.blockReason !== null;
}

/** Stores one record per key and indexes them in memory, so that a save costs the same at any order count. */
export function createWorkOrderRepository({
  storage,
  userId,
  clock,
  reportProblem,
}: WorkOrderRepositoryOptions): WorkOrderRepository {
  const store = createStore<WorkOrderState>(() => ({
    revision: 0,
    isLoaded: false,
    unsentCount: 0,
  }));
  const unreadIds = new Set(storage.getAllKeys().map(key => key.split('.')[0]));
  const entryById = new Map<string, WorkOrderEntry>();
  const unsentEntryById = new Map<string, WorkOrderEntry>();
  /** A record that cannot be opened stays untouched, and its order continues under `<key>.next`. */
  const replacementKeyById = new Map<string, string>();
  let listedEntries: readonly WorkOrderEntry[] | null = [];
  let cancelLoad: CancelTimer | undefined;

  const getKey = (id: string): string => replacementKeyById.get(id) ?? id;

  function indexRecord(record: WorkOrderRecord): void {
    const entry = {
      order: getLocalOrder(record, userId),
      syncState: getSyncState(record),
      record,
    };
    entryById.set(record.base.id, entry);
    if (entry.syncState === 'synced') {
      unsentEntryById.delete(record.base.id);
    } else {
      unsentEntryById.set(record.base.id, entry);
    }
  }

  function loadRecord(id: string): void {
    unreadIds.delete(id);
    const key = getKey(id);
    const stored = readRecord(storage, key, workOrderRecordSchema);
    if (stored.status === 'ok') {
      indexRecord(stored.value);
    } else if (stored.status !== 'missing') {
      replacementKeyById.set(id, `${key}.next`);
      reportProblem(key, stored.status);
      loadRecord(id);
    }
  }

  function publishChange(): void {
    listedEntries = null;
    store.setState(({ revision }) => ({
      revision: revision + 1,
      isLoaded: unreadIds.size === 0,
      unsentCount: unsentEntryById.size,
    }));
  }

  function getEntry(id: string): WorkOrderEntry | undefined {
    if (unreadIds.has(id)) {
      loadRecord(id);
    }
    return entryById.get(id);
  }

  function loadBatches(ids: string[]): void {
    ids.splice(-LOAD_BATCH_SIZE).forEach(getEntry);
    if (ids.length > 0) {
      cancelLoad = clock.setTimeout(() => loadBatches(ids), 0);
    } else {
      publishChange();
    }
  }

  function saveRecords(records: readonly WorkOrderRecord[]): void {
    const changedRecords = records.filter(
      record => record !== getEntry(record.base.id)?.record,
    );
    let savedCount = 0;
    try {
      for (const record of changedRecords) {
        writeRecord(storage, getKey(record.base.id), record);
        indexRecord(record);
        savedCount += 1;
      }
    } finally {
      if (savedCount > 0) {
        publishChange();
      }
    }
  }

  loadBatches([...unreadIds]);

  return {
    store,
    getEntry,
    getEntries() {
      listedEntries ??= [...entryById.values()].filter(isListed);
      return listedEntries;
    },
    getUnsentEntries: () => [...unsentEntryById.values()],
    getAllEntries: () => [...entryById.values()],
    saveRecords,
    updateRecord(id, update) {
      const entry = getEntry(id);
      if (entry) {
        saveRecords([update(entry.record)]);
      }
    },
    removeRecord(id) {
      storage.remove(getKey(id));
      entryById.delete(id);
      unsentEntryById.delete(id);
      publishChange();
    },
    dispose: () => cancelLoad?.(),
  };
}
