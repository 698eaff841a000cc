import type { RouteOutline } from '@traccia/domain/journal';
import type { Database } from '../../db/Database';
import { findPhoto, listAllPhotos } from '../../db/repositories/photoRepository';
import { getOutlineOnDate } from '../../db/repositories/routeRepository';
import { listRuns, type SavedRun } from '../../db/repositories/segmentRepository';
import {
  deleteAllSessions,
  findSession,
  listSessions,
  listSessionsOnDate,
  markHealthWritten,
  type SavedSession,
} from '../../db/repositories/sessionRepository';
import {
  deleteSyncState,
  enqueueOperation,
  findCursor,
  findOperation,
} from '../../db/repositories/syncRepository';
import type { Files } from '../../platform/files';
import type { HealthStore } from '../../platform/health';
import type { Unsubscribe } from '../../platform/system';
import { insertNewSession, type NewSession } from './insertNewSession';
import { JournalEdit } from './JournalEdit';
import { loadDay, type LoadedDay } from './loadDay';

interface JournalDependencies {
  database: Database;
  files: Files;
  healthStore: HealthStore;
  isHealthSyncOn(userId: string): boolean;
}

/** `user` for a change that queues sync operations, `sync` for a result of the server. */
type ChangeOrigin = 'user' | 'sync';

/** The saved sessions on this phone. It never uses the network; `JournalSync` does. */
export class Journal {
  private readonly listeners = new Set<(origin: ChangeOrigin) => void>();
  private readonly database: Database;

  constructor(private readonly dependencies: JournalDependencies) {
    this.database = dependencies.database;
  }

  /** Calls `listener` after each committed change. */
  subscribe(listener: (origin: ChangeOrigin) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves once the session is on disk. Repeating it for a saved or deleted id adds nothing. */
  async saveSession(session: NewSession): Promise<void> {
    const { id, userId } = session;
    const savedSession = await this.edit(userId, 'user', async ({ sql }) => {
      const isKnown =
        (await findSession(sql, userId, id)) ?? (await findOperation(sql, userId, id));
      if (!isKnown) await insertNewSession(sql, session);
      return findSession(sql, userId, id);
    });
    if (savedSession?.healthWritten === false) {
      // The session is saved whatever the health store does, and healthWritten stays false.
      await this.writeWorkout(session).catch(() => undefined);
    }
  }

  findSession(userId: string, sessionId: string): Promise<SavedSession | null> {
    return this.database.runTransaction((sql) => findSession(sql, userId, sessionId));
  }

  /** In time order. Reads no track. */
  listSessions(userId: string): Promise<SavedSession[]> {
    return this.database.runTransaction((sql) => listSessions(sql, userId));
  }

  /** The runs of every session that is not suspect, in time order. */
  listRuns(userId: string): Promise<SavedRun[]> {
    return this.database.runTransaction((sql) => listRuns(sql, userId));
  }

  getDayOutline(userId: string, localDate: string): Promise<RouteOutline> {
    return this.database.runTransaction((sql) => getOutlineOnDate(sql, userId, localDate));
  }

  loadDay(
    userId: string,
    localDate: string,
    previousDay?: LoadedDay | null,
  ): Promise<LoadedDay | null> {
    return this.database.runTransaction((sql) => loadDay(sql, userId, localDate, previousDay));
  }

  /** The number of days with a session or a photo that the server does not have. */
  async countPendingDays(userId: string): Promise<number> {
    const sessions = await this.listSessions(userId);
    const pendingSessions = sessions.filter(({ uploadState }) => uploadState !== 'uploaded');
    return new Set(pendingSessions.map(({ localDate }) => localDate)).size;
  }

  /** Whether this phone has read the user's journal from the server at least once. */
  async isRestored(userId: string): Promise<boolean> {
    return (await this.database.runTransaction((sql) => findCursor(sql, userId))) !== null;
  }

  deleteDay(userId: string, localDate: string): Promise<void> {
    return this.edit(userId, 'user', async (edit) => {
      for (const { id } of await listSessionsOnDate(edit.sql, userId, localDate)) {
        await edit.removeSession(id);
        // Queued for an unsynced session too: its upload may have arrived without a response.
        await enqueueOperation(edit.sql, userId, {
          type: 'deleteSession',
          sessionId: id,
          targetId: id,
        });
      }
    });
  }

  deletePhoto(userId: string, photoId: string): Promise<void> {
    return this.edit(userId, 'user', async (edit) => {
      const photo = await findPhoto(edit.sql, userId, photoId);
      if (photo === null) return;
      await edit.removePhoto(photo);
      await enqueueOperation(edit.sql, userId, {
        type: 'deletePhoto',
        sessionId: photo.sessionId,
        targetId: photoId,
      });
    });
  }

  /** Erases the user's rows and photo files after the account is deleted. Workouts stay. */
  deleteLocalCopy(userId: string): Promise<void> {
    return this.edit(userId, 'sync', async (edit) => {
      for (const photo of await listAllPhotos(edit.sql, userId)) {
        await edit.removePhoto(photo);
      }
      await deleteAllSessions(edit.sql, userId);
      await deleteSyncState(edit.sql, userId);
    });
  }

  /** Runs `run` as one transaction, then deletes what it orphaned and notifies the listeners. */
  async edit<Result>(
    userId: string,
    origin: ChangeOrigin,
    run: (edit: JournalEdit) => Promise<Result>,
  ): Promise<Result> {
    const { files, healthStore } = this.dependencies;
    const { edit, result } = await this.database.runTransaction(async (sql) => {
      const edit = new JournalEdit(sql, userId);
      return { edit, result: await run(edit) };
    });
    await Promise.allSettled([
      ...edit.orphanedPhotoPaths.map((path) => files.delete(path)),
      ...edit.orphanedWorkoutIds.map((sessionId) => healthStore.deleteWorkout(sessionId)),
    ]);
    this.listeners.forEach((listener) => listener(origin));
    return result;
  }

  /** Imported sessions are skipped, since the app that recorded them writes its own workouts. */
  private async writeWorkout({
    id,
    userId,
    source,
    recording,
    analysis,
  }: NewSession): Promise<void> {
    const { healthStore, isHealthSyncOn } = this.dependencies;
    if (source !== 'recorded' || !isHealthSyncOn(userId)) return;
    const { startT, endT } = recording.trim ?? recording;
    const workout = { sessionId: id, startT, endT, distanceM: analysis.stats.distanceM };
    let isWritten = await healthStore.writeWorkout(workout);
    // The switch belongs to the account, so a new phone has not asked for access yet.
    if (!isWritten && (await healthStore.requestAccess()) === 'granted') {
      isWritten = await healthStore.writeWorkout(workout);
    }
    if (isWritten) await this.edit(userId, 'sync', ({ sql }) => markHealthWritten(sql, userId, id));
  }
}
