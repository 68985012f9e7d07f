import { SamplePlayer } from '@dr.pogodin/react-native-audio';
import { copyFileAssets, MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import {
  createTemporaryPath,
  removeIfPresent,
} from '../files/nativeFileSystem';
import type { Feedback, Haptic, Tone } from './feedback';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const satisfies Record<Haptic, string>;

async function loadTone(player: SamplePlayer, tone: Tone): Promise<void> {
  const assetPath = `sounds/tone_${tone}.wav`;
  if (Platform.OS === 'ios') {
    await player.load(tone, `${MainBundlePath}/${assetPath}`);
    return;
  }
  // The player decodes a file into memory, and Android's assets are not files.
  const temporaryPath = createTemporaryPath('wav');
  await copyFileAssets(assetPath, temporaryPath);
  await player.load(tone, temporaryPath);
  await removeIfPresent(temporaryPath);
}

export function createNativeFeedback(): Feedback {
  const player = new SamplePlayer();
  const loadByTone = new Map<Tone, Promise<void>>();

  async function loadAndPlayTone(tone: Tone): Promise<void> {
    const load = loadByTone.get(tone) ?? loadTone(player, tone);
    loadByTone.set(tone, load);
    await load;
    await player.play(tone, false);
  }

  return {
    playTone(tone) {
      loadAndPlayTone(tone).catch(error => {
        loadByTone.delete(tone);
        console.warn(`Could not play tone "${tone}"`, error);
      });
    },
    vibrate(haptic) {
      // Alerts must reach a driver who has turned touch feedback off.
      const isAlert = haptic !== 'selection';
      trigger(HAPTIC_TYPES[haptic], {
        enableVibrateFallback: isAlert,
        ignoreAndroidSystemSettings: isAlert,
      });
    },
  };
}
