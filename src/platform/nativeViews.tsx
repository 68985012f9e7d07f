import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { CameraViewProps } from './camera/camera';
import { NativeCameraView } from './camera/NativeCameraView';
import { NativeMapView } from './map/NativeMapView';
import { UnavailableMapView } from './map/UnavailableMapView';
import { useNativeGravity } from './motion/nativeGravity';
import type { Platform, PlatformViews } from './platform';

export function createNativeViews(
  { device, lifecycle }: Pick<Platform, 'device' | 'lifecycle'>,
  hasGoogleMapsKey: boolean,
): PlatformViews {
  function CameraView(props: CameraViewProps): ReactElement {
    const isForeground = useStore(lifecycle, state => state.isForeground);
    return (
      <NativeCameraView {...props} isActive={props.isActive && isForeground} />
    );
  }

  // Google Maps crashes without a key. Apple Maps needs none.
  const isMapAvailable = device.os === 'ios' || hasGoogleMapsKey;
  return {
    CameraView,
    MapView: isMapAvailable ? NativeMapView : UnavailableMapView,
    useGravity: useNativeGravity,
  };
}
