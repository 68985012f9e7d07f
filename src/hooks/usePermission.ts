import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type {
  PermissionName,
  PermissionStatus,
} from '../platform/permissions/permissions';
import { useAppServices } from './useServices';

export interface PermissionState {
  /** Null until the first check has answered. */
  status: PermissionStatus | null;
  request(): Promise<PermissionStatus>;
}

/** Checks a permission on mount and on each return to the app. Only `request` shows the system dialog. */
export function usePermission(name: PermissionName): PermissionState {
  const { lifecycle, permissions } = useAppServices().platform;
  const isForeground = useStore(lifecycle, state => state.isForeground);
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground) {
      void permissions.check(name).then(setStatus);
    }
  }, [isForeground, name, permissions]);

  const request = useCallback(async () => {
    const newStatus = await permissions.request(name);
    setStatus(newStatus);
    return newStatus;
  }, [name, permissions]);

  return { status, request };
}
