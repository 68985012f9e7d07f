import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../__tests__/support/renderApp';

function renderWithStoredSettings(storedText) {
  return renderOfflineApp({
    beforeLaunch: ({ platform }) =>
      platform.storage.openStorage('device').set('settings', storedText),
  });
}

test.each([
  ['an unreadable record', '{"vers', /^It stays on this phone untouched/],
  [
    'a record of a newer version',
    '{"version":2,"value":{}}',
    /^A newer version of Kerbline/,
  ],
])('reports %s', async (_, storedText, expectedMessage) => {
  await renderWithStoredSettings(storedText);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('reports a failed write although an earlier problem was dismissed', async () => {
  const phone = await renderWithStoredSettings('{"vers');
  await pressButton('Close');
  phone.platform.process.isFailingWrites = true;

  phone.services.settings.setState({ units: 'imperial' });

  expect(
    await screen.findByText('This phone could not save'),
  ).toBeOnTheScreen();
});
