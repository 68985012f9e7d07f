import {
  computeIou,
  suppressNonMaxima,
  type PixelBox,
  type ScoredBox,
} from '../image/boxes';

const MAX_DISTINCT_IOU = 0.3;
const MIN_SUPPORTING_IOU = 0.5;

export interface Candidate extends ScoredBox {
  subtypeIndex: number;
}

function computeSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The confidence-weighted mean of the boxes. */
function averageBoxes(candidates: readonly ScoredBox[]): PixelBox {
  const totalWeight = computeSum(
    candidates.map(({ confidence }) => confidence),
  );
  const averageField = (field: keyof PixelBox): number =>
    computeSum(
      candidates.map(({ box, confidence }) => box[field] * confidence),
    ) / totalWeight;
  return {
    x: averageField('x'),
    y: averageField('y'),
    width: averageField('width'),
    height: averageField('height'),
  };
}

/**
 * Merges one category's candidates into one result per defect. A result's box is the mean of
 * the boxes that support it. Its confidence is the mean of each pass's best, so a defect that
 * only one pass finds scores lower.
 */
export function fuseCandidates(
  candidatesByPass: readonly Candidate[][],
  minConfidence: number,
): Candidate[] {
  const isConfident = ({ confidence }: ScoredBox): boolean =>
    confidence >= minConfidence;
  const maxima = suppressNonMaxima(
    candidatesByPass.flat().filter(isConfident),
    MAX_DISTINCT_IOU,
  );
  const results = maxima.map(maximum => {
    const supportByPass = candidatesByPass.map(candidates =>
      candidates.filter(
        ({ box, confidence }) =>
          confidence <= maximum.confidence &&
          computeIou(box, maximum.box) > MIN_SUPPORTING_IOU,
      ),
    );
    const bestConfidences = supportByPass.map(support =>
      Math.max(0, ...support.map(({ confidence }) => confidence)),
    );
    return {
      subtypeIndex: maximum.subtypeIndex,
      box: averageBoxes(supportByPass.flat()),
      confidence: computeSum(bestConfidences) / bestConfidences.length,
    };
  });
  return results.filter(isConfident);
}
