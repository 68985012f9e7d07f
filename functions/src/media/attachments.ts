import type { CallableRequest, SignedUpload, User } from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import { Refusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { parseAttachmentKey } from './objectKeys';

export function assertVisibleAttachment(member: User, key: string): void {
  if (parseAttachmentKey(key).orgId !== member.orgId) {
    throw new Refusal('not_found', `attachment ${key} does not exist`);
  }
}

export function assertOwnAttachment(member: User, key: string): void {
  assertVisibleAttachment(member, key);
  if (parseAttachmentKey(key).userId !== member.id) {
    throw new Refusal('forbidden', `attachment ${key} belongs to another user`);
  }
}

async function isAttachmentReferenced(
  firestore: Firestore,
  orgId: string,
  key: string,
): Promise<boolean> {
  const workOrders = firestore
    .collection('workOrders')
    .where('orgId', '==', orgId)
    .where('deletedAt', '==', null)
    .limit(1);
  const snapshots = await Promise.all([
    workOrders.where('photoKeys', 'array-contains', key).get(),
    workOrders.where('completionPhotoKey', '==', key).get(),
    workOrders.where('voiceNote.key', '==', key).get(),
  ]);
  return snapshots.some(snapshot => !snapshot.empty);
}

export async function createAttachmentUpload(
  dependencies: FunctionDependencies,
  member: User,
  { key, sha256, byteCount }: CallableRequest<'createAttachmentUpload'>,
): Promise<SignedUpload> {
  assertOwnAttachment(member, key);
  const { contentType } = parseAttachmentKey(key);
  const objectStore = await dependencies.objectStore.load();
  return objectStore.signUpload(key, { contentType, byteCount, sha256 });
}

export async function deleteAttachment(
  dependencies: FunctionDependencies,
  member: User,
  key: string,
): Promise<void> {
  assertOwnAttachment(member, key);
  if (await isAttachmentReferenced(dependencies.firestore, member.orgId, key)) {
    throw new Refusal(
      'invalid_state',
      `a work order refers to attachment ${key}`,
    );
  }
  const objectStore = await dependencies.objectStore.load();
  await objectStore.deleteObjects([key]);
}
