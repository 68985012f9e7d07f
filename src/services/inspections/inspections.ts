import type { CaptureMetadata, Inspection } from '@kerbline/contract';
import { createStore } from 'zustand/vanilla';
import {
  readRecord,
  writeRecoverableRecord,
  writeRecord,
} from '../../store/storedRecord';
import type { ReadonlyStore } from '../../types/store';
import type { SurveyContext } from '../surveyContext';
import { openCaptureLog } from './captureLog';
import {
  canDeleteLocalCopy,
  localInspectionSchema,
  type LocalInspection,
} from './localInspection';

export interface InspectionsState {
  inspectionById: Record<string, LocalInspection>;
}

/** The member's inspections on this phone. Opening it reads one record per inspection and no capture. */
export interface Inspections {
  store: ReadonlyStore<InspectionsState>;
  getInspection(inspectionId: string): LocalInspection;
  /** Throws, and changes nothing, when the record cannot be written. */
  saveInspection(inspection: LocalInspection): void;
  /** For changes that the server or the captures can supply again: they apply even when the disk is full. */
  updateInspection(
    inspectionId: string,
    changes: Partial<LocalInspection>,
  ): void;
  applyServerCopy(inspection: Inspection): void;
  /** Removes an inspection that has no capture. */
  discardEmptyInspection(inspectionId: string): Promise<void>;
  /** Empty when the inspection has no local copy. */
  readCaptureChunk(inspectionId: string, chunkIndex: number): CaptureMetadata[];
  /** Rejects unless the server has confirmed the upload. The inspection stays listed. */
  deleteLocalCopy(inspectionId: string): Promise<void>;
  deleteConfirmedCopies(): Promise<void>;
}

/** Newest first. */
export function listInspections(state: InspectionsState): LocalInspection[] {
  return Object.values(state.inspectionById).sort(
    (left, right) => right.startedAt - left.startedAt,
  );
}

function sumLocalBytes(inspections: LocalInspection[]): number {
  return inspections.reduce(
    (byteCount, inspection) => byteCount + inspection.localByteCount,
    0,
  );
}

export function getUsedBytes(state: InspectionsState): number {
  return sumLocalBytes(listInspections(state));
}

export function getFreeableBytes(state: InspectionsState): number {
  return sumLocalBytes(listInspections(state).filter(canDeleteLocalCopy));
}

export function createInspections(context: SurveyContext): Inspections {
  const storage = context.userStorage.openStorage('inspections');
  const initialState: InspectionsState = { inspectionById: {} };
  const preservedIds = new Set<string>();
  for (const id of storage.getAllKeys()) {
    const record = readRecord(storage, id, localInspectionSchema);
    if (record.status === 'ok') {
      initialState.inspectionById[id] = record.value;
    } else if (record.status !== 'missing') {
      preservedIds.add(id);
      context.reportStorageProblem(`inspections.${id}`, record.status);
    }
  }
  const store = createStore(() => initialState);

  function findInspection(inspectionId: string): LocalInspection | undefined {
    return store.getState().inspectionById[inspectionId];
  }

  function getInspection(inspectionId: string): LocalInspection {
    const inspection = findInspection(inspectionId);
    if (!inspection) {
      throw new Error(`inspection ${inspectionId} is not on this phone`);
    }
    return inspection;
  }

  function publishInspection(inspection: LocalInspection): void {
    store.setState(({ inspectionById }) => ({
      inspectionById: { ...inspectionById, [inspection.id]: inspection },
    }));
  }

  function cacheInspection(inspection: LocalInspection): void {
    writeRecoverableRecord(storage, inspection.id, inspection);
    publishInspection(inspection);
  }

  function updateInspection(
    inspectionId: string,
    changes: Partial<LocalInspection>,
  ): void {
    cacheInspection({ ...getInspection(inspectionId), ...changes });
  }

  async function deleteLocalCopy(inspectionId: string): Promise<void> {
    if (!canDeleteLocalCopy(getInspection(inspectionId))) {
      throw new Error(
        `inspection ${inspectionId} has no local copy of a confirmed upload`,
      );
    }
    // The record changes last, so that a deletion that is killed is offered again.
    await openCaptureLog(context, inspectionId).deleteAll();
    updateInspection(inspectionId, { localByteCount: 0 });
  }

  return {
    store,
    getInspection,
    saveInspection(inspection) {
      writeRecord(storage, inspection.id, inspection);
      publishInspection(inspection);
    },
    updateInspection,
    applyServerCopy(inspection) {
      if (!preservedIds.has(inspection.id)) {
        cacheInspection({
          ...inspection,
          localByteCount: findInspection(inspection.id)?.localByteCount ?? 0,
          uploadFailure: null,
        });
      }
    },
    async discardEmptyInspection(inspectionId) {
      await openCaptureLog(context, inspectionId).deleteAll();
      storage.remove(inspectionId);
      const inspectionById = { ...store.getState().inspectionById };
      delete inspectionById[inspectionId];
      store.setState({ inspectionById });
    },
    readCaptureChunk: (inspectionId, chunkIndex) =>
      findInspection(inspectionId)?.localByteCount
        ? openCaptureLog(context, inspectionId).readChunk(chunkIndex)
        : [],
    deleteLocalCopy,
    async deleteConfirmedCopies() {
      const inspections = listInspections(store.getState());
      for (const { id } of inspections.filter(canDeleteLocalCopy)) {
        await deleteLocalCopy(id);
      }
    },
  };
}
