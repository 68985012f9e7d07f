import { idSchema, MAX_TITLE_LENGTH } from '@kerbline/contract';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../platform/clock/clock';
import { createPersistedStore } from '../../store/persistedStore';
import type { ReadonlyStore } from '../../types/store';
import type { Recorder } from '../recording/recorder';
import type { Roads } from '../roads/roads';
import { appendTranscript } from '../transcription/appendTranscript';
import type { Dictation, DictationTarget } from '../transcription/dictation';
import type { UserContext } from '../userContext';
import type { WorkOrderService } from '../workOrders/workOrderService';

const CONFIRMATION_DURATION_MS = 4000;

export type MarkResult = 'saved' | 'needsPlacement' | 'failed';

/** Work orders that the driver creates with one press during a recording. */
export interface DamageMarks {
  /** The orders that the Uploads tab offers for review, oldest first. */
  review: ReadonlyStore<{ workOrderIds: string[] }>;
  /** The result of the last press, for a few seconds. */
  lastResult: ReadonlyStore<MarkResult | null>;
  /** Does nothing outside a recording. */
  markDamage(): void;
  finishReview(): void;
  dispose(): void;
}

export interface DamageMarksDependencies {
  dictation: Dictation;
  recorder: Recorder;
  roads: Roads;
  workOrders: WorkOrderService;
}

function createSavedOrderTarget(
  workOrders: WorkOrderService,
  workOrderId: string,
): DictationTarget {
  return {
    workOrderId,
    hasAudio: () => Boolean(workOrders.getEntry(workOrderId)?.order.voiceNote),
    appendText(text) {
      const description =
        workOrders.getEntry(workOrderId)?.order.description ?? '';
      workOrders.editWorkOrder(workOrderId, {
        description: appendTranscript(description, text),
      });
    },
    attachAudio: voiceNote =>
      workOrders.editWorkOrder(workOrderId, { voiceNote }),
  };
}

export function createDamageMarks(
  context: UserContext,
  { dictation, recorder, roads, workOrders }: DamageMarksDependencies,
): DamageMarks {
  const { alerts, i18n, platform, settings } = context;
  const review = createPersistedStore<{ workOrderIds: string[] }>({
    storage: context.userStorage.openStorage('damageMarks'),
    key: 'review',
    schema: z.object({ workOrderIds: z.array(idSchema) }),
    defaultState: { workOrderIds: [] },
    reportProblem: context.reportStorageProblem,
  });
  const lastResult = createStore<MarkResult | null>(() => null);
  let cancelConfirmation: CancelTimer | undefined;

  function announceResult(result: MarkResult): void {
    alerts.playAlert(result === 'failed' ? 'alarm' : 'confirm');
    lastResult.setState(result, true);
    cancelConfirmation?.();
    cancelConfirmation = platform.clock.setTimeout(
      () => lastResult.setState(null, true),
      CONFIRMATION_DURATION_MS,
    );
  }

  function markDamage(): void {
    const { recording } = recorder.store.getState();
    if (!recording) {
      return;
    }
    const position = recorder.getCurrentPosition();
    // Without a fix, the end of the track is where the user starts to look.
    const pin = position ?? recording.trackLines.at(-1)?.at(-1);
    const roadName = position && roads.findRoadName(position);
    try {
      const workOrderId = workOrders.createWorkOrder({
        title: roadName
          ? i18n
              .t('handsFree:mark.titleOnRoad', { roadName })
              .slice(0, MAX_TITLE_LENGTH)
          : i18n.t('handsFree:mark.title'),
        category: settings.getState().defaultCategory,
        lat: pin?.lat,
        lng: pin?.lng,
        needsPlacement: position === null,
        captureRef: recorder.getLatestCaptureRef(),
      });
      review.setState(({ workOrderIds }) => ({
        workOrderIds: [...workOrderIds, workOrderId],
      }));
      announceResult(position ? 'saved' : 'needsPlacement');
      if (settings.getState().transcriptionOn) {
        void dictation.start(createSavedOrderTarget(workOrders, workOrderId));
      }
    } catch {
      announceResult('failed');
    }
  }

  const unsubscribe = recorder.store.subscribe(
    ({ recording }, previousState) => {
      if (!recording && previousState.recording) {
        void dictation.stop();
      }
    },
  );

  return {
    review,
    lastResult,
    markDamage,
    finishReview: () => review.setState({ workOrderIds: [] }),
    dispose() {
      unsubscribe();
      cancelConfirmation?.();
    },
  };
}
