import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@kerbline/contract';
import { httpsCallable } from 'firebase/functions';
import { toBackendError } from './backendError';
import type { FirebaseClient } from './firebaseClient';

/** Calls a Cloud Function; rejects with a BackendError. */
export async function callFunction<Name extends CallableName>(
  firebase: FirebaseClient,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  try {
    const callable = httpsCallable<
      CallableRequest<Name>,
      CallableResponse<Name>
    >(firebase.functions, name);
    return (await callable(request)).data;
  } catch (error) {
    throw toBackendError(error);
  }
}
