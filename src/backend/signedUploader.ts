import {
  buildCaptureId,
  type MediaKey,
  type SignedUpload,
} from '@kerbline/contract';
import type { FileSystem } from '../platform/files/fileSystem';
import type {
  FileTransfer,
  PutFileResponse,
} from '../platform/transfer/fileTransfer';
import { runAbortable } from './abort';
import { BackendError, toBackendError } from './backendError';
import type { MediaFile, MediaStore } from './mediaStore';

/** Bounds the URLs that were requested ahead and never used. */
const MAX_PREPARED_COUNT = 32;
const HTTP_PRECONDITION_FAILED = 412;
/** S3 answers an expired signature with 403; Google Cloud Storage answers with 400. */
const EXPIRED_URL_STATUSES = [400, 403];

export interface SignedUploaderOptions {
  files: Pick<FileSystem, 'getUri'>;
  transfer: FileTransfer;
  signUpload(key: MediaKey, file: MediaFile): Promise<SignedUpload>;
}

export function formatMediaKey(key: MediaKey): string {
  return typeof key === 'string' ? key : buildCaptureId(key);
}

/** A captive portal also answers 200, but with an HTML page. */
function isObjectStored({
  status,
  etag,
  contentType,
}: PutFileResponse): boolean {
  const isSuccess = status >= 200 && status < 300;
  return (
    status === HTTP_PRECONDITION_FAILED ||
    (isSuccess && etag !== null && !contentType?.startsWith('text/html'))
  );
}

/** Sends files to signed URLs. Each URL is used for one attempt. */
export function createSignedUploader({
  files,
  transfer,
  signUpload,
}: SignedUploaderOptions): Pick<MediaStore, 'put' | 'preparePut'> {
  const preparedUploads = new Map<string, Promise<SignedUpload | null>>();

  async function takePreparedUpload(
    key: MediaKey,
  ): Promise<SignedUpload | null> {
    const upload = preparedUploads.get(formatMediaKey(key));
    preparedUploads.delete(formatMediaKey(key));
    return upload ?? null;
  }

  return {
    preparePut(key, file) {
      // After a failure here, `put` requests the URL again and reports the error.
      const upload = signUpload(key, file).catch(() => null);
      preparedUploads.set(formatMediaKey(key), upload);
      if (preparedUploads.size > MAX_PREPARED_COUNT) {
        const [oldestKey] = preparedUploads.keys();
        preparedUploads.delete(oldestKey);
      }
    },

    async put(key, file, onProgress, signal) {
      const sendFile = (upload: SignedUpload): Promise<PutFileResponse> =>
        transfer
          .putFile({
            ...upload,
            fileUri: files.getUri(file.path),
            signal,
            onProgress,
          })
          .catch(error => Promise.reject(toBackendError(error)));

      const prepared = await runAbortable(signal, () =>
        takePreparedUpload(key),
      );
      let response = prepared && (await sendFile(prepared));
      if (!response || EXPIRED_URL_STATUSES.includes(response.status)) {
        response = await sendFile(
          await runAbortable(signal, () => signUpload(key, file)),
        );
      }
      if (!isObjectStored(response)) {
        throw new BackendError(
          'unavailable',
          `PUT of ${formatMediaKey(key)} was not confirmed: status ${response.status}, content type ${response.contentType}`,
        );
      }
    },
  };
}
