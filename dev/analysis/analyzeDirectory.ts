import type { DamageClassName } from '@kerbline/contract';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ImageQuality } from '../../functions/src/analysis/grading/findings';
import {
  scaleBox,
  type PixelBox,
} from '../../functions/src/analysis/image/boxes';
import type {
  AnalyzedImage,
  ImagePipeline,
} from '../../functions/src/analysis/image/imagePipeline';
import { StartupError } from '../backend/startupError';

/** Includes formats that the pipeline refuses, so that such a photo is reported and not skipped. */
const IMAGE_FILE_PATTERN =
  /^[^.].*\.(jpe?g|png|webp|hei[cf]|avif|tiff?|bmp|gif)$/i;

/** COCO's order, in source pixels after EXIF rotation. */
export type CocoBox = [x: number, y: number, width: number, height: number];

export interface DetectionRecord {
  fileName: string;
  className: DamageClassName;
  bbox: CocoBox;
  confidence: number;
  isPossible: boolean;
}

export interface QualityRecord {
  fileName: string;
  quality: ImageQuality;
}

/** Each field is written to the JSON file of its name. */
interface Records {
  masks: { fileName: string; bbox: CocoBox }[];
  detections: DetectionRecord[];
  quality: QualityRecord[];
}

export interface DirectoryResult {
  analyzedCount: number;
  failures: { fileName: string; message: string }[];
}

function toCocoBox({ x, y, width, height }: PixelBox): CocoBox {
  return [x, y, width, height];
}

function appendRecords(
  records: Records,
  fileName: string,
  { masks, findings, size }: AnalyzedImage,
): void {
  records.quality.push({ fileName, quality: findings.quality });
  for (const mask of masks) {
    records.masks.push({ fileName, bbox: toCocoBox(mask) });
  }
  for (const { box, ...detection } of findings.detections) {
    const bbox = toCocoBox(scaleBox(box, size.width, size.height));
    records.detections.push({ fileName, ...detection, bbox });
  }
}

/** Writes `previews/`, `masks.json`, `detections.json` and `quality.json`. A bad file stops no other. */
export async function analyzeDirectory(
  pipeline: ImagePipeline,
  imageDirectory: string,
  outputDirectory: string,
): Promise<DirectoryResult> {
  const fileNames = (await readdir(imageDirectory))
    .filter(fileName => IMAGE_FILE_PATTERN.test(fileName))
    .sort();
  if (fileNames.length === 0) {
    throw new StartupError(`${imageDirectory} contains no image files`);
  }
  const previewDirectory = path.resolve(outputDirectory, 'previews');
  if (previewDirectory === path.resolve(imageDirectory)) {
    throw new StartupError(
      `the previews would overwrite the images in ${imageDirectory}`,
    );
  }
  await mkdir(previewDirectory, { recursive: true });

  const records: Records = { masks: [], detections: [], quality: [] };
  const failures: DirectoryResult['failures'] = [];
  for (const fileName of fileNames) {
    try {
      const analyzedImage = await pipeline.analyzeImage(
        await readFile(path.join(imageDirectory, fileName)),
      );
      const previewName = /\.jpe?g$/i.test(fileName)
        ? fileName
        : `${fileName}.jpg`;
      await writeFile(
        path.join(previewDirectory, previewName),
        analyzedImage.preview,
      );
      appendRecords(records, fileName, analyzedImage);
    } catch (error) {
      failures.push({ fileName, message: (error as Error).message });
    }
  }
  for (const [name, values] of Object.entries(records)) {
    await writeFile(
      path.join(outputDirectory, `${name}.json`),
      JSON.stringify(values),
    );
  }
  return { analyzedCount: records.quality.length, failures };
}
