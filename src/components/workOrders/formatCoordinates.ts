import type { LatLng } from '@kerbline/contract';

/** Decimal degrees to about 1 m, with a decimal point in every language, as map apps accept them. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
