import {
  computeBearingDeg,
  computeDistanceM,
  type LatLng,
} from '@kerbline/contract';
import type { LocationFix } from '../../platform/location/location';

const MAX_ACCURACY_M = 15;
const MIN_SPEED_MPS = 2 / 3.6;

/** Positions prove movement only over this many steps and this multiple of their accuracy. */
const MIN_STEP_COUNT = 3;
const MIN_DISPLACEMENT_TO_ACCURACY = 2;
/** Displacement divided by path length: 1 on a straight road, 0.71 around a corner, near 0 for noise. */
const MIN_STRAIGHTNESS_TO_START = 0.9;
const MIN_STRAIGHTNESS_TO_CONTINUE = 0.65;
/** A path that consists mostly of one step is a position jump. */
const MAX_STEP_SHARE = 0.7;
/** From a reported speed below this, the vehicle can have stopped by the next fix. */
const MAX_STOPPING_SPEED_MPS = 3;

export interface Pose extends LatLng {
  headingDeg: number;
  accuracyM: number;
}

interface TimedPosition extends LatLng {
  /** On the phone's clock. */
  timeMs: number;
}

/** A usable fix whose speed and heading are known or derived. */
export interface Motion extends Pose, TimedPosition {
  /** 0 below 2 km/h. */
  speedMps: number;
  isSpeedReported: boolean;
}

export function isFixAccurate({
  accuracyM,
}: Pick<LocationFix, 'accuracyM'>): boolean {
  return accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
}

/** Tells driving from the drift and jumps of a parked receiver, by the shape of the latest path. */
function isMoving(fix: LocationFix, history: readonly Motion[]): boolean {
  const minStraightness = history.at(-1)?.speedMps
    ? MIN_STRAIGHTNESS_TO_CONTINUE
    : MIN_STRAIGHTNESS_TO_START;
  const stepsM: number[] = [];
  for (let index = history.length - 1; index >= 0; index--) {
    const { isSpeedReported, speedMps } = history[index];
    if (isSpeedReported && speedMps < MAX_STOPPING_SPEED_MPS) {
      // The approach to a stop is no evidence that the vehicle still moves.
      return false;
    }
    stepsM.push(computeDistanceM(history[index], history[index + 1] ?? fix));
    const displacementM = computeDistanceM(history[index], fix);
    if (
      stepsM.length >= MIN_STEP_COUNT &&
      displacementM >= MIN_DISPLACEMENT_TO_ACCURACY * fix.accuracyM
    ) {
      const pathM = stepsM.reduce((sumM, stepM) => sumM + stepM);
      return (
        displacementM >= minStraightness * pathM &&
        Math.max(...stepsM) <= MAX_STEP_SHARE * pathM
      );
    }
  }
  return false;
}

function computeSpeedMps(start: TimedPosition, end: TimedPosition): number {
  return (1000 * computeDistanceM(start, end)) / (end.timeMs - start.timeMs);
}

/** The mean of the last two steps, which halves the position noise; 0 as soon as the last one shows a stop. */
function deriveSpeedMps(
  fix: LocationFix & TimedPosition,
  history: readonly Motion[],
): number {
  if (!isMoving(fix, history)) {
    return 0;
  }
  const [secondLast, last] = history.slice(-2);
  return computeSpeedMps(last, fix) < MIN_SPEED_MPS
    ? 0
    : computeSpeedMps(secondLast, fix);
}

/** `history` holds the latest motions of the same unbroken track, oldest first. */
export function estimateMotion(
  fix: LocationFix & TimedPosition,
  history: readonly Motion[],
): Motion {
  // Android reports an unknown speed or heading as 0, and iOS as a negative value.
  const isSpeedReported = fix.speedMps > 0;
  const speedMps = isSpeedReported
    ? fix.speedMps
    : deriveSpeedMps(fix, history);
  return {
    lat: fix.lat,
    lng: fix.lng,
    timeMs: fix.timeMs,
    accuracyM: fix.accuracyM,
    headingDeg:
      fix.headingDeg > 0
        ? fix.headingDeg
        : computeBearingDeg(history.at(-1) ?? fix, fix),
    speedMps: speedMps < MIN_SPEED_MPS ? 0 : speedMps,
    isSpeedReported,
  };
}
