import {
  keychainEntries,
  setPlatform,
  cameraSession,
  turboModules,
} from '../nativeModules';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { deleteApp, getApps } from 'firebase/app';
import { AppRegistry } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { SEED_ORGANISATIONS } from '../../dev/seed/organisations';
import { writeRecord } from '../../src/store/storedRecord';

const API_KEY = 'release-api-key';
const mockConfig = {};

/** The build that Metro selects. Jest's resolver gives Firebase's Node build. */
function mockLoadPhoneBuild(packageName) {
  const manifest = require(`${packageName}/package.json`);
  return jest.requireActual(
    `../../node_modules/${packageName}/${manifest['react-native']}`,
  );
}

jest.mock('firebase/auth', () => mockLoadPhoneBuild('@firebase/auth'));
jest.mock('../../kerbline.config.json', () => mockConfig, { virtual: true });
// The phone is offline: gRPC and `fetch` are the only ways out of this process.
jest.mock('@grpc/grpc-js', () => ({}));
global.fetch = jest.fn(() =>
  Promise.reject(new TypeError('Network request failed')),
);

// Firebase Auth leaves its request timeout running after a network failure.
jest.useFakeTimers();

function storeSignIn() {
  const profile = SEED_ORGANISATIONS[0].members.driver;
  writeRecord(createMMKV({ id: 'device' }), 'session', {
    profile,
    isExpired: false,
  });
  keychainEntries.set(
    `firebase:authUser:${API_KEY}:[DEFAULT]`,
    JSON.stringify({
      uid: profile.userId,
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager: {
        refreshToken: 'refresh',
        accessToken: 'access',
        expirationTime: 0,
      },
    }),
  );
}

/** Libraries read the platform at import, so each platform needs its own test file. */
export function describeReleaseEntry(os) {
  setPlatform(os);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const { registerApp } = require('../../src/entry/registerApp');
  const { releaseBackend } = require('../../src/entry/releaseBackend');

  function mountRegisteredRoot() {
    const [, getRoot] = registerComponent.mock.calls.find(
      ([name]) => name === 'Kerbline',
    );
    const Root = getRoot();
    render(<Root />);
  }

  /** Repeats what index.js does, since a module runs only once. */
  function launchApp() {
    registerApp(releaseBackend);
    mountRegisteredRoot();
  }

  beforeEach(() => {
    Object.assign(mockConfig, {
      firebase: {
        apiKey: API_KEY,
        appId: '1:1:web:1',
        projectId: 'demo-release',
      },
      functionsRegion: 'europe-west1',
      googleMapsApiKey: 'maps-key',
    });
  });
  afterEach(() => Promise.all(getApps().map(deleteApp)));

  test(`${os}: index.js shows the sign-in screen on the first launch`, async () => {
    require('../../index');
    mountRegisteredRoot();
    expect(
      await screen.findByRole('button', { name: 'Send code' }),
    ).toBeOnTheScreen();
    expect(turboModules.RNBootSplash.hide).toHaveBeenCalled();
  });

  test(`${os}: starts the camera and GPS offline from a sign-in in the keychain`, async () => {
    storeSignIn();
    launchApp();
    await waitFor(() => expect(cameraSession.start).toHaveBeenCalled());
    await waitFor(() =>
      expect(turboModules.RNCGeolocation.startObserving).toHaveBeenCalled(),
    );
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test(`${os}: replaces the launch screen with an error that names the missing value`, async () => {
    mockConfig.firebase.projectId = '';
    launchApp();
    expect(await screen.findByText(/firebase\.projectId/)).toBeOnTheScreen();
    expect(turboModules.RNBootSplash.hide).toHaveBeenCalled();
  });

  test(`${os}: starts on retry after the keychain was unreadable`, async () => {
    turboModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
      new Error('keychain is locked'),
    );
    launchApp();
    fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
    expect(
      await screen.findByRole('button', { name: 'Send code' }),
    ).toBeOnTheScreen();
  });
}
