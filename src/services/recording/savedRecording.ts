import { getChunkCount } from '@kerbline/contract';
import type { Clock } from '../../platform/clock/clock';
import { waitForTimeout } from '../../platform/clock/timers';
import { openCaptureLog, type CaptureLog } from '../inspections/captureLog';
import type { CaptureRecord } from '../inspections/captureRecord';
import type { LocalInspection } from '../inspections/localInspection';
import type { SurveyContext } from '../surveyContext';
import { createTrackBuilder, type TrackBuilder } from './trackBuilder';

/** What a recording has saved so far. */
export interface SavedRecording {
  captureLog: CaptureLog;
  imageCount: number;
  /** The last readable record, which holds the running totals. */
  lastCapture: CaptureRecord | null;
  track: TrackBuilder;
}

/** Reads about 18 records, whatever the image count. The track stays empty until `restoreTrack`. */
export function openSavedRecording(
  context: SurveyContext,
  inspectionId: string,
): SavedRecording {
  const captureLog = openCaptureLog(context, inspectionId);
  const imageCount = captureLog.countCaptures();
  let lastCapture: CaptureRecord | null = null;
  for (let seq = imageCount - 1; seq >= 0 && !lastCapture; seq--) {
    lastCapture = captureLog.readCapture(seq);
  }
  return { captureLog, imageCount, lastCapture, track: createTrackBuilder() };
}

/** Reads every capture, yielding between chunks so that the screen stays responsive. */
export async function restoreTrack(
  { captureLog, imageCount, track }: SavedRecording,
  clock: Clock,
): Promise<void> {
  for (let index = 0; index < getChunkCount(imageCount); index++) {
    if (index > 0) {
      await waitForTimeout(clock, 0);
    }
    captureLog.readChunk(index).forEach(track.addCapture);
  }
}

/** The fields of the inspection that follow from its captures. */
export function summarizeRecording({
  imageCount,
  lastCapture,
}: SavedRecording): Pick<
  LocalInspection,
  'imageCount' | 'distanceM' | 'skippedCount' | 'localByteCount' | 'endedAt'
> {
  return {
    imageCount,
    distanceM: lastCapture?.odometerM ?? 0,
    skippedCount: lastCapture?.totalSkippedCount ?? 0,
    localByteCount: lastCapture?.totalByteCount ?? 0,
    endedAt: lastCapture?.takenAt ?? null,
  };
}
