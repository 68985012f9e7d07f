import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

export const VOICE_NOTE_TEXT =
  'Deep pothole in the right lane near the bus stop.';

export function readVoiceNote() {
  return readFileSync(
    path.join(__dirname, '../../dev/fixtures/voice-note.wav'),
  );
}

/** `samples` are interleaved, in the range of `bitDepth`. */
export function buildWav(
  samples: ArrayLike<number>,
  { sampleRateHz = 16_000, channelCount = 1, bitDepth = '16' } = {},
) {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, sampleRateHz, bitDepth, samples);
  return Buffer.from(wav.toBuffer());
}
