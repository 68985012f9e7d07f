import { mix, sampleFractalNoise, smoothstep } from './noise';
import {
  FOCAL_LENGTH,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  HAZE_COLOR,
  HORIZON_Y,
} from './projection';

const ZENITH_COLOR = [104, 152, 212];
const HILL_COLOR = [146, 166, 180];
const WOOD_COLOR = [106, 128, 124];

/** An RGB frame that holds the clouds, hills and woods above the horizon. */
export function paintSky(): Uint8ClampedArray {
  const frame = new Uint8ClampedArray(FRAME_WIDTH * FRAME_HEIGHT * 3);
  for (let x = 0; x < FRAME_WIDTH; x++) {
    const hillHeight = 26 + 40 * sampleFractalNoise(x / 340, 4.5, 4);
    const woodHeight = 9 + 14 * sampleFractalNoise(x / 46, 9.5, 5);
    for (let y = 0; y <= HORIZON_Y; y++) {
      const height = HORIZON_Y - y;
      // The clouds lie on a horizontal plane, so they shrink towards the horizon.
      const depth = FOCAL_LENGTH / (height + 110);
      const cloudX = (((x - FRAME_WIDTH / 2) * depth) / FOCAL_LENGTH) * 1.7;
      const density = sampleFractalNoise(cloudX + 31, depth * 1.5, 6);
      const cover = smoothstep(-0.08, 0.24, density);
      const cloudBrightness = 250 - 46 * smoothstep(0.12, 0.6, density);
      const haze = Math.exp(-height / 120);
      const hill = smoothstep(1, -1, height - hillHeight);
      const wood = smoothstep(1, -1, height - woodHeight);
      for (let channel = 0; channel < 3; channel++) {
        const sky = mix(
          ZENITH_COLOR[channel],
          cloudBrightness + channel * 2,
          cover,
        );
        const hazySky = mix(sky, HAZE_COLOR[channel] + 22, haze);
        frame[(y * FRAME_WIDTH + x) * 3 + channel] = mix(
          mix(hazySky, HILL_COLOR[channel], hill),
          WOOD_COLOR[channel],
          wood,
        );
      }
    }
  }
  return frame;
}
