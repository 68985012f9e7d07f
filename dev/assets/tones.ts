import { encodeWav, SAMPLE_RATE_HZ } from '../../src/platform/audio/wav';
import type { Tone } from '../../src/platform/feedback/feedback';

const PEAK_AMPLITUDE = 0.85 * 0x7fff;
const ATTACK_S = 0.008;
const RELEASE_S = 0.05;

type Note = [frequencyHz: number, durationS: number];

/** The pitches lie above engine and tyre noise. Each contour differs, so a driver need not look. */
const NOTES_BY_TONE: Record<Tone, Note[]> = {
  start: [
    [659, 0.12],
    [831, 0.12],
    [988, 0.22],
  ],
  stop: [
    [988, 0.12],
    [831, 0.12],
    [659, 0.22],
  ],
  confirm: [
    [1047, 0.08],
    [1568, 0.16],
  ],
  warning: [
    [740, 0.18],
    [0, 0.08],
    [740, 0.18],
  ],
  alarm: [
    [1319, 0.16],
    [932, 0.16],
    [1319, 0.16],
    [932, 0.16],
    [1319, 0.16],
    [932, 0.24],
  ],
};

function synthesizeNote([frequencyHz, durationS]: Note): number[] {
  const sampleCount = Math.round(durationS * SAMPLE_RATE_HZ);
  return Array.from({ length: sampleCount }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * timeS;
    const envelope = Math.min(
      1,
      timeS / ATTACK_S,
      (durationS - timeS) / RELEASE_S,
    );
    return (
      PEAK_AMPLITUDE *
      envelope *
      (0.8 * Math.sin(phase) + 0.2 * Math.sin(2 * phase))
    );
  });
}

/** The alert tones as WAV files, by project path. */
export function synthesizeTones(): Map<string, Uint8Array> {
  return new Map(
    Object.entries(NOTES_BY_TONE).map(([tone, notes]) => {
      const samples = Int16Array.from(notes.flatMap(synthesizeNote));
      return [
        `assets/sounds/tone_${tone}.wav`,
        encodeWav(new Uint8Array(samples.buffer)),
      ];
    }),
  );
}
