import { MAX_VOICE_NOTE_DURATION_MS } from '@kerbline/contract';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE_HZ } from './speechEngine';

const MIN_SAMPLE_RATE_HZ = 8000;
const MAX_SAMPLE_RATE_HZ = 48_000;
const MAX_CHANNEL_COUNT = 2;

/** WAVE_FORMAT_PCM, and WAVE_FORMAT_EXTENSIBLE, which 24-bit files usually have. */
const FORMAT_TAGS = [1, 0xfffe];
const SAMPLE_BIT_COUNTS = [16, 24];

/** wavefile types its chunks as `object`. */
interface WavChunks {
  fmt: {
    audioFormat: number;
    bitsPerSample: number;
    numChannels: number;
    sampleRate: number;
  };
  data: { samples: Uint8Array };
}

/** The file is not a WAV within the limits, so a retry cannot succeed. */
export class InvalidAudioError extends Error {
  override readonly name = 'InvalidAudioError';
}

function parseChunks(file: Uint8Array): WaveFile & WavChunks {
  try {
    return new WaveFile(file) as WaveFile & WavChunks;
  } catch (cause) {
    throw new InvalidAudioError('the audio is not a WAV file', { cause });
  }
}

function assertWithinLimits({ fmt, data }: WavChunks): void {
  const { audioFormat, bitsPerSample, numChannels, sampleRate } = fmt;
  if (
    !FORMAT_TAGS.includes(audioFormat) ||
    !SAMPLE_BIT_COUNTS.includes(bitsPerSample)
  ) {
    throw new InvalidAudioError(
      `WAV format ${audioFormat} with ${bitsPerSample} bits per sample is not supported; expected 16-bit or 24-bit PCM`,
    );
  }
  if (numChannels < 1 || numChannels > MAX_CHANNEL_COUNT) {
    throw new InvalidAudioError(
      `channel count ${numChannels} is not supported; expected mono or stereo`,
    );
  }
  if (sampleRate < MIN_SAMPLE_RATE_HZ || sampleRate > MAX_SAMPLE_RATE_HZ) {
    throw new InvalidAudioError(
      `sample rate ${sampleRate} Hz is outside ${MIN_SAMPLE_RATE_HZ} to ${MAX_SAMPLE_RATE_HZ} Hz`,
    );
  }
  if (data.samples.length === 0) {
    throw new InvalidAudioError('the WAV data chunk is empty');
  }
  const durationS =
    (8 * data.samples.length) / (bitsPerSample * numChannels * sampleRate);
  if (durationS * 1000 > MAX_VOICE_NOTE_DURATION_MS) {
    throw new InvalidAudioError(
      `duration ${durationS.toFixed(1)} s exceeds the limit of ${MAX_VOICE_NOTE_DURATION_MS / 1000} s`,
    );
  }
}

/** Returns mono samples at 16 kHz. Throws InvalidAudioError, naming the unsupported property. */
export function decodeWav(file: Uint8Array): Float32Array {
  const wav = parseChunks(file);
  assertWithinLimits(wav);
  const { bitsPerSample, numChannels, sampleRate } = wav.fmt;
  if (sampleRate !== SAMPLE_RATE_HZ) {
    wav.toSampleRate(SAMPLE_RATE_HZ);
  }
  const fullScale = 2 ** (bitsPerSample - 1);
  const interleaved = wav.getSamples(true);
  const samples = new Float32Array(Math.ceil(interleaved.length / numChannels));
  interleaved.forEach((value, index) => {
    samples[Math.floor(index / numChannels)] += value / fullScale / numChannels;
  });
  return samples;
}
