import type { WorkOrderContent } from '@kerbline/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useStore } from 'zustand';
import { appendTranscript } from '../services/transcription/appendTranscript';
import type { DictationProblem } from '../services/transcription/dictation';
import { requestVoicePermissions } from '../services/transcription/voicePermissions';
import { useUserServices } from './useServices';
import { useSetting } from './useSetting';

export interface EditorDictation {
  isEnabled: boolean;
  isActive: boolean;
  problem: DictationProblem | null;
  startNote(): Promise<void>;
  /** Resolves when the form holds everything that was said. */
  stopNote(): Promise<void>;
}

/** Dictates into the editor's form. The note ends when the editor closes. */
export function useEditorDictation(
  workOrderId: string,
  { getValues, setValue }: UseFormReturn<WorkOrderContent>,
  shouldStart: boolean,
): EditorDictation {
  const { context, dictation } = useUserServices();
  const isEnabled = useSetting('transcriptionOn');
  const isActive = useStore(
    dictation.store,
    ({ note }) => note?.target.workOrderId === workOrderId,
  );
  const problem = useStore(dictation.store, state =>
    state.problem?.workOrderId === workOrderId ? state.problem.cause : null,
  );
  const isMountedRef = useRef(false);

  async function startNote(): Promise<void> {
    await requestVoicePermissions(context.platform.permissions);
    if (isMountedRef.current) {
      await dictation.start({
        workOrderId,
        hasAudio: () => getValues('voiceNote') !== null,
        appendText: text =>
          setValue(
            'description',
            appendTranscript(getValues('description'), text),
          ),
        attachAudio: voiceNote => setValue('voiceNote', voiceNote),
      });
    }
  }

  const handleOpen = useEffectEvent(() => {
    if (shouldStart && isEnabled) {
      void startNote();
    }
  });

  useEffect(() => {
    isMountedRef.current = true;
    handleOpen();
    return () => {
      isMountedRef.current = false;
      if (dictation.store.getState().note?.target.workOrderId === workOrderId) {
        void dictation.stop();
      }
    };
  }, [dictation, workOrderId]);

  return { isEnabled, isActive, problem, startNote, stopNote: dictation.stop };
}
