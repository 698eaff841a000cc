import {
  findIneligibleReason,
  type SessionChanges,
  type SessionChangesQuery,
  type SessionUpload,
  type SyncedSession,
} from '@traccia/domain/sessions';
import type { FastifyBaseLogger } from 'fastify';
import { lockUser } from '../accounts/repository';
import { revokeChallengeWins, settleChallenges } from '../challenges/settlement';
import type { Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { sendNotifications } from '../notifications/service';
import { getSessionPhotosKey } from '../photos/mediaKeys';
import { awardSessionPins, recountDayPins } from '../trophy/pins';
import { analyzeUpload, type AnalyzedUpload } from './analyzeUpload';
import {
  findSession,
  hasOverlappingSession,
  insertSession,
  isSessionDeleted,
  listChanges,
  listSyncedSessions,
  replaceSessionWithTombstone,
  type SessionRow,
} from './repository';

export function createSessionNotFoundError(sessionId: string): ApiError {
  return new ApiError(404, 'session_not_found', `The user has no session ${sessionId}`);
}

export function createSessionDeletedError(sessionId: string): ApiError {
  return new ApiError(410, 'session_deleted', `Session ${sessionId} has been deleted`);
}

/** Resolves `null` when a session with this id exists. */
async function storeUpload(
  transaction: Database,
  identity: Pick<SessionRow, 'id' | 'userId' | 'receivedAt'>,
  upload: SessionUpload,
  { track, analysis, outline, timeZone, localDate }: AnalyzedUpload,
): Promise<SessionRow | null> {
  const { source, hasMockLocations, pauses, trim } = upload;
  const period = { startedAt: new Date(upload.startedAt), endedAt: new Date(upload.endedAt) };
  const ineligibleReason = findIneligibleReason({
    source,
    hasMockLocations,
    isSuspect: analysis.isSuspect,
    endT: period.endedAt.getTime(),
    receivedT: identity.receivedAt.getTime(),
    overlapsEarlierSession: await hasOverlappingSession(transaction, { ...identity, ...period }),
  });
  const session = {
    ...identity,
    ...period,
    resortId: analysis.resortId,
    timeZone,
    localDate,
    source,
    hasMockLocations,
    pauses: JSON.stringify(pauses),
    trim: trim && JSON.stringify(trim),
    analysis: JSON.stringify(analysis),
    outline: JSON.stringify(outline),
    ineligibleReason,
  };
  return insertSession(transaction, session, track);
}

/** Idempotent: a repeated upload changes nothing and returns the stored session. */
export async function saveSession(
  dependencies: AppDependencies,
  log: FastifyBaseLogger,
  userId: string,
  sessionId: string,
  upload: SessionUpload,
): Promise<SyncedSession> {
  const { db, clock } = dependencies;
  const analyzedUpload = await analyzeUpload(db, upload);

  const events = await db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (await isSessionDeleted(transaction, userId, sessionId)) {
      throw createSessionDeletedError(sessionId);
    }

    const identity = { id: sessionId, userId, receivedAt: new Date(clock.getTime()) };
    const session = await storeUpload(transaction, identity, upload, analyzedUpload);
    if (!session) {
      if ((await findSession(transaction, sessionId))?.userId === userId) return [];
      throw new ApiError(409, 'id_conflict', `Session id ${sessionId} is in use`);
    }

    await awardSessionPins(transaction, user, session);
    return settleChallenges(transaction, session);
  });
  await sendNotifications(dependencies, log, events);

  const [syncedSession] = await listSyncedSessions(db, [sessionId]);
  if (!syncedSession) throw createSessionDeletedError(sessionId);
  return syncedSession;
}

/** Idempotent. An unknown id gets a tombstone too, since a deletion can overtake its upload. */
export async function deleteSession(
  { db, mediaStorage }: AppDependencies,
  userId: string,
  sessionId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    if (await isSessionDeleted(transaction, userId, sessionId)) return;

    const session = await findSession(transaction, sessionId);
    if (session && session.userId !== userId) throw createSessionNotFoundError(sessionId);

    await revokeChallengeWins(transaction, sessionId);
    await replaceSessionWithTombstone(transaction, userId, sessionId);
    if (!session) return;

    await recountDayPins(transaction, userId, session.localDate);
    // Before the commit, so that a failure leaves a session to delete again and no orphaned file.
    await mediaStorage.delete(getSessionPhotosKey(userId, sessionId));
  });
}

export async function getSessionChanges(
  db: Database,
  userId: string,
  { cursor, limit }: SessionChangesQuery,
): Promise<SessionChanges> {
  const pendingChanges = await listChanges(db, userId, cursor, limit + 1);
  const changes = pendingChanges.slice(0, limit);
  const sessionIds = changes.filter(({ isDeleted }) => !isDeleted).map(({ id }) => id);
  return {
    sessions: await listSyncedSessions(db, sessionIds),
    deletedSessionIds: changes.filter(({ isDeleted }) => isDeleted).map(({ id }) => id),
    cursor: changes.at(-1)?.version ?? cursor,
    hasMore: pendingChanges.length > limit,
  };
}
