/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const PROJECT_ID = 'demo-kerbline';
export const FUNCTIONS_REGION = 'europe-west1';
export const LOOPBACK_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  tasks: 9499,
  eventarc: 9299,
  hub: 4400,
  logging: 4500,
  smtp: 1025,
  inbox: 8025,
  objectStore: 9000,
};
export type BackendPorts = typeof DEFAULT_PORTS;

/** Plain JSON, so that it can be handed to another process or to the browser. */
export interface BackendAddresses {
  host: string;
  ports: BackendPorts;
}

export const DEFAULT_ADDRESSES: BackendAddresses = {
  host: LOOPBACK_HOST,
  ports: DEFAULT_PORTS,
};

export function getServiceUrl(
  { host, ports }: BackendAddresses,
  service: keyof BackendPorts,
): string {
  return `${service === 'smtp' ? 'smtp' : 'http'}://${host}:${ports[service]}`;
}
