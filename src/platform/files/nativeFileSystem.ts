import * as fs from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from './fileSystem';
import { toFileUri } from './fileUri';

const DATA_DIRECTORY = `${fs.DocumentDirectoryPath}/data`;
const MEDIA_FILE_PATTERN = /\.(jpe?g|wav)$/i;

export function createTemporaryPath(extension: string): string {
  return `${fs.TemporaryDirectoryPath}/${createUuid()}.${extension}`;
}

/** `unlink` rejects for a missing path, with a different error code on each platform. */
export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** On Android the manifest disables backups for the whole app. */
export function createNoBackupDirectory(absolutePath: string): Promise<void> {
  return fs.mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}

function resolvePath(path: string): string {
  if (path.startsWith('/') || path.split('/').includes('..')) {
    throw new Error(`path "${path}" is not inside the data directory`);
  }
  return `${DATA_DIRECTORY}/${path}`;
}

function createParentDirectory(absolutePath: string): Promise<void> {
  return fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

/** Removes the photos and recordings that an earlier process wrote but did not import. */
async function removeOrphanedMedia(): Promise<void> {
  const entries = await fs.readDir(fs.TemporaryDirectoryPath);
  await Promise.all(
    entries
      .filter(entry => MEDIA_FILE_PATTERN.test(entry.name))
      .map(entry => fs.unlink(entry.path)),
  );
}

export async function createNativeFileSystem(): Promise<FileSystem> {
  await createNoBackupDirectory(DATA_DIRECTORY);
  await removeOrphanedMedia().catch(error =>
    console.warn('Could not clear the temporary directory', error),
  );

  return {
    async importFile(temporaryPath, path) {
      const targetPath = resolvePath(path);
      await createParentDirectory(targetPath);
      // iOS refuses to move onto an existing file.
      if ((await fs.exists(targetPath)) && (await fs.exists(temporaryPath))) {
        await fs.unlink(targetPath);
      }
      await fs.moveFile(temporaryPath, targetPath);
    },
    removeTemporaryFile: removeIfPresent,
    async writeTextFile(path, text) {
      const targetPath = resolvePath(path);
      await createParentDirectory(targetPath);
      await fs.writeFile(targetPath, text, 'utf8');
    },
    async getByteCount(path) {
      const absolutePath = resolvePath(path);
      return (await fs.exists(absolutePath))
        ? (await fs.stat(absolutePath)).size
        : null;
    },
    computeSha256: async path => fs.hash(resolvePath(path), 'sha256'),
    async listDirectory(path) {
      const absolutePath = resolvePath(path);
      if (!(await fs.exists(absolutePath))) {
        return [];
      }
      return (await fs.readDir(absolutePath)).map(entry => ({
        name: entry.name,
        byteCount: entry.isDirectory() ? 0 : entry.size,
        isDirectory: entry.isDirectory(),
      }));
    },
    remove: async path => removeIfPresent(resolvePath(path)),
    getUri: path => toFileUri(resolvePath(path)),
    getFreeBytes: async () => (await fs.getFSInfo()).freeSpace,
  };
}
