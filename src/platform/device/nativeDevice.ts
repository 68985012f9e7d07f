import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getVersion } from 'react-native-device-info';
import { getLocales, usesMetricSystem } from 'react-native-localize';
import type { Device } from './device';

export function createNativeDevice(): Device {
  return {
    os: Platform.OS === 'android' ? 'android' : 'ios',
    appVersion: getVersion(),
    locales: getLocales().map(locale => locale.languageTag),
    usesMetricSystem: usesMetricSystem(),
    hideLaunchScreen() {
      void BootSplash.hide({ fade: true });
    },
  };
}
