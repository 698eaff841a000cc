import {
  authResultSchema,
  userSchema,
  type AuthRequest,
  type AuthResult,
  type AuthVerification,
  type UserUpdate,
} from '@traccia/domain/accounts';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { AccountStore } from '../../store/accountStore';
import { ApiClient, type Credentials } from '../api/ApiClient';
import { CredentialStorage } from './CredentialStorage';

interface AccountDependencies {
  platform: PlatformServices;
  accountStore: AccountStore;
  /** The API refused the token, and the user is now signed out. */
  onTokenRejected(): void;
}

/** Signs in and out, and owns the API client that carries the token. */
export class AccountService {
  readonly api: ApiClient;
  private readonly store: AccountStore;
  private readonly credentialStorage: CredentialStorage;
  private readonly deletionHandlers: ((userId: string) => Promise<void>)[] = [];

  constructor({ platform, accountStore, onTokenRejected }: AccountDependencies) {
    this.store = accountStore;
    this.credentialStorage = new CredentialStorage(platform.secureStorage);
    this.api = new ApiClient({
      apiUrl: platform.apiUrl,
      fetch: platform.fetch,
      getCredentials: () => this.getCredentials(),
      onUnauthorized: async ({ token }) => {
        // A late 401 for an earlier token must not end the current sign-in.
        if (token !== (await this.getCredentials())?.token) return;
        await this.clearAccount();
        onTokenRejected();
      },
    });
  }

  /** Signs out when the stored user has no token, as after a backup is restored to a new phone. */
  async restore(): Promise<void> {
    await this.store.hydrated;
    const { user } = this.store.getState();
    if (!user) return;
    try {
      if ((await this.credentialStorage.read())?.userId !== user.id) await this.clearAccount();
    } catch {
      // A locked keychain is no sign-out.
    }
  }

  requestCode(request: AuthRequest): Promise<void> {
    return this.api.send('POST', '/auth/request', { body: request });
  }

  async verifyCode(verification: AuthVerification): Promise<void> {
    await this.signIn(
      await this.api.requestJson('POST', '/auth/verify', authResultSchema, { body: verification }),
    );
  }

  async signIn({ token, user }: AuthResult): Promise<void> {
    await this.credentialStorage.write({ token, userId: user.id });
    this.store.setState({ user });
  }

  /** Offline, the token is only removed from the phone. */
  async signOut(): Promise<void> {
    await this.api.send('POST', '/auth/sign-out').catch(() => undefined);
    await this.clearAccount();
  }

  refreshUser(): Promise<void> {
    return this.requestUser('GET');
  }

  updateUser(update: UserUpdate): Promise<void> {
    return this.requestUser('PATCH', update);
  }

  /** Registers the removal of a feature's local data when the account is deleted. */
  addDeletionHandler(handler: (userId: string) => Promise<void>): void {
    this.deletionHandlers.push(handler);
  }

  async deleteAccount(): Promise<void> {
    const userId = this.store.getState().user?.id;
    if (userId === undefined) return;
    await this.api.send('DELETE', '/me', { userId });
    this.store.setState(({ deletedUserIds }) => ({ deletedUserIds: [...deletedUserIds, userId] }));
    await this.clearAccount();
    await this.eraseDeletedUsers();
  }

  /** Runs the deletion handlers. It never rejects: after a failure the next call runs them again. */
  async eraseDeletedUsers(): Promise<void> {
    for (const userId of this.store.getState().deletedUserIds) {
      const results = await Promise.allSettled(
        this.deletionHandlers.map((handler) => handler(userId)),
      );
      if (results.some(({ status }) => status === 'rejected')) continue;
      this.store.setState(({ deletedUserIds }) => ({
        deletedUserIds: deletedUserIds.filter((id) => id !== userId),
      }));
    }
  }

  private async requestUser(method: 'GET' | 'PATCH', body?: UserUpdate): Promise<void> {
    const user = await this.api.requestJson(method, '/me', userSchema, { body });
    if (user.id === this.store.getState().user?.id) this.store.setState({ user });
  }

  /** iOS keeps the keychain after a reinstall, so a token counts only with its stored user. */
  private async getCredentials(): Promise<Credentials | null> {
    await this.store.hydrated;
    const credentials = await this.credentialStorage.read().catch(() => null);
    return credentials?.userId === this.store.getState().user?.id ? credentials : null;
  }

  private async clearAccount(): Promise<void> {
    this.store.setState({ user: null });
    // Without the stored user, a token that the keychain fails to remove is never sent.
    await this.credentialStorage.clear().catch(() => undefined);
  }
}
