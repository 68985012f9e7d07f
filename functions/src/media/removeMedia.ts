import type { CallableRequest, User } from '@kerbline/contract';
import type { FunctionDependencies } from '../dependencies';
import { deleteAttachment } from './attachments';
import { withdrawPreview } from './withdrawnPreviews';

export async function removeMedia(
  dependencies: FunctionDependencies,
  member: User,
  { key }: CallableRequest<'removeMedia'>,
): Promise<null> {
  if (typeof key === 'string') {
    await deleteAttachment(dependencies, member, key);
  } else {
    await withdrawPreview(dependencies, member, key);
  }
  return null;
}
