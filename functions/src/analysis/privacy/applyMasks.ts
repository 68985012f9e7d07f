import type { PixelBox } from '../image/boxes';
import { CHANNEL_COUNT, type RgbImage } from '../image/rgbImage';

/** A mask keeps at most 3 x 3 mean colours at any size, too few to recover a face or a plate. */
const CELLS_PER_SIDE = 3;
/** A cell's mean colour is taken from at most 8 x 8 of its pixels. */
const SAMPLES_PER_SIDE = 8;

function splitIntoCells({ x, y, width, height }: PixelBox): PixelBox[] {
  const cellWidth = Math.ceil(width / CELLS_PER_SIDE);
  const cellHeight = Math.ceil(height / CELLS_PER_SIDE);
  const cells: PixelBox[] = [];
  for (let top = 0; top < height; top += cellHeight) {
    for (let left = 0; left < width; left += cellWidth) {
      cells.push({
        x: x + left,
        y: y + top,
        width: Math.min(cellWidth, width - left),
        height: Math.min(cellHeight, height - top),
      });
    }
  }
  return cells;
}

function computeMeanColour(
  { pixels, width }: RgbImage,
  cell: PixelBox,
): Buffer {
  const stepX = Math.ceil(cell.width / SAMPLES_PER_SIDE);
  const stepY = Math.ceil(cell.height / SAMPLES_PER_SIDE);
  const sums = [0, 0, 0];
  let sampleCount = 0;
  for (let y = cell.y; y < cell.y + cell.height; y += stepY) {
    for (let x = cell.x; x < cell.x + cell.width; x += stepX) {
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        sums[channel] += pixels[(y * width + x) * CHANNEL_COUNT + channel];
      }
      sampleCount++;
    }
  }
  return Buffer.from(sums.map(sum => Math.round(sum / sampleCount)));
}

function fillWithMeanColour(image: RgbImage, cell: PixelBox): void {
  const row = Buffer.alloc(
    cell.width * CHANNEL_COUNT,
    computeMeanColour(image, cell),
  );
  for (let y = cell.y; y < cell.y + cell.height; y++) {
    image.pixels.set(row, (y * image.width + cell.x) * CHANNEL_COUNT);
  }
}

/** Returns a copy of `image` in which each of `masks` (integer boxes inside it) is a coarse mosaic. */
export function applyMasks(
  image: RgbImage,
  masks: readonly PixelBox[],
): RgbImage {
  const maskedImage = { ...image, pixels: Buffer.from(image.pixels) };
  for (const cell of masks.flatMap(splitIntoCells)) {
    fillWithMeanColour(maskedImage, cell);
  }
  return maskedImage;
}
