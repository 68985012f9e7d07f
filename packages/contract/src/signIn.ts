import { z } from 'zod';
import type { Profile } from './membership';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * 60_000;

/** Accepts capitals and whitespace, as keyboards and pasting produce them. */
export const emailSchema = z
  .string()
  .max(320)
  .transform(text => text.replace(/\s/g, '').toLowerCase())
  .pipe(z.email().max(254));

/** Accepts the spaces and hyphens of a pasted code. */
const signInCodeSchema = z
  .string()
  .max(32)
  .transform(text => text.replace(/[\s-]/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/));

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const requestCodeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
});

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export interface SignInCallables {
  requestCode: {
    request: z.input<typeof requestCodeRequestSchema>;
    response: null;
  };
  verifyCode: {
    request: z.input<typeof verifyCodeRequestSchema>;
    response: { token: string; profile: Profile };
  };
}
