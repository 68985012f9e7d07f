import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  usePhotoOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import { JPEG_QUALITY_PERCENT } from '../photos/nativeImageEncoder';
import type { Camera, CameraViewProps } from './camera';
import { createNativeCamera } from './nativeCamera';
import { IMAGE_RESOLUTION, NativePreviewFrame } from './NativePreviewFrame';

export function NativeCameraView({
  isActive,
  onCameraChange,
  onError,
  style,
}: CameraViewProps): ReactElement {
  const viewRef = useRef<CameraRef>(null);
  const viewSizeRef = useRef({ width: 0, height: 0 });
  const [isStarted, setIsStarted] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  // The defaults are 12 megapixels, and HEIC on iOS.
  const photoOutput = usePhotoOutput({
    targetResolution: IMAGE_RESOLUTION,
    containerFormat: 'jpeg',
    quality: JPEG_QUALITY_PERCENT / 100,
    // On Android `balanced` is minimum latency; `speed` is zero shutter lag, which fails on some phones.
    qualityPrioritization: Platform.OS === 'android' ? 'balanced' : 'speed',
  });

  const isRunning = isActive && isStarted && !isInterrupted;
  const reportCamera = useEffectEvent((camera: Camera | null) =>
    onCameraChange?.(camera),
  );
  useLayoutEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let isCurrent = true;
    reportCamera(
      createNativeCamera(() =>
        isCurrent && viewRef.current
          ? {
              photoOutput,
              view: viewRef.current,
              viewSize: viewSizeRef.current,
            }
          : null,
      ),
    );
    return () => {
      isCurrent = false;
      reportCamera(null);
    };
  }, [isRunning, photoOutput]);

  return (
    <NativePreviewFrame style={style}>
      <VisionCamera
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        device="back"
        outputs={[photoOutput]}
        isActive={isActive}
        resizeMode="cover"
        // Android's default SurfaceView ignores rounded corners and screen transitions.
        implementationMode="compatible"
        onLayout={event => {
          viewSizeRef.current = event.nativeEvent.layout;
        }}
        onStarted={() => {
          setIsStarted(true);
          setIsInterrupted(false);
        }}
        onStopped={() => setIsStarted(false)}
        onInterruptionStarted={() => setIsInterrupted(true)}
        onInterruptionEnded={() => setIsInterrupted(false)}
        onError={error => {
          setIsStarted(false);
          onError?.(error);
        }}
      />
    </NativePreviewFrame>
  );
}
