import type { DamageClassName } from '@kerbline/contract';
import {
  clipBox,
  computeArea,
  scaleBox,
  type ImageSize,
  type PixelBox,
  type ScoredBox,
} from '../image/boxes';
import type { ModelTensor } from '../image/onnxSession';
import type { DamageModelSettings } from './damageModelSettings';
import { fuseCandidates, type Candidate } from './fuseCandidates';

/** Anchors under this confidence have no influence on any detection. */
const MIN_CANDIDATE_CONFIDENCE = 0.03;
/** The training labels have one code for potholes and lost surface; size tells them apart. */
export const MAX_POTHOLE_FRAME_FRACTION = 0.04;

export interface DamageDetection extends ScoredBox {
  className: DamageClassName;
  /** The class's validation precision is under 0.25. */
  isPossible: boolean;
}

/** One run of the model on a resized copy of the frame. */
export interface ModelPass {
  inputSize: ImageSize;
  isMirrored: boolean;
  /** `category_scores`, `subtype_scores` and `boxes`, each with one row per anchor. */
  outputs: Record<string, ModelTensor>;
}

function getRow({ data, dims }: ModelTensor, rowIndex: number): Float32Array {
  return data.subarray(rowIndex * dims[1], (rowIndex + 1) * dims[1]);
}

function getFrameBox(
  { inputSize, isMirrored, outputs }: ModelPass,
  anchorIndex: number,
  frameSize: ImageSize,
): PixelBox {
  const [left, top, right, bottom] = getRow(outputs.boxes, anchorIndex);
  const inputBox = {
    x: isMirrored ? inputSize.width - right : left,
    y: top,
    width: right - left,
    height: bottom - top,
  };
  const scaleX = frameSize.width / inputSize.width;
  const scaleY = frameSize.height / inputSize.height;
  return clipBox(scaleBox(inputBox, scaleX, scaleY), frameSize);
}

function findCandidates(
  pass: ModelPass,
  categoryIndex: number,
  frameSize: ImageSize,
): Candidate[] {
  const { data: scores, dims } = pass.outputs.category_scores;
  const [anchorCount, categoryCount] = dims;
  const candidates: Candidate[] = [];
  for (let anchorIndex = 0; anchorIndex < anchorCount; anchorIndex++) {
    const confidence = scores[anchorIndex * categoryCount + categoryIndex];
    if (confidence >= MIN_CANDIDATE_CONFIDENCE) {
      const subtypeScores = getRow(pass.outputs.subtype_scores, anchorIndex);
      candidates.push({
        confidence,
        box: getFrameBox(pass, anchorIndex, frameSize),
        subtypeIndex: subtypeScores.indexOf(Math.max(...subtypeScores)),
      });
    }
  }
  return candidates.filter(({ box }) => computeArea(box) > 0);
}

/** Combines the passes over one frame into detections, with boxes in the pixels of `frameSize`. */
export function decodeDetections(
  passes: readonly ModelPass[],
  frameSize: ImageSize,
  settings: DamageModelSettings,
): DamageDetection[] {
  const maxPotholeArea = MAX_POTHOLE_FRAME_FRACTION * computeArea(frameSize);
  return settings.categories.flatMap(({ name, minConfidence }, index) => {
    function getClassName({ box, subtypeIndex }: Candidate): DamageClassName {
      if (name === 'faded_marking') {
        return settings.markingClassNames[subtypeIndex];
      }
      const isBreakup = name === 'pothole' && computeArea(box) > maxPotholeArea;
      return isBreakup ? 'surface_breakup' : name;
    }

    const candidatesByPass = passes.map(pass =>
      findCandidates(pass, index, frameSize),
    );
    return fuseCandidates(candidatesByPass, minConfidence).map(candidate => {
      const className = getClassName(candidate);
      return {
        className,
        confidence: candidate.confidence,
        box: candidate.box,
        isPossible: settings.possibleClassNames.includes(className),
      };
    });
  });
}
