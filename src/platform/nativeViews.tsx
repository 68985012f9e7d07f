import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { CameraViewProps } from './camera/camera';
import { NativeCameraView } from './camera/NativeCameraView';
import type { MapViewProps } from './map/map';
import { NativeMapView } from './map/NativeMapView';
import { useNativeGravity } from './motion/nativeGravity';
import type { Platform, PlatformViews } from './platform';

function UnavailableMapView({
  style,
  unavailableContent,
}: MapViewProps): ReactElement {
  return <View style={style}>{unavailableContent}</View>;
}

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
