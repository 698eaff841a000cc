import type { KeyValueStorage, SecureStorage } from '@traccia/mobile/src/platform/storage';

/** Stands in for both AsyncStorage and the keychain. */
export class InMemoryStorage implements KeyValueStorage, SecureStorage {
  readonly items = new Map<string, string>();
  /** While set, every read rejects with it. */
  readError: Error | null = null;
  /** While set, every write and removal rejects with it. */
  writeError: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    if (this.readError) throw this.readError;
    return this.items.get(key) ?? null;
  }

  async getAllKeys(): Promise<readonly string[]> {
    if (this.readError) throw this.readError;
    return [...this.items.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.items.delete(key);
  }
}
