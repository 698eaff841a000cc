import { groupSessionsIntoDays, type TrackedDay } from '@traccia/domain/journal';
import {
  type AnalyzedSession,
  analyzeSession,
  createTrailIndex,
  decodeTrack,
  type Recording,
} from '@traccia/domain/tracking';
import { listPhotos, type SavedPhoto } from '../../db/repositories/photoRepository';
import { getRoute } from '../../db/repositories/routeRepository';
import { listSegments } from '../../db/repositories/segmentRepository';
import { listSessionsOnDate, type SavedSession } from '../../db/repositories/sessionRepository';
import type { SqlConnection } from '../../platform/storage';

export interface LoadedSession extends SavedSession, AnalyzedSession {
  /** `null`, with an empty `route`, until the track of a restored session is downloaded. */
  recording: Recording | null;
  photos: SavedPhoto[];
}

export type LoadedDay = TrackedDay<LoadedSession>;

async function loadSession(
  sql: SqlConnection,
  userId: string,
  session: SavedSession,
): Promise<LoadedSession> {
  const { startT, endT } = session;
  const { pauses, trim, track } = await getRoute(sql, userId, session.id);
  const recording = track && { startT, endT, pauses, trim, points: decodeTrack(track) };
  return {
    ...session,
    recording,
    // The stored segments and statistics stand; only the filtered points are derived again.
    route: recording ? analyzeSession(recording, createTrailIndex([])).route : [],
    segments: await listSegments(sql, userId, session.id),
    photos: await listPhotos(sql, userId, session.id),
  };
}

export async function loadDay(
  sql: SqlConnection,
  userId: string,
  localDate: string,
): Promise<LoadedDay | null> {
  const sessions: LoadedSession[] = [];
  for (const session of await listSessionsOnDate(sql, userId, localDate)) {
    sessions.push(await loadSession(sql, userId, session));
  }
  return groupSessionsIntoDays(sessions)[0] ?? null;
}
