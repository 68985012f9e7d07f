import type { ImageQuality } from '../grading/findings';
import {
  clipBox,
  roundBoxOutward,
  scaleBox,
  type ImageSize,
  type PixelBox,
} from './boxes';
import { resizeImage, type RgbImage } from './rgbImage';
import { computeLuma, computeQuantile } from './tones';

/** About the resolution at which the damage detector sees a frame. */
const SIDE_PX = 320;
const THUMBNAIL_SIZE = { width: SIDE_PX, height: SIDE_PX };
/** The road ahead, between the horizon and the bonnet, in thumbnail pixels. */
const ROAD_BOX = { x: 64, y: 176, width: 192, height: 112 };
const COARSE_STEP_PX = 4;

const MIN_ROAD_LUMA = 25;
const MAX_ROAD_LUMA = 245;
const MIN_LUMA_RANGE = 32;
const MAX_MASKED_ROAD_FRACTION = 0.8;
const MIN_SHARPNESS = 0.33;

interface QualityMeasures {
  medianRoadLuma: number;
  /** From the 1st to the 99th percentile of the whole frame. */
  lumaRange: number;
  /** 0.25 when every edge is wider than 4 pixels, and 0.71 when every edge is a step. */
  sharpness: number;
}

function listRowStarts({ x, y, height }: PixelBox): number[] {
  return Array.from({ length: height }, (_, row) => (y + row) * SIDE_PX + x);
}

function cropToRoad(thumbnail: Uint8Array): Uint8Array {
  return Buffer.concat(
    listRowStarts(ROAD_BOX).map(start =>
      thumbnail.subarray(start, start + ROAD_BOX.width),
    ),
  );
}

/**
 * The ratio of luma differences over 1 and over 4 pixels, which is independent of contrast.
 * Fourth powers let the strongest edges outweigh sensor noise. `step` is the index distance
 * between neighbours in the measured direction.
 */
function computeSharpness(luma: Uint8Array, step: number): number {
  let fineSum = 0;
  let coarseSum = 1;
  for (let y = 0; y < SIDE_PX - COARSE_STEP_PX; y++) {
    for (let x = 0; x < SIDE_PX - COARSE_STEP_PX; x++) {
      const index = y * SIDE_PX + x;
      const fine = luma[index + step] - luma[index];
      const coarse = luma[index + COARSE_STEP_PX * step] - luma[index];
      fineSum += fine * fine * fine * fine;
      coarseSum += coarse * coarse * coarse * coarse;
    }
  }
  return (fineSum / coarseSum) ** 0.25;
}

function computeMaskedRoadFraction(
  { width, height }: ImageSize,
  masks: readonly PixelBox[],
): number {
  const isMasked = new Uint8Array(SIDE_PX * SIDE_PX);
  for (const mask of masks) {
    const box = clipBox(
      roundBoxOutward(scaleBox(mask, SIDE_PX / width, SIDE_PX / height)),
      THUMBNAIL_SIZE,
    );
    for (const start of listRowStarts(box)) {
      isMasked.fill(1, start, start + box.width);
    }
  }
  const road = cropToRoad(isMasked);
  return road.reduce((sum, value) => sum + value) / road.length;
}

async function measureQuality(image: RgbImage): Promise<QualityMeasures> {
  const luma = computeLuma(await resizeImage(image, THUMBNAIL_SIZE));
  return {
    medianRoadLuma: computeQuantile(cropToRoad(luma), 0.5),
    lumaRange: computeQuantile(luma, 0.99) - computeQuantile(luma, 0.01),
    // Camera shake blurs in one direction only.
    sharpness: Math.min(
      computeSharpness(luma, 1),
      computeSharpness(luma, SIDE_PX),
    ),
  };
}

/** Decides whether an absence of detections in `image`, under `masks`, would mean an undamaged road. */
export async function assessQuality(
  image: RgbImage,
  masks: readonly PixelBox[],
): Promise<ImageQuality> {
  const { medianRoadLuma, lumaRange, sharpness } = await measureQuality(image);
  if (medianRoadLuma < MIN_ROAD_LUMA) {
    return 'dark';
  }
  if (medianRoadLuma > MAX_ROAD_LUMA) {
    return 'overexposed';
  }
  if (
    lumaRange < MIN_LUMA_RANGE ||
    computeMaskedRoadFraction(image, masks) > MAX_MASKED_ROAD_FRACTION
  ) {
    return 'obstructed';
  }
  return sharpness < MIN_SHARPNESS ? 'blurred' : 'usable';
}
