import { Database } from '@traccia/mobile/src/db/Database';
import { ApiClient } from '@traccia/mobile/src/services/api/ApiClient';
import type { NewSession } from '@traccia/mobile/src/services/journal';
import { Journal } from '@traccia/mobile/src/services/journal/Journal';
import { JournalSync } from '@traccia/mobile/src/services/journal/JournalSync';
import { createAccountStore } from '@traccia/mobile/src/store/accountStore';
import sharp from 'sharp';
import { FakeAppLifecycle } from '../standIns/FakeAppLifecycle';
import { FakeConnectivity } from '../standIns/FakeConnectivity';
import { FakeHealthStore } from '../standIns/FakeHealthStore';
import { InMemoryFiles } from '../standIns/InMemoryFiles';
import { InMemoryStorage } from '../standIns/InMemoryStorage';
import type { TestUser } from '../testing/api';
import { InMemorySqlConnection } from '../testing/mobile/InMemorySqlConnection';

/** `route` is a method and a path. `send` makes the real request. */
type Interceptor = (route: string, send: () => Promise<Response>) => Promise<Response>;

/** The app's journal and sync on stand-ins, against a real API. Sync runs only when called. */
export class SyncingPhone {
  readonly files = new InMemoryFiles();
  readonly healthStore = new FakeHealthStore();
  readonly connectivity = new FakeConnectivity();
  readonly journal: Journal;
  readonly sync: JournalSync;
  interceptRequest: Interceptor = (_route, send) => send();

  private readonly accountStore = createAccountStore(new InMemoryStorage());
  private user: TestUser | null = null;

  /** Pass the `connection` of another phone to relaunch it. */
  constructor(
    apiUrl: string,
    readonly connection = new InMemorySqlConnection(),
  ) {
    const { accountStore, connectivity, files, healthStore } = this;
    const database = new Database(async () => connection);
    const api = new ApiClient({
      apiUrl,
      fetch: connectivity.wrapFetch((url, init) =>
        this.interceptRequest(`${init?.method} ${new URL(String(url)).pathname}`, () =>
          fetch(url, init),
        ),
      ),
      getCredentials: async () => this.user && { userId: this.user.id, token: this.user.token },
      onUnauthorized: async () => this.setUser(null),
    });
    this.journal = new Journal({ database, files, healthStore, isHealthSyncOn: () => true });
    this.sync = new JournalSync({
      database,
      journal: this.journal,
      api,
      accountStore,
      connectivity,
      lifecycle: new FakeAppLifecycle(),
      files,
      onSessionsChange: () => undefined,
    });
  }

  setUser(user: TestUser | null): void {
    this.user = user;
    this.accountStore.setState({ user });
  }

  /** Saves `session` with a JPEG file for each of its photos. */
  async saveSession(session: NewSession): Promise<void> {
    const create = { width: 8, height: 8, channels: 3, background: 'white' } as const;
    for (const { path } of session.photos) {
      await this.files.writeBytes(path, await sharp({ create }).jpeg().toBuffer());
    }
    await this.journal.saveSession(session);
  }
}
