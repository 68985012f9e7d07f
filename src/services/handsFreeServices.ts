import { callFunction } from '../backend/callFunction';
import {
  createBluetoothButton,
  type BluetoothButton,
} from './button/bluetoothButton';
import {
  createDamageMarks,
  type DamageMarks,
  type DamageMarksDependencies,
} from './button/damageMarks';
import { createDictation, type Dictation } from './transcription/dictation';
import { startPendingTranscriptions } from './transcription/pendingTranscriptions';
import type { UserContext } from './userContext';

export interface HandsFreeServices {
  button: BluetoothButton;
  damageMarks: DamageMarks;
  dictation: Dictation;
  dispose(): void;
}

export function createHandsFreeServices(
  context: UserContext,
  dependencies: Omit<DamageMarksDependencies, 'dictation'>,
): HandsFreeServices {
  const { workOrders } = dependencies;
  const dictation = createDictation(context, workOrders.importAttachment);
  const damageMarks = createDamageMarks(context, {
    ...dependencies,
    dictation,
  });
  const button = createBluetoothButton(context);
  // Outside a recording the tabs are mounted, and their handler takes precedence.
  button.addPressHandler(damageMarks.markDamage);
  const stopTranscriptions = startPendingTranscriptions(
    context,
    workOrders,
    async ({ key, language }) => {
      const { text } = await callFunction(
        context.firebase,
        'transcribeVoiceNote',
        { key, language },
      );
      return text;
    },
  );

  return {
    button,
    damageMarks,
    dictation,
    dispose() {
      stopTranscriptions();
      button.dispose();
      damageMarks.dispose();
      dictation.dispose();
    },
  };
}
