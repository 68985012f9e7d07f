import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import type { CancelTimer, Clock } from '../clock/clock';
import type { LocationFix, LocationProvider } from './location';

/** The default `distanceFilter` is 100 m on both platforms. */
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
};
const RESTART_DELAY_MS = 3000;
const OFFSET_SAMPLE_COUNT = 10;
const UNKNOWN = -1;

/**
 * Android stamps a GPS fix with satellite time, which differs from the phone's clock by seconds or,
 * with a manually set clock, by minutes. The smallest recent delivery delay estimates that offset.
 */
function createSatelliteTimeConverter(
  clock: Clock,
): (satelliteTimeMs: number) => number {
  let offsetsMs: number[] = [];
  return satelliteTimeMs => {
    offsetsMs = [...offsetsMs, clock.now() - satelliteTimeMs].slice(
      -OFFSET_SAMPLE_COUNT,
    );
    return satelliteTimeMs + Math.min(...offsetsMs);
  };
}

export function createNativeLocation(clock: Clock): LocationProvider {
  const listeners = new Set<(fix: LocationFix) => void>();
  const convertSatelliteTime = createSatelliteTimeConverter(clock);
  let watchId: number | null = null;
  let cancelRestart: CancelTimer | null = null;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    const fix: LocationFix = {
      lat: coords.latitude,
      lng: coords.longitude,
      timestampMs: Math.round(
        Platform.OS === 'android' ? convertSatelliteTime(timestamp) : timestamp,
      ),
      accuracyM: coords.accuracy,
      speedMps: coords.speed ?? UNKNOWN,
      headingDeg: coords.heading ?? UNKNOWN,
    };
    [...listeners].forEach(listener => listener(fix));
  }

  /** An Android watch that began without permission or with location off never recovers; iOS resumes by itself. */
  function handleError(): void {
    if (Platform.OS === 'android') {
      cancelRestart ??= clock.setTimeout(restartWatch, RESTART_DELAY_MS);
    }
  }

  function stopWatch(): void {
    cancelRestart?.();
    cancelRestart = null;
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  function startWatch(): void {
    watchId ??= Geolocation.watchPosition(
      handlePosition,
      handleError,
      WATCH_OPTIONS,
    );
  }

  function restartWatch(): void {
    if (watchId !== null) {
      stopWatch();
      startWatch();
    }
  }

  return {
    watchPosition(onFix) {
      listeners.add(onFix);
      startWatch();
      return () => {
        listeners.delete(onFix);
        if (listeners.size === 0) {
          stopWatch();
        }
      };
    },
    restartWatch,
    isLocationEnabled,
    // iOS has no public link to the system-wide switch.
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
  };
}
