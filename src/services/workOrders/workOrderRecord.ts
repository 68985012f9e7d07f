import {
  applyEdit,
  attachmentKeySchema,
  listAttachmentKeys,
  REFUSAL_REASONS,
  workOrderEditSchema,
  workOrderMutationSchema,
  workOrderSchema,
  type RefusalReason,
  type WorkOrder,
  type WorkOrderEdit,
} from '@kerbline/contract';
import { z } from 'zod';

/** Everything that the phone stores about one order. One storage write replaces it atomically. */
export const workOrderRecordSchema = z.object({
  /** The newest known server copy, or a new order's initial state at version 0. */
  base: workOrderSchema,
  /** The newest version that this phone did not write. */
  remoteVersion: z.number(),
  /** An edit of `base` that may have reached the server. It is resent unchanged until its outcome is known. */
  sentMutation: workOrderMutationSchema.nullable(),
  /** The edits since `sentMutation`, merged. */
  pendingEdit: workOrderEditSchema.nullable(),
  /** Why `pendingEdit` waits for the user's decision. */
  blockReason: z.enum(['conflict', ...REFUSAL_REASONS]).nullable(),
  /** Attachments whose file has not reached the server. */
  unsentKeys: z.array(attachmentKeySchema),
  /** Attachments that the server refused, or whose file is missing. */
  refusedKeys: z.array(attachmentKeySchema),
});
export type WorkOrderRecord = z.infer<typeof workOrderRecordSchema>;

export type SyncState = 'local' | 'synced' | 'conflict' | 'refused';

export function getSyncState(record: WorkOrderRecord): SyncState {
  if (record.blockReason === 'conflict') {
    return 'conflict';
  }
  if (record.blockReason || record.refusedKeys.length > 0) {
    return 'refused';
  }
  return hasSendableEdit(record) || record.unsentKeys.length > 0
    ? 'local'
    : 'synced';
}

export function hasSendableEdit(record: WorkOrderRecord): boolean {
  return (
    record.sentMutation !== null ||
    (record.pendingEdit !== null && record.blockReason === null)
  );
}

/** The order as its user sees it: the local edits over the server copy. */
export function getLocalOrder(
  record: WorkOrderRecord,
  userId: string,
): WorkOrder {
  const edit = mergeEdits(record.sentMutation, record.pendingEdit);
  return edit ? applyEdit(record.base, edit, userId) : record.base;
}

export function buildSyncedRecord(serverCopy: WorkOrder): WorkOrderRecord {
  return {
    base: serverCopy,
    remoteVersion: serverCopy.version,
    sentMutation: null,
    pendingEdit: null,
    blockReason: null,
    unsentKeys: [],
    refusedKeys: [],
  };
}

export function buildUnsentRecord(newOrder: WorkOrder): WorkOrderRecord {
  return {
    ...buildSyncedRecord(newOrder),
    pendingEdit: { changes: {}, editedAt: newOrder.createdAt },
    unsentKeys: listAttachmentKeys(newOrder),
  };
}

function mergeEdits(
  earlier: WorkOrderEdit | null,
  later: WorkOrderEdit | null,
): WorkOrderEdit | null {
  const latest = later ?? earlier;
  return (
    latest && {
      changes: { ...earlier?.changes, ...later?.changes },
      editedAt: latest.editedAt,
    }
  );
}

function listLocalKeys(record: WorkOrderRecord): string[] {
  return listAttachmentKeys({
    ...record.base,
    ...record.sentMutation?.changes,
    ...record.pendingEdit?.changes,
  });
}

function dropUnreferencedKeys(record: WorkOrderRecord): WorkOrderRecord {
  const keys = listLocalKeys(record);
  // Discarding the edit that removes an attachment restores it, so it stays queued until that edit arrives.
  const restorableKeys = listLocalKeys({ ...record, pendingEdit: null });
  const baseKeys = listAttachmentKeys(record.base);
  return {
    ...record,
    unsentKeys: record.unsentKeys.filter(key =>
      [...keys, ...restorableKeys, ...baseKeys].includes(key),
    ),
    refusedKeys: record.refusedKeys.filter(key => keys.includes(key)),
  };
}

/** The queued attachments that the order still shows. Those of a blocked edit wait with it. */
export function listSendableKeys(record: WorkOrderRecord): string[] {
  const keys = record.blockReason ? [] : listLocalKeys(record);
  return record.unsentKeys.filter(key => keys.includes(key));
}

/** `seenVersion` is the server version that the user saw when starting `edit`. */
export function addEdit(
  record: WorkOrderRecord,
  edit: WorkOrderEdit,
  seenVersion: number,
): WorkOrderRecord {
  const knownKeys = [...listLocalKeys(record), ...record.unsentKeys];
  return dropUnreferencedKeys({
    ...record,
    pendingEdit: mergeEdits(record.pendingEdit, edit),
    blockReason:
      record.remoteVersion > seenVersion ? 'conflict' : record.blockReason,
    unsentKeys: [
      ...record.unsentKeys,
      ...listAttachmentKeys(edit.changes).filter(
        key => !knownKeys.includes(key),
      ),
    ],
  });
}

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
  const hasEditToKeep =
    pendingEdit !== null && pendingEdit.changes.deletedAt === undefined;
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
  if (record.sentMutation?.mutationId !== mutationId) {
    return record;
  }
  return {
    ...record,
    sentMutation: null,
    pendingEdit: mergeEdits(record.sentMutation, record.pendingEdit),
    blockReason: record.blockReason ?? reason,
  };
}

/** "Keep mine" and "Try again": the changed fields will be sent on top of the newest server copy. */
export function unblockEdit(record: WorkOrderRecord): WorkOrderRecord {
  return {
    ...record,
    blockReason: null,
    unsentKeys: [...record.unsentKeys, ...record.refusedKeys],
    refusedKeys: [],
  };
}

/** "Keep server" and "Discard". */
export function discardPendingEdit(record: WorkOrderRecord): WorkOrderRecord {
  return dropUnreferencedKeys({
    ...record,
    pendingEdit: null,
    blockReason: null,
  });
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
