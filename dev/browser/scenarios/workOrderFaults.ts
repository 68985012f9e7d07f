import type { Scenario, UserActions } from '../scenario';
import { openOrder } from '../workOrderActions';

const FIRESTORE_PATTERN = /firestore|\/documents:/i;
const OUTAGE_MESSAGES = [/Failed to load resource/, /@firebase\/firestore/];

async function createOrder({
  fill,
  tap,
  waitForText,
}: UserActions): Promise<void> {
  await tap('New work order');
  await fill('Title', 'Pothole at bus stop');
  await waitForText('Adjust on a large map');
  await tap('Save');
}

export const scenarios: Scenario[] = [
  {
    name: 'first-sync',
    expectedConsoleMessages: OUTAGE_MESSAGES,
    beforeLaunch: phone => phone.setConnection('none'),
    async run(context) {
      const { capture, control, page, tap, waitForText } = context;
      await tap('Work Orders');
      await page.route(FIRESTORE_PATTERN, route => route.abort());
      await control(phone => phone.setConnection('wifi'));
      await waitForText('The orders did not load');
      await capture('list-failed', ['small']);

      await createOrder(context);
      await waitForText('Sync failed');
      await capture('sync-failed', ['small']);
    },
  },
  {
    name: 'detail',
    expectedConsoleMessages: OUTAGE_MESSAGES,
    async run(context) {
      const { capture, control, page, scrollTo, tap, waitForText } = context;
      await page.route(/getPreviewUrl/, route => route.abort());
      await control(phone => {
        phone.user.workOrders.fetchEvents = () =>
          Promise.reject(new Error('timeout'));
      });
      await openOrder(context);
      await waitForText('The photo did not load');
      await capture('photo-failed');
      await scrollTo('The history did not load.');
      await capture('history-failed');

      await control(phone => {
        phone.setConnection('none');
        phone.restartApp();
      });
      await tap('Work Orders');
      await tap('Pothole at bus stop');
      await tap('Start work');
      await waitForText('Shown when you are online');
      await capture('detail-offline');
      await scrollTo(/^The full history is shown/);
      await capture('history-offline');
    },
  },
  {
    name: 'lost-reply',
    expectedConsoleMessages: OUTAGE_MESSAGES,
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run(context) {
      const { capture, control, page, tap, waitForText } = context;
      await tap('Work Orders');
      await createOrder(context);
      await tap('Pothole at bus stop');
      await tap('Delete work order');
      await waitForText(/^It has not been sent/);
      await capture('delete-unsent');
      await tap('Cancel');

      await page.route(/documents:commit/, async route => {
        await route.fetch();
        await page.route(/documents:/, laterRoute => laterRoute.abort());
        await route.abort();
      });
      await tap('Send now');
      await waitForText(/^The server did not answer/);
      await tap('Delete work order');
      await waitForText(/^Sending had already begun/);
      await capture('delete-unconfirmed', ['small']);
      await tap('Delete');

      await page.unrouteAll();
      await control(phone => phone.setConnection('wifi'));
      await tap('Review');
      await waitForText('This order was not deleted');
      await capture('delete-refused', ['small']);
    },
  },
  {
    name: 'camera',
    async run({ capture, control, tap, waitForText }) {
      await tap('Work Orders');
      await tap('New work order');
      await tap('Take photo');
      await control(({ platform: { camera } }) =>
        camera.session.setState({ error: new Error('camera in use') }),
      );
      await waitForText('The camera did not start');
      await capture('camera-failed');
    },
  },
];
