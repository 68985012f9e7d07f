import type { FirebaseClient } from '../backend/firebaseClient';
import type { MediaStore } from '../backend/mediaStore';
import type { Platform, PlatformViews } from '../platform/platform';

export interface ServiceDependencies {
  platform: Platform;
  firebase: FirebaseClient;
  mediaStore: MediaStore;
}

/** What an entry point passes to `App`. */
export interface AppDependencies extends ServiceDependencies {
  views: PlatformViews;
}
