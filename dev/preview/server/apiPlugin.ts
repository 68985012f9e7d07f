import { idSchema, WORK_ORDER_CATEGORIES } from '@kerbline/contract';
import { randomUUID } from 'node:crypto';
import type { Plugin } from 'vite';
import { z } from 'zod';
import { LOOPBACK_HOST } from '../../backend/addresses';
import type { AdminClient } from '../../backend/adminClient';
import { buildJsonReply, type HttpReply } from '../../backend/httpServer';
import { SEED_ORGANISATIONS } from '../../seed/organisations';
import { editWorkOrderAsWebSystem } from '../../seed/workOrders';
import { renderPhoto } from '../../world/frames/renderPhoto';
import { buildTownGeoJson } from '../../world/townGeoJson';
import type { PreviewConfig } from '../previewApi';
import { GENERATED_FRAMES, type FrameLibrary } from './frameLibrary';

export interface ApiOptions {
  admin: AdminClient;
  frames?: FrameLibrary;
  trace?: PreviewConfig['trace'];
}

type RouteHandler = (query: URLSearchParams) => HttpReply | Promise<HttpReply>;

function buildJpegReply(body: Buffer): HttpReply {
  return { status: 200, headers: { 'content-type': 'image/jpeg' }, body };
}

/** Serves what the preview needs from Node, under `/api`. */
export function createApiPlugin({
  admin,
  frames = GENERATED_FRAMES,
  trace = null,
}: ApiOptions): Plugin {
  const config: PreviewConfig = {
    addresses: admin.addresses,
    runId: randomUUID(),
    frames,
    trace,
  };
  const townReply = buildJsonReply(buildTownGeoJson());
  const frameIndexSchema = z.coerce.number().int().min(0).lt(frames.count);

  const routes: Partial<Record<string, RouteHandler>> = {
    'GET /config': () => buildJsonReply(config),
    'GET /town': () => townReply,
    'GET /frame': query =>
      frames
        .readFrame(frameIndexSchema.parse(query.get('index')))
        .then(buildJpegReply),
    'GET /photo': query =>
      renderPhoto(
        z.enum(WORK_ORDER_CATEGORIES).parse(query.get('category')),
      ).then(buildJpegReply),
    'POST /work-order-edit': async query => {
      const orgId = query.get('orgId');
      const organisation = SEED_ORGANISATIONS.find(({ id }) => id === orgId);
      if (!organisation) {
        throw new Error(`orgId ${orgId} is not a seeded organisation`);
      }
      const workOrderId = idSchema.parse(query.get('workOrderId'));
      await editWorkOrderAsWebSystem(
        admin.firestore,
        workOrderId,
        organisation.members.admin.userId,
      );
      return { status: 204 };
    },
  };

  return {
    name: 'preview-api',
    configureServer({ middlewares }) {
      middlewares.use('/api', async (request, response) => {
        const url = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
        const handleRoute = routes[`${request.method} ${url.pathname}`];
        try {
          const reply = (await handleRoute?.(url.searchParams)) ?? {
            status: 404,
          };
          response.writeHead(reply.status, reply.headers).end(reply.body);
        } catch (error) {
          response
            .writeHead(500, { 'content-type': 'text/plain' })
            .end(String(error));
        }
      });
    },
  };
}
