import type { Photo, SyncedSession } from '@traccia/domain/sessions';
import { listPhotos, upsertPhoto } from '../../db/repositories/photoRepository';
import { upsertRoute } from '../../db/repositories/routeRepository';
import { replaceSegments } from '../../db/repositories/segmentRepository';
import { upsertSession } from '../../db/repositories/sessionRepository';
import { findOperation } from '../../db/repositories/syncRepository';
import type { JournalEdit } from './JournalEdit';

async function isDeletionQueued({ sql, userId }: JournalEdit, targetId: string): Promise<boolean> {
  const operation = await findOperation(sql, userId, targetId);
  return operation?.type === 'deleteSession' || operation?.type === 'deletePhoto';
}

/** Does nothing when the photo or its session was deleted on this phone in the meantime. */
export async function applyServerPhoto(edit: JournalEdit, photo: Photo): Promise<void> {
  const { id, sessionId, lat, lon, remoteKey } = photo;
  if ((await isDeletionQueued(edit, sessionId)) || (await isDeletionQueued(edit, id))) return;
  const takenT = Date.parse(photo.takenAt);
  await upsertPhoto(edit.sql, edit.userId, {
    id,
    sessionId,
    lat,
    lon,
    takenT,
    remoteKey,
    path: null,
  });
}

/** Replaces the phone's results with the server's, unless this phone has deleted the session. */
export async function applyServerSession(edit: JournalEdit, session: SyncedSession): Promise<void> {
  const { sql, userId } = edit;
  const { id, analysis } = session;
  if (await isDeletionQueued(edit, id)) return;

  await upsertSession(sql, userId, {
    id,
    startT: Date.parse(session.startedAt),
    endT: Date.parse(session.endedAt),
    localDate: session.localDate,
    timeZone: session.timeZone,
    resortId: analysis.resortId,
    resortName: session.resortName,
    stats: analysis.stats,
    isSuspect: analysis.isSuspect,
    source: session.source,
    hasMockLocation: session.hasMockLocations,
    ineligibleReason: session.ineligibleReason,
  });
  await upsertRoute(sql, userId, id, {
    pauses: session.pauses,
    trim: session.trim,
    outline: session.outline,
    track: null,
  });
  await replaceSegments(sql, userId, id, analysis.segments);

  const serverPhotoIds = new Set(session.photos.map((photo) => photo.id));
  for (const photo of await listPhotos(sql, userId, id)) {
    const isDeletedOnServer = photo.remoteKey !== null && !serverPhotoIds.has(photo.id);
    if (isDeletedOnServer) await edit.removePhoto(photo);
  }
  for (const photo of session.photos) {
    await applyServerPhoto(edit, photo);
  }
}
