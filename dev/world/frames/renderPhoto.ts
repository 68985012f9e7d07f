import type { WorkOrderCategory } from '@kerbline/contract';
import sharp from 'sharp';
import { renderFrame } from './renderFrame';
import { GUARDRAIL_START_M, SIGN_POSITION_M } from './scenery';

const PHOTO_SIZE = { width: 720, height: 480 };

/** The frame that shows each kind of object, and the corner of the crop around it. */
const CROPS: Record<
  WorkOrderCategory,
  { cameraM: number; left: number; top: number }
> = {
  pothole: { cameraM: 144, left: 200, top: 240 },
  crack: { cameraM: 124, left: 280, top: 240 },
  marking: { cameraM: 184, left: 520, top: 240 },
  sign: { cameraM: SIGN_POSITION_M - 8, left: 560, top: 60 },
  drain: { cameraM: 28, left: 260, top: 240 },
  vegetation: { cameraM: 64, left: 560, top: 60 },
  guardrail: { cameraM: GUARDRAIL_START_M - 4, left: 560, top: 180 },
  other: { cameraM: 0, left: 560, top: 160 },
};

/** A JPEG of the generated road, as a worker would take it for a work order. */
export async function renderPhoto(
  category: WorkOrderCategory,
): Promise<Buffer> {
  const { cameraM, ...corner } = CROPS[category];
  return sharp(await renderFrame(cameraM))
    .extract({ ...corner, ...PHOTO_SIZE })
    .jpeg()
    .toBuffer();
}
