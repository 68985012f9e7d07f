import type { Feedback, Haptic, Tone } from '../../platform/feedback/feedback';
import type { SettingsStore } from '../../store/settingsStore';

const HAPTIC_BY_TONE: Record<Tone, Haptic> = {
  start: 'success',
  stop: 'success',
  confirm: 'success',
  warning: 'warning',
  alarm: 'error',
};

export interface Alerts {
  /** Vibrates, and plays `tone` unless the user turned sounds off. */
  playAlert(tone: Tone): void;
}

export function createAlerts(
  feedback: Feedback,
  settings: SettingsStore,
): Alerts {
  return {
    playAlert(tone) {
      feedback.vibrate(HAPTIC_BY_TONE[tone]);
      if (settings.getState().soundsOn) {
        feedback.playTone(tone);
      }
    },
  };
}
