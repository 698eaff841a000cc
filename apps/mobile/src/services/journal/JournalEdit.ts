import { deletePhoto, listPhotos, type SavedPhoto } from '../../db/repositories/photoRepository';
import { deleteSession, findSession } from '../../db/repositories/sessionRepository';
import {
  deleteSessionOperations,
  deleteTargetOperation,
} from '../../db/repositories/syncRepository';
import type { SqlConnection } from '../../platform/storage';

/**
 * One transaction on a user's journal. It collects the files and workouts of the rows that it
 * removes, because those may be deleted only after the commit.
 */
export class JournalEdit {
  readonly orphanedPhotoPaths: string[] = [];
  readonly orphanedWorkoutIds: string[] = [];

  constructor(
    readonly sql: SqlConnection,
    readonly userId: string,
  ) {}

  /** Removes the session, its photos and its queued operations from this phone. */
  async removeSession(sessionId: string): Promise<void> {
    const { sql, userId } = this;
    if ((await findSession(sql, userId, sessionId))?.healthWritten) {
      this.orphanedWorkoutIds.push(sessionId);
    }
    for (const photo of await listPhotos(sql, userId, sessionId)) {
      await this.removePhoto(photo);
    }
    await deleteSession(sql, userId, sessionId);
    await deleteSessionOperations(sql, userId, sessionId);
  }

  /** Removes the photo and its queued upload from this phone. */
  async removePhoto({ id, path }: SavedPhoto): Promise<void> {
    await deletePhoto(this.sql, this.userId, id);
    await deleteTargetOperation(this.sql, this.userId, id);
    if (path !== null) this.orphanedPhotoPaths.push(path);
  }
}
