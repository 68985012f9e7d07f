import {
  applyEdit,
  buildAttachmentKey,
  buildNewWorkOrder,
  buildWorkOrderContent,
  WORK_ORDER_PRIORITIES,
  workOrderSchema,
  type WorkOrder,
  type WorkOrderChanges,
} from '@kerbline/contract';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { v5 as uuidV5 } from 'uuid';
import { getStreetPosition } from '../world/town';
import type { MemberName } from './organisations';
import type { SeedContext } from './seedContext';
import { SAMPLE_ORDERS, type SampleOrder } from './workOrdersData';

const MINUTE_MS = 60_000;
const CREATION_INTERVAL_MS = 1433 * MINUTE_MS;
const EDIT_INTERVAL_MS = 47 * MINUTE_MS;

/** Writes `order` without the rules or a version check. The server's trigger records the history event. */
export async function writeWorkOrder(
  firestore: Firestore,
  order: WorkOrder,
): Promise<void> {
  await firestore
    .doc(`workOrders/${order.id}`)
    .set({ ...order, serverUpdatedAt: FieldValue.serverTimestamp() });
}

function buildNextVersion(
  order: WorkOrder,
  changes: WorkOrderChanges,
  userId: string,
  editedAt: number,
): WorkOrder {
  return {
    ...applyEdit(order, { changes, editedAt }, userId),
    version: order.version + 1,
  };
}

async function seedWorkOrder(
  { firestore, organisation, nowMs, storePhoto }: SeedContext,
  [
    title,
    category,
    priority,
    street,
    fraction,
    owner,
    details = {},
  ]: SampleOrder,
  index: number,
): Promise<void> {
  const {
    description,
    photoCount = 0,
    assignee,
    isStarted,
    completionNote,
  } = details;
  const { id: orgId, members } = organisation;
  const createdBy = members[owner].userId;
  const photoKeys = Array.from({ length: photoCount }, () =>
    buildAttachmentKey(orgId, createdBy, `${randomUUID()}.jpg`),
  );
  await Promise.all(photoKeys.map(key => storePhoto(key, category)));

  const createdAt = nowMs - index * CREATION_INTERVAL_MS - 4 * EDIT_INTERVAL_MS;
  let order = buildNewWorkOrder(
    { id: uuidV5(`order-${index}`, orgId), orgId, createdBy, createdAt },
    buildWorkOrderContent({
      title,
      description,
      category,
      priority,
      photoKeys,
      ...getStreetPosition(street, fraction),
    }),
  );

  async function writeEdit(
    member: MemberName,
    changes: WorkOrderChanges,
  ): Promise<void> {
    order = buildNextVersion(
      order,
      changes,
      members[member].userId,
      createdAt + order.version * EDIT_INTERVAL_MS,
    );
    await writeWorkOrder(firestore, order);
  }

  await writeEdit(owner, {});
  if (assignee) {
    await writeEdit('admin', { assigneeId: members[assignee].userId });
  }
  if (isStarted) {
    await writeEdit(assignee ?? owner, { status: 'in_progress' });
  }
  if (completionNote) {
    await writeEdit(assignee ?? owner, { status: 'done', completionNote });
  }
}

/** The ids are `<orgId>-order-1` and so on, in the order of `SAMPLE_ORDERS`. */
export async function seedWorkOrders(context: SeedContext): Promise<void> {
  await Promise.all(
    SAMPLE_ORDERS.map((sample, index) => seedWorkOrder(context, sample, index)),
  );
}

/** Saves a new version as an admin in the web system would. By default it moves to the next priority. */
export async function editWorkOrderAsWebSystem(
  firestore: Firestore,
  orderId: string,
  adminUserId: string,
  changes?: WorkOrderChanges,
): Promise<void> {
  const reference = firestore.doc(`workOrders/${orderId}`);
  await firestore.runTransaction(async transaction => {
    const order = workOrderSchema.parse(
      (await transaction.get(reference)).data(),
    );
    const nextIndex =
      (WORK_ORDER_PRIORITIES.indexOf(order.priority) + 1) %
      WORK_ORDER_PRIORITIES.length;
    transaction.update(reference, {
      ...buildNextVersion(
        order,
        changes ?? { priority: WORK_ORDER_PRIORITIES[nextIndex] },
        adminUserId,
        Date.now(),
      ),
      serverUpdatedAt: FieldValue.serverTimestamp(),
    });
  });
}
