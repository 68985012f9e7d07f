import { buildSampleResults } from '../../fakes/sampleResults';
import { storeSampleResults } from '../../seed/storeSampleResults';
import { createRoute } from '../../world/route';
import { getTownLoop } from '../../world/town';
import { FIRESTORE_STREAM_PATTERN, holdRequests } from '../holdRequests';
import type { Scenario, ScenarioContext, UserActions } from '../scenario';

async function openNetworkMap({ tap }: UserActions): Promise<void> {
  await tap('Uploads');
  await tap('Map');
}

async function selectColleagueInspection(
  context: ScenarioContext,
): Promise<void> {
  const { admin, organisation, page, waitForText } = context;
  const { orgId, userId } = organisation.members.worker;
  const route = createRoute([0, 300].map(getTownLoop().getPose));
  await storeSampleResults(admin.firestore, [
    buildSampleResults({ id: orgId, orgId, userId, route }),
  ]);
  await openNetworkMap(context);
  await page.locator('.town-map[data-is-idle="true"]').click();
  await waitForText(/^Open School routes/);
}

export const scenarios: Scenario[] = [
  {
    name: 'map',
    seed: 'shared',
    async run(context) {
      const { capture, control, tap, waitForText } = context;
      await openNetworkMap(context);
      await waitForText(/^Newest on top/);
      await capture('map', ['small', 'landscape', 'largeText']);

      await tap('Work Orders');
      await tap('Export');
      await waitForText('GeoJSON');
      await capture('export-orders');
      await tap('Close');

      await control(phone => phone.setConnection('cellular'));
      await tap('Assess');
      await tap('Start');
      await waitForText('Stop');
      await control(phone => phone.drive(160));
      await capture('recent-coverage');
    },
  },
  {
    name: 'selection',
    expectedConsoleMessages: [/Failed to load resource/],
    async run(context) {
      const { capture, control, tap, waitForText } = context;
      await selectColleagueInspection(context);
      await capture('selection', ['small']);

      await control(phone => {
        phone.user.roadNetwork.loadLatest = () =>
          Promise.reject(new Error('timeout'));
      });
      await tap('List');
      await tap('Map');
      await waitForText('The map could not be updated');
      await capture('update-failed');

      await control(phone => phone.setConnection('none'));
      await waitForText(/^Offline\. Showing/);
      await capture('offline-cached');
    },
  },
  {
    name: 'inspection-load',
    async run(context) {
      const { capture, control, tap, waitForText } = context;
      await selectColleagueInspection(context);
      await control(phone => {
        phone.user.results.loadInspection = () =>
          Promise.reject(new Error('timeout'));
      });
      await tap(/^Open School routes/);
      await waitForText('The inspection did not load');
      await capture('inspection-failed', ['small']);

      await control(phone => {
        phone.user.results.loadInspection = () => Promise.resolve(null);
      });
      await tap('Try again');
      await waitForText('Inspection not found');
      await capture('inspection-not-found');
    },
  },
  {
    name: 'failed',
    async run(context) {
      const { capture, control, waitForText } = context;
      await control(phone => {
        phone.user.roadNetwork.loadLatest = () =>
          Promise.reject(new Error('timeout'));
      });
      await openNetworkMap(context);
      await waitForText('The inspections did not load');
      await capture('failed');
    },
  },
  {
    name: 'empty',
    expectedConsoleMessages: [/Failed to load resource/],
    beforeLaunch: phone => phone.setConnection('none'),
    async run(context) {
      const { capture, control, waitForText } = context;
      await openNetworkMap(context);
      await waitForText('You are offline');
      await capture('offline');

      const releaseRequests = await holdRequests(
        context.page,
        FIRESTORE_STREAM_PATTERN,
      );
      await control(phone => phone.setConnection('wifi'));
      await waitForText('Loading');
      await capture('loading');

      releaseRequests();
      await waitForText('No roads inspected yet');
      await capture('empty');
    },
  },
];
