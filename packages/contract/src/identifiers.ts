import { z } from 'zod';

/** A document id or a segment of an object key. Excludes `/` and `.`, so it cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,63}$/);

/** Unix time in milliseconds. */
export const epochMsSchema = z.number().int().nonnegative();

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);
