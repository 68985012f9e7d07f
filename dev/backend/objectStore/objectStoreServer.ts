import type { IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { computeSha256 } from '../../../functions/src/storage/checksum';
import { MAX_KEYS_PER_REQUEST } from '../../../functions/src/storage/objectStore';
import {
  buildJsonReply,
  startHttpServer,
  type HttpReply,
  type HttpServer,
} from '../httpServer';
import { createEncryptedDirectory } from './encryptedDirectory';
import { CHECKSUM_HEADER, isSignatureValid } from './urlSignature';

export interface ObjectStoreServer extends HttpServer {
  directoryPath: string;
}

/** Serves an encrypted temporary directory through signed URLs, with the status codes of S3. */
export async function startObjectStoreServer(
  port: number,
): Promise<ObjectStoreServer> {
  const directory = await createEncryptedDirectory();

  async function putObject(
    key: string,
    { headers }: IncomingMessage,
    body: Buffer,
  ): Promise<HttpReply> {
    if (headers[CHECKSUM_HEADER] !== computeSha256(body)) {
      return {
        status: 400,
        body: `the body does not match ${CHECKSUM_HEADER}`,
      };
    }
    const entry = await directory.writeObject(key, body, {
      contentType: String(headers['content-type']),
      canReplace: headers['if-none-match'] !== '*',
    });
    return entry
      ? { status: 200, headers: { etag: entry.etag } }
      : { status: 412 };
  }

  async function getObject(
    key: string,
    { method }: IncomingMessage,
  ): Promise<HttpReply> {
    const entry = directory.findEntry(key);
    if (!entry) {
      return { status: 404 };
    }
    return {
      status: 200,
      headers: {
        'content-type': entry.contentType,
        'content-length': entry.byteCount,
        etag: entry.etag,
      },
      body: method === 'HEAD' ? undefined : await directory.readBody(entry),
    };
  }

  function listObjects(query: URLSearchParams): HttpReply {
    const startAfter = query.get('startAfter') ?? '';
    return buildJsonReply(
      directory
        .listEntries(query.get('prefix') ?? '')
        .filter(({ key }) => key > startAfter)
        .slice(0, MAX_KEYS_PER_REQUEST)
        .map(({ key, byteCount, storedAtMs }) => ({
          key,
          byteCount,
          storedAtMs,
        })),
    );
  }

  async function deleteObjects(keys: string[]): Promise<HttpReply> {
    await Promise.all(keys.map(directory.deleteObject));
    return { status: 204 };
  }

  const server = await startHttpServer(port, async (request, url) => {
    const body = await buffer(request);
    if (!isSignatureValid(String(request.method), url, request.headers)) {
      return { status: 403, body: 'the signature is wrong or has expired' };
    }
    const key = url.pathname.slice(1);
    switch (request.method) {
      case 'PUT':
        return putObject(key, request, body);
      case 'DELETE':
        return deleteObjects(JSON.parse(body.toString()));
      default:
        return key === ''
          ? listObjects(url.searchParams)
          : getObject(key, request);
    }
  });

  return {
    url: server.url,
    directoryPath: directory.path,
    async stop() {
      await server.stop();
      await directory.dispose();
    },
  };
}
