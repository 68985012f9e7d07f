import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import type { FirebaseClient } from '../backend/firebaseClient';
import {
  createLiveMediaStore,
  type LiveMediaStoreOptions,
} from '../backend/liveMediaStore';
import { createNativePlatform } from '../platform/nativePlatform';
import { createNativeViews } from '../platform/nativeViews';
import { nativeKeychain } from '../platform/storage/nativeKeychain';
import type { AppDependencies } from '../types/dependencies';
import { hasGoogleMapsKey } from './appConfig';
import { readBundledConfig } from './bundledConfig';

/** How an entry point reaches its backend. */
export interface BackendConnection extends Pick<
  LiveMediaStoreOptions,
  'isUrlAllowed'
> {
  createFirebase(persistence: Persistence): FirebaseClient;
}

export async function createNativeDependencies({
  createFirebase,
  isUrlAllowed,
}: BackendConnection): Promise<AppDependencies> {
  const platform = await createNativePlatform();
  const { files, transfer } = platform;
  const firebase = createFirebase(getReactNativePersistence(nativeKeychain));
  return {
    platform,
    firebase,
    mediaStore: createLiveMediaStore({
      firebase,
      files,
      transfer,
      isUrlAllowed,
    }),
    views: createNativeViews(platform, hasGoogleMapsKey(readBundledConfig())),
  };
}
