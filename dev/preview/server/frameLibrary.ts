import { CAPTURE_INTERVAL_M } from '@kerbline/contract';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { StartupError } from '../../backend/startupError';
import { LOOP_LENGTH_M } from '../../world/frames/projection';
import { renderFrame } from '../../world/frames/renderFrame';
import type { PreviewConfig } from '../previewApi';

const JPEG_FILE_PATTERN = /^[^.].*\.jpe?g$/i;

export type FrameLibrary = PreviewConfig['frames'] & {
  readFrame(index: number): Promise<Buffer>;
};

export const GENERATED_FRAMES: FrameLibrary = {
  count: LOOP_LENGTH_M,
  spacingM: 1,
  readFrame: renderFrame,
};

/** The JPEG files of `directory` in name order, one per capture interval. */
export async function openImageDirectory(
  directory: string,
): Promise<FrameLibrary> {
  const entries = await readdir(directory).catch((error: Error) => {
    throw new StartupError(`${directory}: ${error.message}`);
  });
  const fileNames = entries
    .filter(name => JPEG_FILE_PATTERN.test(name))
    .sort(new Intl.Collator('en', { numeric: true }).compare);
  if (fileNames.length === 0) {
    throw new StartupError(`${directory}: the directory holds no JPEG file`);
  }
  return {
    count: fileNames.length,
    spacingM: CAPTURE_INTERVAL_M,
    readFrame: index => readFile(path.join(directory, fileNames[index])),
  };
}
