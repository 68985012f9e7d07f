import {
  documentDirectory,
  keychainEntries,
  turboModules,
} from '../../../__tests__/nativeModules';
import { writeFileSync } from 'node:fs';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { createNativeStorage } from './nativeStorage';

const keychain = turboModules.RNKeychainManager;

test('encrypts with the same 32-character key on every launch', async () => {
  (await createNativeStorage()).openStorage('device');
  (await createNativeStorage()).openStorage('device');
  const keys = new Set(
    createMMKV.mock.calls.map(([config]) => config.encryptionKey),
  );
  expect([...keys]).toEqual([expect.stringMatching(/^[\w+/]{32}$/)]);
});

test('keeps the key on this device and readable without authentication', async () => {
  await createNativeStorage();
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('creates no key after a keychain read error', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('locked'),
  );
  await expect(createNativeStorage()).rejects.toThrow('locked');
  expect(keychainEntries.size).toBe(0);
});

test('refuses to open existing data whose key is gone', async () => {
  await createNativeStorage();
  writeFileSync(`${documentDirectory}/mmkv/device`, 'ciphertext');
  keychainEntries.clear();
  await expect(createNativeStorage()).rejects.toThrow(
    'encrypted storage exists',
  );
});

test('empties an open storage without freeing its native object', async () => {
  const provider = await createNativeStorage();
  provider.openStorage('captures').set('0', 'a');
  provider.deleteStorage('captures');
  expect(provider.openStorage('captures').getAllKeys()).toEqual([]);
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('deletes the files of an emptied storage at the next launch', async () => {
  const provider = await createNativeStorage();
  provider.openStorage('captures');
  provider.deleteStorage('captures');
  await createNativeStorage();
  expect(deleteMMKV).toHaveBeenCalledWith('captures');
});

test('keeps a storage that was written again after its deletion', async () => {
  const provider = await createNativeStorage();
  const storage = provider.openStorage('orders');
  provider.deleteStorage('orders');
  storage.set('0', 'a');
  expect(
    (await createNativeStorage()).openStorage('orders').getString('0'),
  ).toBe('a');
});
