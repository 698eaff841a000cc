import type { SqlConnection } from '../../platform/storage';

export interface SyncOperation {
  id: number;
  type: 'uploadSession' | 'uploadPhoto' | 'deleteSession' | 'deletePhoto';
  sessionId: string;
  /** The id of the photo, or of the session again. */
  targetId: string;
  /** The API's error code, once it has refused the operation. */
  rejectionCode: string | null;
}

const SELECT_OPERATIONS = `
  SELECT id, type, session_id AS sessionId, target_id AS targetId, rejection_code AS rejectionCode
  FROM sync_operations WHERE user_id = ?`;

/** In the order in which they were queued. */
export function listOperations(sql: SqlConnection, userId: string): Promise<SyncOperation[]> {
  return sql.getAllAsync<SyncOperation>(`${SELECT_OPERATIONS} ORDER BY id`, [userId]);
}

export async function findOperation(
  sql: SqlConnection,
  userId: string,
  targetId: string,
): Promise<SyncOperation | null> {
  const operations = await sql.getAllAsync<SyncOperation>(
    `${SELECT_OPERATIONS} AND target_id = ?`,
    [userId, targetId],
  );
  return operations[0] ?? null;
}

/** A target has one operation at most, so a deletion replaces an upload under a new id. */
export async function enqueueOperation(
  sql: SqlConnection,
  userId: string,
  { type, sessionId, targetId }: Pick<SyncOperation, 'type' | 'sessionId' | 'targetId'>,
): Promise<void> {
  await sql.runAsync(
    'REPLACE INTO sync_operations (user_id, type, session_id, target_id) VALUES (?, ?, ?, ?)',
    [userId, type, sessionId, targetId],
  );
}

export async function deleteOperation(sql: SqlConnection, operationId: number): Promise<void> {
  await sql.runAsync('DELETE FROM sync_operations WHERE id = ?', [operationId]);
}

export async function deleteTargetOperation(
  sql: SqlConnection,
  userId: string,
  targetId: string,
): Promise<void> {
  await sql.runAsync('DELETE FROM sync_operations WHERE user_id = ? AND target_id = ?', [
    userId,
    targetId,
  ]);
}

export async function deleteSessionOperations(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<void> {
  await sql.runAsync('DELETE FROM sync_operations WHERE user_id = ? AND session_id = ?', [
    userId,
    sessionId,
  ]);
}

export async function rejectOperation(
  sql: SqlConnection,
  operationId: number,
  rejectionCode: string,
): Promise<void> {
  await sql.runAsync('UPDATE sync_operations SET rejection_code = ? WHERE id = ?', [
    rejectionCode,
    operationId,
  ]);
}

export async function clearRejections(sql: SqlConnection, userId: string): Promise<void> {
  await sql.runAsync('UPDATE sync_operations SET rejection_code = NULL WHERE user_id = ?', [
    userId,
  ]);
}

/** The position in the server's change feed, or `null` before the first page. */
export async function findCursor(sql: SqlConnection, userId: string): Promise<number | null> {
  const [row] = await sql.getAllAsync<{ cursor: number }>(
    'SELECT cursor FROM sync_cursors WHERE user_id = ?',
    [userId],
  );
  return row?.cursor ?? null;
}

export async function setCursor(sql: SqlConnection, userId: string, cursor: number): Promise<void> {
  await sql.runAsync('REPLACE INTO sync_cursors (user_id, cursor) VALUES (?, ?)', [userId, cursor]);
}

export async function deleteSyncState(sql: SqlConnection, userId: string): Promise<void> {
  await sql.runAsync('DELETE FROM sync_operations WHERE user_id = ?', [userId]);
  await sql.runAsync('DELETE FROM sync_cursors WHERE user_id = ?', [userId]);
}
