import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import { startRecording } from '../../../../__tests__/support/surveyActions';

async function renderRecording() {
  const phone = await renderOfflineApp({ device: { os: 'ios' } });
  await startRecording();
  return phone;
}

test('shows speed, time and free storage', async () => {
  const phone = await renderRecording();

  await phone.drive(100, 36);

  expect(await screen.findByLabelText('Speed 36 km/h')).toBeVisible();
  expect(await screen.findByLabelText(/^Time 0:[1-5]\d$/)).toBeVisible();
  expect(screen.getByLabelText('Free 27 GB')).toBeVisible();
});

test('turns the camera off on Pause', async () => {
  const phone = await renderRecording();

  await pressButton('Pause');

  expect(await screen.findByText('Paused')).toBeVisible();
  expect(phone.platform.camera.activeSessionCount).toBe(0);
});

test('records again on Resume', async () => {
  await renderRecording();
  await pressButton('Pause');

  await pressButton('Resume');

  expect(await screen.findByText('Recording')).toBeVisible();
});

test('shows and announces "Waiting for GPS" in a tunnel', async () => {
  const phone = await renderRecording();

  phone.vehicle.accuracyM = null;
  await phone.clock.advanceBy(7000);

  expect(await screen.findByText('Waiting for GPS')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Waiting for GPS',
  );
});

test('names the speed that a slow camera keeps up with', async () => {
  const phone = await renderRecording();

  phone.platform.camera.latencyMs = 2000;
  await phone.drive(100);

  expect(
    await screen.findByText('The camera keeps up below 7 km/h.'),
  ).toBeVisible();
});

test('starts a new camera session when the camera never answers', async () => {
  const phone = await renderRecording();
  const { sessionCount } = phone.platform.camera;

  phone.platform.camera.fault = 'hang';
  await phone.drive(70);

  expect(await screen.findByText('Camera stopped')).toBeVisible();
  await waitFor(() =>
    expect(phone.platform.camera.sessionCount).toBeGreaterThan(sessionCount),
  );
});

test('warns when the charger drops out', async () => {
  const phone = await renderRecording();

  phone.platform.power.battery.setState({ isPluggedIn: false, level: 0.4 });

  expect(
    await screen.findByText('Charger not connected: battery 40%'),
  ).toBeVisible();
});

test('shows the remedy when location is turned off', async () => {
  const phone = await renderRecording();
  phone.platform.location.isEnabled = false;
  await phone.clock.advanceBy(5000);

  await pressButton('Open Settings');

  expect(phone.platform.location.openSettingsCount).toBe(1);
});

test('explains an automatic stop on the Uploads tab', async () => {
  const phone = await renderRecording();
  await phone.drive(30);

  phone.platform.disk.freeBytes = 499e6;
  await phone.park(5000);

  expect(await screen.findByText('Stopped: this phone is full')).toBeVisible();
});

test('says that nothing is queued after a Stop without images', async () => {
  await renderRecording();

  await pressButton('Stop');

  expect(await screen.findByText('Nothing was recorded')).toBeVisible();
});

test('asks before Back stops the recording', async () => {
  const phone = await renderRecording();

  phone.platform.backButton.pressBack();

  expect(await screen.findByText('Stop recording?')).toBeVisible();
  expect(phone.user.recorder.store.getState().recording).not.toBeNull();
});

test('asks for an expired sign-in only after Stop', async () => {
  const phone = await renderRecording();
  await phone.expireSignIn();
  await phone.drive(30);

  await pressButton('Stop');

  expect(await screen.findByText('Please sign in again')).toBeVisible();
});
