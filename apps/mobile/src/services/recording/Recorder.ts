import { MAX_PHOTOS_PER_SESSION } from '@traccia/domain/sessions';
import type { TimeRange, TrackPoint } from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import PQueue from 'p-queue';
import type { LocationBatch } from '../../platform/location';
import type { Unsubscribe } from '../../platform/system';
import {
  createRecordingPromptsStore,
  createRecordingStore,
  EMPTY_RECORDING_STATE,
  type RecordingStatus,
} from '../../store/recordingStore';
import type { CoreServices } from '../createCoreServices';
import type { Journal } from '../journal/Journal';
import { getPhotoPath } from '../journal/photoPath';
import { LocationTask } from './LocationTask';
import { createHeader, getSessionTime, type StopReason } from './recordingHeader';
import type { StartBlocker } from './startBlockers';
import { TrailMapLoader } from './TrailMapLoader';
import type { UnsavedSession } from './UnsavedSession';
import { UnsavedSessionList } from './UnsavedSessionList';

type RecorderDependencies = Pick<
  CoreServices,
  'platform' | 'accountStore' | 'i18n' | 'trailMapCache' | 'restored'
> & { journal: Pick<Journal, 'saveSession' | 'findSession'> };

export interface BatchEvent {
  userId: string;
  status: RecordingStatus;
  lastPoint: TrackPoint | null;
  hasMockLocation: boolean;
  trailMaps: readonly TrailMap[];
}

/** Records sessions and keeps them until Save or Discard. It runs one operation at a time. */
export class Recorder {
  readonly store = createRecordingStore();
  readonly promptsStore;

  private readonly queue = new PQueue({ concurrency: 1 });
  private readonly batchListeners = new Set<(event: BatchEvent) => Promise<void>>();
  private readonly pendingBatches: { batch: LocationBatch; clockT: number }[] = [];
  private readonly locationTask: LocationTask;
  private readonly trailMapLoader: TrailMapLoader;
  private readonly sessions: UnsavedSessionList;

  constructor(private readonly dependencies: RecorderDependencies) {
    const { platform, accountStore, i18n, trailMapCache, journal } = dependencies;
    this.sessions = new UnsavedSessionList(platform, journal);
    this.promptsStore = createRecordingPromptsStore(platform.keyValueStorage);
    this.locationTask = new LocationTask(platform, i18n);
    this.trailMapLoader = new TrailMapLoader(trailMapCache, () => this.publishState());
    platform.location.setBatchHandler((batch) => this.handleBatch(batch));
    platform.lifecycle.subscribe((isForeground) => {
      if (isForeground) void this.refresh();
    });
    accountStore.subscribe(() => {
      if (this.sessions.isLoaded) this.publishState();
    });
  }

  /** Checks the automatic stop against the clock and retries failed storage. It never rejects. */
  refresh(): Promise<void> {
    return this.runOperation(async () => {
      await this.stopIfDue();
      // The system can end Android's foreground service, and only a visible app can renew it.
      if (this.sessions.running?.isInterrupted === false) await this.locationTask.start();
      for (const session of this.sessions.all) await session.write();
    });
  }

  /** Resolves why recording cannot start, or `null` once it has. It never prompts the user. */
  start(): Promise<StartBlocker | null> {
    return this.runOperation(async () => {
      const { platform } = this.dependencies;
      if (this.ownSession)
        return this.ownSession.header.stop ? 'unsavedSession' : 'sessionInProgress';
      if (this.sessions.running) return 'otherAccount';
      const locationBlocker = await this.locationTask.findBlocker();
      if (locationBlocker) return locationBlocker;
      const { userId } = this;
      if (userId === undefined) return 'signedOut';
      if (!this.promptsStore.getState().hasSeenBatteryWarning) return 'batteryWarning';
      if (!this.sessions.isLoaded) return 'storageFull';

      const header = createHeader({ id: platform.device.createUuid(), userId }, this.getTime());
      const taskBlocker = await this.locationTask.start();
      if (taskBlocker) return taskBlocker;
      if (await this.sessions.add(header)) return null;
      await this.locationTask.stop();
      return 'storageFull';
    });
  }

  /** The location task keeps running, because Android cannot restart it from the background. */
  pause(): Promise<void> {
    return this.runOperation(async () => {
      const session = this.ownSession;
      if (session?.status !== 'recording') return;
      session.pause(this.getTime());
      await this.writeSession(session);
    });
  }

  /** Continues after a pause or a kill, unless the automatic stop is due. */
  resume(): Promise<StartBlocker | null> {
    return this.runOperation(async () => {
      await this.stopIfDue();
      const session = this.ownSession;
      if (!session || session.header.stop) return null;
      if (session.isInterrupted) {
        const blocker =
          (await this.locationTask.findBlocker()) ?? (await this.locationTask.start());
        if (blocker) return blocker;
      }
      session.resume(this.getTime());
      await this.writeSession(session);
      return null;
    });
  }

  /** Stops the running session. Another account's session then waits for its owner. */
  stop(): Promise<void> {
    return this.runOperation(async () => {
      await this.stopIfDue();
      if (this.sessions.running) await this.stopSession(this.sessions.running, 'user');
    });
  }

  setTrim(trim: TimeRange | null): Promise<void> {
    return this.runOperation(async () => {
      this.ownSession?.updateHeader({ trim });
      await this.ownSession?.write();
    });
  }

  /** Takes over the file at `sourceUri`. Rejects when it cannot be stored. */
  addPhoto(sourceUri: string): Promise<'added' | 'limitReached'> {
    return this.runOperation(async () => {
      const { device, files } = this.dependencies.platform;
      const session = this.ownSession;
      if (!session) throw new Error('addPhoto requires a session of the signed-in user');
      if (session.header.photos.length >= MAX_PHOTOS_PER_SESSION) return 'limitReached';
      const id = device.createUuid();
      const { lat = null, lon = null } = session.getPosition() ?? {};
      const photo = { id, lat, lon, takenT: this.getTime(), path: getPhotoPath(id) };
      await files.moveToDocuments(sourceUri, photo.path);
      session.updateHeader({ photos: [...session.header.photos, photo] });
      await this.writeSession(session);
      return 'added';
    });
  }

  /** Rejects, and keeps the session, when the journal cannot store it. */
  save(): Promise<{ sessionId: string }> {
    return this.runOperation(async () => {
      const session = this.ownSession;
      if (!session) throw new Error('save requires a session of the signed-in user');
      await this.sessions.moveToJournal(session, this.dependencies.platform.device.getTimeZone());
      return { sessionId: session.header.id };
    });
  }

  /** Rejects, and keeps the session, when storage cannot remove it. */
  discard(): Promise<void> {
    return this.runOperation(async () => {
      if (this.ownSession) await this.deleteSession(this.ownSession);
    });
  }

  /** Rejects when storage cannot be read or written. */
  deleteUserData(userId: string): Promise<void> {
    return this.runOperation(async () => {
      if (!this.sessions.isLoaded) throw new Error('deleteUserData requires readable storage');
      const sessions = this.sessions.all.filter(({ header }) => header.userId === userId);
      for (const session of sessions) await this.deleteSession(session);
    });
  }

  /** The location task awaits `listener` after each batch. Its failures are ignored. */
  subscribeToBatches(listener: (event: BatchEvent) => Promise<void>): Unsubscribe {
    this.batchListeners.add(listener);
    return () => this.batchListeners.delete(listener);
  }

  private get userId(): string | undefined {
    return this.dependencies.accountStore.getState().user?.id;
  }

  private get ownSession(): UnsavedSession | undefined {
    return this.sessions.all.find(({ header }) => header.userId === this.userId);
  }

  private getTime(): number {
    const { clock } = this.dependencies.platform;
    return getSessionTime(this.sessions.running?.header, clock.getTime());
  }

  /** Pending batches go first, so that a stop never overtakes points that have arrived. */
  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const run = async (): Promise<Result> => {
      try {
        if (!this.sessions.isLoaded) await this.loadSessions();
        await this.storePendingBatches();
        return await operation();
      } finally {
        this.publishState();
      }
    };
    return this.queue.add(run, { throwOnTimeout: true });
  }

  private async loadSessions(): Promise<void> {
    await Promise.all([this.dependencies.restored, this.promptsStore.hydrated]);
    await this.sessions.load();
    if (this.sessions.isLoaded && !this.sessions.running) await this.locationTask.stop();
    this.sessions.all.forEach((session) => void this.trailMapLoader.loadForRoute(session));
  }

  private publishState(): void {
    const timeZone = this.dependencies.platform.device.getTimeZone();
    const status = this.sessions.running ? 'otherAccount' : 'idle';
    this.store.setState(
      this.ownSession?.getState(timeZone) ?? { ...EMPTY_RECORDING_STATE, status },
    );
  }

  private async handleBatch(batch: LocationBatch): Promise<void> {
    this.pendingBatches.push({ batch, clockT: this.dependencies.platform.clock.getTime() });
    const session = await this.runOperation(async () => this.sessions.running);
    if (!session) return;
    void this.trailMapLoader.loadNearLastPoint(session);
    const { header, status, lastPoint, trailMaps } = session;
    const { userId, hasMockLocation } = header;
    const event = { userId, status, lastPoint, hasMockLocation, trailMaps };
    await Promise.allSettled([...this.batchListeners].map((listener) => listener(event)));
  }

  private async storePendingBatches(): Promise<void> {
    if (!this.sessions.isLoaded || this.pendingBatches.length === 0) return;
    const batches = this.pendingBatches.splice(0);
    const session = this.sessions.running;
    if (session) {
      batches.forEach(({ batch, clockT }) => session.addBatch(batch, clockT));
      await this.writeSession(session);
      await this.stopIfDue();
    } else {
      // iOS can relaunch the task after its session has ended.
      await this.locationTask.stop();
    }
  }

  private async writeSession(session: UnsavedSession): Promise<void> {
    const hadStorageError = session.hasStorageError;
    await session.write();
    if (session.hasStorageError && !hadStorageError) await this.notifyUser('storageFull');
  }

  private async stopIfDue(): Promise<void> {
    const session = this.sessions.running;
    const reason = session?.findAutomaticStopReason(this.getTime());
    if (!session || !reason) return;
    await this.stopSession(session, reason);
    await this.notifyUser(reason);
  }

  private async stopSession(session: UnsavedSession, reason: StopReason): Promise<void> {
    session.stop(reason, this.getTime());
    await session.write();
    await this.locationTask.stop();
    void this.trailMapLoader.loadForRoute(session);
  }

  private async deleteSession(session: UnsavedSession): Promise<void> {
    await this.sessions.delete(session);
    if (!session.header.stop) await this.locationTask.stop();
  }

  /** The screens show the same information, so a notification that fails changes nothing. */
  private async notifyUser(kind: 'noMovement' | 'pointLimit' | 'storageFull'): Promise<void> {
    const { platform, i18n } = this.dependencies;
    const title = i18n.t(`track.notifications.${kind}.title`);
    const body = i18n.t(`track.notifications.${kind}.body`);
    const notification = { id: `recording-${kind}`, title, body, url: 'traccia://track' };
    await platform.notifications.show(notification).catch(() => undefined);
  }
}
