import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'start',
    async run({ tap, waitForText, capture, control }) {
      await waitForText('High Street');
      await tap('Lens clean');
      await capture('start', ['small', 'landscape', 'largeText']);

      await control(({ platform, vehicle }) => {
        platform.gravity.setState({ x: 1.4, y: -9.7, z: 0 });
        platform.power.battery.setState({ isPluggedIn: false });
        platform.disk.freeBytes = 1.1e9;
        vehicle.accuracyM = 32;
      });
      await waitForText('Storage is low');
      await capture('start-warnings', ['small']);

      await control(({ platform }) => {
        platform.gravity.setState({ x: 0, y: -2, z: -9.6 });
        platform.disk.freeBytes = 27e9;
        platform.camera.session.setState({ error: new Error('camera in use') });
      });
      await waitForText('The camera is not available');
      await capture('camera-unavailable');
    },
  },
  {
    name: 'blockers',
    beforeLaunch: phone =>
      phone.platform.permissions.setStatus('camera', 'denied'),
    async run({ tap, waitForText, capture, control }) {
      await waitForText('Allow now');
      await capture('first-use', ['small']);

      await tap('Start');
      await waitForText('Camera access is off');
      await capture('camera-denied', ['small', 'landscape', 'largeText']);

      await control(({ platform }) => {
        platform.permissions.setStatus('camera', 'granted');
        platform.permissions.setStatus('location', 'blocked');
      });
      await waitForText('Location access is off');
      await capture('location-denied');

      await control(phone =>
        phone.platform.permissions.setStatus('location', 'approximate'),
      );
      await waitForText('Precise location is off');
      await capture('approximate-location');

      await control(phone => (phone.platform.location.isEnabled = false));
      await waitForText('Location is turned off');
      await capture('location-off');

      await control(phone =>
        phone.platform.power.battery.setState({
          level: 0.03,
          isPluggedIn: false,
        }),
      );
      await waitForText('The battery is almost empty');
      await capture('battery-empty');

      await control(phone => (phone.platform.disk.freeBytes = 400e6));
      await waitForText('This phone is full');
      await capture('storage-full');
    },
  },
];
