import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'states',
    seed: 'shared',
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run({ tap, waitForText, capture, control }) {
      await tap('Start');
      await waitForText('Recording');
      await control(phone => phone.drive(400, 32));
      await capture('recording', ['small', 'landscape', 'largeText']);

      await tap('Pause');
      await waitForText('Paused');
      await capture('paused');

      await control(phone => (phone.vehicle.accuracyM = null));
      await tap('Resume');
      await waitForText('Starting');
      await capture('starting');
      await waitForText('Waiting for GPS');
      await capture('waiting-for-gps', ['small']);

      await control(phone => {
        phone.vehicle.accuracyM = 3;
        phone.platform.camera.latencyMs = 400;
        phone.platform.camera.snapshotLatencyMs = 400;
        return phone.drive(150, 60);
      });
      await waitForText('Too fast');
      await capture('too-fast', ['landscape']);

      await control(phone => {
        phone.platform.power.battery.setState({
          level: 0.18,
          isPluggedIn: false,
        });
        phone.platform.disk.freeBytes = 1.1e9;
        return phone.drive(40, 20);
      });
      await waitForText(/^Storage is low/);
      await capture('warnings', ['small']);

      await control(phone => {
        phone.platform.power.battery.setState({ isPluggedIn: true });
        phone.platform.disk.freeBytes = 27e9;
        phone.platform.camera.fault = 'hang';
      });
      await waitForText('Camera stopped');
      await capture('camera-stopped');

      await control(phone => (phone.platform.location.isEnabled = false));
      await waitForText('Location is turned off');
      await capture('location-off');
    },
  },
];
