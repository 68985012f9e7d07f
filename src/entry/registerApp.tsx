import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createNativeDevice } from '../platform/device/nativeDevice';
import type { AppDependencies } from '../types/dependencies';
import { AppLauncher } from './AppLauncher';
import {
  createNativeDependencies,
  type BackendConnection,
} from './nativeDependencies';

export function registerApp(backend: BackendConnection): void {
  const device = createNativeDevice();
  let dependencies: Promise<AppDependencies> | null = null;

  /** Android mounts the root again when it recreates the activity, so a successful result is reused. */
  function loadDependencies(): Promise<AppDependencies> {
    dependencies ??= createNativeDependencies(backend).catch(error => {
      dependencies = null;
      throw error;
    });
    return dependencies;
  }

  function Root(): ReactElement {
    return <AppLauncher device={device} loadDependencies={loadDependencies} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
