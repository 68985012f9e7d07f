import type { MediaKey } from '@kerbline/contract';
import { runAbortable } from '../../src/backend/abort';
import { BackendError } from '../../src/backend/backendError';
import type { MediaFile, MediaStore } from '../../src/backend/mediaStore';
import { formatMediaKey } from '../../src/backend/signedUploader';
import type { FakePlatform } from './createFakePlatform';
import { waitForDelay } from './VirtualClock';

/** `createEncryptedDirectory` gives a temporary one; tests on a virtual clock keep it in memory. */
export interface ObjectDirectory {
  findEntry(key: string): unknown;
  writeObject(
    key: string,
    body: Uint8Array,
    options: { contentType: string; canReplace: false },
  ): Promise<unknown>;
  deleteObject(key: string): Promise<void>;
}

/** A MediaStore that can be told to fail, to answer slowly or to refuse. */
export class FakeMediaStore implements MediaStore {
  /** The next this many calls of `put` fail. */
  remainingFailureCount = 0;
  latencyMs = 0;
  isRefusing = false;
  /** When each call of `put` began. */
  readonly putTimesMs: number[] = [];

  private readonly platform: Pick<FakePlatform, 'clock' | 'files'>;
  private readonly directory: ObjectDirectory;

  constructor(
    platform: Pick<FakePlatform, 'clock' | 'files'>,
    directory: ObjectDirectory,
  ) {
    this.platform = platform;
    this.directory = directory;
  }

  async put(
    key: MediaKey,
    { path }: MediaFile,
    onProgress: (sentBytes: number) => void,
    signal: AbortSignal,
  ): Promise<void> {
    const { clock, files } = this.platform;
    this.putTimesMs.push(clock.now());
    await runAbortable(signal, () => waitForDelay(clock, this.latencyMs));
    const bytes = files.readUri(files.getUri(path));
    if (this.isRefusing || !bytes) {
      throw new BackendError('refused', `simulated refusal of ${path}`);
    }
    if (this.remainingFailureCount > 0) {
      this.remainingFailureCount--;
      throw new BackendError('unavailable', `simulated failure of ${path}`);
    }
    await this.directory.writeObject(formatMediaKey(key), bytes, {
      contentType: 'application/octet-stream',
      canReplace: false,
    });
    onProgress(bytes.length);
  }

  preparePut(): void {}

  async getPreviewUrl(key: MediaKey): Promise<string | null> {
    return this.directory.findEntry(formatMediaKey(key))
      ? `https://media.test/${formatMediaKey(key)}`
      : null;
  }

  remove(key: MediaKey): Promise<void> {
    return this.directory.deleteObject(formatMediaKey(key));
  }
}
