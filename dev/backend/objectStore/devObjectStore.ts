import type { SignedUpload } from '@kerbline/contract';
import { computeSha256 } from '../../../functions/src/storage/checksum';
import {
  MAX_KEYS_PER_REQUEST,
  type ObjectStore,
  type StoredObject,
  type UploadDescription,
} from '../../../functions/src/storage/objectStore';
import { CHECKSUM_HEADER, signUrl } from './urlSignature';

function assertExpectedStatus(response: Response): Response {
  if (!response.ok && response.status !== 404) {
    throw new Error(`the object store answered with status ${response.status}`);
  }
  return response;
}

/** The client of `startObjectStoreServer`. */
export function createDevObjectStore(serverUrl: string): ObjectStore {
  async function sendRequest(
    method: string,
    resource: string,
    body?: string,
  ): Promise<Response> {
    return assertExpectedStatus(
      await fetch(signUrl(method, `${serverUrl}/${resource}`), {
        method,
        body,
      }),
    );
  }

  function signPut(
    key: string,
    { contentType, byteCount, sha256 }: UploadDescription,
    conditions: Record<string, string> = {},
  ): SignedUpload {
    const headers = {
      ...conditions,
      'content-type': contentType,
      [CHECKSUM_HEADER]: sha256,
    };
    return {
      url: signUrl('PUT', `${serverUrl}/${key}`, {
        ...headers,
        'content-length': String(byteCount),
      }),
      headers,
    };
  }

  return {
    signUpload: async (key, upload) =>
      signPut(key, upload, { 'if-none-match': '*' }),
    signDownload: async key => signUrl('GET', `${serverUrl}/${key}`),
    async putObject(key, body, contentType) {
      const { url, headers } = signPut(key, {
        contentType,
        byteCount: body.length,
        sha256: computeSha256(body),
      });
      assertExpectedStatus(
        await fetch(url, {
          method: 'PUT',
          headers,
          body: new Uint8Array(body),
        }),
      );
    },
    async getObject(key) {
      const response = await sendRequest('GET', key);
      return response.ok ? Buffer.from(await response.arrayBuffer()) : null;
    },
    hasObject: async key => (await sendRequest('HEAD', key)).ok,
    async *listObjects(prefix) {
      let page: StoredObject[] = [];
      do {
        const query = new URLSearchParams({
          prefix,
          startAfter: page.at(-1)?.key ?? '',
        });
        page = await (await sendRequest('GET', `?${query}`)).json();
        yield page;
      } while (page.length === MAX_KEYS_PER_REQUEST);
    },
    async deleteObjects(keys) {
      await sendRequest('DELETE', '', JSON.stringify(keys));
    },
  };
}
