import { computeDistanceM, type LatLng } from '@kerbline/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { LocationFix } from '../platform/location/location';
import type { PermissionStatus } from '../platform/permissions/permissions';
import { useLocationFix } from './useLocationFix';
import { usePermission } from './usePermission';
import { useAppServices } from './useServices';

export interface UserPosition {
  fix: LocationFix | null;
  /** Permission is denied or the system's location switch is off, so no fix will come. */
  isUnavailable: boolean;
  /** Shows the permission dialog if it can. Resolves to whether fixes can now arrive. */
  requestAccess(): Promise<boolean>;
  /** Opens the system settings page that fixes the cause of `isUnavailable`. */
  openSettings(): Promise<void>;
}

function isGranted(status: PermissionStatus | null): boolean {
  return status === 'granted' || status === 'approximate';
}

/** Watches the GPS while the screen is visible and `isEnabled`. */
export function useUserPosition(isEnabled = true): UserPosition {
  const { lifecycle, location, permissions } = useAppServices().platform;
  const isForeground = useStore(lifecycle, state => state.isForeground);
  const isFocused = useIsFocused();
  const { status, request } = usePermission('location');
  const [isSwitchedOn, setIsSwitchedOn] = useState(true);
  const fix = useLocationFix(
    isEnabled && isForeground && isFocused && isSwitchedOn && isGranted(status),
  );

  useEffect(() => {
    if (isForeground) {
      void location.isLocationEnabled().then(setIsSwitchedOn);
    }
  }, [isForeground, location]);

  return {
    fix,
    isUnavailable: !isSwitchedOn || (status !== null && !isGranted(status)),
    async requestAccess() {
      const newStatus = isGranted(status) ? status : await request();
      const isLocationEnabled = await location.isLocationEnabled();
      setIsSwitchedOn(isLocationEnabled);
      return isGranted(newStatus) && isLocationEnabled;
    },
    openSettings: () =>
      isGranted(status)
        ? location.openLocationSettings()
        : permissions.openSettings(),
  };
}

/** Follows `position` in steps of at least `minStepM`, and keeps its identity in between. */
export function useSteppedPosition(
  position: LatLng | null,
  minStepM: number,
): LatLng | null {
  const [steppedPosition, setSteppedPosition] = useState(position);
  if (
    position &&
    (!steppedPosition ||
      computeDistanceM(position, steppedPosition) >= minStepM)
  ) {
    setSteppedPosition(position);
  }
  return steppedPosition;
}
