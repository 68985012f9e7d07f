import {
  emitNativeEvent,
  turboModules,
} from '../../../__tests__/nativeModules';
import { flushPromises } from '../../../dev/fakes/VirtualClock';
import { createNativeLifecycle } from '../lifecycle/nativeLifecycle';
import { createNativePower } from './nativePower';

const keepAwake = turboModules.ReactNativeKCKeepAwake;

let power;
beforeEach(async () => {
  power = await createNativePower(createNativeLifecycle());
});

test.each([
  ['full', 1, { level: 1, isPluggedIn: true }],
  ['unplugged', 0.5, { level: 0.5, isPluggedIn: false }],
  ['unknown', -1, { level: null, isPluggedIn: true }],
])(
  'maps the battery state %s at level %d',
  async (batteryState, batteryLevel, expectedState) => {
    turboModules.RNDeviceInfo.getPowerState.mockResolvedValue({
      batteryState,
      batteryLevel,
    });
    emitNativeEvent('RNDeviceInfo_powerStateDidChange');
    await flushPromises();
    expect(power.battery.getState()).toEqual(expectedState);
  },
);

test('follows the level while the charger state stays the same', async () => {
  turboModules.RNDeviceInfo.getPowerState.mockResolvedValue({
    batteryState: 'unplugged',
    batteryLevel: 0.04,
  });
  emitNativeEvent('RNDeviceInfo_batteryLevelDidChange', 0.04);
  await flushPromises();
  expect(power.battery.getState().level).toBe(0.04);
});

test('keeps the screen on while another wake lock is held', () => {
  const releaseWakeLock = power.acquireWakeLock();
  power.acquireWakeLock();
  releaseWakeLock();
  releaseWakeLock();
  expect(keepAwake.activate).toHaveBeenCalled();
  expect(keepAwake.deactivate).not.toHaveBeenCalled();
});

test('lets the screen turn off after the last wake lock is released', () => {
  const releaseWakeLock = power.acquireWakeLock();
  releaseWakeLock();
  expect(keepAwake.deactivate).toHaveBeenCalled();
});
