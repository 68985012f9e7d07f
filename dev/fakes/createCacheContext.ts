import { createStore } from 'zustand/vanilla';
import type { SessionState } from '../../src/services/auth/session';
import type { CacheContext } from '../../src/services/cache/serverReads';
import type { FakePlatform } from './createFakePlatform';

/** A context with a sign-in that stays valid. */
export function createCacheContext(platform: FakePlatform): CacheContext {
  return {
    platform,
    userStorage: platform.storage,
    session: {
      store: createStore<SessionState>(() => ({
        profile: null,
        isExpired: false,
      })),
      verifyMembership: async () => 'current',
    },
  };
}
