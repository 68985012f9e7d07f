import type { StoreApi } from 'zustand/vanilla';
import type { WorkOrderBackend } from '../../backend/workOrderBackend';
import { createPersistedStore } from '../../store/persistedStore';
import type { ReportStorageProblem } from '../../store/storageProblemStore';
import type { ReadonlyStore } from '../../types/store';
import {
  createAttachmentSync,
  type AttachmentUploads,
} from '../sync/attachmentSync';
import { createSyncScheduler, type SyncStatus } from '../sync/syncScheduler';
import { INITIAL_PULL_STATE, pullStateSchema } from '../sync/workOrderPull';
import type { UserContext } from '../userContext';
import { createAttachmentFiles, type AttachmentFiles } from './attachmentFiles';
import {
  createWorkOrderActions,
  type WorkOrderActions,
} from './workOrderActions';
import { createWorkOrderDrafts, type WorkOrderDrafts } from './workOrderDrafts';
import { isCreationCancelled } from './workOrderRecord';
import {
  createWorkOrderRepository,
  type WorkOrderEntry,
  type WorkOrderRepository,
} from './workOrderRepository';
import {
  createWorkOrderViewStore,
  type WorkOrderView,
} from './workOrderViewStore';

/** A creation that has not reached the server after this time never will. */
const MAX_CREATION_DELAY_MS = 24 * 3_600_000;

/** The signed-in member's work orders. Every change is stored on the phone first and synced later. */
export interface WorkOrderService
  extends
    WorkOrderActions,
    Pick<
      WorkOrderRepository,
      'store' | 'getEntry' | 'getEntries' | 'getUnsentEntries'
    >,
    Pick<
      AttachmentFiles,
      'importAttachment' | 'getMediaUri' | 'sumAttachmentBytes'
    >,
    Pick<WorkOrderBackend, 'fetchEvents' | 'fetchMemberName'> {
  drafts: WorkOrderDrafts;
  view: StoreApi<WorkOrderView>;
  syncStatus: ReadonlyStore<SyncStatus>;
  /** Syncs the records over any connection; photos still follow the upload gate. Never rejects. */
  syncNow(): Promise<void>;
  dispose(): void;
}

export type WorkOrderServiceContext = Omit<
  UserContext,
  'alerts' | 'firebase' | 'i18n'
>;

export function createWorkOrderService(
  context: WorkOrderServiceContext,
  backend: WorkOrderBackend,
  { uploadGate, uploadQueue }: AttachmentUploads,
): WorkOrderService {
  const { profile, userStorage } = context;
  let hasUnreadableRecord = false;
  const reportProblem: ReportStorageProblem = (key, problem) => {
    hasUnreadableRecord = true;
    context.reportStorageProblem(key, problem);
  };
  const { clock } = context.platform;
  const disposal = new AbortController();
  const stateStorage = userStorage.openStorage('workOrderState');
  const repository = createWorkOrderRepository({
    storage: userStorage.openStorage('workOrders'),
    userId: profile.userId,
    clock,
    reportProblem,
  });
  const pullState = createPersistedStore({
    storage: stateStorage,
    key: 'pull',
    schema: pullStateSchema,
    defaultState: INITIAL_PULL_STATE,
    reportProblem,
  });
  const drafts = createWorkOrderDrafts(stateStorage, reportProblem);
  const attachmentFiles = createAttachmentFiles(context);
  const syncContext = { ...context, repository, signal: disposal.signal };
  const recordSync = createSyncScheduler({
    ...syncContext,
    backend,
    pullState,
  });
  const attachmentSync = createAttachmentSync({
    ...syncContext,
    uploadGate,
    uploadQueue,
  });

  function isDeletionFinal({
    order,
    record,
    syncState,
  }: WorkOrderEntry): boolean {
    if (order.deletedAt === null || syncState !== 'synced') {
      return false;
    }
    return (
      !isCreationCancelled(record) ||
      clock.now() - order.deletedAt > MAX_CREATION_DELAY_MS
    );
  }

  // Once per launch, after the first successful sync. An unreadable record may refer to any file.
  const cancelCleanup = recordSync.status.subscribe(({ phase }) => {
    if (phase === 'idle' && !hasUnreadableRecord) {
      cancelCleanup();
      attachmentFiles
        .removeUnusedFiles(
          repository.getAllEntries().filter(entry => !isDeletionFinal(entry)),
          drafts.listDraftAttachmentKeys(),
        )
        .catch(error =>
          console.warn(`Attachment cleanup failed: ${String(error)}`),
        );
    }
  });

  return {
    ...createWorkOrderActions({
      repository,
      drafts,
      actor: profile,
      clock,
      onEdit() {
        recordSync.syncIfLive();
        void attachmentSync.requestRun();
      },
    }),
    store: repository.store,
    getEntry: repository.getEntry,
    getEntries: repository.getEntries,
    getUnsentEntries: repository.getUnsentEntries,
    importAttachment: attachmentFiles.importAttachment,
    getMediaUri: attachmentFiles.getMediaUri,
    sumAttachmentBytes: attachmentFiles.sumAttachmentBytes,
    fetchEvents: workOrderId => backend.fetchEvents(workOrderId),
    fetchMemberName: userId => backend.fetchMemberName(userId),
    drafts,
    view: createWorkOrderViewStore(
      context.deviceStorage,
      context.reportStorageProblem,
    ),
    syncStatus: recordSync.status,
    syncNow() {
      void attachmentSync.requestRun();
      return recordSync.syncNow();
    },
    dispose() {
      disposal.abort();
      cancelCleanup();
      attachmentSync.dispose();
      recordSync.dispose();
      repository.dispose();
    },
  };
}
