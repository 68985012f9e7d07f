import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/support/controlActions';
import { pairButton } from '../../../__tests__/support/handsFreeActions';
import { renderOfflineApp } from '../../../__tests__/support/renderApp';
import { SIMULATED_BUTTON_ID } from '../../../dev/simulator/simulatedButtonId';
import { PAIRING_TIMEOUT_MS } from '../../hooks/useButtonPairing';

async function openPairing(options) {
  const phone = await renderOfflineApp(options);
  await pressButton('Settings');
  await pressButton('Bluetooth button');
  return phone;
}

test('leads to the Bluetooth settings', async () => {
  const phone = await openPairing();

  await pressButton(/^Connect it/);

  expect(phone.platform.hardwareKeys.openSettingsCount).toBe(1);
});

test('confirms the button that is pressed during the test', async () => {
  const phone = await openPairing();
  await pressButton('Test the button');

  phone.platform.hardwareKeys.pressKey();

  expect(await screen.findByText('Button paired')).toBeOnTheScreen();
});

test('the paired button survives a restart', async () => {
  const phone = await openPairing();
  await pressButton('Test the button');
  phone.platform.hardwareKeys.pressKey();

  phone.restartApp();

  expect(phone.services.settings.getState().btButtonId).toBe(
    SIMULATED_BUTTON_ID,
  );
});

test('the test times out without a press', async () => {
  const phone = await openPairing();
  await pressButton('Test the button');

  await phone.clock.advanceBy(PAIRING_TIMEOUT_MS);

  expect(await screen.findByText('No press detected')).toBeOnTheScreen();
});

test('explains on iOS that the button must send Enter', async () => {
  await openPairing({ device: { os: 'ios' } });

  expect(
    await screen.findByText('The button must send Enter'),
  ).toBeOnTheScreen();
});

test('Forget removes the paired button', async () => {
  await pairButton(await renderOfflineApp());
  await pressButton('Settings');

  await pressButton('Forget button');

  expect(await screen.findByText('Not paired')).toBeOnTheScreen();
});
