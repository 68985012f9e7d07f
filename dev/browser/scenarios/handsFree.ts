import { SIMULATED_BUTTON_ID } from '../../simulator/simulatedButtonId';
import {
  SERVER_TIMEOUT_MS,
  type Scenario,
  type ScenarioContext,
} from '../scenario';

async function pressPairedButton({
  control,
  waitForText,
}: ScenarioContext): Promise<void> {
  await waitForText('Start');
  await control((phone, btButtonId) => {
    phone.services.settings.setState({ btButtonId });
    phone.platform.hardwareKeys.pressKey();
  }, SIMULATED_BUTTON_ID);
}

export const scenarios: Scenario[] = [
  {
    name: 'pairing',
    beforeLaunch: phone => {
      phone.platform.device.os = 'ios';
    },
    async run({ capture, control, tap, waitForText }) {
      await tap('Settings');
      await tap('Bluetooth button');
      await waitForText('Steps');
      await capture('pairing-steps', ['small', 'largeText']);

      await tap('Test the button');
      await waitForText('Press the button now');
      await capture('pairing-waiting');
      await control(phone => phone.clock.advanceBy(20_000));
      await waitForText('No press detected');
      await capture('pairing-timeout');

      await tap('Try again');
      await waitForText('Press the button now');
      await control(phone => phone.platform.hardwareKeys.pressKey());
      await waitForText('Button paired');
      await capture('pairing-done');

      await control(phone =>
        phone.platform.permissions.setStatus('microphone', 'blocked'),
      );
      await tap('Done');
      await waitForText('Allow the microphone');
      await capture('paired-without-microphone');

      await tap('Voice language');
      await waitForText('Polish');
      await capture('voice-language');
    },
  },
  {
    name: 'editor',
    async run(context) {
      const { capture, control, scrollTo, tap, waitForText } = context;
      await pressPairedButton(context);
      await waitForText('Listening');
      await control(phone =>
        phone.platform.speechRecognizer.speakWords(
          'Deep hole in the bus bay, about half a metre wide',
        ),
      );
      await capture('editor-listening', ['small']);
      await tap('Stop voice note');

      await control(phone => {
        phone.setConnection('none');
        phone.platform.audioRecorder.startError = new Error(
          'microphone in use',
        );
      });
      await tap('Record a voice note');
      await scrollTo('The voice note failed');
      await capture('editor-note-failed');

      await control(phone => (phone.platform.audioRecorder.startError = null));
      await tap('Record a voice note');
      await waitForText('Recording voice note');
      await control(phone => phone.clock.advanceBy(8000));
      await capture('editor-recording');
      await tap('Stop voice note');
      await scrollTo('Transcription pending');
      await capture('editor-pending');

      await tap('Record a voice note');
      await scrollTo('This order already has a recording');
      await capture('editor-second-recording');

      await control(phone =>
        phone.platform.permissions.setStatus('microphone', 'blocked'),
      );
      await tap('Record a voice note');
      await scrollTo('Microphone is off');
      await capture('editor-microphone-denied');

      await tap('Save');
      await tap('Work Orders');
      await tap(/^Marked damage, /);
      await waitForText('Transcription pending');
      await capture('detail-pending');

      await control(phone => phone.setConnection('cellular'));
      await waitForText('Voice note attached', SERVER_TIMEOUT_MS);
      await capture('detail-without-transcript');
    },
  },
  {
    name: 'driving',
    beforeLaunch: phone => phone.setConnection('cellular'),
    async run({ capture, control, tap, waitForText }) {
      await tap('Start');
      await waitForText('Mark damage');
      await control(phone => phone.drive(80));
      await tap('Mark damage');
      await waitForText('Listening');
      await control(phone =>
        phone.platform.speechRecognizer.speakWords(
          'Guardrail bent on the right',
        ),
      );
      await capture('driving-listening', ['small', 'landscape']);
      await tap('Stop voice note');

      await control(phone => {
        phone.clock.isPaused = true;
        phone.platform.permissions.setStatus('microphone', 'blocked');
        return phone.park();
      });
      await tap('Mark damage');
      await waitForText(/^No voice note/);
      await capture('driving-marked', ['small', 'landscape']);

      await control(phone => (phone.platform.process.isFailingWrites = true));
      await control(phone => phone.park(1000));
      await tap('Mark damage');
      await waitForText(/^Not saved/);
      await capture('driving-mark-failed');

      await control(async phone => {
        phone.platform.process.isFailingWrites = false;
        phone.services.storageProblems.getState().dismissProblems();
        phone.services.settings.setState({ transcriptionOn: false });
        phone.vehicle.accuracyM = null;
        await phone.drive(80);
        phone.user.damageMarks.markDamage();
      });
      await capture('driving-marked-without-gps');

      await control(phone => {
        phone.clock.isPaused = false;
      });
      await tap('Stop');
      await waitForText('3 spots marked');
      await capture('review-offer', ['small']);
      await tap('Review');
      await waitForText('Finish review');
      await capture('review');
    },
  },
];
