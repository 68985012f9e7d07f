import type { LatLng } from '@kerbline/contract';
import { systemClock, type Clock } from '../../src/platform/clock/clock';
import type {
  LocationFix,
  LocationProvider,
} from '../../src/platform/location/location';
import type { Unsubscribe } from '../../src/types/store';

export class FakeLocationProvider implements LocationProvider {
  /** The system-wide location switch. */
  isEnabled = true;
  openSettingsCount = 0;

  private readonly clock: Clock;
  private readonly listeners = new Set<(fix: LocationFix) => void>();
  /** As on Android, a watch that began while location was off delivers nothing until it is restarted. */
  private isWatchStalled = false;

  constructor(clock = systemClock) {
    this.clock = clock;
  }

  get listenerCount(): number {
    return this.listeners.size;
  }

  /** Delivers a fix; by default it is current, stationary and accurate to 5 m. */
  emitFix(fix: LatLng & Partial<LocationFix>): void {
    if (!this.isEnabled || this.isWatchStalled) {
      return;
    }
    const completeFix = {
      timestampMs: this.clock.now(),
      accuracyM: 5,
      speedMps: 0,
      headingDeg: 0,
      ...fix,
    };
    [...this.listeners].forEach(listener => listener(completeFix));
  }

  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe {
    if (this.listeners.size === 0) {
      this.isWatchStalled = !this.isEnabled;
    }
    this.listeners.add(onFix);
    return () => this.listeners.delete(onFix);
  }

  restartWatch(): void {
    this.isWatchStalled = !this.isEnabled;
  }

  async isLocationEnabled(): Promise<boolean> {
    return this.isEnabled;
  }

  async openLocationSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
