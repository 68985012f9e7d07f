import {
  isDeletionRefused,
  type WorkOrderRecord,
} from '../../../services/workOrders/workOrderRecord';

/** Selects the message for a record whose sync state is `refused`. */
export function getRefusalCause(
  record: WorkOrderRecord,
): 'attachment' | 'deletion' | 'forbidden' | 'notFound' | 'invalid' {
  if (isDeletionRefused(record)) {
    return 'deletion';
  }
  switch (record.blockReason) {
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
