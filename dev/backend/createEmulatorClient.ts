import { deleteApp } from 'firebase/app';
import {
  connectAuthEmulator,
  inMemoryPersistence,
  signInWithCustomToken,
  type Persistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { Profile } from '@kerbline/contract';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '../../src/backend/firebaseClient';
import {
  FUNCTIONS_REGION,
  getServiceUrl,
  PROJECT_ID,
  type BackendAddresses,
} from './addresses';

interface EmulatorClientOptions {
  persistence?: Persistence;
  /** Unique by default. A persisted sign-in is restored only under the same name. */
  appName?: string;
}

let clientCount = 0;

/** Works in Node, in the browser and on a phone. */
export function createEmulatorClient(
  addresses: BackendAddresses,
  {
    persistence = inMemoryPersistence,
    appName = `client-${clientCount++}`,
  }: EmulatorClientOptions = {},
): FirebaseClient {
  const { host, ports } = addresses;
  const client = createFirebaseClient({
    options: { projectId: PROJECT_ID, apiKey: 'emulator-api-key' },
    functionsRegion: FUNCTIONS_REGION,
    persistence,
    appName,
  });
  connectAuthEmulator(client.auth, getServiceUrl(addresses, 'auth'), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return client;
}

/** Signs in without a mailed code: the Auth emulator accepts an unsigned JSON custom token. */
export async function signInAs(
  client: FirebaseClient,
  { userId, orgId, role }: Pick<Profile, 'userId' | 'orgId' | 'role'>,
): Promise<void> {
  await signInWithCustomToken(
    client.auth,
    JSON.stringify({ uid: userId, claims: { orgId, role } }),
  );
}

/** Closes the client's connections, so that the process can exit. */
export async function closeEmulatorClient(
  client: FirebaseClient,
): Promise<void> {
  await terminate(client.firestore);
  await deleteApp(client.app);
}
