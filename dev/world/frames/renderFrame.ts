import { CAPTURE_INTERVAL_M } from '@kerbline/contract';
import { buildSync, type OutputFile } from 'esbuild';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { createSerialQueue } from '../../../src/utils/serialQueue';
import { FRAME_HEIGHT, FRAME_WIDTH, LOOP_LENGTH_M } from './projection';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../../.dev/frames');
const JPEG_QUALITY = 72;

let bundle: OutputFile | undefined;
let worker: Worker | undefined;
const enqueueRequest = createSerialQueue();
const jpegByPosition = new Map<number, Promise<Buffer>>();

/** Under tsx every call to another module passes a getter; in a bundle V8 inlines the per-pixel calls. */
function getWorkerBundle(): OutputFile {
  bundle ??= buildSync({
    entryPoints: [path.join(__dirname, 'frameWorker.ts')],
    bundle: true,
    platform: 'node',
    format: 'iife',
    write: false,
  }).outputFiles[0];
  return bundle;
}

async function requestPixels(cameraM: number): Promise<Buffer> {
  worker ??= new Worker(getWorkerBundle().text, { eval: true });
  worker.ref();
  worker.postMessage(cameraM);
  const [pixels] = await once(worker, 'message');
  worker.unref();
  return Buffer.from(pixels);
}

/** Frames are cached on disk under the hash of the code that draws them. */
async function loadJpeg(cameraM: number): Promise<Buffer> {
  const directory = path.join(
    CACHE_DIRECTORY,
    encodeURIComponent(getWorkerBundle().hash),
  );
  const filePath = path.join(directory, `${cameraM}.jpg`);
  if (!existsSync(filePath)) {
    const request = enqueueRequest(() => requestPixels(cameraM));
    const raw = {
      width: FRAME_WIDTH,
      height: FRAME_HEIGHT,
      channels: 3,
    } as const;
    const temporaryPath = `${filePath}.${process.pid}`;
    await mkdir(directory, { recursive: true });
    await sharp(await request, { raw })
      .jpeg({ quality: JPEG_QUALITY })
      .toFile(temporaryPath);
    await rename(temporaryPath, filePath);
  }
  return readFile(filePath);
}

/** The view through the windshield, as JPEG, after `distanceM` on the generated road. */
export function renderFrame(distanceM: number): Promise<Buffer> {
  const cameraM = distanceM % LOOP_LENGTH_M;
  const jpeg = jpegByPosition.get(cameraM) ?? loadJpeg(cameraM);
  jpegByPosition.set(cameraM, jpeg);
  return jpeg;
}

/** Renders ahead the frames that the seed uses: one per capture interval. */
export function renderCaptureFrames(): Promise<Buffer[]> {
  const length = LOOP_LENGTH_M / CAPTURE_INTERVAL_M;
  return Promise.all(
    Array.from({ length }, (_, index) =>
      renderFrame(index * CAPTURE_INTERVAL_M),
    ),
  );
}
