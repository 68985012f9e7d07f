import type { RefusalReason } from '@kerbline/contract';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODE_BY_REASON: Record<RefusalReason, FunctionsErrorCode> = {
  invalid_request: 'invalid-argument',
  invalid_code: 'invalid-argument',
  no_organisation: 'failed-precondition',
  rate_limited: 'resource-exhausted',
  sign_in_required: 'unauthenticated',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  invalid_state: 'failed-precondition',
};

/** A refused request. `message` is logged and sent to the client, so it must hold no secret. */
export class Refusal extends HttpsError {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(ERROR_CODE_BY_REASON[reason], message, { reason });
    this.reason = reason;
  }
}
