import { PROJECT_ID, type BackendAddresses } from './addresses';

/** The variables that point a Node process at the backend and keep its SDKs on loopback. */
export function buildBackendEnvironment(
  addresses: BackendAddresses,
): Record<string, string> {
  const { host, ports } = addresses;
  return {
    KERBLINE_BACKEND: JSON.stringify(addresses),
    GOOGLE_CLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
    ORT_DISABLE_TELEMETRY: '1',
  };
}

/** Returns the addresses of the running backend that KERBLINE_BACKEND names. */
export function readBackendAddresses(): BackendAddresses {
  const json = process.env.KERBLINE_BACKEND;
  if (!json) {
    throw new Error(
      'KERBLINE_BACKEND is not set: run this file with `npm run test:emulator -- PATTERN`',
    );
  }
  return JSON.parse(json);
}
