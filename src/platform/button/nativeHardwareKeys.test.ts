import {
  emitNativeEvent,
  turboModules,
} from '../../../__tests__/nativeModules';
import { DEFAULT_KEY_EVENT } from '../../../dev/fakes/FakeHardwareKeys';
import { createNativeHardwareKeys } from './nativeHardwareKeys';

const { setConsumedKeys, setListening } = turboModules.HardwareKeys;

test('delivers a native key event', () => {
  const listener = jest.fn();
  createNativeHardwareKeys().addKeyListener(listener);
  emitNativeEvent('onKeyDown', DEFAULT_KEY_EVENT);
  expect(listener).toHaveBeenCalledWith(DEFAULT_KEY_EVENT);
});

test('listens until the last listener is removed', () => {
  const keys = createNativeHardwareKeys();
  const unsubscribes = [
    keys.addKeyListener(jest.fn()),
    keys.addKeyListener(jest.fn()),
  ];
  setListening.mockClear();
  unsubscribes.forEach(unsubscribe => unsubscribe());
  expect(setListening.mock.calls).toEqual([[true], [false]]);
});

test.each([
  ['all', [true, -1, '']],
  [{ keyCode: 24, deviceId: 'a1' }, [false, 24, 'a1']],
  [null, [false, -1, '']],
])('passes the consumed key %j to native code', (key, expectedArguments) => {
  createNativeHardwareKeys().setConsumedKey(key);
  expect(setConsumedKeys).toHaveBeenCalledWith(...expectedArguments);
});
