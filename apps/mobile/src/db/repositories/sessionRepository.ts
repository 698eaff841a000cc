import type { JournalSession } from '@traccia/domain/journal';
import type { IneligibleReason, SessionSource } from '@traccia/domain/sessions';
import type { SessionStats } from '@traccia/domain/tracking';
import type { SqlConnection, SqlValue } from '../../platform/storage';

/** `startT` and `endT` are those of the untrimmed recording. */
export interface SessionRecord extends JournalSession {
  timeZone: string;
  source: SessionSource;
  hasMockLocation: boolean;
  /** Why the session earns no pins. Only the server reports `future` and `overlap`. */
  ineligibleReason: IneligibleReason | null;
}

export interface SavedSession extends SessionRecord {
  /** The server has the session, though perhaps not yet its photos. */
  synced: boolean;
  /** Covers the session and its photos. */
  uploadState: 'uploaded' | 'pending' | 'rejected';
  /** The API's error code while `uploadState` is `rejected`. */
  rejectionCode: string | null;
  healthWritten: boolean;
}

interface SessionRow {
  id: string;
  start_t: number;
  end_t: number;
  local_date: string;
  time_zone: string;
  resort_id: string | null;
  resort_name: string | null;
  stats: string;
  is_suspect: number;
  source: SessionSource;
  has_mock_location: number;
  ineligible_reason: IneligibleReason | null;
  health_written: number;
  is_session_queued: number | null;
  rejection_code: string | null;
}

function getUploadState(row: SessionRow): SavedSession['uploadState'] {
  if (row.rejection_code !== null) return 'rejected';
  return row.is_session_queued === null ? 'uploaded' : 'pending';
}

function toSavedSession(row: SessionRow): SavedSession {
  return {
    id: row.id,
    startT: row.start_t,
    endT: row.end_t,
    localDate: row.local_date,
    timeZone: row.time_zone,
    resortId: row.resort_id,
    resortName: row.resort_name,
    stats: JSON.parse(row.stats) as SessionStats,
    isSuspect: row.is_suspect === 1,
    source: row.source,
    hasMockLocation: row.has_mock_location === 1,
    ineligibleReason: row.ineligible_reason,
    synced: row.is_session_queued !== 1,
    uploadState: getUploadState(row),
    rejectionCode: row.rejection_code,
    healthWritten: row.health_written === 1,
  };
}

/** In `uploads`, `is_session_queued` is 0 for photos alone, and the join gives NULL for nothing. */
async function selectSessions(
  sql: SqlConnection,
  userId: string,
  condition: string,
  parameters: SqlValue[],
): Promise<SavedSession[]> {
  const rows = await sql.getAllAsync<SessionRow>(
    `WITH uploads AS (
       SELECT session_id,
         max(type = 'uploadSession') AS is_session_queued,
         max(rejection_code) AS rejection_code
       FROM sync_operations
       WHERE user_id = ? AND type IN ('uploadSession', 'uploadPhoto')
       GROUP BY session_id
     )
     SELECT sessions.*, is_session_queued, rejection_code
     FROM sessions LEFT JOIN uploads ON uploads.session_id = sessions.id
     WHERE user_id = ? AND ${condition}
     ORDER BY start_t`,
    [userId, userId, ...parameters],
  );
  return rows.map(toSavedSession);
}

export function listSessions(sql: SqlConnection, userId: string): Promise<SavedSession[]> {
  return selectSessions(sql, userId, 'TRUE', []);
}

export function listSessionsOnDate(
  sql: SqlConnection,
  userId: string,
  localDate: string,
): Promise<SavedSession[]> {
  return selectSessions(sql, userId, 'local_date = ?', [localDate]);
}

export async function findSession(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<SavedSession | null> {
  return (await selectSessions(sql, userId, 'id = ?', [sessionId]))[0] ?? null;
}

/** An update replaces the results of the analysis and keeps `health_written`. */
export async function upsertSession(
  sql: SqlConnection,
  userId: string,
  session: SessionRecord,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO sessions (user_id, id, start_t, end_t, local_date, time_zone, resort_id,
       resort_name, stats, is_suspect, source, has_mock_location, ineligible_reason)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (user_id, id) DO UPDATE SET
       (local_date, time_zone, resort_id, resort_name, stats, is_suspect, ineligible_reason) =
       (excluded.local_date, excluded.time_zone, excluded.resort_id, excluded.resort_name,
        excluded.stats, excluded.is_suspect, excluded.ineligible_reason)`,
    [
      userId,
      session.id,
      session.startT,
      session.endT,
      session.localDate,
      session.timeZone,
      session.resortId,
      session.resortName,
      JSON.stringify(session.stats),
      Number(session.isSuspect),
      session.source,
      Number(session.hasMockLocation),
      session.ineligibleReason,
    ],
  );
}

export async function markHealthWritten(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<void> {
  await sql.runAsync('UPDATE sessions SET health_written = 1 WHERE user_id = ? AND id = ?', [
    userId,
    sessionId,
  ]);
}

/** Cascades to the session's route, segments and photos. */
export async function deleteSession(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<void> {
  await sql.runAsync('DELETE FROM sessions WHERE user_id = ? AND id = ?', [userId, sessionId]);
}

export async function deleteAllSessions(sql: SqlConnection, userId: string): Promise<void> {
  await sql.runAsync('DELETE FROM sessions WHERE user_id = ?', [userId]);
}
