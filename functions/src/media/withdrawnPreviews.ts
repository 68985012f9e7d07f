import type { CaptureRef, User } from '@kerbline/contract';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { FunctionDependencies } from '../dependencies';
import {
  assertSeqInRange,
  getInspectionRef,
  readVisibleInspection,
  type SeqRange,
} from '../inspections/inspectionDocuments';
import { buildPreviewKey } from './objectKeys';

function getWithdrawalsRef(
  firestore: Firestore,
  inspectionId: string,
): CollectionReference {
  return getInspectionRef(firestore, inspectionId).collection(
    'withdrawnPreviews',
  );
}

export async function readWithdrawnSeqs(
  firestore: Firestore,
  inspectionId: string,
  { startSeq, endSeq }: SeqRange,
): Promise<number[]> {
  const snapshot = await getWithdrawalsRef(firestore, inspectionId)
    .where('seq', '>=', startSeq)
    .where('seq', '<', endSeq)
    .get();
  return snapshot.docs.map(document => Number(document.id));
}

export async function isPreviewWithdrawn(
  firestore: Firestore,
  { inspectionId, seq }: CaptureRef,
): Promise<boolean> {
  const snapshot = await getWithdrawalsRef(firestore, inspectionId)
    .doc(String(seq))
    .get();
  return snapshot.exists;
}

/**
 * Records the withdrawal before it deletes the object. An analysis task reads the records after
 * it has stored its previews, so in either order one of the two deletes the preview.
 */
export async function withdrawPreview(
  dependencies: FunctionDependencies,
  member: User,
  { inspectionId, seq }: CaptureRef,
): Promise<void> {
  const { firestore, getNowMs } = dependencies;
  const inspection = await readVisibleInspection(
    firestore,
    member,
    inspectionId,
  );
  assertSeqInRange(inspection, seq);
  await getWithdrawalsRef(firestore, inspectionId).doc(String(seq)).set({
    orgId: inspection.orgId,
    seq,
    withdrawnBy: member.id,
    withdrawnAt: getNowMs(),
  });
  const objectStore = await dependencies.objectStore.load();
  await objectStore.deleteObjects([buildPreviewKey(inspection, seq)]);
  logger.info('preview withdrawn', { inspectionId, seq, userId: member.id });
}
