import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'kerbline';

/** Secrets in the iOS Keychain or Android Keystore, with the interface that Firebase Auth persists to. */
export const nativeKeychain = {
  /** Resolves to null only when no entry exists; a read error rejects. */
  async getItem(key: string): Promise<string | null> {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key: string, value: string): Promise<void> {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain refused to store key "${key}"`);
    }
  },
  async removeItem(key: string): Promise<void> {
    await resetGenericPassword({ service: key });
  },
};
