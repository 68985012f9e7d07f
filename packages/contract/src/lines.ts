import {
  computeBounds,
  computeDistanceM,
  computeDistanceToSegmentM,
  interpolatePosition,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type LatLng,
} from './geodesy';
import { decodePolyline } from './polyline';

/** Intersects no other bounds. */
const EMPTY_BOUNDS: Bounds = {
  south: Infinity,
  west: Infinity,
  north: -Infinity,
  east: -Infinity,
};

export interface BoundedLine {
  positions: LatLng[];
  bounds: Bounds;
}

export function decodeLine(polyline: string): BoundedLine {
  const positions = decodePolyline(polyline);
  return { positions, bounds: computeBounds(positions) ?? EMPTY_BOUNDS };
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METRES_PER_DEGREE;
  const lngMargin = Math.min(
    180,
    latMargin / Math.cos(bounds.north * RADIANS_PER_DEGREE),
  );
  return {
    south: bounds.south - latMargin,
    west: bounds.west - lngMargin,
    north: bounds.north + latMargin,
    east: bounds.east + lngMargin,
  };
}

export function buildBoundsAround(
  { lat, lng }: LatLng,
  radiusM: number,
): Bounds {
  return expandBounds(
    { south: lat, west: lng, north: lat, east: lng },
    radiusM,
  );
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north &&
    first.north >= second.south &&
    first.west <= second.east &&
    first.east >= second.west
  );
}

/** Returns null when `lines` have no position. */
export function computeLinesBounds(
  lines: readonly BoundedLine[],
): Bounds | null {
  return computeBounds(
    lines
      .filter(({ positions }) => positions.length > 0)
      .flatMap(({ bounds }) => [
        { lat: bounds.south, lng: bounds.west },
        { lat: bounds.north, lng: bounds.east },
      ]),
  );
}

export function computeLineLengthM(positions: readonly LatLng[]): number {
  let lengthM = 0;
  for (let index = 1; index < positions.length; index++) {
    lengthM += computeDistanceM(positions[index - 1], positions[index]);
  }
  return lengthM;
}

/** Inserts positions until no edge is longer than `maxEdgeM`, and drops repeated positions. */
export function densifyLine(
  positions: readonly LatLng[],
  maxEdgeM: number,
): LatLng[] {
  const result = positions.slice(0, 1);
  for (let index = 1; index < positions.length; index++) {
    const start = positions[index - 1];
    const end = positions[index];
    const stepCount = Math.ceil(computeDistanceM(start, end) / maxEdgeM);
    for (let step = 1; step <= stepCount; step++) {
      result.push(interpolatePosition(start, end, step / stepCount));
    }
  }
  return result;
}

/** The line nearest to `position` within `radiusM`; of equally near lines, the last. */
export function findNearestLine<Line extends BoundedLine>(
  lines: readonly Line[],
  position: LatLng,
  radiusM: number,
): Line | undefined {
  const searchBounds = buildBoundsAround(position, radiusM);
  let nearestLine: Line | undefined;
  let nearestDistanceM = radiusM;
  for (const line of lines) {
    if (!doBoundsIntersect(line.bounds, searchBounds)) {
      continue;
    }
    const { positions } = line;
    for (let index = 1; index < positions.length; index++) {
      const distanceM = computeDistanceToSegmentM(
        position,
        positions[index - 1],
        positions[index],
      );
      if (distanceM <= nearestDistanceM) {
        nearestLine = line;
        nearestDistanceM = distanceM;
      }
    }
  }
  return nearestLine;
}
