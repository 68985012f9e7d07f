import {
  buildNewWorkOrder,
  buildWorkOrderContent,
  offsetPosition,
  WORK_ORDER_CATEGORIES,
  WORK_ORDER_PRIORITIES,
  type LatLng,
  type WorkOrder,
} from '@kerbline/contract';
import { buildSyncedRecord } from '../../src/services/workOrders/workOrderRecord';
import type { WorkOrderEntry } from '../../src/services/workOrders/workOrderRepository';
import { SEED_ORGANISATIONS } from '../seed/organisations';
import { createRandom } from '../world/random';

export const {
  driver: OWNER,
  worker: COLLEAGUE,
  admin: ADMIN,
} = SEED_ORGANISATIONS[0].members;
export const CITY_CENTER: LatLng = { lat: 42.33, lng: -71.08 };

const CREATED_AT = Date.UTC(2027, 0, 4, 9);
const CITY_RADIUS_M = 9000;
const PLACEHOLDER_POSITION_FRACTION = 0.045;
const DONE_FRACTION = 0.7;

/** An open order of `OWNER` at version 1. */
export function buildWorkOrder(overrides: Partial<WorkOrder> = {}): WorkOrder {
  const order = buildNewWorkOrder(
    {
      id: 'order',
      orgId: OWNER.orgId,
      createdBy: overrides.createdBy ?? OWNER.userId,
      createdAt: CREATED_AT,
    },
    buildWorkOrderContent({
      title: 'Pothole',
      category: 'pothole',
      ...CITY_CENTER,
    }),
  );
  const completion =
    overrides.status === 'done'
      ? { completedAt: CREATED_AT, completedBy: order.createdBy }
      : {};
  return { ...order, version: 1, ...completion, ...overrides };
}

export function buildEntry(order: WorkOrder): WorkOrderEntry {
  return { order, syncState: 'synced', record: buildSyncedRecord(order) };
}

/** A city's year: denser towards the centre, mostly done, and some on one placeholder position. */
export function generateCityOrders(orderCount: number): WorkOrder[] {
  const random = createRandom(1);
  const pickValue = <Value>(values: readonly Value[]): Value =>
    values[Math.floor(random(0, values.length))];
  return Array.from({ length: orderCount }, (_, index) => {
    const category = pickValue(WORK_ORDER_CATEGORIES);
    const distanceM =
      random() < PLACEHOLDER_POSITION_FRACTION ? 0 : random(0, CITY_RADIUS_M);
    return buildWorkOrder({
      id: `order-${index}`,
      title: `Request ${index}: ${category}`,
      category,
      priority: pickValue(WORK_ORDER_PRIORITIES),
      status: random() < DONE_FRACTION ? 'done' : 'open',
      createdAt: CREATED_AT - Math.floor(random(0, 365 * 86_400_000)),
      ...offsetPosition(CITY_CENTER, random(0, 360), distanceM),
    });
  });
}
