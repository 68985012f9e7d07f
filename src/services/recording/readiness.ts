import { CAPTURE_INTERVAL_M } from '@kerbline/contract';
import { createStore } from 'zustand/vanilla';
import type { CancelTimer } from '../../platform/clock/clock';
import { startInterval } from '../../platform/clock/timers';
import type { PermissionStatus } from '../../platform/permissions/permissions';
import type { Platform } from '../../platform/platform';
import type { ReadonlyStore } from '../../types/store';

/** At 100 km/h the images of this interval take 12 MB, well within the 500 MB reserve. */
const POLL_INTERVAL_MS = 5000;
const MIN_FREE_BYTES = 500e6;
const MIN_BATTERY_LEVEL = 0.05;
/** A 1920x1080 road photo at JPEG quality 80. */
const TYPICAL_IMAGE_BYTES = 350_000;
const LOW_STORAGE_RANGE_M = 10_000;

/** What prevents a recording. */
export type Blocker =
  | 'storageFull'
  | 'batteryEmpty'
  | 'cameraPermission'
  | 'locationPermission'
  | 'approximateLocation'
  | 'locationOff';

export interface ReadinessState {
  blocker: Blocker | null;
  /** These three are null until the first check has answered. */
  cameraPermission: PermissionStatus | null;
  locationPermission: PermissionStatus | null;
  freeBytes: number | null;
}

/** Whether the phone can record. It is checked again on each return to the app. */
export interface Readiness {
  store: ReadonlyStore<ReadinessState>;
  /** Checks now and every 5 s, because free space and the location switch send no events. */
  startPolling(): CancelTimer;
  requestPermissions(): Promise<void>;
  dispose(): void;
}

/** The distance that can be recorded before the automatic stop. */
export function estimateRangeM(freeBytes: number): number {
  const imageCount = (freeBytes - MIN_FREE_BYTES) / TYPICAL_IMAGE_BYTES;
  return Math.max(0, imageCount * CAPTURE_INTERVAL_M);
}

export function isStorageLow(freeBytes: number | null): boolean {
  return freeBytes !== null && estimateRangeM(freeBytes) < LOW_STORAGE_RANGE_M;
}

export function createReadiness({
  clock,
  files,
  lifecycle,
  location,
  permissions,
  power,
}: Platform): Readiness {
  const store = createStore<ReadinessState>(() => ({
    blocker: null,
    cameraPermission: null,
    locationPermission: null,
    freeBytes: null,
  }));
  let isLocationEnabled = true;
  let hasRequested = false;

  /** `denied` also describes a permission that has never been requested. */
  function isRefused(status: PermissionStatus | null): boolean {
    return status === 'blocked' || (status === 'denied' && hasRequested);
  }

  function findBlocker(state: ReadinessState): Blocker | null {
    const { level, isPluggedIn } = power.battery.getState();
    const conditions: [Blocker, boolean][] = [
      ['storageFull', (state.freeBytes ?? Infinity) < MIN_FREE_BYTES],
      ['batteryEmpty', !isPluggedIn && (level ?? 1) < MIN_BATTERY_LEVEL],
      ['cameraPermission', isRefused(state.cameraPermission)],
      ['locationOff', !isLocationEnabled],
      ['locationPermission', isRefused(state.locationPermission)],
      ['approximateLocation', state.locationPermission === 'approximate'],
    ];
    return conditions.find(([, isBlocking]) => isBlocking)?.[0] ?? null;
  }

  function publishState(changes: Partial<ReadinessState> = {}): void {
    const state = { ...store.getState(), ...changes };
    store.setState({ ...state, blocker: findBlocker(state) });
  }

  function canLocate(): boolean {
    const { locationPermission } = store.getState();
    return isLocationEnabled && (locationPermission ?? 'granted') === 'granted';
  }

  async function refreshState(): Promise<void> {
    // A failed query keeps its last answer, so that it cannot end a recording.
    const last = store.getState();
    const [cameraPermission, locationPermission, freeBytes, isEnabled] =
      await Promise.all([
        permissions.check('camera').catch(() => last.cameraPermission),
        permissions.check('location').catch(() => last.locationPermission),
        files.getFreeBytes().catch(() => last.freeBytes),
        location.isLocationEnabled().catch(() => isLocationEnabled),
      ]);
    const couldLocate = canLocate();
    isLocationEnabled = isEnabled;
    publishState({ cameraPermission, locationPermission, freeBytes });
    if (canLocate() && !couldLocate) {
      location.restartWatch();
    }
  }

  const stopWatchingBattery = power.battery.subscribe(() => publishState());
  const stopWatchingLifecycle = lifecycle.subscribe(({ isForeground }) => {
    if (isForeground) {
      void refreshState();
    }
  });

  return {
    store,
    startPolling() {
      void refreshState();
      return startInterval(clock, refreshState, POLL_INTERVAL_MS);
    },
    async requestPermissions() {
      for (const name of ['camera', 'location'] as const) {
        if ((await permissions.check(name)) !== 'granted') {
          await permissions.request(name);
        }
      }
      hasRequested = true;
      await refreshState();
    },
    dispose() {
      stopWatchingBattery();
      stopWatchingLifecycle();
    },
  };
}
