import {
  GrpcStatus,
  type CollectionReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { getInspectionRef } from '../../inspections/inspectionDocuments';
import { hasErrorCode } from '../../validation';
import type { AnalyzedCapture } from '../grading/findings';

/** `inspections/{inspectionId}/analysisBatches/{index}`: exists once the batch's previews are stored. */
export interface BatchRecord {
  orgId: string;
  index: number;
  images: AnalyzedCapture[];
}

function getRecordsRef(
  firestore: Firestore,
  inspectionId: string,
): CollectionReference {
  return getInspectionRef(firestore, inspectionId).collection(
    'analysisBatches',
  );
}

export async function hasBatchRecord(
  firestore: Firestore,
  inspectionId: string,
  batchIndex: number,
): Promise<boolean> {
  const snapshot = await getRecordsRef(firestore, inspectionId)
    .doc(String(batchIndex))
    .get();
  return snapshot.exists;
}

/** The first record stands: a slower duplicate of the task may have found the raw objects already deleted. */
export async function createBatchRecord(
  firestore: Firestore,
  inspectionId: string,
  record: BatchRecord,
): Promise<void> {
  try {
    await getRecordsRef(firestore, inspectionId)
      .doc(String(record.index))
      .create(record);
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) {
      throw error;
    }
  }
}

export async function countBatchRecords(
  firestore: Firestore,
  inspectionId: string,
): Promise<number> {
  const snapshot = await getRecordsRef(firestore, inspectionId).count().get();
  return snapshot.data().count;
}

/** Returns the captures of every completed batch, in ascending `seq`. */
export async function readAnalyzedCaptures(
  firestore: Firestore,
  inspectionId: string,
): Promise<AnalyzedCapture[]> {
  const snapshot = await getRecordsRef(firestore, inspectionId)
    .orderBy('index')
    .get();
  return snapshot.docs.flatMap(
    document => (document.data() as BatchRecord).images,
  );
}
