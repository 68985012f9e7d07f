import { refusalDetailsSchema, type RefusalReason } from '@kerbline/contract';
import { z } from 'zod';

/**
 * - `unavailable`: no network, a timeout, a rate limit or a server fault. Retry later.
 * - `denied`: no access. Call `Session.verifyMembership` to tell an expired sign-in from a refusal.
 * - `refused`: the request is invalid, so a retry cannot succeed.
 */
export type BackendErrorKind = 'unavailable' | 'denied' | 'refused';

export class BackendError extends Error {
  readonly kind: BackendErrorKind;
  readonly reason: RefusalReason | null;

  constructor(
    kind: BackendErrorKind,
    message: string,
    reason: RefusalReason | null = null,
  ) {
    super(message);
    this.name = 'BackendError';
    this.kind = kind;
    this.reason = reason;
  }
}

const KIND_BY_CODE: Partial<Record<string, BackendErrorKind>> = {
  'permission-denied': 'denied',
  unauthenticated: 'denied',
  'auth/user-disabled': 'denied',
  'auth/user-token-expired': 'denied',
  'auth/invalid-user-token': 'denied',
  'auth/invalid-refresh-token': 'denied',
  'invalid-argument': 'refused',
  'failed-precondition': 'refused',
  'out-of-range': 'refused',
  'already-exists': 'refused',
  'not-found': 'refused',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});

/** Classifies anything that the Firebase SDK throws. An unknown error counts as `unavailable`. */
export function toBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) {
    return error;
  }
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) {
    return new BackendError('unavailable', String(error));
  }
  const kind =
    KIND_BY_CODE[firebaseError.code.replace('functions/', '')] ?? 'unavailable';
  const details = refusalDetailsSchema.safeParse(firebaseError.details).data;
  return new BackendError(kind, firebaseError.message, details?.reason);
}
