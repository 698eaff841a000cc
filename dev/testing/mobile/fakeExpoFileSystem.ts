/** Replaces expo-file-system in `jest.mock`. It throws where the library does. */

/** File contents by URI. */
export const fileContents = new Map<string, string | Uint8Array>();
const directoryUris = new Set<string>();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };

export function resetFileSystem(): void {
  fileContents.clear();
  directoryUris.clear();
  Object.values(Paths).forEach((uri) => directoryUris.add(uri));
}

export class File {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists(): boolean {
    return fileContents.has(this.uri);
  }

  get size(): number {
    return this.read().length;
  }

  get parentDirectory(): { uri: string; create(): void } {
    const uri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    return { uri, create: () => directoryUris.add(uri) };
  }

  create(options: { intermediates?: boolean; overwrite?: boolean }): void {
    if (this.exists && !options.overwrite) throw new Error(`${this.uri} already exists`);
    if (options.intermediates) this.parentDirectory.create();
    this.write('');
  }

  write(content: string | Uint8Array): void {
    const { uri } = this.parentDirectory;
    if (!directoryUris.has(uri)) throw new Error(`${uri} does not exist`);
    fileContents.set(this.uri, content);
  }

  async text(): Promise<string> {
    return String(this.read());
  }

  async move(destination: File): Promise<void> {
    destination.write(this.read());
    this.delete();
  }

  delete(): void {
    if (!fileContents.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  private read(): string | Uint8Array {
    const content = fileContents.get(this.uri);
    if (content === undefined) throw new Error(`${this.uri} does not exist`);
    return content;
  }
}
