import {
  openFirstImage,
  openSchoolRoutes,
  openWorstSegment,
} from '../resultActions';
import type { Scenario } from '../scenario';

const OFFLINE_MESSAGES = [/Failed to load resource/];

export const scenarios: Scenario[] = [
  {
    name: 'preview-states',
    seed: 'shared',
    expectedConsoleMessages: OFFLINE_MESSAGES,
    async run(context) {
      const { capture, control, page, tap, waitForText } = context;
      await page.route(/getPreviewUrl/, () => {});
      await openSchoolRoutes(context);
      await openWorstSegment(context);
      await waitForText(/^Severity/);
      await capture('preview-loading');

      await page.unroute(/getPreviewUrl/);
      await page.route(/previews/, route => route.fulfill({ status: 403 }));
      await tap('Previous image');
      await waitForText('Try again');
      await capture('preview-failed', ['small']);

      await tap('Close');
      await control(phone => phone.setConnection('none'));
      await openFirstImage(context);
      await waitForText(/^The damage found here loads/);
      await capture('preview-offline');
    },
  },
  {
    name: 'no-image',
    seed: 'shared',
    async run(context) {
      const { capture, control, waitForText } = context;
      await control(({ user: { results } }) => {
        const { loadSegments } = results;
        results.loadSegments = async inspectionId =>
          (await loadSegments(inspectionId)).map((segment, index) =>
            index === 0 ? { ...segment, grade: null, seqs: [] } : segment,
          );
      });
      await openSchoolRoutes(context);
      await openFirstImage(context);
      await waitForText('No image of this segment');
      await capture('no-image', ['small']);
    },
  },
  {
    name: 'grades-offline',
    seed: 'shared',
    expectedConsoleMessages: OFFLINE_MESSAGES,
    async run(context) {
      const { capture, control, tap, waitForText } = context;
      await tap('Uploads');
      await waitForText('School routes');
      await control(phone => phone.setConnection('none'));
      await openSchoolRoutes(context);
      await waitForText(/^Detailed grades/);
      await capture('grades-offline');
    },
  },
  {
    name: 'load-failures',
    seed: 'shared',
    expectedConsoleMessages: OFFLINE_MESSAGES,
    async run(context) {
      const { capture, control, page, tap, waitForText } = context;
      await control(({ user: { results } }) => {
        results.loadSegments = () => Promise.reject(new Error('timeout'));
      });
      await openSchoolRoutes(context);
      await waitForText('The detailed grades did not load');
      await capture('grades-failed');

      await control(phone => {
        phone.restartApp();
        phone.user.results.loadRatings = () =>
          Promise.reject(new Error('timeout'));
      });
      await openSchoolRoutes(context);
      await openWorstSegment(context);
      await waitForText('The damage list did not load');
      await capture('ratings-failed');

      await page.route(/removeMedia/, route => route.abort());
      await tap('Report a face or plate');
      await tap('Withdraw image');
      await waitForText('The image was not withdrawn');
      await capture('report-failed');
    },
  },
  {
    name: 'expired-link',
    seed: 'shared',
    expectedConsoleMessages: OFFLINE_MESSAGES,
    async run(context) {
      const { capture, page, tap, waitForText } = context;
      await openSchoolRoutes(context);
      await openWorstSegment(context);
      await waitForText('Enlarge image');

      // React Query measures a link's age with `Date.now`, not with the phone's clock.
      const restoreTime = await page.evaluateHandle(() => {
        const { now } = Date;
        Date.now = () => now() + 5 * 60_000;
        return () => {
          Date.now = now;
        };
      });
      await page.route(/previews|getPreviewUrl/, route => route.abort());
      await tap('Enlarge image');
      await waitForText('The image link has expired');
      await capture('preview-expired');
      await restoreTime.evaluate(restore => restore());
    },
  },
];
