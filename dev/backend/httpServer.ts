import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type OutgoingHttpHeaders,
} from 'node:http';
import { LOOPBACK_HOST } from './addresses';
import { listenOnLoopback } from './ports';

/** Only pages served from this machine, such as the preview, may read responses. */
const LOCAL_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;
/** Longer than any client's, so that the server never closes a connection that is being reused. */
const KEEP_ALIVE_TIMEOUT_MS = 600_000;

export interface HttpReply {
  status: number;
  headers?: OutgoingHttpHeaders;
  body?: Buffer | string;
}

export interface HttpServer {
  url: string;
  stop(): Promise<void>;
}

export function buildJsonReply(value: unknown): HttpReply {
  return {
    status: 200,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(value),
  };
}

function buildCorsHeaders(origin = ''): OutgoingHttpHeaders {
  return LOCAL_ORIGIN_PATTERN.test(origin)
    ? {
        'access-control-allow-origin': origin,
        'access-control-allow-methods': '*',
        'access-control-allow-headers': '*',
        'access-control-expose-headers': 'etag',
      }
    : {};
}

/** Listens on loopback; `port` 0 selects a free port. */
export async function startHttpServer(
  port: number,
  handleRequest: (request: IncomingMessage, url: URL) => Promise<HttpReply>,
): Promise<HttpServer> {
  async function buildReply(request: IncomingMessage): Promise<HttpReply> {
    if (request.method === 'OPTIONS') {
      return { status: 204 };
    }
    try {
      return await handleRequest(
        request,
        new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`),
      );
    } catch (error) {
      return { status: 500, body: String(error) };
    }
  }

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    async (request, response) => {
      const { status, headers, body } = await buildReply(request);
      response
        .writeHead(status, {
          vary: 'origin',
          ...buildCorsHeaders(request.headers.origin),
          ...headers,
        })
        .end(body);
    },
  );
  return {
    url: `http://${LOOPBACK_HOST}:${await listenOnLoopback(server, port)}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
