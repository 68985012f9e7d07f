import sharp, { type Sharp } from 'sharp';
import type { ImageSize, PixelBox } from './boxes';
import type { ModelTensor } from './onnxSession';

export const CHANNEL_COUNT = 3;

/** Interleaved 8-bit RGB, row by row. */
export interface RgbImage extends ImageSize {
  pixels: Buffer;
}

function createSharp({ pixels, width, height }: RgbImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/**
 * Stretches `region` of `image` (integer coordinates; by default all of it) to `size`.
 * The linear kernel matches the resampling that the models were trained with.
 */
export async function resizeImage(
  image: RgbImage,
  { width, height }: ImageSize,
  region: PixelBox = { x: 0, y: 0, width: image.width, height: image.height },
): Promise<RgbImage> {
  const pixels = await createSharp(image)
    .extract({
      left: region.x,
      top: region.y,
      width: region.width,
      height: region.height,
    })
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer();
  return { pixels, width, height };
}

/** Flips `image` left to right. */
export async function mirrorImage(image: RgbImage): Promise<RgbImage> {
  return { ...image, pixels: await createSharp(image).flop().raw().toBuffer() };
}

/** Encodes `image` as a JPEG without metadata. */
export function encodeJpeg(image: RgbImage): Promise<Buffer> {
  return createSharp(image).jpeg({ quality: 80 }).toBuffer();
}

/** uint8 [1, height, width, 3] that shares the image's memory, for a model that normalizes its own input. */
export function toInterleavedTensor({
  pixels,
  width,
  height,
}: RgbImage): ModelTensor<Uint8Array> {
  return { data: pixels, dims: [1, height, width, CHANNEL_COUNT] };
}
