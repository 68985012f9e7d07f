import { z } from 'zod';

/** Why a function refused a request. Clients branch on this, never on the message. */
export const REFUSAL_REASONS = [
  'invalid_request',
  'invalid_code',
  'no_organisation',
  'rate_limited',
  'sign_in_required',
  'forbidden',
  'not_found',
  'invalid_state',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** The `details` of every HttpsError that the functions throw. */
export const refusalDetailsSchema = z.object({
  reason: z.enum(REFUSAL_REASONS),
});
