import type { Scenario, ScenarioContext } from '../scenario';

const FIRESTORE_STREAM_PATTERN = /Firestore\/Listen/;
/** The bottom sheet library reads a shared value in render when a variant changes the insets of an open sheet. */
export const SHEET_RESIZE_WARNING = /\[Reanimated\] Reading from `value`/;

/** Opens the tab and waits for the first sync. */
export async function openWorkOrders({
  tap,
  waitForText,
}: ScenarioContext): Promise<void> {
  await tap('Work Orders');
  await waitForText('Synced just now');
}

export const scenarios: Scenario[] = [
  {
    name: 'list',
    seed: ['roads', 'workOrders'],
    expectedConsoleMessages: [SHEET_RESIZE_WARNING],
    async run(context) {
      const { capture, fill, tap, waitForText } = context;
      await openWorkOrders(context);
      await waitForText('40 orders · nearest first');
      await capture('list', ['small', 'landscape', 'largeText']);

      await tap('40 orders · nearest first');
      await waitForText('Sort by');
      await capture('sort');
      await tap('Priority');

      await tap('Filter');
      await waitForText('Show 40 orders');
      await tap('High');
      await tap('Urgent');
      await capture('filter', ['small', 'largeText']);
      await tap(/^Show \d+ orders$/);

      await tap('Search');
      await fill('Search work orders', 'pothole');
      await waitForText('3 orders · most urgent first');
      await capture('search');
      await fill('Search work orders', 'tunnel');
      await waitForText('No matching orders');
      await capture('no-match', ['small']);
      await tap('Show all orders');

      await tap('Map');
      await tap(/^Frost damage on the hill, /);
      await capture('map', ['small', 'landscape']);

      await tap('Search');
      await fill('Search work orders', 'blocked drain');
      await context.page
        .getByLabel(/^Frost damage on the hill, /)
        .first()
        .waitFor({ state: 'detached' });
      await tap(/^2 orders, highest priority/);
      await waitForText('2 orders at this point');
      await capture('map-same-point');
    },
  },
  {
    name: 'empty',
    beforeLaunch: phone => phone.setConnection('none'),
    async run({ capture, control, page, tap, waitForText }) {
      await tap('Work Orders');
      await waitForText('You are offline');
      await capture('offline', ['small']);

      let releaseRequests = (): void => {};
      const release = new Promise<void>(resolve => {
        releaseRequests = resolve;
      });
      await page.route(FIRESTORE_STREAM_PATTERN, route =>
        release.then(() => route.continue()),
      );
      await control(phone => phone.setConnection('wifi'));
      await waitForText('Loading');
      await capture('loading');

      releaseRequests();
      await waitForText('No work orders. Tap + to create one.');
      await capture('empty', ['small']);
      await tap('Map');
      await capture('empty-map');
    },
  },
];
