import { deleteApp, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { ObjectStore } from '../../functions/src/storage/objectStore';
import { getServiceUrl, PROJECT_ID, type BackendAddresses } from './addresses';
import {
  buildBackendEnvironment,
  readBackendAddresses,
} from './backendEnvironment';
import { createDevObjectStore } from './objectStore/devObjectStore';

/** Without `serviceAccountId`, the Admin SDK asks the cloud metadata address for one. */
export const ADMIN_APP_OPTIONS = {
  projectId: PROJECT_ID,
  serviceAccountId: 'emulator@example.test',
};

/** Access to the local backend that bypasses the rules. */
export interface AdminClient {
  addresses: BackendAddresses;
  app: App;
  firestore: Firestore;
  objectStore: ObjectStore;
  close(): Promise<void>;
}

export function createAdminClient(
  addresses: BackendAddresses = readBackendAddresses(),
): AdminClient {
  // The Admin SDK takes the emulators' addresses only from the environment.
  Object.assign(process.env, buildBackendEnvironment(addresses));
  const app = initializeApp(ADMIN_APP_OPTIONS, randomUUID());
  const firestore = getFirestore(app);
  return {
    addresses,
    app,
    firestore,
    objectStore: createDevObjectStore(getServiceUrl(addresses, 'objectStore')),
    async close() {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
