export type Tone = 'start' | 'stop' | 'confirm' | 'warning' | 'alarm';
export type Haptic = 'selection' | 'success' | 'warning' | 'error';

/** Neither call throws. */
export interface Feedback {
  playTone(tone: Tone): void;
  vibrate(haptic: Haptic): void;
}
