import {
  CAPTURES_PER_CHUNK,
  getChunkCount,
  type CaptureChunk,
  type Inspection,
} from '@kerbline/contract';
import { BackendError } from '../../backend/backendError';
import { waitForAll } from '../../utils/waitForAll';
import { isUploadConfirmed } from '../inspections/localInspection';
import { runWithRetry } from './retry';
import { findIntactImage, sendCaptures } from './sendCaptures';
import type { UploadRun } from './uploadRun';

/** Firestore sustains about one write a second per document, so progress is not written per image. */
const PROGRESS_REPORT_INTERVAL_MS = 60_000;
const MAX_CONFIRMATION_ROUND_COUNT = 4;

function saveDocument(run: UploadRun): Promise<Inspection> {
  return run.context.inspectionBackend.saveInspection({
    ...run.inspection,
    uploadedCount: run.cursor.getSentCount(),
  });
}

function listOmittedSeqs(
  { index, captures }: CaptureChunk,
  imageCount: number,
): number[] {
  const listedSeqs = new Set(captures.map(capture => capture.seq));
  return Array.from(
    { length: CAPTURES_PER_CHUNK },
    (_, offset) => index * CAPTURES_PER_CHUNK + offset,
  ).filter(seq => seq < imageCount && !listedSeqs.has(seq));
}

async function sendChunks(run: UploadRun): Promise<void> {
  const { captureLog, context, cursor } = run;
  const { id, imageCount, orgId } = run.inspection;
  while (cursor.getSentChunkCount() < getChunkCount(imageCount)) {
    const index = cursor.getSentChunkCount();
    const chunk = { orgId, index, captures: captureLog.readChunk(index) };
    if (chunk.captures.length > 0) {
      await runWithRetry(run, `chunk ${index}`, () =>
        context.inspectionBackend.saveCaptureChunk(id, chunk),
      );
    }
    cursor.markChunkSent(listOmittedSeqs(chunk, imageCount));
  }
}

function sendUnsentCaptures(run: UploadRun): Promise<void> {
  const { clock, cursor } = run;
  let reportedAt = clock.now();
  return sendCaptures(run, cursor.listUnsentSeqs(), seq => {
    cursor.markCaptureSent(seq);
    run.onProgress();
    if (clock.now() - reportedAt >= PROGRESS_REPORT_INTERVAL_MS) {
      reportedAt = clock.now();
      // The count only informs the web system, and the next report replaces a failed one.
      saveDocument(run).catch(() => {});
    }
  });
}

/** Asks the server what it lacks, then sends it again or declares it lost, until nothing is missing. */
async function confirmUpload(run: UploadRun): Promise<Inspection> {
  const { context, inspection } = run;
  const lostSeqs = [...run.cursor.getUnreadableSeqs()];
  for (let round = 0; round < MAX_CONFIRMATION_ROUND_COUNT; round++) {
    const { status, missingSeqs } = await runWithRetry(run, 'completion', () =>
      context.inspectionBackend.completeUpload(inspection.id, lostSeqs),
    );
    if (missingSeqs.length === 0) {
      return {
        ...inspection,
        // The listener of a pending analysis fetches the summary and the server's own fields.
        status: status === 'processing' ? status : 'uploaded',
        uploadedAt: Math.round(run.clock.now()),
        uploadedCount: inspection.imageCount - lostSeqs.length,
        lostCount: lostSeqs.length,
      };
    }
    const intactSeqs: number[] = [];
    for (const seq of missingSeqs) {
      const file = await runWithRetry(run, `capture ${seq}`, () =>
        findIntactImage(run, seq),
      );
      if (file) {
        intactSeqs.push(seq);
      } else {
        lostSeqs.push(seq);
      }
    }
    await sendCaptures(run, intactSeqs);
  }
  throw new BackendError(
    'unavailable',
    `inspection ${inspection.id} still lacks captures after ${MAX_CONFIRMATION_ROUND_COUNT} calls of completeUpload`,
  );
}

/** Resolves to the confirmed inspection. Every step can be repeated after an abort or a kill. */
export async function uploadInspection(run: UploadRun): Promise<Inspection> {
  const serverCopy = await runWithRetry(run, 'document', () =>
    saveDocument(run),
  );
  if (isUploadConfirmed(serverCopy)) {
    return serverCopy;
  }
  await waitForAll([sendUnsentCaptures(run), sendChunks(run)]);
  return confirmUpload(run);
}
