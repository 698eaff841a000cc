import { MINUTE_MS } from '@traccia/domain/time';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';
import type { Database } from '../../db/Database';
import { setPhotoPath } from '../../db/repositories/photoRepository';
import { setTrack } from '../../db/repositories/routeRepository';
import { clearRejections } from '../../db/repositories/syncRepository';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Unsubscribe } from '../../platform/system';
import type { AccountStore } from '../../store/accountStore';
import type { ApiClient } from '../api/ApiClient';
import type { Journal } from './Journal';
import type { LoadedDay } from './loadDay';
import { getPhotoPath } from './photoPath';
import { SessionApi } from './SessionApi';
import { SyncPass } from './SyncPass';

const MAX_CONCURRENT_DOWNLOAD_COUNT = 2;
/** Photos per commit. After each commit, every open screen reads the journal again. */
const PHOTO_BATCH_SIZE = 10;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface JournalSyncDependencies extends Pick<
  PlatformServices,
  'connectivity' | 'lifecycle' | 'files'
> {
  database: Database;
  journal: Journal;
  api: ApiClient;
  accountStore: AccountStore;
  /** The user's sessions have changed on the server, and with them perhaps pins and challenges. */
  onSessionsChange(): void;
}

interface SyncState {
  /** `failed` when the last pass left something to retry, and during the automatic retries. */
  status: 'idle' | 'syncing' | 'failed';
}

function throwFirstFailure(results: readonly PromiseSettledResult<unknown>[]): void {
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Keeps the signed-in user's journal the same on this phone and on the server. */
export class JournalSync {
  readonly store = createStore<SyncState>(() => ({ status: 'idle' }));

  private readonly passQueue = new PQueue({ concurrency: 1 });
  private readonly pushListeners = new Set<() => void>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: JournalSyncDependencies) {}

  /** Synchronizes now, and after each local change, sign-in, reconnection and foreground. */
  start(): void {
    const { journal, accountStore, connectivity, lifecycle } = this.dependencies;
    const synchronizeIf = (condition: boolean): void => {
      if (condition) void this.synchronize();
    };
    this.subscriptions = [
      journal.subscribe((origin) => synchronizeIf(origin === 'user')),
      accountStore.subscribe(({ user }, previous) => synchronizeIf(user?.id !== previous.user?.id)),
      connectivity.subscribe(synchronizeIf),
      lifecycle.subscribe(synchronizeIf),
    ];
    // Each launch offers refused uploads again, in case the app or the API has been fixed since.
    const userId = accountStore.getState().user?.id;
    if (userId !== undefined) this.retryRejectedUploads(userId).catch(() => this.synchronize());
  }

  stop(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.retryTimer);
  }

  /** Resolves after a pass that began after this call. A failure is reported in `store`. */
  synchronize(): Promise<void> {
    this.store.setState({ status: 'syncing' });
    this.enqueuePass();
    return this.passQueue.onIdle();
  }

  /** Calls `listener` each time the upload queue has been worked through to its end. */
  subscribeToPushes(listener: () => void): Unsubscribe {
    this.pushListeners.add(listener);
    return () => this.pushListeners.delete(listener);
  }

  async retryRejectedUploads(userId: string): Promise<void> {
    await this.dependencies.journal.edit(userId, 'sync', ({ sql }) => clearRejections(sql, userId));
    await this.synchronize();
  }

  /** Downloads the tracks and photos that a restored day lacks. One failure stops no other. */
  async downloadDay(userId: string, { sessions }: LoadedDay): Promise<void> {
    const missingTracks = sessions.filter(({ recording }) => recording === null);
    const missingPhotos = sessions.flatMap(({ photos }) => photos).filter(({ path }) => !path);
    const downloadQueue = new PQueue({ concurrency: MAX_CONCURRENT_DOWNLOAD_COUNT });
    const downloads = missingTracks.map(({ id }) =>
      downloadQueue.add(() => this.downloadTrack(userId, id)),
    );
    for (let index = 0; index < missingPhotos.length; index += PHOTO_BATCH_SIZE) {
      const photoIds = missingPhotos.slice(index, index + PHOTO_BATCH_SIZE).map(({ id }) => id);
      downloads.push(this.downloadPhotos(userId, photoIds, downloadQueue));
    }
    throwFirstFailure(await Promise.allSettled(downloads));
  }

  private async downloadTrack(userId: string, sessionId: string): Promise<void> {
    const { api, journal } = this.dependencies;
    const track = await new SessionApi(api, userId).fetchTrack(sessionId);
    await journal.edit(userId, 'sync', ({ sql }) => setTrack(sql, userId, sessionId, track));
  }

  private async downloadPhotos(userId: string, photoIds: string[], queue: PQueue): Promise<void> {
    const { api, files, journal } = this.dependencies;
    const downloadedIds: string[] = [];
    async function downloadFile(id: string): Promise<void> {
      await files.writeBytes(getPhotoPath(id), await new SessionApi(api, userId).fetchPhoto(id));
      downloadedIds.push(id);
    }

    const results = await Promise.allSettled(
      photoIds.map((id) => queue.add(() => downloadFile(id))),
    );
    await journal.edit(userId, 'sync', async (edit) => {
      for (const id of downloadedIds) {
        const path = getPhotoPath(id);
        const isPhotoSaved = await setPhotoPath(edit.sql, userId, id, path);
        if (!isPhotoSaved) edit.orphanedPhotoPaths.push(path);
      }
    });
    throwFirstFailure(results);
  }

  private enqueuePass(): void {
    if (this.passQueue.size === 0) void this.passQueue.add(() => this.runPass());
  }

  private async runPass(): Promise<void> {
    const { accountStore, api, connectivity } = this.dependencies;
    clearTimeout(this.retryTimer);
    const userId = accountStore.getState().user?.id;
    if (userId === undefined) return this.store.setState({ status: 'idle' });

    const pass = new SyncPass({
      ...this.dependencies,
      userId,
      sessionApi: new SessionApi(api, userId),
      isUserSignedIn: () => accountStore.getState().user?.id === userId,
    });
    let isComplete: boolean;
    try {
      isComplete = await pass.pushOperations();
      this.pushListeners.forEach((listener) => listener());
      await pass.pullChanges();
    } catch {
      isComplete = false;
    }
    this.store.setState({ status: isComplete ? 'idle' : 'failed' });

    if (isComplete) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else if (this.subscriptions.length > 0 && connectivity.isOnline()) {
      this.retryTimer = setTimeout(() => this.enqueuePass(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}
