import type {
  Feedback,
  Haptic,
  Tone,
} from '../../src/platform/feedback/feedback';

export class FakeFeedback implements Feedback {
  readonly tones: Tone[] = [];
  readonly haptics: Haptic[] = [];

  playTone(tone: Tone): void {
    this.tones.push(tone);
  }

  vibrate(haptic: Haptic): void {
    this.haptics.push(haptic);
  }
}
