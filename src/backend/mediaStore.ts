import type { MediaKey } from '@kerbline/contract';

export interface MediaFile {
  /** Relative to the app's data directory. */
  path: string;
  sha256: string;
  byteCount: number;
}

/** Object storage as the app sees it. Calls reject with a BackendError. */
export interface MediaStore {
  /** A second `put` of the same key is ignored. */
  put(
    key: MediaKey,
    file: MediaFile,
    onProgress: (sentBytes: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Requests the upload URL ahead of `put`, so that the transfer starts without a round trip. */
  preparePut(key: MediaKey, file: MediaFile): void;
  /** A short-lived URL of an attachment or of a survey image's anonymized preview; null when none exists. */
  getPreviewUrl(key: MediaKey): Promise<string | null>;
  remove(key: MediaKey): Promise<void>;
}
