import type { LatLng } from '@kerbline/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LocationFix } from '../platform/location/location';
import { useUserPosition } from './useUserPosition';

const SUFFICIENT_ACCURACY_M = 15;

/** The OS reports an unknown accuracy as 0 or less. */
function getAccuracyM(fix: LocationFix): number {
  return fix.accuracyM > 0 ? fix.accuracyM : Infinity;
}

/** Where the user was when a screen opened: the best fix so far, final once it is accurate enough. */
export function useInitialPosition(isEnabled: boolean): {
  position: LatLng | null;
  isUnavailable: boolean;
} {
  const [bestFix, setBestFix] = useState<LocationFix | null>(null);
  const isFinal =
    bestFix !== null && getAccuracyM(bestFix) <= SUFFICIENT_ACCURACY_M;
  const { fix, isUnavailable, requestAccess } = useUserPosition(
    isEnabled && !isFinal,
  );
  if (
    fix &&
    !isFinal &&
    (!bestFix || getAccuracyM(fix) < getAccuracyM(bestFix))
  ) {
    setBestFix(fix);
  }

  const requestAccessOnce = useEffectEvent(requestAccess);
  useEffect(() => {
    if (isEnabled) {
      void requestAccessOnce();
    }
  }, [isEnabled]);

  return { position: bestFix, isUnavailable };
}
