import { createRouteOutline, type RouteOutline } from '@traccia/domain/journal';
import type { SessionUpload } from '@traccia/domain/sessions';
import { getLocalDate } from '@traccia/domain/time';
import {
  analyzeSession,
  createTrailIndex,
  decodeTrack,
  hasValidCoordinates,
  TrackEncodingError,
  type SessionAnalysis,
  type TrackPoint,
  type TrailIndex,
} from '@traccia/domain/tracking';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { findTrailMapsNear } from '../resorts/trailMapRepository';

export interface AnalyzedUpload {
  track: Buffer;
  analysis: SessionAnalysis;
  outline: RouteOutline;
  timeZone: string;
  localDate: string;
}

const trailIndexes = new LRUCache<string, { trailMaps: TrailMap[]; trailIndex: TrailIndex }>({
  max: 30,
});

function decodePoints(track: Buffer): TrackPoint[] {
  try {
    return decodeTrack(track);
  } catch (error) {
    if (!(error instanceof TrackEncodingError)) throw error;
    throw error.code === 'too_many_points'
      ? new ApiError(413, 'too_many_points', error.message)
      : new ApiError(400, 'invalid_track', error.message);
  }
}

/** An index is faster on the cells that an earlier track has visited. */
function getTrailIndex(trailMaps: TrailMap[]): TrailIndex {
  const key = trailMaps.map(({ resortId }) => resortId).join();
  const cached = trailIndexes.get(key);
  if (cached?.trailMaps.every((trailMap, index) => trailMap === trailMaps[index]))
    return cached.trailIndex;
  const trailIndex = createTrailIndex(trailMaps);
  trailIndexes.set(key, { trailMaps, trailIndex });
  return trailIndex;
}

/** Computes everything that the server stores about a session from the uploaded points. */
export async function analyzeUpload(db: Database, upload: SessionUpload): Promise<AnalyzedUpload> {
  const { pauses, trim, deviceTimeZone } = upload;
  const startT = Date.parse(upload.startedAt);
  const endT = Date.parse(upload.endedAt);
  const track = Buffer.from(upload.track, 'base64');
  const points = decodePoints(track);
  if (!points.some(({ t }) => startT <= t && t <= endT)) {
    throw new ApiError(400, 'empty_track', 'track has no point between startedAt and endedAt');
  }

  const trailMaps = await findTrailMapsNear(db, points.filter(hasValidCoordinates));
  const recording = { startT, endT, points, pauses, trim };
  const { route, ...analysis } = analyzeSession(recording, getTrailIndex(trailMaps));
  const timeZone =
    trailMaps.find(({ resortId }) => resortId === analysis.resortId)?.timeZone ?? deviceTimeZone;

  return {
    track,
    analysis,
    outline: createRouteOutline({ route, segments: analysis.segments }),
    timeZone,
    localDate: getLocalDate(startT, timeZone),
  };
}
