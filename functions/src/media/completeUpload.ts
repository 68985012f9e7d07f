import {
  getChunkIndex,
  type CallableRequest,
  type CallableResponse,
  type Inspection,
  type User,
} from '@kerbline/contract';
import * as logger from 'firebase-functions/logger';
import { enqueueFirstBatch } from '../analysis/queue/analysisQueue';
import { Refusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import {
  assertSeqInRange,
  getInspectionRef,
  listSeqs,
  readCaptures,
  readOwnInspection,
} from '../inspections/inspectionDocuments';
import type { ObjectStore } from '../storage/objectStore';
import { buildRawKey, buildRawPrefix } from './objectKeys';

async function readByteCountsByKey(
  objectStore: ObjectStore,
  prefix: string,
): Promise<Map<string, number>> {
  const byteCounts = new Map<string, number>();
  for await (const page of objectStore.listObjects(prefix)) {
    page.forEach(({ key, byteCount }) => byteCounts.set(key, byteCount));
  }
  return byteCounts;
}

/**
 * Returns the seqs without a stored object of the declared size. An object of another size is
 * deleted, because a signed upload cannot replace it.
 */
async function reconcileRawObjects(
  dependencies: FunctionDependencies,
  inspection: Inspection,
  lostSeqs: ReadonlySet<number>,
): Promise<number[]> {
  const objectStore = await dependencies.objectStore.load();
  const range = { startSeq: 0, endSeq: inspection.imageCount };
  const [captures, storedByteCounts] = await Promise.all([
    readCaptures(dependencies.firestore, inspection.id, range),
    readByteCountsByKey(objectStore, buildRawPrefix(inspection)),
  ]);
  const declaredByteCounts = new Map(
    captures.map(({ seq, byteCount }) => [seq, byteCount]),
  );

  const seqs = listSeqs(range);
  const undeclaredSeq = seqs.find(
    seq => !declaredByteCounts.has(seq) && !lostSeqs.has(seq),
  );
  if (undeclaredSeq !== undefined) {
    throw new Refusal(
      'invalid_state',
      `captureChunks/${getChunkIndex(undeclaredSeq)} does not list seq ${undeclaredSeq}`,
    );
  }

  const absentSeqs = seqs.filter(seq => {
    const storedByteCount = storedByteCounts.get(buildRawKey(inspection, seq));
    return (
      storedByteCount === undefined ||
      storedByteCount !== declaredByteCounts.get(seq)
    );
  });
  await objectStore.deleteObjects(
    absentSeqs
      .map(seq => buildRawKey(inspection, seq))
      .filter(key => storedByteCounts.has(key)),
  );
  return absentSeqs;
}

/** Sets `uploaded`, unless a concurrent call has. Returns the inspection as it is afterwards. */
function confirmUpload(
  { firestore, getNowMs }: FunctionDependencies,
  member: User,
  { id, imageCount }: Inspection,
  lostCount: number,
): Promise<Inspection> {
  return firestore.runTransaction(async transaction => {
    const inspection = await readOwnInspection(
      firestore,
      member,
      id,
      transaction,
    );
    if (inspection.uploadedAt !== undefined) {
      return inspection;
    }
    const changes = {
      status: 'uploaded',
      // The verified count, even if the owner has written another one meanwhile.
      imageCount,
      uploadedCount: imageCount - lostCount,
      lostCount,
      uploadedAt: getNowMs(),
      errorMsg: null,
    } satisfies Partial<Inspection>;
    transaction.update(getInspectionRef(firestore, id), changes);
    return { ...inspection, ...changes };
  });
}

export async function completeUpload(
  dependencies: FunctionDependencies,
  member: User,
  request: CallableRequest<'completeUpload'>,
): Promise<CallableResponse<'completeUpload'>> {
  let inspection = await readOwnInspection(
    dependencies.firestore,
    member,
    request.inspectionId,
  );

  if (inspection.uploadedAt === undefined) {
    const { id: inspectionId, imageCount } = inspection;
    if (imageCount === 0) {
      throw new Refusal(
        'invalid_state',
        `inspection ${inspectionId} has imageCount 0`,
      );
    }
    const lostSeqs = new Set(request.lostSeqs);
    lostSeqs.forEach(seq => assertSeqInRange(inspection, seq));
    const absentSeqs = await reconcileRawObjects(
      dependencies,
      inspection,
      lostSeqs,
    );
    const missingSeqs = absentSeqs.filter(seq => !lostSeqs.has(seq));
    if (missingSeqs.length > 0) {
      // A concurrent call may have confirmed the upload, and its analysis deletes raw objects.
      const { status, uploadedAt } = await readOwnInspection(
        dependencies.firestore,
        member,
        inspectionId,
      );
      return {
        status,
        missingSeqs: uploadedAt === undefined ? missingSeqs : [],
      };
    }
    inspection = await confirmUpload(
      dependencies,
      member,
      inspection,
      absentSeqs.length,
    );
    logger.info('upload confirmed', {
      inspectionId,
      imageCount,
      lostCount: inspection.lostCount,
    });
  }

  // Also on a repeated call: the first may have ended between its commit and this step.
  if (inspection.status === 'uploaded') {
    await enqueueFirstBatch(dependencies.analysisQueue, inspection);
  }
  return { status: inspection.status, missingSeqs: [] };
}
