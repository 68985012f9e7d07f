import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../__tests__/support/controlActions';
import {
  pairButton,
  speakWords,
} from '../../__tests__/support/handsFreeActions';
import { renderOfflineApp } from '../../__tests__/support/renderApp';
import { openWorkOrdersTab } from '../../__tests__/support/workOrderActions';

async function openEditorByButton(connection) {
  const phone = await pairButton(await renderOfflineApp());
  phone.setConnection(connection);
  phone.platform.hardwareKeys.pressKey();
  await screen.findByRole('button', { name: 'Stop voice note' });
  return phone;
}

const listDescriptions = phone =>
  phone.user.workOrders.getEntries().map(entry => entry.order.description);

test('the microphone button appends to typed text', async () => {
  const phone = await renderOfflineApp();
  phone.setConnection('cellular');
  await openWorkOrdersTab();
  await pressButton('New work order');
  await fillField('Description', 'Typed first.');

  await pressButton('Record a voice note');
  await speakWords(phone, 'then spoken');
  await pressButton('Stop voice note');

  expect(
    await screen.findByDisplayValue('Typed first. Then spoken'),
  ).toBeOnTheScreen();
});

test('Save keeps the words of a running note', async () => {
  const phone = await openEditorByButton('cellular');
  await speakWords(phone, 'bent sign');

  await pressButton('Save');

  await waitFor(() => expect(listDescriptions(phone)).toEqual(['Bent sign']));
});

test('a second press saves the order and starts the next', async () => {
  const phone = await openEditorByButton('cellular');
  await speakWords(phone, 'bent sign');
  await phone.clock.advanceBy(1000);

  phone.platform.hardwareKeys.pressKey();

  await waitFor(() =>
    expect(phone.platform.speechRecognizer.startedLocales).toHaveLength(2),
  );
  expect(listDescriptions(phone)).toEqual(['Bent sign']);
});

test('leaving during a note asks first', async () => {
  await openEditorByButton('cellular');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Discard/ }),
  ).toBeOnTheScreen();
});

test('a note recorded offline can be played', async () => {
  const phone = await openEditorByButton('none');
  await pressButton('Stop voice note');

  await pressButton('Play voice note');

  await waitFor(() =>
    expect(phone.platform.audioPlayer.playedUris).toEqual([
      expect.stringMatching(/\.wav$/),
    ]),
  );
});

test('a denied microphone links to the system settings', async () => {
  const phone = await pairButton(await renderOfflineApp());
  phone.platform.permissions.setStatus('microphone', 'blocked');
  phone.platform.hardwareKeys.pressKey();

  await pressButton('Open Settings');

  expect(phone.platform.permissions.openSettingsCount).toBe(1);
});
