import { createAdminClient } from '../backend/adminClient';
import { startBackend } from '../backend/startBackend';
import { reportScriptError, StartupError } from '../backend/startupError';
import { openImageDirectory } from '../preview/server/frameLibrary';
import {
  runWithCleanup,
  type AddCleanup,
} from '../preview/server/runWithCleanup';
import { runInspection } from '../survey/runInspection';
import { readTrace } from '../traces/readTrace';

/** The drive runs on a virtual clock, which cannot wait for the disk. */
async function readImages(directory: string): Promise<Uint8Array[]> {
  const frames = await openImageDirectory(directory);
  const images: Uint8Array[] = [];
  while (images.length < frames.count) {
    images.push(await frames.readFrame(images.length));
  }
  return images;
}

async function printInspectionResult(addCleanup: AddCleanup): Promise<void> {
  const [tracePath, imageDirectory, ...extraArguments] = process.argv.slice(2);
  if (!imageDirectory || extraArguments.length > 0) {
    throw new StartupError('Usage: run-inspection TRACE.csv IMAGE_DIRECTORY');
  }
  const fixes = await readTrace(tracePath);
  const images = await readImages(imageDirectory);

  console.error('Starting the emulators…');
  const backend = await startBackend({ ports: 'free' });
  addCleanup(backend.stop);
  const admin = createAdminClient(backend.addresses);
  addCleanup(admin.close);

  const result = await runInspection(admin, {
    fixes,
    images,
    onStatusChange: ({ imageCount, status }) =>
      console.error(`${imageCount} images: ${status}`),
  });
  console.log(JSON.stringify(result));
  process.exitCode = result.status === 'analyzed' ? 0 : 1;
}

runWithCleanup(printInspectionResult).catch(reportScriptError);
