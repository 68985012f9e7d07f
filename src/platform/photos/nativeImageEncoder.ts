import { read } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import { createReader, errors } from 'exifreader/core';
import { jpeg } from 'exifreader/formats';
import { Orientation } from 'exifreader/tags/exif';
import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';

export const MAX_PHOTO_SIDE_PX = 1920;
export const JPEG_QUALITY_PERCENT = 80;
/** An EXIF segment is at most 64 kB long and is among the first of a JPEG file. */
const HEADER_BYTE_COUNT = 128 * 1024;

interface Correction {
  clockwiseDeg: number;
  /** Applied after the rotation. */
  isMirrored: boolean;
}

const NO_CORRECTION: Correction = { clockwiseDeg: 0, isMirrored: false };
const CORRECTION_BY_ORIENTATION: Partial<Record<number, Correction>> = {
  2: { clockwiseDeg: 0, isMirrored: true },
  3: { clockwiseDeg: 180, isMirrored: false },
  4: { clockwiseDeg: 180, isMirrored: true },
  5: { clockwiseDeg: 90, isMirrored: true },
  6: { clockwiseDeg: 90, isMirrored: false },
  7: { clockwiseDeg: 270, isMirrored: true },
  8: { clockwiseDeg: 270, isMirrored: false },
};

async function readCorrection(path: string): Promise<Correction> {
  const header = await read(path, HEADER_BYTE_COUNT, 0, 'base64');
  const reader = createReader({ formats: [jpeg], tags: [Orientation] });
  try {
    const tags = await reader.load(Buffer.from(header, 'base64'));
    const orientation = Number(tags.exif?.Orientation?.value);
    return CORRECTION_BY_ORIENTATION[orientation] ?? NO_CORRECTION;
  } catch (error) {
    if (error instanceof errors.UnsupportedFormatError) {
      return NO_CORRECTION;
    }
    throw error;
  }
}

/** Writes the pixels of an image, upright and without its metadata, to a temporary JPEG file. */
export async function encodeUprightJpeg(sourcePath: string): Promise<string> {
  // Android's decoder ignores the EXIF orientation. iOS applies it when it draws the resized image.
  const { clockwiseDeg, isMirrored } =
    Platform.OS === 'android'
      ? await readCorrection(sourcePath)
      : NO_CORRECTION;
  let image = await Images.loadFromFileAsync(sourcePath);
  const allocatedImages = [image];
  const replaceImage = (result: Image): void => {
    image = result;
    allocatedImages.push(result);
  };

  try {
    const scale = Math.min(
      1,
      MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height),
    );
    replaceImage(
      await image.resizeAsync(
        Math.max(1, Math.round(image.width * scale)),
        Math.max(1, Math.round(image.height * scale)),
      ),
    );
    if (clockwiseDeg !== 0) {
      replaceImage(await image.rotateAsync(clockwiseDeg, false));
    }
    if (isMirrored) {
      replaceImage(await image.mirrorHorizontallyAsync());
    }
    return await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
  } finally {
    // Not earlier: on Android a resize to the same size shares the source's bitmap.
    allocatedImages.forEach(allocatedImage => allocatedImage.dispose());
  }
}
