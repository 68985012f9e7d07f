import type { MediaFile } from '../../backend/mediaStore';
import type { FileSystem } from '../../platform/files/fileSystem';

/** Measures and hashes the file at `path`. Resolves to null when it is missing or empty. */
export async function describeFile(
  files: FileSystem,
  path: string,
): Promise<MediaFile | null> {
  const byteCount = await files.getByteCount(path);
  return byteCount
    ? { path, byteCount, sha256: await files.computeSha256(path) }
    : null;
}
