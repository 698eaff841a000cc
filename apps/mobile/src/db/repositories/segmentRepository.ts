import type { Run, Segment } from '@traccia/domain/tracking';
import type { SqlConnection } from '../../platform/storage';

export interface SavedRun extends Run {
  sessionId: string;
}

export async function listSegments(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<Segment[]> {
  const rows = await sql.getAllAsync<{ segment: string }>(
    'SELECT segment FROM segments WHERE user_id = ? AND session_id = ? ORDER BY segment_index',
    [userId, sessionId],
  );
  return rows.map((row) => JSON.parse(row.segment) as Segment);
}

/** The runs of every session that is not suspect, in time order. */
export async function listRuns(sql: SqlConnection, userId: string): Promise<SavedRun[]> {
  const rows = await sql.getAllAsync<{ session_id: string; segment: string }>(
    `SELECT session_id, segment FROM sessions
     JOIN segments ON segments.user_id = sessions.user_id AND segments.session_id = sessions.id
     WHERE sessions.user_id = ? AND type = 'run' AND NOT is_suspect
     ORDER BY start_t, segment_index`,
    [userId],
  );
  return rows.map((row) => ({ ...(JSON.parse(row.segment) as Run), sessionId: row.session_id }));
}

export async function replaceSegments(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
  segments: readonly Segment[],
): Promise<void> {
  await sql.runAsync('DELETE FROM segments WHERE user_id = ? AND session_id = ?', [
    userId,
    sessionId,
  ]);
  await sql.runAsync(
    `INSERT INTO segments (user_id, session_id, segment_index, type, segment)
     SELECT ?, ?, key, value ->> 'type', value FROM json_each(?)`,
    [userId, sessionId, JSON.stringify(segments)],
  );
}
