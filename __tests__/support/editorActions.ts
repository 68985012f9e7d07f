import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './controlActions';
import { renderOfflineApp } from './renderApp';
import { openWorkOrdersTab } from './workOrderActions';

export const SITE = { lat: 47.16, lng: 9.5 };

export async function openTabWithoutGps(beforeLaunch = _phone => {}) {
  const phone = await renderOfflineApp({
    beforeLaunch(newPhone) {
      newPhone.vehicle.accuracyM = null;
      beforeLaunch(newPhone);
    },
  });
  await openWorkOrdersTab();
  return phone;
}

export function emitFixAtSite(phone) {
  return waitFor(() => {
    phone.platform.location.emitFix({ ...SITE, accuracyM: 5 });
    screen.getByLabelText('Adjust on a large map');
  });
}

export async function openEditorAtSite() {
  const phone = await openTabWithoutGps();
  await pressButton('New work order');
  await emitFixAtSite(phone);
  return phone;
}

export async function saveOrder() {
  await pressButton('Save');
  await screen.findByText('Not sent');
}
