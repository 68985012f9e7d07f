import type {
  CallableRequest,
  CallableResponse,
  MediaKey,
  User,
} from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import type { FunctionDependencies } from '../dependencies';
import { readVisibleInspection } from '../inspections/inspectionDocuments';
import { assertVisibleAttachment } from './attachments';
import { buildPreviewKey } from './objectKeys';
import { isPreviewWithdrawn } from './withdrawnPreviews';

/** Returns the key of an attachment or a preview, never of a raw image; null for a withdrawn preview. */
async function resolveObjectKey(
  firestore: Firestore,
  member: User,
  key: MediaKey,
): Promise<string | null> {
  if (typeof key === 'string') {
    assertVisibleAttachment(member, key);
    return key;
  }
  const [inspection, isWithdrawn] = await Promise.all([
    readVisibleInspection(firestore, member, key.inspectionId),
    isPreviewWithdrawn(firestore, key),
  ]);
  return isWithdrawn ? null : buildPreviewKey(inspection, key.seq);
}

export async function getPreviewUrl(
  dependencies: FunctionDependencies,
  member: User,
  { key }: CallableRequest<'getPreviewUrl'>,
): Promise<CallableResponse<'getPreviewUrl'>> {
  const objectKey = await resolveObjectKey(dependencies.firestore, member, key);
  const objectStore = await dependencies.objectStore.load();
  if (objectKey === null || !(await objectStore.hasObject(objectKey))) {
    return { url: null };
  }
  return { url: await objectStore.signDownload(objectKey) };
}
