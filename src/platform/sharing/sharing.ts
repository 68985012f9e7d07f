export interface SharedFile {
  /** From `FileSystem.getUri`. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the system share sheet; cancelling it is not an error. */
  shareFile(file: SharedFile): Promise<void>;
}
