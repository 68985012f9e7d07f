import { join } from 'node:path';
import { computeArea, type ImageSize } from '../image/boxes';
import { loadOnnxSession } from '../image/onnxSession';
import {
  mirrorImage,
  resizeImage,
  toInterleavedTensor,
  type RgbImage,
} from '../image/rgbImage';
import { readDamageModelSettings } from './damageModelSettings';
import {
  decodeDetections,
  type DamageDetection,
  type ModelPass,
} from './decodeDetections';

/** Passes that differ in scale and orientation make different errors, which fusion averages out. */
const PASS_OPTIONS = [
  { pixelCount: 448 * 448, isMirrored: false },
  { pixelCount: 320 * 320, isMirrored: true },
];
/** The model's largest stride. */
const INPUT_SIDE_MULTIPLE = 32;

export interface DamageDetector {
  /** Boxes are in the pixels of `image`. */
  detectDamage(image: RgbImage): Promise<DamageDetection[]>;
}

/** Keeps the aspect ratio at about `pixelCount` pixels, so every frame shape costs the same. */
export function computeInputSize(
  imageSize: ImageSize,
  pixelCount: number,
): ImageSize {
  const scale = Math.sqrt(pixelCount / computeArea(imageSize));
  const scaleSide = (side: number): number =>
    Math.max(1, Math.round((side * scale) / INPUT_SIDE_MULTIPLE)) *
    INPUT_SIDE_MULTIPLE;
  return {
    width: scaleSide(imageSize.width),
    height: scaleSide(imageSize.height),
  };
}

export async function loadDamageDetector(
  modelDirectory: string,
): Promise<DamageDetector> {
  const [session, settings] = await Promise.all([
    loadOnnxSession(join(modelDirectory, 'damage-detector.onnx')),
    readDamageModelSettings(join(modelDirectory, 'damage-detector.json')),
  ]);
  return {
    async detectDamage(image) {
      const passes: ModelPass[] = [];
      for (const { pixelCount, isMirrored } of PASS_OPTIONS) {
        const inputSize = computeInputSize(image, pixelCount);
        const resized = await resizeImage(image, inputSize);
        const input = isMirrored ? await mirrorImage(resized) : resized;
        const outputs = await session.run(toInterleavedTensor(input));
        passes.push({ inputSize, isMirrored, outputs });
      }
      return decodeDetections(passes, image, settings);
    },
  };
}
