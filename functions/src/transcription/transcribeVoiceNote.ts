import type {
  CallableRequest,
  CallableResponse,
  User,
} from '@kerbline/contract';
import { Refusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { assertVisibleAttachment } from '../media/attachments';
import { decodeWav, InvalidAudioError } from './decodeWav';

function decodeVoiceNote(file: Buffer): Float32Array {
  try {
    return decodeWav(file);
  } catch (error) {
    throw error instanceof InvalidAudioError
      ? new Refusal('invalid_request', error.message)
      : error;
  }
}

export async function transcribeVoiceNote(
  dependencies: FunctionDependencies,
  member: User,
  { key, language }: CallableRequest<'transcribeVoiceNote'>,
): Promise<CallableResponse<'transcribeVoiceNote'>> {
  assertVisibleAttachment(member, key);
  const objectStore = await dependencies.objectStore.load();
  const file = await objectStore.getObject(key);
  if (!file) {
    throw new Refusal('not_found', `attachment ${key} does not exist`);
  }
  const samples = decodeVoiceNote(file);
  const speechEngine = await dependencies.speechEngine.load();
  return { text: await speechEngine.transcribe(samples, language) };
}
