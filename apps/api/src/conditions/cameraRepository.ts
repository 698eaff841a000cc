import type { Camera } from '@traccia/domain/conditions';
import type { Selectable } from 'kysely';
import type { Database } from '../db/database';
import type { ConditionTables } from './tables';

function mapCameraRow(row: Selectable<ConditionTables['cameras']>): Camera {
  return { ...row, capturedAt: row.capturedAt?.toISOString() ?? null };
}

export async function findCamera(db: Database, id: string): Promise<Camera | null> {
  const row = await db.selectFrom('cameras').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? mapCameraRow(row) : null;
}

/** Every camera, or those of `resortId`, with the highest first. */
export async function findCameras(db: Database, resortId?: string): Promise<Camera[]> {
  const rows = await db
    .selectFrom('cameras')
    .selectAll()
    .$if(resortId !== undefined, (query) => query.where('resortId', '=', resortId!))
    .orderBy('altitudeM', (order) => order.desc().nullsLast())
    .orderBy('name')
    .execute();
  return rows.map(mapCameraRow);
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
