import { MAX_IMAGE_BYTES, MAX_IMAGES_PER_INSPECTION } from '@kerbline/contract';
import type { FileSystem } from '../../platform/files/fileSystem';
import type { CaptureRecord } from '../inspections/captureRecord';
import { describeFile } from '../upload/mediaFile';
import type { SavedRecording } from './savedRecording';
import type { Exposure } from './shutter';
import type { VehicleTracker } from './vehicleTracker';

type CaptureDraft = Exposure &
  Pick<CaptureRecord, 'elapsedMs' | 'totalSkippedCount'>;

/**
 * Persists each image at once with an extrapolated position, and corrects that position when the
 * next fix arrives. An image counts as saved when its record is written.
 */
export interface CaptureWriter {
  getSaved(): SavedRecording;
  /** Resolves to false, and leaves no file, when the image cannot be saved. */
  saveCapture(temporaryPath: string, draft: CaptureDraft): Promise<boolean>;
  /** Call after each fix and each break of the track. */
  finalizePositions(): void;
}

export function createCaptureWriter(
  files: FileSystem,
  tracker: VehicleTracker,
  initial: SavedRecording,
): CaptureWriter {
  const saved = { ...initial };
  const { captureLog, track } = saved;
  const provisionalCaptures: CaptureRecord[] = [];

  function isAwaitingFix({ trackIndex, takenAt }: CaptureRecord): boolean {
    return (
      trackIndex === tracker.getTrackIndex() &&
      takenAt > (tracker.getLastMotion()?.timeMs ?? 0)
    );
  }

  /** The last captures before a break have no later fix and keep their extrapolated position. */
  function correctPosition(capture: CaptureRecord): CaptureRecord {
    if (capture.trackIndex !== tracker.getTrackIndex()) {
      return capture;
    }
    const corrected = { ...capture, ...tracker.getPose(capture.takenAt) };
    try {
      captureLog.writeCapture(corrected);
      return corrected;
    } catch {
      return capture;
    }
  }

  function finalizePositions(): void {
    while (
      provisionalCaptures.length > 0 &&
      !isAwaitingFix(provisionalCaptures[0])
    ) {
      const [capture] = provisionalCaptures.splice(0, 1);
      track.addCapture(correctPosition(capture));
    }
  }

  async function appendCapture(
    path: string,
    draft: CaptureDraft,
  ): Promise<void> {
    const seq = saved.imageCount;
    const file = await describeFile(files, path);
    if (
      !file ||
      file.byteCount > MAX_IMAGE_BYTES ||
      seq >= MAX_IMAGES_PER_INSPECTION
    ) {
      throw new Error(
        `seq ${seq} with byteCount ${file?.byteCount ?? 0} is outside the contract's limits`,
      );
    }
    const capture = {
      ...draft,
      seq,
      sha256: file.sha256,
      byteCount: file.byteCount,
      totalByteCount: (saved.lastCapture?.totalByteCount ?? 0) + file.byteCount,
    };
    captureLog.writeCapture(capture);
    saved.imageCount++;
    saved.lastCapture = capture;
    provisionalCaptures.push(capture);
  }

  return {
    getSaved: () => saved,
    finalizePositions,
    async saveCapture(temporaryPath, draft) {
      const path = captureLog.getImagePath(saved.imageCount);
      try {
        await files.importFile(temporaryPath, path);
        await appendCapture(path, draft);
        return true;
      } catch {
        await Promise.allSettled([
          files.remove(path),
          files.removeTemporaryFile(temporaryPath),
        ]);
        return false;
      }
    },
  };
}
