import type { CaptureMetadata, Inspection } from '@kerbline/contract';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type { FunctionDependencies } from '../../dependencies';
import {
  listSeqs,
  readCaptures,
  type SeqRange,
} from '../../inspections/inspectionDocuments';
import {
  buildPreviewKey,
  buildRawKey,
  JPEG_CONTENT_TYPE,
} from '../../media/objectKeys';
import { readWithdrawnSeqs } from '../../media/withdrawnPreviews';
import { computeSha256 } from '../../storage/checksum';
import type { AnalyzedCapture, ImageFindings } from '../grading/findings';
import { UnreadableImageError } from '../image/unreadableImageError';
import { createBatchRecord, hasBatchRecord } from './batchRecords';

/** One image downloads and one preview uploads while a third image is on the CPU. */
const CONCURRENT_IMAGE_COUNT = 3;

/** Returns null for an image that no retry can read. Any other fault rejects, so that the task is retried. */
async function analyzeRawImage(
  dependencies: FunctionDependencies,
  inspection: Inspection,
  { seq, sha256 }: CaptureMetadata,
): Promise<{ preview: Buffer; findings: ImageFindings } | null> {
  function skipImage(cause: string): null {
    logger.warn('image not rated', { inspectionId: inspection.id, seq, cause });
    return null;
  }

  const objectStore = await dependencies.objectStore.load();
  const rawImage = await objectStore.getObject(buildRawKey(inspection, seq));
  if (!rawImage) {
    return skipImage('the raw object does not exist');
  }
  // Not every S3-compatible provider enforces the checksum of a signed upload.
  if (computeSha256(rawImage) !== sha256) {
    return skipImage('the raw object does not match sha256');
  }
  const pipeline = await dependencies.imagePipeline.load();
  try {
    return await pipeline.analyzeImage(rawImage);
  } catch (error) {
    if (error instanceof UnreadableImageError) {
      return skipImage(error.message);
    }
    throw error;
  }
}

async function analyzeCaptures(
  dependencies: FunctionDependencies,
  inspection: Inspection,
  range: SeqRange,
): Promise<AnalyzedCapture[]> {
  const [objectStore, captures, withdrawnSeqs] = await Promise.all([
    dependencies.objectStore.load(),
    readCaptures(dependencies.firestore, inspection.id, range),
    readWithdrawnSeqs(dependencies.firestore, inspection.id, range),
  ]);
  return pMap(
    captures,
    async capture => {
      const { seq, lat, lng, headingDeg, odometerM, trackIndex } = capture;
      const result = await analyzeRawImage(dependencies, inspection, capture);
      if (result && !withdrawnSeqs.includes(seq)) {
        await objectStore.putObject(
          buildPreviewKey(inspection, seq),
          result.preview,
          JPEG_CONTENT_TYPE,
        );
      }
      return {
        seq,
        lat,
        lng,
        headingDeg,
        odometerM,
        trackIndex,
        findings: result?.findings ?? null,
      };
    },
    { concurrency: CONCURRENT_IMAGE_COUNT },
  );
}

/** Stores the batch's previews and findings, and only then deletes its raw objects. Safe to repeat after any step. */
export async function analyzeBatch(
  dependencies: FunctionDependencies,
  inspection: Inspection,
  batchIndex: number,
): Promise<void> {
  const { firestore, limits } = dependencies;
  const startSeq = batchIndex * limits.imagesPerBatch;
  const range = {
    startSeq,
    endSeq: Math.min(startSeq + limits.imagesPerBatch, inspection.imageCount),
  };

  if (!(await hasBatchRecord(firestore, inspection.id, batchIndex))) {
    const images = await analyzeCaptures(dependencies, inspection, range);
    await createBatchRecord(firestore, inspection.id, {
      orgId: inspection.orgId,
      index: batchIndex,
      images,
    });
  }

  // Read again, since a member may have withdrawn a preview while it was being made.
  const withdrawnSeqs = await readWithdrawnSeqs(
    firestore,
    inspection.id,
    range,
  );
  const objectStore = await dependencies.objectStore.load();
  await objectStore.deleteObjects([
    ...listSeqs(range).map(seq => buildRawKey(inspection, seq)),
    ...withdrawnSeqs.map(seq => buildPreviewKey(inspection, seq)),
  ]);
}
