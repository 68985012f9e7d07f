import type { Profile } from '@kerbline/contract';
import type { i18n } from 'i18next';
import type {
  KeyValueStorage,
  StorageProvider,
} from '../platform/storage/storage';
import type { SettingsStore } from '../store/settingsStore';
import type { ReportStorageProblem } from '../store/storageProblemStore';
import type { ServiceDependencies } from '../types/dependencies';
import type { Alerts } from './alerts/alerts';
import type { Session } from './auth/session';

/** What every service may use, whoever is signed in. */
export interface DeviceContext extends ServiceDependencies {
  alerts: Alerts;
  /** State that belongs to the phone and not to a user. */
  deviceStorage: KeyValueStorage;
  i18n: i18n;
  reportStorageProblem: ReportStorageProblem;
  session: Session;
  settings: SettingsStore;
}

/** Adds one member's partition of the local data. */
export interface UserContext extends DeviceContext {
  profile: Profile;
  /** The directory, relative to the data directory, that holds all of this member's files. */
  userDirectory: string;
  userStorage: StorageProvider;
}

export function createUserContext(
  device: DeviceContext,
  profile: Profile,
): UserContext {
  const partition = `${profile.orgId}.${profile.userId}`;
  const { storage } = device.platform;
  return {
    ...device,
    profile,
    userDirectory: `users/${partition}`,
    userStorage: {
      openStorage: id => storage.openStorage(`${partition}.${id}`),
      deleteStorage: id => storage.deleteStorage(`${partition}.${id}`),
    },
  };
}
