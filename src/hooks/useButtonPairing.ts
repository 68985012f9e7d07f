import { useEffect, useState } from 'react';
import { requestVoicePermissions } from '../services/transcription/voicePermissions';
import { useUserServices } from './useServices';

export const PAIRING_TIMEOUT_MS = 20_000;

export type PairingState =
  | { phase: 'instructions' | 'paired' | 'timeout' }
  | { phase: 'waiting'; endsAtMs: number };

export interface ButtonPairing {
  state: PairingState;
  startTest(): void;
  showInstructions(): void;
}

export function useButtonPairing(): ButtonPairing {
  const { button, context } = useUserServices();
  const { alerts, platform, settings } = context;
  const [state, setState] = useState<PairingState>({ phase: 'instructions' });

  useEffect(() => {
    if (state.phase !== 'waiting') {
      return;
    }
    const cancelTimeout = platform.clock.setTimeout(
      () => setState({ phase: 'timeout' }),
      state.endsAtMs - platform.clock.now(),
    );
    const cancelLearning = button.learnKey(() => {
      setState({ phase: 'paired' });
      alerts.playAlert('confirm');
      if (settings.getState().transcriptionOn) {
        void requestVoicePermissions(platform.permissions);
      }
    });
    return () => {
      cancelTimeout();
      cancelLearning();
    };
  }, [state, alerts, button, platform, settings]);

  return {
    state,
    startTest: () =>
      setState({
        phase: 'waiting',
        endsAtMs: platform.clock.now() + PAIRING_TIMEOUT_MS,
      }),
    showInstructions: () => setState({ phase: 'instructions' }),
  };
}
