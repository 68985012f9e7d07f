import { computeBounds, type LatLng } from '@kerbline/contract';
import type { MapTarget } from '../../../platform/map/map';
import type { Roads } from '../../../services/roads/roads';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';

const STREET_ZOOM = 17;
const TOWN_ZOOM = 14;
const WORLD_TARGET: MapTarget = { center: { lat: 40, lng: 0 }, zoom: 2 };

export function buildStreetTarget({ lat, lng }: LatLng): MapTarget {
  return { center: { lat, lng }, zoom: STREET_ZOOM };
}

/** Null when no order has a position. */
export function buildOrdersTarget(
  entries: readonly WorkOrderEntry[],
): MapTarget | null {
  const bounds = computeBounds(
    entries.map(entry => entry.order).filter(order => !order.needsPlacement),
  );
  return bounds && { bounds };
}

/** For a user with neither a position nor an order. */
export function buildAreaTarget(roads: Roads): MapTarget {
  const bounds = roads.getBounds();
  if (!bounds) {
    return WORLD_TARGET;
  }
  const { south, west, north, east } = bounds;
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    zoom: TOWN_ZOOM,
  };
}
