import type { LatLng } from '@kerbline/contract';
import type { Unsubscribe } from '../../types/store';

/** An unknown accuracy, speed or heading arrives as the OS reports it: 0 on Android, negative on iOS. */
export interface LocationFix extends LatLng {
  /** The time of the measurement on the `Clock`. */
  timestampMs: number;
  accuracyM: number;
  speedMps: number;
  headingDeg: number;
}

export interface LocationProvider {
  /** All listeners share one native watch, which runs while any is subscribed. */
  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe;
  /** Restarts the native watch, which stays dead on Android if it began while location was off. */
  restartWatch(): void;
  /** The system-wide location switch. */
  isLocationEnabled(): Promise<boolean>;
  openLocationSettings(): Promise<void>;
}
