import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils';
import type {
  FileEntry,
  FileSystem,
} from '../../src/platform/files/fileSystem';
import { FakeDisk } from './FakeDisk';
import {
  createPendingPromise,
  FakeProcess,
  createOperationCounts,
} from './FakeProcess';

/** Gives a URI that the host can display, such as an object URL in a browser. */
export type CreateFileUri = (path: string, bytes: Uint8Array) => string;

const sha256ByBytes = new WeakMap<Uint8Array, string>();

export function computeBytesSha256(bytes: Uint8Array): string {
  const hash = sha256ByBytes.get(bytes) ?? bytesToHex(sha256(bytes));
  sha256ByBytes.set(bytes, hash);
  return hash;
}

export class FakeFileSystem implements FileSystem {
  readonly counts = createOperationCounts();

  private readonly disk: FakeDisk;
  private readonly process: FakeProcess;
  private readonly createFileUri?: CreateFileUri;
  private readonly pathByCustomUri = new Map<string, string>();

  constructor(
    disk = new FakeDisk(),
    process = new FakeProcess(),
    createFileUri?: CreateFileUri,
  ) {
    this.disk = disk;
    this.process = process;
    this.createFileUri = createFileUri;
  }

  importFile(temporaryPath: string, path: string): Promise<void> {
    return this.runWrite(() => {
      const bytes = this.disk.temporaryFiles.get(temporaryPath);
      if (!bytes) {
        throw new Error(`ENOENT: temporaryPath ${temporaryPath} is missing`);
      }
      this.storeFile(path, bytes);
      this.disk.temporaryFiles.delete(temporaryPath);
    });
  }

  removeTemporaryFile(temporaryPath: string): Promise<void> {
    return this.runWrite(() => this.disk.temporaryFiles.delete(temporaryPath));
  }

  writeTextFile(path: string, text: string): Promise<void> {
    return this.runWrite(() => this.storeFile(path, utf8ToBytes(text)));
  }

  remove(path: string): Promise<void> {
    return this.runWrite(() => this.disk.removePath(path));
  }

  getByteCount(path: string): Promise<number | null> {
    return this.runRead(() => this.disk.getFile(path)?.length ?? null);
  }

  computeSha256(path: string): Promise<string> {
    return this.runRead(() => {
      const bytes = this.disk.getFile(path);
      if (!bytes) {
        throw new Error(`ENOENT: path ${path} is missing`);
      }
      return computeBytesSha256(bytes);
    });
  }

  listDirectory(path: string): Promise<FileEntry[]> {
    return this.runRead(() => {
      const entries = this.disk.listDirectory(path);
      this.counts.readCount += Math.max(0, entries.length - 1);
      return entries;
    });
  }

  getFreeBytes(): Promise<number> {
    return this.runRead(() => this.disk.freeBytes);
  }

  getUri(path: string): string {
    const bytes = this.createFileUri && this.disk.getFile(path);
    if (!this.createFileUri || !bytes) {
      return `${this.disk.dataDirectoryUri}/${path}`;
    }
    const uri = this.createFileUri(path, bytes);
    this.pathByCustomUri.set(uri, path);
    return uri;
  }

  /** The contents behind a URI from `getUri`; undefined when the file or its directory is gone. */
  readUri(uri: string): Uint8Array | undefined {
    const prefix = `${this.disk.dataDirectoryUri}/`;
    const path = uri.startsWith(prefix)
      ? uri.slice(prefix.length)
      : this.pathByCustomUri.get(uri);
    return path === undefined ? undefined : this.disk.getFile(path);
  }

  private storeFile(path: string, bytes: Uint8Array): void {
    if (bytes.length > this.disk.freeBytes) {
      throw new Error(
        `ENOSPC: byteCount ${bytes.length} exceeds freeBytes ${this.disk.freeBytes}`,
      );
    }
    this.counts.writtenByteCount += bytes.length;
    this.disk.setFile(path, bytes);
  }

  private async runRead<Result>(read: () => Result): Promise<Result> {
    this.counts.readCount += 1;
    return this.process.isKilled ? createPendingPromise() : read();
  }

  private async runWrite(write: () => void): Promise<void> {
    this.counts.writeCount += 1;
    this.process.runWrite(write);
    if (this.process.isKilled) {
      await createPendingPromise();
    }
  }
}
