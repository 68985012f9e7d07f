import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import path from 'node:path';
import { defineModelResources } from '../../functions/src/modelResources';

/** Each takes long to load, and most functions need none of them. */
const LAZY_PACKAGE_NAMES = [
  '@aws-sdk/client-s3',
  '@aws-sdk/s3-request-presigner',
  'nodemailer',
  'onnxruntime-node',
  'sharp',
  'soundswallower',
];

const models = defineModelResources(path.join(__dirname, '../models'));
const requireInstalled = createRequire(__filename);

function assertLazyLoading(): void {
  requireInstalled('./index.js');
  const loadedPaths = Object.keys(requireInstalled.cache);
  for (const packageName of LAZY_PACKAGE_NAMES) {
    const isLoaded = loadedPaths.some(loadedPath =>
      loadedPath.includes(`/node_modules/${packageName}/`),
    );
    assert(!isLoaded, `lib/index.js loads ${packageName} on every cold start`);
  }
}

async function assertImageAnalysis(): Promise<void> {
  const { default: sharp } = await import('sharp');
  const pipeline = await models.imagePipeline.load();
  const image = sharp({
    create: { width: 1920, height: 1080, channels: 3, background: 'gray' },
  });
  const { preview } = await pipeline.analyzeImage(
    await image.jpeg().toBuffer(),
  );
  assert.equal((await sharp(preview).metadata()).format, 'jpeg');
}

/** `checkFunctions` bundles this file into `lib/` of a standalone installation and runs it there. */
async function probeInstallation(): Promise<void> {
  assertLazyLoading();
  await import('../../functions/src/storage/s3ObjectStore');
  await import('../../functions/src/mail/smtpMailer');
  await models.speechEngine.load();
  await assertImageAnalysis();
  console.log('The functions install and load standalone, with their models.');
}

void probeInstallation();
