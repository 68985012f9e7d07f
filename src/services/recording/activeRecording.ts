import {
  MAX_IMAGES_PER_INSPECTION,
  SEGMENT_LENGTH_M,
  type CaptureRef,
  type LatLng,
} from '@kerbline/contract';
import type { Camera } from '../../platform/camera/camera';
import { startInterval } from '../../platform/clock/timers';
import type { Unsubscribe } from '../../types/store';
import type { SurveyContext } from '../surveyContext';
import { createCameraSupervisor } from './cameraSupervisor';
import { createCaptureWriter } from './captureWriter';
import {
  TONE_BY_STATUS,
  type RecordingSnapshot,
  type RecordingStatus,
  type StopReason,
} from './recordingState';
import type { SavedRecording } from './savedRecording';
import { createShutter, type Exposure } from './shutter';
import { createVehicleTracker } from './vehicleTracker';

const TICK_INTERVAL_MS = 1000;
const FIRST_FIX_TIMEOUT_MS = 5000;
const MAX_CONSECUTIVE_WRITE_FAILURES = 3;
/** "Too fast" ends below this share of the camera's limit, so that it does not flicker. */
const TOO_FAST_HYSTERESIS = 0.9;

export interface ActiveRecordingOptions {
  context: SurveyContext;
  inspectionId: string;
  saved: SavedRecording;
  onChange(snapshot: RecordingSnapshot): void;
  requestStop(reason: StopReason): void;
}

/** Connects GPS, camera and disk for one inspection, from Start or Resume until Stop. */
export interface ActiveRecording {
  getSnapshot(): RecordingSnapshot;
  getCurrentPosition(): LatLng | null;
  getLatestCaptureRef(): CaptureRef | null;
  setCamera(camera: Camera | null): void;
  setPaused(isPaused: boolean): void;
  /** Resolves when the last image is on disk. */
  stop(): Promise<SavedRecording>;
}

export function startActiveRecording({
  context,
  inspectionId,
  saved,
  onChange,
  requestStop,
}: ActiveRecordingOptions): ActiveRecording {
  const { clock, files, lifecycle, location } = context.platform;
  const { lastCapture } = saved;
  const tracker = createVehicleTracker(clock, {
    distanceM: lastCapture?.odometerM ?? 0,
    trackIndex: lastCapture ? lastCapture.trackIndex + 1 : 0,
  });
  const writer = createCaptureWriter(files, tracker, saved);
  const camera = createCameraSupervisor(context, updateRecording);
  const shutter = createShutter({ clock, camera, tracker, saveImage });

  let status: RecordingStatus = 'starting';
  let isPaused = false;
  let isStopping = false;
  let elapsedMs = lastCapture?.elapsedMs ?? 0;
  let activatedAt = clock.now();
  let writeFailureCount = 0;
  /** Set while GPS and camera run. */
  let stopSensors: Unsubscribe | null = null;

  function getSkippedCount(): number {
    return (lastCapture?.totalSkippedCount ?? 0) + shutter.getSkippedCount();
  }

  async function saveImage(path: string, exposure: Exposure): Promise<boolean> {
    const isSaved = await writer.saveCapture(path, {
      ...exposure,
      elapsedMs,
      totalSkippedCount: getSkippedCount(),
    });
    writeFailureCount = isSaved ? 0 : writeFailureCount + 1;
    updateRecording();
    if (writer.getSaved().imageCount >= MAX_IMAGES_PER_INSPECTION) {
      requestStop('imageLimit');
    } else if (writeFailureCount >= MAX_CONSECUTIVE_WRITE_FAILURES) {
      requestStop('writeFailed');
    }
    return isSaved;
  }

  function startSensors(): Unsubscribe {
    activatedAt = clock.now();
    let tickedAt = activatedAt;
    const stopTicking = startInterval(
      clock,
      () => {
        // The bound keeps a jump of the phone's clock out of the elapsed time.
        elapsedMs += Math.min(
          Math.abs(clock.now() - tickedAt),
          2 * TICK_INTERVAL_MS,
        );
        tickedAt = clock.now();
        tracker.breakTrackIfFixIsOverdue();
        updateRecording();
      },
      TICK_INTERVAL_MS,
    );
    const stopWatching = location.watchPosition(fix => {
      tracker.addFix(fix);
      updateRecording();
    });
    camera.setActive(true);
    return () => {
      stopTicking();
      stopWatching();
      camera.setActive(false);
      tracker.breakTrack();
    };
  }

  function getInactiveStatus(): RecordingStatus | null {
    if (isStopping) {
      return 'stopping';
    }
    if (isPaused) {
      return 'paused';
    }
    return lifecycle.getState().isForeground ? null : 'interrupted';
  }

  function getActiveStatus(): RecordingStatus {
    const motion = tracker.getLastMotion();
    const isFixExpected = clock.now() - activatedAt >= FIRST_FIX_TIMEOUT_MS;
    if (camera.getStatus() === 'stopped') {
      return 'cameraStopped';
    }
    if (!motion && isFixExpected) {
      return 'waitingForGps';
    }
    if (!motion || camera.getStatus() === 'starting') {
      return 'starting';
    }
    const limitShare = status === 'tooFast' ? TOO_FAST_HYSTERESIS : 1;
    return motion.speedMps > limitShare * shutter.getMaxSpeedMps()
      ? 'tooFast'
      : 'recording';
  }

  function getSnapshot(): RecordingSnapshot {
    const motion = tracker.getLastMotion();
    return {
      inspectionId,
      status,
      distanceM: tracker.odometer.getMeasuredM(),
      imageCount: writer.getSaved().imageCount,
      skippedCount: getSkippedCount(),
      elapsedMs,
      position: motion,
      speedMps: motion?.speedMps ?? null,
      maxSpeedMps: shutter.getMaxSpeedMps(),
      trackLines: saved.track.getLines(),
      isCameraActive: stopSensors !== null,
      cameraRestartCount: camera.getRestartCount(),
    };
  }

  /** Runs after every event and derives everything that depends on it. */
  function updateRecording(): void {
    const inactiveStatus = getInactiveStatus();
    if (inactiveStatus) {
      stopSensors?.();
      stopSensors = null;
    } else {
      stopSensors ??= startSensors();
    }
    const nextStatus = inactiveStatus ?? getActiveStatus();
    if (nextStatus !== status) {
      enterStatus(nextStatus);
    }
    writer.finalizePositions();
    shutter.scheduleExposure();
    onChange(getSnapshot());
  }

  function enterStatus(nextStatus: RecordingStatus): void {
    status = nextStatus;
    const tone = TONE_BY_STATUS[status];
    if (tone) {
      context.alerts.playAlert(tone);
    }
    if (status === 'cameraStopped') {
      tracker.startTrackPart();
    }
  }

  const stopWatchingLifecycle = lifecycle.subscribe(updateRecording);
  updateRecording();

  return {
    getSnapshot,
    getCurrentPosition() {
      const pose = tracker.getPose(clock.now());
      return pose && { lat: pose.lat, lng: pose.lng };
    },
    getLatestCaptureRef() {
      const capture = writer.getSaved().lastCapture;
      const distanceM = tracker.odometer.predictDistanceM(clock.now());
      return capture?.trackIndex === tracker.getTrackIndex() &&
        distanceM - capture.odometerM <= SEGMENT_LENGTH_M
        ? { inspectionId, seq: capture.seq }
        : null;
    },
    setCamera: camera.setCamera,
    setPaused(value) {
      isPaused = value;
      updateRecording();
    },
    async stop() {
      isStopping = true;
      stopWatchingLifecycle();
      updateRecording();
      await shutter.waitUntilIdle();
      return writer.getSaved();
    },
  };
}
