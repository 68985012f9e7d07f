import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import {
  fillField,
  pressButton,
  pressControl,
} from '../support/controlActions';
import { pairButton, speakWords } from '../support/handsFreeActions';
import { renderApp } from '../support/renderApp';
import { openWorkOrder, openWorkOrdersTab } from '../support/workOrderActions';

const VOICE_NOTE_PATH = join(__dirname, '../../dev/fixtures/voice-note.wav');

const { firestore, close } = createAdminClient();
afterAll(close);

async function renderSignedInApp() {
  const { owner } = await createTestOrganisation(firestore);
  return renderApp(owner);
}

test('check 10: pressing the button and speaking opens a new order with the transcribed description', async () => {
  const phone = await pairButton(await renderSignedInApp());

  phone.platform.hardwareKeys.pressKey();
  await speakWords(phone, 'deep pothole in the bus bay');
  phone.platform.speechRecognizer.endUtterance();

  expect(
    await screen.findByRole('heading', { name: 'New work order' }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByDisplayValue('Deep pothole in the bus bay'),
  ).toBeOnTheScreen();
});

test('check 11: the editor has no microphone button while transcription is off', async () => {
  await renderSignedInApp();
  await pressButton('Settings');
  await pressControl('switch', 'Speech transcription');
  await pressButton('Back');
  await openWorkOrdersTab();

  await pressButton('New work order');

  await screen.findByLabelText('Description');
  expect(
    screen.queryByRole('button', { name: 'Record a voice note' }),
  ).toBeNull();
});

test('a note recorded offline is transcribed on mobile data after a restart, and follows the text typed meanwhile', async () => {
  const phone = await pairButton(await renderSignedInApp());
  phone.setConnection('none');
  phone.platform.audioRecorder.wavBytes = new Uint8Array(
    readFileSync(VOICE_NOTE_PATH),
  );
  phone.platform.hardwareKeys.pressKey();
  await pressButton('Stop voice note');
  await screen.findByText('Transcription pending');
  await pressButton('Save');
  await openWorkOrdersTab();
  await openWorkOrder('Marked damage');
  await pressButton('Edit');
  await fillField('Description', 'Typed meanwhile.');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Work order' });

  phone.restartApp();
  await screen.findByRole('tab', { name: 'Assess', selected: true });
  phone.setConnection('cellular');

  await openWorkOrdersTab();
  await openWorkOrder('Marked damage');
  await screen.findByText(
    'Automatic transcript',
    {},
    { timeout: 90_000, interval: 250 },
  );
  expect(screen.getByText(/^Typed meanwhile\. .*pothole/i)).toBeOnTheScreen();
});
