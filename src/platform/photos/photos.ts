/** Both calls resolve to temporary paths of upright JPEG files without EXIF data. */
export interface Photos {
  /** Resolves to an empty list when the user cancels. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  /** Re-encodes a camera photo and removes the source file. */
  stripMetadata(temporaryPath: string): Promise<string>;
}
