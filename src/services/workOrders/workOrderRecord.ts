import {
  applyEdit,
  attachmentKeySchema,
  listAttachmentKeys,
  listFields,
  pickFields,
  REFUSAL_REASONS,
  workOrderEditSchema,
  workOrderMutationSchema,
  workOrderSchema,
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

export function hasSynced(record: WorkOrderRecord): boolean {
  return record.base.version > 0;
}

export function isNeverSent(record: WorkOrderRecord): boolean {
  return !hasSynced(record) && record.sentMutation === null;
}

export function isDeletion(edit: WorkOrderEdit | null): boolean {
  return edit?.changes.deletedAt !== undefined;
}

/**
 * The order was deleted while its creation was unconfirmed. Nothing of it is sent. The record
 * stays, so that the deletion is sent if a server copy ever shows that the creation arrived.
 */
export function isCreationCancelled(record: WorkOrderRecord): boolean {
  return (
    !hasSynced(record) &&
    record.sentMutation !== null &&
    isDeletion(record.pendingEdit)
  );
}

/** The server has the order, and the user is not an admin. */
export function isDeletionRefused(record: WorkOrderRecord): boolean {
  return (
    hasSynced(record) &&
    record.blockReason === 'forbidden' &&
    isDeletion(record.pendingEdit)
  );
}

/** `synced` means that nothing is left to send or decide. */
export function getSyncState(record: WorkOrderRecord): SyncState {
  if (isCreationCancelled(record)) {
    return 'synced';
  }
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
  return record.sentMutation
    ? !isCreationCancelled(record)
    : record.pendingEdit !== null && record.blockReason === null;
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

export function mergeEdits(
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

export function listLocalKeys(record: WorkOrderRecord): string[] {
  return listAttachmentKeys({
    ...record.base,
    ...record.sentMutation?.changes,
    ...record.pendingEdit?.changes,
  });
}

export function dropUnreferencedKeys(record: WorkOrderRecord): WorkOrderRecord {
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

/** "Keep order": drops only the deletion, so that the edits made before it are still sent. */
export function discardDeletion(record: WorkOrderRecord): WorkOrderRecord {
  const { pendingEdit } = record;
  const fields = listFields(pendingEdit?.changes ?? {}).filter(
    field => field !== 'deletedAt',
  );
  if (!pendingEdit || fields.length === 0) {
    return discardPendingEdit(record);
  }
  const changes = pickFields(pendingEdit.changes, fields);
  return {
    ...record,
    pendingEdit: { ...pendingEdit, changes },
    blockReason: null,
  };
}
