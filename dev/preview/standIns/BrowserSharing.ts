import type { Sharing } from '@traccia/mobile/src/platform/files';
import { toPng } from 'html-to-image';
import type { View } from 'react-native';

export interface SharedFile {
  name: string;
  /** A data URL with the file's contents. */
  url: string;
}

/** Keeps what the app shares, for the control panel to offer as a download. */
export class BrowserSharing implements Sharing {
  readonly sharedFiles: SharedFile[] = [];

  async shareView(view: View, size: { width: number; height: number }): Promise<void> {
    // In react-native-web the ref of a View is its DOM element.
    const url = await toPng(view as unknown as HTMLElement, {
      canvasWidth: size.width,
      canvasHeight: size.height,
      pixelRatio: 1,
      style: { position: 'relative', inset: '0' },
    });
    this.sharedFiles.push({ name: `image-${this.sharedFiles.length + 1}.png`, url });
  }

  async shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void> {
    const url = `data:${file.mimeType},${encodeURIComponent(file.text)}`;
    this.sharedFiles.push({ name: file.name, url });
  }
}
