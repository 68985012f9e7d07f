import type { RefusalReason } from '@kerbline/contract';
import { toBackendError } from '../../backend/backendError';
import type { Session } from '../auth/session';

/** Returns why the server refused a request, or rethrows `error` when a retry may succeed. */
export async function getRefusalReason(
  error: unknown,
  session: Pick<Session, 'verifyMembership'>,
): Promise<RefusalReason> {
  const { kind, reason } = toBackendError(error);
  if (kind === 'refused') {
    return reason ?? 'invalid_request';
  }
  // A call whose token refresh failed is `sign_in_required` although the membership is current.
  if (
    kind === 'denied' &&
    (await session.verifyMembership()) === 'current' &&
    reason !== 'sign_in_required'
  ) {
    return 'forbidden';
  }
  throw error;
}
