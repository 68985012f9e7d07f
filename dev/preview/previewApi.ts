import type { LocationFix } from '../../src/platform/location/location';
import type { BackendAddresses } from '../backend/addresses';

/** The response of `/api/config`. */
export interface PreviewConfig {
  addresses: BackendAddresses;
  /** Changes at each start of the server. */
  runId: string;
  /** `/api/frame?index=N` shows the road after N * `spacingM`; the frames repeat after `count`. */
  frames: { count: number; spacingM: number };
  trace: LocationFix[] | null;
}

/** Calls a route of server/apiPlugin.ts. */
export async function fetchApi(
  route: string,
  init?: RequestInit,
): Promise<Response> {
  const response = await fetch(`/api/${route}`, init);
  if (!response.ok) {
    throw new Error(
      `/api/${route} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

export async function fetchApiBytes(route: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetchApi(route)).arrayBuffer());
}
