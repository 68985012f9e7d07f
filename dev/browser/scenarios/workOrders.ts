import { FIRESTORE_STREAM_PATTERN, holdRequests } from '../holdRequests';
import type { Scenario } from '../scenario';
import { openWorkOrders } from '../workOrderActions';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    seed: ['roads', 'workOrders'],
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
      await capture('filter', ['small', 'landscape', 'largeText']);
      await tap('High');
      await tap('Urgent');
      await capture('filter-active');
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
      await capture('map', ['small', 'landscape', 'largeText']);
      await context.control(({ services: { settings } }) =>
        settings.setState({ mapStyle: 'satellite', units: 'imperial' }),
      );
      await capture('map-satellite-imperial');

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

      const releaseRequests = await holdRequests(
        page,
        FIRESTORE_STREAM_PATTERN,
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
