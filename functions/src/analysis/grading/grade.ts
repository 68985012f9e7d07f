import type { DamageClassName, Segment } from '@kerbline/contract';

/** Loss of material and structural cracking weigh most; repairs and markings least. */
const CLASS_WEIGHTS: Record<DamageClassName, number> = {
  longitudinal_crack: 0.75,
  transverse_crack: 0.75,
  alligator_crack: 1,
  sealed_crack: 0.4,
  longitudinal_joint: 0.4,
  transverse_joint: 0.4,
  pothole: 1.5,
  surface_breakup: 1.5,
  edge_break: 0.75,
  patch: 0.5,
  faded_lane_line: 0.2,
  faded_crosswalk: 0.2,
  faded_stop_line: 0.2,
  faded_symbol: 0.2,
  manhole_cover: 0,
};

const POINTS_BY_SEVERITY = [1, 2, 4, 7, 12];
/** The sum of points that uses 63% of the grade scale, which gives grade 3.5. */
const POINT_SCALE = 10;

export interface GradedDefect {
  className: DamageClassName;
  severity: number;
  isPossible: boolean;
}

export function affectsGrade({ className, isPossible }: GradedDefect): boolean {
  return !isPossible && CLASS_WEIGHTS[className] > 0;
}

function roundGrade(grade: number): number {
  return Math.round(grade * 10) / 10;
}

/** The grade of one segment with `defects`: 1.0 (very good) to 5.0 (very poor). */
export function computeGrade(defects: readonly GradedDefect[]): number {
  const points = defects
    .filter(affectsGrade)
    .reduce(
      (sum, { className, severity }) =>
        sum + CLASS_WEIGHTS[className] * POINTS_BY_SEVERITY[severity - 1],
      0,
    );
  return roundGrade(5 - 4 * Math.exp(-points / POINT_SCALE));
}

/** The length-weighted mean of the rated segments, or null when they have no length. */
export function computeMeanGrade(segments: readonly Segment[]): number | null {
  let ratedLengthM = 0;
  let weightedSum = 0;
  for (const { startM, endM, grade } of segments) {
    if (grade !== null) {
      ratedLengthM += endM - startM;
      weightedSum += (endM - startM) * grade;
    }
  }
  return ratedLengthM === 0 ? null : roundGrade(weightedSum / ratedLengthM);
}
