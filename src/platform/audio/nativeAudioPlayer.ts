import { SamplePlayer } from '@dr.pogodin/react-native-audio';
import { downloadFile, stat } from '@dr.pogodin/react-native-fs';
import type { Clock } from '../clock/clock';
import { waitForTimeout } from '../clock/timers';
import { isFileUri, toAbsolutePath } from '../files/fileUri';
import {
  createTemporaryPath,
  removeIfPresent,
} from '../files/nativeFileSystem';
import type { AudioPlayer } from './audio';
import { computeWavDurationMs } from './wav';

const SAMPLE_NAME = 'voiceNote';
/** Covers the delay of a Bluetooth speaker, so that the last word is not cut off. */
const OUTPUT_LATENCY_MS = 300;

async function downloadAudio(fromUrl: string, toFile: string): Promise<void> {
  const { statusCode } = await downloadFile({
    fromUrl,
    toFile,
    cacheable: false,
  }).promise;
  if (statusCode !== 200) {
    throw new Error(`audio download answered with statusCode ${statusCode}`);
  }
}

export function createNativeAudioPlayer(clock: Clock): AudioPlayer {
  async function playFile(path: string, signal: AbortSignal): Promise<void> {
    const durationMs = computeWavDurationMs((await stat(path)).size);
    const player = new SamplePlayer();
    try {
      await player.load(SAMPLE_NAME, path);
      if (!signal.aborted) {
        await player.play(SAMPLE_NAME, false);
        // The player has no completion event.
        await waitForTimeout(clock, durationMs + OUTPUT_LATENCY_MS, signal);
        await player.stop(SAMPLE_NAME);
      }
    } finally {
      player.destroy();
    }
  }

  return {
    async play(uri, signal) {
      if (isFileUri(uri)) {
        await playFile(toAbsolutePath(uri), signal);
        return;
      }
      const temporaryPath = createTemporaryPath('wav');
      try {
        await downloadAudio(uri, temporaryPath);
        await playFile(temporaryPath, signal);
      } finally {
        await removeIfPresent(temporaryPath);
      }
    },
  };
}
