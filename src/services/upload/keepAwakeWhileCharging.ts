import type { Power, ReleaseWakeLock } from '../../platform/power/power';

/** Holds a wake lock whenever the phone is plugged in, until the returned function is called. */
export function keepAwakeWhileCharging(power: Power): ReleaseWakeLock {
  let releaseWakeLock: ReleaseWakeLock | null = null;

  function setAwake(isAwake: boolean): void {
    if (isAwake) {
      releaseWakeLock ??= power.acquireWakeLock();
    } else {
      releaseWakeLock?.();
      releaseWakeLock = null;
    }
  }

  setAwake(power.battery.getState().isPluggedIn);
  const unsubscribe = power.battery.subscribe(({ isPluggedIn }) =>
    setAwake(isPluggedIn),
  );
  return () => {
    unsubscribe();
    setAwake(false);
  };
}
