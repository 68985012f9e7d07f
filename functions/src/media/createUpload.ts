import type { CallableRequest, SignedUpload, User } from '@kerbline/contract';
import { Refusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import {
  assertSeqInRange,
  readOwnInspection,
} from '../inspections/inspectionDocuments';
import { buildRawKey, JPEG_CONTENT_TYPE } from './objectKeys';

export async function createUpload(
  dependencies: FunctionDependencies,
  member: User,
  { inspectionId, seq, sha256, byteCount }: CallableRequest<'createUpload'>,
): Promise<SignedUpload> {
  const inspection = await readOwnInspection(
    dependencies.firestore,
    member,
    inspectionId,
  );
  if (inspection.uploadedAt !== undefined) {
    throw new Refusal(
      'invalid_state',
      `the upload of inspection ${inspectionId} is already complete`,
    );
  }
  assertSeqInRange(inspection, seq);
  const objectStore = await dependencies.objectStore.load();
  return objectStore.signUpload(buildRawKey(inspection, seq), {
    contentType: JPEG_CONTENT_TYPE,
    byteCount,
    sha256,
  });
}
