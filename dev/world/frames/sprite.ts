import { mix } from './noise';
import {
  computeHaze,
  FOCAL_LENGTH,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  HAZE_COLOR,
} from './projection';

export type Color = [red: number, green: number, blue: number];

/** RGBA pixels with premultiplied alpha. The origin is the centre of the bottom edge. */
export interface Bitmap {
  width: number;
  height: number;
  pixelsPerMetre: number;
  data: Uint8ClampedArray;
}

/** Mipmap levels, from the largest. */
export type Sprite = Bitmap[];

/** Paints an opaque disc; `x` and `y` are metres right of and above the origin. */
export type PaintDisc = (
  x: number,
  y: number,
  radiusM: number,
  color: Color,
) => void;

export function scaleColor([red, green, blue]: Color, factor: number): Color {
  return [red * factor, green * factor, blue * factor];
}

function halveBitmap(source: Bitmap): Bitmap {
  const width = Math.floor(source.width / 2);
  const height = Math.floor(source.height / 2);
  const data = new Uint8ClampedArray(width * height * 4);
  const stride = source.width * 4;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < 4; channel++) {
        const index = y * 2 * stride + x * 8 + channel;
        data[(y * width + x) * 4 + channel] =
          (source.data[index] +
            source.data[index + 4] +
            source.data[index + stride] +
            source.data[index + stride + 4]) /
          4;
      }
    }
  }
  return { width, height, pixelsPerMetre: source.pixelsPerMetre / 2, data };
}

export function createSprite(
  size: { widthM: number; heightM: number; pixelsPerMetre: number },
  paint: (paintDisc: PaintDisc) => void,
): Sprite {
  const { pixelsPerMetre } = size;
  const width = Math.round(size.widthM * pixelsPerMetre);
  const height = Math.round(size.heightM * pixelsPerMetre);
  const data = new Uint8ClampedArray(width * height * 4);
  paint((xM, yM, radiusM, color) => {
    const centerX = width / 2 + xM * pixelsPerMetre;
    const centerY = height - yM * pixelsPerMetre;
    const radius = radiusM * pixelsPerMetre;
    const endY = Math.min(height, centerY + radius);
    for (let y = Math.max(0, Math.ceil(centerY - radius)); y < endY; y++) {
      const halfChord = Math.sqrt(radius ** 2 - (y - centerY) ** 2);
      const endX = Math.min(width, centerX + halfChord);
      for (let x = Math.max(0, Math.ceil(centerX - halfChord)); x < endX; x++) {
        const index = (y * width + x) * 4;
        data[index] = color[0];
        data[index + 1] = color[1];
        data[index + 2] = color[2];
        data[index + 3] = 255;
      }
    }
  });
  const levels: Sprite = [{ width, height, pixelsPerMetre, data }];
  while (levels[levels.length - 1].width > 8) {
    levels.push(halveBitmap(levels[levels.length - 1]));
  }
  return levels;
}

/** Draws `sprite` upright on the pixel `base`, as it appears from `depthM`. */
export function drawSprite(
  frame: Uint8ClampedArray,
  sprite: Sprite,
  base: { x: number; y: number },
  depthM: number,
  scale: number,
): void {
  const pixelsPerMetre = (FOCAL_LENGTH / depthM) * scale;
  const bitmap =
    sprite.findLast(level => level.pixelsPerMetre >= pixelsPerMetre * 0.8) ??
    sprite[0];
  const { width, height, data } = bitmap;
  const step = bitmap.pixelsPerMetre / pixelsPerMetre;
  const left = base.x - width / 2 / step;
  const top = base.y - height / step;
  const startX = Math.max(0, Math.ceil(left));
  const endX = Math.min(FRAME_WIDTH, left + width / step);
  const endY = Math.min(FRAME_HEIGHT, base.y - 0.01);
  const haze = computeHaze(depthM);
  for (let y = Math.max(0, Math.ceil(top)); y < endY; y++) {
    const sourceRow = Math.floor((y - top) * step) * width;
    for (let x = startX; x < endX; x++) {
      const source = (sourceRow + Math.floor((x - left) * step)) * 4;
      const alpha = data[source + 3] / 255;
      if (alpha > 0) {
        const target = (y * FRAME_WIDTH + x) * 3;
        for (let channel = 0; channel < 3; channel++) {
          frame[target + channel] =
            frame[target + channel] * (1 - alpha) +
            mix(data[source + channel], HAZE_COLOR[channel] * alpha, haze);
        }
      }
    }
  }
}
