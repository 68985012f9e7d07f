import { Platform } from 'react-native';
import type { CameraPhotoOutput, CameraRef } from 'react-native-vision-camera';
import { JPEG_QUALITY_PERCENT } from '../photos/nativeImageEncoder';
import type { Camera } from './camera';

/** Just below the horizon, as a fraction of the view's height. */
const ROAD_FOCUS_Y = 0.6;

export interface CameraSession {
  photoOutput: CameraPhotoOutput;
  view: CameraRef;
  viewSize: { width: number; height: number };
}

/** `getSession` gives null once the session has stopped. */
export function createNativeCamera(
  getSession: () => CameraSession | null,
): Camera {
  /** On iOS a capture on a stopped session raises an exception that JavaScript cannot catch. */
  function requireSession(): CameraSession {
    const session = getSession();
    if (!session) {
      throw new Error('camera session is not running');
    }
    return session;
  }

  async function takeSnapshot(): Promise<string> {
    const image = await requireSession().view.takeSnapshot();
    try {
      return await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
    } finally {
      image.dispose();
    }
  }

  return {
    async takePhoto() {
      const photo = await requireSession().photoOutput.capturePhotoToFile(
        { flashMode: 'off', enableShutterSound: false },
        {},
      );
      return photo.filePath;
    },
    takeSnapshot: Platform.OS === 'android' ? takeSnapshot : null,
    async lockFocus() {
      const { view, viewSize } = requireSession();
      if (view.controller?.device.supportsFocusMetering) {
        await view.focusTo(
          { x: viewSize.width / 2, y: viewSize.height * ROAD_FOCUS_Y },
          // The default `autoResetAfter` releases the lock after 5 s.
          { modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null },
        );
      }
    },
  };
}
