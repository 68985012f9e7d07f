import type { WorkOrder } from '@kerbline/contract';
import type { Roads } from '../roads/roads';
import {
  formatTimestamp,
  roundCoordinate,
  toCoordinates,
  type FeatureTable,
} from './featureTable';

/** An order that needs placement has no geometry, coordinates or road name. */
export function buildWorkOrderTable(
  orders: readonly WorkOrder[],
  roads: Pick<Roads, 'findRoadName'>,
): FeatureTable<WorkOrder> {
  return {
    rows: orders,
    columns: {
      id: order => order.id,
      title: order => order.title,
      category: order => order.category,
      priority: order => order.priority,
      status: order => order.status,
      road_name: order =>
        order.needsPlacement ? null : roads.findRoadName(order),
      description: order => order.description,
      created_at: order => formatTimestamp(order.createdAt),
      updated_at: order => formatTimestamp(order.updatedAt),
      completed_at: order => formatTimestamp(order.completedAt),
      completion_note: order => order.completionNote,
      latitude: order =>
        order.needsPlacement ? null : roundCoordinate(order.lat),
      longitude: order =>
        order.needsPlacement ? null : roundCoordinate(order.lng),
    },
    getGeometry: order =>
      order.needsPlacement
        ? null
        : { type: 'Point', coordinates: toCoordinates(order) },
  };
}
