import type { ReadonlyStore } from '../../types/store';

export interface BatteryState {
  /** 0 to 1, or null when unknown. */
  level: number | null;
  isPluggedIn: boolean;
}

export type ReleaseWakeLock = () => void;

export interface Power {
  battery: ReadonlyStore<BatteryState>;
  /** Keeps the screen on until every acquired lock is released. */
  acquireWakeLock(): ReleaseWakeLock;
}
