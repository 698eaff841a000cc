import { groupSessionsIntoDays, type TrackedDay } from '@traccia/domain/journal';
import {
  type AnalyzedSession,
  analyzeSession,
  createTrailIndex,
  decodeTrack,
  type Recording,
  TrackEncodingError,
  type TrackPoint,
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

type DecodedTrack = Pick<LoadedSession, 'recording' | 'route'>;

/** A damaged track counts as missing, so that its day still opens and downloads it again. */
function decodePoints(track: Uint8Array): TrackPoint[] | null {
  try {
    return decodeTrack(track);
  } catch (error) {
    if (error instanceof TrackEncodingError) return null;
    throw error;
  }
}

async function loadTrack(
  sql: SqlConnection,
  userId: string,
  { id, startT, endT }: SavedSession,
): Promise<DecodedTrack> {
  const { pauses, trim, track } = await getRoute(sql, userId, id);
  const points = track && decodePoints(track);
  if (points === null) return { recording: null, route: [] };
  const recording = { startT, endT, pauses, trim, points };
  // The stored segments and statistics stand; only the filtered points are derived again.
  return { recording, route: analyzeSession(recording, createTrailIndex([])).route };
}

/** A track never changes, so those of `previousDay`, an earlier result, are not decoded again. */
export async function loadDay(
  sql: SqlConnection,
  userId: string,
  localDate: string,
  previousDay?: LoadedDay | null,
): Promise<LoadedDay | null> {
  const sessions: LoadedSession[] = [];
  for (const session of await listSessionsOnDate(sql, userId, localDate)) {
    const previous = previousDay?.sessions.find(({ id }) => id === session.id);
    const { recording, route } = previous?.recording
      ? previous
      : await loadTrack(sql, userId, session);
    const segments = await listSegments(sql, userId, session.id);
    const photos = await listPhotos(sql, userId, session.id);
    sessions.push({ ...session, recording, route, segments, photos });
  }
  return groupSessionsIntoDays(sessions)[0] ?? null;
}
