import {
  encodePolyline,
  getChunkIndex,
  interpolatePosition,
  SEGMENT_LENGTH_M,
  type LatLng,
  type Segment,
} from '@kerbline/contract';
import type { Defect } from './defects';
import type { AnalyzedCapture } from './findings';
import { affectsGrade, computeGrade } from './grade';

/** The length of road that one image shows well enough to rate. */
const IMAGE_COVERAGE_M = 10;
/** The road's course between captures that are farther apart is unknown. */
const MAX_CAPTURE_GAP_M = 100;

export interface ChunkedSegment {
  /** The chunk of the segment's first capture. */
  chunkIndex: number;
  segment: Segment;
}

function isContinuous(
  previous: AnalyzedCapture,
  next: AnalyzedCapture,
): boolean {
  const gapM = next.odometerM - previous.odometerM;
  return (
    previous.trackIndex === next.trackIndex &&
    gapM >= 0 &&
    gapM <= MAX_CAPTURE_GAP_M
  );
}

/** Splits `captures` into unbroken tracks, in which the odometer never decreases. */
export function splitIntoTracks(
  captures: readonly AnalyzedCapture[],
): AnalyzedCapture[][] {
  const tracks: AnalyzedCapture[][] = [];
  captures.forEach((capture, index) => {
    if (index === 0 || !isContinuous(captures[index - 1], capture)) {
      tracks.push([]);
    }
    tracks[tracks.length - 1].push(capture);
  });
  return tracks;
}

function interpolateAtOdometer(
  previous: AnalyzedCapture,
  next: AnalyzedCapture,
  odometerM: number,
): LatLng {
  const fraction =
    (odometerM - previous.odometerM) / (next.odometerM - previous.odometerM);
  return interpolatePosition(previous, next, fraction);
}

function groupDefectsBySeq(defects: readonly Defect[]): Map<number, Defect[]> {
  const defectsBySeq = new Map<number, Defect[]>();
  for (const defect of defects) {
    defectsBySeq.set(defect.seq, [
      ...(defectsBySeq.get(defect.seq) ?? []),
      defect,
    ]);
  }
  return defectsBySeq;
}

function hasEnoughUsableImages(
  captures: readonly AnalyzedCapture[],
  lengthM: number,
): boolean {
  const usableCount = captures.filter(
    ({ findings }) => findings?.quality === 'usable',
  ).length;
  return usableCount >= Math.max(1, Math.round(lengthM / IMAGE_COVERAGE_M));
}

/** Cuts one unbroken `track` every 20 m from its first capture, and grades each segment. */
export function buildSegments(
  track: readonly AnalyzedCapture[],
  defects: readonly Defect[],
): ChunkedSegment[] {
  const defectsBySeq = groupDefectsBySeq(defects.filter(affectsGrade));
  const segments: ChunkedSegment[] = [];
  let startPosition: LatLng = track[0];
  let startM = track[0].odometerM;
  let nextIndex = 0;
  while (nextIndex < track.length) {
    const limitM = startM + SEGMENT_LENGTH_M;
    const isLast = track[track.length - 1].odometerM <= limitM;
    const captures: AnalyzedCapture[] = [];
    while (
      nextIndex < track.length &&
      (isLast || track[nextIndex].odometerM < limitM)
    ) {
      captures.push(track[nextIndex++]);
    }
    const latest = track[nextIndex - 1];
    const endM = isLast ? latest.odometerM : limitM;
    const endPosition = isLast
      ? latest
      : interpolateAtOdometer(latest, track[nextIndex], endM);
    const seqs = captures.map(({ seq }) => seq);
    const segmentDefects = seqs.flatMap(seq => defectsBySeq.get(seq) ?? []);
    segments.push({
      chunkIndex: getChunkIndex(seqs[0] ?? latest.seq),
      segment: {
        startM,
        endM,
        grade: hasEnoughUsableImages(captures, endM - startM)
          ? computeGrade(segmentDefects)
          : null,
        polyline: encodePolyline([startPosition, ...captures, endPosition]),
        seqs,
        defectCount: segmentDefects.length,
      },
    });
    startPosition = endPosition;
    startM = endM;
  }
  return segments;
}
