import {
  listAttachmentKeys,
  workOrderCompletionSchema,
  workOrderContentSchema,
} from '@kerbline/contract';
import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/storage';
import { createPersistedStore } from '../../store/persistedStore';
import type { ReportStorageProblem } from '../../store/storageProblemStore';
import type { ReadonlyStore } from '../../types/store';

/** A draft holds text as it was typed, whether or not it is valid. */
const draftValuesSchema = workOrderContentSchema
  .extend({
    ...workOrderCompletionSchema.shape,
    title: z.string(),
    description: z.string(),
    completionNote: z.string().nullable(),
  })
  .partial();

const draftSchema = z.object({
  form: z.enum(['editor', 'completion']),
  /** For a new order, the id that it will get. */
  workOrderId: z.string(),
  /** The server version when the form was first opened; null for a new order. */
  seenVersion: z.number().nullable(),
  /** Every field for a new order; otherwise only the fields that the user changed. */
  values: draftValuesSchema,
});
export type WorkOrderDraft = z.infer<typeof draftSchema>;
export type DraftKey = Pick<WorkOrderDraft, 'form' | 'workOrderId'>;

/** The unsaved content of open forms, which survives an app kill. */
export interface WorkOrderDrafts {
  /** Most recently changed first. */
  store: ReadonlyStore<{ drafts: WorkOrderDraft[] }>;
  getDraft(key: DraftKey): WorkOrderDraft | undefined;
  saveDraft(draft: WorkOrderDraft): void;
  removeDraft(key: DraftKey): void;
  /** Removes the drafts of every form of one order. */
  removeOrderDrafts(workOrderId: string): void;
  listDraftAttachmentKeys(): string[];
}

function hasKey(draft: WorkOrderDraft, key: DraftKey): boolean {
  return draft.form === key.form && draft.workOrderId === key.workOrderId;
}

export function createWorkOrderDrafts(
  storage: KeyValueStorage,
  reportProblem: ReportStorageProblem,
): WorkOrderDrafts {
  const store = createPersistedStore<{ drafts: WorkOrderDraft[] }>({
    storage,
    key: 'drafts',
    schema: z.object({ drafts: z.array(draftSchema) }),
    defaultState: { drafts: [] },
    reportProblem,
  });
  const listOtherDrafts = (key: DraftKey): WorkOrderDraft[] =>
    store.getState().drafts.filter(draft => !hasKey(draft, key));

  return {
    store,
    getDraft: key => store.getState().drafts.find(draft => hasKey(draft, key)),
    saveDraft: draft =>
      store.setState({ drafts: [draft, ...listOtherDrafts(draft)] }),
    removeDraft: key => store.setState({ drafts: listOtherDrafts(key) }),
    removeOrderDrafts: workOrderId =>
      store.setState(({ drafts }) => ({
        drafts: drafts.filter(draft => draft.workOrderId !== workOrderId),
      })),
    listDraftAttachmentKeys: () =>
      store
        .getState()
        .drafts.flatMap(draft => listAttachmentKeys(draft.values)),
  };
}
