import type { RefusalReason, WorkOrder } from '@kerbline/contract';
import {
  buildSyncedRecord,
  dropUnreferencedKeys,
  isCreationCancelled,
  isDeletion,
  listLocalKeys,
  mergeEdits,
  type WorkOrderRecord,
} from '../workOrders/workOrderRecord';

/** Turns the pending edit into `sentMutation`, unless an earlier mutation is unresolved. */
export function prepareMutation(
  record: WorkOrderRecord,
  mutationId: string,
): WorkOrderRecord {
  const { base, sentMutation, pendingEdit, blockReason } = record;
  if (sentMutation || !pendingEdit || blockReason) {
    return record;
  }
  return {
    ...record,
    sentMutation: {
      ...pendingEdit,
      mutationId,
      workOrderId: base.id,
      baseVersion: base.version,
    },
    pendingEdit: null,
  };
}

/**
 * Applies a server copy from a pull or from a mutation's reply. Any newer copy resolves
 * `sentMutation`: it either lists the mutation or has made its `baseVersion` stale.
 */
export function receiveServerCopy(
  record: WorkOrderRecord | undefined,
  serverCopy: WorkOrder,
): WorkOrderRecord {
  if (!record) {
    return buildSyncedRecord(serverCopy);
  }
  if (serverCopy.version <= record.base.version) {
    return record;
  }
  const { sentMutation } = record;
  const isApplied =
    sentMutation !== null &&
    serverCopy.recentMutationIds.includes(sentMutation.mutationId);
  const isOwnVersion =
    isApplied && serverCopy.version === sentMutation.baseVersion + 1;
  const pendingEdit = isApplied
    ? record.pendingEdit
    : mergeEdits(sentMutation, record.pendingEdit);
  const hasEditToKeep = pendingEdit !== null && !isDeletion(pendingEdit);
  if (serverCopy.deletedAt !== null && !hasEditToKeep) {
    return buildSyncedRecord(serverCopy);
  }
  return dropUnreferencedKeys({
    ...record,
    base: serverCopy,
    remoteVersion: isOwnVersion ? record.remoteVersion : serverCopy.version,
    sentMutation: null,
    pendingEdit,
    blockReason: pendingEdit && !isOwnVersion ? 'conflict' : record.blockReason,
  });
}

/** Stops resending the mutation and keeps its changes. */
export function receiveRefusal(
  record: WorkOrderRecord,
  mutationId: string,
  reason: RefusalReason,
): WorkOrderRecord {
  if (
    record.sentMutation?.mutationId !== mutationId ||
    isCreationCancelled(record)
  ) {
    return record;
  }
  return {
    ...record,
    sentMutation: null,
    pendingEdit: mergeEdits(record.sentMutation, record.pendingEdit),
    blockReason: record.blockReason ?? reason,
  };
}

/** The queued attachments that the order still shows. Those of a blocked edit or a deleted order wait. */
export function listSendableKeys(record: WorkOrderRecord): string[] {
  const keys =
    record.blockReason ||
    isDeletion(mergeEdits(record.sentMutation, record.pendingEdit))
      ? []
      : listLocalKeys(record);
  return record.unsentKeys.filter(key => keys.includes(key));
}

export function resolveAttachment(
  record: WorkOrderRecord,
  key: string,
  outcome: 'sent' | 'refused',
): WorkOrderRecord {
  return dropUnreferencedKeys({
    ...record,
    unsentKeys: record.unsentKeys.filter(unsentKey => unsentKey !== key),
    refusedKeys:
      outcome === 'refused' ? [...record.refusedKeys, key] : record.refusedKeys,
  });
}
