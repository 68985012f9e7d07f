import {
  DAMAGE_CLASS_NAMES,
  getDamageClassName,
  type AnalysisSummary,
  type DamageClassName,
  type DamageRating,
  type WorkOrderCategory,
  type WorkOrderContent,
  type WorkOrderPriority,
} from '@kerbline/contract';

export const CATEGORY_BY_CLASS: Record<DamageClassName, WorkOrderCategory> = {
  longitudinal_crack: 'crack',
  transverse_crack: 'crack',
  alligator_crack: 'crack',
  sealed_crack: 'crack',
  longitudinal_joint: 'crack',
  transverse_joint: 'crack',
  pothole: 'pothole',
  surface_breakup: 'pothole',
  edge_break: 'pothole',
  patch: 'other',
  faded_lane_line: 'marking',
  faded_crosswalk: 'marking',
  faded_stop_line: 'marking',
  faded_symbol: 'marking',
  manhole_cover: 'drain',
};

const PRIORITY_BY_SEVERITY: WorkOrderPriority[] = [
  'low',
  'low',
  'medium',
  'high',
  'high',
];
/** Missing material endangers traffic, so only it can be urgent. */
const POTHOLE_PRIORITY_BY_SEVERITY: WorkOrderPriority[] = [
  'medium',
  'medium',
  'high',
  'high',
  'urgent',
];

/** The detector reports manhole covers so that they are not taken for potholes. */
export function isDamageClass(className: DamageClassName): boolean {
  return className !== 'manhole_cover';
}

function getImportance({
  damageClass,
  isPossible,
  severity,
}: DamageRating): number {
  return !isPossible && isDamageClass(getDamageClassName(damageClass))
    ? severity
    : 0;
}

/** Most severe first, then the largest box. Possible damage and manhole covers come last. */
export function sortRatings(ratings: readonly DamageRating[]): DamageRating[] {
  return [...ratings].sort(
    (first, second) =>
      getImportance(second) - getImportance(first) ||
      second.box.width * second.box.height - first.box.width * first.box.height,
  );
}

/** A work order's `defectId`. A rating's own is unique only within its inspection. */
export function buildOrderDefectId(
  inspectionId: string,
  { defectId }: DamageRating,
): string {
  return `${inspectionId}_${defectId}`;
}

/** The content of a work order for `rating`, except its title. */
export function buildDamagePrefill(
  inspectionId: string,
  rating: DamageRating,
): Partial<WorkOrderContent> {
  const className = getDamageClassName(rating.damageClass);
  const category = CATEGORY_BY_CLASS[className];
  const priorities =
    category === 'pothole'
      ? POTHOLE_PRIORITY_BY_SEVERITY
      : PRIORITY_BY_SEVERITY;
  return {
    category,
    priority: isDamageClass(className)
      ? priorities[rating.severity - 1]
      : 'medium',
    lat: rating.lat,
    lng: rating.lng,
    captureRef: { inspectionId, seq: rating.seq },
    defectId: buildOrderDefectId(inspectionId, rating),
  };
}

export interface DamageCount {
  className: DamageClassName;
  count: number;
}

/** Most frequent first. */
export function listDamageCounts({
  defectCountByClass,
}: AnalysisSummary): DamageCount[] {
  return DAMAGE_CLASS_NAMES.filter(isDamageClass)
    .map(className => ({
      className,
      count: defectCountByClass[className] ?? 0,
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}
