import { screen, waitFor } from '@testing-library/react-native';
import { SIMULATED_BUTTON_ID } from '../../dev/simulator/simulatedButtonId';
import type { SimulatedPhone } from '../../dev/simulator/SimulatedPhone';

export async function pairButton(phone: SimulatedPhone) {
  phone.services.settings.setState({ btButtonId: SIMULATED_BUTTON_ID });
  await screen.findByRole('tab', { name: 'Assess' });
  return phone;
}

export async function speakWords({ platform }: SimulatedPhone, words: string) {
  await waitFor(() => expect(platform.speechRecognizer.isListening).toBe(true));
  platform.speechRecognizer.speakWords(words);
}
