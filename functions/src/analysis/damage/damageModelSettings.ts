import { readFile } from 'node:fs/promises';
import { DAMAGE_CLASS_NAMES } from '@kerbline/contract';
import { z } from 'zod';

const classNameSchema = z.enum(DAMAGE_CLASS_NAMES);

const settingsSchema = z.object({
  formatVersion: z.literal(1),
  /** The columns of the model's `category_scores`, in order. */
  categories: z.array(
    z.object({
      name: classNameSchema.or(z.literal('faded_marking')),
      minConfidence: z.number().gt(0).lt(1),
    }),
  ),
  /** The columns of the model's `subtype_scores`, which split `faded_marking`. */
  markingClassNames: z.array(classNameSchema),
  /** Classes whose validation precision is under 0.25. */
  possibleClassNames: z.array(classNameSchema),
});

/** The content of `damage-detector.json`, which `training/` calibrates for each model. */
export type DamageModelSettings = z.infer<typeof settingsSchema>;

export async function readDamageModelSettings(
  path: string,
): Promise<DamageModelSettings> {
  return settingsSchema.parse(JSON.parse(await readFile(path, 'utf8')));
}
