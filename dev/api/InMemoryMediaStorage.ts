import type { MediaStorage } from '@traccia/api/src/media/MediaStorage';

export class InMemoryMediaStorage implements MediaStorage {
  readonly files = new Map<string, Buffer>();

  async write(key: string, content: Buffer): Promise<void> {
    this.files.set(key, content);
  }

  async read(key: string): Promise<Buffer | null> {
    return this.files.get(key) ?? null;
  }

  async delete(key: string): Promise<void> {
    for (const storedKey of this.files.keys()) {
      if (storedKey === key || storedKey.startsWith(`${key}/`)) this.files.delete(storedKey);
    }
  }
}
