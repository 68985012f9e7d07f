import { decode, encode } from '@googlemaps/polyline-codec';
import { computeDistanceToSegmentM, type LatLng } from './geodesy';

/** Decimal places of every encoded polyline: 0.1 m resolution. */
const POLYLINE_PRECISION = 6;

/** Firestore refuses nested arrays, so lines are stored in the encoded polyline format. */
export function encodePolyline(positions: readonly LatLng[]): string {
  return encode(
    positions.map(({ lat, lng }) => [lat, lng]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(polyline: string): LatLng[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({
    lat,
    lng,
  }));
}

/** Douglas-Peucker: no dropped position is farther than `toleranceM` from the result. */
export function simplifyLine(
  positions: readonly LatLng[],
  toleranceM: number,
): LatLng[] {
  const keptIndexes = new Set([0, positions.length - 1]);
  const ranges = [[0, positions.length - 1]];
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const [startIndex, endIndex] = range;
    let farthestIndex = -1;
    let farthestDistanceM = toleranceM;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const distanceM = computeDistanceToSegmentM(
        positions[index],
        positions[startIndex],
        positions[endIndex],
      );
      if (distanceM > farthestDistanceM) {
        farthestIndex = index;
        farthestDistanceM = distanceM;
      }
    }
    if (farthestIndex !== -1) {
      keptIndexes.add(farthestIndex);
      ranges.push([startIndex, farthestIndex], [farthestIndex, endIndex]);
    }
  }
  return positions.filter((_, index) => keptIndexes.has(index));
}
