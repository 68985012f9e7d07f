import { join } from 'node:path';
import type { ImageSize, PixelBox } from '../image/boxes';
import { loadOnnxSession, type ModelTensor } from '../image/onnxSession';
import type { RgbImage } from '../image/rgbImage';
import { toFrameBox, type ModelView } from './modelView';

/** PaddleOCR applies the ImageNet statistics to its planes in BGR order. */
const INPUT_PLANES = [
  { channel: 2, mean: 123.675, deviation: 58.395 },
  { channel: 1, mean: 116.28, deviation: 57.12 },
  { channel: 0, mean: 103.53, deviation: 57.375 },
];
const MIN_PIXEL_PROBABILITY = 0.1;
const MIN_PEAK_PROBABILITY = 0.5;

/** Returns the core of each line of text, about half as high as its letters, in frame pixels. */
export type DetectText = (view: ModelView) => Promise<PixelBox[]>;

function toNormalizedTensor({ pixels, width, height }: RgbImage): ModelTensor {
  const data = new Float32Array(pixels.length);
  const planeCount = INPUT_PLANES.length;
  let index = 0;
  for (const { channel, mean, deviation } of INPUT_PLANES) {
    const scale = 1 / deviation;
    for (let offset = channel; offset < pixels.length; offset += planeCount) {
      data[index++] = (pixels[offset] - mean) * scale;
    }
  }
  return { data, dims: [1, planeCount, height, width] };
}

/** Flood-fills the component at `startIndex` with 0, and returns its bounds. */
function extractComponent(
  probabilities: Float32Array,
  { width, height }: ImageSize,
  startIndex: number,
): PixelBox {
  let [left, top, right, bottom] = [width, height, 0, 0];
  const stack = [startIndex];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (probabilities[index] > MIN_PIXEL_PROBABILITY) {
      const x = index % width;
      const y = (index - x) / width;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = Math.max(bottom, y + 1);
      probabilities[index] = 0;
      stack.push(
        x > 0 ? index - 1 : index,
        x < width - 1 ? index + 1 : index,
        y > 0 ? index - width : index,
        y < height - 1 ? index + width : index,
      );
    }
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the bounds of each component whose peak reaches MIN_PEAK_PROBABILITY. */
function extractComponents(
  probabilities: Float32Array,
  size: ImageSize,
): PixelBox[] {
  const boxes: PixelBox[] = [];
  for (let index = 0; index < probabilities.length; index++) {
    if (probabilities[index] >= MIN_PEAK_PROBABILITY) {
      boxes.push(extractComponent(probabilities, size, index));
    }
  }
  return boxes;
}

/** Loads the PP-OCRv4 detector, whose output is each pixel's probability of being text. */
export async function loadTextDetector(
  modelDirectory: string,
): Promise<DetectText> {
  const session = await loadOnnxSession(
    join(modelDirectory, 'text-detector.onnx'),
  );
  return async view => {
    const [{ data: probabilities }] = Object.values(
      await session.run(toNormalizedTensor(view.image)),
    );
    return extractComponents(probabilities, view.image).map(box =>
      toFrameBox(view, box),
    );
  };
}
