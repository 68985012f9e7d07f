import { loadDamageDetector } from '../damage/damageDetector';
import type { DamageFinding, ImageFindings } from '../grading/findings';
import { applyMasks } from '../privacy/applyMasks';
import { loadMaskDetector } from '../privacy/maskDetector';
import { scaleBox, type ImageSize, type PixelBox } from './boxes';
import { decodeImage } from './decodeImage';
import { assessQuality } from './imageQuality';
import { encodeJpeg, type RgbImage } from './rgbImage';

export interface AnalyzedImage {
  /** The anonymized JPEG: upright, without metadata, at most 1920 pixels long. */
  preview: Buffer;
  /** The source's size after EXIF rotation. */
  size: ImageSize;
  /** In the pixels of `size`. */
  masks: PixelBox[];
  findings: ImageFindings;
}

export interface ImagePipeline {
  /** Throws UnreadableImageError when `file` cannot be decoded. */
  analyzeImage(file: Buffer): Promise<AnalyzedImage>;
}

/** Loads the models of `modelDirectory`. Call it once per process. */
export async function loadImagePipeline(
  modelDirectory: string,
): Promise<ImagePipeline> {
  const [detectMasks, damageDetector] = await Promise.all([
    loadMaskDetector(modelDirectory),
    loadDamageDetector(modelDirectory),
  ]);

  async function findDamage(image: RgbImage): Promise<DamageFinding[]> {
    const detections = await damageDetector.detectDamage(image);
    return detections.map(({ className, confidence, isPossible, box }) => ({
      className,
      confidence,
      isPossible,
      box: scaleBox(box, 1 / image.width, 1 / image.height),
    }));
  }

  return {
    async analyzeImage(file) {
      const { image, sourceSize } = await decodeImage(file);
      const masks = await detectMasks(image);
      const quality = await assessQuality(image, masks);
      const anonymizedImage = applyMasks(image, masks);
      return {
        preview: await encodeJpeg(anonymizedImage),
        size: sourceSize,
        masks: masks.map(mask =>
          scaleBox(
            mask,
            sourceSize.width / image.width,
            sourceSize.height / image.height,
          ),
        ),
        findings: {
          quality,
          aspectRatio: image.width / image.height,
          detections:
            quality === 'usable' ? await findDamage(anonymizedImage) : [],
        },
      };
    },
  };
}
