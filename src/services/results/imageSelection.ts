import {
  computeDistanceM,
  type DamageRating,
  type LatLng,
} from '@kerbline/contract';
import type { MapViewport } from '../../platform/map/map';
import { listCapturePositions, MIN_CAPTURE_POINT_ZOOM } from './capturePoints';
import { sortRatings } from './damage';
import type { SegmentLine } from './gradedLines';
import { findTappedLine } from './visibleLines';

export interface ImageSelection {
  segmentIndex: number;
  /** An index into the segment's `seqs`. Null selects the image with the segment's worst damage. */
  imageIndex: number | null;
}

/** A tap selects one capture while capture points are shown, and otherwise a segment. */
export function selectTappedImage(
  lines: readonly SegmentLine[],
  position: LatLng,
  viewport: MapViewport,
): ImageSelection | null {
  const line = findTappedLine(lines, position, viewport);
  if (!line) {
    return null;
  }
  const distancesM = listCapturePositions(line).map(capture =>
    computeDistanceM(capture, position),
  );
  const isCaptureTapped =
    viewport.zoom >= MIN_CAPTURE_POINT_ZOOM && distancesM.length > 0;
  return {
    segmentIndex: line.index,
    imageIndex: isCaptureTapped
      ? distancesM.indexOf(Math.min(...distancesM))
      : null,
  };
}

export function findWorstImageIndex(
  { segment }: SegmentLine,
  ratings: readonly DamageRating[],
): number {
  return ratings.length > 0
    ? segment.seqs.indexOf(sortRatings(ratings)[0].seq)
    : 0;
}

/** The next or previous image along the road, past any segment without images; null at the end. */
export function findAdjacentImage(
  lines: readonly SegmentLine[],
  segmentIndex: number,
  imageIndex: number,
  step: 1 | -1,
): { segmentIndex: number; imageIndex: number } | null {
  if (lines[segmentIndex].segment.seqs[imageIndex + step] !== undefined) {
    return { segmentIndex, imageIndex: imageIndex + step };
  }
  for (
    let index = segmentIndex + step;
    index >= 0 && index < lines.length;
    index += step
  ) {
    const imageCount = lines[index].segment.seqs.length;
    if (imageCount > 0) {
      return {
        segmentIndex: index,
        imageIndex: step === 1 ? 0 : imageCount - 1,
      };
    }
  }
  return null;
}
