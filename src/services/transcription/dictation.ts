import {
  hasOfflineTranscription,
  MAX_VOICE_NOTE_DURATION_MS,
  type VoiceNote,
} from '@kerbline/contract';
import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../platform/clock/clock';
import type { ReadonlyStore } from '../../types/store';
import { createSerialQueue } from '../../utils/serialQueue';
import type { DeviceContext } from '../userContext';
import type { WorkOrderService } from '../workOrders/workOrderService';

export const VOICE_NOTE_DURATION_MS = 30_000;

/** The work order, saved or still in the editor, that receives a note. */
export interface DictationTarget {
  workOrderId: string;
  /** An order holds one recording, which a new note must not replace. */
  hasAudio(): boolean;
  appendText(text: string): void;
  attachAudio(voiceNote: VoiceNote): void;
}

export interface ActiveNote {
  target: DictationTarget;
  /** `live` transcribes as the user speaks; `audio` records for later transcription. */
  mode: 'live' | 'audio';
  endsAtMs: number;
  /** The current utterance. It is appended to the target at a pause and at the end. */
  partialText: string;
}

export type DictationProblem = 'microphoneDenied' | 'hasAudio' | 'failed';

export interface DictationState {
  note: ActiveNote | null;
  /** Why the last note did not start or ended early. */
  problem: { workOrderId: string; cause: DictationProblem } | null;
}

/** Takes one voice note at a time. No call rejects or shows a permission dialog. */
export interface Dictation {
  store: ReadonlyStore<DictationState>;
  /** Ends the current note first. */
  start(target: DictationTarget): Promise<void>;
  /** Resolves when the target has received all text and audio. */
  stop(): Promise<void>;
  dispose(): void;
}

export function createDictation(
  { platform, settings }: Pick<DeviceContext, 'platform' | 'settings'>,
  importAttachment: WorkOrderService['importAttachment'],
): Dictation {
  const {
    audioRecorder,
    clock,
    lifecycle,
    network,
    permissions,
    speechRecognizer,
  } = platform;
  const store = createStore<DictationState>(() => ({
    note: null,
    problem: null,
  }));
  const enqueueTask = createSerialQueue();
  let cancelTimeout: CancelTimer | undefined;

  function updateNote(changes: Partial<ActiveNote>): void {
    store.setState(({ note }) => ({ note: note && { ...note, ...changes } }));
  }

  function failNote(
    { workOrderId }: DictationTarget,
    cause: DictationProblem,
  ): void {
    cancelTimeout?.();
    store.setState({ note: null, problem: { workOrderId, cause } });
  }

  /** Steps are serialized, because the recognizer and the recorder must never run together. */
  function enqueueStep(
    step: (note: ActiveNote) => Promise<void>,
  ): Promise<void> {
    return enqueueTask(async () => {
      const { note } = store.getState();
      if (note) {
        await step(note).catch(() => failNote(note.target, 'failed'));
      }
    });
  }

  function commitUtterance(): void {
    const { note } = store.getState();
    if (note?.partialText) {
      note.target.appendText(note.partialText);
      updateNote({ partialText: '' });
    }
  }

  async function startRecorder(target: DictationTarget): Promise<void> {
    if (target.hasAudio()) {
      failNote(target, 'hasAudio');
      return;
    }
    updateNote({ mode: 'audio' });
    await audioRecorder.start();
  }

  function continueNote(
    target: DictationTarget,
    startSource: typeof startRecorder,
  ): void {
    void enqueueStep(async note => {
      if (note.target === target) {
        commitUtterance();
        await speechRecognizer.stop();
        await startSource(target);
      }
    });
  }

  function startRecognizer(target: DictationTarget): Promise<void> {
    return speechRecognizer
      .start(settings.getState().voiceLang, {
        onText: partialText => updateNote({ partialText }),
        onEnd: () => continueNote(target, startRecognizer),
        onError: () => continueNote(target, startRecorder),
      })
      .catch(() => startRecorder(target));
  }

  async function canRecognizeLive(): Promise<boolean> {
    return (
      network.getState().connection !== 'none' &&
      (await permissions.check('speechRecognition')) === 'granted' &&
      (await speechRecognizer.isAvailable().catch(() => false))
    );
  }

  async function startNote(target: DictationTarget): Promise<void> {
    if ((await permissions.check('microphone')) !== 'granted') {
      failNote(target, 'microphoneDenied');
      return;
    }
    const mode = (await canRecognizeLive()) ? 'live' : 'audio';
    const endsAtMs = clock.now() + VOICE_NOTE_DURATION_MS;
    store.setState({
      note: { target, mode, endsAtMs, partialText: '' },
      problem: null,
    });
    cancelTimeout = clock.setTimeout(stop, VOICE_NOTE_DURATION_MS);
    await (mode === 'live' ? startRecognizer(target) : startRecorder(target));
  }

  async function saveRecording(target: DictationTarget): Promise<void> {
    const { temporaryPath, durationMs } = await audioRecorder.stop();
    const language = settings.getState().voiceLang;
    target.attachAudio({
      key: await importAttachment(temporaryPath, 'wav'),
      language,
      durationMs: Math.min(Math.round(durationMs), MAX_VOICE_NOTE_DURATION_MS),
      transcription: hasOfflineTranscription(language) ? 'pending' : 'none',
    });
  }

  function stop(): Promise<void> {
    return enqueueStep(async ({ mode, target }) => {
      cancelTimeout?.();
      if (mode === 'live') {
        await speechRecognizer.stop();
        commitUtterance();
      } else {
        await saveRecording(target);
      }
      store.setState({ note: null });
    });
  }

  // Timers halt in the background, so the timeout could not end the note.
  const unsubscribe = lifecycle.subscribe(({ isForeground }) => {
    if (!isForeground) {
      void stop();
    }
  });

  return {
    store,
    start(target) {
      void stop();
      return enqueueTask(() =>
        startNote(target).catch(() => failNote(target, 'failed')),
      );
    },
    stop,
    dispose() {
      unsubscribe();
      void stop();
    },
  };
}
