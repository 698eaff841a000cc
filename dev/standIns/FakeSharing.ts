import type { Sharing } from '@traccia/mobile/src/platform/files';
import type { View } from 'react-native';

type ImageSize = Parameters<Sharing['shareView']>[1];
type TextFile = Parameters<Sharing['shareTextFile']>[0];

export class FakeSharing implements Sharing {
  readonly sharedImageSizes: ImageSize[] = [];
  readonly sharedTextFiles: TextFile[] = [];
  /** While set, sharing rejects with it. */
  error: Error | null = null;

  async shareView(_view: View, size: ImageSize): Promise<void> {
    if (this.error) throw this.error;
    this.sharedImageSizes.push(size);
  }

  async shareTextFile(file: TextFile): Promise<void> {
    if (this.error) throw this.error;
    this.sharedTextFiles.push(file);
  }
}
