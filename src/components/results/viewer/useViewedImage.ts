import type { CaptureRef, DamageRating, LatLng } from '@kerbline/contract';
import { useSegmentRatings, type Loadable } from '../../../hooks/useResults';
import { listCapturePositions } from '../../../services/results/capturePoints';
import { sortRatings } from '../../../services/results/damage';
import {
  getMidpoint,
  type SegmentLine,
} from '../../../services/results/gradedLines';
import {
  findAdjacentImage,
  findWorstImageIndex,
  type ImageSelection,
} from '../../../services/results/imageSelection';

export interface ViewedImage {
  line: SegmentLine;
  imageIndex: number;
  position: LatLng;
  /** Null on a segment without images. */
  captureRef: CaptureRef | null;
  /** The ratings that choose the segment's worst image are still loading. */
  isUndecided: boolean;
  /** The ratings of this image, most severe first. */
  ratings: Loadable<DamageRating[]>;
  previous: ImageSelection | null;
  next: ImageSelection | null;
}

export function useViewedImage(
  lines: readonly SegmentLine[] | undefined,
  selection: ImageSelection | null,
): ViewedImage | null {
  const line = selection && lines ? lines[selection.segmentIndex] : null;
  const segmentRatings = useSegmentRatings(line);
  if (!lines || !selection || !line) {
    return null;
  }
  const imageIndex =
    selection.imageIndex ??
    findWorstImageIndex(line, segmentRatings.value ?? []);
  const seq = line.segment.seqs.at(imageIndex);
  return {
    line,
    imageIndex,
    position: listCapturePositions(line).at(imageIndex) ?? getMidpoint(line),
    captureRef:
      seq === undefined ? null : { inspectionId: line.inspectionId, seq },
    isUndecided:
      selection.imageIndex === null && segmentRatings.status === 'loading',
    ratings: {
      ...segmentRatings,
      value:
        segmentRatings.value &&
        sortRatings(segmentRatings.value.filter(rating => rating.seq === seq)),
    },
    previous: findAdjacentImage(lines, line.index, imageIndex, -1),
    next: findAdjacentImage(lines, line.index, imageIndex, 1),
  };
}
