import type { Files, PickedFile } from '@traccia/mobile/src/platform/files';
import { createStore, del, entries, set } from 'idb-keyval';

const store = createStore('preview-documents', 'files');

/** The documents directory in IndexedDB, so that files survive a reload. */
export class BrowserFiles implements Files {
  private readonly files = new Map<string, { blob: Blob; uri: string }>();

  static async load(): Promise<BrowserFiles> {
    const browserFiles = new BrowserFiles();
    for (const [path, blob] of await entries<string, Blob>(store)) browserFiles.addFile(path, blob);
    return browserFiles;
  }

  async moveToDocuments(sourceUri: string, path: string): Promise<void> {
    const response = await fetch(sourceUri);
    await this.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    const blob = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
    await set(path, blob, store);
    this.addFile(path, blob);
  }

  getUri(path: string): string {
    return this.files.get(path)?.uri ?? 'data:,';
  }

  async getBlob(path: string): Promise<Blob> {
    const file = this.files.get(path);
    if (!file) throw new Error(`No file at path ${path}`);
    return file.blob;
  }

  async delete(path: string): Promise<void> {
    await del(path, store);
    this.files.delete(path);
  }

  pickFiles(): Promise<PickedFile[]> {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        multiple: true,
      });
      input.addEventListener('cancel', () => resolve([]));
      input.addEventListener('change', () => resolve([...(input.files ?? [])].map(toPickedFile)));
      input.click();
    });
  }

  private addFile(path: string, blob: Blob): void {
    this.files.set(path, { blob, uri: URL.createObjectURL(blob) });
  }
}

function toPickedFile(file: File): PickedFile {
  return { name: file.name, sizeBytes: file.size, readText: () => file.text() };
}
