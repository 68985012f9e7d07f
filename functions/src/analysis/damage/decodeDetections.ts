import type { DamageClassName } from '@kerbline/contract';
import {
  clipBox,
  computeArea,
  suppressNonMaxima,
  type ImageSize,
  type ScoredBox,
} from '../image/boxes';
import type { ModelTensor } from '../image/onnxSession';
import type { DamageModelSettings } from './damageModelSettings';

const MAX_SAME_CATEGORY_IOU = 0.4;
/** The training labels have one code for potholes and lost surface; size tells them apart. */
const MAX_POTHOLE_FRAME_FRACTION = 0.04;

export interface DamageDetection extends ScoredBox {
  className: DamageClassName;
  /** The class's validation precision is under 0.25. */
  isPossible: boolean;
}

/** `category_scores`, `subtype_scores` and `boxes`, each with one row per anchor. */
type ModelOutputs = Record<string, ModelTensor>;

interface Candidate extends ScoredBox {
  subtypeIndex: number;
}

function getRow({ data, dims }: ModelTensor, rowIndex: number): Float32Array {
  return data.subarray(rowIndex * dims[1], (rowIndex + 1) * dims[1]);
}

function findCandidates(
  outputs: ModelOutputs,
  inputSize: ImageSize,
  categoryIndex: number,
  minConfidence: number,
): Candidate[] {
  const { data: scores, dims } = outputs.category_scores;
  const [anchorCount, categoryCount] = dims;
  const candidates: Candidate[] = [];
  for (let anchorIndex = 0; anchorIndex < anchorCount; anchorIndex++) {
    const confidence = scores[anchorIndex * categoryCount + categoryIndex];
    if (confidence >= minConfidence) {
      const [x, y, right, bottom] = getRow(outputs.boxes, anchorIndex);
      const subtypeScores = getRow(outputs.subtype_scores, anchorIndex);
      candidates.push({
        confidence,
        box: clipBox({ x, y, width: right - x, height: bottom - y }, inputSize),
        subtypeIndex: subtypeScores.indexOf(Math.max(...subtypeScores)),
      });
    }
  }
  return candidates.filter(({ box }) => computeArea(box) > 0);
}

/** Turns the model's outputs into detections, with boxes in the pixels of the model's input. */
export function decodeDetections(
  outputs: ModelOutputs,
  inputSize: ImageSize,
  settings: DamageModelSettings,
): DamageDetection[] {
  const maxPotholeArea = MAX_POTHOLE_FRAME_FRACTION * computeArea(inputSize);
  return settings.categories.flatMap(({ name, minConfidence }, index) => {
    function getClassName({ box, subtypeIndex }: Candidate): DamageClassName {
      if (name === 'faded_marking') {
        return settings.markingClassNames[subtypeIndex];
      }
      const isBreakup = name === 'pothole' && computeArea(box) > maxPotholeArea;
      return isBreakup ? 'surface_breakup' : name;
    }

    const candidates = findCandidates(outputs, inputSize, index, minConfidence);
    return suppressNonMaxima(candidates, MAX_SAME_CATEGORY_IOU).map(
      candidate => {
        const className = getClassName(candidate);
        return {
          className,
          confidence: candidate.confidence,
          box: candidate.box,
          isPossible: settings.possibleClassNames.includes(className),
        };
      },
    );
  });
}
