import { z } from 'zod';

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
const relativeBoxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type RelativeBox = z.infer<typeof relativeBoxSchema>;

/** `inspections/{inspectionId}/damageRatings/{id}`, written by the server. */
export const damageRatingSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  captureId: z.string(),
  seq: z.number(),
  damageClass: z.number().int().min(1).max(DAMAGE_CLASS_NAMES.length),
  /** 1 (slight) to 5 (severe). */
  severity: z.number().int().min(1).max(5),
  confidence: z.number(),
  /** The class's validation precision is under 0.25, so the rating affects no grade. */
  isPossible: z.boolean(),
  /** Shared by the ratings of one defect that is seen in consecutive images. */
  defectId: z.string(),
  box: relativeBoxSchema,
  lat: z.number(),
  lng: z.number(),
});
export type DamageRating = z.infer<typeof damageRatingSchema>;
