import {
  applyMutation,
  userSchema,
  workOrderSchema,
  type CallableResponse,
  type User,
  type WorkOrderMutation,
} from '@kerbline/contract';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { Refusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { describeFirstIssue } from '../validation';

function assertAssignable(assignee: DocumentSnapshot, orgId: string): void {
  const user = userSchema.safeParse(assignee.data()).data;
  if (user?.orgId !== orgId || user.isDisabled) {
    throw new Refusal(
      'invalid_request',
      `assigneeId ${assignee.id} is not an active member of organisation ${orgId}`,
    );
  }
}

/** Applies a mutation that the rules do not let `member` write directly. A stale or repeated one writes nothing. */
export function updateWorkOrder(
  { firestore }: Pick<FunctionDependencies, 'firestore'>,
  { id: userId, orgId, role }: Pick<User, 'id' | 'orgId' | 'role'>,
  mutation: WorkOrderMutation,
): Promise<CallableResponse<'updateWorkOrder'>> {
  const reference = firestore.doc(`workOrders/${mutation.workOrderId}`);
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    // Another organisation's order is indistinguishable from a missing one.
    if (snapshot.get('orgId') !== orgId) {
      throw new Refusal('not_found', `${reference.path} does not exist`);
    }
    const current = workOrderSchema.safeParse(snapshot.data());
    if (!current.success) {
      throw new Refusal(
        'invalid_state',
        `${reference.path} is malformed: ${describeFirstIssue(current.error)}`,
      );
    }
    const result = applyMutation(current.data, mutation, {
      userId,
      orgId,
      role,
    });
    if (result.outcome === 'refused') {
      throw new Refusal(result.reason, result.message);
    }
    if (result.outcome === 'applied') {
      const { assigneeId } = mutation.changes;
      if (assigneeId) {
        assertAssignable(
          await transaction.get(firestore.doc(`users/${assigneeId}`)),
          orgId,
        );
      }
      transaction.update(reference, {
        ...result.workOrder,
        serverUpdatedAt: FieldValue.serverTimestamp(),
      });
    }
    return { workOrder: result.workOrder };
  });
}
