import { Linking, Platform } from 'react-native';
import type {
  HardwareKey,
  HardwareKeyEvent,
  HardwareKeys,
} from './hardwareKeys';
import NativeHardwareKeys from './specs/NativeHardwareKeys';

const NO_KEY: HardwareKey = { keyCode: -1, deviceId: '' };

export function createNativeHardwareKeys(): HardwareKeys {
  const listeners = new Set<(event: HardwareKeyEvent) => void>();
  NativeHardwareKeys.onKeyDown(event =>
    [...listeners].forEach(listener => listener(event)),
  );

  return {
    addKeyListener(onKeyDown) {
      listeners.add(onKeyDown);
      NativeHardwareKeys.setListening(true);
      return () => {
        listeners.delete(onKeyDown);
        NativeHardwareKeys.setListening(listeners.size > 0);
      };
    },
    setConsumedKey(key) {
      const { keyCode, deviceId } = key === 'all' || !key ? NO_KEY : key;
      NativeHardwareKeys.setConsumedKeys(key === 'all', keyCode, deviceId);
    },
    // iOS has no public link to the Bluetooth settings.
    openBluetoothSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
        : Linking.openSettings(),
  };
}
