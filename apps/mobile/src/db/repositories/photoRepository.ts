import type { SqlConnection } from '../../platform/storage';

export interface SavedPhoto {
  id: string;
  sessionId: string;
  /** `null` for a photo taken before the first point. */
  lat: number | null;
  lon: number | null;
  takenT: number;
  /** Relative to the documents directory, or `null` until a restored photo is downloaded. */
  path: string | null;
  /** `null` until the photo is uploaded. */
  remoteKey: string | null;
}

const SELECT_PHOTOS = `
  SELECT id, session_id AS sessionId, lat, lon, taken_t AS takenT, path, remote_key AS remoteKey
  FROM photos WHERE user_id = ?`;

export function listAllPhotos(sql: SqlConnection, userId: string): Promise<SavedPhoto[]> {
  return sql.getAllAsync<SavedPhoto>(SELECT_PHOTOS, [userId]);
}

export function listPhotos(
  sql: SqlConnection,
  userId: string,
  sessionId: string,
): Promise<SavedPhoto[]> {
  return sql.getAllAsync<SavedPhoto>(`${SELECT_PHOTOS} AND session_id = ? ORDER BY taken_t`, [
    userId,
    sessionId,
  ]);
}

export async function findPhoto(
  sql: SqlConnection,
  userId: string,
  photoId: string,
): Promise<SavedPhoto | null> {
  const photos = await sql.getAllAsync<SavedPhoto>(`${SELECT_PHOTOS} AND id = ?`, [
    userId,
    photoId,
  ]);
  return photos[0] ?? null;
}

/** An update sets `remoteKey` only. */
export async function upsertPhoto(
  sql: SqlConnection,
  userId: string,
  photo: SavedPhoto,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO photos (user_id, id, session_id, lat, lon, taken_t, path, remote_key)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (user_id, id) DO UPDATE SET remote_key = excluded.remote_key`,
    [
      userId,
      photo.id,
      photo.sessionId,
      photo.lat,
      photo.lon,
      photo.takenT,
      photo.path,
      photo.remoteKey,
    ],
  );
}

/** Resolves whether the photo still exists. */
export async function setPhotoPath(
  sql: SqlConnection,
  userId: string,
  photoId: string,
  path: string,
): Promise<boolean> {
  const { changes } = await sql.runAsync(
    'UPDATE photos SET path = ? WHERE user_id = ? AND id = ?',
    [path, userId, photoId],
  );
  return changes > 0;
}

export async function deletePhoto(
  sql: SqlConnection,
  userId: string,
  photoId: string,
): Promise<void> {
  await sql.runAsync('DELETE FROM photos WHERE user_id = ? AND id = ?', [userId, photoId]);
}
