import type { Database } from './db/database';
import type { Mailer } from './mail/Mailer';
import type { MediaStorage } from './media/MediaStorage';
import type { PushSender } from './notifications/PushSender';

export interface Clock {
  /** Epoch milliseconds. The API never reads `Date.now()` or SQL `now()` itself. */
  getTime(): number;
}

/** What an entry point hands to `buildApp`. */
export interface AppDependencies {
  db: Database;
  clock: Clock;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  pushSender: PushSender;
}
