import type { StoreApi } from 'zustand/vanilla';
import type { RecorderState } from '../../../src/services/recording/recorder';
import type { Scenario } from '../scenario';
import { startAndDrive } from '../surveyActions';

export const scenarios: Scenario[] = [
  {
    name: 'by-driver',
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run(context) {
      const { capture, control, tap, waitForText } = context;
      await tap('Start');
      await tap('Stop');
      await waitForText('Nothing was recorded');
      await capture('nothing-recorded');
      await tap('Close');

      await startAndDrive(context, 60);
      await control(phone => phone.setForeground(false));
      await waitForText(/^Recording goes on/);
      await capture('background');
      await control(phone => phone.setForeground(true));
      await waitForText('Recording');

      await control(phone => phone.platform.backButton.pressBack());
      await waitForText('Stop recording?');
      await capture('confirm-stop', ['small', 'landscape']);

      await control(async phone => {
        phone.clock.isPaused = true;
        phone.platform.camera.fault = 'hang';
        await phone.drive(16);
      });
      await tap('Stop and save');
      await waitForText('Saving');
      await capture('saving');
    },
  },
  {
    name: 'interrupted',
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run(context) {
      const { capture, control, tap, waitForText } = context;
      await startAndDrive(context, 80);
      await control(phone => phone.restartApp());
      await waitForText('Recording was interrupted');
      await capture('interrupted', ['small']);

      await tap('Uploads');
      await waitForText('Resume or finish it in Assess.');
      await capture('interrupted-row');

      await tap('Assess');
      await control(phone => (phone.platform.process.isFailingWrites = true));
      await tap('Finish');
      await waitForText('The inspection is not finished');
      await capture('unfinished');
    },
  },
  {
    name: 'automatic',
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run(context) {
      const { capture, control, tap, waitForText } = context;
      await startAndDrive(context, 40);
      await control(phone => (phone.platform.disk.freeBytes = 400e6));
      await waitForText('Stopped: this phone is full');
      await capture('storage-full', ['small']);
      await control(phone => (phone.platform.disk.freeBytes = 27e9));
      await tap('Close');

      await tap('Assess');
      await startAndDrive(context, 40);
      await control(({ platform: { power } }) =>
        power.battery.setState({ level: 0.03, isPluggedIn: false }),
      );
      await waitForText('Stopped: the battery is almost empty');
      await capture('battery-empty');
      await control(({ platform: { power } }) =>
        power.battery.setState({ isPluggedIn: true }),
      );
      await tap('Close');

      await tap('Assess');
      await startAndDrive(context, 40);
      await control(phone => {
        phone.platform.camera.frameSource = () => new Uint8Array();
        return phone.drive(60);
      });
      await waitForText('Stopped: images could not be saved');
      await capture('write-failed');

      // The image limit is a 400 km drive away, so this scenario sets the outcome.
      await control(({ user: { recorder } }) =>
        (recorder.store as StoreApi<RecorderState>).setState({
          lastOutcome: { result: 'queued', reason: 'imageLimit' },
        }),
      );
      await waitForText('Stopped: this inspection is full');
      await capture('image-limit');
    },
  },
];
