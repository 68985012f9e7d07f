import type {
  CallableRequest,
  CallableResponse,
  Inspection,
  User,
} from '@kerbline/contract';
import { Refusal } from '../../callable/refusal';
import type { FunctionDependencies } from '../../dependencies';
import {
  getInspectionRef,
  readVisibleInspection,
} from '../../inspections/inspectionDocuments';
import { enqueueFirstBatch, getRunIndex } from './analysisQueue';

/** Starts a new run, which skips the completed batches. Any member may ask: it changes none of the owner's data. */
export async function retryAnalysis(
  { firestore, analysisQueue }: FunctionDependencies,
  member: User,
  { inspectionId }: CallableRequest<'retryAnalysis'>,
): Promise<CallableResponse<'retryAnalysis'>> {
  const inspection = await firestore.runTransaction(async transaction => {
    const current = await readVisibleInspection(
      firestore,
      member,
      inspectionId,
      transaction,
    );
    if (current.uploadedAt === undefined) {
      throw new Refusal(
        'invalid_state',
        `the upload of inspection ${inspectionId} is not complete`,
      );
    }
    if (current.status !== 'failed') {
      return current;
    }
    const changes = {
      status: 'uploaded',
      errorMsg: null,
      analysisRunIndex: getRunIndex(current) + 1,
    } satisfies Partial<Inspection>;
    transaction.update(getInspectionRef(firestore, inspectionId), changes);
    return { ...current, ...changes };
  });
  if (inspection.status === 'uploaded') {
    await enqueueFirstBatch(analysisQueue, inspection);
  }
  return { status: inspection.status };
}
