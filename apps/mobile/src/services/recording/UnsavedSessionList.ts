import type { PlatformServices } from '../../platform/PlatformServices';
import type { Journal } from '../journal/Journal';
import type { RecordingHeader } from './recordingHeader';
import { readStoredSessions } from './recordingStorage';
import { UnsavedSession } from './UnsavedSession';

/** The unsaved sessions of every user on this phone. At most one of them is running. */
export class UnsavedSessionList {
  isLoaded = false;
  all: readonly UnsavedSession[] = [];

  constructor(
    private readonly platform: Pick<PlatformServices, 'keyValueStorage' | 'files'>,
    private readonly journal: Pick<Journal, 'findSession' | 'saveSession'>,
  ) {}

  get running(): UnsavedSession | undefined {
    return this.all.find(({ header }) => header.stop === null);
  }

  /** Leaves `isLoaded` false when storage is unreadable. */
  async load(): Promise<void> {
    const { keyValueStorage } = this.platform;
    const storedSessions = await readStoredSessions(keyValueStorage).catch(() => null);
    if (!storedSessions) return;
    const sessions: UnsavedSession[] = [];
    for (const stored of storedSessions) {
      const session = new UnsavedSession(keyValueStorage, stored);
      const { userId, id } = stored.header;
      // Saving twice is harmless, so an unreadable journal counts as not having the session.
      const savedSession = await this.journal.findSession(userId, id).catch(() => null);
      if (savedSession) {
        await session.remove().catch(() => undefined);
      } else {
        session.isInterrupted = true;
        sessions.push(session);
      }
    }
    this.all = sessions;
    this.isLoaded = true;
  }

  /** Resolves false, and adds nothing, when the session cannot be stored. */
  async add(header: RecordingHeader): Promise<boolean> {
    if (!this.isLoaded) return false;
    const stored = { header, points: [], nextChunkIndex: 0, isDamaged: false };
    const session = new UnsavedSession(this.platform.keyValueStorage, stored);
    await session.write();
    if (!session.hasStorageError) this.all = [...this.all, session];
    return !session.hasStorageError;
  }

  /** Commits a stopped session to the journal, and only then removes it from here. */
  async moveToJournal(session: UnsavedSession, deviceTimeZone: string): Promise<void> {
    const { id, userId, hasMockLocation, photos } = session.header;
    const { summary } = session.getState(deviceTimeZone);
    if (!summary) throw new Error(`Session ${id} must be stopped before it is saved`);
    await this.journal.saveSession({
      ...summary,
      id,
      userId,
      hasMockLocation,
      photos,
      source: 'recorded',
    });
    // If this fails, the next `load` finds the session in the journal and removes it.
    await session.remove().catch(() => undefined);
    this.all = this.all.filter((other) => other !== session);
  }

  async delete(session: UnsavedSession): Promise<void> {
    await session.remove();
    await Promise.allSettled(
      session.header.photos.map(({ path }) => this.platform.files.delete(path)),
    );
    this.all = this.all.filter((other) => other !== session);
  }
}
