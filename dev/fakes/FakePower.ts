import { createStore } from 'zustand/vanilla';
import type {
  BatteryState,
  Power,
  ReleaseWakeLock,
} from '../../src/platform/power/power';

export class FakePower implements Power {
  readonly battery = createStore<BatteryState>(() => ({
    level: 0.9,
    isPluggedIn: true,
  }));

  private readonly wakeLocks = new Set<symbol>();

  get wakeLockCount(): number {
    return this.wakeLocks.size;
  }

  acquireWakeLock(): ReleaseWakeLock {
    const wakeLock = Symbol('wakeLock');
    this.wakeLocks.add(wakeLock);
    return () => this.wakeLocks.delete(wakeLock);
  }
}
