import { CHANNEL_COUNT, type RgbImage } from './rgbImage';

const MAX_LEVEL = 255;

/** One BT.601 luma value per pixel. */
export function computeLuma({ pixels }: RgbImage): Uint8Array {
  const luma = new Uint8Array(pixels.length / CHANNEL_COUNT);
  for (let index = 0, offset = 0; index < luma.length; index++) {
    luma[index] =
      (77 * pixels[offset++] + 150 * pixels[offset++] + 29 * pixels[offset++]) /
      256;
  }
  return luma;
}

/** Counts every `step`-th of `levels`, from `startIndex`. */
function buildHistogram(
  levels: Uint8Array,
  startIndex = 0,
  step = 1,
): Uint32Array {
  const histogram = new Uint32Array(MAX_LEVEL + 1);
  for (let index = startIndex; index < levels.length; index += step) {
    histogram[levels[index]]++;
  }
  return histogram;
}

/** The lowest level that `fraction` of `levels` do not exceed. */
export function computeQuantile(levels: Uint8Array, fraction: number): number {
  let cumulativeCount = 0;
  return buildHistogram(levels).findIndex(count => {
    cumulativeCount += count;
    return cumulativeCount >= fraction * levels.length;
  });
}

export function convertToGrey(image: RgbImage): RgbImage {
  const luma = computeLuma(image);
  const pixels = Buffer.alloc(image.pixels.length);
  for (let index = 0, offset = 0; index < luma.length; index++) {
    pixels[offset++] = pixels[offset++] = pixels[offset++] = luma[index];
  }
  return { ...image, pixels };
}

/** Moves each channel halfway to a flat histogram, which lifts shadows and weakens a colour cast. */
export function equalizeChannels(image: RgbImage): RgbImage {
  const pixels = Buffer.from(image.pixels);
  const step = CHANNEL_COUNT;
  for (let channel = 0; channel < step; channel++) {
    let cumulativeCount = 0;
    const lookupTable = buildHistogram(pixels, channel, step).map(
      (count, level) => {
        const rank =
          (cumulativeCount + count / 2) / (image.width * image.height);
        cumulativeCount += count;
        return Math.round((level + MAX_LEVEL * rank) / 2);
      },
    );
    for (let offset = channel; offset < pixels.length; offset += step) {
      pixels[offset] = lookupTable[pixels[offset]];
    }
  }
  return { ...image, pixels };
}
