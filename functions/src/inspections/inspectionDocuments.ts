import {
  captureChunkSchema,
  getChunkIndex,
  inspectionSchema,
  type CaptureMetadata,
  type Inspection,
  type User,
} from '@kerbline/contract';
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import { Refusal } from '../callable/refusal';
import { describeFirstIssue } from '../validation';

/** From `startSeq` up to, but not including, `endSeq`. */
export interface SeqRange {
  startSeq: number;
  endSeq: number;
}

export function listSeqs({ startSeq, endSeq }: SeqRange): number[] {
  return Array.from(
    { length: endSeq - startSeq },
    (_, index) => startSeq + index,
  );
}

export function getInspectionRef(
  firestore: Firestore,
  inspectionId: string,
): DocumentReference {
  return firestore.collection('inspections').doc(inspectionId);
}

export async function findInspection(
  firestore: Firestore,
  inspectionId: string,
  transaction?: Transaction,
): Promise<Inspection | null> {
  const inspectionRef = getInspectionRef(firestore, inspectionId);
  const snapshot = await (transaction
    ? transaction.get(inspectionRef)
    : inspectionRef.get());
  return snapshot.exists ? inspectionSchema.parse(snapshot.data()) : null;
}

/** Another organisation's inspection is refused exactly as a missing one is. */
export async function readVisibleInspection(
  firestore: Firestore,
  member: User,
  inspectionId: string,
  transaction?: Transaction,
): Promise<Inspection> {
  const inspection = await findInspection(firestore, inspectionId, transaction);
  if (inspection?.orgId !== member.orgId) {
    throw new Refusal('not_found', `inspection ${inspectionId} does not exist`);
  }
  return inspection;
}

export async function readOwnInspection(
  firestore: Firestore,
  member: User,
  inspectionId: string,
  transaction?: Transaction,
): Promise<Inspection> {
  const inspection = await readVisibleInspection(
    firestore,
    member,
    inspectionId,
    transaction,
  );
  if (inspection.userId !== member.id) {
    throw new Refusal(
      'forbidden',
      `inspection ${inspectionId} belongs to another user`,
    );
  }
  return inspection;
}

export function assertSeqInRange(
  { imageCount }: Inspection,
  seq: number,
): void {
  if (seq >= imageCount) {
    throw new Refusal(
      'invalid_request',
      `seq ${seq} is out of range: inspection has imageCount ${imageCount}`,
    );
  }
}

/** Returns the captures of `range` in order. The rules cannot check a list's elements, so this does. */
export async function readCaptures(
  firestore: Firestore,
  inspectionId: string,
  range: SeqRange,
): Promise<CaptureMetadata[]> {
  const snapshot = await getInspectionRef(firestore, inspectionId)
    .collection('captureChunks')
    .where('index', '>=', getChunkIndex(range.startSeq))
    .where('index', '<=', getChunkIndex(range.endSeq - 1))
    .get();
  const capturesBySeq = new Map<number, CaptureMetadata>();
  for (const document of snapshot.docs) {
    const chunk = captureChunkSchema.safeParse(document.data());
    if (!chunk.success) {
      throw new Refusal(
        'invalid_state',
        `${document.ref.path} is invalid at ${describeFirstIssue(chunk.error)}`,
      );
    }
    for (const capture of chunk.data.captures) {
      if (getChunkIndex(capture.seq) !== chunk.data.index) {
        throw new Refusal(
          'invalid_state',
          `seq ${capture.seq} does not belong in ${document.ref.path}`,
        );
      }
      capturesBySeq.set(capture.seq, capture);
    }
  }
  return listSeqs(range).flatMap(seq => capturesBySeq.get(seq) ?? []);
}
