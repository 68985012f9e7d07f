import { openDB, type DBSchema } from 'idb';
import { FakeDisk } from '../../fakes/FakeDisk';

interface DiskSchema extends DBSchema {
  values: {
    key: [string, string];
    value: { storageId: string; key: string; value: string };
  };
  files: { key: string; value: { path: string; bytes: Uint8Array } };
}

/**
 * A disk that is mirrored to IndexedDB, so that it survives a page reload. Disks of other runs are
 * deleted, because the emulator data that they refer to is gone.
 */
export async function openPersistentDisk(runId: string): Promise<FakeDisk> {
  const namePrefix = 'kerbline-disk-';
  const databaseName = namePrefix + runId;
  for (const { name } of await indexedDB.databases()) {
    if (name?.startsWith(namePrefix) && name !== databaseName) {
      indexedDB.deleteDatabase(name);
    }
  }
  const database = await openDB<DiskSchema>(databaseName, 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('values', {
        keyPath: ['storageId', 'key'],
      });
      newDatabase.createObjectStore('files', { keyPath: 'path' });
    },
  });

  const disk = new FakeDisk();
  for (const { storageId, key, value } of await database.getAll('values')) {
    disk.setValue(storageId, key, value);
  }
  for (const { path, bytes } of await database.getAll('files')) {
    disk.setFile(path, bytes);
  }
  disk.observer = {
    onValueChange: (storageId, key, value) =>
      value === undefined
        ? database.delete('values', [storageId, key])
        : database.put('values', { storageId, key, value }),
    onFileChange: (path, bytes) =>
      bytes === undefined
        ? database.delete('files', path)
        : database.put('files', { path, bytes }),
  };
  return disk;
}
