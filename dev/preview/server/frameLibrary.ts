import { CAPTURE_INTERVAL_M } from '@kerbline/contract';
import { readFile } from 'node:fs/promises';
import { LOOP_LENGTH_M } from '../../world/frames/projection';
import { renderFrame } from '../../world/frames/renderFrame';
import type { PreviewConfig } from '../previewApi';

export type FrameLibrary = PreviewConfig['frames'] & {
  readFrame(index: number): Promise<Buffer>;
};

export const GENERATED_FRAMES: FrameLibrary = {
  count: LOOP_LENGTH_M,
  spacingM: 1,
  readFrame: renderFrame,
};

/** Shows one JPEG file per capture interval. */
export function createFileFrames(imagePaths: string[]): FrameLibrary {
  return {
    count: imagePaths.length,
    spacingM: CAPTURE_INTERVAL_M,
    readFrame: index => readFile(imagePaths[index]),
  };
}
