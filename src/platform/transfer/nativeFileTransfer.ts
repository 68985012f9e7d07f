import type { FileTransfer } from './fileTransfer';

/** Android has no default timeout. Three 350 kB images fit into this one at 70 kbit/s. */
const TIMEOUT_MS = 120_000;

/**
 * React Native's XMLHttpRequest streams a file from disk. `uploadFiles` of react-native-fs is not
 * used: it cannot abort on Android, and it drops network errors on iOS.
 */
export const nativeFileTransfer: FileTransfer = {
  putFile: ({ url, headers, fileUri, signal, onProgress }) =>
    new Promise((resolve, reject) => {
      if (signal.aborted) {
        reject(new Error('PUT was aborted'));
        return;
      }
      const request = new XMLHttpRequest();
      const abortRequest = (): void => request.abort();
      signal.addEventListener('abort', abortRequest);

      request.open('PUT', url);
      request.timeout = TIMEOUT_MS;
      request.withCredentials = false;
      Object.entries(headers).forEach(([name, value]) =>
        request.setRequestHeader(name, value),
      );
      request.upload.onprogress = event => onProgress(event.loaded);
      request.onload = () =>
        resolve({
          status: request.status,
          etag: request.getResponseHeader('ETag'),
          contentType: request.getResponseHeader('Content-Type'),
        });
      // The native error text can contain the signed URL, so it is not passed on.
      request.onerror = () =>
        reject(new Error('PUT failed without a response'));
      request.onabort = () => reject(new Error('PUT was aborted'));
      request.ontimeout = () =>
        reject(new Error(`PUT exceeded the timeout of ${TIMEOUT_MS} ms`));
      request.onloadend = () =>
        signal.removeEventListener('abort', abortRequest);
      request.send({ uri: fileUri });
    }),
};
