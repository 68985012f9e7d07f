import { z } from 'zod';

/** Counts UTF-16 code units, as the security rules do. Zod's own `max` counts code points, and so allows more. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      text => text.length <= maxLength,
      `expected at most ${maxLength} UTF-16 code units`,
    );
}
