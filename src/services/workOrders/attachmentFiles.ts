import {
  buildAttachmentKey,
  listAttachmentKeys,
  type MediaKey,
} from '@kerbline/contract';
import { v4 as createUuid } from 'uuid';
import { toBackendError } from '../../backend/backendError';
import type { UserContext } from '../userContext';
import type { WorkOrderEntry } from './workOrderRepository';

export interface AttachmentFiles {
  /** Moves a photo or voice note into private storage. It is sent once a saved order names the returned key. */
  importAttachment(
    temporaryPath: string,
    extension: 'jpg' | 'wav',
  ): Promise<string>;
  /** The local file's URI, or else a short-lived URL; null while the server has nothing to show. */
  getMediaUri(key: MediaKey): Promise<string | null>;
  /** The size of the photos and voice notes on this phone. */
  sumAttachmentBytes(): Promise<number>;
  /** Frees the files of synced, finished orders, and deletes attachments that nothing refers to. */
  removeUnusedFiles(
    entries: readonly WorkOrderEntry[],
    draftKeys: string[],
  ): Promise<void>;
}

function getAttachmentDirectory(userDirectory: string): string {
  return `${userDirectory}/attachments`;
}

export function getAttachmentPath(userDirectory: string, key: string): string {
  return `${getAttachmentDirectory(userDirectory)}/${key.slice(key.lastIndexOf('/') + 1)}`;
}

export function createAttachmentFiles({
  platform: { files },
  mediaStore,
  profile,
  userDirectory,
}: Pick<
  UserContext,
  'platform' | 'mediaStore' | 'profile' | 'userDirectory'
>): AttachmentFiles {
  /** A form may hold these without having stored them yet. */
  const importedKeys = new Set<string>();
  const buildKey = (fileName: string): string =>
    buildAttachmentKey(profile.orgId, profile.userId, fileName);

  /** A survey image's inspection is unknown to the server until its upload begins. */
  function fetchPreviewUrl(key: MediaKey): Promise<string | null> {
    return mediaStore
      .getPreviewUrl(key)
      .catch(error =>
        toBackendError(error).reason === 'not_found'
          ? null
          : Promise.reject(error),
      );
  }

  /** Resolves to false when the server could not be asked, so that the removal is tried again later. */
  function removeFromServer(key: string): Promise<boolean> {
    return mediaStore.remove(key).then(
      () => true,
      error => toBackendError(error).kind === 'refused',
    );
  }

  return {
    async importAttachment(temporaryPath, extension) {
      const key = buildKey(`${createUuid()}.${extension}`);
      importedKeys.add(key);
      await files.importFile(
        temporaryPath,
        getAttachmentPath(userDirectory, key),
      );
      return key;
    },
    async getMediaUri(key) {
      const path =
        typeof key === 'string' ? getAttachmentPath(userDirectory, key) : null;
      return path && (await files.getByteCount(path)) !== null
        ? files.getUri(path)
        : fetchPreviewUrl(key);
    },
    async sumAttachmentBytes() {
      const fileEntries = await files.listDirectory(
        getAttachmentDirectory(userDirectory),
      );
      return fileEntries.reduce((sum, { byteCount }) => sum + byteCount, 0);
    },
    async removeUnusedFiles(entries, draftKeys) {
      const neededKeys = new Set(draftKeys);
      const finishedKeys = new Set<string>();
      for (const { order, record, syncState } of entries) {
        const keys =
          order.status === 'done' && syncState === 'synced'
            ? finishedKeys
            : neededKeys;
        [order, record.base, record.sentMutation?.changes ?? {}]
          .flatMap(listAttachmentKeys)
          .forEach(key => keys.add(key));
      }
      for (const { name } of await files.listDirectory(
        getAttachmentDirectory(userDirectory),
      )) {
        const key = buildKey(name);
        const isUnused = !neededKeys.has(key) && !importedKeys.has(key);
        if (
          isUnused &&
          (finishedKeys.has(key) || (await removeFromServer(key)))
        ) {
          await files.remove(getAttachmentPath(userDirectory, key));
        }
      }
    },
  };
}
