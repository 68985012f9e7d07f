import { formatButtonId } from '../../src/services/button/bluetoothButton';
import { DEFAULT_KEY_EVENT } from '../fakes/FakeHardwareKeys';

/** The `btButtonId` of the button that `FakeHardwareKeys.pressKey` simulates. */
export const SIMULATED_BUTTON_ID = formatButtonId(DEFAULT_KEY_EVENT);
