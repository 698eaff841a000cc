import type { Photo } from '@traccia/domain/sessions';
import type { Database } from '../db/database';
import type { PhotoTables } from './tables';

type PhotoRow = PhotoTables['photos'];

function mapPhotoRow(row: PhotoRow): Photo {
  return { ...row, takenAt: row.takenAt.toISOString() };
}

/** Resolves `null` when a photo with this id exists. */
export async function insertPhoto(db: Database, photo: PhotoRow): Promise<Photo | null> {
  const row = await db
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ? mapPhotoRow(row) : null;
}

export async function findPhoto(
  db: Database,
  id: string,
): Promise<{ ownerId: string; photo: Photo } | null> {
  const row = await db
    .selectFrom('photos')
    .innerJoin('sessions', 'sessions.id', 'photos.sessionId')
    .selectAll('photos')
    .select('sessions.userId')
    .where('photos.id', '=', id)
    .executeTakeFirst();
  if (!row) return null;
  const { userId, ...photo } = row;
  return { ownerId: userId, photo: mapPhotoRow(photo) };
}

export async function listPhotos(db: Database, sessionIds: string[]): Promise<Photo[]> {
  const rows = await db
    .selectFrom('photos')
    .selectAll()
    .where('sessionId', 'in', sessionIds)
    .orderBy('takenAt')
    .orderBy('id')
    .execute();
  return rows.map(mapPhotoRow);
}

export async function isPhotoDeleted(db: Database, userId: string, id: string): Promise<boolean> {
  const row = await db
    .selectFrom('photoTombstones')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row !== undefined;
}

export async function insertPhotoTombstone(
  db: Database,
  userId: string,
  id: string,
): Promise<void> {
  await db
    .insertInto('photoTombstones')
    .values({ userId, id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deletePhotoRow(db: Database, id: string): Promise<void> {
  await db.deleteFrom('photos').where('id', '=', id).execute();
}
