import { buildSync } from 'esbuild';
import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { FRAME_HEIGHT, FRAME_WIDTH, LOOP_LENGTH_M } from './projection';

const JPEG_QUALITY = 72;

let worker: Worker | undefined;
let latestRequest: Promise<unknown> = Promise.resolve();
const jpegByPosition = new Map<number, Promise<Buffer>>();

/** Under tsx every call to another module passes a getter; in a bundle V8 inlines the per-pixel calls. */
function startWorker(): Worker {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'frameWorker.ts')],
    bundle: true,
    platform: 'node',
    format: 'iife',
    write: false,
  });
  return new Worker(outputFiles[0].text, { eval: true });
}

async function requestPixels(cameraM: number): Promise<Uint8ClampedArray> {
  worker ??= startWorker();
  worker.ref();
  worker.postMessage(cameraM);
  const [pixels] = await once(worker, 'message');
  worker.unref();
  return pixels;
}

async function renderJpeg(cameraM: number): Promise<Buffer> {
  const request = latestRequest.then(() => requestPixels(cameraM));
  latestRequest = request;
  return sharp(await request, {
    raw: { width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 3 },
  })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** The view through the windshield, as JPEG, after `distanceM` on the generated road. */
export function renderFrame(distanceM: number): Promise<Buffer> {
  const cameraM = distanceM % LOOP_LENGTH_M;
  const jpeg = jpegByPosition.get(cameraM) ?? renderJpeg(cameraM);
  jpegByPosition.set(cameraM, jpeg);
  return jpeg;
}
