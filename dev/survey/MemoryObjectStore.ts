import type { MediaKey, SignedUpload } from '@kerbline/contract';
import { SIGNED_URL_LIFETIME_S } from '../../functions/src/storage/objectStore';
import { formatMediaKey } from '../../src/backend/signedUploader';
import type { Clock } from '../../src/platform/clock/clock';
import type { PutFileResponse } from '../../src/platform/transfer/fileTransfer';
import { computeBytesSha256 } from '../fakes/FakeFileSystem';
import type { ObjectDirectory } from '../fakes/FakeMediaStore';

/** Object storage without I/O, which answers signed PUTs with the status codes of S3. */
export class MemoryObjectStore implements ObjectDirectory {
  readonly bytesByKey = new Map<string, Uint8Array>();
  urlLifetimeMs = SIGNED_URL_LIFETIME_S * 1000;

  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  findEntry(key: string): Uint8Array | undefined {
    return this.bytesByKey.get(key);
  }

  async writeObject(key: string, bytes: Uint8Array): Promise<void> {
    this.bytesByKey.set(key, this.findEntry(key) ?? bytes);
  }

  async deleteObject(key: string): Promise<void> {
    this.bytesByKey.delete(key);
  }

  signUpload(mediaKey: MediaKey, sha256: string): SignedUpload {
    const key = formatMediaKey(mediaKey);
    const expiresAt = String(this.clock.now() + this.urlLifetimeMs);
    return {
      url: `https://media.test/${key}`,
      headers: { key, sha256, expiresAt },
    };
  }

  receivePut({ headers }: SignedUpload, bytes: Uint8Array): PutFileResponse {
    const rejection = { etag: null, contentType: 'application/xml' };
    if (this.clock.now() > Number(headers.expiresAt)) {
      return { ...rejection, status: 403 };
    }
    if (computeBytesSha256(bytes) !== headers.sha256) {
      return { ...rejection, status: 400 };
    }
    if (this.bytesByKey.has(headers.key)) {
      return { ...rejection, status: 412 };
    }
    this.bytesByKey.set(headers.key, bytes);
    return { status: 200, etag: headers.sha256, contentType: null };
  }
}
