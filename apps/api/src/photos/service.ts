import { MAX_PHOTOS_PER_SESSION, type Photo, type PhotoFields } from '@traccia/domain/sessions';
import { lockUser } from '../accounts/repository';
import type { Database } from '../db/database';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../http/ApiError';
import { findSession, isSessionDeleted, markSessionChanged } from '../sessions/repository';
import { createSessionDeletedError, createSessionNotFoundError } from '../sessions/service';
import { getPhotoKey } from './mediaKeys';
import {
  deletePhotoRow,
  findPhoto,
  insertPhoto,
  insertPhotoTombstone,
  isPhotoDeleted,
  listPhotos,
} from './repository';
import { sanitizeImage } from './sanitizeImage';

function createPhotoNotFoundError(photoId: string): ApiError {
  return new ApiError(404, 'photo_not_found', `The user has no photo ${photoId}`);
}

async function assertSessionAcceptsPhoto(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<void> {
  if (await isSessionDeleted(db, userId, sessionId)) throw createSessionDeletedError(sessionId);

  const session = await findSession(db, sessionId);
  if (session?.userId !== userId) throw createSessionNotFoundError(sessionId);

  const photos = await listPhotos(db, [sessionId]);
  if (photos.length >= MAX_PHOTOS_PER_SESSION) {
    const message = `A session has at most ${MAX_PHOTOS_PER_SESSION} photos`;
    throw new ApiError(409, 'too_many_photos', message);
  }
}

/** Idempotent: a repeated upload changes nothing and returns the stored photo. */
export async function savePhoto(
  { db, mediaStorage }: AppDependencies,
  userId: string,
  photoId: string,
  { sessionId, lat, lon, takenAt }: PhotoFields,
  image: Buffer,
): Promise<Photo> {
  const jpeg = await sanitizeImage(image);

  return db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    if (await isPhotoDeleted(transaction, userId, photoId)) {
      throw new ApiError(410, 'photo_deleted', `Photo ${photoId} has been deleted`);
    }
    const existing = await findPhoto(transaction, photoId);
    if (existing?.ownerId === userId) return existing.photo;

    await assertSessionAcceptsPhoto(transaction, userId, sessionId);
    const photo = await insertPhoto(transaction, {
      id: photoId,
      sessionId,
      lat: lat ?? null,
      lon: lon ?? null,
      takenAt: new Date(takenAt),
      remoteKey: getPhotoKey(userId, sessionId, photoId),
    });
    if (!photo) throw new ApiError(409, 'id_conflict', `Photo id ${photoId} is in use`);

    await markSessionChanged(transaction, userId, sessionId);
    // Before the commit, so that no row ever refers to a file that was not written.
    await mediaStorage.write(photo.remoteKey, jpeg);
    return photo;
  });
}

export async function readPhoto(
  { db, mediaStorage }: AppDependencies,
  userId: string,
  photoId: string,
): Promise<Buffer> {
  const found = await findPhoto(db, photoId);
  const jpeg = found?.ownerId === userId ? await mediaStorage.read(found.photo.remoteKey) : null;
  if (!jpeg) throw createPhotoNotFoundError(photoId);
  return jpeg;
}

/** Idempotent. An unknown id gets a tombstone too, since a deletion can overtake its upload. */
export async function deletePhoto(
  { db, mediaStorage }: AppDependencies,
  userId: string,
  photoId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const found = await findPhoto(transaction, photoId);
    if (found && found.ownerId !== userId) throw createPhotoNotFoundError(photoId);

    await insertPhotoTombstone(transaction, userId, photoId);
    if (!found) return;

    await deletePhotoRow(transaction, photoId);
    await markSessionChanged(transaction, userId, found.photo.sessionId);
    await mediaStorage.delete(found.photo.remoteKey);
  });
}
