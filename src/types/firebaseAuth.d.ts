import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package lists its browser types before its `react-native` export condition.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
