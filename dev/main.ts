import path from 'node:path';
import closeWithGrace from 'close-with-grace';
import { startDevApi } from './api/startDevApi';
import { assertPortAvailable, LOOPBACK_HOST, parseDevSettings } from './devSettings';
import { loadEnvironmentFile, REPOSITORY_DIRECTORY } from './environment';
import { OPERATOR_USERNAME } from './seed/seedOperator';
import { TEST_LOGINS } from './seed/testLogins';
import { startAdminServer } from './startAdminServer';
import { startPreviewServer } from './startPreviewServer';

const MEDIA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/media');

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile();
  const settings = parseDevSettings(process.env);
  await assertPortAvailable(settings.DEV_HOST, settings.DEV_API_PORT, 'DEV_API_PORT');
  await assertPortAvailable('localhost', settings.DEV_PREVIEW_PORT, 'DEV_PREVIEW_PORT');
  await assertPortAvailable(LOOPBACK_HOST, settings.DEV_ADMIN_PORT, 'DEV_ADMIN_PORT');

  console.log('Preparing the database.');
  const api = await startDevApi({
    databaseUrl: settings.DATABASE_URL,
    host: settings.DEV_HOST,
    port: settings.DEV_API_PORT,
    resortDirectory: settings.DEV_RESORT_DIRECTORY,
    mediaDirectory: MEDIA_DIRECTORY,
    onMail: ({ to, subject, code }) => console.log(`Mail to ${to}: ${code ?? subject}`),
  });
  const admin = await startAdminServer(settings.DEV_ADMIN_PORT, api.url);
  const preview = startPreviewServer(settings.DEV_PREVIEW_PORT, api.url);
  closeWithGrace({ logger: false }, async ({ err: error }) => {
    if (error) console.error(error);
    await Promise.all([preview.close(), admin.close(), api.close()]);
  });

  console.log('Bundling the app. The first run takes about a minute.');
  await preview.waitUntilReady();
  console.log(`
Traccia is running. Stop it with Ctrl+C.

  App preview   ${preview.url}
  Admin tool    ${admin.url} (sign in as ${OPERATOR_USERNAME}; the code is printed here)
  API           ${api.url}
  Test logins   ${TEST_LOGINS.map(({ username }) => username).join(', ')}
`);
  if (settings.DEV_HOST !== LOOPBACK_HOST) {
    console.log(`DEV_HOST exposes the API and its test logins on ${settings.DEV_HOST}.\n`);
  }
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
