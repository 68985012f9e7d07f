import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'startup-error',
    async run({ capture, control, waitForText }) {
      await control(phone =>
        phone.startupError.setState('The keychain is locked (-25308)'),
      );
      await waitForText('Kerbline could not start');
      await capture('startup-error', ['largeText']);
    },
  },
  {
    name: 'crash',
    expectedConsoleMessages: [/simulated render failure/],
    async run({ capture, control, waitForText }) {
      await control(phone => {
        phone.user.roads.findRoadName = () => {
          throw new Error('simulated render failure');
        };
      });
      await waitForText('Something went wrong');
      await capture('crash', ['small']);
    },
  },
  {
    name: 'newer-data',
    beforeLaunch: phone =>
      phone.platform.disk.setValue(
        'device',
        'settings',
        '{"version":99,"value":{}}',
      ),
    async run({ capture, waitForText }) {
      await waitForText(/^A newer version of Kerbline/);
      await capture('newer-data');
    },
  },
  {
    name: 'storage-faults',
    beforeLaunch: phone =>
      phone.platform.disk.setValue('device', 'settings', '{"vers'),
    async run({ capture, control, tap, waitForText }) {
      await waitForText(/^It stays on this phone untouched/);
      await capture('unreadable-data');

      await control(phone => {
        phone.platform.process.isFailingWrites = true;
        phone.services.settings.setState({ soundsOn: false });
      });
      await waitForText('This phone could not save');
      await capture('write-failed', ['small']);

      await tap('Start');
      await waitForText(/^The inspection could not be saved/);
      await capture('error-toast');
    },
  },
  {
    name: 'no-maps-key',
    beforeLaunch: phone => (phone.hasMapsKey = false),
    async run({ capture, scrollTo, tap, waitForText }) {
      await tap('Work Orders');
      await tap('Map');
      await waitForText('The map is not available');
      await capture('no-maps-key');

      await tap('New work order');
      await scrollTo('Adjust on a large map');
      await capture('no-maps-key-editor');
    },
  },
];
