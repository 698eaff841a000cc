import { NOTIFICATION_PAGE_SIZE, type PendingNotification } from '@traccia/domain/social';
import type { Insertable } from 'kysely';
import type { Database } from '../db/database';
import type { NotificationTables } from './tables';

export async function insertNotification(
  db: Database,
  notification: Insertable<NotificationTables['notifications']>,
): Promise<void> {
  await db.insertInto('notifications').values(notification).execute();
}

export function listNotifications(
  db: Database,
  userId: string,
  now: Date,
): Promise<PendingNotification[]> {
  return db
    .selectFrom('notifications')
    .select(['id', 'title', 'body', 'url'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .orderBy('sequenceNumber')
    .limit(NOTIFICATION_PAGE_SIZE)
    .execute();
}

export async function deleteNotifications(
  db: Database,
  userId: string,
  ids: string[],
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .execute();
}

export async function deleteExpiredNotifications(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('notifications').where('expiresAt', '<=', now).execute();
}
