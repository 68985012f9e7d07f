import { mix, sampleFractalNoise, sampleNoise, smoothstep } from './noise';
import {
  computeGroundDepthM,
  computeHaze,
  FOCAL_LENGTH,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  HAZE_COLOR,
  HORIZON_Y,
  LOOP_LENGTH_M,
  projectGroundPoint,
  ROAD_LEFT_M,
  ROAD_RIGHT_M,
} from './projection';
import {
  SURFACE_COLUMN_COUNT,
  SURFACE_ROW_COUNT,
  TEXEL_LENGTH_M,
  TEXEL_WIDTH_M,
} from './roadSurface';
import type { SceneryItem } from './scenery';

const ASPHALT_TINT = [1.02, 1.01, 1];
const GRAVEL_COLOR = [134, 124, 104];
const GRASS_COLOR = [92, 108, 52];
const WHEAT_COLOR = [190, 168, 104];
const PASTURE_COLOR = [114, 138, 66];
/** The share of each channel that a shadow removes; skylight is blue. */
const SHADOW_LOSS = [0.4, 0.36, 0.29];
const SHADOW_OFFSET_M = 2.6;
const SHADOW_RADIUS_M = 3.3;
const VERGE_WIDTH_M = 6;
const MAX_SAMPLE_COUNT = 8;
/** Shadows and stains vary slowly, so they are computed once per this many pixels. */
const SPAN_WIDTH = 4;

/** Averages the texture rows that one pixel row covers, so that distant markings do not alias. */
function sampleSurfaceRow(
  surface: Uint8ClampedArray,
  startM: number,
  lengthM: number,
): Float32Array {
  const values = new Float32Array(SURFACE_COLUMN_COUNT);
  const sampleCount = Math.min(
    MAX_SAMPLE_COUNT,
    Math.ceil(lengthM / TEXEL_LENGTH_M),
  );
  for (let sample = 0; sample < sampleCount; sample++) {
    const positionM = startM + (lengthM * sample) / sampleCount;
    const row = Math.floor(positionM / TEXEL_LENGTH_M) % SURFACE_ROW_COUNT;
    for (let column = 0; column < SURFACE_COLUMN_COUNT; column++) {
      values[column] +=
        surface[row * SURFACE_COLUMN_COUNT + column] / sampleCount;
    }
  }
  return values;
}

function computeShadow(
  trees: SceneryItem[],
  lateralM: number,
  positionM: number,
): number {
  let shadow = 0;
  for (const tree of trees) {
    const radius =
      Math.sqrt(
        (lateralM - tree.lateralM - SHADOW_OFFSET_M) ** 2 +
          (positionM - tree.positionM) ** 2,
      ) /
      (SHADOW_RADIUS_M * tree.scale);
    if (radius < 1.5) {
      const dapple = sampleFractalNoise(lateralM * 2.2, positionM * 1.8, 3);
      const cover = smoothstep(1, 0.7, Math.max(radius, 0.62) + 0.7 * dapple);
      shadow = Math.max(shadow, cover);
    }
  }
  return shadow;
}

/** Brightness factor of wheel tracks, stains and weathering. */
function computeWear(lateralM: number, positionM: number): number {
  return (
    1 -
    0.04 * Math.cos(lateralM * 4.3) +
    0.05 * sampleNoise(lateralM * 5, positionM * 0.12) +
    0.1 * sampleFractalNoise(lateralM * 1.1, positionM * 0.45, 3)
  );
}

function drawGroundRow(
  frame: Uint8ClampedArray,
  surface: Uint8ClampedArray,
  trees: SceneryItem[],
  cameraM: number,
  y: number,
): void {
  const depthM = computeGroundDepthM(y + 0.5);
  const positionM = (cameraM + depthM) % LOOP_LENGTH_M;
  const rowLengthM = computeGroundDepthM(y - 0.5) - depthM;
  const surfaceRow = sampleSurfaceRow(surface, positionM, rowLengthM);
  const centerX = projectGroundPoint(cameraM, 0, depthM).x;
  const nearbyTrees = trees.filter(
    tree => Math.abs(tree.positionM - positionM) < SHADOW_RADIUS_M * 2,
  );
  const haze = computeHaze(Math.min(depthM, 300));
  const grainContrast = 0.02 + 0.62 / depthM;
  // Asphalt reflects more of the sky at a grazing angle.
  const sheen = 26 * smoothstep(3, 40, depthM);
  let shadow = 0;
  let wear = 1;
  for (let x = 0; x < FRAME_WIDTH; x++) {
    const lateralM = ((x - centerX) * depthM) / FOCAL_LENGTH;
    if (x % SPAN_WIDTH === 0) {
      shadow = computeShadow(nearbyTrees, lateralM, positionM);
      wear = computeWear(lateralM, positionM);
    }
    const grain = grainContrast * sampleNoise(lateralM * 130, positionM * 75);
    const outsideM = Math.max(ROAD_LEFT_M - lateralM, lateralM - ROAD_RIGHT_M);
    const column = Math.floor((lateralM - ROAD_LEFT_M) / TEXEL_WIDTH_M);
    const asphalt =
      (surfaceRow[outsideM < -TEXEL_WIDTH_M ? column : 0] + sheen) *
      (1 + grain);
    const isVerge = outsideM > -0.2;
    const roughness = isVerge ? sampleNoise(lateralM * 11, positionM * 3) : 0;
    const gravel = isVerge
      ? smoothstep(-0.12, 0.02, outsideM + 0.06 * roughness)
      : 0;
    const grass = isVerge
      ? smoothstep(0.1, 0.36, outsideM + 0.14 * roughness)
      : 0;
    const fieldColor = lateralM > 0 ? WHEAT_COLOR : PASTURE_COLOR;
    const plantColor = outsideM > VERGE_WIDTH_M ? fieldColor : GRASS_COLOR;
    const vergeLight = 1 + 2.2 * grain + 0.1 * roughness;
    for (let channel = 0; channel < 3; channel++) {
      const verge = mix(GRAVEL_COLOR[channel], plantColor[channel], grass);
      const ground = mix(
        asphalt * ASPHALT_TINT[channel],
        verge * vergeLight,
        gravel,
      );
      frame[(y * FRAME_WIDTH + x) * 3 + channel] = mix(
        ground * wear * (1 - shadow * SHADOW_LOSS[channel]),
        HAZE_COLOR[channel],
        haze,
      );
    }
  }
}

/** Draws the road, verges and fields below the horizon. */
export function drawGround(
  frame: Uint8ClampedArray,
  surface: Uint8ClampedArray,
  trees: SceneryItem[],
  cameraM: number,
): void {
  for (let y = HORIZON_Y + 1; y < FRAME_HEIGHT; y++) {
    drawGroundRow(frame, surface, trees, cameraM, y);
  }
}
