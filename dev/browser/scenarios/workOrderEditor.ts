import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'create',
    async run({ capture, control, fill, scrollTo, tap, waitForText }) {
      await tap('Work Orders');
      await tap('New work order');
      await waitForText('Adjust on a large map');
      await capture('new', ['small', 'landscape', 'largeText']);

      await fill('Title', 'Pothole at bus stop '.repeat(5));
      await waitForText('Shorten this to 80 characters.');
      await capture('title-too-long');

      await fill('Title', 'Pothole at bus stop');
      await tap('High');
      await fill(
        'Description',
        'Deep hole in the bus bay, about half a metre wide.',
      );
      await tap('Take photo');
      await waitForText('Capture');
      await capture('camera', ['landscape']);
      await tap('Capture');
      await waitForText('1 of 5');
      await scrollTo('1 of 5');
      await capture('filled');

      await tap('Adjust on a large map');
      await waitForText('Use this location');
      await capture('location-picker', ['small']);
      await tap('Use this location');

      await tap('Choose from library');
      await tap('Open photo 3');
      await waitForText('Photo 3 of 3');
      await capture('photo-viewer');
      await tap('Back');

      await waitForText('Save');
      await tap('Back');
      await waitForText('Discard your changes?');
      await capture('leave', ['small']);

      await control(phone => phone.restartApp());
      await tap('Work Orders');
      await waitForText('Unsaved draft');
      await capture('draft', ['small']);
      await tap('Continue');
      await tap('Save');
      await waitForText(/^Pothole at bus stop, .*Synced$/);

      await tap('New work order');
      await fill('Title', 'Hole by the shelter');
      await scrollTo('Already reported?');
      await capture('duplicate');
      await tap('Save');
      await waitForText('Save anyway');
      await capture('duplicate-dialog');
    },
  },
  {
    name: 'drag-pin',
    async run({ capture, page, tap, waitForText }) {
      await tap('Work Orders');
      await tap('New work order');
      await waitForText('Location · High Street');
      await page
        .getByLabel('Work order pin')
        .dragTo(page.locator('.town-map'), {
          targetPosition: { x: 252, y: 40 },
          steps: 5,
        });
      await waitForText('Location · Cedar Close');
      await capture('pin-dragged');
    },
  },
  {
    name: 'denied',
    beforeLaunch({ platform }) {
      platform.permissions.setStatus('location', 'blocked');
      platform.permissions.setStatus('camera', 'blocked');
    },
    async run({ capture, tap, waitForText }) {
      await tap('Work Orders');
      await tap('New work order');
      await tap('Save');
      await waitForText('Enter a title.');
      await capture('invalid', ['small']);

      await tap('Take photo');
      await waitForText('Camera access is off');
      await capture('camera-denied');
      await tap('Back');

      await tap('Set on map');
      await waitForText('Tap the map to place the pin');
      await capture('manual-placement');
      await tap('Move the pin to my location');
      await waitForText('Location is not available');
      await capture('location-denied');
    },
  },
];
