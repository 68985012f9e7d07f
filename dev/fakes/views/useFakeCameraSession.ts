import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type {
  Camera,
  CameraViewProps,
} from '../../../src/platform/camera/camera';
import type { FakeCamera } from '../FakeCamera';

/** Gives a fake camera view the session callbacks of the native one. */
export function useFakeCameraSession(
  camera: FakeCamera,
  { isActive, onCameraChange, onError }: CameraViewProps,
): void {
  const { isInterrupted, error } = useStore(camera.session);
  const isRunning = isActive && !isInterrupted && !error;
  const reportCamera = useEffectEvent((value: Camera | null) =>
    onCameraChange?.(value),
  );
  const reportError = useEffectEvent((value: Error) => onError?.(value));

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    camera.sessionCount += 1;
    camera.activeSessionCount += 1;
    reportCamera(camera);
    return () => {
      camera.activeSessionCount -= 1;
      reportCamera(null);
    };
  }, [camera, isRunning]);

  useEffect(() => {
    if (error) {
      reportError(error);
    }
  }, [error]);
}
