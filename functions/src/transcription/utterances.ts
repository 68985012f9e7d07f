import { SAMPLE_RATE_HZ } from './speechEngine';

const FRAME_MS = 20;
const FRAME_LENGTH = (SAMPLE_RATE_HZ * FRAME_MS) / 1000;
const MIN_PAUSE_MS = 800;
const MIN_SPEECH_MS = 160;
const PADDING_MS = 300;
/** -66 dBFS. */
const MIN_SPEECH_LEVEL = 0.0005;
/** 6 dB above the level of the quietest tenth of the frames. */
const MIN_SPEECH_TO_NOISE_RATIO = 2;

/** The RMS of the first difference, which suppresses the rumble of engine and tyres. */
function computeLevel(frame: Float32Array): number {
  let energy = 0;
  for (let index = 1; index < frame.length; index++) {
    energy += (frame[index] - frame[index - 1]) ** 2;
  }
  return Math.sqrt(energy / frame.length);
}

/** Returns the speech between pauses. The decoder would find words in silence and in steady noise. */
export function splitIntoUtterances(samples: Float32Array): Float32Array[] {
  const sliceFrames = (startIndex: number, endIndex: number): Float32Array =>
    samples.subarray(
      Math.max(0, startIndex) * FRAME_LENGTH,
      endIndex * FRAME_LENGTH,
    );
  const levels = Array.from(
    { length: Math.floor(samples.length / FRAME_LENGTH) },
    (_, index) => computeLevel(sliceFrames(index, index + 1)),
  );
  const noiseLevel =
    Float64Array.from(levels).sort()[Math.floor(levels.length / 10)];
  const minLevel = Math.max(
    MIN_SPEECH_LEVEL,
    MIN_SPEECH_TO_NOISE_RATIO * noiseLevel,
  );

  const ranges: { startIndex: number; endIndex: number; speechMs: number }[] =
    [];
  levels.forEach((level, index) => {
    if (level < minLevel) {
      return;
    }
    const range = ranges.at(-1);
    if (range && (index - range.endIndex) * FRAME_MS < MIN_PAUSE_MS) {
      range.endIndex = index + 1;
      range.speechMs += FRAME_MS;
    } else {
      ranges.push({
        startIndex: index,
        endIndex: index + 1,
        speechMs: FRAME_MS,
      });
    }
  });
  const paddingFrameCount = PADDING_MS / FRAME_MS;
  return ranges
    .filter(({ speechMs }) => speechMs >= MIN_SPEECH_MS)
    .map(({ startIndex, endIndex }) =>
      sliceFrames(startIndex - paddingFrameCount, endIndex + paddingFrameCount),
    );
}
