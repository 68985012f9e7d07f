import type { StyleProp, ViewStyle } from 'react-native';

export interface Camera {
  /** Takes one 1920x1080 JPEG and resolves to its temporary path. Only one call may be in flight. */
  takePhoto(): Promise<string>;
  /** Saves the current preview frame at the size of a photo, which is faster than `takePhoto`. Null on iOS. */
  takeSnapshot: (() => Promise<string>) | null;
  /** Locks the focus on the road, so that it does not move to the windshield. */
  lockFocus(): Promise<void>;
}

/** Mount only while camera permission is granted. Remounting restarts the session. */
export interface CameraViewProps {
  isActive: boolean;
  /** Receives the camera when the session starts, and null when it stops or is interrupted. */
  onCameraChange?(camera: Camera | null): void;
  onError?(error: Error): void;
  style?: StyleProp<ViewStyle>;
}
