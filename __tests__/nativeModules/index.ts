// Import this before an adapter. It replaces native code only, so each library's JavaScript runs.
import { rmSync } from 'node:fs';
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { containerDirectory, resetContainer } from './fileSystemModule';
import {
  keychainEntries,
  permissionStatuses,
  turboModules,
} from './turboModules';

export * from './fileSystemModule';
export * from './nitroModules';
export * from './turboModules';

const mockStorageFiles = new Map();

jest.mock(
  'react-native-nitro-modules',
  () => require('./nitroModules').nitroRuntime,
);
// The entry point that Metro selects. The CommonJS build, which Jest selects, has a broken import.
jest.mock('react-native-nitro-image', () =>
  jest.requireActual('react-native-nitro-image/src'),
);
// MMKV's own Jest double forgets its contents when it is opened again.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(config => {
    if (!mockStorageFiles.has(config.id)) {
      const { createMMKV } = jest.requireActual('react-native-mmkv');
      mockStorageFiles.set(config.id, createMMKV(config));
    }
    return mockStorageFiles.get(config.id);
  }),
  deleteMMKV: jest.fn(id => mockStorageFiles.delete(id)),
}));
Object.assign(NativeModules, turboModules);

// React Native defines `navigator` at start-up. Under Jest, Reanimated reads sensors through the web API.
Object.defineProperty(global, 'navigator', {
  value: { product: 'ReactNative' },
  configurable: true,
});
global.GravitySensor = class {
  addEventListener() {}
  start() {}
  stop() {}
};

export function setPlatform(os) {
  Platform.OS = os;
  Platform.select = options => options[os] ?? options.native ?? options.default;
}

export function emitNativeEvent(name, payload?) {
  DeviceEventEmitter.emit(name, payload);
}

export function changeAppState(status) {
  AppState.currentState = status;
  emitNativeEvent('AppState.change', status);
}

AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`AppState.${type}`, listener);

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners('AppState.change');
  AppState.currentState = 'active';
  keychainEntries.clear();
  permissionStatuses.clear();
  mockStorageFiles.clear();
  resetContainer();
});

afterAll(() => rmSync(containerDirectory, { recursive: true }));
