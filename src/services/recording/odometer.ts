import { computeDistanceM } from '@kerbline/contract';
import type { Motion } from './motion';
import { MAX_PREDICTION_MS } from './pose';

/** A receiver measures speed by Doppler shift, within about these bounds even where positions jump. */
const SPEED_TOLERANCE_MPS = 0.5;
const SPEED_TOLERANCE_SHARE = 0.1;
/** The prediction closes its error over this time, at no more than this share of the speed. */
const CONVERGENCE_TIME_S = 4;
const MAX_CORRECTION_SHARE = 0.1;
/** A faster change of speed is a receiver error or an emergency stop, and does not continue. */
const MAX_ACCELERATION_MPS2 = 3.5;

/** The great-circle step, or speed × time where that step contradicts the reported speed. */
function computeStepM(start: Motion, end: Motion): number {
  const speedMps = (start.speedMps + end.speedMps) / 2;
  if (speedMps === 0) {
    return 0;
  }
  const durationS = (end.timeMs - start.timeMs) / 1000;
  const stepM = computeDistanceM(start, end);
  const isJump =
    (start.isSpeedReported || end.isSpeedReported) &&
    Math.abs(stepM / durationS - speedMps) >
      Math.max(SPEED_TOLERANCE_MPS, SPEED_TOLERANCE_SHARE * speedMps);
  return isJump ? speedMps * durationS : stepM;
}

/** The mean speed until the next fix, if the vehicle keeps accelerating or braking as it did. */
function predictSpeedMps(previous: Motion | null, current: Motion): number {
  if (!previous || !current.isSpeedReported || current.speedMps === 0) {
    return current.speedMps;
  }
  const changeMps = current.speedMps - previous.speedMps;
  const durationS = (current.timeMs - previous.timeMs) / 1000;
  return Math.abs(changeMps) > MAX_ACCELERATION_MPS2 * durationS
    ? current.speedMps
    : Math.max(0, current.speedMps + changeMps / 2);
}

/** The distance measured at each fix, and a continuous prediction of it between fixes. */
export interface Odometer {
  getMeasuredM(): number;
  predictDistanceM(timeMs: number): number;
  /** When the prediction reaches `distanceM`; null when it ends before. */
  predictArrivalMs(distanceM: number): number | null;
  addMotion(motion: Motion, nowMs: number): void;
  /** Stops counting; the distance to the next motion is not added. */
  breakTrack(nowMs: number): void;
}

export function createOdometer(initialDistanceM: number): Odometer {
  let measuredM = initialDistanceM;
  let lastMotion: Motion | null = null;
  let prediction = { startM: measuredM, startMs: 0, endMs: 0, speedMps: 0 };

  function extrapolateDistanceM(timeMs: number): number {
    const { startM, startMs, speedMps } = prediction;
    return startM + (speedMps * Math.max(0, timeMs - startMs)) / 1000;
  }

  function predictDistanceM(timeMs: number): number {
    return extrapolateDistanceM(Math.min(timeMs, prediction.endMs));
  }

  return {
    getMeasuredM: () => measuredM,
    predictDistanceM,
    predictArrivalMs(distanceM) {
      const { startM, startMs, endMs, speedMps } = prediction;
      const arrivalMs = startMs + (1000 * (distanceM - startM)) / speedMps;
      return speedMps > 0 && arrivalMs <= endMs ? arrivalMs : null;
    },
    addMotion(motion, nowMs) {
      const { speedMps, timeMs } = motion;
      measuredM += lastMotion ? computeStepM(lastMotion, motion) : 0;
      const predictedSpeedMps = predictSpeedMps(lastMotion, motion);
      lastMotion = motion;
      // Includes the distance driven after the prediction ended, so that it is skipped and not caught up.
      const startM = extrapolateDistanceM(nowMs);
      const errorM = measuredM + (speedMps * (nowMs - timeMs)) / 1000 - startM;
      const correctionMps = Math.min(
        Math.abs(errorM) / CONVERGENCE_TIME_S,
        MAX_CORRECTION_SHARE * predictedSpeedMps,
      );
      prediction = {
        startM,
        startMs: nowMs,
        endMs: timeMs + MAX_PREDICTION_MS,
        speedMps: predictedSpeedMps + Math.sign(errorM) * correctionMps,
      };
    },
    breakTrack(nowMs) {
      measuredM = predictDistanceM(nowMs);
      lastMotion = null;
      prediction = { ...prediction, startM: measuredM, speedMps: 0 };
    },
  };
}
