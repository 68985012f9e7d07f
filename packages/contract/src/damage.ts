/** `damageClass` 1 to 15 is the position in this list. */
export const DAMAGE_CLASS_NAMES = [
  'longitudinal_crack',
  'transverse_crack',
  'alligator_crack',
  'sealed_crack',
  'longitudinal_joint',
  'transverse_joint',
  'pothole',
  'surface_breakup',
  'edge_break',
  'patch',
  'faded_lane_line',
  'faded_crosswalk',
  'faded_stop_line',
  'faded_symbol',
  'manhole_cover',
] as const;
export type DamageClassName = (typeof DAMAGE_CLASS_NAMES)[number];

export function getDamageClass(className: DamageClassName): number {
  return DAMAGE_CLASS_NAMES.indexOf(className) + 1;
}

export function getDamageClassName(damageClass: number): DamageClassName {
  return DAMAGE_CLASS_NAMES[damageClass - 1];
}

/** A box in fractions of the preview's width and height. */
export interface RelativeBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** `inspections/{inspectionId}/damageRatings/{id}`, written by the server. */
export interface DamageRating {
  id: string;
  orgId: string;
  captureId: string;
  seq: number;
  damageClass: number;
  /** 1 (slight) to 5 (severe). */
  severity: number;
  confidence: number;
  /** The class's validation precision is under 0.25, so the rating affects no grade. */
  isPossible: boolean;
  /** Shared by the ratings of one defect that is seen in consecutive images. */
  defectId: string;
  box: RelativeBox;
  lat: number;
  lng: number;
}
