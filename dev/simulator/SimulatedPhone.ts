import type { Profile } from '@kerbline/contract';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import type { FirebaseClient } from '../../src/backend/firebaseClient';
import { createLiveMediaStore } from '../../src/backend/liveMediaStore';
import type { LocationFix } from '../../src/platform/location/location';
import type { NetworkState } from '../../src/platform/network/network';
import {
  createAppServices,
  type AppServices,
} from '../../src/services/appServices';
import type { SessionState } from '../../src/services/auth/session';
import type { UserServices } from '../../src/services/userServices';
import { writeRecord } from '../../src/store/storedRecord';
import { getServiceUrl, type BackendAddresses } from '../backend/addresses';
import {
  closeEmulatorClient,
  createEmulatorClient,
  signInAs,
} from '../backend/createEmulatorClient';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
} from '../fakes/createFakePlatform';
import { RealTimeClock } from './RealTimeClock';
import { KMH_PER_MPS, Vehicle } from './Vehicle';

export interface SimulatedPhoneOptions extends FakePlatformOptions {
  addresses: BackendAddresses;
  clock?: RealTimeClock;
  firebase?: FirebaseClient;
  trace?: LocationFix[] | null;
}

interface AppState {
  /** Null until `launchApp`. */
  services: AppServices | null;
  launchCount: number;
}

/** Runs the app's real services on fake hardware, against the local backend. */
export class SimulatedPhone {
  readonly clock: RealTimeClock;
  readonly firebase: FirebaseClient;
  readonly vehicle: Vehicle;
  readonly appStore = createStore<AppState>(() => ({
    services: null,
    launchCount: 0,
  }));
  /** Replaced by `restartApp`. */
  platform: FakePlatform;

  private readonly objectStoreUrl: string;

  constructor({
    addresses,
    clock = new RealTimeClock(),
    firebase = createEmulatorClient(addresses),
    trace,
    ...platformOptions
  }: SimulatedPhoneOptions) {
    this.clock = clock;
    this.firebase = firebase;
    this.objectStoreUrl = getServiceUrl(addresses, 'objectStore');
    this.platform = createFakePlatform({ ...platformOptions, clock });
    this.vehicle = new Vehicle(clock, this.platform.location, trace);
    this.platform.network.subscribe((state, previousState) => {
      if (state.connection === 'none') {
        void disableNetwork(firebase.firestore);
      } else if (previousState.connection === 'none') {
        void enableNetwork(firebase.firestore);
      }
    });
  }

  get services(): AppServices {
    const { services } = this.appStore.getState();
    if (!services) {
      throw new Error('services was read before launchApp');
    }
    return services;
  }

  get user(): UserServices {
    const user = this.services.user.getState();
    if (!user) {
      throw new Error('user was read while nobody is signed in');
    }
    return user;
  }

  /** Stores the credentials and profile of an earlier sign-in. Call it before `launchApp`. */
  async storeSignIn(profile: Profile): Promise<void> {
    await signInAs(this.firebase, profile);
    writeRecord<SessionState>(
      this.platform.storage.openStorage('device'),
      'session',
      { profile, isExpired: false },
    );
  }

  launchApp(): void {
    const { firebase, platform } = this;
    const mediaStore = createLiveMediaStore({
      firebase,
      files: platform.files,
      transfer: platform.transfer,
      isUrlAllowed: url => url.startsWith(`${this.objectStoreUrl}/`),
    });
    const services = createAppServices({ platform, firebase, mediaStore });
    this.appStore.setState(({ launchCount }) => ({
      services,
      launchCount: launchCount + 1,
    }));
  }

  /** Kills the app and launches it again on the same disk. */
  restartApp(): void {
    this.platform = this.platform.restartProcess();
    this.services.dispose();
    this.launchApp();
  }

  setConnection(
    connection: NetworkState['connection'],
    isMetered = connection === 'cellular',
  ): void {
    this.platform.network.setState({ connection, isMetered });
  }

  setForeground(isForeground: boolean): void {
    this.platform.lifecycle.setState({ isForeground });
  }

  /** Drops the credentials, as the Firebase SDK does when the server refuses to refresh them. */
  expireSignIn(): Promise<void> {
    return this.firebase.auth.signOut();
  }

  /** Fast-forwards a drive of `distanceM`. The vehicle keeps `speedKmh` afterwards. */
  drive(distanceM: number, speedKmh = 30): Promise<void> {
    this.vehicle.speedKmh = speedKmh;
    return this.clock.advanceBy(
      Math.round((1000 * distanceM * KMH_PER_MPS) / speedKmh),
    );
  }

  /** Stops the vehicle and fast-forwards by `durationMs`. */
  park(durationMs = 2000): Promise<void> {
    this.vehicle.speedKmh = 0;
    return this.clock.advanceBy(durationMs);
  }

  async dispose(): Promise<void> {
    this.clock.stop();
    this.platform.process.kill();
    this.appStore.getState().services?.dispose();
    await closeEmulatorClient(this.firebase);
  }
}
