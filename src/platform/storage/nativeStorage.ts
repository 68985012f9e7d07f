import { DocumentDirectoryPath, readDir } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';
import { createNoBackupDirectory } from '../files/nativeFileSystem';
import { nativeKeychain } from './nativeKeychain';
import type { StorageProvider } from './storage';

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** MMKV's default directory. `deleteMMKV` takes no path, so it cannot delete from any other. */
const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;
const PENDING_DELETIONS_ID = 'pendingDeletions';
const KEYCHAIN_KEY = 'storageEncryptionKey';
/** Encodes to 32 base64 characters, the longest key that AES-256 accepts. */
const KEY_BYTE_COUNT = 24;

async function loadEncryptionKey(): Promise<string> {
  const storedKey = await nativeKeychain.getItem(KEYCHAIN_KEY);
  if (storedKey !== null) {
    return storedKey;
  }
  // MMKV discards a file that it cannot decrypt, so a new key must never meet old data.
  const fileCount = (await readDir(STORAGE_DIRECTORY)).length;
  if (fileCount > 0) {
    throw new Error(
      `keychain has no ${KEYCHAIN_KEY}, but encrypted storage exists (fileCount ${fileCount})`,
    );
  }
  const key = Buffer.from(
    crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)),
  ).toString('base64');
  await nativeKeychain.setItem(KEYCHAIN_KEY, key);
  return key;
}

export async function createNativeStorage(): Promise<StorageProvider> {
  await createNoBackupDirectory(STORAGE_DIRECTORY);
  const encryptionKey = await loadEncryptionKey();
  const instances = new Map<string, MMKV>();

  function openInstance(id: string): MMKV {
    const instance =
      instances.get(id) ??
      createMMKV({
        id,
        encryptionKey,
        encryptionType: 'AES-256',
        recoveryStrategy: 'recover-on-error',
      });
    instances.set(id, instance);
    return instance;
  }

  // `deleteMMKV` frees the native object, but the library's AppState listeners keep calling it.
  // An open instance is therefore emptied at once, and its files are deleted at the next launch.
  const pendingDeletions = openInstance(PENDING_DELETIONS_ID);
  pendingDeletions.getAllKeys().forEach(id => deleteMMKV(id));
  pendingDeletions.clearAll();

  return {
    openStorage(id) {
      const instance = openInstance(id);
      return {
        getString: key => instance.getString(key),
        set(key, value) {
          pendingDeletions.remove(id);
          instance.set(key, value);
        },
        remove(key) {
          instance.remove(key);
        },
        getAllKeys: () => instance.getAllKeys(),
      };
    },
    deleteStorage(id) {
      const instance = instances.get(id);
      if (instance) {
        instance.clearAll();
        pendingDeletions.set(id, true);
      } else {
        deleteMMKV(id);
      }
    },
  };
}
