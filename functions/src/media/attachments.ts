import type { CallableRequest, SignedUpload, User } from '@kerbline/contract';
import { Refusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { parseAttachmentKey } from './objectKeys';
import {
  readAttachmentUsage,
  recordOrphanedAttachment,
} from './orphanedAttachments';

export function assertVisibleAttachment(member: User, key: string): void {
  if (parseAttachmentKey(key).orgId !== member.orgId) {
    throw new Refusal('not_found', `attachment ${key} does not exist`);
  }
}

function assertOwnAttachment(member: User, key: string): void {
  assertVisibleAttachment(member, key);
  if (parseAttachmentKey(key).userId !== member.id) {
    throw new Refusal('forbidden', `attachment ${key} belongs to another user`);
  }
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
  const usage = await readAttachmentUsage(dependencies.firestore, key);
  if (usage === 'activeOrder') {
    throw new Refusal(
      'invalid_state',
      `a work order refers to attachment ${key}`,
    );
  }
  if (usage === 'deletedOrder') {
    // A colleague can still recreate the order with "Keep mine".
    await recordOrphanedAttachment(dependencies, key);
    return;
  }
  const objectStore = await dependencies.objectStore.load();
  await objectStore.deleteObjects([key]);
}
