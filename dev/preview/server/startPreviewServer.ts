import path from 'node:path';
import { LOOPBACK_HOST } from '../../backend/addresses';
import type { HttpServer } from '../../backend/httpServer';
import { createApiPlugin, type ApiOptions } from './apiPlugin';

export interface PreviewServerOptions extends ApiOptions {
  /** 0 selects a free port. */
  port: number;
  hasHotReload: boolean;
}

export async function startPreviewServer({
  port,
  hasHotReload,
  ...apiOptions
}: PreviewServerOptions): Promise<HttpServer> {
  // Vite is an ES module, and the scripts run as CommonJS.
  const { createServer } = await import('vite');
  const ownListeners = process.listeners('SIGTERM');
  const server = await createServer({
    root: path.resolve(__dirname, '..'),
    plugins: [createApiPlugin(apiOptions)],
    server: {
      host: LOOPBACK_HOST,
      port,
      strictPort: port !== 0,
      hmr: hasHotReload,
    },
  });
  // Vite's SIGTERM listener would exit the process before the backend is cleaned up.
  process
    .listeners('SIGTERM')
    .filter(listener => !ownListeners.includes(listener))
    .forEach(listener => process.off('SIGTERM', listener));
  await server.listen();
  return {
    url: new URL(String(server.resolvedUrls?.local[0])).origin,
    stop: () => server.close(),
  };
}
