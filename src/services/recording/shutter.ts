import { CAPTURE_INTERVAL_M } from '@kerbline/contract';
import type { CancelTimer, Clock } from '../../platform/clock/clock';
import type { CameraSupervisor, ExposureMode } from './cameraSupervisor';
import { createCaptureRate } from './captureRate';
import type { Pose } from './motion';
import type { VehicleTracker } from './vehicleTracker';

/** A capture this late keeps its residual. The rest counts as skipped, so that no burst follows. */
const MAX_RESIDUAL_M = 1;

/** Where and when an image was requested. */
export interface Exposure extends Pose {
  takenAt: number;
  odometerM: number;
  trackIndex: number;
}

export interface ShutterOptions {
  clock: Clock;
  camera: CameraSupervisor;
  tracker: VehicleTracker;
  /** Resolves to whether the image was saved. Calls do not overlap. */
  saveImage(temporaryPath: string, exposure: Exposure): Promise<boolean>;
}

/** Takes an image every 4 m of the predicted odometer, one at a time. */
export interface Shutter {
  /** Call whenever the prediction or the camera's status has changed. */
  scheduleExposure(): void;
  /** Captures that were due and not saved. */
  getSkippedCount(): number;
  /** The highest speed at which the camera keeps up. */
  getMaxSpeedMps(): number;
  /** Resolves when the exposure in flight has been saved. */
  waitUntilIdle(): Promise<void>;
}

export function createShutter({
  clock,
  camera,
  tracker,
  saveImage,
}: ShutterOptions): Shutter {
  const { odometer } = tracker;
  const rate = createCaptureRate();
  let dueAtM = odometer.getMeasuredM() + CAPTURE_INTERVAL_M;
  let skippedM = 0;
  let cancelTimer: CancelTimer | null = null;
  let pendingExposure: Promise<void> | null = null;
  let pendingSave = Promise.resolve();

  function getFastestMode(): ExposureMode {
    return camera.supportsSnapshots() &&
      rate.getMaxSpeedMps('snapshot') > rate.getMaxSpeedMps('photo')
      ? 'snapshot'
      : 'photo';
  }

  function countSkippedCapture(): void {
    skippedM += CAPTURE_INTERVAL_M;
  }

  async function saveExposure(
    temporaryPath: string,
    exposure: Exposure,
  ): Promise<void> {
    if (!(await saveImage(temporaryPath, exposure))) {
      countSkippedCapture();
    }
  }

  async function takeExposure(exposure: Exposure): Promise<void> {
    const speedMps = tracker.getLastMotion()?.speedMps ?? 0;
    const mode =
      speedMps <= rate.getMaxSpeedMps('photo') ? 'photo' : getFastestMode();
    const startedAt = clock.now();
    const temporaryPath = await camera.takeImage(mode);
    if (temporaryPath === null) {
      countSkippedCapture();
      return;
    }
    // One save runs behind the next exposure. A slower disk delays the shutter and builds no backlog.
    await pendingSave;
    pendingSave = saveExposure(temporaryPath, exposure);
    rate.recordExposure(mode, clock.now() - startedAt);
  }

  function releaseShutter(): void {
    const nowMs = clock.now();
    const odometerM = odometer.predictDistanceM(nowMs);
    const overdueM = Math.max(0, odometerM - dueAtM - MAX_RESIDUAL_M);
    skippedM += overdueM;
    dueAtM += overdueM + CAPTURE_INTERVAL_M;

    const pose = tracker.getPose(nowMs);
    if (!pose || camera.getStatus() !== 'ready') {
      countSkippedCapture();
      scheduleExposure();
      return;
    }
    pendingExposure = takeExposure({
      ...pose,
      takenAt: Math.round(nowMs),
      odometerM,
      trackIndex: tracker.getTrackIndex(),
    }).finally(() => {
      pendingExposure = null;
      scheduleExposure();
    });
  }

  function scheduleExposure(): void {
    cancelTimer?.();
    const dueAtMs = pendingExposure ? null : odometer.predictArrivalMs(dueAtM);
    cancelTimer =
      dueAtMs === null
        ? null
        : clock.setTimeout(releaseShutter, Math.ceil(dueAtMs - clock.now()));
  }

  return {
    scheduleExposure,
    getSkippedCount: () => Math.floor(skippedM / CAPTURE_INTERVAL_M),
    getMaxSpeedMps: () => rate.getMaxSpeedMps(getFastestMode()),
    async waitUntilIdle() {
      await pendingExposure;
      await pendingSave;
    },
  };
}
