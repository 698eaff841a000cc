import type { SyncedSession } from '@traccia/domain/sessions';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../db/database';
import { listPhotos } from '../photos/repository';
import type { SessionTables } from './tables';

export type SessionRow = Selectable<SessionTables['sessions']>;
export type NewSession = Omit<Insertable<SessionTables['sessions']>, 'version'>;

/**
 * Takes the next position in the user's change feed. The update holds the user's row lock until
 * the commit, so versions become visible in order and a cursor never passes a pending change.
 */
async function incrementJournalVersion(transaction: Database, userId: string): Promise<number> {
  const { journalVersion } = await transaction
    .updateTable('users')
    .set({ journalVersion: sql`journal_version + 1` })
    .where('id', '=', userId)
    .returning('journalVersion')
    .executeTakeFirstOrThrow();
  return journalVersion;
}

/** Resolves `null` when a session with this id exists. */
export async function insertSession(
  transaction: Database,
  session: NewSession,
  track: Buffer,
): Promise<SessionRow | null> {
  const version = await incrementJournalVersion(transaction, session.userId);
  const row = await transaction
    .insertInto('sessions')
    .values({ ...session, version })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) return null;

  await transaction.insertInto('sessionTracks').values({ sessionId: row.id, track }).execute();
  return row;
}

export async function findSession(db: Database, id: string): Promise<SessionRow | null> {
  const row = await db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
  return row ?? null;
}

export async function findTrack(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<Buffer | null> {
  const row = await db
    .selectFrom('sessionTracks')
    .innerJoin('sessions', 'sessions.id', 'sessionTracks.sessionId')
    .select('track')
    .where('sessionId', '=', sessionId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.track ?? null;
}

export async function hasOverlappingSession(
  db: Database,
  { userId, startedAt, endedAt }: Pick<SessionRow, 'userId' | 'startedAt' | 'endedAt'>,
): Promise<boolean> {
  const row = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('startedAt', '<', endedAt)
    .where('endedAt', '>', startedAt)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Moves the session to the end of its user's change feed. */
export async function markSessionChanged(
  transaction: Database,
  userId: string,
  sessionId: string,
): Promise<void> {
  const version = await incrementJournalVersion(transaction, userId);
  await transaction.updateTable('sessions').set({ version }).where('id', '=', sessionId).execute();
}

export async function isSessionDeleted(db: Database, userId: string, id: string): Promise<boolean> {
  const row = await db
    .selectFrom('sessionTombstones')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

/** The session's track, photo rows and pin entries go with it, by cascade. */
export async function replaceSessionWithTombstone(
  transaction: Database,
  userId: string,
  id: string,
): Promise<void> {
  const version = await incrementJournalVersion(transaction, userId);
  await transaction.insertInto('sessionTombstones').values({ userId, id, version }).execute();
  await transaction
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();
}

/** The user's changes after `cursor`, oldest first. */
export function listChanges(
  db: Database,
  userId: string,
  cursor: number,
  limit: number,
): Promise<{ id: string; version: number; isDeleted: boolean }[]> {
  const sessions = db
    .selectFrom('sessions')
    .select(['id', 'version', sql<boolean>`false`.as('isDeleted')])
    .where('userId', '=', userId)
    .where('version', '>', cursor);
  const tombstones = db
    .selectFrom('sessionTombstones')
    .select(['id', 'version', sql<boolean>`true`.as('isDeleted')])
    .where('userId', '=', userId)
    .where('version', '>', cursor);
  return sessions.unionAll(tombstones).orderBy('version').limit(limit).execute();
}

export async function listSyncedSessions(db: Database, ids: string[]): Promise<SyncedSession[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('sessions')
    .leftJoin('resorts', 'resorts.id', 'sessions.resortId')
    .selectAll('sessions')
    .select('resorts.name as resortName')
    .where('sessions.id', 'in', ids)
    .orderBy('sessions.version')
    .execute();
  const photos = await listPhotos(db, ids);

  return rows.map((row) => ({
    id: row.id,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    pauses: row.pauses,
    trim: row.trim,
    source: row.source,
    hasMockLocations: row.hasMockLocations,
    resortName: row.resortName,
    timeZone: row.timeZone,
    localDate: row.localDate,
    analysis: { ...row.analysis, resortId: row.resortId },
    outline: row.outline,
    photos: photos.filter(({ sessionId }) => sessionId === row.id),
    ineligibleReason: row.ineligibleReason,
  }));
}
