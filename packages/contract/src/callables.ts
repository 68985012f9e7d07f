import type { MediaCallables } from './media';
import type { SignInCallables } from './signIn';
import type { TranscriptionCallables } from './transcription';
import type { WorkOrderCallables } from './workOrderMutation';

/** The request and response of every callable function, by name. */
export type Callables = SignInCallables &
  MediaCallables &
  WorkOrderCallables &
  TranscriptionCallables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> =
  Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> =
  Callables[Name]['response'];
