import { join } from 'node:path';
import { computeArea, scaleBox, type ImageSize } from '../image/boxes';
import { loadOnnxSession } from '../image/onnxSession';
import {
  resizeImage,
  toInterleavedTensor,
  type RgbImage,
} from '../image/rgbImage';
import { readDamageModelSettings } from './damageModelSettings';
import { decodeDetections, type DamageDetection } from './decodeDetections';

export type { DamageDetection };

const INPUT_PIXEL_COUNT = 384 * 384;
/** The model's largest stride. */
const INPUT_SIDE_MULTIPLE = 32;

export interface DamageDetector {
  /** Boxes are in the pixels of `image`. */
  detectDamage(image: RgbImage): Promise<DamageDetection[]>;
}

/** Keeps the aspect ratio at a constant pixel count, so every frame shape costs the same. */
export function computeInputSize(imageSize: ImageSize): ImageSize {
  const scale = Math.sqrt(INPUT_PIXEL_COUNT / computeArea(imageSize));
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
      const input = await resizeImage(image, computeInputSize(image));
      const outputs = await session.run(toInterleavedTensor(input));
      const scaleX = image.width / input.width;
      const scaleY = image.height / input.height;
      return decodeDetections(outputs, input, settings).map(detection => ({
        ...detection,
        box: scaleBox(detection.box, scaleX, scaleY),
      }));
    },
  };
}
