import {
  inspectionSchema,
  type CallableResponse,
  type CaptureChunk,
  type Inspection,
  type Profile,
} from '@kerbline/contract';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  where,
  type Transaction,
} from 'firebase/firestore';
import type { Unsubscribe } from '../types/store';
import { toBackendError, type BackendError } from './backendError';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

/** How many of the member's newest inspections one listing returns. */
const MAX_LISTED_COUNT = 200;

/** One member's inspections on the server. Calls reject with a BackendError. */
export interface InspectionBackend {
  /** Writes the document unless its upload is already confirmed, and resolves to the server's copy. */
  saveInspection(inspection: Inspection): Promise<Inspection>;
  saveCaptureChunk(inspectionId: string, chunk: CaptureChunk): Promise<void>;
  completeUpload(
    inspectionId: string,
    lostSeqs: number[],
  ): Promise<CallableResponse<'completeUpload'>>;
  retryAnalysis(inspectionId: string): Promise<void>;
  /** The inspections whose upload was confirmed after `uploadedAfter`, from any phone. */
  listConfirmedInspections(uploadedAfter: number): Promise<Inspection[]>;
  /** The listener ends after `onError`. */
  watchInspection(
    inspectionId: string,
    onChange: (inspection: Inspection) => void,
    onError: (error: BackendError) => void,
  ): Unsubscribe;
}

export function createInspectionBackend(
  firebase: FirebaseClient,
  { orgId, userId }: Profile,
): InspectionBackend {
  const inspections = collection(firebase.firestore, 'inspections');

  /** Unlike `setDoc`, a transaction rejects while offline. */
  async function commitTransaction<Result>(
    update: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runTransaction(firebase.firestore, update);
    } catch (error) {
      throw toBackendError(error);
    }
  }

  return {
    saveInspection: inspection =>
      commitTransaction(async transaction => {
        const reference = doc(inspections, inspection.id);
        const snapshot = await transaction.get(reference);
        const stored = inspectionSchema.safeParse(snapshot.data()).data;
        if (stored?.uploadedAt !== undefined) {
          return stored;
        }
        // Parsing drops the fields that exist only on the phone.
        transaction.set(reference, inspectionSchema.parse(inspection));
        return inspection;
      }),
    saveCaptureChunk: (inspectionId, chunk) =>
      commitTransaction(async transaction => {
        transaction.set(
          doc(inspections, inspectionId, 'captureChunks', String(chunk.index)),
          chunk,
        );
      }),
    completeUpload: (inspectionId, lostSeqs) =>
      callFunction(firebase, 'completeUpload', { inspectionId, lostSeqs }),
    async retryAnalysis(inspectionId) {
      await callFunction(firebase, 'retryAnalysis', { inspectionId });
    },
    async listConfirmedInspections(uploadedAfter) {
      try {
        const { docs } = await getDocsFromServer(
          query(
            inspections,
            where('orgId', '==', orgId),
            where('userId', '==', userId),
            where('uploadedAt', '>', uploadedAfter),
            orderBy('uploadedAt', 'desc'),
            limit(MAX_LISTED_COUNT),
          ),
        );
        return docs.flatMap(
          snapshot => inspectionSchema.safeParse(snapshot.data()).data ?? [],
        );
      } catch (error) {
        throw toBackendError(error);
      }
    },
    watchInspection: (inspectionId, onChange, onError) =>
      onSnapshot(
        doc(inspections, inspectionId),
        snapshot => {
          const inspection = inspectionSchema.safeParse(snapshot.data()).data;
          if (inspection) {
            onChange(inspection);
          }
        },
        error => onError(toBackendError(error)),
      ),
  };
}
