import { useEffect, useState } from 'react';
import type { LocationFix } from '../platform/location/location';
import { createFixTimeConverter } from '../services/recording/fixTime';
import { useAppServices } from './useServices';

/** The latest live GPS fix; null before the first and while disabled. Enable it only with permission and on a visible screen. */
export function useLocationFix(isEnabled: boolean): LocationFix | null {
  const { clock, location } = useAppServices().platform;
  const [fix, setFix] = useState<LocationFix | null>(null);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const convertFixTime = createFixTimeConverter();
    const stopWatching = location.watchPosition(nextFix => {
      // iOS starts a watch with a cached fix, which can be from the previous site.
      if (convertFixTime(nextFix.timestampMs, clock.now()) !== null) {
        setFix(nextFix);
      }
    });
    return () => {
      stopWatching();
      setFix(null);
    };
  }, [isEnabled, clock, location]);
  return fix;
}
