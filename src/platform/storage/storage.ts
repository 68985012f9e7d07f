/** Synchronous and durable per call. It has no transaction and no prefix scan. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface StorageProvider {
  /** `id` is a file name: letters, digits, `.`, `_` and `-`. */
  openStorage(id: string): KeyValueStorage;
  deleteStorage(id: string): void;
}
