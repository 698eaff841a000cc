import type { Files, PickedFile } from '@traccia/mobile/src/platform/files';

export class InMemoryFiles implements Files {
  /** File contents by path. A moved file contains its source URI. */
  readonly contents = new Map<string, Uint8Array>();
  /** What the user picks in the next file picker. */
  pickedFiles: PickedFile[] = [];
  /** While set, every write rejects with it. */
  writeError: Error | null = null;

  async moveToDocuments(sourceUri: string, path: string): Promise<void> {
    await this.writeBytes(path, new TextEncoder().encode(sourceUri));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.contents.set(path, bytes);
  }

  getUri(path: string): string {
    return `file:///documents/${path}`;
  }

  async getBlob(path: string): Promise<Blob> {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No file at path ${path}`);
    return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
  }

  async delete(path: string): Promise<void> {
    this.contents.delete(path);
  }

  async pickFiles(): Promise<PickedFile[]> {
    return this.pickedFiles;
  }

  setPickedTextFiles(files: { name: string; text: string }[]): void {
    this.pickedFiles = files.map(({ name, text }) => ({
      name,
      sizeBytes: text.length,
      readText: async () => text,
    }));
  }
}
