import { screen } from '@testing-library/react-native';
import type { SimulatedPhone } from '../../dev/simulator/SimulatedPhone';
import { storeInspection } from '../../dev/survey/storeInspection';
import type { LocalInspection } from '../../src/services/inspections/localInspection';
import { pressButton } from './controlActions';

export async function startRecording() {
  await pressButton('Start');
  await screen.findByText('Recording');
}

/** Drives `distanceM`, presses Stop and waits for the Uploads tab. */
export async function recordInspection(
  phone: SimulatedPhone,
  distanceM: number,
) {
  await startRecording();
  await phone.drive(distanceM);
  await phone.park();
  await pressButton('Stop');
  await screen.findByRole('tab', { name: 'Uploads', selected: true });
}

/** Puts an inspection on the phone without driving it. */
export function addInspection(
  { platform, user }: SimulatedPhone,
  imageCount: number,
  fields?: Partial<LocalInspection>,
) {
  return storeInspection(user.context, user.inspections, {
    disk: platform.disk,
    fields,
    imageCount,
  });
}
