import { createStore } from 'zustand/vanilla';
import { createAuthBackend } from '../backend/authBackend';
import { createI18n } from '../i18n/createI18n';
import { createSettingsStore } from '../store/settingsStore';
import {
  createStorageProblemStore,
  type StorageProblemState,
} from '../store/storageProblemStore';
import type { ServiceDependencies } from '../types/dependencies';
import type { ReadonlyStore } from '../types/store';
import { createAlerts } from './alerts/alerts';
import { createSession } from './auth/session';
import { createUserContext, type DeviceContext } from './userContext';
import { createUserServices, type UserServices } from './userServices';

export interface AppServices extends DeviceContext {
  storageProblems: ReadonlyStore<StorageProblemState>;
  /** Null while nobody is signed in. */
  user: ReadonlyStore<UserServices | null>;
  dispose(): void;
}

/** The composition root of everything below the user interface. */
export function createAppServices({
  platform,
  firebase,
  mediaStore,
}: ServiceDependencies): AppServices {
  const storageProblems = createStorageProblemStore();
  const { reportProblem } = storageProblems.getState();
  const deviceStorage = platform.storage.openStorage('device');
  const settings = createSettingsStore(
    deviceStorage,
    platform.device,
    reportProblem,
  );
  const session = createSession(
    createAuthBackend(firebase),
    deviceStorage,
    reportProblem,
  );
  const device: DeviceContext = {
    platform,
    firebase,
    mediaStore,
    alerts: createAlerts(platform.feedback, settings),
    deviceStorage,
    i18n: createI18n(settings, platform.device.locales),
    reportStorageProblem: reportProblem,
    session,
    settings,
  };

  const user = createStore<UserServices | null>(() => null);

  function replaceUserServices(): void {
    const { profile } = session.store.getState();
    user.getState()?.dispose();
    user.setState(
      profile && createUserServices(createUserContext(device, profile)),
      true,
    );
  }

  replaceUserServices();
  const unsubscribe = session.store.subscribe((state, previousState) => {
    if (state.profile !== previousState.profile) {
      replaceUserServices();
    }
  });

  return {
    ...device,
    storageProblems,
    user,
    dispose() {
      unsubscribe();
      user.getState()?.dispose();
      session.dispose();
    },
  };
}
