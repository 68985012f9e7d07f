import type { SharedFile, Sharing } from '../../src/platform/sharing/sharing';

export class FakeSharing implements Sharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
