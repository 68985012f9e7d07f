import { type CaptureRef, type LatLng } from '@kerbline/contract';
import { createStore } from 'zustand/vanilla';
import type { Camera } from '../../platform/camera/camera';
import type { ReadonlyStore, Unsubscribe } from '../../types/store';
import { createSerialQueue } from '../../utils/serialQueue';
import type { Inspections } from '../inspections/inspections';
import {
  buildInspection,
  type LocalInspection,
} from '../inspections/localInspection';
import type { SurveyContext } from '../surveyContext';
import { startActiveRecording, type ActiveRecording } from './activeRecording';
import type { Readiness } from './readiness';
import type {
  RecordingOutcome,
  RecordingSnapshot,
  StopReason,
} from './recordingState';
import { recoverRecordings } from './recoverRecordings';
import { monitorResources } from './resourceMonitor';
import {
  openSavedRecording,
  restoreTrack,
  summarizeRecording,
  type SavedRecording,
} from './savedRecording';

export interface RecorderState {
  recording: RecordingSnapshot | null;
  /** How the last recording ended, until it is dismissed or the next one starts. */
  lastOutcome: RecordingOutcome | null;
}

/** An inspection with status `recording` that is not the current one was interrupted by a kill. */
export interface Recorder {
  store: ReadonlyStore<RecorderState>;
  /** Requests the permissions, and does nothing if `Readiness` then has a blocker. Rejects when the disk cannot be written. */
  start(name: string): Promise<void>;
  resumeInterrupted(inspectionId: string): Promise<void>;
  finishInterrupted(
    inspectionId: string,
  ): Promise<RecordingOutcome['result'] | null>;
  stop(): Promise<void>;
  setPaused(isPaused: boolean): void;
  /** Receives the recording screen's camera. */
  setCamera(camera: Camera | null): void;
  /** Extrapolated to this instant; null without a recording or a usable fix. */
  getCurrentPosition(): LatLng | null;
  /** Null when no image was saved on the last 20 m. */
  getLatestCaptureRef(): CaptureRef | null;
  dismissOutcome(): void;
  /** Leaves a running recording as an interrupted one. */
  dispose(): void;
}

export function createRecorder(
  context: SurveyContext,
  inspections: Inspections,
  readiness: Readiness,
): Recorder {
  const { clock } = context.platform;
  const store = createStore<RecorderState>(() => ({
    recording: null,
    lastOutcome: null,
  }));
  let active: ActiveRecording | null = null;
  let isDisposed = false;
  let stopMonitoring: Unsubscribe | null = null;
  // Commands run one after another, so that a double tap finds the work already done.
  const enqueueCommand = createSerialQueue();
  const recovery = recoverRecordings(context, inspections);
  void enqueueCommand(() => recovery);

  async function confirmReadiness(): Promise<boolean> {
    await readiness.requestPermissions();
    return !active && readiness.store.getState().blocker === null;
  }

  function isInterrupted(inspectionId: string): boolean {
    return (
      inspections.getInspection(inspectionId).status === 'recording' &&
      store.getState().recording?.inspectionId !== inspectionId
    );
  }

  async function loadRecording(inspectionId: string): Promise<SavedRecording> {
    const saved = openSavedRecording(context, inspectionId);
    await restoreTrack(saved, clock);
    return saved;
  }

  async function beginRecording(inspectionId: string): Promise<void> {
    const saved = await loadRecording(inspectionId);
    if (isDisposed) {
      return;
    }
    active = startActiveRecording({
      context,
      inspectionId,
      saved,
      onChange: recording => store.setState({ recording, lastOutcome: null }),
      requestStop: stopRecording,
    });
    stopMonitoring = monitorResources(context, readiness, stopRecording);
  }

  async function closeInspection(
    inspectionId: string,
    saved: SavedRecording,
    finalFields: Partial<LocalInspection> = {},
  ): Promise<RecordingOutcome['result']> {
    const summary = { ...summarizeRecording(saved), ...finalFields };
    try {
      if (saved.imageCount === 0) {
        await inspections.discardEmptyInspection(inspectionId);
        return 'empty';
      }
      inspections.saveInspection({
        ...inspections.getInspection(inspectionId),
        ...summary,
        trackPolylines: saved.track.encodeLines(),
        status: 'queued',
      });
      return 'queued';
    } catch {
      inspections.updateInspection(inspectionId, summary);
      return 'unfinished';
    }
  }

  function releaseRecording(): ActiveRecording | null {
    const recording = active;
    active = null;
    stopMonitoring?.();
    stopMonitoring = null;
    return recording;
  }

  function stopRecording(reason: StopReason): Promise<void> {
    return enqueueCommand(async () => {
      const recording = releaseRecording();
      if (!recording) {
        return;
      }
      const saved = await recording.stop();
      const { inspectionId, distanceM, skippedCount } = recording.getSnapshot();
      const result = await closeInspection(inspectionId, saved, {
        endedAt: Math.round(clock.now()),
        distanceM,
        skippedCount,
      });
      context.alerts.playAlert(reason === 'user' ? 'stop' : 'alarm');
      store.setState({ recording: null, lastOutcome: { reason, result } });
    });
  }

  return {
    store,
    start: name =>
      enqueueCommand(async () => {
        if (await confirmReadiness()) {
          const inspection = buildInspection(
            context.profile,
            name,
            clock.now(),
          );
          inspections.saveInspection(inspection);
          await beginRecording(inspection.id);
        }
      }),
    resumeInterrupted: inspectionId =>
      enqueueCommand(async () => {
        if (isInterrupted(inspectionId) && (await confirmReadiness())) {
          await beginRecording(inspectionId);
        }
      }),
    finishInterrupted: inspectionId =>
      enqueueCommand(async () => {
        if (!isInterrupted(inspectionId)) {
          return null;
        }
        const saved = await loadRecording(inspectionId);
        const result = await closeInspection(inspectionId, saved);
        store.setState({ lastOutcome: { reason: 'user', result } });
        return result;
      }),
    stop: () => stopRecording('user'),
    setPaused: isPaused => active?.setPaused(isPaused),
    setCamera: camera => active?.setCamera(camera),
    getCurrentPosition: () => active?.getCurrentPosition() ?? null,
    getLatestCaptureRef: () => active?.getLatestCaptureRef() ?? null,
    dismissOutcome: () => store.setState({ lastOutcome: null }),
    dispose() {
      isDisposed = true;
      void releaseRecording()?.stop();
    },
  };
}
