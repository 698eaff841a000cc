import type { RouteOutline } from '@traccia/domain/journal';
import type { TimeRange } from '@traccia/domain/tracking';
import type { SqlConnection } from '../../platform/storage';

export interface RouteRecord {
  pauses: readonly TimeRange[];
  trim: TimeRange | null;
  outline: RouteOutline;
  /** The encoded track, or `null` until that of a restored session is downloaded. */
  track: Uint8Array | null;
}

interface RouteRow {
  pauses: string;
  trim: string;
  outline: string;
  track: Uint8Array | null;
}

export async function getRoute(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<RouteRecord> {
  const [row] = await sql.getAllAsync<RouteRow>(
    'SELECT pauses, trim, outline, track FROM routes WHERE user_id = ? AND session_id = ?',
    [userId, sessionId],
  );
  if (!row) throw new Error(`No route for sessionId ${sessionId}`);
  return {
    pauses: JSON.parse(row.pauses) as TimeRange[],
    trim: JSON.parse(row.trim) as TimeRange | null,
    outline: JSON.parse(row.outline) as RouteOutline,
    track: row.track,
  };
}

/** The lines of every session on `localDate`. */
export async function getOutlineOnDate(
  sql: SqlConnection,
  userId: string,
  localDate: string,
): Promise<RouteOutline> {
  const rows = await sql.getAllAsync<Pick<RouteRow, 'outline'>>(
    `SELECT outline FROM sessions
     JOIN routes ON routes.user_id = sessions.user_id AND routes.session_id = sessions.id
     WHERE sessions.user_id = ? AND local_date = ?`,
    [userId, localDate],
  );
  return rows.flatMap((row) => JSON.parse(row.outline) as RouteOutline);
}

/** An update replaces the outline only, since a recording never changes. */
export async function upsertRoute(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
  { pauses, trim, outline, track }: RouteRecord,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO routes (user_id, session_id, pauses, trim, outline, track)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (user_id, session_id) DO UPDATE SET outline = excluded.outline`,
    [
      userId,
      sessionId,
      JSON.stringify(pauses),
      JSON.stringify(trim),
      JSON.stringify(outline),
      track,
    ],
  );
}

export async function setTrack(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
  track: Uint8Array,
): Promise<void> {
  await sql.runAsync('UPDATE routes SET track = ? WHERE user_id = ? AND session_id = ?', [
    track,
    userId,
    sessionId,
  ]);
}
