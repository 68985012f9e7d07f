import {
  CAPTURE_INTERVAL_M,
  CAPTURES_PER_CHUNK,
  getChunkCount,
  offsetPosition,
  type CaptureChunk,
  type CaptureMetadata,
  type Inspection,
  type Profile,
} from '@kerbline/contract';
import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import type { AdminClient } from '../../dev/backend/adminClient';
import { buildRawKey } from '../../functions/src/media/objectKeys';
import { computeSha256 } from '../../functions/src/storage/checksum';

const START_MS = Date.UTC(2026, 4, 12, 8);

export function buildInspection(
  { orgId, userId }: Profile,
  changes: Partial<Inspection> = {},
): Inspection {
  return {
    id: randomUUID(),
    orgId,
    userId,
    name: 'North loop',
    startedAt: START_MS,
    endedAt: START_MS + 60_000,
    distanceM: 12,
    imageCount: 3,
    uploadedCount: 0,
    skippedCount: 0,
    status: 'uploading',
    errorMsg: null,
    trackPolylines: [],
    ...changes,
  };
}

/** Stands in for a JPEG wherever no real pipeline reads it. */
export function buildRawImage(seq: number) {
  return Buffer.from(`raw image ${seq}`);
}

export function buildCapture(
  seq: number,
  image: Buffer = buildRawImage(seq),
): CaptureMetadata {
  const odometerM = seq * CAPTURE_INTERVAL_M;
  return {
    seq,
    takenAt: START_MS + seq * 500,
    ...offsetPosition({ lat: 47.16, lng: 9.51 }, 0, odometerM),
    headingDeg: 0,
    accuracyM: 5,
    odometerM,
    trackIndex: 0,
    sha256: computeSha256(image),
    byteCount: image.length,
  };
}

/** Stores the inspection and its capture chunks, but no image. */
export async function storeInspection(
  { firestore }: AdminClient,
  owner: Profile,
  changes: Partial<Inspection> = {},
) {
  const inspection = buildInspection(owner, changes);
  const captures = Array.from({ length: inspection.imageCount }, (_, seq) =>
    buildCapture(seq),
  );
  const batch = firestore
    .batch()
    .set(firestore.doc(`inspections/${inspection.id}`), inspection);
  for (let index = 0; index < getChunkCount(captures.length); index++) {
    const chunk: CaptureChunk = {
      orgId: owner.orgId,
      index,
      captures: captures.slice(
        index * CAPTURES_PER_CHUNK,
        (index + 1) * CAPTURES_PER_CHUNK,
      ),
    };
    batch.set(
      firestore.doc(`inspections/${inspection.id}/captureChunks/${index}`),
      chunk,
    );
  }
  await batch.commit();
  return inspection;
}

export async function storeRawImages(
  { objectStore }: AdminClient,
  inspection: Inspection,
  seqs = [...Array(inspection.imageCount).keys()],
) {
  await pMap(
    seqs,
    seq =>
      objectStore.putObject(
        buildRawKey(inspection, seq),
        buildRawImage(seq),
        'image/jpeg',
      ),
    { concurrency: 8 },
  );
}

export async function readInspection(
  { firestore }: AdminClient,
  { id }: Inspection,
) {
  return (await firestore.doc(`inspections/${id}`).get()).data() as Inspection;
}

export function waitUntilAnalysisEnds(
  { firestore }: AdminClient,
  { id }: Inspection,
) {
  return new Promise<Inspection>((resolve, reject) => {
    const stopListening = firestore
      .doc(`inspections/${id}`)
      .onSnapshot(snapshot => {
        if (['analyzed', 'failed'].includes(snapshot.get('status'))) {
          stopListening();
          resolve(snapshot.data() as Inspection);
        }
      }, reject);
  });
}
