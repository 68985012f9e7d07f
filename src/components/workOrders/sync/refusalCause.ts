import type { WorkOrderRecord } from '../../../services/workOrders/workOrderRecord';

/** Selects the message for a record whose sync state is `refused`. */
export function getRefusalCause({
  blockReason,
}: WorkOrderRecord): 'attachment' | 'forbidden' | 'notFound' | 'invalid' {
  switch (blockReason) {
    case null:
      return 'attachment';
    case 'forbidden':
      return 'forbidden';
    case 'not_found':
      return 'notFound';
    default:
      return 'invalid';
  }
}
