import type { Profile } from '@kerbline/contract';
import {
  cleanupAsync,
  configure,
  renderAsync,
} from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { readBackendAddresses } from '../../dev/backend/backendEnvironment';
import { createFakeViews } from '../../dev/fakes/views/createFakeViews';
import { SEED_ORGANISATIONS } from '../../dev/seed/organisations';
import { SimulatedApp } from '../../dev/simulator/SimulatedApp';
import {
  SimulatedPhone,
  type SimulatedPhoneOptions,
} from '../../dev/simulator/SimulatedPhone';
import { startOfflineBackend } from './offlineBackend';

export const OFFLINE_PROFILE = SEED_ORGANISATIONS[0].members.driver;

interface PhoneOptions extends Partial<SimulatedPhoneOptions> {
  /** Sets the phone's state before the app launches. */
  beforeLaunch?(phone: SimulatedPhone): unknown;
}

const disposers: (() => Promise<void>)[] = [];

// A query may wait for the cold start of a function on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  // Server replies and the clock update the app at any `await`, so no `act` scope can contain them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  await cleanupAsync();
  for (const dispose of disposers.splice(0).reverse()) {
    await dispose();
  }
});

/** Launches the app's services without screens, as a second device. A null `profile` is signed out. */
export async function launchPhone(
  profile: Profile | null,
  {
    addresses = readBackendAddresses(),
    beforeLaunch,
    ...options
  }: PhoneOptions = {},
): Promise<SimulatedPhone> {
  const phone = new SimulatedPhone({ addresses, ...options });
  disposers.push(() => phone.dispose());
  if (profile) {
    await phone.storeSignIn(profile);
  }
  await beforeLaunch?.(phone);
  phone.launchApp();
  return phone;
}

/** Mounts the whole app against the emulators. It is disposed after the test. */
export async function renderApp(
  profile: Profile | null,
  options?: PhoneOptions,
): Promise<SimulatedPhone> {
  const phone = await launchPhone(profile, options);
  await renderAsync(
    <SimulatedApp phone={phone} views={createFakeViews(phone.platform)} />,
  );
  return phone;
}

/** Mounts the whole app with a stored profile and no connection. It needs no emulator. */
export async function renderOfflineApp({
  profile = OFFLINE_PROFILE,
  beforeLaunch,
  ...options
}: PhoneOptions & { profile?: Profile | null } = {}): Promise<SimulatedPhone> {
  const { addresses, stop } = await startOfflineBackend(
    profile ?? OFFLINE_PROFILE,
  );
  disposers.push(stop);
  return renderApp(profile, {
    ...options,
    addresses,
    beforeLaunch(phone) {
      // No Firestore server exists, so the SDK stays offline when a test connects the phone.
      phone.platform.network.subscribe(() =>
        disableNetwork(phone.firebase.firestore),
      );
      phone.setConnection('none');
      return beforeLaunch?.(phone);
    },
  });
}
