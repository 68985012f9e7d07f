import type { DamageClassName } from '@kerbline/contract';
import type { Footprint } from './footprint';

type Extent = 'lengthM' | 'widthM' | 'areaM2';

/** Each threshold that the extent reaches adds 1 to the minimum severity. */
type SeverityScale = [
  minSeverity: number,
  extent: Extent,
  thresholds: number[],
];

const SEVERITY_SCALES: Record<DamageClassName, SeverityScale> = {
  longitudinal_crack: [1, 'lengthM', [2, 5]],
  transverse_crack: [1, 'widthM', [1.5, 3]],
  alligator_crack: [2, 'areaM2', [2, 6, 15]],
  sealed_crack: [1, 'areaM2', [6]],
  longitudinal_joint: [1, 'lengthM', [5]],
  transverse_joint: [1, 'widthM', [3]],
  pothole: [2, 'widthM', [0.25, 0.5, 1]],
  surface_breakup: [3, 'areaM2', [1, 3]],
  edge_break: [2, 'lengthM', [2, 5]],
  patch: [1, 'areaM2', [6]],
  faded_lane_line: [1, 'lengthM', [2, 5]],
  faded_crosswalk: [2, 'widthM', [3]],
  faded_stop_line: [2, 'widthM', [2]],
  faded_symbol: [1, 'areaM2', [2]],
  manhole_cover: [1, 'areaM2', []],
};

/** 1 (slight) to 5 (severe). */
export function computeSeverity(
  className: DamageClassName,
  { lengthM, widthM }: Footprint,
): number {
  const [minSeverity, extent, thresholds] = SEVERITY_SCALES[className];
  const size = { lengthM, widthM, areaM2: lengthM * widthM }[extent];
  return minSeverity + thresholds.filter(threshold => size >= threshold).length;
}
