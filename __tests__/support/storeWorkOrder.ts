import type { Profile, WorkOrder } from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { writeWorkOrder } from '../../dev/seed/workOrders';
import { buildWorkOrder } from '../../dev/workOrders/fixtures';

/** Writes a new order of `owner` without the rules. */
export async function storeWorkOrder(
  firestore: Firestore,
  owner: Profile,
  overrides: Partial<WorkOrder> = {},
) {
  const order = buildWorkOrder({
    id: randomUUID(),
    orgId: owner.orgId,
    createdBy: owner.userId,
    ...overrides,
  });
  await writeWorkOrder(firestore, order);
  return order;
}
