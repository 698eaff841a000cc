import type { Camera } from '@traccia/domain/conditions';
import type { Database } from '../db/database';

/** Most webcams overwrite one file, so the capture time is what makes the URL change. */
function addCaptureTime(imageUrl: string, capturedAt: Date): string {
  const url = new URL(imageUrl);
  url.search += `${url.search ? '&' : ''}capturedAt=${capturedAt.getTime()}`;
  return url.href;
}

/** The highest camera comes first. */
export async function findCameras(db: Database, resortId: string): Promise<Camera[]> {
  const rows = await db
    .selectFrom('cameras')
    .selectAll()
    .where('resortId', '=', resortId)
    .orderBy('altitudeM', (order) => order.desc().nullsLast())
    .orderBy('name')
    .execute();
  return rows.map(({ imageUrl, capturedAt, ...camera }) => ({
    ...camera,
    imageUrl: capturedAt ? addCaptureTime(imageUrl, capturedAt) : imageUrl,
    capturedAt: capturedAt?.toISOString() ?? null,
  }));
}

/** Returns false, and changes nothing, when the camera is unknown or has a newer capture. */
export async function saveCapture(
  db: Database,
  cameraId: string,
  capture: { capturedAt: Date; imageUrl?: string },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('cameras')
    .set(capture)
    .where('id', '=', cameraId)
    .where((eb) => eb('capturedAt', 'is', null).or('capturedAt', '<=', capture.capturedAt))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
