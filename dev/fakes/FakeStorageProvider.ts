import type {
  KeyValueStorage,
  StorageProvider,
} from '../../src/platform/storage/storage';
import { FakeDisk } from './FakeDisk';
import { FakeProcess, createOperationCounts } from './FakeProcess';

const STORAGE_ID_PATTERN = /^[\w.-]+$/;

export class FakeStorageProvider implements StorageProvider {
  /** `writtenByteCount` counts the UTF-16 code units of keys and values. */
  readonly counts = createOperationCounts();

  private readonly disk: FakeDisk;
  private readonly process: FakeProcess;

  constructor(disk = new FakeDisk(), process = new FakeProcess()) {
    this.disk = disk;
    this.process = process;
  }

  openStorage(id: string): KeyValueStorage {
    if (!STORAGE_ID_PATTERN.test(id)) {
      throw new Error(`storage id "${id}" is not a valid file name`);
    }
    return {
      getString: key => {
        this.counts.readCount += 1;
        return this.disk.getValue(id, key);
      },
      set: (key, value) =>
        this.runWrite(key.length + value.length, () =>
          this.disk.setValue(id, key, value),
        ),
      remove: key =>
        this.runWrite(key.length, () => this.disk.removeValue(id, key)),
      getAllKeys: () => {
        const keys = this.disk.listKeys(id);
        this.counts.readCount += Math.max(1, keys.length);
        return keys;
      },
    };
  }

  deleteStorage(id: string): void {
    this.runWrite(0, () => this.disk.removeStorage(id));
  }

  private runWrite(byteCount: number, write: () => void): void {
    this.counts.writeCount += 1;
    this.counts.writtenByteCount += byteCount;
    this.process.runWrite(write);
  }
}
