import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { CameraViewProps } from '../../../src/platform/camera/camera';
import type { Gravity } from '../../../src/platform/motion/motion';
import type { PlatformViews } from '../../../src/platform/platform';
import type { FakePlatform } from '../createFakePlatform';
import { FakeMapView } from './FakeMapView';
import { useFakeCameraSession } from './useFakeCameraSession';

export function createFakeViews({
  camera,
  gravity,
}: Pick<FakePlatform, 'camera' | 'gravity'>): PlatformViews {
  function CameraView(props: CameraViewProps): ReactElement {
    useFakeCameraSession(camera, props);
    return <View testID="camera" style={props.style} />;
  }

  function useGravity(): Gravity | null {
    return useStore(gravity);
  }

  return { CameraView, MapView: FakeMapView, useGravity };
}
