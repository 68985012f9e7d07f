import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/app/AppearanceProvider';
import { CrashBoundary } from './src/components/app/CrashBoundary';
import { LocaleProvider } from './src/components/app/LocaleProvider';
import { UserProvider } from './src/components/app/UserProvider';
import { ToastHost } from './src/components/common';
import {
  AppServicesContext,
  PlatformViewsContext,
} from './src/hooks/useServices';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import type { PlatformViews } from './src/platform/platform';
import {
  createAppServices,
  type AppServices,
} from './src/services/appServices';
import type { AppDependencies } from './src/types/dependencies';

interface AppRootProps {
  services: AppServices;
  views: PlatformViews;
}

/** The user interface over services that the caller owns. */
export function AppRoot({ services, views }: AppRootProps): ReactElement {
  useEffect(() => services.platform.device.hideLaunchScreen(), [services]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppServicesContext value={services}>
          <PlatformViewsContext value={views}>
            <LocaleProvider>
              <AppearanceProvider>
                <CrashBoundary>
                  <UserProvider>
                    <NavigationRoot />
                  </UserProvider>
                </CrashBoundary>
                <ToastHost />
              </AppearanceProvider>
            </LocaleProvider>
          </PlatformViewsContext>
        </AppServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default function App({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactElement | null {
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    const appServices = createAppServices(dependencies);
    setServices(appServices);
    return () => appServices.dispose();
  }, [dependencies]);

  return services && <AppRoot services={services} views={dependencies.views} />;
}
