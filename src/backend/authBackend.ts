import { userSchema, type Language, type Profile } from '@kerbline/contract';
import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import type { Unsubscribe } from '../types/store';
import { toBackendError } from './backendError';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

/** Calls reject with a BackendError. */
export interface AuthBackend {
  requestCode(email: string, language: Language): Promise<void>;
  signIn(email: string, code: string): Promise<Profile>;
  signOut(): Promise<void>;
  /** Reports the user id after the stored credentials are restored, and on every change. */
  watchUserId(onChange: (userId: string | null) => void): Unsubscribe;
  /** Whether the server still lists the member with the organisation and role of `profile`. */
  isMembershipCurrent(profile: Profile): Promise<boolean>;
}

export function createAuthBackend(firebase: FirebaseClient): AuthBackend {
  const { auth, firestore } = firebase;

  async function compareMembership(profile: Profile): Promise<boolean> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== profile.userId) {
      return false;
    }
    // Rejects when the token cannot be refreshed, so that an outage is not read as a denial.
    await auth.currentUser.getIdToken();
    const snapshot = await getDocFromServer(
      doc(firestore, 'users', profile.userId),
    );
    const user = userSchema.safeParse(snapshot.data()).data;
    return (
      user?.orgId === profile.orgId &&
      user.role === profile.role &&
      !user.isDisabled
    );
  }

  return {
    async requestCode(email, language) {
      await callFunction(firebase, 'requestCode', { email, language });
    },
    async signIn(email, code) {
      const { token, profile } = await callFunction(firebase, 'verifyCode', {
        email,
        code,
      });
      try {
        await signInWithCustomToken(auth, token);
      } catch (error) {
        throw toBackendError(error);
      }
      return profile;
    },
    signOut: () => signOut(auth),
    watchUserId: onChange =>
      onAuthStateChanged(auth, user => onChange(user?.uid ?? null)),
    async isMembershipCurrent(profile) {
      try {
        return await compareMembership(profile);
      } catch (error) {
        const backendError = toBackendError(error);
        if (backendError.kind === 'denied') {
          return false;
        }
        throw backendError;
      }
    },
  };
}
