import type { BackendConnection } from '../../src/entry/nativeDependencies';
import { DEFAULT_ADDRESSES, getServiceUrl } from '../backend/addresses';
import { createEmulatorClient } from '../backend/createEmulatorClient';

const OBJECT_STORE_URL = getServiceUrl(DEFAULT_ADDRESSES, 'objectStore');

/** The iOS Simulator shares the computer's loopback interface; Android reaches it through `adb reverse`. */
export const emulatorBackend: BackendConnection = {
  createFirebase: persistence =>
    createEmulatorClient(DEFAULT_ADDRESSES, { persistence, appName: 'phone' }),
  isUrlAllowed: url => url.startsWith(`${OBJECT_STORE_URL}/`),
};
