import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { CameraViewProps } from '../../../src/platform/camera/camera';
import { systemClock } from '../../../src/platform/clock/clock';
import type { PlatformViews } from '../../../src/platform/platform';
import type { MapViewProps } from '../../../src/platform/map/map';
import { UnavailableMapView } from '../../../src/platform/map/UnavailableMapView';
import { createFakeViews } from '../../fakes/views/createFakeViews';
import { useFakeCameraSession } from '../../fakes/views/useFakeCameraSession';
import { waitForDelay } from '../../fakes/VirtualClock';
import { TownMapView } from '../map/TownMapView';
import type { BrowserPhone } from './BrowserPhone';
import { createFileUri } from './objectUrls';

export function createBrowserViews(
  phone: BrowserPhone,
  frameIntervalMs: number,
): PlatformViews {
  const { platform, viewfinder } = phone;

  async function streamFrames(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await viewfinder.loadCurrentFrame();
      await waitForDelay(systemClock, frameIntervalMs);
    }
  }

  function CameraView(props: CameraViewProps): ReactElement {
    const { isActive, style } = props;
    const jpeg = useStore(viewfinder.store, state => state.jpeg);
    useFakeCameraSession(platform.camera, props);
    useEffect(() => {
      const controller = new AbortController();
      if (isActive) {
        void streamFrames(controller.signal);
      }
      return () => controller.abort();
    }, [isActive]);
    return (
      <View style={style}>
        {isActive && jpeg && (
          <img
            className="viewfinder"
            alt=""
            decoding="sync"
            src={createFileUri('viewfinder.jpg', jpeg)}
          />
        )}
      </View>
    );
  }

  function MapView(props: MapViewProps): ReactElement {
    return phone.hasMapsKey ? (
      <TownMapView {...props} />
    ) : (
      <UnavailableMapView {...props} />
    );
  }

  return { ...createFakeViews(platform), CameraView, MapView };
}
