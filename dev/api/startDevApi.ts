import { buildApp } from '@traccia/api/src/app';
import { createDatabase } from '@traccia/api/src/db/database';
import { migrateDatabase } from '@traccia/api/src/db/migrate';
import { createSmtpMailer } from '@traccia/api/src/mail/createSmtpMailer';
import { DiskMediaStorage } from '@traccia/api/src/media/DiskMediaStorage';
import { createDatabasePushSender } from '@traccia/api/src/notifications/createDatabasePushSender';
import { seedDatabase } from '../seed';
import { createDatabaseIfMissing } from './databases';
import { loadDevClock } from './devClock';
import { registerDevRoutes, type DevDependencies } from './devRoutes';
import { FakePushSender } from './FakePushSender';
import { InMemoryMediaStorage } from './InMemoryMediaStorage';
import { startMailCatcher, type CaughtMail } from './mailCatcher';
import { registerSampleFeed } from './sampleFeed';

export interface DevApiOptions {
  databaseUrl: string;
  /** Loopback by default. */
  host?: string;
  /** 0 selects a free port. */
  port: number;
  /** An OpenSkiData directory to seed in place of the drawn resorts. */
  resortDirectory?: string;
  /** A build of the admin tool, to serve at `/admin` as production does. */
  adminDirectory?: string;
  /** Keeps uploaded photos across restarts. Without it they are held in memory. */
  mediaDirectory?: string;
  onMail?: (mail: CaughtMail) => void;
}

export interface DevApi {
  url: string;
  dependencies: DevDependencies;
  /** Newest first. */
  inbox: CaughtMail[];
  close(): Promise<void>;
}

/** Starts the production app with stand-ins, on a database that it creates, migrates and seeds. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const {
    databaseUrl,
    host = '127.0.0.1',
    port,
    resortDirectory,
    adminDirectory,
    mediaDirectory,
    onMail,
  } = options;
  await createDatabaseIfMissing(databaseUrl);
  const db = createDatabase(databaseUrl, { allowExitOnIdle: true });
  await migrateDatabase(db);
  const clock = await loadDevClock(db);

  const mailCatcher = await startMailCatcher(onMail);
  const dependencies: DevDependencies = {
    db,
    clock,
    mailer: createSmtpMailer(mailCatcher.smtpUrl, 'Traccia <traccia@example.com>'),
    mediaStorage: mediaDirectory
      ? await DiskMediaStorage.open(mediaDirectory)
      : new InMemoryMediaStorage(),
    pushSender: new FakePushSender(createDatabasePushSender(db, clock)),
  };
  const app = await buildApp(dependencies, {
    logger: { level: 'warn' },
    corsOrigins: true,
    adminDirectory,
  });
  registerDevRoutes(app, dependencies, mailCatcher.inbox);
  registerSampleFeed(app, dependencies);

  async function close(): Promise<void> {
    await app.close();
    await Promise.all([mailCatcher.close(), db.destroy()]);
  }

  try {
    const url = await app.listen({ host, port });
    await seedDatabase({ ...dependencies, log: app.log, apiUrl: url, resortDirectory });
    return { url, dependencies, inbox: mailCatcher.inbox, close };
  } catch (error) {
    await close();
    throw error;
  }
}
