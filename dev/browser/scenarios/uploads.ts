import { holdRequests } from '../holdRequests';
import {
  SERVER_TIMEOUT_MS,
  type Scenario,
  type ScenarioContext,
} from '../scenario';
import { startAndDrive } from '../surveyActions';

async function recordInspection(
  context: ScenarioContext,
  name: string,
  distanceM: number,
): Promise<void> {
  const { fill, tap, waitForText } = context;
  await tap('Assess');
  await fill('Inspection name (optional)', name);
  await startAndDrive(context, distanceM);
  await tap('Stop');
  await waitForText('Queued');
}

export const scenarios: Scenario[] = [
  {
    name: 'analyzed',
    seed: 'shared',
    expectedConsoleMessages: [/Failed to load resource/],
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run(context) {
      const { tap, waitForText, capture, control } = context;
      await recordInspection(context, 'North district', 400);
      await waitForText('School routes');
      await capture('waiting-for-wifi', ['small', 'landscape', 'largeText']);

      await control(phone => {
        phone.setConnection('none');
        phone.services.settings.setState({ wifiOnly: false });
      });
      await waitForText('Waiting for a connection');
      await capture('waiting-for-connection');

      await control(phone => {
        phone.services.settings.setState({ wifiOnly: true });
        phone.setConnection('wifi', true);
      });
      await waitForText('This Wi-Fi may cost money');
      await capture('metered-wifi', ['small', 'landscape']);
      await tap('Wait');
      await capture('metered-wifi-declined');

      await control(({ user: { inspections } }) => {
        for (const { id, name } of Object.values(
          inspections.store.getState().inspectionById,
        )) {
          if (name === 'North district') {
            inspections.updateInspection(id, {
              status: 'failed',
              uploadFailure: 'refused',
            });
          } else if (name === 'School routes') {
            inspections.updateInspection(id, {
              status: 'failed',
              summary: undefined,
            });
          }
        }
      });
      await waitForText(/^The analysis did not finish/);
      await capture('refused-and-analysis-failed');

      await tap('North district');
      await waitForText('The upload stopped');
      await capture('failed-inspection');
    },
  },
  {
    name: 'transfer',
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run(context) {
      const { capture, control, page, tap, waitForText } = context;
      await tap('Uploads');
      await waitForText('Go to Assess');
      await capture('empty', ['small']);

      await recordInspection(
        context,
        'Bus route 12 from the station to the hospital, both directions, after the frost',
        100,
      );
      await control(phone => {
        phone.platform.transfer.latencyMs = 1000;
        const unsubscribe = phone.user.uploadQueue.store.subscribe(state => {
          if (state.sentCount >= 12) {
            phone.clock.isPaused = true;
            unsubscribe();
          }
        });
        phone.setConnection('wifi');
      });
      await waitForText(/^1[2-4] of /, SERVER_TIMEOUT_MS);
      await capture('uploading', ['small', 'largeText']);

      await control(phone => {
        phone.platform.transfer.fault = 503;
        phone.clock.isPaused = false;
      });
      await waitForText(/^No answer from the server/);
      await capture('retrying', ['small']);

      await control(phone => phone.setForeground(false));
      await waitForText('Open app to continue');
      await capture('background');

      await control(async phone => {
        phone.setForeground(true);
        while (phone.user.uploadQueue.store.getState().totalCount > 0) {
          await phone.clock.advanceBy(60_000);
        }
      });
      await waitForText('Failed');
      await capture('failed', ['small']);

      await control(({ platform }) => {
        const imagePaths = platform.disk
          .listFilePaths()
          .filter(path => path.includes('/inspections/'));
        platform.disk.removePath(imagePaths[imagePaths.length - 1]);
        platform.transfer.fault = null;
      });
      const releaseRequests = await holdRequests(page, /completeUpload/);
      await tap('Retry');
      await waitForText('Finishing', SERVER_TIMEOUT_MS);
      await capture('finishing');

      releaseRequests();
      await waitForText(/was left out\.$/, SERVER_TIMEOUT_MS);
      await capture('image-lost');

      await tap(/^Options for/);
      await waitForText('Delete local copy');
      await capture('menu', ['small']);

      await tap('Delete local copy');
      await waitForText(/freed/);
      await capture('local-copy-deleted');
    },
  },
];
