import { MAX_DESCRIPTION_LENGTH, type VoiceNote } from '@kerbline/contract';
import type { Unsubscribe } from '../../types/store';
import { getRefusalReason } from '../sync/refusal';
import { createRetryingTask } from '../sync/retryingTask';
import type { UserContext } from '../userContext';
import { getAttachmentPath } from '../workOrders/attachmentFiles';
import { isActionAllowed } from '../workOrders/workOrderActions';
import type { WorkOrderEntry } from '../workOrders/workOrderRepository';
import type { WorkOrderService } from '../workOrders/workOrderService';
import { appendTranscript } from './appendTranscript';

/** Resolves to an empty text when nothing was recognized; rejects with a BackendError. */
export type TranscribeVoiceNote = (voiceNote: VoiceNote) => Promise<string>;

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
  const pendingOrderIds = new Set<string>();
  let isStopped = false;
  const canRun = (): boolean =>
    !isStopped &&
    platform.network.getState().connection !== 'none' &&
    !session.store.getState().isExpired;
  const task = createRetryingTask({
    clock: platform.clock,
    run: transcribePendingNotes,
    shouldRetry: canRun,
  });

  function getPendingNote(entry: WorkOrderEntry | undefined): VoiceNote | null {
    return entry?.order.voiceNote?.transcription === 'pending' &&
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

  async function transcribeOrder(workOrderId: string): Promise<void> {
    const voiceNote = getPendingNote(workOrders.getEntry(workOrderId));
    // Only the phone that has the file transcribes it, so that the text is appended once.
    if (
      !voiceNote ||
      (await platform.files.getByteCount(
        getAttachmentPath(userDirectory, voiceNote.key),
      )) === null
    ) {
      pendingOrderIds.delete(workOrderId);
      return;
    }
    if (!canRun() || !findReadyEntry(workOrderId, voiceNote.key)) {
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
    for (const workOrderId of pendingOrderIds) {
      await transcribeOrder(workOrderId).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  function collectPendingNotes(entries: readonly WorkOrderEntry[]): void {
    entries
      .filter(getPendingNote)
      .forEach(({ order }) => pendingOrderIds.add(order.id));
    void task.requestRun();
  }

  const unsubscribers = [
    // After loading, a new note is always among the unsent orders.
    workOrders.store.subscribe((_, previousState) =>
      collectPendingNotes(
        previousState.isLoaded
          ? workOrders.getUnsentEntries()
          : workOrders.getEntries(),
      ),
    ),
    workOrders.drafts.store.subscribe(task.requestRun),
    platform.network.subscribe(task.requestRun),
  ];
  collectPendingNotes(workOrders.getEntries());

  return () => {
    isStopped = true;
    unsubscribers.forEach(unsubscribe => unsubscribe());
    task.dispose();
  };
}
