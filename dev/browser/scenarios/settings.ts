import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'preferences',
    async run({ capture, scrollTo, tap, waitForText }) {
      await tap('Settings');
      await waitForText('Preferences');
      await capture('top', ['small', 'largeText']);

      await tap('Wi-Fi only upload');
      await waitForText('Use mobile data');
      await capture('mobile-data-warning', ['small']);
      await tap('Cancel');

      await tap('Map style');
      await waitForText('Satellite');
      await capture('map-style-sheet');
      await tap('Close');

      await tap('Default category');
      await waitForText('Guardrail');
      await capture('category-sheet', ['largeText']);
      await tap('Guardrail');

      await scrollTo('Open source and data');
      await capture('bottom', ['small', 'largeText']);
      await tap('Sign out');
      await waitForText('Sign out?');
      await capture('sign-out');
      await tap('Stay signed in');

      await tap('Open source and data');
      await waitForText('Data and models');
      await capture('credits');
    },
  },
  {
    name: 'local-data',
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run({ capture, control, tap, waitForText }) {
      await tap('Start');
      await waitForText('Stop');
      await control(phone => phone.drive(60));
      await tap('Stop');
      await tap('Settings');
      await tap('Sign out');
      await waitForText('Stay signed in');
      await capture('sign-out-unsent');
      await tap('Stay signed in');

      await control(({ user: { inspections }, clock }) => {
        const [id] = Object.keys(inspections.store.getState().inspectionById);
        inspections.updateInspection(id, {
          status: 'uploaded',
          uploadedAt: clock.now(),
        });
      });
      await tap('Storage used');
      await waitForText('Free space');
      await capture('free-space');
    },
  },
];
