import { z } from 'zod';

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface LatLng {
  lat: number;
  lng: number;
}

export const boundsSchema = z.object({
  south: latitudeSchema,
  west: longitudeSchema,
  north: latitudeSchema,
  east: longitudeSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(start: LatLng, end: LatLng): number {
  const latTerm =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm =
    Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngWeight =
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
    Math.cos(end.lat * RADIANS_PER_DEGREE);
  return (
    2 *
    EARTH_RADIUS_M *
    Math.asin(Math.min(1, Math.sqrt(latTerm + lngWeight * lngTerm)))
  );
}

/** Offset of `position` on the tangent plane at `origin`; accurate within a few kilometres. */
function computeOffsetM(
  origin: LatLng,
  position: LatLng,
): { eastM: number; northM: number } {
  return {
    eastM:
      (position.lng - origin.lng) *
      METRES_PER_DEGREE *
      Math.cos(origin.lat * RADIANS_PER_DEGREE),
    northM: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** Bearing to a nearby position, clockwise from north, in [0, 360). */
export function computeBearingDeg(start: LatLng, end: LatLng): number {
  const { eastM, northM } = computeOffsetM(start, end);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The position `distanceM` from `start` along `bearingDeg`; accurate within a few kilometres. */
export function offsetPosition(
  start: LatLng,
  bearingDeg: number,
  distanceM: number,
): LatLng {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const distanceDeg = distanceM / METRES_PER_DEGREE;
  return {
    lat: start.lat + distanceDeg * Math.cos(bearing),
    lng:
      start.lng +
      (distanceDeg * Math.sin(bearing)) /
        Math.cos(start.lat * RADIANS_PER_DEGREE),
  };
}

export function interpolatePosition(
  start: LatLng,
  end: LatLng,
  fraction: number,
): LatLng {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

/** Distance from `position` to the nearest point of the line segment from `start` to `end`. */
export function computeDistanceToSegmentM(
  position: LatLng,
  start: LatLng,
  end: LatLng,
): number {
  const point = computeOffsetM(start, position);
  const segment = computeOffsetM(start, end);
  const squaredLength = segment.eastM ** 2 + segment.northM ** 2;
  const dotProduct =
    point.eastM * segment.eastM + point.northM * segment.northM;
  const fraction =
    squaredLength === 0
      ? 0
      : Math.max(0, Math.min(1, dotProduct / squaredLength));
  return Math.hypot(
    point.eastM - segment.eastM * fraction,
    point.northM - segment.northM * fraction,
  );
}

/** Returns null when `positions` is empty. */
export function computeBounds(positions: readonly LatLng[]): Bounds | null {
  if (positions.length === 0) {
    return null;
  }
  const bounds = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lng } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function isWithinBounds({ lat, lng }: LatLng, bounds: Bounds): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}
