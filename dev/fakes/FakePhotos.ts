import type { Photos } from '../../src/platform/photos/photos';
import type { FakeDisk } from './FakeDisk';
import { buildSampleJpeg } from './sampleJpeg';

export class FakePhotos implements Photos {
  /** The JPEG files that the user picks. An empty list simulates cancelling. */
  selection: Uint8Array[] = [buildSampleJpeg(0)];
  strippedCount = 0;

  private readonly disk: FakeDisk;

  constructor(disk: FakeDisk) {
    this.disk = disk;
  }

  async pickFromLibrary(maxCount: number): Promise<string[]> {
    return this.selection
      .slice(0, maxCount)
      .map(bytes => this.disk.addTemporaryFile(bytes, 'jpg'));
  }

  async stripMetadata(temporaryPath: string): Promise<string> {
    const bytes = this.disk.temporaryFiles.get(temporaryPath);
    if (!bytes) {
      throw new Error(`ENOENT: temporaryPath ${temporaryPath} is missing`);
    }
    this.strippedCount += 1;
    this.disk.temporaryFiles.delete(temporaryPath);
    return this.disk.addTemporaryFile(bytes, 'jpg');
  }
}
