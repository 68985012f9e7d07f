import sharp from 'sharp';
import type { ImageSize } from './boxes';
import type { RgbImage } from './rgbImage';
import { UnreadableImageError } from './unreadableImageError';

const FORMATS: readonly string[] = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 64_000_000;
const MIN_SIDE_PX = 32;
const MAX_ASPECT_RATIO = 4;
/** The long side of the app's frames. A larger image is reduced to it while it is decoded. */
const MAX_DECODED_SIDE_PX = 1920;

export interface DecodedImage {
  /** Upright, in sRGB. */
  image: RgbImage;
  /** The file's size after EXIF rotation. */
  sourceSize: ImageSize;
}

function assertWithinLimits(
  format: string,
  { width, height }: ImageSize,
): void {
  const shortSide = Math.min(width, height);
  if (!FORMATS.includes(format)) {
    throw new Error(`format ${format} is not one of ${FORMATS.join(', ')}`);
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new Error(
      `size ${width}x${height} exceeds the limit of ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  if (shortSide < MIN_SIDE_PX) {
    throw new Error(
      `size ${width}x${height} has a side under ${MIN_SIDE_PX} pixels`,
    );
  }
  if (Math.max(width, height) > MAX_ASPECT_RATIO * shortSide) {
    throw new Error(
      `size ${width}x${height} has an aspect ratio over ${MAX_ASPECT_RATIO}`,
    );
  }
}

/** Throws UnreadableImageError for a corrupt file, another format or a size beyond the limits. */
export async function decodeImage(file: Buffer): Promise<DecodedImage> {
  try {
    // 'error' accepts the harmless header warnings that some phones' encoders cause.
    const decoder = sharp(file, { autoOrient: true, failOn: 'error' });
    const { format, autoOrient: sourceSize } = await decoder.metadata();
    assertWithinLimits(format, sourceSize);
    const { data, info } = await decoder
      .resize(MAX_DECODED_SIDE_PX, MAX_DECODED_SIDE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .removeAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return {
      image: { pixels: data, width: info.width, height: info.height },
      sourceSize,
    };
  } catch (cause) {
    throw new UnreadableImageError((cause as Error).message, { cause });
  }
}
