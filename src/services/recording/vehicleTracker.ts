import type { Clock } from '../../platform/clock/clock';
import type { LocationFix } from '../../platform/location/location';
import { createFixTimeConverter } from './fixTime';
import {
  estimateMotion,
  isFixAccurate,
  type Motion,
  type Pose,
} from './motion';
import { createOdometer, type Odometer } from './odometer';
import { computePose } from './pose';

/** The track breaks this long after the last usable fix. */
const MAX_FIX_GAP_MS = 5000;
const MAX_HISTORY_LENGTH = 20;

/** Turns GPS fixes into an odometer, a pose at any instant and the unbroken parts of a track. */
export interface VehicleTracker {
  odometer: Omit<Odometer, 'addMotion' | 'breakTrack'>;
  getTrackIndex(): number;
  /** Null between a break and the next usable fix. */
  getLastMotion(): Motion | null;
  getPose(timeMs: number): Pose | null;
  addFix(fix: LocationFix): void;
  /** Ends the drawn line while the odometer goes on, as for a stretch without images. */
  startTrackPart(): void;
  /** Ends the drawn line and stops the odometer until the next usable fix. */
  breakTrack(): void;
  breakTrackIfFixIsOverdue(): void;
}

export function createVehicleTracker(
  clock: Clock,
  start: { distanceM: number; trackIndex: number },
): VehicleTracker {
  const convertFixTime = createFixTimeConverter();
  const odometer = createOdometer(start.distanceM);
  let { trackIndex } = start;
  let history: Motion[] = [];

  function breakTrack(): void {
    if (history.length > 0) {
      history = [];
      trackIndex++;
      odometer.breakTrack(clock.now());
    }
  }

  function computeGapMs(timeMs: number): number {
    return timeMs - (history.at(-1)?.timeMs ?? timeMs);
  }

  return {
    odometer,
    getTrackIndex: () => trackIndex,
    getLastMotion: () => history.at(-1) ?? null,
    getPose: timeMs =>
      history.length > 0 ? computePose(history, timeMs) : null,
    addFix(fix) {
      const timeMs = convertFixTime(fix.timestampMs, clock.now());
      if (timeMs === null || !isFixAccurate(fix)) {
        return;
      }
      // Time runs backwards when the phone's clock is set back.
      const gapMs = computeGapMs(timeMs);
      if (gapMs <= 0 || gapMs > MAX_FIX_GAP_MS) {
        breakTrack();
      }
      const motion = estimateMotion({ ...fix, timeMs }, history);
      history = [...history, motion].slice(-MAX_HISTORY_LENGTH);
      odometer.addMotion(motion, clock.now());
    },
    startTrackPart() {
      trackIndex++;
    },
    breakTrack,
    breakTrackIfFixIsOverdue() {
      if (computeGapMs(clock.now()) > MAX_FIX_GAP_MS) {
        breakTrack();
      }
    },
  };
}
