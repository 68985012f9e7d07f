import {
  buildNewWorkOrder,
  buildWorkOrderContent,
  canEditContent,
  diffFields,
  listFields,
  NO_COMPLETION,
  SOURCE_STATUSES_BY_ACTION,
  workOrderChangesSchema,
  workOrderContentSchema,
  workOrderProgressSchema,
  type WorkOrder,
  type WorkOrderActor,
  type WorkOrderChanges,
  type WorkOrderCompletion,
  type WorkOrderContent,
} from '@kerbline/contract';
import { v4 as createUuid } from 'uuid';
import type { Clock } from '../../platform/clock/clock';
import type { WorkOrderDrafts } from './workOrderDrafts';
import {
  addEdit,
  buildSyncedRecord,
  buildUnsentRecord,
  discardDeletion,
  discardPendingEdit,
  hasSynced,
  isDeletionRefused,
  isNeverSent,
  unblockEdit,
  type WorkOrderRecord,
} from './workOrderRecord';
import type {
  WorkOrderEntry,
  WorkOrderRepository,
} from './workOrderRepository';

export type WorkOrderAction =
  'edit' | 'delete' | keyof typeof SOURCE_STATUSES_BY_ACTION;

/** Without `lat` and `lng`, the order is flagged with `needsPlacement`. */
export type NewWorkOrderValues = Partial<WorkOrderContent> &
  Pick<WorkOrderContent, 'title' | 'category'>;

/** Each call stores its change before it returns. It throws on invalid values, a forbidden action or a storage failure. */
export interface WorkOrderActions {
  /** Returns the new order's id. */
  createWorkOrder(values: NewWorkOrderValues, id?: string): string;
  /** A remote change after `seenVersion`, the version that a form was opened on, makes the edit a conflict. */
  editWorkOrder(
    id: string,
    changes: Partial<WorkOrderContent>,
    seenVersion?: number,
  ): void;
  startWork(id: string): void;
  markDone(
    id: string,
    completion?: WorkOrderCompletion,
    seenVersion?: number,
  ): void;
  reopenWorkOrder(id: string): void;
  deleteWorkOrder(id: string): void;
  /** "Keep mine" or "Try again". Returns the order's id, which is new if the order was deleted remotely. */
  keepLocalEdit(id: string): string;
  /** "Keep server", "Discard", or "Keep order" after a refused deletion. */
  discardLocalEdit(id: string): void;
}

export interface WorkOrderActionsOptions {
  repository: WorkOrderRepository;
  drafts: WorkOrderDrafts;
  actor: WorkOrderActor;
  clock: Clock;
  onEdit(): void;
}

export function isActionAllowed(
  { order, record }: WorkOrderEntry,
  action: WorkOrderAction,
  actor: WorkOrderActor,
): boolean {
  if (order.deletedAt !== null) {
    return false;
  }
  switch (action) {
    case 'edit':
      return canEditContent(order, actor);
    case 'delete':
      return actor.role === 'admin' || !hasSynced(record);
    default:
      return SOURCE_STATUSES_BY_ACTION[action].includes(order.status);
  }
}

function isDeletedRemotely(record: WorkOrderRecord): boolean {
  return record.base.deletedAt !== null || record.blockReason === 'not_found';
}

function removeAttachments(order: WorkOrder, keys: string[]): WorkOrderChanges {
  const { photoKeys, completionPhotoKey, voiceNote } = order;
  return {
    photoKeys: photoKeys.filter(key => !keys.includes(key)),
    completionPhotoKey:
      completionPhotoKey && keys.includes(completionPhotoKey)
        ? null
        : completionPhotoKey,
    voiceNote: voiceNote && keys.includes(voiceNote.key) ? null : voiceNote,
  };
}

export function createWorkOrderActions({
  repository,
  drafts,
  actor,
  clock,
  onEdit,
}: WorkOrderActionsOptions): WorkOrderActions {
  function requireEntry(id: string): WorkOrderEntry {
    const entry = repository.getEntry(id);
    if (!entry) {
      throw new Error(`work order ${id} does not exist`);
    }
    return entry;
  }

  function saveRecord(record: WorkOrderRecord): void {
    repository.saveRecords([record]);
    onEdit();
  }

  function saveChanges(
    { order, record }: WorkOrderEntry,
    values: WorkOrderChanges,
    seenVersion = order.version,
  ): void {
    const changes = diffFields(order, workOrderChangesSchema.parse(values));
    if (listFields(changes).length > 0) {
      saveRecord(
        addEdit(record, { changes, editedAt: clock.now() }, seenVersion),
      );
    }
  }

  function performAction(
    id: string,
    action: WorkOrderAction,
    values: WorkOrderChanges,
    seenVersion?: number,
  ): void {
    const entry = requireEntry(id);
    // A remote change can forbid the action while its form is open. The input is then kept as a conflict.
    const isStale =
      seenVersion !== undefined && entry.record.remoteVersion > seenVersion;
    if (!isStale && !isActionAllowed(entry, action, actor)) {
      throw new Error(
        `action ${action} is not allowed on work order ${id} with status ${entry.order.status}`,
      );
    }
    saveChanges(entry, values, seenVersion);
  }

  function buildRecord(id: string, content: WorkOrderContent): WorkOrderRecord {
    const identity = {
      id,
      orgId: actor.orgId,
      createdBy: actor.userId,
      createdAt: clock.now(),
    };
    return buildUnsentRecord(
      buildNewWorkOrder(identity, workOrderContentSchema.parse(content)),
    );
  }

  /** A tombstone is final, so the user's version continues as a new order of their own. */
  function recreateWorkOrder({ order, record }: WorkOrderEntry): string {
    const id = createUuid();
    saveRecord({
      ...buildRecord(id, order),
      pendingEdit: {
        changes: workOrderProgressSchema.parse(order),
        editedAt: clock.now(),
      },
      unsentKeys: record.unsentKeys,
      refusedKeys: record.refusedKeys,
    });
    discardLocalEdit(order.id);
    return id;
  }

  function discardLocalEdit(id: string): void {
    const entry = requireEntry(id);
    const { order, record } = entry;
    if (record.blockReason === null) {
      saveChanges(entry, removeAttachments(order, record.refusedKeys));
    } else if (record.base.deletedAt !== null) {
      saveRecord(buildSyncedRecord(record.base));
    } else if (isNeverSent(record) || record.blockReason === 'not_found') {
      repository.removeRecord(id);
    } else if (isDeletionRefused(record)) {
      saveRecord(discardDeletion(record));
    } else {
      saveRecord(discardPendingEdit(record));
    }
  }

  return {
    createWorkOrder(values, id = createUuid()) {
      if (repository.getEntry(id)) {
        throw new Error(`work order ${id} already exists`);
      }
      saveRecord(buildRecord(id, buildWorkOrderContent(values)));
      return id;
    },
    editWorkOrder: (id, changes, seenVersion) =>
      performAction(id, 'edit', changes, seenVersion),
    startWork: id => performAction(id, 'start', { status: 'in_progress' }),
    markDone: (id, completion, seenVersion) =>
      performAction(
        id,
        'markDone',
        { ...completion, status: 'done', completedAt: clock.now() },
        seenVersion,
      ),
    reopenWorkOrder: id =>
      performAction(id, 'reopen', { ...NO_COMPLETION, status: 'open' }),
    deleteWorkOrder(id) {
      if (isNeverSent(requireEntry(id).record)) {
        repository.removeRecord(id);
      } else {
        performAction(id, 'delete', { deletedAt: clock.now() });
      }
      drafts.removeOrderDrafts(id);
    },
    keepLocalEdit(id) {
      const entry = requireEntry(id);
      if (isDeletedRemotely(entry.record)) {
        return recreateWorkOrder(entry);
      }
      saveRecord(unblockEdit(entry.record));
      return id;
    },
    discardLocalEdit,
  };
}
