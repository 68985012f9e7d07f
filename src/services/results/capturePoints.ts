import {
  computeDistanceM,
  isWithinBounds,
  type LatLng,
} from '@kerbline/contract';
import type { MapViewport } from '../../platform/map/map';
import type { SegmentLine } from './gradedLines';

/** From this zoom, captures 4 m apart are about 8 points apart. */
export const MIN_CAPTURE_POINT_ZOOM = 17.5;

export interface CapturePoint {
  index: number;
  position: LatLng;
}

/** In the order of the segment's `seqs`. */
export function listCapturePositions({ positions }: SegmentLine): LatLng[] {
  return positions.slice(1, -1);
}

/** The captures in `viewport`; of more than `maxCount`, those nearest to its centre. */
export function selectCapturePoints(
  positions: readonly LatLng[],
  { bounds, zoom }: MapViewport,
  maxCount: number,
): CapturePoint[] {
  if (zoom < MIN_CAPTURE_POINT_ZOOM) {
    return [];
  }
  const center = {
    lat: (bounds.north + bounds.south) / 2,
    lng: (bounds.east + bounds.west) / 2,
  };
  const points: (CapturePoint & { distanceM: number })[] = [];
  positions.forEach((position, index) => {
    if (isWithinBounds(position, bounds)) {
      points.push({
        index,
        position,
        distanceM: computeDistanceM(center, position),
      });
    }
  });
  return points
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, maxCount);
}
