import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import { loadConfig, type Config } from './config';
import { assertDatabaseReachable, createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import type { AppDependencies } from './dependencies';
import { createLoggerOptions } from './http/logging';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { DiskMediaStorage } from './media/DiskMediaStorage';
import { createDatabasePushSender } from './notifications/createDatabasePushSender';
import { scheduleCleanUp } from './operations/cleanUp';

const QUERY_TIMEOUT_MS = 15_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Uses its own connection, because a migration may take longer than `QUERY_TIMEOUT_MS`. */
async function prepareDatabase(databaseUrl: string): Promise<void> {
  const db = createDatabase(databaseUrl);
  try {
    await assertDatabaseReachable(db, databaseUrl);
    await migrateDatabase(db);
  } finally {
    await db.destroy();
  }
}

async function createDependencies(config: Config): Promise<AppDependencies> {
  const clock = { getTime: Date.now };
  const db = createDatabase(config.DATABASE_URL, {
    max: config.DATABASE_POOL_SIZE,
    keepAlive: true,
    statement_timeout: QUERY_TIMEOUT_MS,
    // Frees the locks of an instance that hangs or loses its network inside a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });
  return {
    db,
    clock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStorage: await DiskMediaStorage.open(config.MEDIA_DIRECTORY),
    pushSender: createDatabasePushSender(db, clock),
  };
}

async function startServer(): Promise<void> {
  const config = loadConfig();
  await prepareDatabase(config.DATABASE_URL);
  const dependencies = await createDependencies(config);
  const app = await buildApp(dependencies, {
    logger: createLoggerOptions(config.LOG_LEVEL),
    trustProxy: config.TRUSTED_PROXIES,
    corsOrigins: config.CORS_ORIGINS,
    maxRequestsPerMinute: config.MAX_REQUESTS_PER_MINUTE,
    adminDirectory: join(__dirname, '../../admin/dist'),
  });
  await app.listen({ host: config.HOST, port: config.PORT });
  const stopCleanUp = scheduleCleanUp(dependencies, app.log);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    stopCleanUp();
    await app.close();
    await dependencies.db.destroy();
  });
}

startServer().catch((error: Error) => {
  console.error(`Traccia cannot start. ${error.message}`);
  process.exit(1);
});
