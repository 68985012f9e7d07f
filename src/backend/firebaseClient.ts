import {
  initializeApp,
  type FirebaseApp,
  type FirebaseOptions,
} from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface FirebaseClientConfig {
  options: FirebaseOptions;
  functionsRegion: string;
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

export function createFirebaseClient({
  options,
  functionsRegion,
  persistence,
  appName,
}: FirebaseClientConfig): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}
