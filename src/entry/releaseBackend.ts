import { createFirebaseClient } from '../backend/firebaseClient';
import { parseBackendConfig } from './appConfig';
import { readBundledConfig } from './bundledConfig';
import type { BackendConnection } from './nativeDependencies';

export const releaseBackend: BackendConnection = {
  createFirebase(persistence) {
    const config = parseBackendConfig(readBundledConfig());
    return createFirebaseClient({
      options: config.firebase,
      functionsRegion: config.functionsRegion,
      persistence,
    });
  },
};
