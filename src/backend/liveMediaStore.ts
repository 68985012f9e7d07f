import type { FileSystem } from '../platform/files/fileSystem';
import type { FileTransfer } from '../platform/transfer/fileTransfer';
import { BackendError } from './backendError';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import type { MediaStore } from './mediaStore';
import { createSignedUploader } from './signedUploader';

export interface LiveMediaStoreOptions {
  firebase: FirebaseClient;
  files: FileSystem;
  transfer: FileTransfer;
  /** Which upload and preview URLs the app may use. Defaults to HTTPS only. */
  isUrlAllowed?(url: string): boolean;
}

export function createLiveMediaStore({
  firebase,
  files,
  transfer,
  isUrlAllowed = url => url.startsWith('https://'),
}: LiveMediaStoreOptions): MediaStore {
  function assertUrlAllowed(url: string): void {
    if (!isUrlAllowed(url)) {
      // A signed URL is a credential, so the message names only its scheme.
      throw new BackendError(
        'refused',
        `media URL with scheme "${url.split(':')[0]}" is not allowed`,
      );
    }
  }

  return {
    ...createSignedUploader({
      files,
      transfer,
      async signUpload(key, { sha256, byteCount }) {
        const upload = await (typeof key === 'string'
          ? callFunction(firebase, 'createAttachmentUpload', {
              key,
              sha256,
              byteCount,
            })
          : callFunction(firebase, 'createUpload', {
              ...key,
              sha256,
              byteCount,
            }));
        assertUrlAllowed(upload.url);
        return upload;
      },
    }),
    async getPreviewUrl(key) {
      const { url } = await callFunction(firebase, 'getPreviewUrl', { key });
      if (url !== null) {
        assertUrlAllowed(url);
      }
      return url;
    },
    async remove(key) {
      await callFunction(firebase, 'removeMedia', { key });
    },
  };
}
