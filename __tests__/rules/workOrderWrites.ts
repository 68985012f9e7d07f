import { serverTimestamp } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { writeWorkOrder } from '../../dev/seed/workOrders';
import { buildWorkOrder } from '../../dev/workOrders/fixtures';
import type { CallerName } from '../functions/callers';
import type { RulesHarness } from './rulesHarness';

export function buildOrder(harness: RulesHarness, overrides = {}) {
  const { orgId, userId } = harness.callers.owner;
  return buildWorkOrder({
    id: randomUUID(),
    orgId,
    createdBy: userId,
    recentMutationIds: ['first'],
    ...overrides,
  });
}

export async function storeOrder(harness: RulesHarness, overrides = {}) {
  const order = buildOrder(harness, overrides);
  await writeWorkOrder(harness.serverDatabase, order);
  return order;
}

export function getOrderRef(
  harness: RulesHarness,
  name: CallerName,
  id: string,
) {
  return harness.getDatabase(name).doc(`workOrders/${id}`);
}

export function createOrderAs(
  harness: RulesHarness,
  name: CallerName,
  order,
  id = order.id,
) {
  return getOrderRef(harness, name, id).set({
    serverUpdatedAt: serverTimestamp(),
    ...order,
  });
}

export function updateOrderAs(
  harness: RulesHarness,
  name: CallerName,
  order,
  changes,
) {
  return getOrderRef(harness, name, order.id).update({
    version: order.version + 1,
    updatedBy: harness.callers[name]?.userId ?? order.createdBy,
    serverUpdatedAt: serverTimestamp(),
    ...changes,
  });
}
