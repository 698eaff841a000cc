import { createRouteOutline } from '@traccia/domain/journal';
import {
  findIneligibleReason,
  type IneligibleReason,
  type SessionSource,
} from '@traccia/domain/sessions';
import { getLocalDate } from '@traccia/domain/time';
import { type AnalyzedSession, encodeTrack, type Recording } from '@traccia/domain/tracking';
import { type SavedPhoto, upsertPhoto } from '../../db/repositories/photoRepository';
import { upsertRoute } from '../../db/repositories/routeRepository';
import { replaceSegments } from '../../db/repositories/segmentRepository';
import { upsertSession } from '../../db/repositories/sessionRepository';
import { enqueueOperation } from '../../db/repositories/syncRepository';
import type { SqlConnection } from '../../platform/storage';

export interface NewSession {
  id: string;
  userId: string;
  source: SessionSource;
  recording: Recording;
  analysis: AnalyzedSession;
  /** The resort's time zone, or the device's without a resort. */
  timeZone: string;
  resortName: string | null;
  hasMockLocation: boolean;
  /** The journal owns these files once the session is saved. */
  photos: readonly (Pick<SavedPhoto, 'id' | 'lat' | 'lon' | 'takenT'> & { path: string })[];
}

/** The reasons that the phone can know. Only the server finds `future` and `overlap`. */
export function findLocalIneligibleReason({
  source,
  hasMockLocation,
  recording,
  analysis,
}: Pick<
  NewSession,
  'source' | 'hasMockLocation' | 'recording' | 'analysis'
>): IneligibleReason | null {
  return findIneligibleReason({
    source,
    hasMockLocations: hasMockLocation,
    isSuspect: analysis.isSuspect,
    endT: recording.endT,
    receivedT: recording.endT,
    overlapsEarlierSession: false,
  });
}

/** Inserts the session's rows and queues its uploads. */
export async function insertNewSession(sql: SqlConnection, session: NewSession): Promise<void> {
  const { id: sessionId, userId, recording, analysis } = session;
  await upsertSession(sql, userId, {
    id: sessionId,
    startT: recording.startT,
    endT: recording.endT,
    localDate: getLocalDate(recording.startT, session.timeZone),
    timeZone: session.timeZone,
    resortId: analysis.resortId,
    resortName: session.resortName,
    stats: analysis.stats,
    isSuspect: analysis.isSuspect,
    source: session.source,
    hasMockLocation: session.hasMockLocation,
    ineligibleReason: findLocalIneligibleReason(session),
  });
  await upsertRoute(sql, userId, sessionId, {
    pauses: recording.pauses,
    trim: recording.trim,
    outline: createRouteOutline(analysis),
    track: encodeTrack(recording.points),
  });
  await replaceSegments(sql, userId, sessionId, analysis.segments);
  await enqueueOperation(sql, userId, { type: 'uploadSession', sessionId, targetId: sessionId });
  for (const photo of session.photos) {
    await upsertPhoto(sql, userId, { ...photo, sessionId, remoteKey: null });
    await enqueueOperation(sql, userId, { type: 'uploadPhoto', sessionId, targetId: photo.id });
  }
}
