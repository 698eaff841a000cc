import type { Database } from '../../db/Database';
import { findPhoto } from '../../db/repositories/photoRepository';
import { getRoute } from '../../db/repositories/routeRepository';
import { findSession } from '../../db/repositories/sessionRepository';
import {
  deleteOperation,
  findCursor,
  findOperation,
  listOperations,
  rejectOperation,
  setCursor,
  type SyncOperation,
} from '../../db/repositories/syncRepository';
import type { Files } from '../../platform/files';
import type { Connectivity } from '../../platform/system';
import { ApiError } from '../api/ApiError';
import { applyServerPhoto, applyServerSession } from './applyServerSession';
import type { Journal } from './Journal';
import type { JournalEdit } from './JournalEdit';
import type { SessionApi } from './SessionApi';

/** The phone's own rejection code, beside those of the API. */
const PHOTO_UNREADABLE_CODE = 'photo_unreadable';

/** Unauthorized and rate limited: these say nothing about the operation itself. */
const BLOCKING_STATUSES = [401, 429];

interface SyncPassDependencies {
  database: Database;
  journal: Journal;
  connectivity: Connectivity;
  files: Files;
  sessionApi: SessionApi;
  userId: string;
  isUserSignedIn(): boolean;
  onSessionsChange(): void;
}

/** The id to delete is another user's, so the server holds nothing of this user's to delete. */
const NOT_FOUND_CODES = ['session_not_found', 'photo_not_found'];

function hasBlockingStatus(error: unknown): boolean {
  return error instanceof ApiError && BLOCKING_STATUSES.includes(error.status ?? 0);
}

/** The API's code for a request that it refuses. A proxy's 4xx page has none. */
function getRejectionCode(error: unknown): string | null {
  const isClientError = error instanceof ApiError && error.status !== null && error.status < 500;
  return isClientError ? error.code : null;
}

function ignoreNotFound(error: unknown): void {
  if (!NOT_FOUND_CODES.includes(getRejectionCode(error) ?? '')) throw error;
}

/** One exchange with the server for one user: the queue goes up, and the changes come down. */
export class SyncPass {
  constructor(private readonly dependencies: SyncPassDependencies) {}

  /**
   * Tries each queued operation once, and resolves whether none is left to retry. One failure
   * does not stop the others, unless the phone is offline or the API refuses the user.
   */
  async pushOperations(): Promise<boolean> {
    const { connectivity, database, userId } = this.dependencies;
    let isComplete = true;
    for (const operation of await database.runTransaction((sql) => listOperations(sql, userId))) {
      if (operation.rejectionCode !== null) continue;
      try {
        await this.pushOperation(operation);
      } catch (error) {
        if (hasBlockingStatus(error) || !connectivity.isOnline()) throw error;
        // A deletion is never given up, since the user could not see or repeat it.
        const isUpload = operation.type === 'uploadSession' || operation.type === 'uploadPhoto';
        const rejectionCode = isUpload ? getRejectionCode(error) : null;
        if (rejectionCode === null) {
          isComplete = false;
        } else {
          await this.handleRejection(operation, rejectionCode);
        }
      }
    }
    return isComplete;
  }

  /** Stores each page with its cursor, so that an interrupted restore continues where it was. */
  async pullChanges(): Promise<void> {
    const { database, sessionApi, userId } = this.dependencies;
    let cursor = await database.runTransaction((sql) => findCursor(sql, userId));
    let hasMore = true;
    while (hasMore) {
      const page = await sessionApi.fetchChanges(cursor ?? 0);
      if (page.cursor === cursor) return;
      await this.commit(async (edit) => {
        for (const session of page.sessions) await applyServerSession(edit, session);
        for (const sessionId of page.deletedSessionIds) await edit.removeSession(sessionId);
        await setCursor(edit.sql, userId, page.cursor);
      });
      if (cursor !== null) this.dependencies.onSessionsChange();
      ({ cursor, hasMore } = page);
    }
  }

  private async pushOperation(operation: SyncOperation): Promise<void> {
    const { sessionApi } = this.dependencies;
    switch (operation.type) {
      case 'uploadSession':
        return this.uploadSession(operation);
      case 'uploadPhoto':
        return this.uploadPhoto(operation);
      case 'deleteSession':
        await sessionApi.deleteSession(operation.targetId).catch(ignoreNotFound);
        return this.completeOperation(operation);
      case 'deletePhoto':
        await sessionApi.deletePhoto(operation.targetId).catch(ignoreNotFound);
        return this.completeOperation(operation);
    }
  }

  private async uploadSession(operation: SyncOperation): Promise<void> {
    const { database, sessionApi, userId } = this.dependencies;
    const upload = await database.runTransaction(async (sql) => {
      const session = await findSession(sql, userId, operation.sessionId);
      return session && { session, route: await getRoute(sql, userId, session.id) };
    });
    // The user deleted the day after this pass read the queue.
    if (upload === null) return;
    const serverSession = await sessionApi.uploadSession(upload.session, upload.route);
    await this.completeOperation(operation, (edit) => applyServerSession(edit, serverSession));
  }

  private async uploadPhoto(operation: SyncOperation): Promise<void> {
    const { database, files, sessionApi, userId } = this.dependencies;
    const photo = await database.runTransaction(async (sql) => {
      const isSessionQueued = (await findOperation(sql, userId, operation.sessionId)) !== null;
      return isSessionQueued ? null : findPhoto(sql, userId, operation.targetId);
    });
    // The photo waits for its session, or was deleted after this pass read the queue.
    if (!photo?.path) return;
    const file = await files.getBlob(photo.path).catch(() => null);
    if (file === null) return this.handleRejection(operation, PHOTO_UNREADABLE_CODE);
    const serverPhoto = await sessionApi.uploadPhoto(photo, file);
    await this.completeOperation(operation, (edit) => applyServerPhoto(edit, serverPhoto));
  }

  private async completeOperation(
    operation: SyncOperation,
    applyResponse?: (edit: JournalEdit) => Promise<void>,
  ): Promise<void> {
    await this.commit(async (edit) => {
      await applyResponse?.(edit);
      await deleteOperation(edit.sql, operation.id);
    });
    if (operation.targetId === operation.sessionId) this.dependencies.onSessionsChange();
  }

  private handleRejection(operation: SyncOperation, rejectionCode: string): Promise<void> {
    return this.commit(async (edit) => {
      if (rejectionCode === 'session_deleted') {
        await edit.removeSession(operation.sessionId);
      } else if (rejectionCode === 'photo_deleted') {
        const photo = await findPhoto(edit.sql, edit.userId, operation.targetId);
        if (photo) await edit.removePhoto(photo);
      } else {
        await rejectOperation(edit.sql, operation.id, rejectionCode);
      }
    });
  }

  /** A response that arrives after the account is deleted must not recreate its local copy. */
  private commit(run: (edit: JournalEdit) => Promise<void>): Promise<void> {
    const { journal, userId, isUserSignedIn } = this.dependencies;
    return journal.edit(userId, 'sync', async (edit) => {
      if (isUserSignedIn()) await run(edit);
    });
  }
}
