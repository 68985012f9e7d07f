import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/support/controlActions';
import { pairButton } from '../../../__tests__/support/handsFreeActions';
import { renderOfflineApp } from '../../../__tests__/support/renderApp';

test('does not cover the editor that the Bluetooth button opens', async () => {
  const phone = await pairButton(await renderOfflineApp());
  await pressButton('Settings');
  await pressButton('Sign out');

  phone.platform.hardwareKeys.pressKey();
  await screen.findByRole('heading', { name: 'New work order' });

  // A native modal stays on top even when its screen is hidden.
  expect(
    screen.queryByText('Sign out?', { includeHiddenElements: true }),
  ).toBeNull();
});
