import { CAPTURE_INTERVAL_M } from '@kerbline/contract';
import type { ExposureMode } from './cameraSupervisor';

/** The median of this many exposures ignores two slow ones. */
const SAMPLE_COUNT = 5;

/** Measures how fast the vehicle may drive before the camera falls behind. */
export interface CaptureRate {
  recordExposure(mode: ExposureMode, durationMs: number): void;
  /** Infinite until `mode` has been measured. */
  getMaxSpeedMps(mode: ExposureMode): number;
}

export function createCaptureRate(): CaptureRate {
  const durationsMsByMode: Record<ExposureMode, number[]> = {
    photo: Array(SAMPLE_COUNT).fill(0),
    snapshot: Array(SAMPLE_COUNT).fill(0),
  };
  const maxSpeedMpsByMode = { photo: Infinity, snapshot: Infinity };
  return {
    recordExposure(mode, durationMs) {
      const durationsMs = [...durationsMsByMode[mode].slice(1), durationMs];
      durationsMsByMode[mode] = durationsMs;
      const sortedMs = [...durationsMs].sort((left, right) => left - right);
      const medianMs = sortedMs[Math.floor(SAMPLE_COUNT / 2)];
      maxSpeedMpsByMode[mode] = (1000 * CAPTURE_INTERVAL_M) / medianMs;
    },
    getMaxSpeedMps: mode => maxSpeedMpsByMode[mode],
  };
}
