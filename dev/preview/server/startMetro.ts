import { createDevMiddleware } from '@react-native/dev-middleware';
import { loadConfig, mergeConfig, runServer } from 'metro';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { LOOPBACK_HOST } from '../../backend/addresses';
import type { HttpServer } from '../../backend/httpServer';

/** A debug build asks `/status` before it requests its bundle. */
function answerStatusRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  if (request.url === '/status') {
    response.end('packager-status:running');
  } else {
    next();
  }
}

/**
 * Serves the phone's debug bundle. Unlike `react-native start`, it neither checks for updates nor
 * downloads the standalone debugger: React Native DevTools opens in the browser.
 */
export async function startMetro(port: number): Promise<HttpServer> {
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const config = mergeConfig(await loadConfig(), {
    server: { port },
    // The phone shows bundling progress and errors.
    reporter: { update() {} },
  });
  const { middleware, websocketEndpoints } = createDevMiddleware({
    serverBaseUrl: url,
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });
  const { httpServer } = await runServer(config, {
    host: LOOPBACK_HOST,
    unstable_extraMiddleware: [answerStatusRequest, middleware],
    websocketEndpoints,
  });
  return {
    url,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
