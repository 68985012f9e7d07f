import { getServiceUrl, PROJECT_ID, type BackendAddresses } from './addresses';
import { fetchFunctionTriggers } from './emulators';

/**
 * The emulator starts a function's process at its first request, which takes seconds. This sends
 * each callable, one at a time, an empty request that it refuses.
 */
export async function warmUpCallables(
  addresses: BackendAddresses,
  signal: AbortSignal,
): Promise<void> {
  const triggers = await fetchFunctionTriggers(addresses);
  const callables = triggers.filter(
    ({ labels }) => labels['deployment-callable'],
  );
  for (const { region, name } of callables) {
    if (signal.aborted) {
      return;
    }
    await fetch(
      `${getServiceUrl(addresses, 'functions')}/${PROJECT_ID}/${region}/${name}`,
      {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ data: null }),
      },
    );
  }
}
