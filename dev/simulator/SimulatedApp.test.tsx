import { screen } from '@testing-library/react-native';
import { renderOfflineApp } from '../../__tests__/support/renderApp';

test('opens the tabs from a stored sign-in', async () => {
  await renderOfflineApp();

  expect(await screen.findByRole('tab', { name: 'Uploads' })).toBeVisible();
});

test('keeps the disk when the app restarts', async () => {
  const phone = await renderOfflineApp();
  phone.services.settings.setState({ units: 'imperial' });

  phone.restartApp();

  expect(phone.services.settings.getState().units).toBe('imperial');
});

test('asks for a new sign-in after the credentials expire', async () => {
  const phone = await renderOfflineApp();

  await phone.expireSignIn();

  expect(await screen.findByText('Please sign in again')).toBeVisible();
});
