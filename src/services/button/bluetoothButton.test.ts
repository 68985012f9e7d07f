import { createStore } from 'zustand/vanilla';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { DEFAULT_KEY_EVENT } from '../../../dev/fakes/FakeHardwareKeys';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { createBluetoothButton } from './bluetoothButton';

const VOLUME_UP_KEY_CODE = 24;

async function createPairedButton() {
  const clock = new VirtualClock();
  const platform = createFakePlatform({ clock });
  const settings = createStore(() => ({ btButtonId: null }));
  const button = createBluetoothButton({ platform, settings });
  const onPress = jest.fn();
  button.addPressHandler(onPress);
  button.learnKey(() => {});
  platform.hardwareKeys.pressKey();
  await clock.advanceBy(1000);
  return { button, clock, keys: platform.hardwareKeys, onPress, settings };
}

test('the press that pairs the button reaches no handler', async () => {
  const { onPress } = await createPairedButton();

  expect(onPress).not.toHaveBeenCalled();
});

test('suppresses the default action of the learned key only', async () => {
  const { keys } = await createPairedButton();

  expect(keys.consumedKey).toEqual({
    keyCode: DEFAULT_KEY_EVENT.keyCode,
    deviceId: DEFAULT_KEY_EVENT.deviceId,
  });
});

test('a held key makes one press', async () => {
  const { clock, keys, onPress } = await createPairedButton();

  for (const repeatCount of [0, 1, 2, 3]) {
    keys.pressKey({ repeatCount });
    await clock.advanceBy(600);
  }

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a button that sends several key codes makes one press', async () => {
  const { keys, onPress } = await createPairedButton();

  keys.pressKey({ keyCode: VOLUME_UP_KEY_CODE });
  keys.pressKey();
  keys.pressKey();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('presses half a second apart both count', async () => {
  const { clock, keys, onPress } = await createPairedButton();

  keys.pressKey();
  await clock.advanceBy(500);
  keys.pressKey();

  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each([
  ['typing in a text field', { isTextInputFocused: true }],
  ['the same key of another device', { deviceId: 'keyboard' }],
  ['another key', { keyCode: VOLUME_UP_KEY_CODE }],
])('%s makes no press', async (_name, event) => {
  const { keys, onPress } = await createPairedButton();

  keys.pressKey(event);

  expect(onPress).not.toHaveBeenCalled();
});

test('a forgotten button makes no press', async () => {
  const { keys, onPress, settings } = await createPairedButton();
  settings.setState({ btButtonId: null });

  keys.pressKey();

  expect(onPress).not.toHaveBeenCalled();
});

test('a cancelled pairing keeps the previous button', async () => {
  const { button, keys, onPress } = await createPairedButton();
  const cancelLearning = button.learnKey(() => {});
  cancelLearning();

  keys.pressKey();

  expect(onPress).toHaveBeenCalledTimes(1);
});
