import { randomBytes } from 'node:crypto';
import { DeviceEventEmitter } from 'react-native';
import { fileSystemModule } from './fileSystemModule';

export const keychainEntries = new Map();
/** By native permission name. Any other permission is granted. */
export const permissionStatuses = new Map();

const eventEmitterMethods = { addListener() {}, removeListeners() {} };

function mockAsync(result?) {
  return jest.fn(async () => result);
}

/** The speech module ends each call with a callback whose first argument is false on success. */
function mockCallback(result = false) {
  return jest.fn((...args) => args.at(-1)(result));
}

function getPermissionStatus(permission) {
  return permissionStatuses.get(permission) ?? 'granted';
}

async function getPermissionStatuses(permissions) {
  return Object.fromEntries(
    permissions.map(permission => [
      permission,
      getPermissionStatus(permission),
    ]),
  );
}

/** The native modules by their registered names, with the results that their Kotlin and Objective-C sources give. */
export const turboModules = {
  HardwareKeys: {
    onKeyDown: listener =>
      DeviceEventEmitter.addListener('onKeyDown', listener),
    setListening: jest.fn(),
    setConsumedKeys: jest.fn(),
  },
  ImagePicker: { launchImageLibrary: jest.fn() },
  ReactNativeAudio: {
    ...eventEmitterMethods,
    getConstants: () => ({
      AUDIO_FORMAT_PCM_16BIT: 2,
      AUDIO_SOURCE_MIC: 1,
      CHANNEL_IN_MONO: 16,
    }),
    configAudioSystem: mockAsync(),
    listen: mockAsync(),
    unlisten: mockAsync(),
    initSamplePlayer: mockAsync(),
    destroySamplePlayer: mockAsync(),
    loadSample: jest.fn((_playerId, _name, path) =>
      fileSystemModule.stat(path),
    ),
    playSample: mockAsync(),
    stopSample: mockAsync(),
  },
  ReactNativeFs: fileSystemModule,
  ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  RNBootSplash: { getConstants: () => ({}), hide: mockAsync() },
  RNCGeolocation: {
    ...eventEmitterMethods,
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure() {},
    getCurrentState: mockAsync({
      type: 'none',
      isConnected: false,
      details: null,
    }),
  },
  RNDeviceInfo: {
    ...eventEmitterMethods,
    appVersion: '1.0.0',
    getPowerState: mockAsync({ batteryLevel: 0.8, batteryState: 'charging' }),
    isLocationEnabled: mockAsync(true),
  },
  RNGetRandomValues: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) =>
        keychainEntries.has(service) && {
          password: keychainEntries.get(service),
        },
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, _account, password) => {
        keychainEntries.set(service, password);
        return { service };
      },
    ),
    resetGenericPasswordForOptions: async ({ service }) =>
      keychainEntries.delete(service),
  },
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
    usesMetricSystem: () => true,
  },
  RNMapsAirModule: {},
  RNPermissions: {
    check: async permission => getPermissionStatus(permission),
    request: jest.fn(async permission => getPermissionStatus(permission)),
    checkMultiple: getPermissionStatuses,
    requestMultiple: jest.fn(getPermissionStatuses),
    checkLocationAccuracy: mockAsync('full'),
    openSettings: mockAsync(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: mockAsync(false),
    open: mockAsync({ success: true }),
  },
  Voice: {
    ...eventEmitterMethods,
    isSpeechAvailable: mockCallback(true),
    startSpeech: mockCallback(),
    stopSpeech: mockCallback(),
    destroySpeech: mockCallback(),
  },
};
