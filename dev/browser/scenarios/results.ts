import { buildPreviewKey } from '../../../functions/src/media/objectKeys';
import {
  buildSampleResults,
  getDrawnFindings,
  type SampleResultsOptions,
} from '../../fakes/sampleResults';
import { storeSampleResults } from '../../seed/storeSampleResults';
import { renderFrame } from '../../world/frames/renderFrame';
import { createRoute } from '../../world/route';
import { getTownLoop } from '../../world/town';
import {
  openFirstImage,
  openSchoolRoutes,
  openWorstSegment,
} from '../resultActions';
import type { Scenario, ScenarioContext, Variant } from '../scenario';

const ALL_VARIANTS: Variant[] = ['small', 'landscape', 'largeText'];

/** Stores an inspection of the driver on the first 200 m of the town's loop, and has the app list it. */
async function storeInspection(
  { admin, control, organisation }: ScenarioContext,
  options: Partial<SampleResultsOptions>,
): Promise<void> {
  const { orgId, userId } = organisation.members.driver;
  const route = createRoute([0, 50, 100, 150, 200].map(getTownLoop().getPose));
  await storeSampleResults(admin.firestore, [
    buildSampleResults({ id: orgId, orgId, userId, route, ...options }),
  ]);
  await control(phone => phone.restartApp());
}

export const scenarios: Scenario[] = [
  {
    name: 'summary',
    seed: 'shared',
    async run(context) {
      const { capture, page, scrollTo, tap, waitForText } = context;
      await openSchoolRoutes(context);
      await waitForText('View images from the start');
      await capture('summary', ALL_VARIANTS);

      await page.getByText('Road condition').hover();
      await page.mouse.down();
      await page.mouse.move(100, 100, { steps: 10 });
      await page.mouse.up();
      await capture('summary-expanded');
      await scrollTo('Damage found');
      await capture('summary-charts');

      await tap('Export');
      await waitForText('GeoJSON');
      await capture('export');
      await tap('Close');

      await openFirstImage(context);
      await waitForText('Enlarge image');
      await capture('first-image');
    },
  },
  {
    name: 'viewer',
    seed: 'shared',
    async run(context) {
      const { capture, page, tap, waitForText } = context;
      await openSchoolRoutes(context);
      await openWorstSegment(context);
      await waitForText('Enlarge image');
      await capture('viewer', ALL_VARIANTS);

      await tap('Enlarge image');
      await capture('full-screen', ['landscape']);
      await tap('Close');
      await tap('Next image');
      await capture('next-image');

      await tap('Create work order');
      await waitForText('Save');
      await page.locator('img:visible').first().waitFor();
      await capture('prefilled-order');
    },
  },
  {
    name: 'report',
    async run(context) {
      const { admin, capture, organisation, tap, waitForText } = context;
      const cameraM = 44;
      const previewKey = buildPreviewKey(
        { orgId: organisation.id, id: organisation.id },
        0,
      );
      await admin.objectStore.putObject(
        previewKey,
        await renderFrame(cameraM),
        'image/jpeg',
      );
      await storeInspection(context, {
        getFindings: odometerM =>
          getDrawnFindings(odometerM === 0 ? cameraM : 0),
      });
      await openSchoolRoutes(context);
      await waitForText(/^No rated segment/);
      await capture('summary-good');

      await openFirstImage(context);
      await waitForText(/^Severity/);
      await tap('Create work order');
      await tap('Save');
      await waitForText('Open work order');
      await capture('possible-damage-with-order');

      await tap('Report a face or plate');
      await capture('report', ['small']);
      await tap('Withdraw image');
      await waitForText('No image available');
      await capture('preview-withdrawn');
    },
  },
  {
    name: 'unsent',
    expectedConsoleMessages: [/Failed to load resource/],
    beforeLaunch: phone => phone.setConnection('none'),
    async run({ capture, control, tap, waitForText }) {
      await tap('Start');
      await waitForText('Stop');
      await control(phone => phone.drive(500));
      await tap('Stop');
      await tap(/^Inspection, /);
      await waitForText('Not rated yet');
      await capture('unsent', ['small']);
    },
  },
  {
    name: 'processing',
    async run(context) {
      const { admin, capture, organisation, waitForText } = context;
      await storeInspection(context, {
        status: 'processing',
        summary: undefined,
      });
      await openSchoolRoutes(context);
      await waitForText('Rating the road');
      await capture('processing');

      await admin.firestore
        .doc(`inspections/${organisation.id}`)
        .update({ status: 'failed' });
      await waitForText('The analysis stopped');
      await capture('analysis-failed');
    },
  },
];
