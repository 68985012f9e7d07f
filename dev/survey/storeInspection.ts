import { CAPTURE_INTERVAL_M, offsetPosition } from '@kerbline/contract';
import {
  openCaptureLog,
  type CaptureLogContext,
} from '../../src/services/inspections/captureLog';
import type { Inspections } from '../../src/services/inspections/inspections';
import {
  buildInspection,
  type LocalInspection,
} from '../../src/services/inspections/localInspection';
import { createTrackBuilder } from '../../src/services/recording/trackBuilder';
import type { UserContext } from '../../src/services/userContext';
import type { FakeDisk } from '../fakes/FakeDisk';
import { computeBytesSha256 } from '../fakes/FakeFileSystem';
import { buildSampleJpeg } from '../fakes/sampleJpeg';

/** The route turns a corner every 100 m, as in a town. */
const CAPTURES_PER_STREET = 25;

export interface StoredInspectionOptions {
  imageCount: number;
  fields?: Partial<LocalInspection>;
  /** Receives the image files; without it only the records are written. */
  disk?: FakeDisk;
  imageBytes?: Uint8Array;
}

/** Writes a queued inspection as the recorder would, without the drive. */
export function storeInspection(
  context: CaptureLogContext & Pick<UserContext, 'profile'>,
  inspections: Inspections,
  {
    imageCount,
    fields,
    disk,
    imageBytes = buildSampleJpeg(0),
  }: StoredInspectionOptions,
): LocalInspection {
  const nowMs = context.platform.clock.now();
  const inspection = buildInspection(context.profile, '', nowMs);
  const captureLog = openCaptureLog(context, inspection.id);
  const track = createTrackBuilder();
  let position = { lat: 47.16, lng: 9.5 };
  for (let seq = 0; seq < imageCount; seq++) {
    const headingDeg = 90 * (Math.floor(seq / CAPTURES_PER_STREET) % 2);
    position = offsetPosition(position, headingDeg, CAPTURE_INTERVAL_M);
    const capture = {
      ...position,
      seq,
      takenAt: inspection.startedAt + seq * 500,
      headingDeg,
      accuracyM: 5,
      odometerM: (seq + 1) * CAPTURE_INTERVAL_M,
      trackIndex: 0,
      sha256: computeBytesSha256(imageBytes),
      byteCount: imageBytes.length,
      totalByteCount: (seq + 1) * imageBytes.length,
      totalSkippedCount: 0,
      elapsedMs: seq * 500,
    };
    disk?.setFile(captureLog.getImagePath(seq), imageBytes);
    captureLog.writeCapture(capture);
    track.addCapture(capture);
  }
  inspections.saveInspection({
    ...inspection,
    status: 'queued',
    endedAt: inspection.startedAt + imageCount * 500,
    imageCount,
    distanceM: imageCount * CAPTURE_INTERVAL_M,
    localByteCount: imageCount * imageBytes.length,
    trackPolylines: track.encodeLines(),
    ...fields,
  });
  return inspections.getInspection(inspection.id);
}
