import {
  MAX_DESCRIPTION_LENGTH,
  type VoiceNote,
  type WorkOrder,
} from '@kerbline/contract';
import { subscribeToAll } from '../../store/subscribeToAll';
import type { Unsubscribe } from '../../types/store';
import { getRefusalReason } from '../sync/refusal';
import { createRetryingTask } from '../sync/retryingTask';
import { createAnyConnectionGate } from '../upload/uploadGate';
import type { UserContext } from '../userContext';
import { getAttachmentPath } from '../workOrders/attachmentFiles';
import { isActionAllowed } from '../workOrders/workOrderActions';
import type { WorkOrderEntry } from '../workOrders/workOrderRepository';
import type { WorkOrderService } from '../workOrders/workOrderService';
import { appendTranscript } from './appendTranscript';

/** Resolves to an empty text when nothing was recognized; rejects with a BackendError. */
export type TranscribeVoiceNote = (voiceNote: VoiceNote) => Promise<string>;

function hasPendingNote(order: WorkOrder): boolean {
  return order.voiceNote?.transcription === 'pending';
}

/** After a conflict, "Keep server" can make a transcribed note pending again. */
function canConflict({ syncState }: WorkOrderEntry): boolean {
  return syncState === 'local' || syncState === 'conflict';
}

/** Transcribes each voice note that this phone recorded, once its audio has been uploaded. */
export function startPendingTranscriptions(
  {
    platform,
    profile,
    session,
    userDirectory,
  }: Pick<UserContext, 'platform' | 'profile' | 'session' | 'userDirectory'>,
  workOrders: WorkOrderService,
  transcribeVoiceNote: TranscribeVoiceNote,
): Unsubscribe {
  /** The orders that have a pending note or may get one back, so that a change does not scan every order. */
  const watchedOrderIds = new Set<string>();
  const gate = createAnyConnectionGate({ platform, session });
  let isStopped = false;
  const task = createRetryingTask({
    clock: platform.clock,
    run: transcribePendingNotes,
    shouldRetry: gate.isOpen,
  });

  function getPendingNote(entry: WorkOrderEntry | undefined): VoiceNote | null {
    return entry &&
      hasPendingNote(entry.order) &&
      isActionAllowed(entry, 'edit', profile)
      ? entry.order.voiceNote
      : null;
  }

  /** Saving a draft of the description would overwrite the transcript, so it waits for the draft. */
  function findReadyEntry(
    workOrderId: string,
    key: string,
  ): WorkOrderEntry | undefined {
    const entry = workOrders.getEntry(workOrderId);
    const draft = workOrders.drafts.getDraft({ form: 'editor', workOrderId });
    const isUploaded =
      entry &&
      ![...entry.record.unsentKeys, ...entry.record.refusedKeys].includes(key);
    return isUploaded &&
      getPendingNote(entry)?.key === key &&
      draft?.values.description === undefined
      ? entry
      : undefined;
  }

  async function fetchTranscript(voiceNote: VoiceNote): Promise<string> {
    try {
      return await transcribeVoiceNote(voiceNote);
    } catch (error) {
      await getRefusalReason(error, session);
      return '';
    }
  }

  async function hasLocalFile({ key }: VoiceNote): Promise<boolean> {
    const path = getAttachmentPath(userDirectory, key);
    return (await platform.files.getByteCount(path)) !== null;
  }

  async function transcribeNote(
    workOrderId: string,
    voiceNote: VoiceNote,
  ): Promise<void> {
    if (!findReadyEntry(workOrderId, voiceNote.key) || !gate.isOpen()) {
      return;
    }
    // Only the phone that has the file transcribes it, so that the text is appended once.
    if (!(await hasLocalFile(voiceNote))) {
      watchedOrderIds.delete(workOrderId);
      return;
    }
    const transcript = await fetchTranscript(voiceNote);
    const entry = findReadyEntry(workOrderId, voiceNote.key);
    if (entry && !isStopped) {
      workOrders.editWorkOrder(workOrderId, {
        description: appendTranscript(
          entry.order.description,
          transcript,
        ).slice(0, MAX_DESCRIPTION_LENGTH),
        voiceNote: {
          ...voiceNote,
          transcription: transcript ? 'automatic' : 'none',
        },
      });
    }
  }

  async function transcribePendingNotes(): Promise<void> {
    const errors: unknown[] = [];
    for (const workOrderId of watchedOrderIds) {
      const entry = workOrders.getEntry(workOrderId);
      const voiceNote = getPendingNote(entry);
      if (voiceNote) {
        await transcribeNote(workOrderId, voiceNote).catch(error =>
          errors.push(error),
        );
      } else if (!entry || !canConflict(entry)) {
        watchedOrderIds.delete(workOrderId);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  function watchOrders(entries: readonly WorkOrderEntry[]): void {
    entries
      .filter(
        entry =>
          hasPendingNote(entry.order) ||
          (hasPendingNote(entry.record.base) && canConflict(entry)),
      )
      .forEach(({ order }) => watchedOrderIds.add(order.id));
    void task.requestRun();
  }

  const subscriptions = [
    // After loading, a new note is always among the unsent orders.
    workOrders.store.subscribe((_, previousState) =>
      watchOrders(
        previousState.isLoaded
          ? workOrders.getUnsentEntries()
          : workOrders.getEntries(),
      ),
    ),
    subscribeToAll([workOrders.drafts.store, gate.store], task.requestRun),
  ];
  watchOrders(workOrders.getEntries());

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    gate.dispose();
    task.dispose();
  };
}
