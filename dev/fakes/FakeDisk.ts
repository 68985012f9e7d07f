import type { FileEntry } from '../../src/platform/files/fileSystem';

const DEFAULT_FREE_BYTES = 27e9;

type Directory = Map<string, Directory | Uint8Array>;

/** Receives every change, so that the contents can be mirrored to a durable store. */
export interface DiskObserver {
  /** `value` is undefined for a removed key. */
  onValueChange(storageId: string, key: string, value?: string): void;
  /** `bytes` is undefined for a removed file. */
  onFileChange(path: string, bytes?: Uint8Array): void;
}

function splitPath(path: string): string[] {
  return path.split('/').filter(name => name !== '');
}

/**
 * The phone's flash memory, which outlives the app's process. Direct calls are neither counted
 * nor subject to faults, so tests use them to arrange and to assert.
 */
export class FakeDisk {
  /** Falls and rises as files are written and removed. */
  freeBytes = DEFAULT_FREE_BYTES;
  observer: DiskObserver | null = null;
  readonly temporaryFiles = new Map<string, Uint8Array>();

  private readonly storages = new Map<string, Map<string, string>>();
  private readonly root: Directory = new Map();
  private containerIndex = 0;
  private temporaryFileCount = 0;

  get dataDirectoryUri(): string {
    return `file:///container-${this.containerIndex}/data`;
  }

  /** Invalidates every file URI given out so far, as an iOS app update does. */
  moveDataDirectory(): void {
    this.containerIndex += 1;
  }

  listStorageIds(): string[] {
    return [...this.storages.keys()];
  }

  listKeys(storageId: string): string[] {
    return [...(this.storages.get(storageId)?.keys() ?? [])];
  }

  getValue(storageId: string, key: string): string | undefined {
    return this.storages.get(storageId)?.get(key);
  }

  setValue(storageId: string, key: string, value: string): void {
    const values = this.storages.get(storageId) ?? new Map<string, string>();
    this.storages.set(storageId, values.set(key, value));
    this.observer?.onValueChange(storageId, key, value);
  }

  removeValue(storageId: string, key: string): void {
    this.storages.get(storageId)?.delete(key);
    this.observer?.onValueChange(storageId, key);
  }

  removeStorage(storageId: string): void {
    this.listKeys(storageId).forEach(key => this.removeValue(storageId, key));
    this.storages.delete(storageId);
  }

  /** Returns the absolute path of the new file. */
  addTemporaryFile(bytes: Uint8Array, extension: string): string {
    this.temporaryFileCount += 1;
    const temporaryPath = `/cache/${this.temporaryFileCount}.${extension}`;
    this.temporaryFiles.set(temporaryPath, bytes);
    return temporaryPath;
  }

  getFile(path: string): Uint8Array | undefined {
    const entry = this.findEntry(splitPath(path));
    return entry instanceof Map ? undefined : entry;
  }

  setFile(path: string, bytes: Uint8Array): void {
    const names = splitPath(path);
    const directory = names.slice(0, -1).reduce((parent, name) => {
      const entry = parent.get(name);
      const child: Directory = entry instanceof Map ? entry : new Map();
      parent.set(name, child);
      return child;
    }, this.root);
    this.freeBytes += (this.getFile(path)?.length ?? 0) - bytes.length;
    directory.set(names[names.length - 1], bytes);
    this.observer?.onFileChange(path, bytes);
  }

  /** Removes a file or a directory tree. */
  removePath(path: string): void {
    for (const filePath of this.listFilePaths(path)) {
      this.freeBytes += this.getFile(filePath)?.length ?? 0;
      this.observer?.onFileChange(filePath);
    }
    const names = splitPath(path);
    const parent = this.findEntry(names.slice(0, -1));
    if (parent instanceof Map) {
      parent.delete(names[names.length - 1]);
    }
  }

  listDirectory(path: string): FileEntry[] {
    const directory = this.findEntry(splitPath(path));
    if (!(directory instanceof Map)) {
      return [];
    }
    return [...directory].map(([name, entry]) =>
      entry instanceof Map
        ? { name, byteCount: 0, isDirectory: true }
        : { name, byteCount: entry.length, isDirectory: false },
    );
  }

  /** The paths of all files at or below `path`. */
  listFilePaths(path = ''): string[] {
    const names = splitPath(path);
    const entry = this.findEntry(names);
    if (!(entry instanceof Map)) {
      return entry ? [path] : [];
    }
    return [...entry.keys()].flatMap(name =>
      this.listFilePaths([...names, name].join('/')),
    );
  }

  private findEntry(names: string[]): Directory | Uint8Array | undefined {
    let entry: Directory | Uint8Array | undefined = this.root;
    for (const name of names) {
      entry = entry instanceof Map ? entry.get(name) : undefined;
    }
    return entry;
  }
}
