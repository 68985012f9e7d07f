import type { MediaFile } from '../../backend/mediaStore';
import { waitForAll } from '../../utils/waitForAll';
import { describeFile } from './mediaFile';
import { runWithRetry } from './retry';
import { TRANSFER_SLOT_COUNT } from './transferSlots';
import type { UploadRun } from './uploadRun';

/** How many captures are verified and have their URL requested before a slot takes them. */
const PREFETCH_COUNT = 2 * TRANSFER_SLOT_COUNT;

/** Resolves to null when the image is missing or differs from what was recorded. */
export async function findIntactImage(
  { context, captureLog }: UploadRun,
  seq: number,
): Promise<MediaFile | null> {
  const expectedSha256 = captureLog.readCapture(seq)?.sha256;
  const file = await describeFile(
    context.platform.files,
    captureLog.getImagePath(seq),
  );
  return file && file.sha256 === expectedSha256 ? file : null;
}

/**
 * Sends the captures `seqs` in order, three at a time, and skips those without an intact image.
 * A capture in backoff keeps its worker; one that fails permanently ends it, and the others go on.
 */
export async function sendCaptures(
  run: UploadRun,
  seqs: readonly number[],
  onCaptureDone?: (seq: number) => void,
): Promise<void> {
  const { signal, slots } = run;
  const { mediaStore } = run.context;
  const inspectionId = run.inspection.id;
  const prefetchedFileBySeq = new Map<number, Promise<MediaFile | null>>();
  let nextIndex = 0;
  let prefetchIndex = 0;

  async function prefetchCapture(seq: number): Promise<MediaFile | null> {
    // After a failure here, `sendCapture` reads the image again and reports the error.
    const file = await findIntactImage(run, seq).catch(() => null);
    if (file && !signal.aborted) {
      mediaStore.preparePut({ inspectionId, seq }, file);
    }
    return file;
  }

  function takeNextSeq(): number {
    const endIndex = Math.min(nextIndex + 1 + PREFETCH_COUNT, seqs.length);
    for (const seq of seqs.slice(prefetchIndex, endIndex)) {
      prefetchedFileBySeq.set(seq, prefetchCapture(seq));
    }
    prefetchIndex = endIndex;
    return seqs[nextIndex++];
  }

  async function sendCapture(seq: number): Promise<void> {
    const prefetchedFile = prefetchedFileBySeq.get(seq);
    prefetchedFileBySeq.delete(seq);
    const file = (await prefetchedFile) ?? (await findIntactImage(run, seq));
    if (file) {
      await slots.runTransfer('capture', () =>
        mediaStore.put({ inspectionId, seq }, file, () => {}, signal),
      );
    }
  }

  async function runWorker(): Promise<void> {
    while (nextIndex < seqs.length) {
      const seq = takeNextSeq();
      await runWithRetry(run, `capture ${seq}`, () => sendCapture(seq));
      onCaptureDone?.(seq);
    }
  }

  await waitForAll(Array.from({ length: TRANSFER_SLOT_COUNT }, runWorker));
}
