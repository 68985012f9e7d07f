import { RADIANS_PER_DEGREE, type LatLng } from '@kerbline/contract';
import type { MapTarget, MapViewport } from './map';

export const TILE_SIZE = 256;
/** The margin, in points, between fitted bounds and the edge of the map. */
const FIT_MARGIN = 32;
/** Keeps the surroundings visible when the bounds are a single position. */
const MAX_FIT_ZOOM = 18;

export interface MapSize {
  width: number;
  height: number;
}

/** Web Mercator coordinates from 0 to 1, with the origin in the north-west. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectPosition({ lat, lng }: LatLng): WorldPoint {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

function unprojectPoint({ x, y }: WorldPoint): LatLng {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: Math.max(-180, Math.min(180, (x - 0.5) * 360)),
  };
}

function resolveTarget(
  target: MapTarget,
  { width, height }: MapSize,
): { center: WorldPoint; zoom: number } {
  if ('center' in target) {
    return { center: projectPosition(target.center), zoom: target.zoom };
  }
  const { north, west, south, east } = target.bounds;
  const start = projectPosition({ lat: north, lng: west });
  const end = projectPosition({ lat: south, lng: east });
  const worldSize = Math.min(
    Math.max(1, width - 2 * FIT_MARGIN) / (end.x - start.x),
    Math.max(1, height - 2 * FIT_MARGIN) / (end.y - start.y),
  );
  return {
    center: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / TILE_SIZE)),
  };
}

/** The viewport that shows `target` in an area of `size` points. */
export function computeViewport(target: MapTarget, size: MapSize): MapViewport {
  const { center, zoom } = resolveTarget(target, size);
  const worldSize = TILE_SIZE * 2 ** zoom;
  const offsetX = size.width / worldSize / 2;
  const offsetY = size.height / worldSize / 2;
  const start = unprojectPoint({
    x: center.x - offsetX,
    y: center.y - offsetY,
  });
  const end = unprojectPoint({ x: center.x + offsetX, y: center.y + offsetY });
  return {
    bounds: {
      north: start.lat,
      west: start.lng,
      south: end.lat,
      east: end.lng,
    },
    zoom,
  };
}

/** The zoom at which `longitudeSpanDeg` fills `width` points. */
export function computeZoom(longitudeSpanDeg: number, width: number): number {
  return Math.log2((width * 360) / (longitudeSpanDeg * TILE_SIZE));
}
