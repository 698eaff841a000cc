import { constants } from 'node:fs';
import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import type { MediaStorage } from './MediaStorage';

export class DiskMediaStorage implements MediaStorage {
  private constructor(private readonly rootDirectory: string) {}

  /** Creates `rootDirectory` if it is missing, and rejects unless it is writable. */
  static async open(rootDirectory: string): Promise<DiskMediaStorage> {
    try {
      await mkdir(rootDirectory, { recursive: true });
      await access(rootDirectory, constants.W_OK);
    } catch (cause) {
      throw new Error(`MEDIA_DIRECTORY "${rootDirectory}" is not a writable directory`, { cause });
    }
    return new DiskMediaStorage(resolve(rootDirectory));
  }

  async write(key: string, content: Buffer): Promise<void> {
    const path = this.getPath(key);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, content, { flush: true });
  }

  async read(key: string): Promise<Buffer | null> {
    try {
      return await readFile(this.getPath(key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async delete(key: string): Promise<void> {
    await rm(this.getPath(key), { recursive: true, force: true });
  }

  private getPath(key: string): string {
    const path = resolve(this.rootDirectory, key);
    if (!path.startsWith(this.rootDirectory + sep)) {
      throw new RangeError(`key must name a path inside the media directory, received "${key}"`);
    }
    return path;
  }
}
