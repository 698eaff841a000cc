import type { SecureStorage } from '../../platform/storage';
import type { Credentials } from '../api/ApiClient';

const CREDENTIALS_KEY = 'credentials';

/** The token and its user id, in the keychain. */
export class CredentialStorage {
  /** `undefined` until the keychain has been read. */
  private credentials: Credentials | null | undefined;

  constructor(private readonly secureStorage: SecureStorage) {}

  /** Rejects while the keychain is unreadable. The next call reads it again. */
  async read(): Promise<Credentials | null> {
    if (this.credentials === undefined) {
      const json = await this.secureStorage.getItem(CREDENTIALS_KEY);
      this.credentials ??= json === null ? null : (JSON.parse(json) as Credentials);
    }
    return this.credentials;
  }

  async write(credentials: Credentials): Promise<void> {
    await this.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    this.credentials = credentials;
  }

  async clear(): Promise<void> {
    this.credentials = null;
    await this.secureStorage.removeItem(CREDENTIALS_KEY);
  }
}
