import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import {
  recordInspection,
  startRecording,
} from '../../../../__tests__/support/surveyActions';

test('shows how far the free space lasts', async () => {
  await renderOfflineApp();

  expect(await screen.findByText('Room for 303 km')).toBeVisible();
});

test('warns early when storage is low', async () => {
  await renderOfflineApp({
    beforeLaunch: phone => (phone.platform.disk.freeBytes = 1e9),
  });

  expect(await screen.findByText('Storage is low')).toBeVisible();
});

test('announces the storage warning', async () => {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await renderOfflineApp({
    beforeLaunch: phone => (phone.platform.disk.freeBytes = 1e9),
  });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Storage is low',
    ),
  );
});

test('shows the GPS accuracy', async () => {
  await renderOfflineApp();

  expect(await screen.findByText('±3 m')).toBeVisible();
});

test('follows the gravity sensor in the checklist', async () => {
  const phone = await renderOfflineApp();
  await screen.findByLabelText('Horizon level: yes');

  phone.platform.gravity.setState({ x: 1.4, y: -9.7 });

  expect(await screen.findByText('Tilted 8°')).toBeVisible();
});

test('follows the charger in the checklist', async () => {
  const phone = await renderOfflineApp();
  await screen.findByLabelText('Charger connected: yes');

  phone.platform.power.battery.setState({ isPluggedIn: false });

  expect(await screen.findByText('Plug in')).toBeVisible();
});

test('lets the driver confirm the lens', async () => {
  await renderOfflineApp();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Lens clean' }));

  expect(screen.getByRole('checkbox', { name: 'Lens clean' })).toBeChecked();
});

test('asks for camera and location on Start', async () => {
  const phone = await renderOfflineApp({
    beforeLaunch({ platform: { permissions } }) {
      permissions.setStatus('camera', 'denied', 'granted');
      permissions.setStatus('location', 'denied', 'granted');
    },
  });

  await startRecording();

  expect(phone.platform.permissions.requestedNames).toEqual([
    'camera',
    'location',
  ]);
});

test('gives the inspection the typed name', async () => {
  const phone = await renderOfflineApp();
  fireEvent.changeText(
    await screen.findByLabelText('Inspection name (optional)'),
    'North district',
  );

  await recordInspection(phone, 20);

  expect(await screen.findByText('North district')).toBeVisible();
});

describe.each([
  [
    'Precise location is off',
    ({ permissions }, isBlocked) =>
      permissions.setStatus('location', isBlocked ? 'approximate' : 'granted'),
  ],
  [
    'Location access is off',
    ({ permissions }, isBlocked) =>
      permissions.setStatus('location', isBlocked ? 'blocked' : 'granted'),
  ],
  [
    'Location is turned off',
    ({ location }, isBlocked) => (location.isEnabled = !isBlocked),
  ],
  [
    'This phone is full',
    ({ disk }, isBlocked) => (disk.freeBytes = isBlocked ? 499e6 : 9e9),
  ],
  [
    'The battery is almost empty',
    ({ power }, isBlocked) =>
      power.battery.setState({ level: 0.04, isPluggedIn: !isBlocked }),
  ],
])('the card "%s"', (title, setBlocked) => {
  async function renderBlockedApp() {
    const phone = await renderOfflineApp({
      device: { os: 'ios' },
      beforeLaunch: ({ platform }) => setBlocked(platform, true),
    });
    await screen.findByText(title);
    return phone;
  }

  test('blocks Start', async () => {
    await renderBlockedApp();

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('clears on return from Settings', async () => {
    const phone = await renderBlockedApp();

    phone.setForeground(false);
    setBlocked(phone.platform, false);
    phone.setForeground(true);

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
    expect(screen.queryByText(title)).toBeNull();
  });
});

describe('after a kill during a recording', () => {
  let imageCount: number;

  beforeEach(async () => {
    const phone = await renderOfflineApp();
    await startRecording();
    await phone.drive(50);
    await phone.park();
    imageCount = phone.user.recorder.store.getState().recording.imageCount;
    phone.restartApp();
    await screen.findByText('Recording was interrupted');
  });

  test('Resume continues with the saved images', async () => {
    await pressButton('Resume');

    expect(await screen.findByLabelText(`Images ${imageCount}`)).toBeVisible();
  });

  test('Finish queues the inspection', async () => {
    await pressButton('Finish');

    expect(await screen.findByText('Queued')).toBeVisible();
  });
});
