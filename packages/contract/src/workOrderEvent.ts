import { z } from 'zod';
import { epochMsSchema, idSchema } from './identifiers';
import {
  diffFields,
  listFields,
  phoneTimeSchema,
  pickFields,
  workOrderFieldsSchema,
  type WorkOrder,
} from './workOrder';

/** `workOrders/{id}/events/{version}`: one write of the order, recorded by the server. */
export const workOrderEventSchema = z.object({
  orgId: idSchema,
  version: z.number().int().positive(),
  kind: z.enum(['created', 'updated']),
  userId: idSchema,
  /** When the user made the change, by the phone's clock, and never after `recordedAt`. */
  editedAt: phoneTimeSchema,
  /** When the change reached the server, by the server's clock. */
  recordedAt: epochMsSchema,
  /** The changed fields only; empty for kind `created`. */
  before: workOrderFieldsSchema.partial(),
  after: workOrderFieldsSchema.partial(),
});
export type WorkOrderEvent = z.infer<typeof workOrderEventSchema>;

/** `previous` is null when the write created the order. */
export function buildWorkOrderEvent(
  previous: WorkOrder | null,
  current: WorkOrder,
  recordedAt: number,
): WorkOrderEvent {
  const after = previous ? diffFields(previous, current) : {};
  return {
    orgId: current.orgId,
    version: current.version,
    kind: previous ? 'updated' : 'created',
    userId: current.updatedBy,
    editedAt: Math.min(
      previous ? current.updatedAt : current.createdAt,
      recordedAt,
    ),
    recordedAt,
    before: pickFields(previous ?? {}, listFields(after)),
    after,
  };
}
