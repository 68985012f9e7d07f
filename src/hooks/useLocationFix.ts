import { useEffect, useState } from 'react';
import type { LocationFix } from '../platform/location/location';
import { useAppServices } from './useServices';

/** The latest GPS fix; null before the first. Enable it only with permission and on a visible screen. */
export function useLocationFix(isEnabled: boolean): LocationFix | null {
  const { location } = useAppServices().platform;
  const [fix, setFix] = useState<LocationFix | null>(null);
  useEffect(
    () => (isEnabled ? location.watchPosition(setFix) : undefined),
    [isEnabled, location],
  );
  return fix;
}
