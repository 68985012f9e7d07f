import { profileSchema, type Language } from '@kerbline/contract';
import { z } from 'zod';
import type { AuthBackend } from '../../backend/authBackend';
import type { KeyValueStorage } from '../../platform/storage/storage';
import { createPersistedStore } from '../../store/persistedStore';
import type { ReportStorageProblem } from '../../store/storageProblemStore';
import type { ReadonlyStore } from '../../types/store';

const sessionStateSchema = z.object({
  /** Stays set while the sign-in is expired, so that a recording continues. */
  profile: profileSchema.nullable(),
  isExpired: z.boolean(),
});
export type SessionState = z.infer<typeof sessionStateSchema>;

/** `unknown` means that the server could not be asked. */
export type MembershipStatus = 'current' | 'expired' | 'unknown';

export interface Session {
  store: ReadonlyStore<SessionState>;
  requestCode(email: string, language: Language): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Deletes no local data. */
  signOut(): Promise<void>;
  /** Call after a `denied` BackendError: only with status `current` was the request itself refused. */
  verifyMembership(): Promise<MembershipStatus>;
  dispose(): void;
}

export function createSession(
  backend: AuthBackend,
  storage: KeyValueStorage,
  reportProblem: ReportStorageProblem,
): Session {
  const store = createPersistedStore<SessionState>({
    storage,
    key: 'session',
    schema: sessionStateSchema,
    defaultState: { profile: null, isExpired: false },
    reportProblem,
  });

  const stopWatching = backend.watchUserId(userId => {
    const { profile } = store.getState();
    if (profile && profile.userId !== userId) {
      store.setState({ isExpired: true });
    }
  });

  async function verifyMembership(): Promise<MembershipStatus> {
    const { profile, isExpired } = store.getState();
    if (!profile || isExpired) {
      return 'expired';
    }
    const isCurrent = await backend
      .isMembershipCurrent(profile)
      .catch(() => null);
    if (isCurrent === null || store.getState().profile !== profile) {
      return 'unknown';
    }
    if (!isCurrent) {
      store.setState({ isExpired: true });
    }
    return isCurrent ? 'current' : 'expired';
  }

  return {
    store,
    requestCode: (email, language) => backend.requestCode(email, language),
    async signIn(email, code) {
      const profile = await backend.signIn(email, code);
      store.setState({ profile, isExpired: false });
    },
    async signOut() {
      store.setState({ profile: null, isExpired: false });
      await backend.signOut();
    },
    verifyMembership,
    dispose: stopWatching,
  };
}
