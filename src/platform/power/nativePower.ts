import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { NativeEventEmitter, NativeModules } from 'react-native';
import { getPowerState } from 'react-native-device-info';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../types/store';
import type { LifecycleState } from '../lifecycle/lifecycle';
import type { BatteryState, Power } from './power';

/** The first event is not sent for a change of level, nor the second for a change of charger. */
const BATTERY_EVENTS = [
  'RNDeviceInfo_powerStateDidChange',
  'RNDeviceInfo_batteryLevelDidChange',
];

async function readBatteryState(): Promise<BatteryState> {
  const { batteryLevel = -1, batteryState } = await getPowerState();
  return {
    level: batteryLevel < 0 ? null : batteryLevel,
    // Android reports `unknown` while plugged in with charging suspended, as on a hot windshield.
    isPluggedIn: batteryState !== 'unplugged',
  };
}

export async function createNativePower(
  lifecycle: ReadonlyStore<LifecycleState>,
): Promise<Power> {
  const initialState = await readBatteryState();
  const battery = createStore<BatteryState>(() => initialState);
  const wakeLocks = new Set<symbol>();

  async function refreshBattery(): Promise<void> {
    battery.setState(await readBatteryState());
  }

  function applyWakeLocks(): void {
    if (wakeLocks.size > 0) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  }

  const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);
  BATTERY_EVENTS.forEach(name => emitter.addListener(name, refreshBattery));
  lifecycle.subscribe(({ isForeground }) => {
    if (isForeground) {
      void refreshBattery();
      // Android sets the flag on the activity's window, which it may have recreated.
      applyWakeLocks();
    }
  });

  return {
    battery,
    acquireWakeLock() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      applyWakeLocks();
      return () => {
        wakeLocks.delete(wakeLock);
        applyWakeLocks();
      };
    },
  };
}
