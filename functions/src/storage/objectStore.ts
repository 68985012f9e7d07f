import type { SignedUpload } from '@kerbline/contract';

export const SIGNED_URL_LIFETIME_S = 900;
/** The page size of a listing, and the most keys that S3 deletes in one request. */
export const MAX_KEYS_PER_REQUEST = 1000;

export interface StoredObject {
  key: string;
  byteCount: number;
  storedAtMs: number;
}

/** The only body that a signed upload accepts. */
export interface UploadDescription {
  contentType: string;
  byteCount: number;
  /** Lower-case hexadecimal. */
  sha256: string;
}

/** Object storage that is encrypted at rest. */
export interface ObjectStore {
  /** The PUT never replaces an object: it answers 412 when `key` exists. */
  signUpload(key: string, upload: UploadDescription): Promise<SignedUpload>;
  signDownload(key: string): Promise<string>;
  /** Creates or replaces the object. */
  putObject(key: string, body: Buffer, contentType: string): Promise<void>;
  /** Returns null when `key` does not exist. */
  getObject(key: string): Promise<Buffer | null>;
  hasObject(key: string): Promise<boolean>;
  /** Yields pages in key order. Objects of a yielded page may be deleted during the iteration. */
  listObjects(prefix: string): AsyncIterable<StoredObject[]>;
  /** Ignores keys that do not exist. */
  deleteObjects(keys: readonly string[]): Promise<void>;
}
