import { z } from 'zod';
import { idSchema } from './identifiers';
import type { Profile } from './membership';
import {
  diffFields,
  listAttachmentKeys,
  listFields,
  MAX_RECENT_MUTATION_COUNT,
  NO_COMPLETION,
  phoneTimeSchema,
  workOrderAdminFieldsSchema,
  workOrderChangesSchema,
  workOrderContentSchema,
  type WorkOrder,
  type WorkOrderChanges,
  type WorkOrderField,
  type WorkOrderStatus,
} from './workOrder';

export type WorkOrderActor = Pick<Profile, 'userId' | 'orgId' | 'role'>;

export const workOrderEditSchema = z.object({
  changes: workOrderChangesSchema,
  /** By the phone's clock. It is displayed, and never decides an order of events. */
  editedAt: phoneTimeSchema,
});
export type WorkOrderEdit = z.infer<typeof workOrderEditSchema>;

/** An edit as it is sent. Sending it again has no further effect. */
export const workOrderMutationSchema = workOrderEditSchema
  .extend({
    mutationId: idSchema,
    workOrderId: idSchema,
    /** The version that the edit was made on. */
    baseVersion: z.number().int().nonnegative(),
  })
  .strict();
export type WorkOrderMutation = z.infer<typeof workOrderMutationSchema>;

export interface WorkOrderCallables {
  updateWorkOrder: {
    request: WorkOrderMutation;
    /** The current order. The mutation took effect if `recentMutationIds` lists it. */
    response: { workOrder: WorkOrder };
  };
}

/** The statuses in which each user action is offered. The server accepts the net result of several. */
export const SOURCE_STATUSES_BY_ACTION: Record<
  'start' | 'markDone' | 'reopen',
  readonly WorkOrderStatus[]
> = {
  start: ['open'],
  markDone: ['open', 'in_progress'],
  reopen: ['done'],
};

export function canEditContent(
  order: WorkOrder,
  actor: WorkOrderActor,
): boolean {
  return (
    actor.role === 'admin' ||
    actor.userId === order.createdBy ||
    actor.userId === order.assigneeId
  );
}

function canChangeField(
  order: WorkOrder,
  actor: WorkOrderActor,
  field: WorkOrderField,
): boolean {
  if (field in workOrderAdminFieldsSchema.shape) {
    return actor.role === 'admin';
  }
  return (
    !(field in workOrderContentSchema.shape) || canEditContent(order, actor)
  );
}

/** Whether the rules let `actor` write `changes` in a transaction; if not, `updateWorkOrder` decides. */
export function canWriteDirectly(
  order: WorkOrder,
  changes: WorkOrderChanges,
  actor: WorkOrderActor,
): boolean {
  return (
    actor.userId === order.createdBy &&
    !listFields(changes).some(
      field => field in workOrderAdminFieldsSchema.shape,
    )
  );
}

/** Overlays `edit` on `order` and derives the author and completion fields. It checks nothing. */
export function applyEdit(
  order: WorkOrder,
  { changes, editedAt }: WorkOrderEdit,
  userId: string,
): WorkOrder {
  const edited = {
    ...order,
    ...changes,
    updatedAt: editedAt,
    updatedBy: userId,
  };
  if (edited.status !== 'done') {
    return { ...edited, ...NO_COMPLETION, completedBy: null };
  }
  const isNewCompletion =
    order.status !== 'done' ||
    listFields(diffFields(order, changes)).some(
      field => field in NO_COMPLETION,
    );
  return isNewCompletion
    ? {
        ...edited,
        completedAt: edited.completedAt ?? editedAt,
        completedBy: userId,
      }
    : edited;
}

export type MutationResult =
  /** Write `workOrder`. */
  | { outcome: 'applied'; workOrder: WorkOrder }
  /** Write nothing; `workOrder` is the current order. */
  | { outcome: 'duplicate' | 'conflict'; workOrder: WorkOrder }
  | {
      outcome: 'refused';
      reason: 'forbidden' | 'invalid_request' | 'invalid_state';
      message: string;
    };

/** The version check and validation that the owner's transaction and `updateWorkOrder` share. */
export function applyMutation(
  current: WorkOrder,
  mutation: WorkOrderMutation,
  actor: WorkOrderActor,
): MutationResult {
  const { mutationId, baseVersion, changes } = mutation;
  if (current.recentMutationIds.includes(mutationId)) {
    return { outcome: 'duplicate', workOrder: current };
  }
  if (baseVersion < current.version) {
    return { outcome: 'conflict', workOrder: current };
  }
  if (baseVersion > current.version) {
    const message = `baseVersion ${baseVersion} is ahead of version ${current.version}`;
    return { outcome: 'refused', reason: 'invalid_request', message };
  }
  if (current.deletedAt !== null) {
    const message = `work order ${current.id} is deleted`;
    return { outcome: 'refused', reason: 'invalid_state', message };
  }
  const forbiddenField = listFields(changes).find(
    field => !canChangeField(current, actor, field),
  );
  if (forbiddenField) {
    const message = `user ${actor.userId} may not change ${forbiddenField} of work order ${current.id}`;
    return { outcome: 'refused', reason: 'forbidden', message };
  }
  const foreignKey = listAttachmentKeys(changes).find(
    key => !key.startsWith(`attachments/${current.orgId}/`),
  );
  if (foreignKey) {
    const message = `attachment ${foreignKey} is outside organisation ${current.orgId}`;
    return { outcome: 'refused', reason: 'forbidden', message };
  }
  return {
    outcome: 'applied',
    workOrder: {
      ...applyEdit(current, mutation, actor.userId),
      version: current.version + 1,
      recentMutationIds: [...current.recentMutationIds, mutationId].slice(
        -MAX_RECENT_MUTATION_COUNT,
      ),
    },
  };
}
