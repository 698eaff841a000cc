import { DAY_MS } from '@traccia/domain/time';
import type { Database } from '../db/database';
import type { Clock } from '../dependencies';
import type { PushSender } from './PushSender';
import { insertNotification } from './repository';

const NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;

/** Stores each message until the app fetches it with `GET /notifications`. */
export function createDatabasePushSender(db: Database, clock: Clock): PushSender {
  return {
    async send(userId, title, body, { url, actorId }) {
      const expiresAt = new Date(clock.getTime() + NOTIFICATION_LIFETIME_MS);
      await insertNotification(db, { userId, actorId, title, body, url, expiresAt });
    },
  };
}
