import type { Page } from 'playwright-core';

export const FIRESTORE_STREAM_PATTERN = /Firestore\/Listen/;

/** Delays the requests that match `urlPattern` until the returned function is called. */
export async function holdRequests(
  page: Page,
  urlPattern: RegExp,
): Promise<() => void> {
  let releaseRequests = (): void => {};
  const releasePromise = new Promise<void>(resolve => {
    releaseRequests = resolve;
  });
  await page.route(urlPattern, route =>
    releasePromise.then(() => route.continue()),
  );
  return releaseRequests;
}
