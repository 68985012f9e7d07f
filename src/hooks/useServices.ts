import { createContext } from 'react';
import type { PlatformViews } from '../platform/platform';
import type { AppServices } from '../services/appServices';
import type { UserServices } from '../services/userServices';
import { useRequiredContext } from './useRequiredContext';

export const AppServicesContext = createContext<AppServices | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);
export const PlatformViewsContext = createContext<PlatformViews | null>(null);

export function useAppServices(): AppServices {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}

/** Available on every screen behind the sign-in. */
export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, 'UserServicesContext');
}

export function usePlatformViews(): PlatformViews {
  return useRequiredContext(PlatformViewsContext, 'PlatformViewsContext');
}
