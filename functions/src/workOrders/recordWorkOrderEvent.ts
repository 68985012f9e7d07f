import { buildWorkOrderEvent, workOrderSchema } from '@kerbline/contract';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { CloudFunction } from 'firebase-functions';
import {
  onDocumentWritten,
  type Change,
  type FirestoreEvent,
} from 'firebase-functions/firestore';
import * as logger from 'firebase-functions/logger';
import type { FunctionDependencies } from '../dependencies';
import { recordDroppedAttachments } from '../media/orphanedAttachments';
import { describeFirstIssue } from '../validation';

export type WorkOrderEventTrigger = CloudFunction<
  FirestoreEvent<Change<DocumentSnapshot> | undefined, { workOrderId: string }>
>;

/** The event's id is the order's version, so a repeated or reordered delivery writes the same document. */
async function recordWorkOrderEvent(
  firestore: Firestore,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  if (!after.updateTime) {
    return;
  }
  const current = workOrderSchema.safeParse(after.data());
  if (!current.success) {
    logger.error('work order is malformed, so phones skip it', {
      workOrderId: after.id,
      detail: describeFirstIssue(current.error),
    });
    return;
  }
  const { version } = current.data;
  const previous = workOrderSchema.safeParse(before.data()).data ?? null;
  if (version <= (previous?.version ?? 0)) {
    logger.warn(
      'work order was written without raising its version, so phones ignore the write',
      {
        workOrderId: after.id,
        version,
      },
    );
    return;
  }
  await firestore
    .doc(`workOrders/${after.id}/events/${version}`)
    .set(
      buildWorkOrderEvent(previous, current.data, after.updateTime.toMillis()),
    );
}

/** A trigger sees every route: the owner's transaction, `updateWorkOrder` and the web system. */
export function defineWorkOrderEventTrigger(
  dependencies: FunctionDependencies,
): WorkOrderEventTrigger {
  return onDocumentWritten(
    {
      document: 'workOrders/{workOrderId}',
      region: dependencies.region,
      retry: true,
      memory: '512MiB',
      cpu: 1,
      concurrency: 80,
      maxInstances: 10,
      timeoutSeconds: 60,
    },
    async ({ data: change }) => {
      if (change) {
        await recordWorkOrderEvent(dependencies.firestore, change);
        await recordDroppedAttachments(dependencies, change);
      }
    },
  );
}
