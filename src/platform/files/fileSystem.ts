export interface FileEntry {
  name: string;
  byteCount: number;
  isDirectory: boolean;
}

/**
 * The app's private data directory. Every `path` is relative to it, because iOS moves the
 * directory on an app update. Writes create missing parent directories and replace the target.
 */
export interface FileSystem {
  /** Moves a temporary file, given by absolute path, into the data directory. */
  importFile(temporaryPath: string, path: string): Promise<void>;
  removeTemporaryFile(temporaryPath: string): Promise<void>;
  writeTextFile(path: string, text: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  getByteCount(path: string): Promise<number | null>;
  computeSha256(path: string): Promise<string>;
  /** Resolves to an empty list when the directory does not exist. */
  listDirectory(path: string): Promise<FileEntry[]>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  remove(path: string): Promise<void>;
  /** A URI for immediate use by an image, player or upload. Never store it. */
  getUri(path: string): string;
  getFreeBytes(): Promise<number>;
}
