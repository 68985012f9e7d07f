import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../../__tests__/support/controlActions';
import {
  OFFLINE_PROFILE,
  renderOfflineApp,
} from '../../../__tests__/support/renderApp';
import { recordInspection } from '../../../__tests__/support/surveyActions';
import { darkColors } from '../../theme';

async function openSettings() {
  const phone = await renderOfflineApp();
  await pressControl('button', 'Settings');
  return phone;
}

async function chooseOption(settingLabel, optionLabel) {
  await pressControl('button', new RegExp(`^${settingLabel}`));
  await pressControl('radio', optionLabel);
}

test.each([
  ['Voice language', 'French', { voiceLang: 'fr-FR' }],
  ['Map style', 'Satellite', { mapStyle: 'satellite' }],
  ['Distance units', 'Imperial', { units: 'imperial' }],
  ['Default category', 'Drain', { defaultCategory: 'drain' }],
  ['Appearance', 'Dark', { appearance: 'dark' }],
  ['Language', 'Deutsch', { language: 'de' }],
])('%s survives a restart', async (settingLabel, optionLabel, expected) => {
  const phone = await openSettings();
  await chooseOption(settingLabel, optionLabel);

  phone.restartApp();

  expect(phone.services.settings.getState()).toMatchObject(expected);
});

test('the map style applies to the work order map', async () => {
  await openSettings();

  await chooseOption('Map style', 'Satellite');

  await pressControl('button', 'Back');
  await pressControl('tab', 'Work Orders');
  await pressControl('radio', 'Map');
  expect(await screen.findByTestId('map')).toHaveProp('mapStyle', 'satellite');
});

test('imperial units apply to the recording screen', async () => {
  await openSettings();

  await chooseOption('Distance units', 'Imperial');

  await pressControl('button', 'Back');
  await pressControl('button', 'Start');
  expect(await screen.findByText('mph')).toBeOnTheScreen();
});

test('a new work order starts with the default category', async () => {
  await openSettings();

  await chooseOption('Default category', 'Drain');

  await pressControl('button', 'Back');
  await pressControl('tab', 'Work Orders');
  await pressControl('button', 'New work order');
  expect(await screen.findByRole('radio', { name: 'Drain' })).toBeChecked();
});

test('the dark appearance overrides the system theme', async () => {
  await openSettings();

  await chooseOption('Appearance', 'Dark');

  expect(screen.getByText('Preferences')).toHaveStyle({
    color: darkColors.onSurface,
  });
});

test('the language applies at once', async () => {
  await openSettings();

  await chooseOption('Language', 'Deutsch');

  expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
});

test('speech transcription off survives a restart', async () => {
  const phone = await openSettings();
  await pressControl('switch', 'Speech transcription');

  phone.restartApp();

  expect(phone.services.settings.getState().transcriptionOn).toBe(false);
});

test('marks a voice language that has no offline transcription', async () => {
  await openSettings();

  await pressControl('button', /^Voice language/);

  expect(
    await screen.findByRole('radio', { name: 'German' }),
  ).toHaveTextContent(/Offline notes stay audio only/);
});

describe('sounds off', () => {
  test('plays no tone during a recording', async () => {
    const phone = await openSettings();
    await pressControl('switch', 'Sounds');
    await pressControl('button', 'Back');

    await recordInspection(phone, 40);

    expect(phone.platform.feedback.tones).toEqual([]);
  });

  test('survives a restart', async () => {
    const phone = await openSettings();
    await pressControl('switch', 'Sounds');

    phone.restartApp();

    expect(phone.services.settings.getState().soundsOn).toBe(false);
  });
});

describe('Wi-Fi only upload', () => {
  test('stays on when the warning is cancelled', async () => {
    await openSettings();
    await pressControl('switch', /^Wi-Fi only upload/);

    await pressControl('button', 'Cancel');

    expect(
      screen.getByRole('switch', { name: /^Wi-Fi only upload/ }),
    ).toBeChecked();
  });

  test('opens the upload gate on mobile data once it is off', async () => {
    const phone = await openSettings();
    phone.setConnection('cellular');
    await pressControl('switch', /^Wi-Fi only upload/);

    await pressControl('button', 'Use mobile data');

    expect(phone.user.uploadGate.isOpen()).toBe(true);
  });

  test('survives a restart', async () => {
    const phone = await openSettings();
    await pressControl('switch', /^Wi-Fi only upload/);
    await pressControl('button', 'Use mobile data');

    phone.restartApp();

    expect(phone.services.settings.getState().wifiOnly).toBe(false);
  });
});

describe('storage', () => {
  test('counts work order attachments', async () => {
    const { platform, user } = await renderOfflineApp();
    await user.workOrders.importAttachment(
      platform.disk.addTemporaryFile(new Uint8Array(1_500_000), 'jpg'),
      'jpg',
    );

    await pressControl('button', 'Settings');

    expect(await screen.findByText(/^1\.5\sMB$/)).toBeOnTheScreen();
  });

  test('offers no deletion while the images are unsent', async () => {
    await recordInspection(await renderOfflineApp(), 40);

    await pressControl('button', 'Settings');

    await screen.findByText('Storage used');
    expect(screen.queryByRole('button', { name: /^Storage used/ })).toBeNull();
  });

  test('frees the images of confirmed uploads', async () => {
    const phone = await renderOfflineApp();
    await recordInspection(phone, 40);
    await pressControl('button', 'Settings');
    const { inspections } = phone.user;
    const [inspectionId] = Object.keys(
      inspections.store.getState().inspectionById,
    );
    inspections.updateInspection(inspectionId, {
      status: 'uploaded',
      uploadedAt: phone.clock.now(),
    });
    await pressControl('button', /^Storage used/);

    await pressControl('button', 'Free space');

    await screen.findByText('Space freed');
    expect(phone.platform.disk.listFilePaths()).toEqual([]);
  });
});

describe('account', () => {
  test('names the organisation', async () => {
    await openSettings();

    expect(
      await screen.findByText(OFFLINE_PROFILE.organisationName),
    ).toBeOnTheScreen();
  });

  test('warns about unsent work orders before signing out', async () => {
    const phone = await openSettings();
    phone.user.workOrders.createWorkOrder({
      title: 'Blocked drain',
      category: 'drain',
    });

    await pressControl('button', 'Sign out');

    expect(
      await screen.findByText(/^Not sent yet: 1 work order\./),
    ).toBeOnTheScreen();
  });

  test.each([false, true])(
    'signing out returns to the sign-in screen when isFailingWrites is %s',
    async isFailingWrites => {
      const phone = await openSettings();
      phone.platform.process.isFailingWrites = isFailingWrites;
      await pressControl('button', 'Sign out');
      const [, confirmButton] = screen.getAllByRole('button', {
        name: 'Sign out',
      });

      fireEvent.press(confirmButton);

      expect(
        await screen.findByRole('button', { name: 'Send code' }),
      ).toBeOnTheScreen();
    },
  );
});

test('credits the road damage dataset', async () => {
  await openSettings();

  await pressControl('button', 'Open source and data');

  expect(await screen.findByText(/Sekimoto.*CC BY-SA 4\.0/)).toBeOnTheScreen();
});
