import type { Camera } from '../../platform/camera/camera';
import type { CancelTimer } from '../../platform/clock/clock';
import type { SurveyContext } from '../surveyContext';

/** How long the camera may take to start or to deliver an image. */
const CAMERA_TIMEOUT_MS = 5000;
const MAX_CONSECUTIVE_ERROR_COUNT = 3;

export type ExposureMode = 'photo' | 'snapshot';

/** Restarts a camera that does not start, does not answer or keeps failing. */
export interface CameraSupervisor {
  /** `stopped` lasts from a restart until the camera has delivered an image again. */
  getStatus(): 'starting' | 'ready' | 'stopped';
  /** The camera view is remounted when this changes. */
  getRestartCount(): number;
  supportsSnapshots(): boolean;
  /** Whether the camera view is meant to run. */
  setActive(isActive: boolean): void;
  setCamera(camera: Camera | null): void;
  /** Resolves to the temporary path, or to null after an error or the timeout. */
  takeImage(mode: ExposureMode): Promise<string | null>;
}

interface CameraSession {
  camera: Camera;
  errorCount: number;
}

export function createCameraSupervisor(
  { alerts, platform: { clock, files } }: SurveyContext,
  onChange: () => void,
): CameraSupervisor {
  let session: CameraSession | null = null;
  let isActive = false;
  let isStopped = false;
  let restartCount = 0;
  let cancelWatchdog: CancelTimer | null = null;

  function updateWatchdog(): void {
    if (isActive && (!session || isStopped)) {
      cancelWatchdog ??= clock.setTimeout(() => {
        cancelWatchdog = null;
        restartCamera();
      }, CAMERA_TIMEOUT_MS);
    } else {
      cancelWatchdog?.();
      cancelWatchdog = null;
    }
  }

  function restartCamera(): void {
    session = null;
    isStopped = true;
    restartCount++;
    alerts.playAlert('alarm');
    updateWatchdog();
    onChange();
  }

  function discardImage(temporaryPath: string | null): void {
    if (temporaryPath !== null) {
      // The OS clears the temporary directory if this fails.
      files.removeTemporaryFile(temporaryPath).catch(() => {});
    }
  }

  function requestImage(
    camera: Camera,
    mode: ExposureMode,
  ): Promise<{ path: string | null; isTimedOut: boolean }> {
    const image =
      mode === 'snapshot' && camera.takeSnapshot
        ? camera.takeSnapshot()
        : camera.takePhoto();
    const request = image.catch(() => null);
    return new Promise(resolve => {
      const cancelTimeout = clock.setTimeout(() => {
        void request.then(discardImage);
        resolve({ path: null, isTimedOut: true });
      }, CAMERA_TIMEOUT_MS);
      void request.then(path => {
        cancelTimeout();
        resolve({ path, isTimedOut: false });
      });
    });
  }

  /** Takes a test photo, so that a restart is confirmed while the vehicle stands still too. */
  async function verifyRestart(restartedSession: CameraSession): Promise<void> {
    const { path } = await requestImage(restartedSession.camera, 'photo');
    discardImage(path);
    if (path !== null && isActive && session === restartedSession) {
      isStopped = false;
      updateWatchdog();
      onChange();
    }
  }

  return {
    getStatus() {
      if (isStopped) {
        return 'stopped';
      }
      return session ? 'ready' : 'starting';
    },
    getRestartCount: () => restartCount,
    supportsSnapshots: () => Boolean(session?.camera.takeSnapshot),
    setActive(value) {
      isActive = value;
      updateWatchdog();
    },
    setCamera(camera) {
      session = camera && { camera, errorCount: 0 };
      // Autofocus still gives usable images on a phone that cannot lock it.
      camera?.lockFocus().catch(() => {});
      if (session && isStopped) {
        void verifyRestart(session);
      }
      updateWatchdog();
      onChange();
    },
    async takeImage(mode) {
      const usedSession = session;
      if (!usedSession) {
        return null;
      }
      const { path, isTimedOut } = await requestImage(usedSession.camera, mode);
      usedSession.errorCount = path === null ? usedSession.errorCount + 1 : 0;
      const hasFailed =
        isTimedOut || usedSession.errorCount >= MAX_CONSECUTIVE_ERROR_COUNT;
      if (hasFailed && isActive && session === usedSession) {
        restartCamera();
      }
      return path;
    },
  };
}
