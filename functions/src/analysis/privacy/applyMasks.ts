import type { PixelBox } from '../image/boxes';
import { CHANNEL_COUNT, type RgbImage } from '../image/rgbImage';

/** A mask keeps at most 3 x 3 mean colours at any size, too few to recover a face or a plate. */
const CELLS_PER_SIDE = 3;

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

function fillWithMeanColour({ pixels, width }: RgbImage, cell: PixelBox): void {
  const rowByteCount = cell.width * CHANNEL_COUNT;
  const rowOffsets = Array.from(
    { length: cell.height },
    (_, row) => ((cell.y + row) * width + cell.x) * CHANNEL_COUNT,
  );
  let [red, green, blue] = [0, 0, 0];
  for (const start of rowOffsets) {
    for (
      let offset = start;
      offset < start + rowByteCount;
      offset += CHANNEL_COUNT
    ) {
      red += pixels[offset];
      green += pixels[offset + 1];
      blue += pixels[offset + 2];
    }
  }
  const colour = [red, green, blue].map(sum =>
    Math.round(sum / (cell.width * cell.height)),
  );
  const filledRow = Buffer.alloc(rowByteCount, Buffer.from(colour));
  for (const start of rowOffsets) {
    pixels.set(filledRow, start);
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
